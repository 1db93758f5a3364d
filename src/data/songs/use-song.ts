import { useStore } from '@/hooks/use-store';

import type { Song } from './song';
import { songStore } from './song-store';

/** Also while it is in its undo window, so that a screen which deleted it can slide away unchanged. */
export function useSong(id: string): Song | undefined {
  const { items, discarded } = useStore(songStore);
  return items.get(id) ?? discarded.get(id);
}
