import { mean, zeros } from '@/lib/numbers';

/** Against the squared mean. Beats that differ very little carry no accent, however regular the difference. */
const FAINTEST_ACCENT = 0.02;

/**
 * How a series recurs after some beats (Gouyon and Herrera 2003), from -1 to 1. What every beat has in common
 * is taken out first, so that only bars show.
 */
export function recurrence(
  values: readonly number[],
  lagsInBeats: readonly number[],
  stepsPerBeat = 1,
): number[] {
  const usual = zeros(stepsPerBeat);
  for (let i = 0; i < values.length; i++)
    usual[i % stepsPerBeat] += (values[i] * stepsPerBeat) / values.length;
  const accents = values.map((value, i) => value - usual[i % stepsPerBeat]);
  const covariance = (lag: number) => {
    let total = 0;
    for (let i = lag; i < accents.length; i++) total += accents[i] * accents[i - lag];
    // A lag that hardly fits in the excerpt rests on a few pairs, and is shrunk.
    return total / Math.max(1, accents.length / 3, accents.length - lag);
  };
  const variance = covariance(0) + FAINTEST_ACCENT * mean(values) ** 2 + 1e-3;
  return lagsInBeats.map((lag) => covariance(lag * stepsPerBeat) / variance);
}
