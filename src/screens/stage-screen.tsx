import { router } from 'expo-router';
import { useEffect } from 'react';

import type { SetSong } from '@/data/sets/set-songs';
import { stopListening } from '@/features/listen/player';
import { Stage } from '@/features/sets/stage/stage';

interface StageScreenProps {
  setId: string;
  setSongs: readonly SetSong[];
  fromTop: boolean;
}

export function StageScreen({ setId, setSongs, fromTop }: StageScreenProps) {
  useEffect(() => stopListening(), []);

  // A reload must find the song that was reached, and not start from the top again.
  useEffect(() => {
    if (fromTop) router.setParams({ from: undefined });
  }, [fromTop]);

  const leave = () => router.dismissTo({ pathname: '/set/[id]', params: { id: setId } });
  return <Stage setId={setId} setSongs={setSongs} fromTop={fromTop} onLeave={leave} />;
}
