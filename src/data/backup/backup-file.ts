import { z } from 'zod';

import { FORMAT, recordSchema, type StoredRecord } from '@/data/collection/record';
import { parseJson } from '@/lib/stored-data';

import type { FileProblem } from './backup-problem';
import { COLLECTIONS } from './collections';
import { format1BackupSchema, type EntriesByCollection } from './format-1';
import type { Backup } from './merge-backups';

export const APP_MARK = 'beatbuddy-patterns';
export const MAX_BACKUP_MB = 100;

export type ParsedBackup =
  | { readonly ok: true; readonly format: number; readonly backup: Backup }
  | { readonly ok: false; readonly problem: FileProblem };

const headSchema = z.object({ app: z.literal(APP_MARK), format: z.number().catch(0) });

const backupSchema = z.union([
  z
    .looseObject({
      format: z.literal(FORMAT),
      collections: z.record(z.string(), z.array(z.looseObject({ id: z.string() }))),
    })
    .transform(({ app: _app, format: _format, ...rest }) => rest),
  format1BackupSchema,
]);

const OPENING = `{"app":"${APP_MARK}"`;

export const serializeBackup = ({ collections, unknownKeys }: Backup) =>
  JSON.stringify({
    app: APP_MARK,
    format: FORMAT,
    ...unknownKeys,
    collections: Object.fromEntries(collections),
  });

function opensAsOurs(text: string): boolean {
  return OPENING.startsWith(text.slice(0, 200).replace(/\s/g, '').slice(0, OPENING.length));
}

/** Null when any record is damaged. */
function parseCollections(entriesByName: EntriesByCollection): Backup['collections'] | null {
  const collections = new Map<string, StoredRecord[]>();
  for (const [name, entries] of Object.entries(entriesByName)) {
    const known = COLLECTIONS.find((collection) => collection.name === name);
    const records = entries.flatMap(
      (entry) => (known ? known.parse(entry, entry.id) : recordSchema.safeParse(entry).data) ?? [],
    );
    if (records.length < entries.length) return null;
    collections.set(name, records);
  }
  return collections;
}

export function parseBackup(text: string): ParsedBackup {
  // Trimming also takes off a byte order mark.
  const json = parseJson(text.trim());
  const head = headSchema.safeParse(json).data;
  if (!head) return { ok: false, problem: opensAsOurs(text) ? 'damaged' : 'foreign' };
  if (head.format > FORMAT) return { ok: false, problem: 'newerFormat' };
  const { collections: entries, ...unknownKeys } = backupSchema.safeParse(json).data ?? {};
  const collections = entries && parseCollections(entries);
  return collections
    ? { ok: true, format: head.format, backup: { collections, unknownKeys } }
    : { ok: false, problem: 'damaged' };
}
