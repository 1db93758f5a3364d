import { z } from 'zod';

import { timeSchema } from '@/lib/stored-data';

const ENTRY_PREFIX = 'entry:';

const entrySchema = z.object({ songId: z.string(), place: z.number() });

/** One appearance of a song in a set. Entries are in the order of their places. */
export type SetEntry = Readonly<z.infer<typeof entrySchema> & { id: string }>;

function entriesIn(fields: Record<string, unknown>): readonly SetEntry[] {
  return Object.entries(fields)
    .flatMap(([name, value]) => {
      const entry = name.startsWith(ENTRY_PREFIX) && value !== null && entrySchema.safeParse(value).data;
      return entry ? { ...entry, id: name.slice(ENTRY_PREFIX.length) } : [];
    })
    .sort((a, b) => a.place - b.place || (a.id < b.id ? -1 : 1));
}

/** Each entry is a field of its own, so that two devices can add, move and remove songs of one set. */
export const setSchema = z
  .looseObject({ id: z.guid(), createdAt: timeSchema, name: z.string().min(1) })
  .transform(({ id, createdAt, name, ...fields }) => ({ id, createdAt, name, entries: entriesIn(fields) }));

/** A deleted song keeps its entries, unseen, so that an undo or a restore brings it back in its place. */
export type SongSet = Readonly<z.infer<typeof setSchema>>;

export const entryFields = (entries: readonly SetEntry[]) =>
  Object.fromEntries(entries.map(({ id, ...entry }) => [ENTRY_PREFIX + id, entry]));

export const removedEntryField = (entryId: string) => ({ [ENTRY_PREFIX + entryId]: null });
