import { mkdirSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

/** A folder that is removed after the test file. */
export function tempFolder(): string {
  const folder = mkdtempSync(join(tmpdir(), 'beatbuddy-test-'));
  (globalThis.testFolders ??= []).push(folder);
  return folder;
}

export function removeTempFolders() {
  for (const folder of globalThis.testFolders ?? []) rmSync(folder, { recursive: true, force: true });
}

export const newICloud = () => ({
  signedIn: true,
  hasDocumentsFolder: false,
  files: new Map<string, string>(),
  /** On this phone only as a placeholder, until a sync is triggered while online. */
  notDownloaded: new Set<string>(),
  /** In iCloud, but this phone has not heard of them yet. */
  notListed: new Set<string>(),
});

function freshState() {
  let root: string | undefined;
  return {
    /** Holds `cache` and `documents`. */
    root() {
      root ??= tempFolder();
      for (const name of ['cache', 'documents']) mkdirSync(join(root, name), { recursive: true });
      return root;
    },
    storage: new Map<string, string>(),
    storageFull: false,
    storageUnreadable: false,
    keychain: new Map<string, { value: string; options: object }>(),
    keychainBroken: false,
    online: true,
    /** File writes store half of their content, then throw. */
    diskFull: false,
    /** What the next picker returns. Null is Cancel. */
    nextPickedFile: null as { path: string; name?: string } | null,
    nextPickedFolder: null as string | null,
    iCloud: newICloud(),
  };
}

/** What outlives the app. It hangs on the global object, so `jest.resetModules()` is a restart. */
export const phone: ReturnType<typeof freshState> = (globalThis.fakePhone ??= freshState());

export function newPhone(state: Partial<typeof phone> = {}) {
  Object.assign(phone, freshState(), state);
}
