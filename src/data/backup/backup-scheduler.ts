import { AppState } from 'react-native';

import { cardStore } from '@/data/pedal/card-store';
import { PORTABLE_SETTINGS } from '@/data/settings/settings';
import { changeSettings, settingsStore } from '@/data/settings/settings-store';
import { historyStore } from '@/data/songs/song-store';
import { createQueue } from '@/lib/promises';
import { createStore } from '@/lib/store';

import type { BackupPlace } from './backup-store';
import { deviceBackup } from './device-backup';
import { openShelves } from './open-places';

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
  const shelves = await openShelves();
  const device = deviceBackup();
  const outcomes = await Promise.allSettled(shelves.map((shelf) => backupEnabled && shelf.save(device)));
  const times = outcomes.flatMap((outcome) => (outcome.status === 'fulfilled' && outcome.value) || []);
  const latest = times.sort().at(-1);
  if (latest && latest !== lastBackupAt) await changeSettings({ lastBackupAt: latest });
  return shelves.map(({ store }, index) => ({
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

/** Call once, after the history, the settings and the card are loaded. */
export function startBackups() {
  let seen = settingsStore.get();
  settingsStore.subscribe(() => {
    const settings = settingsStore.get();
    const watched = [...PORTABLE_SETTINGS, 'backupEnabled' as const];
    if (watched.some((name) => settings[name] !== seen[name])) backUpSoon();
    seen = settings;
  });
  historyStore.subscribe(backUpSoon);
  cardStore.subscribe(backUpSoon);
  // Leaving writes what is waiting. Coming back finds out whether the place is still there.
  AppState.addEventListener('change', () => void backUpNow());

  // The places show at once, and the first pass, which catches up on a stopped run, waits for the list to draw.
  openShelves().then(
    (shelves) =>
      backupStatusStore.set({ places: shelves.map(({ store }) => ({ ...store.place, paused: false })) }),
    backUpSoon,
  );
  backUpSoon();
}
