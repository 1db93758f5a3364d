import { beatStrength } from './beats';
import { CURVE_NAMES, drawCurves, type CurveName, type Curves } from './curves';
import { findHits, type Hit } from './drum-hits';
import type { Network } from './network';
import { mean } from './numbers';
import { correlate, type Correlations } from './periodicity';
import { findPulseCandidates, type PulseCandidate } from './pulse-candidates';
import type { Spectrum } from './spectrum';
import type { Sliced } from './types';

/** What is heard in an excerpt before its beat is known. */
export interface Listening {
  readonly hits: readonly Hit[];
  readonly curves: Curves;
  readonly means: Readonly<Record<CurveName, number>>;
  readonly chroma: Float32Array;
  readonly beatStrength: Float32Array;
  readonly correlations: Correlations;
  readonly candidates: readonly PulseCandidate[];
  readonly bestSalience: number;
}

export function* listen(spectrum: Spectrum, drumNetwork: Network): Sliced<Listening> {
  const hits = yield* findHits(spectrum, drumNetwork);
  yield 'periodicity';
  const curves = drawCurves(spectrum, hits);
  const correlations = yield* correlate(curves);
  yield 'periodicity';
  const candidates = findPulseCandidates(correlations[0]);
  return {
    hits,
    curves,
    means: Object.fromEntries(CURVE_NAMES.map((name) => [name, mean(curves[name])])) as Listening['means'],
    chroma: spectrum.chroma,
    beatStrength: beatStrength(curves),
    correlations,
    candidates,
    bestSalience: Math.max(0, ...candidates.map(({ salience }) => salience)),
  };
}
