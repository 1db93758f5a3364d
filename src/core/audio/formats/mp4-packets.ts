import { appendRange, type ByteRange, type ByteSource } from '../byte-source';
import type { TimeSpan } from '../clip';
import { AudioError } from '../types';
import { uint64At } from './bytes';
import { findBox, requireBox, viewBody } from './mp4-boxes';

/** AAC at 96 kHz has 94. The cap holds where a damaged clock would let hours pass for minutes. */
const MAX_PACKETS_PER_SECOND = 100;
const MAX_PACKET_BYTES = 1024 * 1024;

/** Collects a track's packets within a span of time. It counts in the track's own ticks. */
export class PacketList {
  readonly sizes: number[] = [];
  readonly ranges: ByteRange[] = [];
  readonly maxCount: number;
  /** Where the first packet of the span begins. */
  firstTick = 0;
  ticks = 0;
  /** Set when the file ends before its tables do. */
  isBrokenOff = false;
  private readonly minTicks: number;
  private readonly maxTicks: number;
  private count = 0;
  private bytes = 0;

  constructor(
    private readonly fileSize: number,
    timescale: number,
    { fromSec, toSec }: TimeSpan,
  ) {
    this.minTicks = fromSec * timescale;
    this.maxTicks = toSec * timescale;
    this.maxCount = Math.ceil(toSec * MAX_PACKETS_PER_SECOND);
  }

  get isFull(): boolean {
    return this.isBrokenOff || this.ticks >= this.maxTicks || this.count >= this.maxCount;
  }

  add(offset: number, size: number, ticks: number): void {
    // Such an entry must not pass for the end of a broken download.
    if (size > MAX_PACKET_BYTES) throw new AudioError('damaged');
    this.bytes += size;
    this.isBrokenOff = offset < 0 || Math.max(offset + size, this.bytes) > this.fileSize;
    if (this.isBrokenOff) return;
    if (this.ticks < this.minTicks) this.firstTick += ticks;
    else {
      this.sizes.push(size);
      appendRange(this.ranges, offset, offset + size);
    }
    this.count++;
    this.ticks += ticks;
  }
}

const PACKETS_PER_STEP = 2000;

/** Reads only the start of each table: those of a two-hour file run to megabytes. */
export async function readSampleTables(source: ByteSource, tables: ByteRange, packets: PacketList) {
  const table = async (type: string, entryBytes: number) =>
    viewBody(source, await requireBox(source, tables, type), 12 + packets.maxCount * entryBytes);
  const isWide = (await findBox(source, tables, 'co64')) !== null;
  const chunks = await table(isWide ? 'co64' : 'stco', 8);
  const chunkRuns = await table('stsc', 12);
  const timeRuns = await table('stts', 8);
  const sizes = await table('stsz', 4);
  const commonSize = sizes.getUint32(4);
  const count = sizes.getUint32(8);

  let [chunk, chunkRun, leftInChunk, offset, timeRun, leftInTimeRun] = [0, 0, 0, 0, -1, 0];
  for (let index = 0; index < count && !packets.isFull; index++) {
    // An empty read lets the screen run.
    if (index % PACKETS_PER_STEP === 0) await source.read(0, 0);
    while (leftInChunk === 0) {
      offset = isWide ? uint64At(chunks, 8 + chunk * 8) : chunks.getUint32(8 + chunk * 4);
      chunk++;
      const hasNextRun = chunkRun + 1 < chunkRuns.getUint32(4);
      if (hasNextRun && chunkRuns.getUint32(8 + (chunkRun + 1) * 12) <= chunk) chunkRun++;
      leftInChunk = chunkRuns.getUint32(12 + chunkRun * 12);
    }
    while (leftInTimeRun === 0) leftInTimeRun = timeRuns.getUint32(8 + ++timeRun * 8);
    const size = commonSize || sizes.getUint32(12 + index * 4);
    packets.add(offset, size, timeRuns.getUint32(12 + timeRun * 8));
    offset += size;
    leftInChunk--;
    leftInTimeRun--;
  }
}
