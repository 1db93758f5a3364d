import FFT from 'fft.js';

import { CURVE_NAMES, type CurveName, type Curves } from './curves';
import { mean, zeros } from './numbers';
import type { Sliced } from './types';

/** Holds an excerpt and, without wrapping round, lags of eight slow beats. */
const FFT_SIZE = 4096;
const LAG_COUNT = 1100;
/** Keeps a curve that is all but flat, such as an absent drum's, from looking periodic. */
const VARIANCE_FLOOR = 2e-3;
/** Low against high sounds: where they alternate shows which level carries the backbeat. */
const PAIRS: readonly (readonly [CurveName, CurveName])[] = [
  ...CURVE_NAMES.map((name) => [name, name] as const),
  ['kick', 'snare'],
  ['bass', 'treble'],
];

/** Correlation by lag in frames: of each curve with itself, the onset envelope first, then of the pairs. */
export type Correlations = readonly Float32Array[];

interface Transformed {
  readonly bins: number[];
  readonly variance: number;
}

function transform(fft: FFT, curve: Float32Array): Transformed {
  const average = mean(curve);
  const padded = zeros(FFT_SIZE);
  let squares = 0;
  for (let i = 0; i < curve.length; i++) {
    const value = curve[i] - average;
    padded[i] = value;
    squares += value * value;
  }
  const bins = zeros(2 * FFT_SIZE);
  fft.realTransform(bins, padded);
  return { bins, variance: squares / curve.length + VARIANCE_FLOOR };
}

function correlatePair(fft: FFT, a: Transformed, b: Transformed, frames: number): Float32Array {
  const shared = zeros(FFT_SIZE);
  for (let bin = 1; bin <= FFT_SIZE / 2; bin++) {
    shared[bin] = shared[FFT_SIZE - bin] =
      a.bins[2 * bin] * b.bins[2 * bin] + a.bins[2 * bin + 1] * b.bins[2 * bin + 1];
  }
  // The real part of a cross spectrum is even, so the forward transform inverts it.
  const lags = zeros(2 * FFT_SIZE);
  fft.realTransform(lags, shared);
  const scale = 1 / (FFT_SIZE * Math.sqrt(a.variance * b.variance));
  const correlation = new Float32Array(LAG_COUNT);
  for (let lag = 0; lag < LAG_COUNT; lag++) {
    correlation[lag] = (lags[2 * lag] * scale) / (lag < frames / 2 ? frames - lag : frames / 2);
  }
  return correlation;
}

let sharedFft: FFT | undefined;

export function* correlate(curves: Curves): Sliced<Correlations> {
  const fft = (sharedFft ??= new FFT(FFT_SIZE));
  const transformed: Partial<Record<CurveName, Transformed>> = {};
  const spectrumOf = (name: CurveName) => (transformed[name] ??= transform(fft, curves[name]));
  const correlations: Float32Array[] = [];
  for (const [a, b] of PAIRS) {
    yield 'periodicity';
    correlations.push(correlatePair(fft, spectrumOf(a), spectrumOf(b), curves.all.length));
  }
  return correlations;
}
