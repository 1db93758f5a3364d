import type { BackupStore } from '../../src/data/backup/backup-store';

interface Surroundings {
  /** Replaces the platform's backup places. Node has none of its own. */
  backupStores?: BackupStore[];
  aiUrl?: string;
}

/** Real sockets need the rest of the event loop. */
export const useFakeClock = () =>
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask', 'performance'] });

export const pass = (ms: number) => jest.advanceTimersByTimeAsync(ms);

/** Stops the running app at once, and starts the app's logic afresh on the same fake phone. Needs the fake clock. */
export async function startApp({ backupStores, aiUrl = 'no-stand-in:' }: Surroundings = {}) {
  // Clearing the timers also sets the clock back.
  const now = Date.now();
  jest.clearAllTimers();
  jest.setSystemTime(now + 1000);
  jest.resetModules();
  const stateListeners: ((state: string) => void)[] = [];
  const addEventListener = (_event, listener) => stateListeners.push(listener);
  // A pause between slices of long work would wait for ever on the fake clock.
  jest.doMock('../../src/lib/next-task', () => ({ nextTask: async () => undefined }));
  jest.doMock('react-native', () => ({ AppState: { addEventListener } }));
  jest.doMock('../../src/features/ai/provider-url', () => ({ PROVIDER_URL: aiUrl }));
  if (backupStores || !process.env.EXPO_OS) {
    const drives = { open: async () => backupStores ?? [], pickFolder: null };
    jest.doMock('../../src/data/backup/drives', () => ({ drives }), { virtual: true });
  }

  const app = {
    ...jest.requireActual('../../src/screens/start-up'),
    ...jest.requireActual('../../src/data/songs/song-store'),
    ...jest.requireActual('../../src/data/songs/new-song'),
    ...jest.requireActual('../../src/data/settings/settings-store'),
    ...jest.requireActual('../../src/features/ai/ai-key'),
    ...jest.requireActual('../../src/features/ai/ai-run'),
    ...jest.requireActual('../../src/features/ai/ai-status'),
    ...jest.requireActual('../../src/data/backup/backup'),
    ...jest.requireActual('../../src/data/pedal/card-store'),
    ...jest.requireActual('../../src/data/pedal/catalog-store'),
    ...jest.requireActual('../../src/features/pedal/import-card'),
    song: (id: string) => app.songStore.get().items.get(id),
    saveWhole: ({ id, updatedAt: _, ...values }) => app.songStore.add(id, values),
    editSong: (id: string, values) => app.songStore.edit(id, () => values),
    titles: () => [...app.songStore.get().items.values()].map(({ title }) => title).sort(),
    paused: () => app.backupStatusStore.get().places.map(({ state }) => state === 'paused'),
    async changeAppState(state: string) {
      stateListeners.forEach((listener) => listener(state));
      await pass(0);
    },
  };
  await app.startUp();
  return app;
}
