import { randomUUID } from 'expo-crypto';
import { File, FileMode } from 'expo-file-system';
import { decodeAudioData } from 'react-native-audio-api';

import { copiesFolder, discardCopy } from '@/lib/cached-copies.native';

import type { ByteSource } from './byte-source';
import { readClip, type Clip } from './clip';
import { channelsOf, createDecoder } from './create-decoder';
import { ANALYSIS_RATE } from './mono-audio';
import { AudioError } from './types';

async function writeClip(file: File, clip: Clip, source: ByteSource): Promise<void> {
  file.create({ intermediates: true });
  const handle = file.open(FileMode.WriteOnly);
  try {
    await readClip(clip, source, (bytes) => handle.writeBytes(bytes));
  } finally {
    handle.close();
  }
}

export const audioDecoder = createDecoder({
  async open(uri) {
    const file = new File(uri);
    const handle = file.open(FileMode.ReadOnly);
    return {
      size: file.size,
      async read(start, length) {
        handle.offset = start;
        return handle.readBytes(length);
      },
      close: () => handle.close(),
    };
  },

  async decode(clip, source) {
    // The library picks its decoder by the extension alone.
    const file = new File(copiesFolder(), `${randomUUID()}.${clip.format}`);
    try {
      await writeClip(file, clip, source).catch((cause: unknown) => {
        throw new AudioError('noSpace', { cause });
      });
      return channelsOf(await decodeAudioData(file.uri, ANALYSIS_RATE));
    } finally {
      discardCopy(file.uri);
    }
  },
});
