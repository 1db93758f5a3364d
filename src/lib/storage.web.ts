import { createStore, promisifyRequest, setMany } from 'idb-keyval';

import type { KeyValueStorage, StoredEntry } from './key-value-storage';
import { tryWrite } from './write-result';

const database = createStore('keyval-store', 'keyval');

// AsyncStorage is localStorage here, whose 5 million characters are too few for a long history.
export const storage: KeyValueStorage = {
  read: (prefix) =>
    database('readonly', async (store) => {
      const range = IDBKeyRange.bound(prefix, `${prefix}\uffff`);
      const [keys, texts] = await Promise.all([
        promisifyRequest(store.getAllKeys(range)),
        promisifyRequest<string[]>(store.getAll(range)),
      ]);
      return keys.map((key, index): StoredEntry => [String(key), texts[index]]);
    }),
  write: (written) => tryWrite(() => setMany(written, database)),
};
