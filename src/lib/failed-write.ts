import { createStore } from './store';

export const failedWriteStore = createStore(false);

/** Shows a toast, until it is dismissed or a later change is stored, if this change could not be. */
export async function watchWrite(write: Promise<string | null>): Promise<boolean> {
  const failed = (await write) !== null;
  failedWriteStore.set(failed);
  return !failed;
}
