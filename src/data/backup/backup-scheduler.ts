import { AppState } from 'react-native';

import { changeSettings, settingsStore } from '@/data/settings/settings-store';
import { createQueue } from '@/lib/promises';
import { createStore } from '@/lib/store';

import type { BackupPlace } from './backup-store';
import { COLLECTIONS } from './collections';
import { openPlaces } from './open-places';

// Counted from the first change, so that steady changes cannot put a backup off.
const DELAY_MS = 1500;
const RETRY_MS = 10_000;

export interface BackupStatus {
  readonly places: readonly (BackupPlace & { readonly paused: boolean })[];
}

export const backupStatusStore = createStore<BackupStatus>({ places: [] });

const inTurn = createQueue();
let changeTimer: ReturnType<typeof setTimeout> | undefined;
let retryTimer: ReturnType<typeof setTimeout> | undefined;

async function writeEverywhere(): Promise<BackupStatus['places']> {
  const { backupEnabled, lastBackupAt } = settingsStore.get();
  const opened = await openPlaces();
  const device = { collections: new Map(COLLECTIONS.map((held) => [held.name, held.recordsToBackUp()])) };
  const outcomes = await Promise.allSettled(opened.map((place) => backupEnabled && place.save(device)));
  const times = outcomes.flatMap((outcome) => (outcome.status === 'fulfilled' && outcome.value) || []);
  const latest = times.sort().at(-1);
  if (latest && latest !== lastBackupAt) await changeSettings({ lastBackupAt: latest });
  return opened.map(({ store }, index) => ({
    ...store.place,
    paused: outcomes[index].status === 'rejected',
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
      { kind: 'folder', folderName: null, paused: true } as const,
    ]);
    backupStatusStore.set({ places });
    if (places.some(({ paused }) => paused)) retryTimer = setTimeout(backUpNow, RETRY_MS);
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
      backupStatusStore.set({ places: opened.map(({ store }) => ({ ...store.place, paused: false })) }),
    backUpSoon,
  );
  backUpSoon();
}
