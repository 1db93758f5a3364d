import { applyCorrection } from '@/core/music/apply-correction';
import type { SongDescription } from '@/core/ranking/types';
import { memoize } from '@/lib/memoize';
import { sameJson } from '@/lib/stored-data';

import type { Song } from './song';

/** As detected or as tapped in, before any correction. */
export const originalRhythm = ({ source, analysis }: Song): SongDescription =>
  source.kind === 'tapped' ? source.rhythm : analysis!.rhythm;

const latestById = new Map<string, SongDescription>();

/**
 * What the song is ranked by. A tapped song is edited in its source, so it has no correction. It stays the same
 * object through edits that leave it alone, such as a note, so that those rank nothing again.
 */
export const currentRhythm = memoize(({ id, source, analysis, correction }: Song): SongDescription => {
  const rhythm = source.kind === 'tapped' ? source.rhythm : applyCorrection(analysis!.rhythm, correction);
  const latest = latestById.get(id);
  if (latest && sameJson(latest, rhythm)) return latest;
  latestById.set(id, rhythm);
  return rhythm;
}, new WeakMap());
