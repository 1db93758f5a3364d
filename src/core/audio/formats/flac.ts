import type { ByteSource } from '../byte-source';
import type { Clip, TimeSpan } from '../clip';
import { AudioError } from '../types';
import { concatBytes, tagAt, tagBytes, uint32Bytes, viewOf } from './bytes';
import { findFrame, lastFrameBefore, type FlacFrame } from './flac-frames';
import { checkLayout } from './layout';

const STREAM_INFO_BYTES = 34;
const LAST_BLOCK = 0x80;
const MAX_BLOCKS = 10_000;
/** Some taggers leave padding behind an ID3 tag that its size does not count. */
const MAX_PADDING_BYTES = 256 * 1024;

/** Where a stream begins: at its signature, with a block of the right size after it. */
export async function findFlac(source: ByteSource, from: number, to = from + MAX_PADDING_BYTES) {
  const [letter] = tagBytes('f');
  for (let offset = from; offset < to; offset += MAX_PADDING_BYTES) {
    const bytes = await source.read(offset, MAX_PADDING_BYTES + 8);
    for (let i = bytes.indexOf(letter); i >= 0; i = bytes.indexOf(letter, i + 1)) {
      if (bytes[i + 7] === STREAM_INFO_BYTES && tagAt(bytes, i) === 'fLaC') return offset + i;
    }
  }
  return null;
}

/** All that a decoder needs before the frames. */
export function describeFlac(streamInfo: Uint8Array, sampleCount: number) {
  const info = Uint8Array.from(streamInfo.subarray(0, STREAM_INFO_BYTES));
  const layout = viewOf(info).getUint32(10);
  const flac = { sampleRate: layout >>> 12, depth: ((layout >> 4) & 31) + 1 };
  checkLayout(((layout >> 9) & 7) + 1, flac.sampleRate);
  viewOf(info).setUint32(14, sampleCount);
  const header = concatBytes(tagBytes('fLaC'), uint32Bytes([(LAST_BLOCK << 24) | STREAM_INFO_BYTES]), info);
  return { format: 'flac', header, flac } as const;
}

/** Passes the pictures and tags. Where a block's size is damaged, the search for the first frame starts at that block. */
async function skipMetadata(source: ByteSource, offset: number): Promise<number> {
  for (let count = 0; count < MAX_BLOCKS; count++) {
    const header = await source.read(offset, 4);
    const next = offset + 4 + (viewOf(header).getUint32(0) & 0xffffff);
    if (header[0] === 0xff || next > source.size) break;
    offset = next;
    if (header[0] & LAST_BLOCK) break;
  }
  return offset;
}

async function clipStream(source: ByteSource, start: number, span: TimeSpan) {
  const info = await source.read(start + 8, STREAM_INFO_BYTES);
  const { sampleRate } = describeFlac(info, 0).flac;
  const first = await findFrame(source, await skipMetadata(source, start + 4), source.size);
  if (!first) throw new AudioError('unreadable');
  const frameAfter = ({ offset }: FlacFrame) => findFrame(source, offset + 1, source.size, first);

  // Frames of differing lengths are numbered by the sample. Early encoders did not set the bit that says so.
  const isBySample =
    first.header[1] & 1 || (await frameAfter(first))?.number === first.number + first.sampleCount;
  const step = isBySample ? 1 : first.sampleCount;
  // A file that was trimmed without encoding it again does not count from zero.
  const sampleOf = ({ number }: FlacFrame) => (number - first.number) * step;
  const frameBefore = (sample: number) => lastFrameBefore(source, first, first.number + sample / step);

  // The stated length is missing after a pipe and wrong after a broken download, so the last frame tells it.
  const last = await frameBefore(Infinity);
  const lastStart = sampleOf(last);
  const total = lastStart + last.sampleCount;

  /** Where the first frame at or after a time begins. */
  const edgeAt = async (seconds: number) => {
    const sample = seconds * sampleRate;
    if (sample === 0) return { offset: first.offset, sample };
    const next = sample <= lastStart && (await frameAfter(await frameBefore(sample)));
    return next ? { offset: next.offset, sample: sampleOf(next) } : { offset: source.size, sample: total };
  };
  const [from, to] = [await edgeAt(span.fromSec), await edgeAt(span.toSec)];
  const clip: Clip = {
    ...describeFlac(info, to.sample - from.sample),
    source,
    ranges: from.offset < to.offset ? [{ start: from.offset, end: to.offset }] : [],
    fromSec: from.sample / sampleRate,
    toSec: to.sample / sampleRate,
    durationSec: total / sampleRate,
  };
  // A frame past the stated length is from a longer file that was joined on, somewhere before it.
  const stated = viewOf(info).getUint32(14);
  const searchStart = stated > 0 && total > stated ? first.offset : last.offset;
  return { clip, nextStream: await findFlac(source, searchStart, last.offset + MAX_PADDING_BYTES) };
}

/** Where files were joined, the clip ends but the song's length goes on. */
export async function clipFlac(source: ByteSource, start: number, span: TimeSpan): Promise<Clip> {
  const { clip: whole, nextStream } = await clipStream(source, start, span);
  if (nextStream === null) return whole;
  const upToNext: ByteSource = {
    size: nextStream,
    read: (from, length) => source.read(from, Math.min(length, nextStream - from)),
  };
  const { clip } = await clipStream(upToNext, start, span);
  const shift = clip.durationSec;
  if (shift >= span.toSec) return clip;
  const restSpan = { fromSec: Math.max(0, span.fromSec - shift), toSec: span.toSec - shift };
  const rest = await clipFlac(source, nextStream, restSpan);
  const later = { ...rest, fromSec: shift + rest.fromSec, toSec: shift + rest.toSec };
  return { ...(clip.ranges.length > 0 ? clip : later), durationSec: shift + rest.durationSec };
}
