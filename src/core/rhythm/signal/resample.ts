import type { MonoAudio } from '@/core/audio/mono-audio';
import { sum } from '@/lib/numbers';

import { viewOf } from './curve';

const PHASES = 32;
const HALVING_TAPS = 7;

/** Sound at another rate, which is worked out a stretch at a time and never held whole. */
export interface Resampled {
  readonly length: number;
  /** The next call may overwrite the stretch. */
  readonly read: (from: number, count: number) => Float32Array;
}

/** A short Lanczos filter for each sub-sample phase: onsets need no studio-grade stop band. */
function designFilters(step: number): Float64Array[] {
  const stretch = Math.max(1, step);
  const half = Math.round(1.5 * stretch);
  const sinc = (x: number) => (x === 0 ? 1 : Math.sin(Math.PI * x) / (Math.PI * x));
  return Array.from({ length: PHASES }, (_, phase) => {
    const taps = Float64Array.from({ length: 2 * half }, (_, tap) => {
      const offset = tap + 1 - half - phase / PHASES;
      return sinc(offset / stretch) * sinc(offset / half);
    });
    const gain = sum(taps);
    return taps.map((tap) => tap / gain);
  });
}

function filter(
  input: Float32Array,
  from: number,
  output: Float32Array,
  step: number,
  filters: Float64Array[],
) {
  const length = filters[0].length;
  for (let i = 0, count = output.length; i < count; i++) {
    const position = (from + i) * step;
    const start = position | 0;
    const taps = filters[((position - start) * PHASES) | 0];
    let value = 0;
    for (let tap = 0; tap < length; tap += 2) {
      value += taps[tap] * input[start + tap] + taps[tap + 1] * input[start + tap + 1];
    }
    output[i] = value;
  }
}

/** The half-band filter -1, 0, 9, 16, 9, 0, -1, which reads each sample once. */
function halve(input: Float32Array, from: number, output: Float32Array) {
  let first = input[2 * from];
  let second = input[2 * from + 2];
  let third = input[2 * from + 4];
  for (let i = 0, middle = 2 * from + 3, count = output.length; i < count; i++, middle += 2) {
    const fourth = input[middle + 3];
    output[i] = 0.5 * input[middle] + 0.28125 * (second + third) - 0.03125 * (first + fourth);
    first = second;
    second = third;
    third = fourth;
  }
}

export function resample(
  { samples, sampleRate }: MonoAudio,
  rate: number,
  longestStretch: number,
): Resampled {
  const step = sampleRate / rate;
  if (step === 1)
    return { length: samples.length, read: (from, count) => viewOf(samples, from, from + count) };
  const filters = step === 2 ? null : designFilters(step);
  const room = new Float32Array(longestStretch);
  return {
    length: Math.floor((samples.length - (filters?.[0].length ?? HALVING_TAPS)) / step),
    read(from, count) {
      const output = viewOf(room, 0, count);
      if (filters) filter(samples, from, output, step, filters);
      else halve(samples, from, output);
      return output;
    },
  };
}
