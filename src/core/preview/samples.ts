import type { Numbers } from '@/lib/numbers';
import type { Pace } from '@/lib/pacer';

// The hot loops of this folder, as plain functions: inside an async one they take twice as long on Hermes.

type Samples = Float32Array | Int16Array;

/** About two milliseconds of work on Hermes. */
const BLOCK = 32768;

/** Goes over a long sound in blocks, and lets the screen run between them. */
export async function inBlocks(
  samples: Float32Array,
  pace: Pace,
  work: (block: Float32Array, at: number) => void,
): Promise<void> {
  for (let at = 0; at < samples.length; at += BLOCK) {
    work(samples.subarray(at, at + BLOCK), at);
    await pace();
  }
}

export function peakOf(samples: Numbers): number {
  let low = 0;
  let high = 0;
  for (let i = 0, { length } = samples; i < length; i++) {
    const sample = samples[i];
    if (sample > high) high = sample;
    else if (sample < low) low = sample;
  }
  return Math.max(high, -low);
}

export async function peakInBlocks(samples: Float32Array, pace: Pace): Promise<number> {
  let peak = 0;
  await inBlocks(samples, pace, (block) => (peak = Math.max(peak, peakOf(block))));
  return peak;
}

/** Writes `source` times `gain` into `target`, from `at`, as far as both reach. */
export function writeScaled(target: Samples, at: number, source: Samples, gain: number): void {
  const length = Math.min(source.length, target.length - at);
  for (let i = 0; i < length; i++) target[at + i] = source[i] * gain;
}

/** Scales to at most full scale and rounds the peaks off, as tape does, which is 3 dB louder on a small speaker. */
export function saturate(samples: Float32Array, gain: number): void {
  for (let i = 0, { length } = samples; i < length; i++) {
    const sample = samples[i] * gain;
    samples[i] = sample * (1.5 - 0.5 * sample * sample);
  }
}

/** Adds `source` times `gain` to a loop, going round its end. */
export function addToLoop(loop: Float32Array, at: number, source: Float32Array, gain: number): void {
  const start = at % loop.length;
  const length = Math.min(source.length, loop.length - start);
  for (let i = 0, to = start; i < length; i++, to++) loop[to] += source[i] * gain;
  if (length < source.length) addToLoop(loop, 0, source.subarray(length), gain);
}

/** A copy that falls evenly to silence. */
export const fadedOut = (samples: Float32Array) =>
  samples.map((sample, i) => sample * (1 - (i + 1) / samples.length));
