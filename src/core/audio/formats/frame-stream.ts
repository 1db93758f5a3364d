import { appendRange, type ByteRange, type ByteSource } from '../byte-source';
import type { Clip } from '../clip';
import { AudioError } from '../types';
import { tagAt, viewOf } from './bytes';
import { frameAt, MAX_FRAME_BYTES, type Frame } from './frame-header';
import { skipId3Tags } from './id3';

const FRAMES_TO_TRUST = 4;
const MAX_JUNK_BYTES = 1024 * 1024;
const WALK_BYTES = 64 * 1024;
const SCAN_BYTES = 16 * 1024;

const sameStream = (a: Frame, b: Frame) => a.format === b.format && a.sampleRate === b.sampleRate;

/** Any data holds bytes that look like one frame header, but hardly a chain of them. */
function startsChain(bytes: Uint8Array, offset: number, first: Frame): boolean {
  for (let count = 0; count < FRAMES_TO_TRUST; count++) {
    const frame = frameAt(bytes, offset);
    if (!frame || !sameStream(frame, first)) return false;
    offset += frame.length;
  }
  return true;
}

async function findFrame(source: ByteSource, from: number, like?: Frame) {
  const first = await skipId3Tags(source, from);
  const last = Math.min(first + MAX_JUNK_BYTES, source.size);
  for (let start = first; start < last; start += SCAN_BYTES) {
    const bytes = await source.read(start, SCAN_BYTES + FRAMES_TO_TRUST * MAX_FRAME_BYTES);
    for (let i = 0; i < SCAN_BYTES; i++) {
      const frame = bytes[i] === 0xff && frameAt(bytes, i);
      if (frame && startsChain(bytes, i, like ?? frame)) return { offset: start + i, frame };
    }
  }
  return null;
}

/** An MP3's first frame may be a table of contents, whose place depends on version and channels. */
function statedSeconds(bytes: Uint8Array, frame: Frame): number | null {
  const at = [13, 21, 36].find((offset) => ['Xing', 'Info'].includes(tagAt(bytes, offset)));
  if (at === undefined) return null;
  const hasFrameCount = bytes[at + 7] & 1;
  return hasFrameCount ? viewOf(bytes).getUint32(at + 8) * frame.seconds : 0;
}

/** Cuts MP3 and raw AAC, which are chains of frames, and leaves out whatever lies between the frames. */
export async function clipFrameStream(source: ByteSource, start: number, maxSeconds: number): Promise<Clip> {
  const first = await findFrame(source, start);
  if (!first) throw new AudioError('unreadable');
  const stated = statedSeconds(await source.read(first.offset, 48), first.frame);
  // Left in, the table would tell the decoder of frames that are cut off.
  const audioStart = first.offset + (stated === null ? 0 : first.frame.length);

  const ranges: ByteRange[] = [];
  let seconds = 0;
  let offset: number | undefined = audioStart;
  while (offset !== undefined && seconds < maxSeconds) {
    const bytes = await source.read(offset, WALK_BYTES);
    let used = 0;
    while (seconds < maxSeconds) {
      const frame = frameAt(bytes, used);
      if (!frame || !sameStream(frame, first.frame) || used + frame.length > bytes.length) break;
      used += frame.length;
      seconds += frame.seconds;
    }
    if (used > 0) appendRange(ranges, offset, offset + used);
    offset = used > 0 ? offset + used : (await findFrame(source, offset, first.frame))?.offset;
  }

  const durationSec =
    offset === undefined
      ? seconds
      : Math.max(seconds, stated || (seconds * (source.size - audioStart)) / (offset - audioStart));
  return { format: first.frame.format, header: new Uint8Array(0), ranges, durationSec };
}
