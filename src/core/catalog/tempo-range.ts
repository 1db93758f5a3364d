import { PEDAL_MAX_BPM, PEDAL_MIN_BPM } from '@/core/music/pedal-tempo';
import { isCompound } from '@/core/music/time-signature';
import { clamp } from '@/lib/numbers';

import type { PatternFacts } from './types';

/**
 * Shares of the default tempo. A hand cannot take sixteenths as far, a slow 6/8 also serves as a medium shuffle, and a
 * cover stays near its song.
 */
const SHARES = {
  eighth: [0.6, 2],
  sixteenth: [0.6, 1.6],
  compound: [0.6, 2.5],
  fixed: [0.75, 1.35],
} as const;

const toPedalStep = (bpm: number) => clamp(Math.round(bpm / 5) * 5, PEDAL_MIN_BPM, PEDAL_MAX_BPM);

/** The pedal stores no tempo range, so it is estimated, and never narrower than the one that is known. */
export function tempoRange(
  role: PatternFacts['role'],
  { groove, timeSig, defaultBpm, bpmMin, bpmMax }: PatternFacts,
) {
  const kind = groove === 'eighth' && isCompound(timeSig) ? 'compound' : groove;
  const [slowest, fastest] = SHARES[role === 'groove' ? kind : 'fixed'];
  return {
    bpmMin: Math.min(bpmMin, toPedalStep(defaultBpm * slowest)),
    bpmMax: Math.max(bpmMax, toPedalStep(defaultBpm * fastest)),
  };
}
