import { createQueue, succeeds } from '@/lib/promises';
import { createStore } from '@/lib/store';
import { SAVED, type WriteResult } from '@/lib/write-result';

import { keyVault } from './key-vault';

export type KeyProblem = 'keyEmpty' | 'keyMalformed' | 'keyNotSaved' | 'keyNotRemoved';

export const hasAiKeyStore = createStore(false);

const inTurn = createQueue();

/** Drops the spaces, line breaks and invisible marks that come along when a key is pasted. */
export const cleanKey = (text: string) => text.replace(/[\s\u200b-\u200f]/g, '');

export const fitsInHeader = (key: string) => /^[\x21-\x7e]{1,1024}$/.test(key);

/** Null also when the keychain cannot be read, so that the player is asked for the key again. */
export const readAiKey = () =>
  inTurn(async () => {
    const key = await keyVault.read().catch(() => null);
    hasAiKeyStore.set(key !== null);
    return key;
  });

export const saveAiKey = (text: string) =>
  inTurn(async (): Promise<WriteResult<KeyProblem>> => {
    const key = cleanKey(text);
    if (key === '') return { ok: false, problem: 'keyEmpty' };
    if (!fitsInHeader(key)) return { ok: false, problem: 'keyMalformed' };
    if (!(await succeeds(() => keyVault.write(key)))) return { ok: false, problem: 'keyNotSaved' };
    hasAiKeyStore.set(true);
    return SAVED;
  });

export const removeAiKey = () =>
  inTurn(async (): Promise<WriteResult<KeyProblem>> => {
    if (!(await succeeds(keyVault.remove))) return { ok: false, problem: 'keyNotRemoved' };
    hasAiKeyStore.set(false);
    return SAVED;
  });
