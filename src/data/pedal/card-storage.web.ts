import { get, set } from 'idb-keyval';

import type { CardStorage } from './types';

const KEY = 'card';

// An IndexedDB write lands whole or not at all.
export const cardStorage: CardStorage = {
  async read() {
    const text = await get<string>(KEY);
    return text === undefined ? [] : [text];
  },
  write: (text) => set(KEY, text),
};
