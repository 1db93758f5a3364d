import type { ByteSource } from '../byte-source';
import type { Clip } from '../clip';
import { AudioError } from '../types';
import { concatBytes, tagBytes, uint32Bytes, viewOf } from './bytes';
import { checkLayout } from './layout';

const STREAM_INFO_BYTES = 34;
const LAST_BLOCK = 0x80;
const FRAME_SYNC = 0x7ffc;
const MAX_BLOCKS = 1000;
const MAX_HEADER_BYTES = 16;
const SCAN_BYTES = 32 * 1024;

interface FlacFrame {
  readonly offset: number;
  readonly firstSample: number;
}

function crc8(bytes: Uint8Array): number {
  let crc = 0;
  for (const byte of bytes) {
    crc ^= byte;
    for (let bit = 0; bit < 8; bit++) crc = ((crc << 1) ^ (crc & 0x80 ? 0x07 : 0)) & 0xff;
  }
  return crc;
}

/** The number in a frame header, if it is one of the same stream as `model` and its checksum holds. */
function frameNumber(header: Uint8Array, model: Uint8Array): number | null {
  const rateCode = header[2] & 0x0f;
  if (rateCode !== (model[2] & 0x0f) || (header[3] & 0x0f) !== (model[3] & 0x0f)) return null;
  // The number is written as UTF-8 writes a character.
  const leadingOnes = Math.clz32(~(header[4] << 24));
  let number = header[4] & (0x7f >> leadingOnes);
  let length = 5;
  for (; length < 4 + leadingOnes; length++) number = number * 64 + (header[length] & 0x3f);
  const sizeCode = header[2] >> 4;
  if (sizeCode === 6 || sizeCode === 7) length += sizeCode - 5;
  if (rateCode >= 12) length += rateCode === 12 ? 1 : 2;
  return crc8(header.subarray(0, length)) === header[length] ? number : null;
}

async function skipMetadata(source: ByteSource, offset: number): Promise<number> {
  for (let count = 0; count < MAX_BLOCKS; count++) {
    const header = await source.read(offset, 4);
    offset += 4 + (viewOf(header).getUint32(0) & 0xffffff);
    if (header[0] & LAST_BLOCK) return offset;
  }
  throw new AudioError('unreadable');
}

export async function clipFlac(source: ByteSource, start: number, maxSeconds: number): Promise<Clip> {
  const info = Uint8Array.from(await source.read(start + 8, STREAM_INFO_BYTES));
  const view = viewOf(info);
  const blockSamples = view.getUint16(2);
  const sampleRate = view.getUint32(10) >>> 12;
  checkLayout(((info[12] >> 1) & 7) + 1, sampleRate);

  const audioStart = await skipMetadata(source, start + 4);
  const model = await source.read(audioStart, MAX_HEADER_BYTES);
  // A file that was trimmed without encoding it again does not count from zero.
  const firstNumber = viewOf(model).getUint16(0) >> 1 === FRAME_SYNC ? frameNumber(model, model) : null;
  if (firstNumber === null || blockSamples === 0) throw new AudioError('unreadable');
  const sampleOf = (number: number) => (number - firstNumber) * (model[1] & 1 ? 1 : blockSamples);

  async function nextFrame(from: number, to: number): Promise<FlacFrame | null> {
    for (let offset = from; offset < to; offset += SCAN_BYTES) {
      const length = Math.min(SCAN_BYTES, to - offset);
      const bytes = await source.read(offset, length + MAX_HEADER_BYTES);
      for (let i = 0; i < length; i++) {
        if (bytes[i] !== 0xff || bytes[i + 1] !== model[1]) continue;
        const number = frameNumber(bytes.subarray(i, i + MAX_HEADER_BYTES), model);
        if (number !== null) return { offset: offset + i, firstSample: sampleOf(number) };
      }
    }
    return null;
  }

  // Frames differ in size a thousandfold between silence and music, so the place is found by halving.
  async function lastFrameBefore(sample: number): Promise<FlacFrame> {
    let found: FlacFrame = { offset: audioStart, firstSample: 0 };
    for (let end = source.size; end - found.offset > 1;) {
      const middle = Math.ceil((found.offset + end) / 2);
      const frame = await nextFrame(middle, end);
      if (frame && frame.firstSample > found.firstSample && frame.firstSample < sample) found = frame;
      else end = middle;
    }
    return found;
  }

  // The stated length is missing after a pipe and wrong after a broken download, so it only refines the last frame.
  const lastStart = (await lastFrameBefore(Infinity)).firstSample;
  const statedRest = view.getUint32(14) - lastStart;
  const total = lastStart + (statedRest > 0 ? Math.min(statedRest, blockSamples) : blockSamples);
  const wanted = maxSeconds * sampleRate + blockSamples;
  const cut = total > wanted ? await lastFrameBefore(wanted) : { offset: source.size, firstSample: total };
  view.setUint32(14, cut.firstSample);
  return {
    format: 'flac',
    header: concatBytes(tagBytes('fLaC'), uint32Bytes([(LAST_BLOCK << 24) | STREAM_INFO_BYTES]), info),
    ranges: [{ start: audioStart, end: cut.offset }],
    durationSec: total / sampleRate,
  };
}
