import { getDocumentAsync } from 'expo-document-picker';

import { importCardChoice } from '@/data/pedal/card-store';
import { importChoices } from '@/data/settings/settings-store';
import { historyStore, importAnalyses } from '@/data/songs/song-store';
import { discardCopy } from '@/lib/cached-copies';
import { joinCalls, wait } from '@/lib/promises';

import { MAX_BACKUP_MB, parseBackup, type Backup, type BackupReading } from './backup-file';
import type { FileProblem, RestoreProblem } from './backup-problem';
import { mergeBackups } from './merge-backups';
import { openShelves } from './open-places';
import type { Shelf } from './place-files';
import { readPickedFile } from './read-picked-file';

const DOWNLOAD_TRIES = 10;
const DOWNLOAD_WAIT_MS = 1000;

type Skipped = FileProblem | 'unreachable';

export type RestoreOutcome =
  | { readonly ok: true; readonly added: number; readonly updated: number; readonly skipped: Skipped | null }
  | { readonly ok: false; readonly problem: RestoreProblem };

const refusal = (problem: RestoreProblem): RestoreOutcome => ({ ok: false, problem });

async function apply(backups: readonly Backup[], skipped: Skipped | null): Promise<RestoreOutcome> {
  // Without the stored songs there is no telling which copy is the newer.
  if (historyStore.get().unreadable) return refusal('notSaved');
  const { analyses, settings, card } = mergeBackups(backups);
  const counts = await importAnalyses(analyses.map((analysis) => ({ ...analysis, deleted: false })));
  if (!counts || (await importChoices(settings)) || !(await importCardChoice(card)))
    return refusal('notSaved');
  return { ok: true, ...counts, skipped };
}

async function readOnceDownloaded(shelf: Shelf) {
  await shelf.store.requestAccess?.();
  for (let tries = 1; ; tries++) {
    const files = await shelf.read();
    const downloading = files.some(([, reading]) => !reading.ok && reading.problem === 'unreadable');
    if (!downloading || tries === DOWNLOAD_TRIES) return files;
    await wait(DOWNLOAD_WAIT_MS);
  }
}

/** From every file in every place. Songs that were deleted on this device stay deleted. */
export const restoreFromBackup = joinCalls(async (): Promise<RestoreOutcome> => {
  const shelves = await openShelves().catch(() => null);
  if (!shelves) return refusal('unreachable');
  if (shelves.length === 0) return refusal('noPlace');

  const places = await Promise.all(shelves.map((shelf) => readOnceDownloaded(shelf).catch(() => null)));
  const readings = places
    .flatMap((files) => files ?? [])
    .sort(([a], [b]) => (a < b ? -1 : 1))
    .map(([, reading]) => reading);
  const backups = readings.flatMap((reading) => (reading.ok ? reading.backup : []));
  const problems = readings.flatMap((reading) => (reading.ok ? [] : reading.problem));
  const skipped = places.includes(null) ? 'unreachable' : (problems.at(-1) ?? null);
  if (backups.length === 0) return refusal(skipped ?? 'noBackup');
  return apply(
    [...backups, { settings: {}, analyses: [], purgedIds: [...historyStore.get().purgedIds] }],
    skipped,
  );
});

async function readPickedBackup(): Promise<BackupReading | null> {
  // Any type, since drives report JSON under several.
  const [file] = (await getDocumentAsync({ base64: false })).assets ?? [];
  if (!file) return null;
  try {
    if ((file.size ?? 0) > MAX_BACKUP_MB * 1e6) return { ok: false, problem: 'tooLarge' };
    return parseBackup(await readPickedFile(file));
  } finally {
    discardCopy(file.uri);
  }
}

/** All that the picked file holds, which is also the way to get a deleted song back from an old copy. */
export const restoreFromFile = joinCalls(async (): Promise<RestoreOutcome> => {
  const reading = await readPickedBackup().catch(() => ({ ok: false, problem: 'unreadable' }) as const);
  if (!reading) return refusal('cancelled');
  return reading.ok ? apply([reading.backup], null) : refusal(reading.problem);
});
