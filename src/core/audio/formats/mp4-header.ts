import { byteCount } from '../clip';
import { concatBytes, tagBytes, uint32Bytes } from './bytes';
import type { PacketList } from './mp4-packets';

const ONE = 0x10000;
const FULL_VOLUME = 0x1000000;
const IDENTITY = [ONE, 0, 0, 0, ONE, 0, 0, 0, 0x40000000];
const NO_LANGUAGE = 0x55c40000;

function box(type: string, ...parts: Uint8Array[]): Uint8Array {
  const body = concatBytes(...parts);
  return concatBytes(uint32Bytes([8 + body.length]), tagBytes(type), body);
}

const fields = (type: string, values: number[]) => box(type, uint32Bytes(values));

/** All of an M4A file that comes before its packets: one sound track, in one chunk. */
export function writeMp4Header(
  codec: string,
  entry: Uint8Array,
  timescale: number,
  packets: PacketList,
): Uint8Array {
  const count = packets.sizes.length;
  const packetTicks = Math.ceil((packets.ticks - packets.firstTick) / count);
  const ticks = count * packetTicks;
  const sizes = box('stsz', uint32Bytes([0, 0, count]), uint32Bytes(packets.sizes));

  function write(chunkOffset: number): Uint8Array {
    const tables = box(
      'stbl',
      box('stsd', uint32Bytes([0, 1]), box(codec, uint32Bytes([0, 1, 0, 0]), entry)),
      fields('stts', [0, 1, count, packetTicks]),
      fields('stsc', [0, 1, 1, count, 1]),
      sizes,
      fields('stco', [0, 1, chunkOffset]),
    );
    const inThisFile = box('dinf', box('dref', uint32Bytes([0, 1]), fields('url ', [1])));
    const media = box(
      'mdia',
      fields('mdhd', [0, 0, 0, timescale, ticks, NO_LANGUAGE]),
      box('hdlr', uint32Bytes([0, 0]), tagBytes('soun'), uint32Bytes([0, 0, 0, 0])),
      box('minf', fields('smhd', [0, 0]), inThisFile, tables),
    );
    const movie = box(
      'moov',
      fields('mvhd', [0, 0, 0, timescale, ticks, ONE, FULL_VOLUME, 0, 0, ...IDENTITY, 0, 0, 0, 0, 0, 0, 2]),
      box('trak', fields('tkhd', [3, 0, 0, 1, 0, ticks, 0, 0, 0, FULL_VOLUME, ...IDENTITY, 0, 0]), media),
    );
    const fileType = box('ftyp', tagBytes('M4A '), uint32Bytes([0]), tagBytes('M4A isom'));
    return concatBytes(fileType, movie, uint32Bytes([8 + byteCount(packets.ranges)]), tagBytes('mdat'));
  }
  return write(write(0).length);
}
