// One channel of a FLAC frame, by RFC 9639, section 9.2. Samples are doubles, since a side channel may have 33 bits.
import type { BitReader } from '../bit-reader';

const [CONSTANT, VERBATIM, FIRST_FIXED, FIRST_FITTED] = [0, 1, 8, 32];
const FIXED_WEIGHTS = [[], [1], [2, -1], [3, -3, 1], [4, -6, 4, -1]];

const readSample = (bits: BitReader, width: number) =>
  width > 32 ? bits.readSigned(32) * 2 + bits.read(1) : width && bits.readSigned(width);

function readPlain(bits: BitReader, samples: Float64Array, width: number): void {
  for (let i = 0; i < samples.length; i++) samples[i] = readSample(bits, width);
}

function readRice(bits: BitReader, samples: Float64Array, lowBits: number): void {
  for (let i = 0; i < samples.length; i++) {
    const folded = bits.readRice(lowBits);
    samples[i] = (folded >>> 1) ^ -(folded & 1);
  }
}

function readResiduals(bits: BitReader, samples: Float64Array, order: number): void {
  const parameterBits = 4 + bits.read(2);
  const partLength = samples.length / 2 ** bits.read(4);
  for (let start = 0; start < samples.length && !bits.isPastEnd; start += partLength) {
    const part = samples.subarray(Math.max(start, order), start + partLength);
    const lowBits = bits.read(parameterBits);
    if (lowBits === 2 ** parameterBits - 1) readPlain(bits, part, bits.read(5));
    else readRice(bits, part, lowBits);
  }
}

function addPrediction(samples: Float64Array, weights: Float64Array, scale: number): void {
  const order = weights.length;
  for (let i = order; i < samples.length; i++) {
    let sum = 0;
    for (let back = order; back > 0; back--) sum += weights[back - 1] * samples[i - back];
    samples[i] += Math.floor(sum * scale);
  }
}

function readPredicted(bits: BitReader, samples: Float64Array, width: number, kind: number): void {
  const isFitted = kind >= FIRST_FITTED;
  const weights = isFitted
    ? new Float64Array(kind - FIRST_FITTED + 1)
    : Float64Array.from(FIXED_WEIGHTS[kind - FIRST_FIXED] ?? []);
  readPlain(bits, samples.subarray(0, weights.length), width);
  const [weightBits, shift] = isFitted ? [bits.read(4) + 1, bits.read(5)] : [0, 0];
  if (isFitted) readPlain(bits, weights, weightBits);
  readResiduals(bits, samples, weights.length);
  addPrediction(samples, weights, 2 ** -shift);
}

/** Damaged bits give wrong samples, which the frame's checksum then tells. */
export function readSubframe(bits: BitReader, samples: Float64Array, depth: number): void {
  const kind = bits.read(7);
  const wastedBits = bits.read(1) && bits.readUnary() + 1;
  const width = depth - wastedBits;
  if (kind === CONSTANT) samples.fill(readSample(bits, width));
  else if (kind === VERBATIM) readPlain(bits, samples, width);
  else readPredicted(bits, samples, width, kind);
  const gain = 2 ** wastedBits;
  for (let i = 0; gain > 1 && i < samples.length; i++) samples[i] *= gain;
}
