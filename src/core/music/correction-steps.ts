import { roundTo } from '@/lib/numbers';

import { applyCorrection } from './apply-correction';
import type { Correction } from './correction';
import {
  countFromPulse,
  countInMeter,
  detectedCount,
  shownCount,
  statedCount,
  type Count,
} from './correction-count';
import { beatBpm, foldTempo, PEDAL_MAX_BPM, PEDAL_MIN_BPM, type SongTempo } from './pedal-tempo';
import type { Groove, Rhythm, SongTimeSig, SwingUnit } from './rhythm';
import { nearestLevel } from './tempo-levels';
import { isCompound, readTimeSig } from './time-signature';

/** One press of a control. */
export type CorrectionStep =
  | { readonly scale: number }
  | { readonly pulseBpm: number }
  | { readonly tempo: SongTempo }
  | { readonly timeSig: SongTimeSig }
  | { readonly groove: Groove }
  | { readonly swingUnit: SwingUnit | null }
  | { readonly moveDownbeat: 1 | -1 };

const SAME_BPM = 0.06;

export const isPlayable = (bpm: number): boolean => bpm >= PEDAL_MIN_BPM && bpm <= PEDAL_MAX_BPM;

/** Without the values that are undefined, and null when none is left. */
export function tidyCorrection(correction: Correction): Correction | null {
  const kept = Object.entries(correction).filter(([, value]) => value !== undefined);
  return kept.length > 0 ? Object.fromEntries(kept) : null;
}

/** The tempo is kept only where the meter alone would not give it. */
export function countAsCorrection(detected: Rhythm, count: Count): Correction {
  const { timeSig } = count;
  const heard = detectedCount(detected, timeSig);
  const sameUnit = count.beatUnit === undefined || count.beatUnit === heard.beatUnit;
  if (sameUnit && Math.abs(count.beatBpm - heard.beatBpm) <= SAME_BPM)
    return timeSig === detected.timeSig ? {} : { timeSig };
  const shownPerBeat = count.beatUnit === 'quarter' ? readTimeSig(timeSig).quartersPerBeat : 1;
  const shown = count.beatBpm * shownPerBeat;
  const playable = isPlayable(roundTo(shown, 2))
    ? shown
    : foldTempo(shown, PEDAL_MIN_BPM + 0.5, PEDAL_MAX_BPM - 0.5);
  return { ...count, beatBpm: roundTo(playable / shownPerBeat, 3) };
}

function withCount(detected: Rhythm, correction: Correction, count: Count): Correction {
  const { groove, feel, swingUnit, downbeatShift } = correction;
  const counted = countAsCorrection(detected, count);
  const [before, after] = [correction, counted].map((one) => beatBpm(applyCorrection(detected, one)));
  // The bar line stays at its moment, for as long as the new beat is in time with the old.
  const speed = nearestLevel(after / before);
  const shift = downbeatShift && speed ? roundTo(downbeatShift * speed, 4) : undefined;
  return { ...counted, groove, feel, swingUnit, downbeatShift: shift };
}

/** An offbeat is a step of its own, but not where it is a triplet. */
const downbeatStep = ({ timeSig, swingUnit }: Rhythm) =>
  isCompound(timeSig) || swingUnit === 'eighth' ? 1 : 0.5;

/** In beats, from 0 to under a bar. */
export const shiftInBar = (shift: number, timeSig: string): number => {
  const { beats } = readTimeSig(timeSig);
  return roundTo(((shift % beats) + beats) % beats, 4) % beats;
};

function takeStep(detected: Rhythm, correction: Correction, step: CorrectionStep): Correction {
  const recount = (count: Count) => withCount(detected, correction, count);
  const count = shownCount(detected, correction);
  if ('scale' in step) return recount({ ...count, beatBpm: count.beatBpm * step.scale });
  if ('pulseBpm' in step) return recount(countFromPulse(detected, correction, step.pulseBpm));
  if ('tempo' in step) return recount(statedCount(detected, step.tempo));
  if ('timeSig' in step)
    return recount(
      correction.beatBpm ? countInMeter(count, step.timeSig) : detectedCount(detected, step.timeSig),
    );

  // A groove or feel is dropped only by choosing what was heard, so that it outlasts a meter that hides it.
  if ('groove' in step) {
    const unstated = { ...correction, groove: undefined };
    return applyCorrection(detected, unstated).groove === step.groove ? unstated : { ...correction, ...step };
  }
  if ('swingUnit' in step) {
    const unstated = { ...correction, feel: undefined, swingUnit: undefined };
    if (applyCorrection(detected, unstated).swingUnit === step.swingUnit) return unstated;
    return {
      ...unstated,
      feel: step.swingUnit ? 'swing' : 'straight',
      swingUnit: step.swingUnit ?? undefined,
    };
  }
  const size = downbeatStep(applyCorrection(detected, correction));
  const steps = Math.round((correction.downbeatShift ?? 0) / size) + step.moveDownbeat;
  return { ...correction, downbeatShift: shiftInBar(steps * size, count.timeSig) || undefined };
}

export const amendCorrection = (detected: Rhythm, correction: Correction | null, step: CorrectionStep) =>
  tidyCorrection(takeStep(detected, correction ?? {}, step));
