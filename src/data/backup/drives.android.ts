import { Directory, File, Paths } from 'expo-file-system';

import { pickFolder } from '@/lib/pick-folder';
import { storage } from '@/lib/storage';

import type { BackupPlace, BackupStore, Drives } from './backup-store';

const FOLDER_KEY = 'backup:folder';

function directoryStore(directory: Directory, place: BackupPlace): BackupStore {
  // A drive's URIs need not hold the file's name. Only `info` tells it, and that walks the whole folder.
  let nameByUri = new Map<string, string>();

  function fileNamed(name: string): File {
    const [uri] = [...nameByUri].find(([, held]) => held === name) ?? [];
    if (!uri) throw new Error('The folder does not list this file');
    return new File(uri);
  }

  return {
    place,
    isAvailable: async () => directory.exists,
    async list() {
      const uris = directory.list().map(({ uri }) => uri);
      const names = uris.every((uri) => nameByUri.has(uri))
        ? uris.map((uri) => nameByUri.get(uri)!)
        : directory.info().files;
      if (names?.length !== uris.length) throw new Error('The folder changed while it was listed');
      nameByUri = new Map(uris.map((uri, index) => [uri, names[index]]));
      return names;
    },
    read: async (name) => fileNamed(name).text(),
    async write(name, json) {
      const file = directory.createFile(name, 'application/json');
      nameByUri.set(file.uri, name);
      file.write(json);
    },
    remove: async (name) => fileNamed(name).delete(),
  };
}

/** The one folder that plugins/with-android-storage.js lets Auto Backup carry. */
function autoBackupStore(): BackupStore {
  const directory = new Directory(Paths.document, 'backup');
  return {
    ...directoryStore(directory, { kind: 'androidBackup', folderName: null }),
    async isAvailable() {
      directory.create({ idempotent: true });
      return true;
    },
  };
}

function pickedFolderStore(uri: string): BackupStore {
  const directory = new Directory(uri);
  // The phone's own storage names a top folder "primary:Music". A drive's opaque id is no name to show.
  const folderName = uri.startsWith('content://com.android.externalstorage.')
    ? directory.name.replace(/^[^:]*:/, '')
    : null;
  return directoryStore(directory, { kind: 'folder', folderName });
}

export const drives: Drives = {
  async open() {
    const picked = await storage.read(FOLDER_KEY);
    return [autoBackupStore(), ...picked.map(([, uri]) => pickedFolderStore(uri))];
  },
  async pickFolder() {
    const directory = await pickFolder();
    if (!directory) return false;
    if (!(await storage.write([[FOLDER_KEY, directory.uri]])).ok)
      throw new Error('The folder was not remembered');
    return true;
  },
};
