import type { ByteRange, ByteSource } from '../byte-source';
import type { Clip, TimeSpan } from '../clip';
import { AudioError } from '../types';
import { tagAt, uint64At } from './bytes';
import { findBox, readBody, requireBox, viewBody } from './mp4-boxes';
import { checkCodec, wrapPackets } from './mp4-codecs';
import { readFragments } from './mp4-fragments';
import { PacketList, readSampleTables } from './mp4-packets';

const MAX_DESCRIPTION_BYTES = 4096;

async function findSoundTrack(source: ByteSource, movie: ByteRange): Promise<ByteRange> {
  let track = await findBox(source, movie, 'trak');
  for (; track; track = await findBox(source, movie, 'trak', track.end)) {
    const handler = await readBody(source, await requireBox(source, track, 'mdia', 'hdlr'), 12);
    if (tagAt(handler, 8) === 'soun') return track;
  }
  throw new AudioError('unreadable');
}

/** Cuts the sound track out, wherever the original keeps its tables. */
export async function clipMp4(source: ByteSource, start: number, span: TimeSpan): Promise<Clip> {
  const movie = await findBox(source, { start, end: source.size }, 'moov');
  if (!movie) throw new AudioError('unreadable');
  const track = await findSoundTrack(source, movie);
  const tables = await requireBox(source, track, 'mdia', 'minf', 'stbl');
  const description = await readBody(source, await requireBox(source, tables, 'stsd'), MAX_DESCRIPTION_BYTES);
  checkCodec(description);

  // Version 1 of both headers has 64-bit times.
  const trackHeader = await viewBody(source, await requireBox(source, track, 'tkhd'), 24);
  const trackId = trackHeader.getUint32(trackHeader.getUint8(0) ? 20 : 12);
  const clock = await viewBody(source, await requireBox(source, track, 'mdia', 'mdhd'), 32);
  const timescale = clock.getUint32(clock.getUint8(0) ? 20 : 12);
  const statedTicks = clock.getUint8(0) ? uint64At(clock, 24) : clock.getUint32(16);

  const packets = new PacketList(source.size, timescale, span);
  await readSampleTables(source, tables, packets);
  const isFragmented = await readFragments(source, movie, trackId, packets);
  if (packets.ticks === 0) throw new AudioError('unreadable');

  const { ranges, firstTick, ticks } = packets;
  const isCut = packets.isFull && !packets.isBrokenOff;
  const wholeTicks = isFragmented ? (ticks * source.size) / (ranges.at(-1)?.end ?? Infinity) : statedTicks;
  return {
    ...(await wrapPackets(source, description, timescale, packets)),
    source,
    ranges,
    fromSec: firstTick / timescale,
    toSec: ticks / timescale,
    durationSec: (isCut ? Math.max(ticks, wholeTicks) : ticks) / timescale,
  };
}
