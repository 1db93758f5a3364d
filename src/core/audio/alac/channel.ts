import type { BitReader } from '../bit-reader';

export interface RiceSettings {
  readonly initialHistory: number;
  readonly historyWeight: number;
  readonly maxShift: number;
}

const ESCAPE_PREFIX = 9;
const MAX_HISTORY = 0xffff;
/** The order that stands for "each sample is a step from the last". */
export const STEPS_ONLY = 31;

const log2 = (value: number) => 31 - Math.clz32(value | 1);

function readRice(bits: BitReader, shift: number, escapeBits: number): number {
  const prefix = Math.clz32(~bits.peek());
  if (prefix >= ESCAPE_PREFIX) {
    bits.skip(ESCAPE_PREFIX);
    return bits.read(escapeBits);
  }
  bits.skip(prefix + 1);
  const rest = bits.peek() >>> (32 - shift);
  bits.skip(rest > 1 ? shift : shift - 1);
  return (prefix << shift) - prefix + (rest > 1 ? rest - 1 : 0);
}

/** Reads what the predictor got wrong: adaptive Rice codes, with runs of zeros in quiet passages. */
export function readResiduals(bits: BitReader, count: number, sampleBits: number, rice: RiceSettings) {
  const { historyWeight, maxShift } = rice;
  const residuals = new Int32Array(count);
  let history = rice.initialHistory;
  let afterZeros = 0;
  for (let i = 0; i < count; i++) {
    const code = readRice(bits, Math.min(log2((history >> 9) + 3), maxShift), sampleBits) + afterZeros;
    residuals[i] = (code >>> 1) ^ -(code & 1);
    history =
      code > MAX_HISTORY ? MAX_HISTORY : history + code * historyWeight - ((history * historyWeight) >>> 9);
    afterZeros = 0;
    if (history < 128 && i + 1 < count) {
      i += readRice(bits, Math.min(7 - log2(history) + ((history + 16) >> 6), maxShift), 16);
      afterZeros = 1;
      history = 0;
    }
  }
  return residuals;
}

/** Turns residuals into samples in place, with a linear predictor that adapts after each one. */
export function predict(samples: Int32Array, weights: Int16Array, weightShift: number, sampleBits: number) {
  const order = weights.length;
  if (order === 0) return;
  const unused = 32 - sampleBits;
  const warmUp = order === STEPS_ONLY ? samples.length : Math.min(order + 1, samples.length);
  for (let i = 1; i < warmUp; i++) samples[i] = ((samples[i] + samples[i - 1]) << unused) >> unused;

  for (let i = warmUp; i < samples.length; i++) {
    const base = samples[i - order - 1];
    let sum = 1 << (weightShift - 1);
    for (let k = 0; k < order; k++) sum = (sum + Math.imul(weights[k], samples[i - 1 - k] - base)) | 0;
    let error = samples[i];
    samples[i] = ((error + base + (sum >> weightShift)) << unused) >> unused;

    const direction = Math.sign(error);
    for (let k = order - 1; k >= 0 && error * direction > 0; k--) {
      const difference = base - samples[i - 1 - k];
      const step = Math.sign(difference) * direction;
      weights[k] -= step;
      error -= (order - k) * ((step * difference) >> weightShift);
    }
  }
}
