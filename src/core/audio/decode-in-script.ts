import { decoder as createAiffDecoder } from '@audio/decode-aiff';
import { decoder as createWavDecoder } from '@audio/decode-wav';

import { createAlacDecoder } from './alac/alac-decoder';
import { NO_HEADER, type Clip } from './clip';
import { decodeInPieces } from './decode-in-pieces';

/** Decodes what Chromium cannot, or not in all its kinds, for the browser and Node. Null for the rest. */
export function decodeInScript(clip: Clip) {
  if (clip.format === 'wav') return decodeInPieces(createWavDecoder(), clip);
  if (clip.format === 'aiff') return decodeInPieces(createAiffDecoder(), clip);
  if (!clip.alac) return null;
  return decodeInPieces(createAlacDecoder(clip.alac), { ...clip, header: NO_HEADER });
}
