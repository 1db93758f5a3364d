import type { AlacTrack } from '../alac/alac-decoder';
import type { ByteRange, ByteSource } from '../byte-source';
import type { Clip } from '../clip';
import { AudioError } from '../types';
import { concatBytes, tagAt, uint64At, viewOf } from './bytes';
import { checkLayout } from './layout';
import { findBox, readBody, requireBox, viewBody } from './mp4-boxes';
import { readFragments } from './mp4-fragments';
import { writeMp4Header } from './mp4-header';
import { PacketList, readSampleTables } from './mp4-packets';

/** FairPlay, Common Encryption and Audible. */
const PROTECTED_CODECS = ['drms', 'enca', 'aavd'];
const MAX_DESCRIPTION_BYTES = 4096;
/** Where the fields that every sound description has lie, from the channel count to the rate. */
const [ENTRY_FIELDS, ENTRY_END] = [32, 44];
const MAX_ALAC_PACKET_FRAMES = 16_384;

async function findSoundTrack(source: ByteSource, movie: ByteRange): Promise<ByteRange> {
  let track = await findBox(source, movie, 'trak');
  for (; track; track = await findBox(source, movie, 'trak', track.end)) {
    const handler = await readBody(source, await requireBox(source, track, 'mdia', 'hdlr'), 12);
    if (tagAt(handler, 8) === 'soun') return track;
  }
  throw new AudioError('unreadable');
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

/** Rewrites the sound track as a plain M4A, wherever the original keeps its tables. */
export async function clipMp4(source: ByteSource, start: number, maxSeconds: number): Promise<Clip> {
  const movie = await findBox(source, { start, end: source.size }, 'moov');
  if (!movie) throw new AudioError('unreadable');
  const track = await findSoundTrack(source, movie);
  const tables = await requireBox(source, track, 'mdia', 'minf', 'stbl');
  const description = await readBody(source, await requireBox(source, tables, 'stsd'), MAX_DESCRIPTION_BYTES);
  const codec = tagAt(description, 12);
  if (PROTECTED_CODECS.includes(codec)) throw new AudioError('protected');
  if (codec !== 'mp4a' && codec !== 'alac') throw new AudioError('unsupportedFormat');

  // Version 1 of both headers has 64-bit times.
  const trackHeader = await viewBody(source, await requireBox(source, track, 'tkhd'), 24);
  const trackId = trackHeader.getUint32(trackHeader.getUint8(0) ? 20 : 12);
  const clock = await viewBody(source, await requireBox(source, track, 'mdia', 'mdhd'), 32);
  const timescale = clock.getUint32(clock.getUint8(0) ? 20 : 12);
  const statedTicks = clock.getUint8(0) ? uint64At(clock, 24) : clock.getUint32(16);

  const packets = new PacketList(source.size, timescale, maxSeconds);
  await readSampleTables(source, tables, packets);
  const isFragmented = await readFragments(source, movie, trackId, packets);
  if (packets.ticks === 0) throw new AudioError('unreadable');

  const settings = findSettings(description, codec === 'alac' ? 'alac' : 'esds');
  const entry = concatBytes(description.subarray(ENTRY_FIELDS, ENTRY_END), settings);
  const { ranges, ticks } = packets;
  const isCut = packets.isFull && !packets.isBrokenOff;
  const wholeTicks = isFragmented ? (ticks * source.size) / ranges[ranges.length - 1].end : statedTicks;
  return {
    format: 'm4a',
    alac: codec === 'alac' ? readAlacTrack(settings, packets.sizes) : undefined,
    header: writeMp4Header(codec, entry, timescale, packets),
    ranges,
    durationSec: (isCut ? Math.max(ticks, wholeTicks) : ticks) / timescale,
  };
}
