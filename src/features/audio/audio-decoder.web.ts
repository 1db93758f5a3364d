import { decoder as aiffDecoder } from '@audio/decode-aiff';
import { decoder as wavDecoder } from '@audio/decode-wav';

import type { ByteSource } from './byte-source';
import { byteCount, readClip, type Clip } from './clip';
import { channelsOf, createDecoder } from './create-decoder';
import { decodeInPieces } from './decode-in-pieces';
import { ANALYSIS_RATE } from './limits';

async function decodeInBrowser(clip: Clip, source: ByteSource) {
  const file = new Uint8Array(clip.header.length + byteCount(clip.ranges));
  let offset = 0;
  await readClip(clip, source, (bytes) => {
    file.set(bytes, offset);
    offset += bytes.length;
  });
  return channelsOf(await new OfflineAudioContext(1, 1, ANALYSIS_RATE).decodeAudioData(file.buffer));
}

export const audioDecoder = createDecoder({
  async open(uri) {
    const blob = await (await fetch(uri)).blob();
    return {
      size: blob.size,
      read: async (start, length) => new Uint8Array(await blob.slice(start, start + length).arrayBuffer()),
    };
  },

  async decode(clip, source, maxSeconds) {
    // Chromium reads no AIFF, and only some kinds of WAV.
    if (clip.format === 'aiff') return decodeInPieces(await aiffDecoder(), clip, source, maxSeconds);
    if (clip.format === 'wav') return decodeInPieces(await wavDecoder(), clip, source, maxSeconds);
    return decodeInBrowser(clip, source);
  },
});
