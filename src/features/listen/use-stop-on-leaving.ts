import { usePathname } from 'expo-router';
import { useEffect } from 'react';

import { stopListening } from './player';

let openScreens = 0;

/** For each of a song's screens. The sound goes on between them, and stops when none is in front. */
export function useStopOnLeaving(songId: string) {
  const inSong = usePathname().split('/')[2] === songId;
  useEffect(() => {
    if (!inSong) return;
    openScreens++;
    return () => {
      // One screen may be replacing another in the same commit.
      openScreens--;
      queueMicrotask(() => openScreens === 0 && stopListening());
    };
  }, [inSong]);
}
