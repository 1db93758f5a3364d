import { indexOfMax } from '@/lib/numbers';

import { inSlices } from './in-slices';
import { meanRow, minus, newRow, type Table } from './table';
import type { Steps } from '../bars/track-steps';
import { FILTER_BANDS, POWER_SCALES } from '../signal/bands';
import type { Recording } from '../signal/recording';
import { shortTimeFft } from '../signal/short-time-fft';
import { SAMPLES_PER_TICK } from '../signal/timebase';
import type { Sliced } from '../types';

/** In ticks from a stroke: the 40 ms before it, its attack, and its decay up to 30, 65 and 120 ms. */
const WINDOW_EDGES = [-8, -1, 2, 5, 11, 21];
export const WINDOWS = WINDOW_EDGES.length - 1;

const FFT_SIZE = 256;
/** The spectrum is centred 20 ms after the attack, where a note has become a few peaks and a drum is still noise. */
const FFT_DELAY_SAMPLES = 440;
/** In bins of 21.5 Hz: singly where a kick and a bass note part, then 130, 170, 240, 320, 500, 800, 1,300, 2,000 Hz. */
const PARTIAL_EDGES = [2, 3, 4, 5, 6, 8, 11, 15, 23, 37, 60, 93, 125];
export const PARTIAL_BANDS = PARTIAL_EDGES.length - 1;
/** 60 dB under the song's power. */
const BIN_FLOOR = 1e-6;

/** How each step sounds. Levels are logarithms of power, against the song's usual one. */
export interface StepSounds {
  /** Window by window, each band's level. */
  readonly envelopes: Table;
  /** The mean of each band's logarithms, which a note's few peaks hardly raise and noise does. */
  readonly noise: Table;
  /** What the song is like as a whole: its bands' shares of its power, and its usual noise. */
  readonly tone: readonly number[];
}

function envelopeAt({ energies, means, floors }: Recording, tick: number): number[] {
  const levels = newRow(WINDOWS * FILTER_BANDS);
  const ticks = energies[0].length;
  for (let window = 0, to = 0; window < WINDOWS; window++) {
    const start = Math.max(0, tick + WINDOW_EDGES[window]);
    const end = Math.min(ticks, tick + WINDOW_EDGES[window + 1]);
    const length = WINDOW_EDGES[window + 1] - WINDOW_EDGES[window];
    for (let band = 0; band < FILTER_BANDS; band++) {
      const energy = energies[band];
      let total = 0;
      for (let i = start; i < end; i++) total += energy[i];
      levels[to++] = Math.log((total / length + floors[band]) / (means[band] + floors[band]));
    }
  }
  return levels;
}

function noiseOf(bins: readonly number[], power: number): number[] {
  const levels = newRow(PARTIAL_BANDS);
  const scale = 1 / (BIN_FLOOR * power);
  for (let band = 0; band < PARTIAL_BANDS; band++) {
    const end = PARTIAL_EDGES[band + 1];
    // Multiplying first spares a logarithm for each bin. 33 bins cannot overflow.
    let product = 1;
    for (let bin = PARTIAL_EDGES[band]; bin < end; bin++) product *= 1 + bins[bin] * scale;
    levels[band] = Math.log(product) / (PARTIAL_EDGES[band + 1] - PARTIAL_EDGES[band]);
  }
  return levels;
}

export function* measureSteps(recording: Recording, { struck }: Steps): Sliced<StepSounds> {
  const { sampleRate, power, means, floors } = recording;
  const envelopes = yield* inSlices('drumPart', struck.length, (step) =>
    envelopeAt(recording, Math.round((struck[step] * sampleRate) / SAMPLES_PER_TICK)),
  );
  const binsAround = shortTimeFft(recording.body, FFT_SIZE);
  const noise = yield* inSlices('drumPart', struck.length, (step) =>
    noiseOf(binsAround(struck[step] * sampleRate + FFT_DELAY_SAMPLES), power),
  );
  yield 'drumPart';
  // Silence before and after the music must not lower what is usual.
  const usualNoise = meanRow(noise, noise.map((levels) => Math.min(1, levels[indexOfMax(levels)])));
  const lifted = yield* inSlices('drumPart', noise.length, (step) => minus(noise[step], usualNoise));
  const shares = means.map((energy, band) =>
    Math.log(((energy + floors[band]) * POWER_SCALES[band]) / power),
  );
  return {
    envelopes,
    noise: lifted,
    tone: [...shares, ...usualNoise],
  };
}
