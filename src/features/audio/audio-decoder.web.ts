import type { ByteSource } from './byte-source';
import { byteCount, readClip, type Clip } from './clip';
import { channelsOf, createDecoder } from './create-decoder';
import { decodeInScript } from './decode-in-script';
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

  decode: (clip, source, maxSeconds) =>
    decodeInScript(clip, source, maxSeconds) ?? decodeInBrowser(clip, source),
});
