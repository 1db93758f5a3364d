import { WEIGHTS } from './matches';

/** grooveMatch spans this much more than likeness does, so that costs seldom take it to 0. */
export const GROOVE_MARGIN = 0.2;
export const POINTS_PER_LIKENESS = WEIGHTS.groove / (1 + GROOVE_MARGIN);

/** grooveMatch, times its weight. `fit` is a likeness less its costs. */
export function groovePoints(fit: number): number {
  const points = POINTS_PER_LIKENESS * (fit + GROOVE_MARGIN);
  return points < 0 ? 0 : points > WEIGHTS.groove ? WEIGHTS.groove : points;
}

/** To one decimal, so that scores which look the same are the ones that tie. */
export const toScore = (points: number): number => ((10 * points + 0.5) | 0) / 10;
