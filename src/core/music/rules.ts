import type { SwingUnit } from './rhythm';

export const MIN_BPM = 60;
export const MAX_BPM = 200;
/** From this many hi-hat hits a quarter note, the groove is sixteenth. */
export const SIXTEENTH_HATS = 3;
/** From this place in its pair, an offbeat swings. */
export const SWING_RATIO = 0.58;

/** Where the four digits of a quarter note fall within it. */
export function sixteenthPlaces(swingUnit: SwingUnit | null, swingRatio: number): number[] {
  if (swingUnit === null) return [0, 1 / 4, 1 / 2, 3 / 4];
  return [0, swingRatio / 2, swingUnit === 'eighth' ? swingRatio : 1 / 2, (1 + swingRatio) / 2];
}
