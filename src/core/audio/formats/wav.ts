import type { ByteSource } from '../byte-source';
import { byteCount, type Clip, type TimeSpan } from '../clip';
import { AudioError } from '../types';
import { concatBytes, tagBytes, viewOf } from './bytes';
import { clipFrameStream } from './frame-stream';
import { chunkHeader, cutBlocks, readChunks } from './pcm';

const ADPCM = [0x02, 0x11];
/** Integer, float, A-law and mu-law samples. */
const PLAIN = [0x01, 0x03, 0x06, 0x07];
const MPEG = [0x50, 0x55];
const EXTENSIBLE = 0xfffe;
/** Offsets in the format chunk. */
const [CHANNELS, RATE, BYTE_RATE, BLOCK_BYTES, BITS, PLAIN_END, BLOCK_FRAMES, INNER_CODEC] = [
  2, 4, 8, 12, 14, 16, 18, 24,
];

/** Writers get the block size wrong in many ways, so it is worked out anew. 12 or 20 bits sit at the top of whole bytes. */
function plainFormat(stated: Uint8Array, codec: number): Uint8Array {
  const format = Uint8Array.from(stated.subarray(0, PLAIN_END));
  const view = viewOf(format);
  const channels = view.getUint16(CHANNELS, true);
  const usedBytes = Math.ceil(view.getUint16(BITS, true) / 8);
  const isPadded = usedBytes === 3 && view.getUint16(BLOCK_BYTES, true) === 4 * channels;
  const sampleBytes = isPadded ? 4 : usedBytes;
  view.setUint16(0, codec, true);
  view.setUint32(BYTE_RATE, view.getUint32(RATE, true) * channels * sampleBytes, true);
  view.setUint16(BLOCK_BYTES, channels * sampleBytes, true);
  view.setUint16(BITS, 8 * sampleBytes, true);
  return format;
}

export async function clipWav(source: ByteSource, start: number, span: TimeSpan): Promise<Clip> {
  const { format: stated, sound } = await readChunks(source, start, ['fmt ', 'data'], true);
  const codecAt = (offset: number) => viewOf(stated).getUint16(offset, true);
  const codec = codecAt(codecAt(0) === EXTENSIBLE ? INNER_CODEC : 0);
  if (MPEG.includes(codec)) return clipFrameStream(source, sound.start, span);
  const isAdpcm = ADPCM.includes(codec);
  if (!isAdpcm && !PLAIN.includes(codec)) throw new AudioError('unsupportedFormat');

  const format = isAdpcm ? stated : plainFormat(stated, codec);
  const view = viewOf(format);
  const channels = view.getUint16(CHANNELS, true);
  const blockBytes = view.getUint16(BLOCK_BYTES, true);
  const blockFrames = isAdpcm ? view.getUint16(BLOCK_FRAMES, true) : 1;
  if (blockFrames * channels * view.getUint16(BITS, true) > blockBytes * 8)
    throw new AudioError('unreadable');
  const cut = cutBlocks(
    sound,
    { channels, sampleRate: view.getUint32(RATE, true), blockBytes, blockFrames },
    span,
  );
  const bytes = byteCount(cut.ranges);
  const chunks = concatBytes(
    tagBytes('WAVE'),
    chunkHeader('fmt ', format.length, true),
    format,
    chunkHeader('data', bytes, true),
  );
  const header = concatBytes(chunkHeader('RIFF', chunks.length + bytes, true), chunks);
  return { format: 'wav', header, source, ...cut };
}
