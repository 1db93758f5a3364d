import { MIN_SECONDS } from '@/core/audio/limits';
import type { MonoAudio } from '@/core/audio/mono-audio';

import { viewOf } from './curve';

/** 60 dB under the song's peak. */
const AUDIBLE_SHARE = 1e-3;
/** In samples. Primes, so that no steady tone falls between the probes. */
const [PEAK_STRIDE, SEARCH_STRIDE] = [2003, 17];

/**
 * A song from its first sound on. Its excerpts and frames are counted from there, so that a silent lead-in or
 * an encoder's delay changes no answer.
 */
export function fromFirstSound({
  samples,
  sampleRate,
}: MonoAudio): MonoAudio & { readonly startSec: number } {
  // The probes are counted from the end, which a lead-in does not move.
  let peak = 0;
  for (let at = samples.length - 1; at >= 0; at -= PEAK_STRIDE)
    peak = Math.max(peak, Math.abs(samples[at]) || 0);
  const audible = AUDIBLE_SHARE * Math.min(1, peak);
  const latest = Math.max(0, Math.floor(samples.length - MIN_SECONDS * sampleRate));
  const search = (at: number, stride: number) => {
    while (at < latest && !(Math.abs(samples[at]) > audible)) at += stride;
    return at;
  };
  const roughly = search(samples.length % SEARCH_STRIDE, SEARCH_STRIDE);
  const start = search(Math.max(0, roughly - SEARCH_STRIDE), 1);
  return { samples: viewOf(samples, start, samples.length), sampleRate, startSec: start / sampleRate };
}
