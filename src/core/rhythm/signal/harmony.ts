import { ANALYSIS_RATE } from '@/core/audio/mono-audio';

import type { Subband } from './bands';
import { shortTimeFft } from './short-time-fft';
import { SAMPLES_PER_FRAME } from './timebase';
import { eachInSlices } from '../sliced';
import type { Sliced } from '../types';

export const FRAMES_PER_CHROMA = 8;
export const PITCH_CLASSES = 12;
const FFT_SIZE = 512;
const LOWEST_HZ = 60;
const HIGHEST_HZ = 1200;

/** The pitch class of each bin whose peaks count. Those of the bass, if it is parted off, follow the others'. */
export function pitchClassesOf(binHz: number, bassTopHz = 0): Uint8Array {
  return new Uint8Array(Math.ceil(HIGHEST_HZ / binHz) - 1).map((_, bin) => {
    const semitone = Math.round(PITCH_CLASSES * Math.log2((bin * binHz) / 27.5));
    return (semitone % PITCH_CLASSES) + ((bin + 1) * binHz < bassTopHz ? PITCH_CLASSES : 0);
  });
}

/** Adds the spectrum's peaks to their pitch classes. */
export function foldPartials(
  bins: Float64Array,
  binHz: number,
  classes: Uint8Array,
  chroma: Float32Array,
  at: number,
) {
  const lowest = Math.floor(LOWEST_HZ / binHz);
  let below = bins[lowest];
  let here = bins[lowest + 1];
  for (let bin = lowest + 1, end = classes.length; bin < end; bin++) {
    const above = bins[bin + 1];
    if (here > below && here > above) chroma[at + classes[bin]] += Math.sqrt(here);
    below = here;
    here = above;
  }
}

/** The strength of the twelve pitch classes, for every eighth frame. */
export function* measureChroma(band: Subband, frames: number): Sliced<Float32Array> {
  const steps = Math.floor(frames / FRAMES_PER_CHROMA);
  const chroma = new Float32Array(steps * PITCH_CLASSES);
  const binsAround = shortTimeFft(band, FFT_SIZE);
  const binHz = ANALYSIS_RATE / band.stride / FFT_SIZE;
  const classes = pitchClassesOf(binHz);
  yield* eachInSlices('harmony', steps, (step) => {
    const centre = (step + 0.5) * FRAMES_PER_CHROMA * SAMPLES_PER_FRAME;
    foldPartials(binsAround(centre), binHz, classes, chroma, step * PITCH_CLASSES);
  });
  return chroma;
}

/** How far the notes in the `span` frames after a frame differ from those before it, from 0 to 1. */
export function chordChangeAt(chroma: Float32Array, frame: number, span: number): number {
  const at = ((frame / FRAMES_PER_CHROMA + 0.5) | 0) * PITCH_CLASSES;
  const wanted = ((span / FRAMES_PER_CHROMA + 0.5) | 0) * PITCH_CLASSES;
  const reach = Math.min(wanted, at, chroma.length - at);
  let shared = 0;
  let beforeNorm = 0;
  let afterNorm = 0;
  for (let pitch = 0; pitch < PITCH_CLASSES; pitch++) {
    let before = 0;
    let after = 0;
    for (let i = at + pitch; i < at + reach; i += PITCH_CLASSES) {
      before += chroma[i - reach];
      after += chroma[i];
    }
    shared += before * after;
    beforeNorm += before * before;
    afterNorm += after * after;
  }
  return shared > 0 ? 1 - shared / Math.sqrt(beforeNorm * afterNorm) : 0;
}
