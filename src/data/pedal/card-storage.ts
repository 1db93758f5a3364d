import { Directory, File, Paths } from 'expo-file-system';

import type { RecordStorage, RecordText } from '@/data/collection/record-storage';
import { tryWrite } from '@/lib/write-result';

import { CARD_ID } from './stored-card';

// Files, because a value in Android's AsyncStorage holds about 2 MB.
const cardFolder = () => new Directory(Paths.document, 'card');

const generationOf = (file: File) => parseInt(file.name, 10) || 0;

function oldestFirst(): File[] {
  const folder = cardFolder();
  const files = folder.exists ? folder.list().filter((entry) => entry instanceof File) : [];
  return files.sort((a, b) => generationOf(a) - generationOf(b));
}

/** The last card goes only when the new one is whole. */
async function replaceFile(text: string) {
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
}

export const cardStorage: RecordStorage = {
  read: async () =>
    Promise.all(oldestFirst().map(async (file): Promise<RecordText> => [CARD_ID, await file.text()])),
  write: ([[, text]]) => tryWrite(() => replaceFile(text)),
};
