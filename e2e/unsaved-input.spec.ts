import type { Page } from '@playwright/test';

import { button, expect, openApp, openSong, shown, test } from './support/app';
import { expectAccessible } from './support/axe';
import { expectOrder, openedSheet, openWithSets, storedSets } from './support/sets';
import { aSet } from '../test/support/sets';
import { aSong } from '../test/support/songs';

const QUESTION = 'Discard what you entered?';
const question = (page: Page) => page.getByRole('dialog', { name: QUESTION });
const answer = (page: Page, name: 'Cancel' | 'Discard') => button(question(page), name).click();

async function dragDown(page: Page, heading: string) {
  await page.getByRole('heading', { name: heading, exact: true }).hover();
  await page.mouse.down();
  await page.mouse.move(195, 840, { steps: 8 });
  await page.mouse.up();
}

test('a typed name outlasts every way of closing its sheet, until it is discarded', async ({ page }) => {
  await openApp(page, [], '/sets');
  await button(page, 'New set').click();
  const sheet = await openedSheet(page, 'New set');
  const name = page.getByLabel('Set name');
  await name.fill('Friday');

  const ways = [
    () => button(sheet, 'Close').click(),
    () => page.keyboard.press('Escape'),
    () => page.mouse.click(195, 100),
  ];
  for (const close of ways) {
    await close();
    await answer(page, 'Cancel');
    await expect(name).toHaveValue('Friday');
  }
  await dragDown(page, 'New set');
  await button(sheet, 'Close').click();
  await expectAccessible(page, 'the question');
  await answer(page, 'Discard');
  await expect(page.getByRole('dialog')).toHaveCount(0);
  expect(await storedSets(page)).toEqual([]);

  await button(page, 'New set').click();
  await dragDown(page, 'New set');
  await expect(page.getByRole('dialog')).toHaveCount(0);
});

test('picked songs are asked about, and a search is not', async ({ page }) => {
  const set = aSet('Friday', []);
  await openWithSets(page, [aSong({ title: 'Waltz' })], [set], `/set/${set.id}`);
  await button(page, 'Add songs').click();
  await page.getByRole('searchbox').fill('wal');
  await button(page, 'Close').click();
  await expect(page.getByRole('dialog')).toHaveCount(0);

  await button(page, 'Add songs').click();
  await page.getByRole('checkbox', { name: 'Waltz' }).click();
  await button(page, 'Close').click();
  await answer(page, 'Cancel');
  await button(page, 'Add 1 song').click();
  await expectOrder(page, ['Waltz']);
  await expect(page.getByRole('dialog')).toHaveCount(0);
});

test('a folder number is asked about until it is saved', async ({ page }) => {
  await openApp(page, [], '/pedal');
  await button(page, 'Yes').click();
  await button(page, 'Check').click();
  await shown(page, 'folder-row').filter({ hasText: 'Techno' }).last().click();
  await page.getByLabel('Folder number', { exact: true }).fill('40');
  await button(page, 'Close').click();
  await answer(page, 'Cancel');
  await button(page, 'Save').click();
  await expect(button(page, 'Save')).toHaveCount(0);
  await button(page, 'Close').click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
});

test('a tempo that cannot be saved is asked about, and one that can is saved', async ({ page }) => {
  await openSong(page, aSong());
  await button(page, 'Correct').click();
  const tempo = page.getByLabel('Tempo in quarter notes');
  await tempo.fill('1255');
  await button(page, 'Close').click();
  await answer(page, 'Cancel');
  await tempo.fill('125.5');
  await button(page, 'Close').click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expect(shown(page, 'bpm')).toHaveText('125.5');
});
