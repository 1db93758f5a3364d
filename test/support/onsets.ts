import { rms } from '@/lib/numbers';

/** When drums that play alone are struck: where the high end is suddenly several times louder than just before. */
export function strokeTimes(samples: Float32Array, sampleRate: number): number[] {
  const hop = Math.round(sampleRate / 1000);
  const highs = samples.map((sample, i) => sample - (samples[i - 1] ?? sample));
  const times: number[] = [];
  for (let at = 12 * hop; at + 3 * hop < highs.length; at += hop) {
    const now = rms(highs.subarray(at, at + 3 * hop));
    const before = rms(highs.subarray(at - 12 * hop, at));
    const time = (at + 2 * hop) / sampleRate;
    if (now > 0.003 && now > 2.5 * before && time - (times.at(-1) ?? -1) > 0.04) times.push(time);
  }
  return times;
}

/** How far each of `times` lies from the nearest of `targets`, at worst. */
export const worstMiss = (times: readonly number[], targets: readonly number[]) =>
  Math.max(...times.map((time) => Math.min(...targets.map((target) => Math.abs(time - target)))));
