import type { Rhythm, SwingUnit } from './rhythm';
import { sixteenthPlaces } from './rules';
import { readTimeSig } from './time-signature';

export const LOUDEST_DIGIT = 9;

const CATALOG_SWING_RATIO = 2 / 3;

/** One bar of kick and snare: a digit 0 to 9 for each sixteenth, or empty when unknown. */
export interface Bar {
  readonly timeSig: string;
  readonly swingUnit: SwingUnit | null;
  readonly kickAccents: string;
  readonly snareAccents: string;
}

export function songBar({ timeSig, swingUnit, features }: Rhythm): Bar {
  return { timeSig, swingUnit, kickAccents: features.kickAccents, snareAccents: features.snareAccents };
}

/** When each digit of a bar sounds, as a share of the bar. */
export function digitPositions(timeSig: string, swingUnit: SwingUnit | null): number[] {
  const { sixteenths, family } = readTimeSig(timeSig);
  const inQuarter = sixteenthPlaces(family === 'compound' ? null : swingUnit, CATALOG_SWING_RATIO);
  return Array.from(
    { length: sixteenths },
    (_, digit) => ((Math.floor(digit / 4) + inQuarter[digit % 4]) * 4) / sixteenths,
  );
}

/** Writes loudnesses as digits, the loudest as 9. */
export function toAccents(levels: readonly number[]): string {
  const loudest = Math.max(...levels) || 1;
  return levels.map((level) => Math.round((level / loudest) * LOUDEST_DIGIT)).join('');
}
