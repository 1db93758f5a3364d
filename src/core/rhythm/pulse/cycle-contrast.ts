import { mean, zeros } from '@/lib/numbers';

import { FAINTEST_ACCENT } from './recurrence';

/** Keeps a curve that is all but silent, such as an absent drum's, from showing a cycle. */
const FAINTEST_MEAN = 0.03;

/**
 * For each cycle of some beats, how much more its beats differ from each other than chance would have them
 * (Fisher's F). About 1 is chance. Unlike a recurrence, it rests on every pair of bars, and so hears a faint waltz.
 */
export function cycleContrasts(
  values: readonly number[],
  cyclesInBeats: readonly number[],
  stepsPerBeat: number,
): number[] {
  const count = values.length;
  /** The sum of squares that is explained by the mean at each place of a cycle. */
  const explainedBy = (beats: number) => {
    const places = Math.min(beats * stepsPerBeat, count);
    const totals = zeros(places);
    for (let i = 0; i < count; i++) totals[i % places] += values[i];
    let squares = 0;
    for (let place = 0; place < places; place++)
      squares += totals[place] ** 2 / Math.ceil((count - place) / places);
    return squares;
  };
  const inEveryBeat = explainedBy(1);
  const variance =
    (explainedBy(Infinity) - inEveryBeat) / Math.max(1, count / stepsPerBeat - 1) +
    FAINTEST_ACCENT * (mean(values) + FAINTEST_MEAN) ** 2;
  return cyclesInBeats.map((beats) => (explainedBy(beats) - inEveryBeat) / (beats - 1) / variance);
}
