import type { ByteSource } from '../byte-source';
import { tagAt } from './bytes';

const HEADER_BYTES = 10;
const HAS_FOOTER = 0x10;

/** Taggers put ID3 tags, with their cover art, in front of any format, and sometimes more than one. */
export async function skipId3Tags(source: ByteSource, offset: number): Promise<number> {
  for (;;) {
    const header = await source.read(offset, HEADER_BYTES);
    if (header.length < HEADER_BYTES || !tagAt(header, 0).startsWith('ID3')) return offset;
    const bodyBytes = header.subarray(6).reduce((size, byte) => size * 128 + (byte & 0x7f), 0);
    offset += bodyBytes + HEADER_BYTES * (header[5] & HAS_FOOTER ? 2 : 1);
  }
}
