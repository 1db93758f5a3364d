import { beatStrength } from './beats';
import type { Network } from '../network';
import { correlate, type Correlations } from './periodicity';
import { findPulseCandidates, type PulseCandidate } from './pulse-candidates';
import { CURVE_NAMES, drawCurves, type CurveName, type Curves } from '../onsets/curves';
import { findHits, type Hit } from '../onsets/drum-hits';
import { measureBackdrop } from '../onsets/onsets';
import { meanOf } from '../signal/curve';
import type { Spectrum } from '../signal/spectrum';
import type { Sliced } from '../types';

/** What is heard in an excerpt before its beat is known. */
export interface ExcerptCues {
  readonly hits: readonly Hit[];
  readonly curves: Curves;
  readonly means: Readonly<Record<CurveName, number>>;
  readonly spectrum: Spectrum;
  readonly usualLevels: readonly number[];
  readonly beatStrength: Float32Array;
  readonly correlations: Correlations;
  readonly candidates: readonly PulseCandidate[];
  readonly bestSalience: number;
}

export function* measureCues(spectrum: Spectrum, onsetNetwork: Network): Sliced<ExcerptCues> {
  const backdrop = measureBackdrop(spectrum);
  const hits = yield* findHits(backdrop, onsetNetwork);
  yield 'periodicity';
  const curves = drawCurves(spectrum, hits);
  const correlations = yield* correlate(curves);
  yield 'periodicity';
  const candidates = findPulseCandidates(correlations[0].values);
  return {
    hits,
    curves,
    means: Object.fromEntries(
      CURVE_NAMES.map((name) => [name, meanOf(curves[name])]),
    ) as ExcerptCues['means'],
    spectrum,
    usualLevels: backdrop.usualLevels,
    beatStrength: beatStrength(curves),
    correlations,
    candidates,
    bestSalience: Math.max(0, ...candidates.map(({ salience }) => salience)),
  };
}
