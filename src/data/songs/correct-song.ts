import type { Correction } from '@/core/music/correction';
import { amendCorrection, type CorrectionStep } from '@/core/music/correction-steps';

import { songStore } from './song-store';

/** Takes one step from the correction that is stored when its turn comes, or from the one given. */
export const correctSong = (songId: string, step: CorrectionStep, from?: Correction | null) =>
  songStore.edit(songId, ({ analysis, correction }) =>
    analysis
      ? { correction: amendCorrection(analysis.rhythm, from === undefined ? correction : from, step) }
      : {},
  );

export const resetCorrection = (songId: string) => songStore.edit(songId, () => ({ correction: null }));
