// The Node back end. Metro takes the .native or .web twin instead, which keeps the GPL AAC decoder out of the app.
import { open } from 'node:fs/promises';

import type { ClipFormat } from './clip';
import { createDecoder } from './create-decoder';
import { decodeInPieces, type PieceDecoder } from './decode-in-pieces';

const loadAac = () => import('@audio/decode-aac');

const CODECS: Record<ClipFormat, () => Promise<{ decoder(): PieceDecoder | Promise<PieceDecoder> }>> = {
  mp3: () => import('@audio/decode-mp3'),
  aac: loadAac,
  m4a: loadAac,
  alac: loadAac,
  wav: () => import('@audio/decode-wav'),
  aiff: () => import('@audio/decode-aiff'),
  flac: () => import('@audio/decode-flac'),
};

export const audioDecoder = createDecoder({
  async open(path) {
    const file = await open(path);
    return {
      size: (await file.stat()).size,
      async read(start, length) {
        const { buffer, bytesRead } = await file.read(new Uint8Array(length), 0, length, start);
        return buffer.subarray(0, bytesRead);
      },
      close: () => file.close(),
    };
  },

  async decode(clip, source, maxSeconds) {
    const codec = await CODECS[clip.format]();
    return decodeInPieces(await codec.decoder(), clip, source, maxSeconds);
  },
});
