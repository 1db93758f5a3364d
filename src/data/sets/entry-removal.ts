import { UNDO_MS } from '@/data/collection/deletion';
import { createStore } from '@/lib/store';

import type { SetSong } from './set-songs';
import { setStore } from './set-store';
import { entryFields, removedEntryField } from './song-set';

export interface Removal extends SetSong {
  readonly setId: string;
}

/** The entries that were just taken out of their sets, and can still be put back. */
export const removalsStore = createStore<readonly Removal[]>([]);

function forget(removal: Removal) {
  removalsStore.set(removalsStore.get().filter((other) => other !== removal));
}

function offerUndo(removal: Removal) {
  const others = removalsStore.get().filter(({ entry }) => entry.id !== removal.entry.id);
  removalsStore.set([...others, removal]);
  setTimeout(() => forget(removal), UNDO_MS);
}

export async function removeEntry(setId: string, { entry, song }: SetSong) {
  const result = await setStore.edit(setId, () => removedEntryField(entry.id));
  if (result.ok) offerUndo({ setId, entry, song });
  return result;
}

/** An undo that could not be stored is offered afresh. */
export async function undoRemoval(removal: Removal) {
  const result = await setStore.edit(removal.setId, () => entryFields([removal.entry]));
  if (result.ok) forget(removal);
  else offerUndo({ ...removal });
  return result;
}
