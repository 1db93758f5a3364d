import { memoize } from '@/lib/memoize';

import type { Meter } from './rhythm';

/** Beats in twos (4/4, 2/4), in threes (3/4), split in three (6/8, 12/8), or none of these. */
export type MeterFamily = 'duple' | 'triple' | 'compound' | 'odd';

export interface TimeSignature {
  readonly family: MeterFamily;
  /** Beats a bar as one would tap them: dotted quarters when compound, quarters otherwise, so 3.5 in 7/8. */
  readonly beats: number;
  readonly quarters: number;
  readonly sixteenths: number;
  readonly quartersPerBeat: number;
}

export const QUARTERS_PER_DOTTED_QUARTER = 1.5;

const isPowerOfTwo = (value: number) => Number.isInteger(Math.log2(value));

function familyOf(numerator: number, denominator: number): MeterFamily {
  const quarters = (numerator * 4) / denominator;
  if (quarters >= 1 && isPowerOfTwo(quarters)) return 'duple';
  if (!isPowerOfTwo(numerator / 3) || denominator > 8) return 'odd';
  return denominator === 8 ? 'compound' : 'triple';
}

export const readTimeSig = memoize((timeSig: string): TimeSignature => {
  const [numerator, denominator] = timeSig.split('/').map(Number);
  const family = familyOf(numerator, denominator);
  const quartersPerBeat = family === 'compound' ? QUARTERS_PER_DOTTED_QUARTER : 1;
  const sixteenths = (numerator * 16) / denominator;
  const quarters = sixteenths / 4;
  return { family, beats: quarters / quartersPerBeat, quarters, sixteenths, quartersPerBeat };
});

export const isCompound = (timeSig: string): boolean => readTimeSig(timeSig).family === 'compound';

/** Ternary where the beat groups or splits in threes. Fives and sevens do neither, so they are binary. */
export function meterOf(timeSig: string): Meter {
  const { family } = readTimeSig(timeSig);
  return family === 'triple' || family === 'compound' ? 'ternary' : 'binary';
}
