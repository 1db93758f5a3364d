import { entries, setMany } from 'idb-keyval';

import type { KeyValueStorage } from './key-value-storage';
import { succeeds } from './promises';

// AsyncStorage is localStorage here, whose 5 million characters are too few for a long history.
export const storage: KeyValueStorage = {
  read: async (prefix) => (await entries<string, string>()).filter(([key]) => key.startsWith(prefix)),
  write: (written) => succeeds(() => setMany(written)),
};
