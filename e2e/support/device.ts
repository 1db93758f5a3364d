import type { Page } from '@playwright/test';

import { button, expect, openTab, shownText } from './app';
import { storedEntries } from '../../test/support/browser-storage';
import { titlesOf, songIn } from '../../test/support/records';

export const FOLDER = 'Gigs';

export const storedSongs = async (page: Page) =>
  Object.entries(await storedEntries(page))
    .filter(([key]) => key.startsWith('analysis:'))
    .map(([, text]) => songIn(text));

/** Playwright cannot answer the folder picker, so a private directory of the browser is the one picked. */
export async function chooseBackupFolder(page: Page, files: Record<string, string> = {}) {
  await page.evaluate(
    async ([name, texts]) => {
      const folder = await (
        await navigator.storage.getDirectory()
      ).getDirectoryHandle(name, { create: true });
      for (const [fileName, text] of Object.entries(texts)) {
        await new Blob([text])
          .stream()
          .pipeTo(await (await folder.getFileHandle(fileName, { create: true })).createWritable());
      }
      window.showDirectoryPicker = async () => folder;
    },
    [FOLDER, files] as const,
  );
  await openTab(page, 'Settings');
  await button(page, 'Choose backup folder').click();
  await expect(shownText(page, /^(The copy is in this folder|No up-to-date copy is here yet)/)).toBeVisible();
}

/** The texts in the backup folder by name. A file that goes while it is read makes it look again. */
export const backupFiles = (page: Page): Promise<Record<string, string>> =>
  page.evaluate(async (name) => {
    const folder = await (await navigator.storage.getDirectory()).getDirectoryHandle(name);
    for (;;) {
      const entries = await Array.fromAsync(folder, async ([fileName, file]) => [
        fileName,
        await (await file.getFile()).text(),
      ]).catch(() => null);
      if (entries) return Object.fromEntries(entries);
    }
  }, FOLDER);

/** For each file in the folder, its songs' titles, or null where it is not whole. */
export const backedUpTitles = (page: Page) =>
  expect.poll(async () =>
    Object.values(await backupFiles(page)).map((text) => (text.endsWith('}') ? titlesOf(text) : null)),
  );

export const setFolderPresent = (page: Page, present: boolean) =>
  page.evaluate(
    async ([name, wanted]) => {
      const root = await navigator.storage.getDirectory();
      await (wanted
        ? root.getDirectoryHandle(name, { create: true })
        : root.removeEntry(name, { recursive: true }));
    },
    [FOLDER, present] as const,
  );

/**
 * Sets how IndexedDB writes go until the page loads again. `full` aborts each, as a browser over its quota
 * does. `held` keeps each from ever being committed.
 */
export const setStorage = (page: Page, state: 'working' | 'full' | 'held') =>
  page.evaluate((wanted) => {
    const put = (window.realPut ??= IDBObjectStore.prototype.put);
    IDBObjectStore.prototype.put = function (...values) {
      const request = put.apply(this, values);
      const hold = () => (this.count().onsuccess = hold);
      if (wanted === 'full') request.onsuccess = () => this.transaction.abort();
      if (wanted === 'held') hold();
      window.writeBegun = true;
      return request;
    };
    window.writeBegun = false;
  }, state);

export const writeBegun = (page: Page) => page.waitForFunction(() => window.writeBegun);

/** Keeps the Analyze screen at its first stage until the page loads again. */
export const holdDecoder = (page: Page) =>
  page.evaluate(() => {
    BaseAudioContext.prototype.decodeAudioData = () => new Promise(() => undefined);
  });
