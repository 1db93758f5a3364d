import { ANALYSIS_RATE, type MonoAudio } from '@/core/audio/mono-audio';
import { sum } from '@/lib/numbers';

import { POWER_SCALES } from './bands';
import { meanOf } from './curve';
import { fromFirstSound } from './first-sound';
import { filterStretches, measureBands, type BandsBetween, type SongBands } from './song-bands';
import { SAMPLES_PER_FRAME, SAMPLES_PER_TICK } from './timebase';
import type { Sliced } from '../types';

/** 24,000 Hz, which is half of 48,000, only moves the bands by a ninth. Drums differ by more than that. */
const NEAR_RATE = 1.1;
/** A band's floor lies 30 dB under its own mean, and 60 dB under the song's, so that level does not matter. */
const [BAND_FLOOR, SONG_FLOOR] = [1e-3, 1e-6];
/** The lowest bands hold too few samples to time an onset, and the top ones hold the sticks. */
const ONSET_WEIGHTS = [0.3, 0.5, 0.7, 0.8, 0.9, 1, 0.7, 0.7, 0.7, 0.7];

/** The whole song, as cheaply as it can be heard. */
export interface Recording extends SongBands {
  readonly sampleRate: number;
  /** The tempo's networks hear `ANALYSIS_RATE` alone, so a song at 24,000 Hz has its excerpts filtered anew. */
  readonly excerptBands: BandsBetween;
  /** Where the song's first sound is. The ticks and frames are counted from there. */
  readonly startSec: number;
  readonly durationSec: number;
  /** Each band's mean energy in a tick, and the energy that counts as silence. */
  readonly means: readonly number[];
  readonly floors: readonly number[];
  /** The song's mean power. */
  readonly power: number;
  /** How sharply the bands rise in each frame. */
  readonly onsets: Float32Array;
}

function addRises(onsets: Float32Array, energy: Float32Array, tickFloor: number, weight: number) {
  const floor = 2 * tickFloor;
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

const isNear = (rate: number) => rate >= ANALYSIS_RATE && rate < NEAR_RATE * ANALYSIS_RATE;

export function* measureRecording(audio: MonoAudio): Sliced<Recording> {
  const song = fromFirstSound(audio);
  const sampleRate = [song.sampleRate, song.sampleRate / 2].find(isNear) ?? ANALYSIS_RATE;
  const bands = yield* measureBands(song, sampleRate);
  const means = bands.energies.map(meanOf);
  const power = sum(means.map((energy, band) => energy * POWER_SCALES[band]));
  const floors = means.map((energy, band) => BAND_FLOOR * energy + (SONG_FLOOR * power) / POWER_SCALES[band]);
  const onsets = new Float32Array(Math.floor((bands.ticks * SAMPLES_PER_TICK) / SAMPLES_PER_FRAME));
  for (const [band, energy] of bands.energies.entries()) {
    yield 'spectrum';
    addRises(onsets, energy, floors[band], ONSET_WEIGHTS[band]);
  }
  const durationSec = audio.samples.length / audio.sampleRate;
  const { energies, ticks, between } = bands;
  return {
    energies,
    ticks,
    between,
    excerptBands: sampleRate === ANALYSIS_RATE ? between : filterStretches(song),
    sampleRate,
    startSec: song.startSec,
    durationSec,
    means,
    floors,
    power,
    onsets,
  };
}
