import { joinCalls, succeeds } from '@/lib/promises';

import { backUpNow } from './backup-scheduler';
import { drives } from './drives';
import { forgetShelves, openShelves } from './open-places';

export { backupStatusStore } from './backup-scheduler';
export { restoreFromBackup, restoreFromFile } from './restore';

export const canPickBackupFolder = drives.pickFolder !== null;

export const pickBackupFolder = joinCalls(async (): Promise<'cancelled' | 'folderNotUsable' | null> => {
  const picked = await drives.pickFolder?.().catch(() => null);
  if (!picked) return picked === false ? 'cancelled' : 'folderNotUsable';
  forgetShelves();
  await backUpNow();
  return null;
});

/** For a tap while paused: a browser grants a folder again only then. */
export const retryBackup = joinCalls(async (): Promise<void> => {
  await succeeds(async () => Promise.all((await openShelves()).map(({ store }) => store.requestAccess?.())));
  await backUpNow();
});
