import type { ByteRange, ByteSource } from '../byte-source';
import { AudioError } from '../types';
import { tagAt, uint64At, viewOf } from './bytes';

/** `start` and `end` bound the box's body. */
export interface Box extends ByteRange {
  readonly type: string;
  readonly offset: number;
}

const MAX_CHILDREN = 1000;

export async function boxAt(source: ByteSource, offset: number, limit: number): Promise<Box | null> {
  if (offset + 8 > limit) return null;
  const header = await source.read(offset, 16);
  const shortSize = viewOf(header).getUint32(0);
  const start = offset + (shortSize === 1 ? 16 : 8);
  const size = shortSize === 1 ? uint64At(viewOf(header), 8) : shortSize || Infinity;
  const end = Math.min(offset + size, limit);
  return end < start ? null : { type: tagAt(header, 4), offset, start, end };
}

/** The first child of a type that starts at or after `from`. */
export async function findBox(source: ByteSource, parent: ByteRange, type: string, from = parent.start) {
  let box = await boxAt(source, from, parent.end);
  for (let count = 0; box && count < MAX_CHILDREN; count++) {
    if (box.type === type) return box;
    box = await boxAt(source, box.end, parent.end);
  }
  return null;
}

export async function requireBox(source: ByteSource, parent: ByteRange, ...path: string[]) {
  let range = parent;
  for (const type of path) {
    const box = await findBox(source, range, type);
    if (!box) throw new AudioError('unreadable');
    range = box;
  }
  return range;
}

export const readBody = (source: ByteSource, { start, end }: ByteRange, maxBytes: number) =>
  source.read(start, Math.min(end - start, maxBytes));

export const viewBody = async (source: ByteSource, box: ByteRange, maxBytes: number) =>
  viewOf(await readBody(source, box, maxBytes));
