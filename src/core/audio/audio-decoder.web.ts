import { byteCount, readClip, type Clip } from './clip';
import { channelsOf, createDecoder } from './create-decoder';
import { decodeInScript } from './decode-in-script';
import { ANALYSIS_RATE } from './mono-audio';
import { AudioError } from './types';

async function decodeInBrowser(clip: Clip) {
  const file = new Uint8Array(clip.header.length + byteCount(clip.ranges));
  let offset = 0;
  await readClip(clip, (bytes) => {
    file.set(bytes, offset);
    offset += bytes.length;
  });
  return channelsOf(await new OfflineAudioContext(1, 1, ANALYSIS_RATE).decodeAudioData(file.buffer));
}

export const audioDecoder = createDecoder({
  async open(uri) {
    // Fetching the whole blob would copy it, which fails at about a gigabyte.
    const fetchRange = (start: number, length: number) =>
      fetch(uri, { headers: { Range: `bytes=${start}-${start + length - 1}` } });
    // An empty file has no first byte, and fails here.
    const probe = await fetchRange(0, 1).catch((cause: unknown) => {
      throw new AudioError('unreadable', { cause });
    });
    return {
      size: Number(probe.headers.get('Content-Range')?.split('/')[1]),
      read: async (start, length) => new Uint8Array(await (await fetchRange(start, length)).arrayBuffer()),
    };
  },

  decode: (clip) => decodeInScript(clip) ?? decodeInBrowser(clip),
});
