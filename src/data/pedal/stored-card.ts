import { z } from 'zod';

import { MAX_CARD_FOLDERS } from '@/core/catalog/card/read-card';
import type { Card } from '@/core/catalog/card/types';
import { patternFactsSchema } from '@/core/catalog/facts-schema';
import { folderNumbersSchema, type FolderNumbers } from '@/core/catalog/folder-numbers';
import { MIDI_VALUES } from '@/core/catalog/midi';
import { FORMAT, formatSchema, timeSchema } from '@/lib/stored-data';

export interface ImportedCard extends Card {
  readonly importedAt: string;
  /** Set since the import. They belong to this card, not to the bundled catalog. */
  readonly folderNumbers: FolderNumbers;
}

/** The player's last word on the card: imported or renumbered, or null for back to the bundled catalog. */
export interface CardChoice {
  readonly card: ImportedCard | null;
  readonly changedAt: string;
}

export const isLaterChoice = (choice: CardChoice | undefined, than: CardChoice | undefined) =>
  (choice?.changedAt ?? '') > (than?.changedAt ?? '');

const countSchema = z.int().min(0);

// On Hermes, zod mistakes a rest schema passed as `tuple`'s second argument for options.
const songRowSchema = z.tuple([z.string()]).rest(z.unknown());

const removalSchema = z.object({ format: formatSchema, changedAt: timeSchema, removed: z.literal(true) });

const packedSchema = z.object({
  format: formatSchema,
  changedAt: timeSchema.optional(),
  importedAt: timeSchema,
  folderNumbers: folderNumbersSchema,
  unreadCount: countSchema,
  unaddressableCount: countSchema,
  columns: z.array(z.string()),
  folders: z
    .array(z.object({ name: z.string(), songs: z.array(songRowSchema).max(MIDI_VALUES) }))
    .max(MAX_CARD_FOLDERS)
    .refine((folders) => folders.some(({ songs }) => songs.length > 0)),
});

/** A song is one row: its name, then its facts, if any, under `columns`. That is a third of the size. */
export function packCardChoice({ card, changedAt }: CardChoice): object {
  if (!card) return { format: FORMAT, changedAt, removed: true };
  const { folders, ...rest } = card;
  const columns = patternFactsSchema.keyof().options;
  const packedFolders = folders.map(({ name, songs }) => ({
    name,
    songs: songs.map(({ name, facts }) => [name, ...(facts ? columns.map((column) => facts[column]) : [])]),
  }));
  return { format: FORMAT, changedAt, ...rest, columns, folders: packedFolders };
}

/** Null when it is damaged. */
export function unpackCardChoice(json: unknown): CardChoice | null {
  const removal = removalSchema.safeParse(json).data;
  if (removal) return { card: null, changedAt: removal.changedAt };
  try {
    const { format: _, changedAt, columns, folders, ...rest } = packedSchema.parse(json);
    const unpackFacts = (row: readonly unknown[]) => {
      const facts: Record<string, unknown> = {};
      for (let index = 0; index < columns.length; index++) facts[columns[index]] = row[index + 1];
      return patternFactsSchema.parse(facts);
    };
    const unpacked = folders.map(({ name, songs }) => ({
      name,
      songs: songs.map((row) => ({ name: row[0], facts: row.length > 1 ? unpackFacts(row) : null })),
    }));
    return { card: { ...rest, folders: unpacked }, changedAt: changedAt ?? rest.importedAt };
  } catch {
    return null;
  }
}
