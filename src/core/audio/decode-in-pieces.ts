import { readClip, type Clip } from './clip';
import type { ChannelAudio } from './decode-clips';
import { createHalver } from './halver';
import { ANALYSIS_RATE } from './mono-audio';

export interface Piece {
  readonly channelData: readonly Float32Array[];
  readonly sampleRate: number;
}

type Output = Piece | Iterable<Piece>;

/** The shape that the `@audio/decode-*` packages share. */
export interface PieceDecoder {
  decode(bytes: Uint8Array): Output;
  flush?(): Output;
  free?(): void;
}

/** Small, because this much of a lossless file's silence already decodes to a minute of sound. */
const PIECE_BYTES = 16 * 1024;

/** Gathers one channel at a rate that is halved the given number of times. */
function createTrack(halvings: number, capacity: number) {
  const halvers = Array.from({ length: halvings }, createHalver);
  const samples = new Float32Array(capacity);
  let length = 0;
  return {
    add(piece: Float32Array) {
      const kept = halvers.reduce((input, halve) => halve(input), piece).subarray(0, capacity - length);
      samples.set(kept, length);
      length += kept.length;
    },
    samples: () => samples.subarray(0, length),
  };
}

/** Runs a JavaScript or WebAssembly decoder, and halves its rate as far down as 22,050 Hz. */
export async function decodeInPieces(decoder: PieceDecoder, clip: Clip): Promise<ChannelAudio> {
  let tracks: ReturnType<typeof createTrack>[] = [];
  let sampleRate = 0;
  function keep(piece: Piece) {
    if (!piece.channelData[0]?.length) return;
    if (tracks.length === 0) {
      const halvings = Math.max(0, Math.floor(Math.log2(piece.sampleRate / ANALYSIS_RATE)));
      sampleRate = piece.sampleRate / 2 ** halvings;
      const capacity = Math.ceil((clip.toSec - clip.fromSec) * sampleRate);
      tracks = piece.channelData.map(() => createTrack(halvings, capacity));
    }
    tracks.forEach((track, index) => track.add(piece.channelData[index] ?? piece.channelData[0]));
  }

  function keepAll(output: Output = []) {
    for (const piece of 'channelData' in output ? [output] : output) keep(piece);
  }

  try {
    await readClip(clip, (bytes) => keepAll(decoder.decode(bytes)), PIECE_BYTES);
    keepAll(decoder.flush?.());
  } catch {
    // The sound so far is good, and its length tells the caller where the damage is.
  } finally {
    decoder.free?.();
  }
  return { channels: tracks.map((track) => track.samples()), sampleRate };
}
