import type { AlacTrack } from '../alac/alac-decoder';
import type { ByteSource } from '../byte-source';
import { NO_HEADER, type Clip } from '../clip';
import { AudioError } from '../types';
import { concatBytes, tagAt, viewOf } from './bytes';
import { describeFlac } from './flac';
import { frameAt } from './frame-header';
import { checkLayout } from './layout';
import { writeMp4Header } from './mp4-header';
import type { PacketList } from './mp4-packets';

const CODECS = ['mp4a', 'alac', '.mp3', 'fLaC'];
/** FairPlay, Common Encryption and Audible. */
const PROTECTED_CODECS = ['drms', 'enca', 'aavd'];
/** Where the fields that every sound description has lie, from the channel count to the rate. */
const [ENTRY_FIELDS, ENTRY_END] = [32, 44];
const MAX_ALAC_PACKET_FRAMES = 16_384;

const codecOf = (description: Uint8Array) => tagAt(description, 12);

export function checkCodec(description: Uint8Array): void {
  if (PROTECTED_CODECS.includes(codecOf(description))) throw new AudioError('protected');
  if (!CODECS.includes(codecOf(description))) throw new AudioError('unsupportedFormat');
}

/** The box with the codec's settings, which QuickTime nests deeper than MP4 does. */
function findSettings(description: Uint8Array, type: string): Uint8Array {
  const start = String.fromCharCode(...description).indexOf(type, ENTRY_END) - 4;
  return description.subarray(start, start + viewOf(description).getUint32(start));
}

function readAlacTrack(settings: Uint8Array, packetSizes: number[]): AlacTrack {
  const config = settings.subarray(12);
  const [bitDepth, historyWeight, initialHistory, maxShift, channels] = config.subarray(5);
  const packetFrames = viewOf(config).getUint32(0);
  const sampleRate = viewOf(config).getUint32(20);
  checkLayout(channels, sampleRate);
  if (packetFrames > MAX_ALAC_PACKET_FRAMES) throw new AudioError('unreadable');
  return {
    packetFrames,
    bitDepth,
    historyWeight,
    initialHistory,
    maxShift,
    channels,
    sampleRate,
    packetSizes,
  };
}

/** What makes a file of the packets. Those of MP3 and FLAC are frames of their own formats, and need no M4A around them. */
export async function wrapPackets(
  source: ByteSource,
  description: Uint8Array,
  timescale: number,
  packets: PacketList,
): Promise<Pick<Clip, 'format' | 'header' | 'alac' | 'flac'>> {
  const codec = codecOf(description);
  if (codec === 'fLaC') {
    return describeFlac(findSettings(description, 'dfLa').subarray(16), packets.ticks - packets.firstTick);
  }
  // MP3 mostly goes by AAC's name.
  const firstFrame = frameAt(await source.read(packets.ranges[0]?.start ?? 0, 8), 0);
  if (codec === '.mp3' || firstFrame?.format === 'mp3') return { format: 'mp3', header: NO_HEADER };

  const settings = findSettings(description, codec === 'alac' ? 'alac' : 'esds');
  const entry = concatBytes(description.subarray(ENTRY_FIELDS, ENTRY_END), settings);
  return {
    format: 'm4a',
    alac: codec === 'alac' ? readAlacTrack(settings, packets.sizes) : undefined,
    header: writeMp4Header(codec, entry, timescale, packets),
  };
}
