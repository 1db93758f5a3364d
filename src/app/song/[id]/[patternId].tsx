import { useLocalSearchParams } from 'expo-router';

import { MissingScreen } from '@/components/missing-screen';
import { historyStore } from '@/features/history/history-store';
import { PatternScreen } from '@/features/ranking/pattern-screen';
import { useStore } from '@/hooks/use-store';

export default function PatternRoute() {
  const { id, patternId } = useLocalSearchParams<{ id: string; patternId: string }>();
  const song = useStore(historyStore).analyses.get(id);
  return song ? <PatternScreen song={song} segment={patternId} /> : <MissingScreen what="song" />;
}
