// The Node back end. Metro takes the .native or .web twin instead, which keeps the GPL AAC decoder out of the app.
import { open } from 'node:fs/promises';

import type { ClipFormat } from './clip';
import { createDecoder } from './create-decoder';
import { decodeInPieces } from './decode-in-pieces';
import { decodeInScript } from './decode-in-script';

/** Each holds a WebAssembly module, so only the one in need is loaded. */
function loadCodec(format: ClipFormat) {
  if (format === 'mp3') return import('@audio/decode-mp3');
  return format === 'flac' ? import('@audio/decode-flac') : import('@audio/decode-aac');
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

  decode: async (clip, source, maxSeconds) =>
    decodeInScript(clip, source, maxSeconds) ??
    decodeInPieces(await (await loadCodec(clip.format)).decoder(), clip, source, maxSeconds),
});
