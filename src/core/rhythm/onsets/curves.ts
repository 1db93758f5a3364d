import type { Drum, Hit } from './drum-hits';
import { mixBands } from './onsets';
import { chordChangeAt, FRAMES_PER_CHROMA } from '../signal/harmony';
import { BAND_COUNT, type Spectrum } from '../signal/spectrum';

export const CURVE_NAMES = ['all', 'bass', 'middle', 'treble', 'kick', 'snare', 'hat', 'chords'] as const;
export type CurveName = (typeof CURVE_NAMES)[number];

/** How strongly something starts in each frame. `all` is the onset envelope. */
export type Curves = Readonly<Record<CurveName, Float32Array>>;

/** In bands: under 180 Hz, up to 2.75 kHz, and above. */
const REGISTERS = { bass: [0, 3], middle: [3, 9], treble: [9, BAND_COUNT] } as const;
/** 0.19 s to either side: long against a stroke, and short against a swell. */
const BACKGROUND_FRAMES = 16;
/** 0.37 s, about the shortest chord. */
const CHORD_SPAN_FRAMES = 32;

/** Keeps what stands above the average around it. */
function withoutBackground(curve: Float32Array): Float32Array {
  const peaks = new Float32Array(curve.length);
  const width = 2 * BACKGROUND_FRAMES + 1;
  let total = 0;
  for (let ahead = 0, count = curve.length; ahead < count; ahead++) {
    total += curve[ahead];
    if (ahead < width) continue;
    total -= curve[ahead - width];
    const height = curve[ahead - BACKGROUND_FRAMES] - total / width;
    if (height > 0) peaks[ahead - BACKGROUND_FRAMES] = height;
  }
  return peaks;
}

function drumCurve(hits: readonly Hit[], drum: Drum, frames: number): Float32Array {
  const curve = new Float32Array(frames);
  for (let i = 0; i < hits.length; i++) {
    const { frame, [drum]: chance } = hits[i];
    const before = Math.floor(frame);
    const late = frame - before;
    curve[before - 1] += (chance * (1 - late)) / 2;
    curve[before] += chance * (1 - late / 2);
    curve[before + 1] += (chance * (1 + late)) / 2;
    curve[before + 2] += (chance * late) / 2;
  }
  return curve;
}

function chordCurve(chroma: Float32Array, frames: number): Float32Array {
  const curve = new Float32Array(frames);
  let change = chordChangeAt(chroma, 0, CHORD_SPAN_FRAMES);
  for (let from = 0; from + 2 * FRAMES_PER_CHROMA <= frames; from += FRAMES_PER_CHROMA) {
    const next = chordChangeAt(chroma, from + FRAMES_PER_CHROMA, CHORD_SPAN_FRAMES);
    for (let i = 0; i < FRAMES_PER_CHROMA; i++)
      curve[from + i] = change + (i / FRAMES_PER_CHROMA) * (next - change);
    change = next;
  }
  return curve;
}

export function drawCurves({ rises, chroma }: Spectrum, hits: readonly Hit[]): Curves {
  const frames = rises[0].length;
  return {
    all: withoutBackground(mixBands(rises)),
    bass: withoutBackground(mixBands(rises, ...REGISTERS.bass)),
    middle: withoutBackground(mixBands(rises, ...REGISTERS.middle)),
    treble: withoutBackground(mixBands(rises, ...REGISTERS.treble)),
    kick: drumCurve(hits, 'kick', frames),
    snare: drumCurve(hits, 'snare', frames),
    hat: drumCurve(hits, 'hat', frames),
    chords: chordCurve(chroma, frames),
  };
}
