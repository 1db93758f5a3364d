import { storage } from '@/lib/storage';

import type { BackupStore } from './backup-store';
import { drives } from './drives';
import { createPlaceFiles, type PlaceFiles, type WriteJournal } from './place-files';

function journalOf({ place }: BackupStore): WriteJournal {
  const key = `backup:writing:${place.kind}`;
  return {
    read: async () => (await storage.read(key))[0]?.[1],
    note: (name) => storage.write([[key, name]]),
  };
}

let opened: Promise<PlaceFiles[]> | null = null;

/** When the places cannot be looked up it rejects, and the next call tries again. */
export const openPlaces = () =>
  (opened ??= drives.open().then(
    (stores) => stores.map((store) => createPlaceFiles(store, journalOf(store))),
    (error: unknown) => {
      opened = null;
      throw error;
    },
  ));

export function forgetPlaces() {
  opened = null;
}
