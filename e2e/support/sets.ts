import { readFileSync } from 'node:fs';

import type { Page } from '@playwright/test';
import { parse } from 'csv-parse/sync';

import { expect, openApp, shown, textsFromTop } from './app';
import type { Song } from '../../src/data/songs/song';
import { storedEntries, visitStorage } from '../../test/support/browser-storage';
import { setEntry, setsIn, type StoredSet } from '../../test/support/sets';

/** Opens the app at `path`, with these songs and sets already saved. */
export async function openWithSets(
  page: Page,
  songs: readonly Song[],
  sets: readonly StoredSet[],
  path: string,
) {
  await page.goto('/metadata.json');
  await visitStorage(page, sets.map(setEntry));
  await openApp(page, songs, path);
}

export const storedSets = async (page: Page) => setsIn(Object.entries(await storedEntries(page)));

export const expectOrder = (page: Page, titles: readonly string[]) =>
  expect
    .poll(() => textsFromTop(page, 'entry-title'))
    .toEqual(titles.map((title, index) => `${index + 1}. ${title}`));

export const expectOnStage = (page: Page, title: string) =>
  expect(shown(page, 'stage-title')).toHaveText(title);

/** Once it has risen. */
export async function openedSheet(page: Page, name: string) {
  const sheet = page.getByRole('dialog', { name, exact: true });
  await sheet.getByRole('heading', { name, exact: true }).hover();
  return sheet;
}

export async function savedCsv(page: Page): Promise<Record<string, string>[]> {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    page.getByText('Save as CSV').click(),
  ]);
  return parse(readFileSync(await download.path()), { bom: true, columns: true });
}

/** From now on, each page that asks to be printed leaves its HTML in `window.printed`. */
export const catchPrinting = (page: Page) =>
  page.addInitScript(() => {
    window.print = () => (window.top.printed = `<!doctype html>${document.documentElement.outerHTML}`);
  });

export async function printedSheet(page: Page): Promise<string> {
  await page.getByText('Print a sheet').click();
  return (await page.waitForFunction(() => window.printed)).jsonValue();
}
