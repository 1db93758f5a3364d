import type { ByteSource } from './byte-source';
import type { Clip } from './clip';
import { tagAt } from './formats/bytes';
import { clipFlac } from './formats/flac';
import { clipFrameStream } from './formats/frame-stream';
import { skipId3Tags } from './formats/id3';
import { clipMp4 } from './formats/mp4';
import { clipAiff, clipWav } from './formats/pcm';
import { MAX_FILE_GB } from './limits';
import { AudioError } from './types';

/** Ogg, WMA, WebM, CAF, AMR, MIDI, Monkey's Audio, WavPack, Sun, DSD, Wave64, and kin of WAV and AIFF. */
const OTHER_FORMATS = [
  ...['OggS', '\x30\x26\xb2\x75', '\x1a\x45\xdf\xa3', 'caff', '#!AM', 'MThd', 'MAC ', 'wvpk', '.snd'],
  ...['DSD ', 'riff', 'RIFF', 'RIFX', 'FORM'],
];

/** Lossy decoders hold back their first and last packets. */
const SPARE_SECONDS = 0.5;

function sniff(head: Uint8Array) {
  const [first, second, third] = [0, 4, 8].map((offset) => tagAt(head, offset));
  if (['RIFF', 'RF64', 'BW64'].includes(first) && third === 'WAVE') return clipWav;
  if (first === 'FORM' && ['AIFF', 'AIFC'].includes(third)) return clipAiff;
  if (first === 'fLaC') return clipFlac;
  if (second === 'ftyp') return clipMp4;
  if (OTHER_FORMATS.includes(first)) throw new AudioError('unsupportedFormat');
  return clipFrameStream;
}

/** Tells the format from the content, and cuts the song without reading the part that is left out. */
export async function prepareClip(source: ByteSource, maxSeconds: number): Promise<Clip> {
  if (source.size > MAX_FILE_GB * 1e9) throw new AudioError('tooLarge');
  try {
    const start = await skipId3Tags(source, 0);
    const clip = await sniff(await source.read(start, 12))(source, start, maxSeconds + SPARE_SECONDS);
    if (clip.ranges.length === 0) throw new AudioError('unreadable');
    return clip;
  } catch (error) {
    // A DataView throws this when a header or table ends early.
    throw error instanceof RangeError ? new AudioError('unreadable') : error;
  }
}
