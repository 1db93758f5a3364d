import { joinCalls, succeeds } from '@/lib/promises';

import { backUpNow } from './backup-scheduler';
import { drives } from './drives';
import { forgetPlaces, openPlaces } from './open-places';

export { backupStatusStore } from './backup-scheduler';
export { restoreFromBackup, restoreFromFile, type RestoreOutcome } from './restore';

export const canPickBackupFolder = drives.pickFolder !== null;

export const pickBackupFolder = joinCalls(async (): Promise<'cancelled' | 'folderNotUsable' | null> => {
  const picked = await drives.pickFolder?.().catch(() => null);
  if (!picked) return picked === false ? 'cancelled' : 'folderNotUsable';
  forgetPlaces();
  await backUpNow();
  return null;
});

/** For a tap while paused: a browser grants a folder again only then. */
export const retryBackup = joinCalls(async (): Promise<void> => {
  await succeeds(async () => Promise.all((await openPlaces()).map(({ store }) => store.requestAccess?.())));
  await backUpNow();
});
