import { createStore } from './store';
import type { WriteResult } from './write-result';

export const failedWriteStore = createStore(false);

/** Shows a toast, until it is dismissed or a later change is stored, if this change could not be. */
export async function watchWrite(write: Promise<WriteResult<string>>): Promise<boolean> {
  const { ok } = await write;
  failedWriteStore.set(!ok);
  return ok;
}
