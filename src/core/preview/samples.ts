import type { Numbers } from '@/lib/numbers';

// The hot loops of this folder, as plain functions: inside a generator they take twice as long on Hermes.

type Samples = Float32Array | Int16Array;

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

/** Writes `source` times `gain` into `target`, from `at`, as far as both reach. */
export function writeScaled(target: Samples, at: number, source: Samples, gain: number): void {
  const length = Math.min(source.length, target.length - at);
  for (let i = 0; i < length; i++) target[at + i] = source[i] * gain;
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
