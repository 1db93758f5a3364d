import { useLocalSearchParams } from 'expo-router';

import { historyStore } from '@/data/songs/song-store';
import { useStore } from '@/hooks/use-store';
import { MissingScreen } from '@/screens/missing-screen';
import { PatternScreen } from '@/screens/pattern-screen';

export default function PatternRoute() {
  const { id, patternId } = useLocalSearchParams<{ id: string; patternId: string }>();
  const song = useStore(historyStore).analyses.get(id);
  return song ? <PatternScreen song={song} segment={patternId} /> : <MissingScreen what="song" />;
}
