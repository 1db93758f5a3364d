import { Directory } from 'expo-file-system';

import type { CardDirectory } from '@/core/catalog/card/types';
import { pickFolder } from '@/lib/pick-folder';

const ANDROID_STORAGE = 'content://com.android.externalstorage.documents/';

/** An entry's `name` is only the end of its URI, which on Android need not be what the entry is called. */
function namesOf(directory: Directory, entries: readonly { name: string }[]): string[] {
  // At the top of an SD card it is "1A2B-3C4D:SONGS".
  if (directory.uri.startsWith(ANDROID_STORAGE)) return entries.map(({ name }) => name.replace(/^.*:/, ''));
  if (!directory.uri.startsWith('content:')) return entries.map(({ name }) => name);
  // Other providers use opaque ids. `info` has the names, in the same order, but walks the whole tree.
  const names = directory.info().files;
  if (names?.length !== entries.length) throw new Error('The folder changed while it was listed');
  return names;
}

function toCardDirectory(directory: Directory): CardDirectory {
  return {
    async list() {
      const entries = directory.list();
      const names = namesOf(directory, entries);
      return entries.map((entry, index) => ({
        name: names[index],
        ...(entry instanceof Directory ? toCardDirectory(entry) : { open: async () => entry }),
      }));
    },
  };
}

/** Null when the player closes the picker. */
export async function pickCardFolder(): Promise<CardDirectory | null> {
  const folder = await pickFolder();
  return folder && toCardDirectory(folder);
}
