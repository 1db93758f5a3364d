import FFT from 'fft.js';

import { mean, rms, zeros } from '@/lib/numbers';

import { CURVE_NAMES, type CurveName, type Curves } from '../onsets/curves';
import type { Sliced } from '../types';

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
  readonly bins: Float32Array;
  readonly variance: number;
}

/** One FFT and its arrays, which every transform shares. */
const createWorkspace = () => ({
  fft: new FFT(FFT_SIZE),
  input: zeros(FFT_SIZE),
  output: zeros(2 * FFT_SIZE),
});
type Workspace = ReturnType<typeof createWorkspace>;
let sharedWorkspace: Workspace | undefined;

function transform({ fft, input, output }: Workspace, curve: Float32Array): Transformed {
  const average = mean(curve);
  for (let i = 0; i < curve.length; i++) input[i] = curve[i] - average;
  fft.realTransform(output, input.fill(0, curve.length));
  return {
    bins: new Float32Array(output.slice(0, FFT_SIZE + 2)),
    variance: rms(curve) ** 2 - average ** 2 + VARIANCE_FLOOR,
  };
}

/** The real part of the cross spectrum. It is even, so the forward transform inverts it. */
function multiplySpectra(a: Float32Array, b: Float32Array, product: number[]) {
  product[0] = 0;
  for (let bin = 1; bin <= FFT_SIZE / 2; bin++) {
    product[bin] = product[FFT_SIZE - bin] = a[2 * bin] * b[2 * bin] + a[2 * bin + 1] * b[2 * bin + 1];
  }
}

function correlatePair(
  { fft, input, output }: Workspace,
  a: Transformed,
  b: Transformed,
  frames: number,
): Float32Array {
  multiplySpectra(a.bins, b.bins, input);
  fft.realTransform(output, input);
  const scale = 1 / (FFT_SIZE * Math.sqrt(a.variance * b.variance));
  const correlation = new Float32Array(LAG_COUNT);
  for (let lag = 0; lag < LAG_COUNT; lag++) {
    correlation[lag] = (output[2 * lag] * scale) / (lag < frames / 2 ? frames - lag : frames / 2);
  }
  return correlation;
}

export function* correlate(curves: Curves): Sliced<Correlations> {
  const workspace = (sharedWorkspace ??= createWorkspace());
  const transformed: Partial<Record<CurveName, Transformed>> = {};
  const spectrumOf = (name: CurveName) => (transformed[name] ??= transform(workspace, curves[name]));
  const correlations: Float32Array[] = [];
  for (const [a, b] of PAIRS) {
    yield 'periodicity';
    correlations.push(correlatePair(workspace, spectrumOf(a), spectrumOf(b), curves.all.length));
  }
  return correlations;
}
