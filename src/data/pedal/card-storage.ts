import { Directory, File, Paths } from 'expo-file-system';

import type { CardStorage } from './types';

// Files, because Android's AsyncStorage holds 6 MB in all and the history needs them.
const cardFolder = () => new Directory(Paths.document, 'card');

const generationOf = (file: File) => parseInt(file.name, 10) || 0;

function oldestFirst(): File[] {
  const folder = cardFolder();
  const files = folder.exists ? folder.list().filter((entry) => entry instanceof File) : [];
  return files.sort((a, b) => generationOf(a) - generationOf(b));
}

export const cardStorage: CardStorage = {
  read: async () =>
    Promise.all(
      oldestFirst()
        .reverse()
        .map((file) => file.text()),
    ),

  /** The last card goes only when the new one is whole. */
  async write(text) {
    const earlier = oldestFirst();
    cardFolder().create({ idempotent: true });
    const file = new File(cardFolder(), `${Math.max(0, ...earlier.map(generationOf)) + 1}.json`);
    try {
      file.write(text);
    } catch (error) {
      if (file.exists) file.delete();
      throw error;
    }
    earlier.forEach((stale) => stale.delete());
  },
};
