import { useMemo } from 'react';

import type { Analysis } from '@/features/history/analysis-record';
import { applyCorrection } from '@/features/patterns/apply-correction';
import { rankPatterns } from '@/features/patterns/rank-patterns';
import { catalogStore } from '@/features/pedal/catalog-store';
import { useStore } from '@/hooks/use-store';

/** The song as corrected, and the catalog in use ranked for it at today's addresses. */
export function useRanking(song: Analysis) {
  const catalog = useStore(catalogStore);
  return useMemo(() => {
    const rhythm = applyCorrection(song, song.correction);
    return { rhythm, ranking: rankPatterns(rhythm, catalog) };
  }, [song, catalog]);
}
