import { isCompound } from '@/core/music/time-signature';

import type { TappedRhythm } from './song';

/** All that a player states of a song but its tempo. */
export type RhythmStyle = Omit<TappedRhythm, 'bpm'>;

export const USUAL_STYLE: RhythmStyle = {
  beatUnit: 'quarter',
  timeSig: '4/4',
  groove: 'eighth',
  feel: 'straight',
  swingUnit: null,
};

/** The number stays as the player gave it, in any order of changes. Only what cannot go together is mended. */
export function restated<Stated extends RhythmStyle>(before: Stated, change: Partial<Stated>): Stated {
  const after = { ...before, ...change };
  const compound = isCompound(after.timeSig);
  const unitInCompound = isCompound(before.timeSig) ? after.beatUnit : 'dottedQuarter';
  const swingUnit = compound && after.swingUnit === 'eighth' ? null : after.swingUnit;
  return {
    ...after,
    beatUnit: compound ? unitInCompound : 'quarter',
    swingUnit,
    feel: swingUnit ? 'swing' : 'straight',
  };
}
