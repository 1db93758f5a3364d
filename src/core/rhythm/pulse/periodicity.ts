import FFT from 'fft.js';

import { memoize } from '@/lib/memoize';
import { valueAt } from '@/lib/numbers';

import { CURVE_NAMES, type CurveName, type Curves } from '../onsets/curves';
import { momentsOf } from '../signal/curve';
import type { Sliced } from '../types';

/** In frames. Holds the longest excerpt and, without wrapping round, lags of eight slow beats. */
const FFT_FRAMES = 4096;
const LAG_FRAMES = 1100;
/** Keeps a curve that is all but flat, such as an absent drum's, from looking periodic. */
const VARIANCE_FLOOR = 2e-3;
/** The last two set low against high sounds: where they alternate shows which level carries the backbeat. */
const PAIRS: readonly (readonly [CurveName, CurveName])[] = [
  ...CURVE_NAMES.map((name) => [name, name] as const),
  ['kick', 'snare'],
  ['bass', 'treble'],
];
export const CORRELATION_COUNT = PAIRS.length;

export interface Correlation {
  readonly values: Float32Array;
  readonly framesPerLag: number;
}

/** Of each curve with itself, the onset envelope first, then of the pairs. */
export type Correlations = readonly Correlation[];

interface Transformed {
  readonly bins: Float64Array;
  readonly variance: number;
  readonly length: number;
}

const workspaceOf = memoize((size: number) => ({
  fft: new FFT(size),
  input: new Float64Array(size),
  output: new Float64Array(2 * size),
}));

function atHalfRate(curve: Float32Array): Float32Array {
  const half = new Float32Array((curve.length - 1) >> 1);
  for (let i = 1, count = half.length; i < count; i++)
    half[i] = (curve[2 * i - 1] + 2 * curve[2 * i] + curve[2 * i + 1]) / 4;
  return half;
}

function transform(curve: Float32Array, size: number): Transformed {
  const { fft, input, output } = workspaceOf(size);
  const { mean, rms } = momentsOf(curve);
  for (let i = 0, count = curve.length; i < count; i++) input[i] = curve[i] - mean;
  fft.realTransform(output, input.fill(0, curve.length));
  const variance = rms ** 2 - mean ** 2 + VARIANCE_FLOOR;
  return { bins: output.slice(0, size + 2), variance, length: curve.length };
}

function correlatePair(a: Transformed, b: Transformed, framesPerLag: number): Correlation {
  const size = FFT_FRAMES / framesPerLag;
  const { fft, input, output } = workspaceOf(size);
  const [first, second] = [a.bins, b.bins];
  // The real part of the cross spectrum is even, so the forward transform inverts it.
  input[0] = 0;
  for (let bin = 1, re = 2; re <= size; bin++, re += 2) {
    input[bin] = input[size - bin] = first[re] * second[re] + first[re + 1] * second[re + 1];
  }
  fft.realTransform(output, input);
  const scale = 1 / (size * Math.sqrt(a.variance * b.variance));
  const values = new Float32Array(LAG_FRAMES / framesPerLag);
  for (let lag = 0, lags = values.length, half = a.length / 2; lag < lags; lag++) {
    values[lag] = (output[2 * lag] * scale) / (lag < half ? a.length - lag : half);
  }
  return { values, framesPerLag };
}

/** Only the onset envelope, which gives the tempos, needs every frame. Half the rate halves the cost of the rest. */
export function* correlate(curves: Curves): Sliced<Correlations> {
  const transformOf = memoize((name: CurveName) =>
    name === 'all' ? transform(curves.all, FFT_FRAMES) : transform(atHalfRate(curves[name]), FFT_FRAMES / 2),
  );
  const correlations: Correlation[] = [];
  for (const [a, b] of PAIRS) {
    yield 'periodicity';
    correlations.push(correlatePair(transformOf(a), transformOf(b), a === 'all' ? 1 : 2));
  }
  return correlations;
}

/** The best correlation near a lag in frames, since a played tempo wanders further over a longer one. */
export function correlationNear({ values, framesPerLag }: Correlation, frames: number): number {
  const lag = frames / framesPerLag;
  const slack = (0.4 + 0.004 * frames) / framesPerLag;
  return Math.max(valueAt(values, lag - slack), valueAt(values, lag + slack));
}
