import { useLocalSearchParams } from 'expo-router';

import { useSong } from '@/data/songs/use-song';
import { MissingScreen } from '@/screens/missing-screen';
import { PatternScreen } from '@/screens/pattern-screen';

export default function PatternRoute() {
  const { id, patternId } = useLocalSearchParams<{ id: string; patternId: string }>();
  const song = useSong(id);
  return song ? <PatternScreen song={song} segment={patternId} /> : <MissingScreen what="song" />;
}
