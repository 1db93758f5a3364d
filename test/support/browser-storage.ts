import type { Page } from '@playwright/test';

import { songEntry } from './records';
import type { Song } from '../../src/data/songs/song';

/** Stores `written` in the app's IndexedDB, and returns all that it then holds. */
export const visitStorage = (page: Page, written: [string, string][]) =>
  page.evaluate(
    (entries) =>
      new Promise<Record<string, unknown>>((resolve, reject) => {
        const opening = indexedDB.open('keyval-store');
        opening.onupgradeneeded = () => opening.result.createObjectStore('keyval');
        opening.onsuccess = () => {
          const transaction = opening.result.transaction('keyval', 'readwrite');
          const store = transaction.objectStore('keyval');
          for (const [key, text] of entries) store.put(text, key);
          const [keys, values] = [store.getAllKeys(), store.getAll()];
          transaction.onabort = () => reject(transaction.error);
          transaction.oncomplete = () =>
            resolve(Object.fromEntries(keys.result.map((key, index) => [key, values.result[index]])));
        };
      }),
    written,
  );

/** The page must be on the app's origin. The app reads the songs at its next load. */
export async function seedHistory(page: Page, songs: readonly Song[]) {
  await visitStorage(page, songs.map(songEntry));
}

export const storedEntries = (page: Page) => visitStorage(page, []);
