import { randomUUID } from 'expo-crypto';

import { createCollection } from '@/data/collection/collection';
import { keysWithPrefix } from '@/data/collection/record-storage';
import { plainLine } from '@/lib/plain-text';
import { byNewest } from '@/lib/stored-data';

import { appended, moved } from './entry-order';
import { entryFields, setSchema, type SongSet } from './song-set';

export const setStore = createCollection({
  name: 'sets',
  schema: setSchema,
  storage: keysWithPrefix('set:'),
});

const newBatch = () => randomUUID().slice(-12);

/** The caller makes the id, so that asking twice makes one set. */
export const createSet = (id: string, name: string, songIds: readonly string[]) =>
  setStore.add(id, {
    createdAt: new Date().toISOString(),
    name: plainLine(name),
    ...entryFields(appended([], songIds, newBatch())),
  });

export const renameSet = (id: string, name: string) => setStore.edit(id, () => ({ name: plainLine(name) }));

export const addSongs = (id: string, songIds: readonly string[]) =>
  setStore.edit(id, ({ entries }) => entryFields(appended(entries, songIds, newBatch())));

/** In front of the entry `beforeId`, or to the end. */
export const moveEntry = (id: string, entryId: string, beforeId: string | null) =>
  setStore.edit(id, ({ entries }) => entryFields(moved(entries, entryId, beforeId)));

export const newestFirst = (sets: Iterable<SongSet>) => [...sets].sort(byNewest);

export const setsHolding = (songId: string): SongSet[] =>
  newestFirst(setStore.get().items.values()).filter(({ entries }) =>
    entries.some((entry) => entry.songId === songId),
  );
