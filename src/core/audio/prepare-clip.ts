import type { ByteSource } from './byte-source';
import type { Clip, TimeSpan } from './clip';
import { clipAiff } from './formats/aiff';
import { tagAt } from './formats/bytes';
import { clipFlac, findFlac } from './formats/flac';
import { clipFrameStream } from './formats/frame-stream';
import { skipId3Tags } from './formats/id3';
import { clipMp4 } from './formats/mp4';
import { clipTransportStream, isTransportStream } from './formats/transport-stream';
import { clipWav } from './formats/wav';
import { checkSize } from './limits';
import { AudioError } from './types';

/** Ogg, WMA, WebM, CAF, AMR, MIDI, Monkey's Audio, WavPack, Sun, DSD, Wave64, kin of WAV and AIFF, Flash and MPEG video. */
const OTHER_FORMATS = [
  ...['OggS', '\x30\x26\xb2\x75', '\x1a\x45\xdf\xa3', 'caff', '#!AM', 'MThd', 'MAC ', 'wvpk', '.snd'],
  ...['DSD ', 'riff', 'RIFF', 'RIFX', 'FORM', 'FLV\x01', '\0\0\x01\xba'],
];

/** An old QuickTime file has no `ftyp`. */
const FIRST_MP4_BOXES = ['ftyp', 'moov', 'mdat', 'wide', 'free', 'skip'];

/** Lossy decoders hold back their first and last packets. */
const SPARE_SECONDS = 0.5;

async function clipByContent(source: ByteSource, span: TimeSpan): Promise<Clip> {
  const start = await skipId3Tags(source, 0);
  const head = await source.read(start, 1024);
  const [first, second, third] = [0, 4, 8].map((offset) => tagAt(head, offset));
  if (['RIFF', 'RF64', 'BW64'].includes(first) && third === 'WAVE') return clipWav(source, start, span);
  if (first === 'FORM' && ['AIFF', 'AIFC'].includes(third)) return clipAiff(source, start, span);
  if (FIRST_MP4_BOXES.includes(second)) return clipMp4(source, start, span);
  if (OTHER_FORMATS.includes(first)) throw new AudioError('unsupportedFormat');
  if (isTransportStream(head)) return clipTransportStream(source, start, span);
  const flacStart = await findFlac(source, start);
  return flacStart === null ? clipFrameStream(source, start, span) : clipFlac(source, flacStart, span);
}

/** Tells the format from the content, and cuts out the span without reading what follows it. Past the end, the clip is empty. */
export async function prepareClip(source: ByteSource, { fromSec, toSec }: TimeSpan): Promise<Clip> {
  checkSize(source.size);
  try {
    return await clipByContent(source, { fromSec, toSec: toSec + SPARE_SECONDS });
  } catch (error) {
    // A DataView throws this when a header or table ends early.
    throw error instanceof RangeError ? new AudioError('unreadable') : error;
  }
}
