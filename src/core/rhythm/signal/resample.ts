import { ANALYSIS_RATE } from '@/core/audio/mono-audio';
import type { MonoAudio } from '@/core/audio/mono-audio';
import { sum } from '@/lib/numbers';

import type { Sliced } from '../types';

const PHASES = 32;
const OUTPUTS_PER_SLICE = 32768;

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

function filterRange(
  input: Float32Array,
  output: Float32Array,
  step: number,
  filters: Float64Array[],
  from: number,
) {
  const length = filters[0].length;
  const to = Math.min(output.length, from + OUTPUTS_PER_SLICE);
  for (let i = from; i < to; i++) {
    const position = i * step;
    const start = position | 0;
    const taps = filters[((position - start) * PHASES) | 0];
    let value = 0;
    for (let tap = 0; tap < length; tap += 2) {
      value += taps[tap] * input[start + tap] + taps[tap + 1] * input[start + tap + 1];
    }
    output[i] = value;
  }
}

export function* resample({ samples, sampleRate }: MonoAudio): Sliced<Float32Array> {
  if (sampleRate === ANALYSIS_RATE) return samples;
  const step = sampleRate / ANALYSIS_RATE;
  const filters = designFilters(step);
  const output = new Float32Array(Math.floor((samples.length - filters[0].length) / step));
  for (let from = 0; from < output.length; from += OUTPUTS_PER_SLICE) {
    filterRange(samples, output, step, filters, from);
    yield 'spectrum';
  }
  return output;
}
