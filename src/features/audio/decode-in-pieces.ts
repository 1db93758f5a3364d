import type { ByteSource } from './byte-source';
import { readClip, type Clip } from './clip';
import type { ChannelAudio } from './create-decoder';
import { Decimator } from './decimator';
import { ANALYSIS_RATE } from './limits';

interface Piece {
  readonly channelData: readonly Float32Array[];
  readonly sampleRate: number;
}

/** The shape that the `@audio/decode-*` packages share. */
export interface PieceDecoder {
  decode(bytes: Uint8Array): Piece | Piece[];
  flush?(): Piece;
  free?(): void;
}

/** Small, because this much of a lossless file's silence already decodes to a minute of sound. */
const PIECE_BYTES = 16 * 1024;

/** Runs a JavaScript or WebAssembly decoder, and keeps its output at the whole fraction nearest above 22,050 Hz. */
export async function decodeInPieces(
  decoder: PieceDecoder,
  clip: Clip,
  source: ByteSource,
  maxSeconds: number,
): Promise<ChannelAudio> {
  let decimators: Decimator[] = [];
  let sampleRate = 0;
  function keep(piece: Piece | undefined) {
    if (!piece?.channelData[0]?.length) return;
    if (sampleRate === 0) {
      const factor = Math.max(1, Math.floor(piece.sampleRate / ANALYSIS_RATE));
      sampleRate = piece.sampleRate / factor;
      const capacity = Math.ceil(Math.min(clip.durationSec, maxSeconds) * sampleRate);
      decimators = piece.channelData.map(() => new Decimator(factor, capacity));
    }
    decimators.forEach((decimator, index) =>
      decimator.push(piece.channelData[index] ?? piece.channelData[0]),
    );
  }

  try {
    await readClip(clip, source, (bytes) => [decoder.decode(bytes)].flat().forEach(keep), PIECE_BYTES);
    keep(decoder.flush?.());
  } finally {
    decoder.free?.();
  }
  return { channels: decimators.map((decimator) => decimator.samples), sampleRate };
}
