import { getDocumentAsync } from 'expo-document-picker';

import type { RestoreOptions } from '@/data/collection/restore-records';
import { songStore } from '@/data/songs/song-store';
import { discardCopy } from '@/lib/cached-copies';
import { joinCalls, wait } from '@/lib/promises';

import { MAX_BACKUP_MB, parseBackup, type ParsedBackup } from './backup-file';
import type { FileProblem, RestoreProblem } from './backup-problem';
import { COLLECTIONS } from './collections';
import { mergeBackups, type Backup } from './merge-backups';
import { openPlaces } from './open-places';
import type { PlaceFiles } from './place-files';
import { readPickedFile } from './read-picked-file';

const DOWNLOAD_TRIES = 10;
const DOWNLOAD_WAIT_MS = 1000;

type Skipped = FileProblem | 'unreachable';

export type RestoreOutcome =
  | { readonly ok: true; readonly added: number; readonly updated: number; readonly skipped: Skipped | null }
  | { readonly ok: false; readonly problem: RestoreProblem };

const refusal = (problem: RestoreProblem): RestoreOutcome => ({ ok: false, problem });

async function apply(
  backups: readonly Backup[],
  options: RestoreOptions,
  skipped: Skipped | null,
): Promise<RestoreOutcome> {
  const { collections } = mergeBackups(backups);
  let songCounts = { added: 0, updated: 0 };
  for (const collection of COLLECTIONS) {
    const { ok, added, updated } = await collection.restore(collections.get(collection.name) ?? [], options);
    if (!ok) return refusal('notSaved');
    if (collection === songStore) songCounts = { added, updated };
  }
  return { ok: true, ...songCounts, skipped };
}

async function readOnceDownloaded(place: PlaceFiles) {
  await place.store.requestAccess?.();
  for (let tries = 1; ; tries++) {
    const files = await place.read();
    const downloading = files.some(([, parsed]) => !parsed.ok && parsed.problem === 'unreadable');
    if (!downloading || tries === DOWNLOAD_TRIES) return files;
    await wait(DOWNLOAD_WAIT_MS);
  }
}

/** From every file in every place. Songs that were deleted on this device stay deleted. */
export const restoreFromBackup = joinCalls(async (): Promise<RestoreOutcome> => {
  const opened = await openPlaces().catch(() => null);
  if (!opened) return refusal('unreachable');
  if (opened.length === 0) return refusal('noPlace');

  const places = await Promise.all(opened.map((place) => readOnceDownloaded(place).catch(() => null)));
  const parsedFiles = places
    .flatMap((files) => files ?? [])
    .sort(([a], [b]) => (a < b ? -1 : 1))
    .map(([, parsed]) => parsed);
  const backups = parsedFiles.flatMap((parsed) => (parsed.ok ? parsed.backup : []));
  const problems = parsedFiles.flatMap((parsed) => (parsed.ok ? [] : parsed.problem));
  const skipped = places.includes(null) ? 'unreachable' : (problems.at(-1) ?? null);
  if (backups.length === 0) return refusal(skipped ?? 'noBackup');
  return apply(backups, { undelete: false }, skipped);
});

async function readPickedBackup(): Promise<ParsedBackup | null> {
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
  const parsed = await readPickedBackup().catch(() => ({ ok: false, problem: 'unreadable' }) as const);
  if (!parsed) return refusal('cancelled');
  return parsed.ok ? apply([parsed.backup], { undelete: true }, null) : refusal(parsed.problem);
});
