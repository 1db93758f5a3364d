import { getDocumentAsync } from 'expo-document-picker';

import type { RestoreCounts, RestoreOptions } from '@/data/collection/restore-records';
import { discardCopy } from '@/lib/cached-copies';
import { joinCalls, succeeds, wait } from '@/lib/promises';

import { MAX_BACKUP_MB, parseBackup, type ParsedBackup } from './backup-file';
import type { FileProblem, RestoreProblem } from './backup-problem';
import { COLLECTIONS } from './collections';
import { deviceBackup } from './device-backup';
import { addsTo, mergeBackups, type Backup } from './merge-backups';
import { openPlaces } from './open-places';
import type { PlaceFiles } from './place-files';
import { readPickedFile } from './read-picked-file';

const DOWNLOAD_TRIES = 10;
const DOWNLOAD_WAIT_MS = 1000;

type Skipped = FileProblem | 'unreachable';

export type RestoreOutcome =
  | {
      readonly ok: true;
      readonly songs: RestoreCounts;
      readonly sets: RestoreCounts;
      readonly skipped: Skipped | null;
    }
  | { readonly ok: false; readonly problem: RestoreProblem };

const backupsIn = (files: readonly ParsedBackup[]) => files.flatMap((file) => (file.ok ? file.backup : []));

const refusal = (problem: RestoreProblem): RestoreOutcome => ({ ok: false, problem });

async function apply(
  backups: readonly Backup[],
  options: RestoreOptions,
  skipped: Skipped | null,
): Promise<RestoreOutcome> {
  const { collections } = mergeBackups(backups);
  const countsByName: Record<string, RestoreCounts> = {};
  for (const collection of COLLECTIONS) {
    const counts = await collection.restore(collections.get(collection.name) ?? [], options);
    if (!counts) return refusal('notSaved');
    countsByName[collection.name] = counts;
  }
  return { ok: true, songs: countsByName.songs, sets: countsByName.sets, skipped };
}

function holdsNews(files: readonly ParsedBackup[]): boolean {
  const device = deviceBackup();
  return addsTo(device, mergeBackups([device, ...backupsIn(files)]));
}

/** Null when the place cannot be reached. */
async function readOnceDownloaded(place: PlaceFiles): Promise<ParsedBackup[] | null> {
  const { requestAccess, listsLate } = place.store;
  await succeeds(async () => requestAccess?.());
  for (let tries = 1; ; tries++) {
    const files = await place.read().catch(() => null);
    const downloading = files?.some((file) => !file.ok && file.problem === 'unreadable');
    // A new phone may have written a backup of its own before the old phone's is listed.
    const waiting = downloading || (listsLate && !holdsNews(files ?? []));
    if (!waiting || tries === DOWNLOAD_TRIES) return files;
    await wait(DOWNLOAD_WAIT_MS);
  }
}

/** From every file in every place. Songs that were deleted on this device stay deleted. */
export const restoreFromBackup = joinCalls(async (): Promise<RestoreOutcome> => {
  const opened = await openPlaces().catch(() => null);
  if (!opened) return refusal('unreachable');
  if (opened.length === 0) return refusal('noPlace');

  const places = await Promise.all(opened.map(readOnceDownloaded));
  const files = places.flatMap((found) => found ?? []);
  const backups = backupsIn(files);
  const problems = files.flatMap((file) => (file.ok ? [] : file.problem));
  const skipped = places.includes(null) ? 'unreachable' : (problems.at(-1) ?? null);
  if (backups.length === 0) {
    return refusal(skipped ?? (opened.some(({ store }) => store.listsLate) ? 'notListedYet' : 'noBackup'));
  }
  return apply(backups, { undelete: false }, skipped);
});

async function readPickedBackup(): Promise<ParsedBackup | null> {
  // Any type, since drives report JSON under several.
  const [file] = (await getDocumentAsync({ base64: false, copyToCacheDirectory: false })).assets ?? [];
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
