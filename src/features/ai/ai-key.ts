import { createQueue, succeeds } from '@/lib/promises';
import { createStore } from '@/lib/store';

import { keyVault } from './key-vault';

export type KeyProblem = 'keyEmpty' | 'keyMalformed' | 'keyNotSaved';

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
  inTurn(async (): Promise<KeyProblem | null> => {
    const key = cleanKey(text);
    if (key === '') return 'keyEmpty';
    if (!fitsInHeader(key)) return 'keyMalformed';
    if (!(await succeeds(() => keyVault.write(key)))) return 'keyNotSaved';
    hasAiKeyStore.set(true);
    return null;
  });

export const removeAiKey = () =>
  inTurn(async (): Promise<'keyNotRemoved' | null> => {
    if (!(await succeeds(keyVault.remove))) return 'keyNotRemoved';
    hasAiKeyStore.set(false);
    return null;
  });
