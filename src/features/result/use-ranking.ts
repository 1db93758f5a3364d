import { useMemo } from 'react';

import { rankPatterns } from '@/core/ranking/rank-patterns';
import { catalogStore } from '@/data/pedal/catalog-store';
import type { Song } from '@/data/songs/song';
import { currentRhythm } from '@/data/songs/song-rhythm';
import { useStore } from '@/hooks/use-store';

/** The song as corrected, and the catalog in use ranked for it at today's addresses. */
export function useRanking(song: Song) {
  const catalog = useStore(catalogStore);
  return useMemo(() => {
    const rhythm = currentRhythm(song);
    return { rhythm, ranking: rankPatterns(rhythm, catalog) };
  }, [song, catalog]);
}
