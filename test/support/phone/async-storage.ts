import { phone } from './device';

// As on Android, where a batch is one SQLite transaction.
export default {
  async getAllKeys() {
    if (phone.storageUnreadable) throw new Error('Database Error');
    return [...phone.storage.keys()];
  },
  multiGet: async (keys: string[]) => keys.map((key) => [key, phone.storage.get(key) ?? null]),
  async multiSet(entries: [string, string][]) {
    if (entries.length === 0) throw new Error('[AsyncStorage] Expected array of key-value pairs');
    if (phone.storageFull) throw [new Error('database or disk is full (code 13 SQLITE_FULL)')];
    for (const [key, value] of entries) phone.storage.set(key, value);
  },
};
