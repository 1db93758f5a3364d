import { useMemo } from 'react';

import { applyCorrection } from '@/core/music/apply-correction';
import { rankPatterns } from '@/core/ranking/rank-patterns';
import { catalogStore } from '@/data/pedal/catalog-store';
import type { Analysis } from '@/data/songs/song';
import { useStore } from '@/hooks/use-store';

/** The song as corrected, and the catalog in use ranked for it at today's addresses. */
export function useRanking(song: Analysis) {
  const catalog = useStore(catalogStore);
  return useMemo(() => {
    const rhythm = applyCorrection(song, song.correction);
    return { rhythm, ranking: rankPatterns(rhythm, catalog) };
  }, [song, catalog]);
}
