import { ANALYSIS_RATE } from '@/core/audio/mono-audio';

import type { Subband } from './bands';
import { shortTimeFft } from './short-time-fft';
import { SAMPLES_PER_FRAME } from './timebase';
import type { Sliced } from '../types';

export const FRAMES_PER_CHROMA = 8;
export const PITCH_CLASSES = 12;
const FFT_SIZE = 512;
const LOWEST_HZ = 60;
const HIGHEST_HZ = 1200;
const STEPS_PER_SLICE = 64;

/** Adds the spectrum's peaks, up to a pitch, to their pitch classes. */
export function foldPartials(
  bins: number[],
  binHz: number,
  chroma: Float32Array,
  at: number,
  topHz = HIGHEST_HZ,
) {
  let below = Infinity;
  let here = Infinity;
  for (let bin = Math.floor(LOWEST_HZ / binHz), end = topHz / binHz; bin < end; bin++) {
    const above = bins[bin];
    if (here > below && here > above) {
      const semitone = Math.round(PITCH_CLASSES * Math.log2(((bin - 1) * binHz) / 27.5));
      chroma[at + (semitone % PITCH_CLASSES)] += Math.sqrt(here);
    }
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
  for (let step = 0; step < steps; step++) {
    if (step % STEPS_PER_SLICE === 0) yield 'harmony';
    const centre = (step + 0.5) * FRAMES_PER_CHROMA * SAMPLES_PER_FRAME;
    foldPartials(binsAround(centre), binHz, chroma, step * PITCH_CLASSES);
  }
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
