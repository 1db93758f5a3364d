import type { ByteRange, ByteSource } from '../byte-source';
import type { Clip } from '../clip';
import { MAX_SECONDS } from '../limits';
import { AudioError } from '../types';
import { concatBytes, tagAt, tagBytes, uint32Bytes, viewOf } from './bytes';
import { clipFrameStream } from './frame-stream';
import { checkLayout } from './layout';

const MAX_CHUNKS = 1000;
const MAX_FORMAT_BYTES = 256;

const WAV_ADPCM = [0x02, 0x11];
/** Integer, float, A-law and mu-law samples. */
const WAV_PLAIN = [0x01, 0x03, 0x06, 0x07];
const WAV_MP3 = 0x55;
const WAV_EXTENSIBLE = 0xfffe;
const AIFF_PLAIN = ['none', 'twos', 'sowt', 'fl32', 'fl64'];
const AIFF_ONE_BYTE = ['alaw', 'ulaw'];

/** A decoded channel takes 42 MB for 8 minutes, so a multitrack recording is cut shorter. */
const CHANNELS_IN_FULL = 8;

async function readChunks(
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

interface Blocks {
  readonly channels: number;
  readonly sampleRate: number;
  readonly blockBytes: number;
  readonly blockFrames: number;
}

function cutBlocks({ start, end }: ByteRange, blocks: Blocks, maxSeconds: number) {
  const { channels, sampleRate, blockBytes, blockFrames } = blocks;
  checkLayout(channels, sampleRate);
  const total = Math.floor((end - start) / blockBytes);
  if (!(total > 0 && blockBytes > 0 && blockFrames > 0)) throw new AudioError('unreadable');
  const seconds = Math.min(maxSeconds, (MAX_SECONDS * CHANNELS_IN_FULL) / channels);
  const count = Math.min(total, Math.ceil((seconds * sampleRate) / blockFrames));
  const bytes = count * blockBytes;
  const durationSec = (total * blockFrames) / sampleRate;
  return { count, bytes, ranges: [{ start, end: start + bytes }], durationSec };
}

const chunkHeader = (tag: string, size: number, isWav: boolean) =>
  concatBytes(tagBytes(tag), uint32Bytes([size], isWav));

export async function clipWav(source: ByteSource, start: number, maxSeconds: number): Promise<Clip> {
  const { format, sound } = await readChunks(source, start, ['fmt ', 'data'], true);
  const view = viewOf(format);
  const codec = view.getUint16(view.getUint16(0, true) === WAV_EXTENSIBLE ? 24 : 0, true);
  if (codec === WAV_MP3) return clipFrameStream(source, sound.start, maxSeconds);
  const isAdpcm = WAV_ADPCM.includes(codec);
  if (!isAdpcm && !WAV_PLAIN.includes(codec)) throw new AudioError('unsupportedFormat');

  const channels = view.getUint16(2, true);
  const blockBytes = view.getUint16(12, true);
  const blockFrames = isAdpcm ? view.getUint16(18, true) : 1;
  if (blockFrames * channels * view.getUint16(14, true) > blockBytes * 8) throw new AudioError('unreadable');
  const blocks = { channels, sampleRate: view.getUint32(4, true), blockBytes, blockFrames };
  const { bytes, ranges, durationSec } = cutBlocks(sound, blocks, maxSeconds);
  const chunks = concatBytes(
    tagBytes('WAVE'),
    chunkHeader('fmt ', format.length, true),
    format,
    chunkHeader('data', bytes, true),
  );
  const header = concatBytes(chunkHeader('RIFF', chunks.length + bytes, true), chunks);
  return { format: 'wav', header, ranges, durationSec };
}

export async function clipAiff(source: ByteSource, start: number, maxSeconds: number): Promise<Clip> {
  const form = tagAt(await source.read(start + 8, 4), 0);
  const { format, sound } = await readChunks(source, start, ['COMM', 'SSND'], false);
  const codec = form === 'AIFC' ? tagAt(format, 18).toLowerCase() : 'none';
  const isOneByte = AIFF_ONE_BYTE.includes(codec);
  if (!isOneByte && !AIFF_PLAIN.includes(codec)) throw new AudioError('unsupportedFormat');

  const common = Uint8Array.from(format);
  const view = viewOf(common);
  const channels = view.getUint16(0);
  const sampleBytes = isOneByte ? 1 : Math.ceil(view.getUint16(6) / 8);
  // The rate is an 80-bit float: a biased exponent, then a mantissa with its leading one.
  const sampleRate = view.getUint32(10) * 2 ** (view.getUint16(8) - 16383 - 31);
  const samplesStart = sound.start + 8 + viewOf(await source.read(sound.start, 4)).getUint32(0);
  const blocks = { channels, sampleRate, blockBytes: channels * sampleBytes, blockFrames: 1 };
  const samples = { start: samplesStart, end: sound.end };
  const { count, bytes, ranges, durationSec } = cutBlocks(samples, blocks, maxSeconds);
  view.setUint32(2, count);
  // Samples of 12 or 20 bits sit at the top of whole bytes, which is all that some decoders know.
  view.setUint16(6, sampleBytes * 8);
  const chunks = concatBytes(
    tagBytes(form),
    chunkHeader('COMM', common.length, false),
    common,
    chunkHeader('SSND', 8 + bytes, false),
    uint32Bytes([0, 0]),
  );
  const header = concatBytes(chunkHeader('FORM', chunks.length + bytes, false), chunks);
  return { format: 'aiff', header, ranges, durationSec };
}
