import { usePathname } from 'expo-router';
import { useEffect } from 'react';

import { stopListening } from './player';

const openScreens = new Set<{ songId: string }>();

const hasOpenScreen = (id: string) => [...openScreens].some(({ songId }) => songId === id);

/** For each of a song's screens. The sound goes on between them, and stops when none is in front. */
export function useStopOnLeaving(songId: string) {
  const inSong = usePathname().split('/')[2] === songId;
  useEffect(() => {
    if (!inSong) return;
    const screen = { songId };
    openScreens.add(screen);
    return () => {
      openScreens.delete(screen);
      // Another of its screens may be taking this one's place in the same commit.
      queueMicrotask(() => hasOpenScreen(songId) || stopListening());
    };
  }, [inSong, songId]);
}
