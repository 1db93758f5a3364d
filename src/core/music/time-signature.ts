import { memoize } from '@/lib/memoize';

/** Beats in twos (4/4, 2/4), in threes (3/4), split in three (6/8, 12/8), or none of these. */
export type MeterFamily = 'duple' | 'triple' | 'compound' | 'odd';

export interface TimeSignature {
  readonly family: MeterFamily;
  /** Beats a bar as one would tap them: dotted quarters when compound, quarters otherwise. */
  readonly beats: number;
  readonly sixteenths: number;
  readonly quartersPerBeat: number;
}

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
  const quartersPerBeat = family === 'compound' ? 1.5 : 1;
  const sixteenths = (numerator * 16) / denominator;
  return { family, beats: sixteenths / 4 / quartersPerBeat, sixteenths, quartersPerBeat };
});
