import { VOICE_LETTERS } from './pack-parts';
import { readParts, readVoice, VOICE_BY_CODE, type PartHead, type Reading } from './read-packed';
import { FIRM_VELOCITY, VOICE_LINES, type PartStrokes, type PatternHit, type PatternPart } from './types';

const LINE_BY_CODE = VOICE_BY_CODE.map((voice) => voice && VOICE_LINES[voice]);

function readPart(head: PartHead, text: string, hitsAt: number): PatternPart {
  const [steps, velocities] = [new Uint16Array(text.length), new Uint8Array(text.length)];
  const hits: PatternHit[] = [];
  for (let index = hitsAt; index < text.length;) {
    const voice = VOICE_BY_CODE[text.charCodeAt(index)];
    const reading = { steps, velocities, count: 0, lineAt: 0 };
    index = readVoice(text, index, head.bars * head.stepsPerBar, 0, reading);
    for (let hit = 0; voice && hit < reading.count; hit++)
      hits.push({ step: steps[hit], voice, velocity: velocities[hit] });
  }
  return { ...head, hits: hits.sort((a, b) => a.step - b.step) };
}

/** The voices are packed line by line, with those that only colour the beat last. */
function readLine(
  text: string,
  from: number,
  length: number,
  line: keyof typeof FIRM_VELOCITY,
  into: Reading,
) {
  let index = from;
  const softest = FIRM_VELOCITY[line];
  into.lineAt = into.count;
  while (index < text.length && LINE_BY_CODE[text.charCodeAt(index)] === line)
    index = readVoice(text, index, length, softest, into);
  return index;
}

function readStrokes({ number, bars, stepsPerBar }: PartHead, text: string, hitsAt: number): PartStrokes {
  const length = bars * stepsPerBar;
  const brushAt = text.indexOf(VOICE_LETTERS.brush, hitsAt);
  const steps = new Uint16Array((text.length - hitsAt) * (brushAt < 0 ? 1 : 2));
  const reading = { steps, velocities: null, count: 0, lineAt: 0 };
  const snareText = readLine(text, hitsAt, length, 'kick', reading);
  const timeText = readLine(text, snareText, length, 'snare', reading);
  const snareAt = reading.lineAt;
  readLine(text, timeText, length, 'time', reading);
  // A brush keeps the time as well as the backbeat, with strokes of any loudness.
  if (brushAt >= 0) readVoice(text, brushAt, length, 0, reading);
  return { number, length, stepsPerBar, steps, snareAt, timeAt: reading.lineAt, end: reading.count };
}

export const unpackParts = (packed: string) => readParts(packed, undefined, readPart);

export const unpackStrokes = (packed: string, maxParts: number) => readParts(packed, maxParts, readStrokes);
