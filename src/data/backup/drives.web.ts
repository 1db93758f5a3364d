import { createStore, get, set } from 'idb-keyval';

import type { BackupStore, Drives } from './backup-store';

const ACCESS = { mode: 'readwrite' } as const;

// The parts of the File System Access API that TypeScript's DOM types leave out.
interface FolderHandle extends FileSystemDirectoryHandle {
  queryPermission(access: typeof ACCESS): Promise<PermissionState>;
  requestPermission(access: typeof ACCESS): Promise<PermissionState>;
}
const browser = globalThis as { showDirectoryPicker?(access: typeof ACCESS): Promise<FolderHandle> };

const handles = createStore('backup-folder', 'handles');

function folderStore(folder: FolderHandle): BackupStore {
  return {
    place: { kind: 'folder', folderName: folder.name },
    isAvailable: async () => (await folder.queryPermission(ACCESS)) === 'granted',
    requestAccess: () => folder.requestPermission(ACCESS),
    async list() {
      const names: string[] = [];
      for await (const name of folder.keys()) names.push(name);
      return names;
    },
    async read(name) {
      const file = await (await folder.getFileHandle(name)).getFile();
      return file.text();
    },
    async write(name, json) {
      const stream = await (await folder.getFileHandle(name, { create: true })).createWritable();
      await stream.write(json);
      await stream.close();
    },
    remove: (name) => folder.removeEntry(name),
  };
}

async function pickFolder(): Promise<boolean> {
  const folder = await browser.showDirectoryPicker?.(ACCESS).catch((error: DOMException) => {
    if (error.name === 'AbortError') return null;
    throw error;
  });
  if (!folder) return false;
  await set('folder', folder, handles);
  return true;
}

export const drives: Drives = {
  async open() {
    const folder = await get<FolderHandle>('folder', handles);
    return folder ? [folderStore(folder)] : [];
  },
  pickFolder: browser.showDirectoryPicker ? pickFolder : null,
};
