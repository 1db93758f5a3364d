import { storage } from '@/lib/storage';

import type { BackupStore } from './backup-store';
import { drives } from './drives';
import { createShelf, type Shelf, type WriteJournal } from './place-files';

function journalOf({ place }: BackupStore): WriteJournal {
  const key = `backup:writing:${place.kind}`;
  return {
    read: async () => (await storage.read(key))[0]?.[1],
    note: (name) => storage.write([[key, name]]),
  };
}

let opened: Promise<Shelf[]> | null = null;

/** One shelf for each place. When the places cannot be looked up it rejects, and the next call tries again. */
export const openShelves = () =>
  (opened ??= drives.open().then(
    (stores) => stores.map((store) => createShelf(store, journalOf(store))),
    (error: unknown) => {
      opened = null;
      throw error;
    },
  ));

export function forgetShelves() {
  opened = null;
}
