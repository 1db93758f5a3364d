import { sum } from '@/lib/numbers';

import { copyRow, fillTable, meanOfTable, rowOf, takeAway, type Table } from './table';
import type { Probe } from './take-spectra';
import type { Steps } from '../bars/track-steps';
import { FILTER_BANDS, POWER_SCALES } from '../signal/bands';
import { momentsOf } from '../signal/curve';
import type { Recording } from '../signal/recording';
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

function writeEnvelope(
  { energies, ticks, means, floors }: Recording,
  tick: number,
  out: Float32Array,
  at: number,
) {
  const log = Math.log;
  for (let window = 0; window < WINDOWS; window++) {
    const start = Math.max(0, tick + WINDOW_EDGES[window]);
    const end = Math.min(ticks, tick + WINDOW_EDGES[window + 1]);
    const length = WINDOW_EDGES[window + 1] - WINDOW_EDGES[window];
    for (let band = 0; band < FILTER_BANDS; band++) {
      const energy = energies[band];
      const floor = floors[band];
      let total = 0;
      for (let i = start; i < end; i++) total += energy[i];
      out[at++] = log((total / length + floor) / (means[band] + floor));
    }
  }
}

/** Writes the noise of the first `bands` bands between the edges, at every `stride`th place. */
function writeNoise(
  bins: Float64Array,
  edges: readonly number[],
  bands: number,
  scale: number,
  out: Float32Array,
  at: number,
  stride: number,
) {
  for (let band = 0; band < bands; band++, at += stride) {
    // Multiplying first spares a logarithm for each bin. 33 bins cannot overflow.
    let product = 1;
    for (let bin = edges[band], end = edges[band + 1]; bin < end; bin++) product *= 1 + bins[bin] * scale;
    out[at] = Math.log(product) / (edges[band + 1] - edges[band]);
  }
}

/** For each band, its noise and how far its highest peak stands above that. */
function writeRing(bins: Float64Array, scale: number, out: Float32Array, at: number) {
  writeNoise(bins, RING_EDGES, RING_BANDS, scale, out, at, 2);
  for (let band = 0; band < RING_BANDS; band++, at += 2) {
    let peak = 0;
    for (let bin = RING_EDGES[band]; bin < RING_EDGES[band + 1]; bin++)
      if (bins[bin] > peak) peak = bins[bin];
    out[at + 1] = Math.log(1 + peak * scale) - out[at];
  }
}

/** The three spectra of each step. */
export function stepProbes(
  { power }: Recording,
  { struck }: Steps,
): Record<'stroke' | 'before' | 'ring', Probe> {
  const scale = 1 / (BIN_FLOOR * power);
  const after = (delaySec: number) => struck.map((sec) => sec + delaySec);
  const noiseIn = (bands: number): Pick<Probe, 'width' | 'write'> => ({
    width: bands,
    write: (bins, out, at) => writeNoise(bins, PARTIAL_EDGES, bands, scale, out, at, 1),
  });
  return {
    // By 20 ms a note has become a few peaks, and a drum is still noise.
    stroke: { subband: 'body', size: 256, times: after(0.02), ...noiseIn(PARTIAL_BANDS) },
    // What already sounded, which the stroke did not bring.
    before: { subband: 'bass', size: 32, times: after(-0.024), ...noiseIn(LOW_BANDS) },
    // Twice as long, and late: a bass note rings on in tune, and a kick does not.
    ring: {
      subband: 'bass',
      size: 64,
      times: after(0.06),
      width: 2 * RING_BANDS,
      write: (bins, out, at) => writeRing(bins, scale, out, at),
    },
  };
}

export function* measureSteps(
  recording: Recording,
  { struck }: Steps,
  { stroke: noise, before, ring }: Record<keyof ReturnType<typeof stepProbes>, Table>,
): Sliced<StepSounds> {
  const { sampleRate, startSec, power, means, floors } = recording;
  const envelopes = yield* fillTable('drumPart', struck.length, WINDOWS * FILTER_BANDS, (step, out, at) =>
    writeEnvelope(
      recording,
      Math.round(((struck[step] - startSec) * sampleRate) / SAMPLES_PER_TICK),
      out,
      at,
    ),
  );
  const lowEnd = yield* fillTable('drumPart', struck.length, LOW_END_SIZE, (step, out, at) => {
    copyRow(before, step, out, at);
    copyRow(ring, step, out, at + LOW_BANDS);
  });
  // Silence after the music must not lower what is usual.
  const usual = yield* meanOfTable(noise, (step) => Math.min(1, momentsOf(rowOf(noise, step)).peak));
  const usualRing = RING_EDGES.slice(1).flatMap(() => [sum(usual, 0, LOW_BANDS) / LOW_BANDS, 0]);
  takeAway(noise, usual);
  takeAway(lowEnd, Float32Array.of(...usual.subarray(0, LOW_BANDS), ...usualRing));
  const shares = means.map((energy, band) =>
    Math.log(((energy + floors[band]) * POWER_SCALES[band]) / power),
  );
  return { envelopes, noise, lowEnd, tone: [...shares, ...usual] };
}
