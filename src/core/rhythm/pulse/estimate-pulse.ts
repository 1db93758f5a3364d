import type { WeightedExcerpt } from './choose-pulse';
import { hearExcerpt } from './hear-excerpt';
import { loadPulseNetworks, type PulseWeights } from './networks';
import { summarize, type PulseEstimate } from '../answers/summarize';
import type { Excerpt } from '../signal/excerpts';
import { measureSpectrum } from '../signal/spectrum';
import type { Sliced } from '../types';
import shippedWeights from '../weights.json';

/** Finds tempo, meter, groove and feel. Gives null where no excerpt holds music. */
export function* estimatePulse(
  excerpts: readonly Excerpt[],
  weights: PulseWeights = shippedWeights,
): Sliced<PulseEstimate | null> {
  const networks = yield* loadPulseNetworks(weights);
  const heard: WeightedExcerpt[] = [];
  for (const excerpt of excerpts) {
    yield 'spectrum';
    const hypotheses = yield* hearExcerpt(yield* measureSpectrum(excerpt), networks);
    if (hypotheses.length === 0) continue;
    // The loud parts with a clear pulse are the ones that a drummer plays in.
    heard.push({ hypotheses, weight: Math.sqrt(hypotheses[0].cues.bestSalience + 1e-6) * excerpt.rms });
  }
  return yield* summarize(heard, networks.rhythm);
}
