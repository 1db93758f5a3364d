import { createStore, delMany, get, promisifyRequest, set, setMany } from 'idb-keyval';

import { succeeds } from '@/lib/promises';

import type { CachedFile, ExcerptStorage } from './types';

// A database of its own, so that nothing which reads the records meets audio.
const database = createStore('excerpts', 'files');

const audioKey = (songId: string) => `audio:${songId}`;
const factsKey = (songId: string) => `facts:${songId}`;
const factsNow = (songId: string, file: Uint8Array): CachedFile => ({
  songId,
  bytes: file.length,
  usedAt: Date.now(),
});

export const excerptStorage: ExcerptStorage = {
  list: () =>
    database('readonly', (store) => promisifyRequest(store.getAll(IDBKeyRange.lowerBound(factsKey(''))))),
  async read(songId) {
    const file = await get<Uint8Array>(audioKey(songId), database);
    // The sound neither waits for this write nor needs it.
    if (file) void succeeds(() => set(factsKey(songId), factsNow(songId, file), database));
    return file;
  },
  write: (songId, file) =>
    setMany(
      [
        [audioKey(songId), file],
        [factsKey(songId), factsNow(songId, file)],
      ],
      database,
    ),
  remove: (songId) => delMany([audioKey(songId), factsKey(songId)], database),
};
