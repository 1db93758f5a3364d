import type { WeightedExcerpt } from './choose-pulse';
import { hearExcerpt } from './hear-excerpt';
import { loadPulseNetworks, type PulseNetworks } from './networks';
import { summarize, type PulseEstimate } from '../answers/summarize';
import type { Excerpt } from '../signal/excerpts';
import { measureSpectrum, type Spectrum } from '../signal/spectrum';
import type { Sliced } from '../types';
import weights from '../weights.json';

export type { PulseEstimate };

export interface MeasuredExcerpt {
  readonly spectrum: Spectrum;
  readonly rms: number;
}

export function* measureExcerpts(excerpts: readonly Excerpt[]): Sliced<MeasuredExcerpt[]> {
  const measured: MeasuredExcerpt[] = [];
  for (const excerpt of excerpts) {
    yield 'spectrum';
    measured.push({ spectrum: yield* measureSpectrum(excerpt), rms: excerpt.rms });
  }
  return measured;
}

export function* judgeExcerpts(
  excerpts: readonly MeasuredExcerpt[],
  networks: PulseNetworks = loadPulseNetworks(weights),
): Sliced<PulseEstimate | null> {
  const heard: WeightedExcerpt[] = [];
  for (const { spectrum, rms } of excerpts) {
    const hypotheses = yield* hearExcerpt(spectrum, networks);
    // The loud parts with a clear pulse are the ones that a drummer plays in.
    if (hypotheses.length > 0)
      heard.push({ hypotheses, weight: Math.sqrt(hypotheses[0].cues.bestSalience + 1e-6) * rms });
  }
  return yield* summarize(heard, networks.rhythm);
}

/** Finds tempo, meter, groove and feel. Gives null where no excerpt holds music. */
export function* estimatePulse(excerpts: readonly Excerpt[]): Sliced<PulseEstimate | null> {
  return yield* judgeExcerpts(yield* measureExcerpts(excerpts));
}
