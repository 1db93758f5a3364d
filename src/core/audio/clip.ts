import type { AlacTrack } from './alac/alac-decoder';
import type { ByteRange, ByteSource } from './byte-source';
import type { StreamInfo } from './flac/flac-decoder';

export type ClipFormat = 'mp3' | 'aac' | 'm4a' | 'wav' | 'aiff' | 'flac';

export interface TimeSpan {
  readonly fromSec: number;
  readonly toSec: number;
}

/**
 * A plain, well-formed file with a stretch of a song and no tags or pictures: a new header, then
 * ranges of `source`. It keeps one rate and channel count, since decoders stop or garble at a change.
 */
export interface Clip extends TimeSpan {
  readonly format: ClipFormat;
  readonly header: Uint8Array;
  readonly source: ByteSource;
  readonly ranges: readonly ByteRange[];
  /** The length of the whole song. */
  readonly durationSec: number;
  /** How much that the encoder put before the song is to be dropped, so that times match a player's. */
  readonly leadSec?: number;
  /** Set when an M4A holds Apple Lossless and not AAC. */
  readonly alac?: AlacTrack;
  readonly flac?: StreamInfo;
}

export const NO_HEADER = new Uint8Array(0);

export const byteCount = (ranges: readonly ByteRange[]) =>
  ranges.reduce((count, { start, end }) => count + end - start, 0);

export async function readClip(
  { header, source, ranges }: Clip,
  onBytes: (bytes: Uint8Array) => void,
  pieceBytes = 256 * 1024,
): Promise<void> {
  if (header.length > 0) onBytes(header);
  for (const { start, end } of ranges) {
    for (let offset = start; offset < end; offset += pieceBytes) {
      onBytes(await source.read(offset, Math.min(pieceBytes, end - offset)));
    }
  }
}
