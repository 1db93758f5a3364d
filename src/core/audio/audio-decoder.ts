// The Node back end. Metro takes the .native or .web twin instead, which keeps the GPL AAC decoder out of the app.
import { open } from 'node:fs/promises';

import { NO_HEADER, type Clip } from './clip';
import { createDecoder } from './create-decoder';
import { decodeInPieces } from './decode-in-pieces';
import { decodeInScript } from './decode-in-script';
import { createFlacDecoder } from './flac/flac-decoder';

async function decodePacked(clip: Clip) {
  if (clip.flac) return decodeInPieces(createFlacDecoder(clip.flac), { ...clip, header: NO_HEADER });
  // Each holds a WebAssembly module, so only the one in need is loaded.
  const codec = await (clip.format === 'mp3' ? import('@audio/decode-mp3') : import('@audio/decode-aac'));
  return decodeInPieces(await codec.decoder(), clip);
}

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

  decode: (clip) => decodeInScript(clip) ?? decodePacked(clip),
});
