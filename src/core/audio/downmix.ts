import type { Pace } from '@/lib/pacer';

const PROBES = 40_000;
/** A channel 40 dB under the loudest carries no music. */
const SILENT_SHARE = 1e-4;
const BLOCK_FRAMES = 32_768;

function covariance(a: Float32Array, b: Float32Array): number {
  let [sumA, sumB, product, count] = [0, 0, 0, 0];
  const step = Math.floor(a.length / PROBES) | 1;
  for (let i = 0, end = a.length; i < end; i += step) {
    const x = a[i];
    const y = b[i];
    sumA += x;
    sumB += y;
    product += x * y;
    count++;
  }
  return product - (sumA * sumB) / count;
}

function mixInto(mix: Float32Array, mixGain: number, other: Float32Array, gain: number, start: number) {
  for (let i = start, end = Math.min(start + BLOCK_FRAMES, mix.length); i < end; i++) {
    mix[i] = mix[i] * mixGain + other[i] * gain;
  }
}

/**
 * Averages the channels that carry sound, in the first one's memory. A channel that opposes the
 * others is turned over first, as a plain sum would cancel the music of a miswired recording.
 */
export async function downmix(channels: readonly Float32Array[], pace: Pace): Promise<Float32Array> {
  if (channels.length === 1) return channels[0];
  const powers: number[] = [];
  for (const channel of channels) {
    await pace();
    powers.push(covariance(channel, channel));
  }
  const floor = Math.max(...powers) * SILENT_SHARE;
  const [mix = channels[0], ...others] = channels.filter((_, index) => powers[index] >= floor);

  const share = 1 / (others.length + 1);
  for (const [index, other] of others.entries()) {
    await pace();
    const gain = covariance(mix, other) < 0 ? -share : share;
    for (let start = 0; start < mix.length; start += BLOCK_FRAMES) {
      await pace();
      mixInto(mix, index === 0 ? share : 1, other, gain, start);
    }
  }
  return mix;
}
