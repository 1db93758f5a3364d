import { succeeds } from './promises';

/** What every write in the app gives. After a problem, nothing has changed. */
export type WriteResult<Problem extends string = 'notSaved'> =
  { readonly ok: true } | { readonly ok: false; readonly problem: Problem };

export const SAVED = { ok: true } as const;
export const NOT_SAVED = { ok: false, problem: 'notSaved' } as const;

export const tryWrite = async (write: () => Promise<unknown>): Promise<WriteResult> =>
  (await succeeds(write)) ? SAVED : NOT_SAVED;
