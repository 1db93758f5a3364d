import { Directory, File, Paths } from 'expo-file-system';

import { succeeds } from '@/lib/promises';

import type { ExcerptStorage } from './types';

// Neither Android nor iOS backs the cache up. A file's name holds its song and its last use, so there is no index to lose.
const folder = () => new Directory(Paths.cache, 'excerpts');
const nameNow = (songId: string) => `${songId}_${Date.now()}`;

const allFiles = () =>
  (folder().exists ? folder().list() : [])
    .filter((entry) => entry instanceof File)
    .map((file) => {
      const [songId, usedAt] = file.name.split('_');
      return { file, songId, usedAt: Number(usedAt) || 0 };
    });

const fileOf = (id: string) => allFiles().find(({ songId }) => songId === id)?.file;

export const excerptStorage: ExcerptStorage = {
  list: async () => allFiles().map(({ file, ...facts }) => ({ ...facts, bytes: file.size })),
  async read(songId) {
    const file = fileOf(songId);
    const bytes = await file?.bytes();
    // On a full disk this can fail, and the sound does not need it.
    await succeeds(async () => file?.rename(nameNow(songId)));
    return bytes;
  },
  async write(songId, bytes) {
    folder().create({ idempotent: true });
    new File(folder(), nameNow(songId)).write(bytes);
  },
  remove: async (songId) => fileOf(songId)?.delete(),
};
