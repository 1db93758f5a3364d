import type { ByteSource } from '../byte-source';
import { byteCount, type Clip, type TimeSpan } from '../clip';
import { AudioError } from '../types';
import { concatBytes, tagAt, tagBytes, uint32Bytes, viewOf } from './bytes';
import { chunkHeader, cutBlocks, readChunks } from './pcm';

/** How many bytes of one channel hold how many samples. */
function blockOf(codec: string, sampleBytes: number) {
  if (['none', 'twos', 'sowt', 'fl32', 'fl64'].includes(codec)) return [sampleBytes, 1];
  if (['alaw', 'ulaw'].includes(codec)) return [1, 1];
  if (codec === 'ima4') return [34, 64];
  throw new AudioError('unsupportedFormat');
}

export async function clipAiff(source: ByteSource, start: number, span: TimeSpan): Promise<Clip> {
  const form = tagAt(await source.read(start + 8, 4), 0);
  const { format, sound } = await readChunks(source, start, ['COMM', 'SSND'], false);
  const codec = form === 'AIFC' ? tagAt(format, 18).toLowerCase() : 'none';
  const common = Uint8Array.from(format);
  const view = viewOf(common);
  const channels = view.getUint16(0);
  const [channelBytes, blockFrames] = blockOf(codec, Math.ceil(view.getUint16(6) / 8));
  const blockBytes = channels * channelBytes;
  // The rate is an 80-bit float: a biased exponent, then a mantissa with its leading one.
  const sampleRate = view.getUint32(10) * 2 ** (view.getUint16(8) - 16383 - 31);
  const samplesStart = sound.start + 8 + viewOf(await source.read(sound.start, 4)).getUint32(0);
  const samples = { start: samplesStart, end: sound.end };
  const cut = cutBlocks(samples, { channels, sampleRate, blockBytes, blockFrames }, span);
  const bytes = byteCount(cut.ranges);
  view.setUint32(2, bytes / blockBytes);
  // Samples of 12 or 20 bits sit at the top of whole bytes, which is all that some decoders know.
  if (blockFrames === 1) view.setUint16(6, channelBytes * 8);
  const chunks = concatBytes(
    tagBytes(form),
    chunkHeader('COMM', common.length, false),
    common,
    chunkHeader('SSND', 8 + bytes, false),
    uint32Bytes([0, 0]),
  );
  const header = concatBytes(chunkHeader('FORM', chunks.length + bytes, false), chunks);
  return { format: 'aiff', header, source, ...cut };
}
