import { useMemo } from 'react';

import { songStore } from '@/data/songs/song-store';
import { useStore } from '@/hooks/use-store';

import { songsOfSet } from './set-songs';
import { setStore } from './set-store';

/** Also while it is in its undo window, so that a screen which deleted it can slide away unchanged. */
export function useSet(id: string) {
  const { items, discarded } = useStore(setStore);
  const songs = useStore(songStore).items;
  const set = items.get(id) ?? discarded.get(id);
  return useMemo(() => set && { set, setSongs: songsOfSet(set, songs) }, [set, songs]);
}
