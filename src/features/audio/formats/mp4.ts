import type { ByteRange, ByteSource } from '../byte-source';
import type { Clip } from '../clip';
import { AudioError } from '../types';
import { tagAt, uint64At, viewOf } from './bytes';
import { checkLayout } from './layout';
import { findBox, readBody, requireBox, viewBody } from './mp4-boxes';
import { readFragments } from './mp4-fragments';
import { writeMp4Header } from './mp4-header';
import { PacketList, readSampleTables } from './mp4-packets';

/** FairPlay, Common Encryption and Audible. */
const PROTECTED_CODECS = ['drms', 'enca', 'aavd'];
const MAX_DESCRIPTION_BYTES = 4096;
const MAX_ALAC_PACKET_FRAMES = 16_384;
const ALAC_CONFIG_BYTES = 24;

async function findSoundTrack(source: ByteSource, movie: ByteRange): Promise<ByteRange> {
  let track = await findBox(source, movie, 'trak');
  for (; track; track = await findBox(source, movie, 'trak', track.end)) {
    const handler = await readBody(source, await requireBox(source, track, 'mdia', 'hdlr'), 12);
    if (tagAt(handler, 8) === 'soun') return track;
  }
  throw new AudioError('unreadable');
}

/** The settings follow the inner `alac` box's name and version; the outer one is the sample entry. */
function readAlacConfig(description: Uint8Array): Uint8Array {
  const at = description.findLastIndex((_, offset) => tagAt(description, offset) === 'alac') + 8;
  const config = description.subarray(at, at + ALAC_CONFIG_BYTES);
  checkLayout(config[9], viewOf(config).getUint32(20));
  if (viewOf(config).getUint32(0) > MAX_ALAC_PACKET_FRAMES) throw new AudioError('unreadable');
  return config;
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
  if (codec === 'alac') readAlacConfig(description);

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

  const { ranges, ticks } = packets;
  const isCut = packets.isFull && !packets.isBrokenOff;
  const wholeTicks = isFragmented ? (ticks * source.size) / ranges[ranges.length - 1].end : statedTicks;
  return {
    format: codec === 'alac' ? 'alac' : 'm4a',
    header: writeMp4Header(description, timescale, packets),
    ranges,
    durationSec: (isCut ? Math.max(ticks, wholeTicks) : ticks) / timescale,
  };
}
