import type { StoredRecord } from '../../src/data/collection/record';
import { readRecord } from '../../src/data/collection/record-reader';
import { songSchema, type Song } from '../../src/data/songs/song';

/** An item, such as a song, as it is stored and backed up. Each field is dated `updatedAt`. */
export const recordOf = ({ id, updatedAt, ...values }: { id: string; updatedAt: string }) => ({
  format: 2,
  id,
  fields: Object.fromEntries(
    Object.entries(values)
      .filter(([, value]) => value !== null)
      .map(([name, value]) => [name, { value, changedAt: updatedAt }]),
  ),
});

export const songEntry = (song: Song): [string, string] => [
  `analysis:${song.id}`,
  JSON.stringify(recordOf(song)),
];

/** The song in a stored text, or null once it is deleted. */
export const songIn = (text: string) =>
  readRecord({ schema: songSchema }, JSON.parse(text), JSON.parse(text).id)!.item;

export const backupText = (songs: readonly Song[], more = {}) =>
  JSON.stringify({
    app: 'beatbuddy-patterns',
    format: 2,
    collections: { songs: songs.map(recordOf) },
    ...more,
  });

export const titlesOf = (text: string) =>
  JSON.parse(text)
    .collections.songs.flatMap(({ fields }: StoredRecord) => fields.title?.value ?? [])
    .sort();
