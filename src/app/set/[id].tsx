import { useLocalSearchParams } from 'expo-router';

import { useSet } from '@/data/sets/use-set';
import { MissingScreen } from '@/screens/missing-screen';
import { SetScreen } from '@/screens/set-screen';

export default function SetRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const found = useSet(id);
  return found ? <SetScreen key={id} {...found} /> : <MissingScreen what="page" />;
}
