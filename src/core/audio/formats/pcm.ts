// What WAV and AIFF share: chunks, and sound in blocks of one size.
import type { ByteRange, ByteSource } from '../byte-source';
import type { TimeSpan } from '../clip';
import { MAX_SECONDS } from '../limits';
import { AudioError } from '../types';
import { concatBytes, tagAt, tagBytes, uint32Bytes, viewOf } from './bytes';
import { checkLayout } from './layout';

const MAX_CHUNKS = 1000;
const MAX_FORMAT_BYTES = 256;

/** A decoded channel takes 42 MB for 8 minutes, so a multitrack recording goes in shorter clips. */
const CHANNELS_IN_FULL = 8;

export async function readChunks(
  source: ByteSource,
  start: number,
  [formatTag, soundTag]: string[],
  isWav: boolean,
) {
  let format: Uint8Array | undefined;
  let sound: ByteRange | undefined;
  let offset = start + 12;
  for (let count = 0; count < MAX_CHUNKS && offset + 8 <= source.size; count++) {
    const header = await source.read(offset, 8);
    const size = viewOf(header).getUint32(4, isWav);
    offset += 8;
    if (tagAt(header, 0) === formatTag) {
      format = await source.read(offset, Math.min(size + (size % 2), MAX_FORMAT_BYTES));
    } else if (tagAt(header, 0) === soundTag) {
      // A recorder that was stopped short leaves the size at zero, or larger than the file.
      sound = { start: offset, end: Math.min(offset + (size || Infinity), source.size) };
    }
    if (format && sound) return { format, sound };
    offset += size + (size % 2);
  }
  throw new AudioError('unreadable');
}

export const chunkHeader = (tag: string, size: number, isWav: boolean) =>
  concatBytes(tagBytes(tag), uint32Bytes([size], isWav));

interface Blocks {
  readonly channels: number;
  readonly sampleRate: number;
  readonly blockBytes: number;
  readonly blockFrames: number;
}

export function cutBlocks({ start, end }: ByteRange, blocks: Blocks, span: TimeSpan) {
  const { channels, sampleRate, blockBytes, blockFrames } = blocks;
  checkLayout(channels, sampleRate);
  const total = Math.floor((end - start) / blockBytes);
  if (!(total > 0 && blockBytes > 0 && blockFrames > 0)) throw new AudioError('unreadable');
  const blockSec = blockFrames / sampleRate;
  const toSec = Math.min(span.toSec, span.fromSec + (MAX_SECONDS * CHANNELS_IN_FULL) / channels);
  const [first, last] = [span.fromSec, toSec].map((time) => Math.min(total, Math.round(time / blockSec)));
  const secondsAt = (block: number) => (block * blockFrames) / sampleRate;
  return {
    ranges: first < last ? [{ start: start + first * blockBytes, end: start + last * blockBytes }] : [],
    fromSec: secondsAt(first),
    toSec: secondsAt(last),
    durationSec: secondsAt(total),
  };
}
