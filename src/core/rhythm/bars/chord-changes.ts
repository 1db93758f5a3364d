import { zeros } from '@/lib/numbers';

import type { BarGrid } from './bar-grid';
import type { Steps } from './track-steps';
import { inSlices } from '../part/in-slices';
import { meanRow, type Table } from '../part/table';
import { foldPartials, PITCH_CLASSES } from '../signal/harmony';
import type { Recording } from '../signal/recording';
import { shortTimeFft } from '../signal/short-time-fft';
import type { Sliced } from '../types';

/** 186 ms, which parts the semitones from about 90 Hz up. */
const FFT_SIZE = 512;
const BASS_TOP_HZ = 180;

/** The columns of `measureChordChanges`: how much the chord and the bass note differ over each span. */
export const CHANGES = ['chordBeat', 'chordTwoBeats', 'chordBar', 'bassBeat', 'bassBar'] as const;

/** One minus the cosine between the notes before and after, from running sums of their strengths. */
function changeAt(sums: Table, first: number, at: number, span: number): number {
  const reach = Math.min(span, at, sums.length - 1 - at);
  const [start, middle, end] = [sums[at - reach], sums[at], sums[at + reach]];
  let shared = 0;
  let beforeNorm = 0;
  let afterNorm = 0;
  for (let pitch = first; pitch < first + PITCH_CLASSES; pitch++) {
    const before = middle[pitch] - start[pitch];
    const after = end[pitch] - middle[pitch];
    shared += before * after;
    beforeNorm += before * before;
    afterNorm += after * after;
  }
  return beforeNorm * afterNorm > 0 ? 1 - shared / Math.sqrt(beforeNorm * afterNorm) : 0;
}

/** How far the harmony moves at each step. It is heard once an eighth, or once for three triplets. */
export function* measureChordChanges(
  { notes, sampleRate }: Recording,
  { due }: Steps,
  grid: BarGrid,
): Sliced<Table> {
  const stride = grid.places.length % 3 === 0 ? 3 : 2;
  const binsAround = shortTimeFft(notes, FFT_SIZE);
  const binHz = sampleRate / notes.stride / FFT_SIZE;
  const chroma = new Float32Array(2 * PITCH_CLASSES);
  let running = zeros(chroma.length);
  const sums = yield* inSlices('bars', Math.floor((due.length - 1) / stride) + 1, (slot) => {
    if (slot === 0) return running;
    const bins = binsAround(((due[(slot - 1) * stride] + due[slot * stride]) / 2) * sampleRate);
    foldPartials(bins, binHz, chroma.fill(0), 0);
    foldPartials(bins, binHz, chroma, PITCH_CLASSES, BASS_TOP_HZ);
    running = running.slice();
    for (let pitch = 0; pitch < PITCH_CLASSES; pitch++) {
      running[pitch] += chroma[pitch] - chroma[PITCH_CLASSES + pitch];
      running[PITCH_CLASSES + pitch] += chroma[PITCH_CLASSES + pitch];
    }
    return running;
  });
  const [beat, bar] = [grid.places.length / stride, Math.round(grid.stepsPerBar / stride)];
  const changes = yield* inSlices('bars', sums.length, (slot) => [
    changeAt(sums, 0, slot, beat),
    changeAt(sums, 0, slot, 2 * beat),
    changeAt(sums, 0, slot, bar),
    changeAt(sums, PITCH_CLASSES, slot, beat),
    changeAt(sums, PITCH_CLASSES, slot, bar),
  ]);
  return yield* inSlices('bars', due.length, (step) => {
    const slot = Math.floor(step / stride);
    const [next, share] = [changes[slot + 1] ?? changes[slot], step / stride - slot];
    return share === 0 ? changes[slot] : meanRow([changes[slot], next], [1 - share, share]);
  });
}
