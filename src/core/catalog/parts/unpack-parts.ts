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

const VOICE_BY_CODE: (Voice | undefined)[] = [];
for (const voice of VOICES) VOICE_BY_CODE[VOICE_LETTERS[voice].charCodeAt(0)] = voice;

const LOUDEST_CODE = 'z'.charCodeAt(0);
const ZERO_CODE = '0'.charCodeAt(0);
const MIDDLE_OF_LETTER = 2;

/** Number, time signature, bars, the swung note or nothing, and hats a quarter. The hits follow. */
const PART_HEAD = /^(\d+),([1-9]\d?\/(?:1|2|4|8|16)),([1-9]),(8|16|),(\d+(?:\.\d)?),/;

type PartHead = Omit<PatternPart, 'hits'>;

/** Where one voice's hits go. Voices that share `steps` put each step there once. */
interface HitSink {
  readonly softest: number;
  readonly steps: number[];
  readonly velocities: number[] | null;
}

// The inner loop of ranking a card on Hermes, so it calls nothing for a hit and reads only locals.
function readHits(text: string, length: number, sinkOf: (voice: Voice) => HitSink | null) {
  const softestCode = SOFTEST_CODE;
  const loudestCode = LOUDEST_CODE;
  const zeroCode = ZERO_CODE;
  let steps: number[] | null = null;
  let velocities: number[] | null = null;
  let floorCode = 0;
  let isShared = false;
  let step = 0;
  let gap = 0;
  let digits = 0;
  for (let index = 0, end = text.length; index < end; index++) {
    const code = text.charCodeAt(index);
    if (code >= softestCode) {
      gap = digits || gap;
      digits = 0;
      step += gap;
      if (steps === null || code < floorCode || code > loudestCode || step >= length) continue;
      if (isShared && steps.includes(step)) continue;
      steps[steps.length] = step;
      velocities?.push((code - softestCode) * VELOCITIES_PER_LETTER + MIDDLE_OF_LETTER);
    } else if (code >= zeroCode && code < zeroCode + 10) {
      digits = digits * 10 + code - zeroCode;
    } else {
      const voice = VOICE_BY_CODE[code];
      const sink = voice ? sinkOf(voice) : null;
      steps = sink && sink.steps;
      velocities = sink && sink.velocities;
      floorCode = softestCode + (sink ? sink.softest / VELOCITIES_PER_LETTER : 0);
      isShared = steps !== null && steps.length > 0;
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
  read: (head: PartHead, hits: string) => Part,
): Part[] {
  const parts: Part[] = [];
  const texts = packed.split(' ', maxParts);
  for (let index = 0; index < texts.length; index++) {
    const hitsAt = texts[index].lastIndexOf(',') + 1;
    const head = readHead(texts[index].slice(0, hitsAt));
    if (head) parts.push(read(head, texts[index].slice(hitsAt)));
  }
  return parts;
}

function readPart(head: PartHead, text: string): PatternPart {
  const lines: (HitSink & { voice: Voice; velocities: number[] })[] = [];
  readHits(text, head.bars * head.stepsPerBar, (voice) => {
    lines.push({ voice, softest: 0, steps: [], velocities: [] });
    return lines[lines.length - 1];
  });
  const hits = lines.flatMap(({ voice, steps, velocities }) =>
    steps.map((step, index) => ({ step, voice, velocity: velocities[index] })),
  );
  return { ...head, hits: hits.sort((a, b) => a.step - b.step) };
}

function readStrokes(
  { number, timeSig, bars, stepsPerBar, swingUnit, hatsPerQuarter }: PartHead,
  text: string,
): PartStrokes {
  const strokes = {
    number,
    timeSig,
    bars,
    stepsPerBar,
    swingUnit,
    hatsPerQuarter,
    kick: [],
    snare: [],
    time: [],
  };
  readHits(text, bars * stepsPerBar, (voice) => {
    const line = VOICE_LINES[voice];
    return line === 'other' ? null : { softest: FIRM_VELOCITY[line], steps: strokes[line], velocities: null };
  });
  return strokes;
}

/** Leaves out whatever in the text is damaged. */
export const unpackParts = (packed: string) => readParts(packed, undefined, readPart);

export const unpackStrokes = (packed: string, maxParts: number) => readParts(packed, maxParts, readStrokes);
