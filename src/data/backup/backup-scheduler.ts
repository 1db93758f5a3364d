import { AppState } from 'react-native';

import { changeSettings, settingsStore } from '@/data/settings/settings-store';
import { createQueue } from '@/lib/promises';
import { createStore } from '@/lib/store';

import type { BackupPlace } from './backup-store';
import { COLLECTIONS } from './collections';
import { deviceBackup } from './device-backup';
import { openPlaces } from './open-places';

// Counted from the first change, so that steady changes cannot put a backup off.
const DELAY_MS = 1500;
const RETRY_MS = 10_000;

/** `unwritten`: it has no copy yet, or backup is off and none is kept up. */
type PlaceState = 'written' | 'unwritten' | 'paused';

export interface BackupStatus {
  readonly places: readonly (BackupPlace & { readonly state: PlaceState })[];
}

export const backupStatusStore = createStore<BackupStatus>({ places: [] });

const inTurn = createQueue();
let changeTimer: ReturnType<typeof setTimeout> | undefined;
let retryTimer: ReturnType<typeof setTimeout> | undefined;

async function writeEverywhere(): Promise<BackupStatus['places']> {
  const { backupEnabled, lastBackupAt } = settingsStore.get();
  const opened = await openPlaces();
  const device = deviceBackup();
  const outcomes = await Promise.allSettled(opened.map((place) => backupEnabled && place.save(device)));
  const times = outcomes.flatMap((outcome) => (outcome.status === 'fulfilled' && outcome.value) || []);
  const latest = times.sort().at(-1);
  if (latest && latest !== lastBackupAt) await changeSettings({ lastBackupAt: latest });
  return opened.map(({ store }, index) => ({
    ...store.place,
    state: outcomes[index].status === 'rejected' ? 'paused' : outcomes[index].value ? 'written' : 'unwritten',
  }));
}

/** Brings every place up to date, and keeps trying while one is paused. */
export const backUpNow = () =>
  inTurn(async () => {
    clearTimeout(changeTimer);
    clearTimeout(retryTimer);
    changeTimer = undefined;
    // Only the picked folder is looked up in storage, so that is the place to blame.
    const places = await writeEverywhere().catch(() => [
      { kind: 'folder', folderName: null, state: 'paused' } as const,
    ]);
    backupStatusStore.set({ places });
    if (places.some(({ state }) => state === 'paused')) retryTimer = setTimeout(backUpNow, RETRY_MS);
  });

function backUpSoon() {
  changeTimer ??= setTimeout(backUpNow, DELAY_MS);
}

/** Call once, after the collections are loaded. */
export function startBackups() {
  COLLECTIONS.forEach((collection) => collection.subscribe(backUpSoon));
  // Leaving writes what is waiting. Coming back finds out whether the place is still there.
  AppState.addEventListener('change', () => void backUpNow());

  // The places show at once, and the first pass, which catches up on a stopped run, waits for the list to draw.
  openPlaces().then(
    (opened) =>
      backupStatusStore.set({ places: opened.map(({ store }) => ({ ...store.place, state: 'unwritten' })) }),
    backUpSoon,
  );
  backUpSoon();
}
