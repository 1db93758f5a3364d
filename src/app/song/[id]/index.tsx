import { useLocalSearchParams } from 'expo-router';

import { historyStore } from '@/data/songs/song-store';
import { useStore } from '@/hooks/use-store';
import { MissingScreen } from '@/screens/missing-screen';
import { ResultScreen } from '@/screens/result-screen';

export default function ResultRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const song = useStore(historyStore).analyses.get(id);
  return song ? <ResultScreen key={id} song={song} /> : <MissingScreen what="song" />;
}
