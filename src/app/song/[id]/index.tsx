import { useLocalSearchParams } from 'expo-router';

import { MissingScreen } from '@/components/missing-screen';
import { ResultScreen } from '@/features/analysis/result-screen';
import { historyStore } from '@/features/history/history-store';
import { useStore } from '@/hooks/use-store';

export default function ResultRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const song = useStore(historyStore).analyses.get(id);
  return song ? <ResultScreen key={id} song={song} /> : <MissingScreen what="song" />;
}
