import type { Rhythm } from '@/core/music/rhythm';

import type { WeightedExcerpt } from './choose-pulse';
import { hearExcerpt } from './hear-excerpt';
import { summarize } from '../answers/summarize';
import type { Excerpt } from '../signal/excerpts';
import { measureSpectrum } from '../signal/spectrum';
import type { Sliced } from '../types';
import weights from '../weights.json';

export interface PulseEstimate {
  readonly rhythm: Rhythm;
  /** The tapped beat's own rate: the dotted quarter in 6/8 and 12/8, even where it is under 60. */
  readonly beatBpm: number;
}

/** Finds tempo, meter, groove and feel. Gives null where no excerpt holds music. */
export function* estimatePulse(excerpts: readonly Excerpt[]): Sliced<PulseEstimate | null> {
  const heard: WeightedExcerpt[] = [];
  for (const excerpt of excerpts) {
    yield 'spectrum';
    const one = yield* hearExcerpt(yield* measureSpectrum(excerpt), weights);
    if (one) heard.push({ ...one, weight: Math.sqrt(one.clarity) * excerpt.rms });
  }
  const rhythm = yield* summarize(heard);
  const inQuarters = rhythm?.beatUnit === 'quarter' && rhythm.timeSig.endsWith('/8');
  return rhythm && { rhythm, beatBpm: rhythm.bpm / (inQuarters ? 1.5 : 1) };
}
