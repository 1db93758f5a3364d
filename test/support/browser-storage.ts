import type { Page } from '@playwright/test';

import type { Analysis } from '../../src/data/songs/song';

/** Stores `written` in the app's IndexedDB, and returns all that it then holds. */
const visitStorage = (page: Page, written: [string, string][]) =>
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
export async function seedHistory(page: Page, analyses: readonly Analysis[]) {
  await visitStorage(
    page,
    analyses.map((analysis) => [`analysis:${analysis.id}`, JSON.stringify(analysis)]),
  );
}

export const storedEntries = (page: Page) => visitStorage(page, []);
