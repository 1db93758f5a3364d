import { memoize } from '@/lib/memoize';

import { SOFTEST_CODE, SWUNG_NOTES, VELOCITIES_PER_LETTER, VOICE_LETTERS, VOICES } from './pack-parts';
import {
  FIRM_VELOCITY,
  MAX_LOOP_BARS,
  stepsPerBar,
  VOICE_LINES,
  type PartStrokes,
  type PatternPart,
  type Voice,
} from './types';

const LOUDEST_CODE = 'z'.charCodeAt(0);
const ZERO_CODE = '0'.charCodeAt(0);
const MIDDLE_OF_LETTER = 2;

/** Number, time signature, bars, the swung note or nothing, and hats a quarter. The hits follow. */
const PART_HEAD = /^(\d+),([1-9]\d?\/(?:1|2|4|8|16)),([1-9]),(8|16|),(\d+(?:\.\d)?),/;

type PartHead = Omit<PatternPart, 'hits'>;

/** By the code of a voice's letter: which row its hits go to, and the letter of the softest that counts. */
interface Sorting {
  readonly rows: readonly (number | undefined)[];
  readonly floors: readonly number[];
}

function sortingBy(
  rowOf: (voice: Voice) => number | undefined,
  softestOf: (voice: Voice) => number,
): Sorting {
  const sorting = { rows: [] as (number | undefined)[], floors: [] as number[] };
  for (const voice of VOICES) {
    const code = VOICE_LETTERS[voice].charCodeAt(0);
    sorting.rows[code] = rowOf(voice);
    sorting.floors[code] = SOFTEST_CODE + softestOf(voice) / VELOCITIES_PER_LETTER;
  }
  return sorting;
}

const BY_VOICE = sortingBy(
  (voice) => VOICES.indexOf(voice),
  () => 0,
);
const BY_LINE = sortingBy(
  (voice) => ({ kick: 0, snare: 1, time: 2, other: undefined })[VOICE_LINES[voice]],
  (voice) => FIRM_VELOCITY[VOICE_LINES[voice]],
);

/** A brush keeps the time as well as the backbeat, with strokes of any loudness. */
const BRUSH_AS_TIME = sortingBy(
  (voice) => (voice === 'brush' ? 2 : undefined),
  () => 0,
);

/**
 * Puts each step in its row once. The inner loop of ranking a card on Hermes, so it calls nothing for a voice or
 * a hit, and reads only locals.
 */
function readHits(
  text: string,
  from: number,
  length: number,
  { rows, floors }: Sorting,
  stepsByRow: number[][],
  velocitiesByRow: number[][] | null,
) {
  const softestCode = SOFTEST_CODE;
  const loudestCode = LOUDEST_CODE;
  const zeroCode = ZERO_CODE;
  const nineCode = ZERO_CODE + 9;
  let steps: number[] | null = null;
  let row: number | undefined = 0;
  let floorCode = 0;
  let count = 0;
  let isShared = false;
  let step = 0;
  let gap = 0;
  let digits = 0;
  for (let index = from, end = text.length; index < end; index++) {
    const code = text.charCodeAt(index);
    if (code >= softestCode) {
      step += gap = digits || gap;
      digits = 0;
      if (code < floorCode || steps === null || code > loudestCode || step >= length) continue;
      if (isShared && steps.includes(step)) continue;
      if (velocitiesByRow !== null)
        (velocitiesByRow[row!] ??= [])[count] =
          (code - softestCode) * VELOCITIES_PER_LETTER + MIDDLE_OF_LETTER;
      steps[count++] = step;
    } else if (code <= nineCode && code >= zeroCode) {
      digits = digits * 10 + code - zeroCode;
    } else {
      row = rows[code];
      steps = row === undefined ? null : (stepsByRow[row] ??= []);
      floorCode = floors[code];
      count = steps === null ? 0 : steps.length;
      isShared = count > 0;
      step = gap = digits = 0;
    }
  }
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

function readParts<Part>(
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

function readPart(head: PartHead, text: string, hitsAt: number): PatternPart {
  const [stepsByVoice, velocities]: number[][][] = [[], []];
  readHits(text, hitsAt, head.bars * head.stepsPerBar, BY_VOICE, stepsByVoice, velocities);
  const hits = stepsByVoice.flatMap((steps, row) =>
    steps.map((step, index) => ({ step, voice: VOICES[row], velocity: velocities[row][index] })),
  );
  return { ...head, hits: hits.sort((a, b) => a.step - b.step) };
}

function readStrokes({ number, bars, stepsPerBar }: PartHead, text: string, hitsAt: number): PartStrokes {
  const lines: number[][] = [[], [], []];
  readHits(text, hitsAt, bars * stepsPerBar, BY_LINE, lines, null);
  if (text.includes(VOICE_LETTERS.brush))
    readHits(text, hitsAt, bars * stepsPerBar, BRUSH_AS_TIME, lines, null);
  return { number, bars, stepsPerBar, kick: lines[0], snare: lines[1], time: lines[2] };
}

/** Leaves out whatever in the text is damaged. */
export const unpackParts = (packed: string) => readParts(packed, undefined, readPart);

export const unpackStrokes = (packed: string, maxParts: number) => readParts(packed, maxParts, readStrokes);
