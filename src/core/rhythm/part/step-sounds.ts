import { indexOfMax, sum } from '@/lib/numbers';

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

/** In bins of 21.5 Hz: singly where a kick and a bass note part, then 130, 170, 240, 320, 500, 800, 1,300, 2,000 Hz. */
const PARTIAL_EDGES = [2, 3, 4, 5, 6, 8, 11, 15, 23, 37, 60, 93, 125];
export const PARTIAL_BANDS = PARTIAL_EDGES.length - 1;
/** The bands under 240 Hz. */
const LOW_BANDS = 6;
/** In bins of 10.8 Hz: 30, 65, 110, 170 and 280 Hz. */
const RING_EDGES = [3, 6, 10, 16, 26];
const RING_BANDS = RING_EDGES.length - 1;
export const LOW_END_SIZE = LOW_BANDS + 2 * RING_BANDS;

/** The three spectra of a step: how many samples of their subband each takes, and its middle's distance from the attack. */
const SPECTRA = {
  // By 20 ms a note has become a few peaks, and a drum is still noise.
  stroke: { size: 256, delaySec: 0.02 },
  // What already sounded, which the stroke did not bring.
  before: { size: 32, delaySec: -0.024 },
  // Twice as long, and late: a bass note rings on in tune, and a kick does not.
  ring: { size: 64, delaySec: 0.06 },
};
/** 60 dB under the song's power. */
const BIN_FLOOR = 1e-6;

/** How each step sounds. Levels are logarithms of power, against the song's usual one. */
export interface StepSounds {
  /** Window by window, each band's level. */
  readonly envelopes: Table;
  /** The mean of each band's logarithms, which a note's few peaks hardly raise and noise does. */
  readonly noise: Table;
  /** Under 280 Hz: the noise before the stroke, then the noise and the peaks that ring after it. */
  readonly lowEnd: Table;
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

function noiseIn(bins: readonly number[], from: number, to: number, scale: number): number {
  // Multiplying first spares a logarithm for each bin. 33 bins cannot overflow.
  let product = 1;
  for (let bin = from; bin < to; bin++) product *= 1 + bins[bin] * scale;
  return Math.log(product) / (to - from);
}

function noiseOf(bins: readonly number[], scale: number): number[] {
  const levels = newRow(PARTIAL_BANDS);
  for (let band = 0; band < PARTIAL_BANDS; band++)
    levels[band] = noiseIn(bins, PARTIAL_EDGES[band], PARTIAL_EDGES[band + 1], scale);
  return levels;
}

function lowEndOf(
  before: readonly number[],
  ring: readonly number[],
  scale: number,
  usual: readonly number[],
): number[] {
  const levels = newRow(LOW_END_SIZE);
  for (let band = 0; band < LOW_BANDS; band++) {
    levels[band] = noiseIn(before, PARTIAL_EDGES[band], PARTIAL_EDGES[band + 1], scale) - usual[band];
  }
  const usualLow = sum(usual, 0, LOW_BANDS) / LOW_BANDS;
  for (let band = 0, to = LOW_BANDS; band < RING_BANDS; band++) {
    const peak = indexOfMax(ring, RING_EDGES[band], RING_EDGES[band + 1]);
    const noise = noiseIn(ring, RING_EDGES[band], RING_EDGES[band + 1], scale);
    levels[to++] = noise - usualLow;
    levels[to++] = noiseIn(ring, peak, peak + 1, scale) - noise;
  }
  return levels;
}

export function* measureSteps(recording: Recording, { struck }: Steps): Sliced<StepSounds> {
  const { sampleRate, power, means, floors, body, bass } = recording;
  const eachStep = (measure: (step: number) => number[]) => inSlices('drumPart', struck.length, measure);
  const [stroke, before, ring] = Object.values(SPECTRA).map(({ size, delaySec }, index) => {
    const binsAround = shortTimeFft(index === 0 ? body : bass, size);
    return (step: number) => binsAround((struck[step] + delaySec) * sampleRate);
  });
  const scale = 1 / (BIN_FLOOR * power);
  const noise = yield* eachStep((step) => noiseOf(stroke(step), scale));
  yield 'drumPart';
  // Silence before and after the music must not lower what is usual.
  const usual = meanRow(
    noise,
    noise.map((levels) => Math.min(1, levels[indexOfMax(levels)])),
  );
  const shares = means.map((energy, band) =>
    Math.log(((energy + floors[band]) * POWER_SCALES[band]) / power),
  );
  return {
    envelopes: yield* eachStep((step) =>
      envelopeAt(recording, Math.round((struck[step] * sampleRate) / SAMPLES_PER_TICK)),
    ),
    noise: yield* eachStep((step) => minus(noise[step], usual)),
    lowEnd: yield* eachStep((step) => lowEndOf(before(step), ring(step), scale, usual)),
    tone: [...shares, ...usual],
  };
}
