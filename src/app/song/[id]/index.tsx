import { useLocalSearchParams } from 'expo-router';

import { useSong } from '@/data/songs/use-song';
import { MissingScreen } from '@/screens/missing-screen';
import { ResultScreen } from '@/screens/result-screen';

export default function ResultRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const song = useSong(id);
  return song ? <ResultScreen key={id} song={song} /> : <MissingScreen what="song" />;
}
