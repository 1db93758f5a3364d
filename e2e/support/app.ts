import { test as base, expect, type Locator, type Page } from '@playwright/test';

import type { Song } from '../../src/data/songs/song';
import { seedHistory } from '../../test/support/browser-storage';

export { expect };

/** Fails a test in which the page throws. */
export const test = base.extend({
  page: async ({ page }, provide) => {
    const errors: string[] = [];
    page.on('pageerror', (error) => errors.push(error.message));
    await provide(page);
    expect(errors).toEqual([]);
  },
});

/** The selector of a text, which React Native's Text marks in a browser. */
export const TEXT = '[dir=auto]';

export const button = (within: Page | Locator, name: string) =>
  within.getByRole('button', { name, exact: true });
export const radio = (page: Page, name: string) => page.getByRole('radio', { name, exact: true });
export const openTab = (page: Page, name: string) => page.getByRole('tab', { name }).click();

/** Screens under the top one stay in the page, so look only at what shows. */
export const shown = (page: Page, testId: string) => page.getByTestId(testId).filter({ visible: true });
export const shownText = (page: Page, text: string | RegExp) =>
  page.getByText(text).filter({ visible: true });

/** Opens the app at `path`, with these songs already saved. */
export async function openApp(page: Page, songs: readonly Song[] = [], path = '/') {
  if (songs.length > 0) {
    await page.goto('/metadata.json');
    await seedHistory(page, songs);
  }
  await page.goto(path);
  await expect(page.getByRole('heading', { level: 1 })).toBeVisible();
}

export const openSong = (page: Page, song: Song) => openApp(page, [song], `/song/${song.id}`);

/** Presses a button that opens the browser's file or folder picker, and picks `path` there. */
export async function pickWith(page: Page, buttonName: string, path: string | string[]) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), button(page, buttonName).click()]);
  await chooser.setFiles(path);
}

/** From Songs, through the real picker and decoder, to the Result. */
export async function analyzeFile(page: Page, path: string) {
  await pickWith(page, 'Analyze song', path);
  await expect(shown(page, 'bpm')).toBeVisible({ timeout: 60_000 });
}

export const shownBpm = async (page: Page) => Number(await shown(page, 'bpm').innerText());

/** A list reuses its rows, so their order in the page is not their order on the screen. */
export const textsFromTop = (page: Page, testId: string) =>
  shown(page, testId).evaluateAll((elements) =>
    elements
      .sort((a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top)
      .map(({ textContent }) => textContent),
  );

export const songRow = (page: Page, title: string) => shown(page, 'song-row').filter({ hasText: title });

export async function swipeLeft(page: Page, row: Locator, distance = 200) {
  await row.hover();
  const { x, y, width, height } = (await row.boundingBox())!;
  await page.mouse.move(x + width - 70, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + width - 70 - distance, y + height / 2, { steps: 12 });
  await page.mouse.up();
}
