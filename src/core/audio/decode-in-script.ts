import { decoder as createAiffDecoder } from '@audio/decode-aiff';
import { decoder as createWavDecoder } from '@audio/decode-wav';

import { createAlacDecoder } from './alac/alac-decoder';
import type { ByteSource } from './byte-source';
import type { Clip } from './clip';
import { decodeInPieces } from './decode-in-pieces';

/** Decodes what Chromium cannot, or not in all its kinds, for the browser and Node. Null for the rest. */
export function decodeInScript(clip: Clip, source: ByteSource, maxSeconds: number) {
  if (clip.format === 'wav') return decodeInPieces(createWavDecoder(), clip, source, maxSeconds);
  if (clip.format === 'aiff') return decodeInPieces(createAiffDecoder(), clip, source, maxSeconds);
  if (!clip.alac) return null;
  const packets = { ...clip, header: new Uint8Array(0) };
  return decodeInPieces(createAlacDecoder(clip.alac), packets, source, maxSeconds);
}
