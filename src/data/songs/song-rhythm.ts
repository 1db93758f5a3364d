import { applyCorrection } from '@/core/music/apply-correction';
import type { SongDescription } from '@/core/ranking/types';

import type { Song } from './song';

/** As detected or as tapped in, before any correction. */
export const originalRhythm = ({ source, analysis }: Song): SongDescription =>
  source.kind === 'tapped' ? source.rhythm : analysis!.rhythm;

/** What the song is ranked by. A tapped song is edited in its source, so it has no correction. */
export const currentRhythm = ({ source, analysis, correction }: Song): SongDescription =>
  source.kind === 'tapped' ? source.rhythm : applyCorrection(analysis!.rhythm, correction);
