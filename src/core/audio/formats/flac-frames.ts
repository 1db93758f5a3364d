import type { ByteSource } from '../byte-source';

const MAX_HEADER_BYTES = 16;
const SCAN_BYTES = 32 * 1024;

export interface FlacFrame {
  readonly offset: number;
  readonly header: Uint8Array;
  /** Of the frame, or of its first sample where frames differ in length. */
  readonly number: number;
  readonly sampleCount: number;
}

function crc8(bytes: Uint8Array): number {
  let crc = 0;
  for (const byte of bytes) {
    crc ^= byte;
    for (let bit = 0; bit < 8; bit++) crc = ((crc << 1) ^ (crc & 0x80 ? 0x07 : 0)) & 0xff;
  }
  return crc;
}

const sameStream = (a: Uint8Array, b: Uint8Array) =>
  a[1] === b[1] && (a[2] & 0x0f) === (b[2] & 0x0f) && (a[3] & 0x0f) === (b[3] & 0x0f);

/** Null unless the bytes begin with a frame header whose checksum holds. */
export function readFrameHeader(bytes: Uint8Array) {
  if (bytes[0] !== 0xff || (bytes[1] & 0xfe) !== 0xf8) return null;
  // The number is written as UTF-8 writes a character.
  const leadingOnes = Math.clz32(~(bytes[4] << 24));
  let number = bytes[4] & (0x7f >> leadingOnes);
  let length = 5;
  for (; length < 4 + leadingOnes; length++) number = number * 64 + (bytes[length] & 0x3f);
  const [sizeCode, rateCode] = [bytes[2] >> 4, bytes[2] & 0x0f];
  let sampleCount = sizeCode === 1 ? 192 : sizeCode < 6 ? 144 << sizeCode : 1 << sizeCode;
  if (sizeCode === 6) sampleCount = bytes[length++] + 1;
  if (sizeCode === 7) sampleCount = bytes[length++] * 256 + bytes[length++] + 1;
  if (rateCode >= 12) length += rateCode === 12 ? 1 : 2;
  return crc8(bytes.subarray(0, length)) === bytes[length]
    ? { number, sampleCount, length: length + 1 }
    : null;
}

/** The first frame that begins between two offsets. Sound is full of false headers, which `like` tells from the stream's own. */
export async function findFrame(
  source: ByteSource,
  from: number,
  to: number,
  like?: FlacFrame,
): Promise<FlacFrame | null> {
  for (let offset = from; offset < to; offset += SCAN_BYTES) {
    const length = Math.min(SCAN_BYTES, to - offset);
    const bytes = await source.read(offset, length + MAX_HEADER_BYTES);
    for (let i = bytes.indexOf(0xff); i >= 0 && i < length; i = bytes.indexOf(0xff, i + 1)) {
      const header = bytes.subarray(i, i + MAX_HEADER_BYTES);
      const frame = (!like || sameStream(header, like.header)) && readFrameHeader(header);
      if (frame) return { ...frame, offset: offset + i, header };
    }
  }
  return null;
}

/** Frames differ in size a thousandfold between silence and music, so the place is found by halving. */
export async function lastFrameBefore(source: ByteSource, first: FlacFrame, number: number) {
  let found = first;
  for (let end = source.size; end - found.offset > 1;) {
    const middle = Math.ceil((found.offset + end) / 2);
    const frame = await findFrame(source, middle, end, first);
    if (frame && frame.number > found.number && frame.number < number) found = frame;
    else end = middle;
  }
  return found;
}
