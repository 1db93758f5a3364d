import { appendRange, type ByteRange, type ByteSource } from '../byte-source';
import { NO_HEADER, type Clip, type TimeSpan } from '../clip';
import { AudioError } from '../types';
import { tagAt, viewOf } from './bytes';
import { frameAt, MAX_FRAME_BYTES, type Frame } from './frame-header';
import { skipId3Tags } from './id3';

const FRAMES_TO_TRUST = 4;
/** More than cover art with a wrong size, or the hole that a broken download leaves. */
const MAX_JUNK_BYTES = 16 * 1024 * 1024;
const WALK_BYTES = 64 * 1024;
/** LAME's delay and the decoder's, in a file that has a table of contents. */
const LEAD_SAMPLES = 1105;

/** Any data holds bytes that look like one frame header, but hardly a chain of them. */
function startsChain(bytes: Uint8Array, offset: number, first: Frame): boolean {
  for (let count = 0; count < FRAMES_TO_TRUST; count++) {
    const frame = frameAt(bytes, offset);
    if (frame?.stream !== first.stream) return false;
    offset += frame.length;
  }
  return true;
}

async function findChain(source: ByteSource, from: number) {
  const first = await skipId3Tags(source, from);
  const last = Math.min(first + MAX_JUNK_BYTES, source.size);
  for (let start = first; start < last; start += WALK_BYTES) {
    const bytes = await source.read(start, WALK_BYTES + FRAMES_TO_TRUST * MAX_FRAME_BYTES);
    for (let i = bytes.indexOf(0xff); i >= 0 && i < WALK_BYTES; i = bytes.indexOf(0xff, i + 1)) {
      const frame = frameAt(bytes, i);
      if (frame && startsChain(bytes, i, frame)) return { offset: start + i, frame };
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

/** Visits a chain's frames for as long as `visit` says, and gives the offset after the last. */
async function walkChain(
  source: ByteSource,
  offset: number,
  stream: number,
  visit: (frame: Frame, offset: number) => boolean,
): Promise<number> {
  for (;;) {
    const bytes = await source.read(offset, WALK_BYTES);
    let used = 0;
    for (let frame = frameAt(bytes, 0); frame?.stream === stream; frame = frameAt(bytes, used)) {
      if (used + frame.length > bytes.length) break;
      if (!visit(frame, offset + used)) return offset + used;
      used += frame.length;
    }
    if (used === 0) return offset;
    offset += used;
  }
}

/**
 * Cuts MP3 and raw AAC, which are chains of frames, and leaves out whatever lies between the frames.
 * Where files of another rate or channel count were joined, the clip ends but the song's length goes on.
 */
export async function clipFrameStream(source: ByteSource, start: number, span: TimeSpan): Promise<Clip> {
  const first = await findChain(source, start);
  if (!first) throw new AudioError('unreadable');

  const ranges: ByteRange[] = [];
  let [seconds, fromSec, toSec, statedEndSec, leadSec] = [0, 0, 0, 0, 0];
  let kept = first.frame;
  function visit(frame: Frame, offset: number) {
    if (seconds >= span.toSec) return false;
    if (ranges.length === 0) [kept, fromSec, toSec] = [frame, seconds, seconds];
    const isNext = seconds >= span.fromSec && seconds === toSec && frame.stream === kept.stream;
    seconds += frame.seconds;
    if (isNext) {
      appendRange(ranges, offset, offset + frame.length);
      toSec = seconds;
    }
    return true;
  }

  let end = start;
  for (let chain: typeof first | null = first; chain;) {
    const { offset, frame } = chain;
    const stated = statedSeconds(await source.read(offset, 48), frame);
    if (stated !== null) statedEndSec = seconds + stated;
    if (stated !== null && seconds === 0) leadSec = LEAD_SAMPLES / frame.sampleRate;
    // Left in, the table would tell the decoder of frames that are cut off.
    end = await walkChain(source, offset + (stated === null ? 0 : frame.length), frame.stream, visit);
    chain = seconds < span.toSec ? await findChain(source, end) : null;
  }

  const guessedSec = (seconds * (source.size - first.offset)) / (end - first.offset);
  const durationSec = seconds < span.toSec ? seconds : statedEndSec >= seconds ? statedEndSec : guessedSec;
  return { format: kept.format, header: NO_HEADER, source, ranges, fromSec, toSec, durationSec, leadSec };
}
