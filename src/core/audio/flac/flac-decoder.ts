// FLAC for Node. The WebAssembly build of libFLAC on npm gives infinities at 12, 15 and 20 bits, and stalls at damage.
import { BitReader } from '../bit-reader';
import type { Piece, PieceDecoder } from '../decode-in-pieces';
import { readSubframe } from './subframe';
import { concatBytes } from '../formats/bytes';
import { readFrameHeader } from '../formats/flac-frames';

export interface StreamInfo {
  readonly sampleRate: number;
  readonly depth: number;
}

const [LEFT_SIDE, SIDE_RIGHT, MID_SIDE] = [8, 9, 10];
/** By the header's code. 0 is the stream's. */
const DEPTHS = [0, 8, 12, 0, 16, 20, 24, 32];
/** A frame states no length, so a cut one is decoded in vain. Gathering many makes that rare. */
const GATHER_BYTES = 256 * 1024;
const MAX_FRAME_BYTES = 65_535 * 8 * 4 + 1024;

const CRC_STEPS = new Uint16Array(256).map((_, byte) => {
  let crc = byte << 8;
  for (let bit = 0; bit < 8; bit++) crc = (crc << 1) ^ (crc & 0x8000 ? 0x8005 : 0);
  return crc;
});

function crc16(bytes: Uint8Array): number {
  let crc = 0;
  for (let i = 0; i < bytes.length; i++) crc = CRC_STEPS[(crc >> 8) ^ bytes[i]] ^ ((crc & 0xff) << 8);
  return crc;
}

function undoStereo([a, b]: Float64Array[], layout: number): void {
  for (let i = 0; i < a.length; i++) {
    if (layout === MID_SIDE) a[i] += Math.ceil(b[i] / 2);
    if (layout === SIDE_RIGHT) a[i] += b[i];
    else b[i] = a[i] - b[i];
  }
}

function scaled(samples: Float64Array, scale: number): Float32Array {
  const output = new Float32Array(samples.length);
  for (let i = 0; i < samples.length; i++) output[i] = samples[i] * scale;
  return output;
}

/** Null when the bytes end before the frame does. Throws at damage. */
function decodeFrame(bytes: Uint8Array, info: StreamInfo) {
  const header = readFrameHeader(bytes);
  if (!header) return null;
  const layout = bytes[3] >> 4;
  const depth = DEPTHS[(bytes[3] >> 1) & 7] || info.depth;
  const side = layout < LEFT_SIDE ? -1 : layout === SIDE_RIGHT ? 0 : 1;
  const bits = new BitReader(bytes);
  bits.skip(8 * header.length);
  const channels = Array.from({ length: side < 0 ? layout + 1 : 2 }, (_, channel) => {
    const samples = new Float64Array(header.sampleCount);
    readSubframe(bits, samples, channel === side ? depth + 1 : depth);
    return samples;
  });
  const length = bits.bytesRead + 2;
  if (length > bytes.length) return null;
  if (crc16(bytes.subarray(0, length)) !== 0) throw new Error('A FLAC frame is damaged');
  if (side >= 0) undoStereo(channels, layout);
  return { length, channelData: channels.map((samples) => scaled(samples, 2 ** (1 - depth))) };
}

/** Takes the stream's frames end to end, in pieces of any size. */
export function createFlacDecoder(info: StreamInfo): PieceDecoder {
  let pending: Uint8Array = new Uint8Array(0);
  let gathered: Uint8Array[] = [];
  let gatheredBytes = 0;

  function* flush(): Generator<Piece> {
    pending = concatBytes(pending, ...gathered);
    [gathered, gatheredBytes] = [[], 0];
    for (let frame; (frame = decodeFrame(pending, info)); pending = pending.subarray(frame.length)) {
      yield { channelData: frame.channelData, sampleRate: info.sampleRate };
    }
    if (pending.length > MAX_FRAME_BYTES) throw new Error('A FLAC frame has no end');
  }

  return {
    decode(bytes) {
      gathered.push(bytes);
      gatheredBytes += bytes.length;
      return gatheredBytes < GATHER_BYTES ? [] : flush();
    },
    flush,
  };
}
