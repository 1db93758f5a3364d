import type { Page } from '@playwright/test';

import {
  button,
  expect,
  openApp,
  openTab,
  shown,
  shownText,
  songRow,
  swipeLeft,
  test,
  TEXT,
  textsFromTop,
} from './support/app';
import { expectAccessible } from './support/axe';
import { setStorage, storedSongs, writeBegun } from './support/device';
import { expectOrder, openedSheet, openWithSets, storedSets } from './support/sets';
import { aSet } from '../test/support/sets';
import { aSong, aTappedSong, manySongs } from '../test/support/songs';

const TITLES = ['Opener', 'Ballad', 'Waltz', 'Encore'];
const songs = TITLES.map((title) => aSong({ title, durationSec: 1000 }));
const friday = aSet('Friday', songs);
const openFriday = (page: Page) => openWithSets(page, songs, [friday], `/set/${friday.id}`);
const handleOf = (page: Page, title: string) => button(page, `Move or remove “${title}”`);
const MORE = 'Rename, duplicate or delete';

async function centreOf(page: Page, title: string) {
  await handleOf(page, title).hover();
  const { x, y, width, height } = (await handleOf(page, title).boundingBox())!;
  return { x: x + width / 2, y: y + height / 2, height };
}

test('a set is made, filled, renamed, duplicated and deleted, and each state passes axe', async ({
  page,
}) => {
  await openApp(page, [...songs, aTappedSong({ title: 'Request' })]);
  await openTab(page, 'Sets');
  await expectAccessible(page, 'no sets');
  await button(page, 'New set').click();
  await openedSheet(page, 'New set');
  await page.getByLabel('Set name').fill('');
  await button(page, 'Create set').click();
  await expect(shownText(page, 'Enter a name.')).toBeInViewport();
  await expectAccessible(page, 'an empty name');
  await page.getByLabel('Set name').fill('Friday');
  await button(page, 'Create set').dblclick();
  await expect(shownText(page, 'This set has no songs')).toBeVisible();
  await expectAccessible(page, 'an empty set');

  await button(page, 'Add songs').click();
  for (const title of ['Waltz', 'Opener']) await page.getByRole('checkbox', { name: title }).click();
  await button(page, 'Select all').click();
  await expectAccessible(page, 'the picker');
  await button(page, 'Add 5 songs').dblclick();
  await button(page, 'Add songs').click();
  await page.getByRole('searchbox').fill('wal');
  await page.getByRole('checkbox', { name: 'Waltz Already in this set' }).click();
  await button(page, 'Add 1 song').click();
  const order = ['Waltz', 'Opener', 'Ballad', 'Encore', 'Request', 'Waltz'];
  await expectOrder(page, order);
  await expect(shown(page, 'set-summary')).toHaveText('6 songs · 1 h 23 min, plus 1 of unknown length');
  await expectAccessible(page, 'a set');

  await button(page, MORE).click();
  await openedSheet(page, 'Friday');
  await expectAccessible(page, 'its actions');
  await button(page, 'Rename').click();
  await page.getByLabel('Set name').fill('Saturday');
  await page.keyboard.press('Enter');
  await button(page, MORE).click();
  await button(page, 'Duplicate').click();
  await button(page, 'Create set').dblclick();
  await expect(page.getByRole('heading', { level: 1 })).toHaveText('Saturday 2');
  await expectOrder(page, order);

  await button(page, MORE).click();
  await page.getByText('Delete set').click();
  await expect(shown(page, 'set-name')).toHaveText(['Saturday']);
  await button(page, 'Undo').click();
  await expect(shown(page, 'set-name')).toHaveCount(2);
  await page.reload();
  await expect.poll(() => textsFromTop(page, 'set-name')).toEqual(['Saturday 2', 'Saturday']);
  await expectAccessible(page, 'sets');
});

test('a song is moved by a drag or by the keyboard', async ({ page }) => {
  await openFriday(page);
  const { x, y, height } = await centreOf(page, 'Opener');
  await page.mouse.down();
  await page.mouse.move(x, y + 2 * height, { steps: 10 });
  await page.mouse.up();
  await expectOrder(page, ['Ballad', 'Waltz', 'Opener', 'Encore']);
  await expect(page.getByRole('dialog')).toHaveCount(0);

  await handleOf(page, 'Encore').press('Enter');
  const sheet = await openedSheet(page, 'Encore');
  await button(sheet, 'Move up').press('Enter');
  await expect(sheet.getByText('No. 3 of 4')).toBeVisible();
  await expectAccessible(page, 'moving');
  for (let presses = 0; presses < 9; presses++) {
    await page.keyboard.press('Tab');
    await expect(page.locator('[role=main] :focus')).toHaveCount(0);
  }
  await button(sheet, 'Move to the top').click();
  await expect(sheet.getByText('No. 1 of 4')).toBeVisible();
  await page.keyboard.press('Escape');
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await page.reload();
  await expectOrder(page, ['Encore', 'Ballad', 'Waltz', 'Opener']);
});

test.describe('on a touch screen', () => {
  test.use({ hasTouch: true });

  test('a song held at the foot of a long set travels to its end', async ({ page }) => {
    const many = manySongs(60);
    const long = aSet('Long', many);
    await openWithSets(page, many, [long], `/set/${long.id}`);
    const { x, y } = await centreOf(page, many[0].title);
    const screen = await page.context().newCDPSession(page);
    const touch = (type, ...touchPoints) => screen.send('Input.dispatchTouchEvent', { type, touchPoints });
    await touch('touchStart', { x, y });
    for (let finger = y + 10; finger < 830; finger += 30) await touch('touchMove', { x, y: finger });
    await expect(shownText(page, `60. ${many[0].title}`).last()).toBeVisible({ timeout: 60_000 });
    await touch('touchEnd');
    const storedOrder = async () => (await storedSets(page))[0].entries.map(({ songId }) => songId);
    await expect.poll(storedOrder).toEqual([...many.slice(1), many[0]].map(({ id }) => id));
  });
});

test('deleting a song names its sets, and two quick Undos put two songs back in them', async ({ page }) => {
  await openWithSets(page, songs, [friday, aSet('Wedding', [songs[1]], '2026-04-01T10:00:00.000Z')], '/');
  await button(page, 'Delete “Ballad”').press('Enter');
  await expect(shownText(page, 'Also removed from 2 sets: “Wedding”, “Friday”')).toBeVisible();
  await button(page, 'Delete “Waltz”').press('Enter');
  await expect(shownText(page, 'Also removed from the set “Friday”')).toBeVisible();
  await button(page, 'Undo').last().dblclick({ delay: 120 });
  await expect(shown(page, 'song-row')).toHaveCount(4);
  await openTab(page, 'Sets');
  await shownText(page, 'Friday').click();
  await expectOrder(page, TITLES);

  await swipeLeft(page, shown(page, 'entry-row').filter({ hasText: 'Ballad' }));
  await expectOrder(page, ['Opener', 'Waltz', 'Encore']);
  await button(page, 'Undo').click();
  await expectOrder(page, TITLES);
});

test('a song is added from its Result, once for a double tap', async ({ page }) => {
  await openWithSets(page, songs, [friday], '/');
  await songRow(page, 'Ballad').click();
  await button(page, 'Add to a set').dblclick();
  const sheet = await openedSheet(page, 'Add to a set');
  await expectAccessible(page, 'add to a set');
  await sheet.getByText('Friday').dblclick();
  await button(sheet, 'Open').click();
  await expectOrder(page, [...TITLES, 'Ballad']);
});

test('full storage says so over the sheet, and keeps what was picked for another try', async ({ page }) => {
  await openFriday(page);
  await setStorage(page, 'full');
  await button(page, 'Add songs').click();
  await page.getByRole('checkbox', { name: 'Opener' }).click();
  await button(page, 'Add 1 song').click();
  await expect(page.getByRole('dialog').getByText('Could not save the change.')).toBeInViewport();
  await expectAccessible(page, 'a failed write');
  await setStorage(page, 'working');
  await button(page, 'Add 1 song').click();
  await expectOrder(page, [...TITLES, 'Opener']);
  await expect(shownText(page, 'Could not save the change.')).toHaveCount(0);
});

test('a stop in the middle of a write leaves the set and its songs as they were', async ({ page }) => {
  await openFriday(page);
  await setStorage(page, 'held');
  await button(page, 'Keep all 4 suggestions').click();
  await writeBegun(page);
  await page.reload();
  await expect(button(page, 'Keep all 4 suggestions')).toBeVisible();
  expect((await storedSongs(page)).map(({ chosenPattern }) => chosenPattern)).toEqual([
    null,
    null,
    null,
    null,
  ]);

  await setStorage(page, 'held');
  await handleOf(page, 'Opener').click();
  await button(page, 'Move to the end').click();
  await writeBegun(page);
  await page.reload();
  await expectOrder(page, TITLES);
});

for (const locale of ['es-MX', 'fr-FR', 'de-DE']) {
  test.describe(`320 wide, ${locale}`, () => {
    test.use({ locale, viewport: { width: 320, height: 568 } });

    test('no text is cut, in the dock or on a set', async ({ page }) => {
      const cutTexts = () =>
        page
          .locator(`:is([role=tab], [role=button]) ${TEXT}:visible`)
          .evaluateAll((texts) =>
            texts
              .filter(
                (text) =>
                  text.getBoundingClientRect().right > innerWidth || text.scrollWidth > text.clientWidth + 1,
              )
              .map(({ textContent }) => textContent),
          );
      await openWithSets(page, songs, [friday], '/sets');
      await expect.poll(cutTexts).toEqual([]);
      await shown(page, 'set-row').click();
      await expect(shown(page, 'set-summary')).toBeVisible();
      await expect.poll(cutTexts).toEqual([]);
    });
  });
}
