import { useLocalSearchParams } from 'expo-router';

import { TapInScreen } from '@/screens/tap-in-screen';

export default function TapInRoute() {
  const { title = '' } = useLocalSearchParams<{ title?: string | string[] }>();
  return <TapInScreen title={String(title)} />;
}
