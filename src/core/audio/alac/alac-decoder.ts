// Apple Lossless, which Chromium lacks. The packages that decode all its bit depths are under the GPL.
import { BitReader } from '../bit-reader';
import type { PieceDecoder } from '../decode-in-pieces';
import { predict, readResiduals, STEPS_ONLY, type RiceSettings } from './channel';
import { concatBytes } from '../formats/bytes';

export interface AlacTrack extends RiceSettings {
  readonly packetFrames: number;
  readonly bitDepth: number;
  readonly channels: number;
  readonly sampleRate: number;
  readonly packetSizes: readonly number[];
}

const CHANNEL_PAIR = 1;

function readCompressed(bits: BitReader, track: AlacTrack, count: number, frames: number, lowBits: number) {
  const sampleBits = track.bitDepth - lowBits + count - 1;
  const mixShift = bits.read(8);
  const mixWeight = bits.readSigned(8);
  const predictors = Array.from({ length: count }, () => ({
    hasSteps: bits.read(4) !== 0,
    weightShift: bits.read(4),
    historyWeight: (bits.read(3) * track.historyWeight) >> 2,
    weights: Int16Array.from({ length: bits.read(5) }, () => bits.readSigned(16)),
  }));
  // What lies under the top 16 bits is stored apart, and is far too quiet to matter.
  bits.skip(lowBits * count * frames);

  const channels = predictors.map(({ hasSteps, weightShift, historyWeight, weights }) => {
    const samples = readResiduals(bits, frames, sampleBits, { ...track, historyWeight });
    if (hasSteps) predict(samples, new Int16Array(STEPS_ONLY), 0, sampleBits);
    predict(samples, weights, weightShift, sampleBits);
    return samples;
  });
  const [mid, side] = channels;
  for (let i = 0; side && mixWeight !== 0 && i < frames; i++) {
    mid[i] += side[i] - ((mixWeight * side[i]) >> mixShift);
    side[i] = mid[i] - side[i];
  }
  return channels;
}

function readPlain(bits: BitReader, bitDepth: number, count: number, frames: number) {
  const channels = Array.from({ length: count }, () => new Int32Array(frames));
  for (let i = 0; i < frames; i++) for (const channel of channels) channel[i] = bits.readSigned(bitDepth);
  return channels;
}

/** A packet is a row of elements, each with one or two channels. Throws at damage. */
function decodePacket(packet: Uint8Array, track: AlacTrack): Float32Array[] {
  const bits = new BitReader(packet);
  const channelData: Float32Array[] = [];
  while (channelData.length < track.channels) {
    const count = bits.read(3) === CHANNEL_PAIR ? 2 : 1;
    bits.skip(4);
    const [reserved, hasLength, lowBytes, isPlain] = [12, 1, 2, 1].map((width) => bits.read(width));
    const frames = hasLength ? bits.read(32) : track.packetFrames;
    if (reserved !== 0 || frames > track.packetFrames) throw new Error('An ALAC packet is damaged');
    const lowBits = isPlain ? 0 : lowBytes * 8;
    const channels = isPlain
      ? readPlain(bits, track.bitDepth, count, frames)
      : readCompressed(bits, track, count, frames, lowBits);
    if (bits.isPastEnd) throw new Error('An ALAC packet is damaged');
    const scale = 2 ** (1 + lowBits - track.bitDepth);
    for (const channel of channels) {
      const samples = new Float32Array(frames);
      for (let i = 0; i < frames; i++) samples[i] = channel[i] * scale;
      channelData.push(samples);
    }
  }
  return channelData;
}

/** Takes the track's packets end to end, in pieces of any size. */
export function createAlacDecoder(track: AlacTrack): PieceDecoder {
  const { packetSizes, sampleRate } = track;
  let pending: Uint8Array = new Uint8Array(0);
  let next = 0;
  return {
    *decode(bytes) {
      pending = concatBytes(pending, bytes);
      for (; packetSizes[next] <= pending.length; next++) {
        yield { channelData: decodePacket(pending.subarray(0, packetSizes[next]), track), sampleRate };
        pending = pending.subarray(packetSizes[next]);
      }
    },
  };
}
