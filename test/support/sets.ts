import { randomUUID } from 'node:crypto';

import { recordOf } from './records';
import { bundledCatalog } from '../../src/core/catalog/catalog';
import { snapshotOf } from '../../src/core/catalog/chosen-pattern';
import { readRecord } from '../../src/data/collection/record-reader';
import { entryFields, setSchema } from '../../src/data/sets/song-set';

/** A set's values as they are stored. */
export const aSet = (
  name: string,
  songs: readonly { id: string }[],
  createdAt = '2026-03-05T10:00:00.000Z',
) => ({
  id: randomUUID(),
  createdAt,
  updatedAt: createdAt,
  name,
  ...entryFields(songs.map(({ id }, place) => ({ id: `${randomUUID().slice(-12)}-0`, songId: id, place }))),
});

export type StoredSet = ReturnType<typeof aSet>;

export const setEntry = (set: StoredSet): [string, string] => [
  `set:${set.id}`,
  JSON.stringify(recordOf(set)),
];

/** The sets among stored keys and texts, without the deleted ones. */
export const setsIn = (entries: Iterable<[string, unknown]>) =>
  [...entries].flatMap(([key, text]) =>
    key.startsWith('set:')
      ? (readRecord({ schema: setSchema }, JSON.parse(String(text)), key.slice(4))!.item ?? [])
      : [],
  );

export const aChoice = (name: string, pedalBpm: number) =>
  snapshotOf(
    bundledCatalog.patterns.find((pattern) => pattern.name === name)!,
    pedalBpm,
  );
