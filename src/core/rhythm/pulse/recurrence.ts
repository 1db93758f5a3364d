import { mean } from '@/lib/numbers';

/** Against the squared mean. Beats that differ very little carry no accent, however regular the difference. */
export const FAINTEST_ACCENT = 0.02;

function accentsOf(values: readonly number[], stepsPerBeat: number): Float64Array {
  const accents = new Float64Array(values);
  for (let step = 0, count = values.length; step < stepsPerBeat; step++) {
    let usual = 0;
    for (let i = step; i < count; i += stepsPerBeat) usual += (accents[i] * stepsPerBeat) / count;
    for (let i = step; i < count; i += stepsPerBeat) accents[i] -= usual;
  }
  return accents;
}

function covariance(accents: Float64Array, lag: number): number {
  const count = accents.length;
  let total = 0;
  for (let i = lag | 0, earlier = 0; i < count;) total += accents[i++] * accents[earlier++];
  // A lag that hardly fits in the excerpt rests on a few pairs, and is shrunk.
  return total / Math.max(1, count / 3, count - lag);
}

/**
 * How a series recurs after some beats (Gouyon and Herrera 2003), from -1 to 1. What every beat has in common
 * is taken out first, so that only bars show.
 */
export function recurrence(
  values: readonly number[],
  lagsInBeats: readonly number[],
  stepsPerBeat = 1,
): number[] {
  const accents = accentsOf(values, stepsPerBeat);
  const variance = covariance(accents, 0) + FAINTEST_ACCENT * mean(values) ** 2 + 1e-3;
  return lagsInBeats.map((lag) => covariance(accents, lag * stepsPerBeat) / variance);
}
