import { z } from 'zod';

import type { Card } from '@/features/patterns/card/types';
import { patternFactsSchema } from '@/features/patterns/facts-schema';
import { folderNumbersSchema, type FolderNumbers } from '@/features/patterns/folder-numbers';
import { MIDI_VALUES } from '@/features/patterns/midi';
import { FORMAT, formatSchema, parseJson, timeSchema } from '@/lib/stored-data';

export interface ImportedCard extends Card {
  readonly importedAt: string;
  /** Set since the import. They belong to this card, not to the bundled catalog. */
  readonly folderNumbers: FolderNumbers;
}

const countSchema = z.int().min(0);

// On Hermes, zod mistakes a rest schema passed as `tuple`'s second argument for options.
const songRowSchema = z.tuple([z.string()]).rest(z.unknown());

const packedSchema = z.object({
  format: formatSchema,
  importedAt: timeSchema,
  folderNumbers: folderNumbersSchema,
  unreadCount: countSchema,
  unaddressableCount: countSchema,
  columns: z.array(z.string()),
  folders: z.array(z.object({ name: z.string(), songs: z.array(songRowSchema).max(MIDI_VALUES) })),
});

/** A song is one row: its name, then its facts, if any, under `columns`. That is a third of the size. */
export function packCard({ folders, ...rest }: ImportedCard): string {
  const columns = patternFactsSchema.keyof().options;
  const packedFolders = folders.map(({ name, songs }) => ({
    name,
    songs: songs.map(({ name, facts }) => [name, ...(facts ? columns.map((column) => facts[column]) : [])]),
  }));
  return JSON.stringify({ format: FORMAT, ...rest, columns, folders: packedFolders });
}

/** Null when the text is cut short or damaged. */
export function unpackCard(text: string): ImportedCard | null {
  try {
    const { format: _, columns, folders, ...rest } = packedSchema.parse(parseJson(text));
    const unpackFacts = (row: readonly unknown[]) => {
      const facts: Record<string, unknown> = {};
      for (let index = 0; index < columns.length; index++) facts[columns[index]] = row[index + 1];
      return patternFactsSchema.parse(facts);
    };
    const unpacked = folders.map(({ name, songs }) => ({
      name,
      songs: songs.map((row) => ({ name: row[0], facts: row.length > 1 ? unpackFacts(row) : null })),
    }));
    return { ...rest, folders: unpacked };
  } catch {
    return null;
  }
}
