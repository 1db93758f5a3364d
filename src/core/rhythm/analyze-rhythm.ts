import type { MonoAudio } from '@/core/audio/mono-audio';

import { summarize } from './answers/summarize';
import type { WeightedExcerpt } from './pulse/choose-pulse';
import { hearExcerpt, type Weights } from './pulse/hear-excerpt';
import { chooseExcerpts } from './signal/excerpts';
import { measureSpectrum } from './signal/spectrum';
import type { RhythmOutcome, Sliced } from './types';
import fittedWeights from './weights.json';

/** Finds a song's tempo, meter, groove and feel. Other weights are for cross-validation. */
export function* analyzeRhythm(song: MonoAudio, weights: Weights = fittedWeights): Sliced<RhythmOutcome> {
  const excerpts = chooseExcerpts(song);
  if (excerpts.length === 0) return { ok: false, problem: 'silent' };
  const voters: WeightedExcerpt[] = [];
  for (const excerpt of excerpts) {
    yield 'spectrum';
    const heard = yield* hearExcerpt(yield* measureSpectrum(excerpt), weights);
    // The loud parts with a clear pulse are the ones that a drummer plays in.
    if (heard) voters.push({ ...heard, weight: Math.sqrt(heard.clarity) * excerpt.rms });
  }
  const rhythm = yield* summarize(voters);
  return rhythm ? { ok: true, rhythm, times: { beats: [], barStarts: [] } } : { ok: false, problem: 'noPulse' };
}
