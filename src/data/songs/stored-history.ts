import { z } from 'zod';

import { storage } from '@/lib/storage';
import { FORMAT, formatSchema, parseJson } from '@/lib/stored-data';

import { analysisIdSchema, analysisSchema, type Analysis } from './song';

const PREFIX = 'analysis:';

/** Takes a purged song's place, so that an older backup does not put the song into the next one. */
const purgeMarkSchema = z.object({ format: formatSchema, id: analysisIdSchema, purged: z.literal(true) });
const entrySchema = z.union([analysisSchema, purgeMarkSchema]);

export interface StoredHistory {
  /** By id, with the songs that are in their undo window. */
  readonly analyses: ReadonlyMap<string, Analysis>;
  readonly purgedIds: ReadonlySet<string>;
  /** Records that do not parse. They stay in storage as they are. */
  readonly damagedIds: ReadonlySet<string>;
}

export async function readHistory(): Promise<StoredHistory> {
  const analyses = new Map<string, Analysis>();
  const purgedIds = new Set<string>();
  const damagedIds = new Set<string>();
  for (const [key, text] of await storage.read(PREFIX)) {
    const id = key.slice(PREFIX.length);
    const entry = entrySchema.safeParse(parseJson(text)).data;
    if (entry?.id !== id) damagedIds.add(id);
    else if ('purged' in entry) purgedIds.add(id);
    else analyses.set(id, entry);
  }
  return { analyses, purgedIds, damagedIds };
}

const writeEntries = (entries: readonly z.infer<typeof entrySchema>[]) =>
  storage.write(entries.map((entry) => [PREFIX + entry.id, JSON.stringify(entry)]));

/** Refuses a record that could not be read back. */
export async function writeAnalyses(analyses: readonly Analysis[]): Promise<boolean> {
  const checked = z.array(analysisSchema).safeParse(analyses);
  return checked.success && writeEntries(checked.data);
}

export const writePurgeMark = (id: string) => writeEntries([{ format: FORMAT, id, purged: true }]);
