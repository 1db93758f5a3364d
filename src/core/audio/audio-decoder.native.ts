import { File, FileMode, Paths } from 'expo-file-system';
import { decodeAudioData } from 'react-native-audio-api';

import { discardCopy, newCopy } from '@/lib/cached-copies.native';

import { readClip, type Clip } from './clip';
import { channelsOf, createDecoder } from './create-decoder';
import { checkSize } from './limits';
import { ANALYSIS_RATE } from './mono-audio';
import { AudioError } from './types';

async function writeClip(file: File, clip: Clip): Promise<void> {
  file.create();
  const handle = file.open(FileMode.WriteOnly);
  try {
    await readClip(clip, (bytes) => handle.writeBytes(bytes));
  } finally {
    handle.close();
  }
}

function openLocal(file: File) {
  const handle = file.open(FileMode.ReadOnly);
  return {
    size: file.size,
    async read(start: number, length: number) {
      handle.offset = start;
      return handle.readBytes(length);
    },
    close: () => handle.close(),
  };
}

/** A provider's file may be a download that cannot seek, and reading it would hold the screen. `copy` has a thread of its own. */
async function openCopyOf(original: File) {
  const { size } = original;
  checkSize(size);
  const copy = newCopy();
  try {
    await original.copy(copy);
    const local = openLocal(copy);
    const close = () => {
      local.close();
      discardCopy(copy.uri);
    };
    return { ...local, close };
  } catch (cause) {
    discardCopy(copy.uri);
    throw new AudioError(Paths.availableDiskSpace < size ? 'noSpace' : 'unreadable', { cause });
  }
}

export const audioDecoder = createDecoder({
  open: async (uri) => (uri.startsWith('file:') ? openLocal : openCopyOf)(new File(uri)),

  async decode(clip) {
    // The library picks its decoder by the extension alone.
    const file = newCopy(`.${clip.format}`);
    try {
      await writeClip(file, clip).catch((cause: unknown) => {
        throw new AudioError('noSpace', { cause });
      });
      return channelsOf(await decodeAudioData(file.uri, ANALYSIS_RATE));
    } finally {
      discardCopy(file.uri);
    }
  },
});
