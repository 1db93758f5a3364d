import { ANALYSIS_RATE, type MonoAudio } from '@/core/audio/mono-audio';
import { sum } from '@/lib/numbers';

import { measureBands, POWER_SCALES, type Bands } from './bands';
import { resample } from './resample';
import { SAMPLES_PER_FRAME } from './timebase';
import type { Sliced } from '../types';

/** 24,000 Hz, which is half of 48,000, only moves the bands by a ninth. Drums differ by more than that. */
const NEAR_RATE = 1.1;
/** A band's floor lies 30 dB under its own mean, and 60 dB under the song's, so that level does not matter. */
const [BAND_FLOOR, SONG_FLOOR] = [1e-3, 1e-6];
/** The lowest bands hold too few samples to time an onset, and the top ones hold the sticks. */
const ONSET_WEIGHTS = [0.3, 0.5, 0.7, 0.8, 0.9, 1, 0.7, 0.7, 0.7, 0.7];

/** The whole song, as cheaply as it can be heard. */
export interface Recording extends Bands {
  readonly sampleRate: number;
  readonly durationSec: number;
  /** Each band's mean energy in a tick, and the energy that counts as silence. */
  readonly means: readonly number[];
  readonly floors: readonly number[];
  /** The song's mean power. */
  readonly power: number;
  /** How sharply the bands rise in each frame. */
  readonly onsets: Float32Array;
}

/** Its own loop, since V8 runs the shared one several times slower once that has met many kinds of array. */
function meanEnergy(energy: Float32Array): number {
  let total = 0;
  for (let tick = 0, count = energy.length; tick < count; tick++) total += energy[tick];
  return total / energy.length;
}

function addRises(onsets: Float32Array, energy: Float32Array, floor: number, weight: number) {
  const log = Math.log;
  let earlier = floor;
  let last = floor;
  let now = energy[0] + energy[1] + floor;
  for (let frame = 0, tick = 2, end = onsets.length - 1; frame < end; frame++, tick += 2) {
    const next = energy[tick] + energy[tick + 1] + floor;
    const growth = (2 * now + next) / (1.5 * (earlier + last));
    if (growth > 1) onsets[frame] += weight * log(growth);
    earlier = last;
    last = now;
    now = next;
  }
}

export function* measureRecording(song: MonoAudio): Sliced<Recording> {
  const isNear = song.sampleRate >= ANALYSIS_RATE && song.sampleRate < NEAR_RATE * ANALYSIS_RATE;
  const samples = isNear ? song.samples : yield* resample(song);
  const bands = yield* measureBands(samples);
  const means = bands.energies.map(meanEnergy);
  const power = sum(means.map((energy, band) => energy * POWER_SCALES[band]));
  const floors = means.map((energy, band) => BAND_FLOOR * energy + (SONG_FLOOR * power) / POWER_SCALES[band]);
  const onsets = new Float32Array(Math.floor(samples.length / SAMPLES_PER_FRAME));
  for (const [band, energy] of bands.energies.entries()) {
    yield 'spectrum';
    addRises(onsets, energy, 2 * floors[band], ONSET_WEIGHTS[band]);
  }
  const sampleRate = isNear ? song.sampleRate : ANALYSIS_RATE;
  return { ...bands, sampleRate, durationSec: samples.length / sampleRate, means, floors, power, onsets };
}
