import { CloudStorage, CloudStorageScope } from 'react-native-cloud-storage';

import { succeeds } from '@/lib/promises';

import type { BackupStore, Drives } from './backup-store';

// The folder that the Files app shows, so that a backup can also be picked as a file.
const SCOPE = CloudStorageScope.Documents;
const PLACEHOLDER = /^\.(.+)\.icloud$/;

const iCloud: BackupStore = {
  place: { kind: 'icloud', folderName: null },
  listsLate: true,
  isAvailable: () => CloudStorage.isCloudAvailable(),
  async list() {
    // A new container has no Documents folder yet.
    await CloudStorage.mkdir('/', SCOPE);
    // Has iCloud fetch the folder's listing. It refuses until it knows of the folder.
    await succeeds(() => CloudStorage.triggerSync('/', SCOPE));
    return (await CloudStorage.readdir('/', SCOPE)).map((name) => name.replace(PLACEHOLDER, '$1'));
  },
  async read(name) {
    try {
      return await CloudStorage.readFile(name, SCOPE);
    } catch (error) {
      await CloudStorage.triggerSync(name, SCOPE);
      throw error;
    }
  },
  write: (name, json) => CloudStorage.writeFile(name, json, SCOPE),
  remove: (name) => CloudStorage.unlink(name, SCOPE),
};

// iOS grants a picked folder only until the app closes.
export const drives: Drives = { open: async () => [iCloud], pickFolder: null };
