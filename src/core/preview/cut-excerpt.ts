import type { MonoAudio } from '@/core/audio/mono-audio';
import { rms, valueAt } from '@/lib/numbers';
import type { Pace } from '@/lib/pacer';

import type { ChosenBars } from './choose-bars';
import { excerptLength, FULL_SCALE, LEAD_IN, PREVIEW_RATE, toSamples, type Excerpt } from './excerpt';
import { inBlocks, peakInBlocks, writeScaled } from './samples';

/** A quieter passage is a pause, whose hiss must not be raised to full scale. */
const FAINTEST_PEAK = 0.02;
const LEVEL_PROBES = 8192;

/** From one sample up to another, at the preview's rate. */
function stretchOf({ samples, sampleRate }: MonoAudio, from: number, to: number): Float32Array {
  if (sampleRate === PREVIEW_RATE) return samples.subarray(from, to);
  const step = sampleRate / PREVIEW_RATE;
  return new Float32Array(to - from).map((_, i) => valueAt(samples, (from + i) * step));
}

export async function cutExcerpt(
  audio: MonoAudio,
  { fromSec, ...bars }: ChosenBars,
  pace: Pace,
): Promise<Excerpt> {
  const pcm = new Int16Array(excerptLength(bars));
  const from = toSamples(fromSec) - LEAD_IN;
  const stretch = stretchOf(audio, Math.max(0, from), from + pcm.length);
  const gain = FULL_SCALE / Math.max(FAINTEST_PEAK, await peakInBlocks(stretch, pace));
  await inBlocks(stretch, pace, (block, at) => writeScaled(pcm, at + Math.max(0, -from), block, gain));
  const probes = Array.from(
    { length: LEVEL_PROBES },
    (_, i) => pcm[Math.floor((i * pcm.length) / LEVEL_PROBES)],
  );
  return { ...bars, pcm, rms: rms(probes) / FULL_SCALE };
}
