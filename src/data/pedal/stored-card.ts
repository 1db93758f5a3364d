import { z } from 'zod';

import { MAX_CARD_FOLDERS } from '@/core/catalog/card/read-indexes';
import { FAULT_CAUSES, type Card } from '@/core/catalog/card/types';
import { patternFactsSchema } from '@/core/catalog/facts-schema';
import { folderNumbersSchema, type FolderNumbers } from '@/core/catalog/folder-numbers';
import { MIDI_VALUES } from '@/core/catalog/midi';
import type { PatternFacts } from '@/core/catalog/types';
import { createRecord, type StoredRecord } from '@/data/collection/record';
import { memoize } from '@/lib/memoize';
import { timeSchema } from '@/lib/stored-data';

/** There is one card at a time. */
export const CARD_ID = 'card';

export interface ImportedCard extends Card {
  readonly importedAt: string;
  /** Set since the import. They belong to this card, not to the bundled catalog. */
  readonly folderNumbers: FolderNumbers;
}

const countSchema = z.int().min(0);

type SongRow = readonly [name: string, ...facts: unknown[]];

const songRowSchema = z.custom<SongRow>((row) => Array.isArray(row) && typeof row[0] === 'string');

const faultSchema = z.object({
  cause: z.enum(FAULT_CAUSES),
  folder: z.string(),
  song: z.string().optional(),
});

const packedSchema = z.looseObject({
  importedAt: timeSchema,
  folderNumbers: folderNumbersSchema,
  faults: z.array(faultSchema).readonly().default([]),
  unreadCount: countSchema,
  unaddressableCount: countSchema,
  columns: z.array(z.string()),
  folders: z
    .array(z.object({ name: z.string(), songs: z.array(songRowSchema).max(MIDI_VALUES) }))
    .max(MAX_CARD_FOLDERS)
    .refine((folders) => folders.some(({ songs }) => songs.length > 0)),
});

type PackedCard = z.infer<typeof packedSchema>;

/** A song is one row: its name, then its facts, if any, under `columns`. That is a third of the size. */
export function packCard({ folders, ...rest }: ImportedCard): PackedCard {
  const columns = patternFactsSchema.keyof().options;
  const packedFolders = folders.map(({ name, songs }) => ({
    name,
    songs: songs.map(({ name, facts }): SongRow => [
      name,
      ...(facts ? columns.map((column) => facts[column]) : []),
    ]),
  }));
  return { ...rest, columns, folders: packedFolders };
}

/** A card's songs share most values, so each is checked once: on Hermes that is most of the time of loading. */
function factsReader(columns: readonly string[], context: z.RefinementCtx) {
  const fields = Object.entries<z.ZodType>(patternFactsSchema.shape).map(([name, schema]) => ({
    name,
    column: columns.indexOf(name),
    check: memoize((value: unknown) => {
      const checked = schema.safeParse(value);
      if (!checked.success) context.addIssue(`Damaged ${name}`);
      return checked.data ?? null;
    }),
  }));
  return (row: readonly unknown[]) => {
    const facts: Record<string, unknown> = {};
    for (let index = 0; index < fields.length; index++) {
      const { name, column, check } = fields[index];
      facts[name] = check(column < 0 ? undefined : row[column + 1]);
    }
    return facts as unknown as PatternFacts;
  };
}

/** `packed` is for writing it back with whatever a later release has stored in it. */
function unpackCard(
  packed: PackedCard,
  context: z.RefinementCtx,
): ImportedCard & { readonly packed: PackedCard } {
  const { columns, folders, ...rest } = packed;
  const unpackFacts = factsReader(columns, context);
  const unpacked = folders.map(({ name, songs }) => ({
    name,
    songs: songs.map((row) => ({ name: row[0], facts: row.length > 1 ? unpackFacts(row) : null })),
  }));
  return { ...rest, folders: unpacked, packed };
}

/** One field, since folder numbers mean nothing on another card. Null is back to the bundled catalog. */
export const cardRecordSchema = z.object({
  id: z.literal(CARD_ID),
  card: packedSchema.transform(unpackCard).nullable(),
});

const format1Schema = z.looseObject({ changedAt: timeSchema.optional(), importedAt: timeSchema.optional() });

export function cardFromFormat1(json: unknown): StoredRecord | undefined {
  const stored = format1Schema.safeParse(json).data;
  if (!stored) return undefined;
  const { format: _, changedAt = stored.importedAt, id: _id, removed, ...packed } = stored;
  return changedAt
    ? createRecord(CARD_ID, { card: { value: removed ? null : packed, changedAt } })
    : undefined;
}
