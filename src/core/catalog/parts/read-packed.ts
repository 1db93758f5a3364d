import { memoize } from '@/lib/memoize';

import { SOFTEST_CODE, SWUNG_NOTES, VELOCITIES_PER_LETTER, VOICE_LETTERS, VOICES } from './pack-parts';
import { MAX_LOOP_BARS, stepsPerBar, type PatternPart, type Voice } from './types';

const LOUDEST_CODE = 'z'.charCodeAt(0);
const ZERO_CODE = '0'.charCodeAt(0);
const MIDDLE_OF_LETTER = 2;

/** Number, time signature, bars, the swung note or nothing, and hats a quarter. The hits follow. */
const PART_HEAD = /^(\d+),([1-9]\d?\/(?:1|2|4|8|16)),([1-9]),(8|16|),(\d+(?:\.\d)?),/;

export const VOICE_BY_CODE: (Voice | undefined)[] = [];
for (const voice of VOICES) VOICE_BY_CODE[VOICE_LETTERS[voice].charCodeAt(0)] = voice;

export type PartHead = Omit<PatternPart, 'hits'>;

/** Where the hits go. Those from `lineAt` on are one line's, in which each step stands once. */
export interface Reading {
  readonly steps: Uint16Array;
  readonly velocities: Uint8Array | null;
  count: number;
  lineAt: number;
}

/**
 * Reads the hits after a voice's letter, and returns where the next voice begins. The inner loop of ranking a card on
 * Hermes, so it grows no array and reads only locals.
 */
export function readVoice(
  text: string,
  letterAt: number,
  length: number,
  softest: number,
  into: Reading,
): number {
  const { steps, velocities, lineAt } = into;
  const softestCode = SOFTEST_CODE;
  const loudestCode = LOUDEST_CODE;
  const zeroCode = ZERO_CODE;
  const nineCode = zeroCode + 9;
  const floorCode = softestCode + softest / VELOCITIES_PER_LETTER;
  let { count } = into;
  const lastShared = count > lineAt ? count - 1 : -1;
  let index = letterAt + 1;
  for (let step = 0, gap = 0, digits = 0, end = text.length; index < end; index++) {
    const code = text.charCodeAt(index);
    if (code >= softestCode) {
      step += gap = digits || gap;
      digits = 0;
      if (code < floorCode || code > loudestCode || step >= length) continue;
      if (lastShared >= 0 && steps.lastIndexOf(step, lastShared) >= lineAt) continue;
      if (velocities !== null)
        velocities[count] = (code - softestCode) * VELOCITIES_PER_LETTER + MIDDLE_OF_LETTER;
      steps[count++] = step;
    } else if (code <= nineCode && code >= zeroCode) digits = digits * 10 + code - zeroCode;
    else break;
  }
  into.count = count;
  return index;
}

/** Most parts start alike, so each start is parsed once. Null when it is damaged. */
const readHead = memoize((text: string): PartHead | null => {
  const match = PART_HEAD.exec(text);
  return (
    match && {
      number: Number(match[1]),
      timeSig: match[2],
      bars: Math.min(Number(match[3]), MAX_LOOP_BARS),
      stepsPerBar: stepsPerBar(match[2]),
      swingUnit: match[4] === '' ? null : match[4] === SWUNG_NOTES.eighth ? 'eighth' : 'sixteenth',
      hatsPerQuarter: Number(match[5]),
    }
  );
});

/** Leaves out the parts that are damaged. */
export function readParts<Part>(
  packed: string,
  maxParts: number | undefined,
  read: (head: PartHead, text: string, hitsAt: number) => Part,
): Part[] {
  const parts: Part[] = [];
  const texts = packed.split(' ', maxParts);
  for (let index = 0; index < texts.length; index++) {
    const text = texts[index];
    const hitsAt = text.lastIndexOf(',') + 1;
    const head = readHead(text.slice(0, hitsAt));
    if (head) parts[parts.length] = read(head, text, hitsAt);
  }
  return parts;
}
