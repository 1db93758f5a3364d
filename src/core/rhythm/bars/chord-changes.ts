import type { BarGrid } from './bar-grid';
import type { Steps } from './track-steps';
import { fillTable, upTo, type Table } from '../part/table';
import type { Probe } from '../part/take-spectra';
import { SUBBAND_STRIDES } from '../signal/bands';
import { foldPartials, PITCH_CLASSES, pitchClassesOf } from '../signal/harmony';
import type { Recording } from '../signal/recording';
import type { Sliced } from '../types';

/** 186 ms, which parts the semitones from about 90 Hz up. */
const FFT_SIZE = 512;
const BASS_TOP_HZ = 180;

/** The columns of `measureChordChanges`: how much the chord and the bass note differ over each span. */
export const CHANGES = ['chordBeat', 'chordTwoBeats', 'chordBar', 'bassBeat', 'bassBar'] as const;

/** One minus the cosine between the notes before and after, from running sums of their strengths. */
function changeAt({ values, rows, width }: Table, first: number, at: number, span: number): number {
  const reach = Math.min(span, at, rows - 1 - at) * width;
  let shared = 0;
  let beforeNorm = 0;
  let afterNorm = 0;
  for (let i = at * width + first, end = i + PITCH_CLASSES; i < end; i++) {
    const before = values[i] - values[i - reach];
    const after = values[i + reach] - values[i];
    shared += before * after;
    beforeNorm += before * before;
    afterNorm += after * after;
  }
  return beforeNorm * afterNorm > 0 ? 1 - shared / Math.sqrt(beforeNorm * afterNorm) : 0;
}

/** The notes are heard once an eighth, or once for three triplets. */
const strideOf = ({ places }: BarGrid) => (places.length % 3 === 0 ? 3 : 2);

/** The strength of each pitch class in the chord, and then in the bass. */
export function notesProbe({ sampleRate }: Recording, { due }: Steps, grid: BarGrid): Probe {
  const stride = strideOf(grid);
  const binHz = sampleRate / SUBBAND_STRIDES.notes / FFT_SIZE;
  const classes = pitchClassesOf(binHz, BASS_TOP_HZ);
  return {
    subband: 'notes',
    size: FFT_SIZE,
    times: upTo(Math.floor((due.length - 1) / stride)).map(
      (slot) => (due[slot * stride] + due[(slot + 1) * stride]) / 2,
    ),
    width: 2 * PITCH_CLASSES,
    write: (bins, out, at) => foldPartials(bins, binHz, classes, out, at),
  };
}

/** How far the harmony moves at each step. */
export function* measureChordChanges(notes: Table, { due }: Steps, grid: BarGrid): Sliced<Table> {
  const stride = strideOf(grid);
  const slots = notes.rows + 1;
  const sums = yield* fillTable('bars', slots, notes.width, (slot, out, at) => {
    if (slot === 0) return;
    for (let to = at, from = at - notes.width; from < at; from++) out[to++] = out[from] + notes.values[from];
  });
  const [beat, bar] = [grid.places.length / stride, Math.round(grid.stepsPerBar / stride)];
  const { values, width } = yield* fillTable('bars', slots, CHANGES.length, (slot, out, at) => {
    out[at] = changeAt(sums, 0, slot, beat);
    out[at + 1] = changeAt(sums, 0, slot, 2 * beat);
    out[at + 2] = changeAt(sums, 0, slot, bar);
    out[at + 3] = changeAt(sums, PITCH_CLASSES, slot, beat);
    out[at + 4] = changeAt(sums, PITCH_CLASSES, slot, bar);
  });
  return yield* fillTable('bars', due.length, width, (step, out, at) => {
    const slot = Math.floor(step / stride);
    const share = step / stride - slot;
    const next = Math.min(slots - 1, slot + 1);
    for (let i = 0; i < width; i++)
      out[at + i] = (1 - share) * values[slot * width + i] + share * values[next * width + i];
  });
}
