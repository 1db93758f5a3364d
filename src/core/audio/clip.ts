import type { AlacTrack } from './alac/alac-decoder';
import type { ByteRange, ByteSource } from './byte-source';

export type ClipFormat = 'mp3' | 'aac' | 'm4a' | 'wav' | 'aiff' | 'flac';

/**
 * A plain, well-formed file with the start of a song and no tags or pictures: a new header, then
 * ranges of the original. Every back end decodes this, so they all accept and refuse the same files.
 */
export interface Clip {
  readonly format: ClipFormat;
  readonly header: Uint8Array;
  readonly ranges: readonly ByteRange[];
  /** The length of the whole song. */
  readonly durationSec: number;
  /** Set when an M4A holds Apple Lossless and not AAC. */
  readonly alac?: AlacTrack;
}

export const byteCount = (ranges: readonly ByteRange[]) =>
  ranges.reduce((count, { start, end }) => count + end - start, 0);

export async function readClip(
  clip: Clip,
  source: ByteSource,
  onBytes: (bytes: Uint8Array) => void,
  pieceBytes = 256 * 1024,
): Promise<void> {
  if (clip.header.length > 0) onBytes(clip.header);
  for (const { start, end } of clip.ranges) {
    for (let offset = start; offset < end; offset += pieceBytes) {
      onBytes(await source.read(offset, Math.min(pieceBytes, end - offset)));
    }
  }
}
