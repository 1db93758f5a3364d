import { z } from 'zod';

import { packCardChoice, unpackCardChoice, type CardChoice } from '@/data/pedal/stored-card';
import { portableChoicesSchema, type PortableChoices } from '@/data/settings/settings';
import { analysisIdSchema, analysisSchema, type Analysis } from '@/data/songs/song';
import { FORMAT, formatSchema, parseJson } from '@/lib/stored-data';

import type { FileProblem } from './backup-problem';

export const APP_MARK = 'beatbuddy-patterns';
export const MAX_BACKUP_MB = 100;

export interface Backup {
  readonly settings: PortableChoices;
  /** Without it a new phone would show the bundled addresses for a pedal that has others. */
  readonly card?: CardChoice;
  /** Songs that were deleted, so that an older file does not bring them back. */
  readonly purgedIds: readonly string[];
  readonly analyses: readonly Analysis[];
}

export type BackupReading =
  { readonly ok: true; readonly backup: Backup } | { readonly ok: false; readonly problem: FileProblem };

const headSchema = z.object({ app: z.literal(APP_MARK), format: z.number().catch(0) });

const backupSchema = z.object({
  format: formatSchema,
  settings: portableChoicesSchema,
  card: z.looseObject({}).transform(unpackCardChoice).pipe(z.custom<CardChoice>(Boolean)).optional(),
  purgedIds: z.array(analysisIdSchema),
  analyses: z.array(analysisSchema),
});

const OPENING = `{"app":"${APP_MARK}"`;

export const serializeBackup = ({ settings, card, purgedIds, analyses }: Backup) =>
  JSON.stringify({
    app: APP_MARK,
    format: FORMAT,
    settings,
    card: card && packCardChoice(card),
    purgedIds,
    analyses,
  });

function opensAsOurs(text: string): boolean {
  return OPENING.startsWith(text.slice(0, 200).replace(/\s/g, '').slice(0, OPENING.length));
}

export function parseBackup(text: string): BackupReading {
  // Trimming also takes off a byte order mark.
  const json = parseJson(text.trim());
  const head = headSchema.safeParse(json).data;
  if (!head) return { ok: false, problem: opensAsOurs(text) ? 'damaged' : 'foreign' };
  if (head.format > FORMAT) return { ok: false, problem: 'newerFormat' };
  const backup = backupSchema.safeParse(json).data;
  return backup ? { ok: true, backup } : { ok: false, problem: 'damaged' };
}
