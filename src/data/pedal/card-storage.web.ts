import { get, set } from 'idb-keyval';

import type { RecordStorage } from '@/data/collection/record-storage';
import { tryWrite } from '@/lib/write-result';

import { CARD_ID } from './stored-card';

// An IndexedDB write lands whole or not at all.
export const cardStorage: RecordStorage = {
  async read() {
    const text = await get<string>(CARD_ID);
    return text === undefined ? [] : [[CARD_ID, text]];
  },
  write: ([[, text]]) => tryWrite(() => set(CARD_ID, text)),
};
