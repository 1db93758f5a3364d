import type { Pace } from '@/lib/pacer';

export interface ByteSource {
  readonly size: number;
  /** Gives fewer bytes than asked for at the end of the file. */
  read(start: number, length: number): Promise<Uint8Array>;
}

export interface ByteRange {
  readonly start: number;
  readonly end: number;
}

/** A read costs a browser milliseconds, whatever its size. */
const WINDOW_BYTES = 2 * 1024 * 1024;

/** Serves many small reads from one large one, and paces whoever reads. */
export function bufferSource(file: ByteSource, pace: Pace): ByteSource {
  let windowStart = 0;
  let window: Uint8Array = new Uint8Array(0);
  return {
    size: file.size,
    async read(start, length) {
      await pace();
      const end = Math.min(start + length, file.size);
      if (end <= start) return new Uint8Array(0);
      if (start < windowStart || end > windowStart + window.length) {
        window = await file.read(start, Math.min(Math.max(length, WINDOW_BYTES), file.size - start));
        windowStart = start;
      }
      return window.subarray(start - windowStart, end - windowStart);
    },
  };
}

/** Joins the range to the last one where they touch. */
export function appendRange(ranges: ByteRange[], start: number, end: number): void {
  const last = ranges[ranges.length - 1];
  if (last?.end === start) ranges[ranges.length - 1] = { start: last.start, end };
  else ranges.push({ start, end });
}
