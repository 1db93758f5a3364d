import { Redirect, useLocalSearchParams } from 'expo-router';

import { useSet } from '@/data/sets/use-set';
import { StageScreen } from '@/screens/stage-screen';

export default function StageRoute() {
  const { id, from } = useLocalSearchParams<{ id: string; from?: 'top' }>();
  const setSongs = useSet(id)?.setSongs ?? [];
  if (setSongs.length === 0) return <Redirect href={{ pathname: '/set/[id]', params: { id } }} />;
  return <StageScreen key={id} setId={id} setSongs={setSongs} fromTop={from === 'top'} />;
}
