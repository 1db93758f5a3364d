import type { Page } from '@playwright/test';

import { button, expect, shown, shownText, swipeLeft, test } from './support/app';
import { expectAccessible } from './support/axe';
import { setStorage } from './support/device';
import { expectOnStage, openedSheet, openWithSets } from './support/sets';
import { storedEntries } from '../test/support/browser-storage';
import { aSongWithSections } from '../test/support/rhythms';
import { aChoice, aSet } from '../test/support/sets';
import { aSong } from '../test/support/songs';

const songs = [
  aSong({
    ...aSongWithSections(),
    title: 'Harbour Lights at Night',
    chosenPattern: aChoice('Rock 10', 118),
    notes: 'Capo 2. Count in two bars, stop on the last chorus',
  }),
  aSong({ title: 'Lost', chosenPattern: { ...aChoice('Rock 10', 99), name: 'Gone' } }),
  ...['Waltz', 'Ballad', 'Encore'].map((title) => aSong({ title })),
];
const set = aSet('Friday', songs);
const openStage = (page: Page) => openWithSets(page, songs, [set], `/stage/${set.id}`);
const next = (page: Page) => page.getByRole('button', { name: /^Next/ });

for (const [locale, width, height] of [
  ['en-US', 390, 844],
  ['en-US', 844, 390],
  ['de-DE', 320, 568],
  ['fr-FR', 568, 320],
] as const) {
  test.describe(`${width} by ${height}, ${locale}`, () => {
    test.use({ locale, viewport: { width, height } });

    test('all of a song is in sight, with large figures', async ({ page }) => {
      await openStage(page);
      const texts = { folder: '19', song: '10', tempo: '118', midi: 'MSB 0 · LSB 18 · PC 9', next: 'Lost' };
      for (const [id, text] of Object.entries(texts))
        await expect(shown(page, `stage-${id}`)).toHaveText(text);
      for (const id of [...Object.keys(texts), 'title', 'note', 'parts'])
        await expect(shown(page, `stage-${id}`)).toBeInViewport({ ratio: 0.99 });
      const fontSize = await shown(page, 'stage-tempo').evaluate((text) => getComputedStyle(text).fontSize);
      expect(parseFloat(fontSize)).toBeGreaterThanOrEqual(56);
      await expectAccessible(page, 'stage');
    });
  });
}

test('taps, swipes and jumps move through the set, and change nothing in it', async ({ page }) => {
  await openWithSets(page, songs, [set], `/set/${set.id}`);
  const songsAndSets = async () =>
    Object.entries(await storedEntries(page)).filter(([key]) => /^(set|analysis):/.test(key));
  const before = await songsAndSets();
  await button(page, 'Go on stage').dblclick({ delay: 100 });
  await expectOnStage(page, songs[0].title);
  await next(page).dblclick();
  await expectOnStage(page, 'Waltz');
  await button(page, 'Back').click();
  await expect(shownText(page, 'Not on your pedal')).toBeVisible();
  await expect(shown(page, 'stage-folder').or(shown(page, 'stage-midi'))).toHaveCount(0);
  await swipeLeft(page, shown(page, 'stage-title'));
  await expectOnStage(page, 'Waltz');

  await shown(page, 'stage-place').click();
  const sheet = await openedSheet(page, 'Jump to a song');
  await expectAccessible(page, 'jump');
  await button(sheet, '5. Encore').click();
  await expect(button(page, 'End of the set')).toBeDisabled();
  await swipeLeft(page, shown(page, 'stage-title'));
  await expectOnStage(page, 'Encore');
  expect(await songsAndSets()).toEqual(before);
});

test('it holds the screen awake, reopens at the same song, and plays on with full storage', async ({
  page,
}) => {
  await page.addInitScript(() => {
    window.locks = 0;
    navigator.wakeLock.request = async () => (window.locks++, { release: () => window.locks-- });
  });
  await openStage(page);
  await next(page).dblclick();
  await expect.poll(async () => (await storedEntries(page))[`stage:${set.id}`]).toContain('"value":2');
  await page.goto('/');
  await expectOnStage(page, 'Waltz');
  expect(await page.evaluate('locks')).toBe(1);

  await button(page, 'Leave the stage').click();
  await expect(button(page, 'Continue at 3')).toBeVisible();
  expect(await page.evaluate('locks')).toBe(0);
  await button(page, 'From the top').click();
  await expectOnStage(page, songs[0].title);
  await next(page).click();
  await expect.poll(async () => (await storedEntries(page))[`stage:${set.id}`]).toContain('"value":1');
  await page.reload();
  await expectOnStage(page, 'Lost');

  await setStorage(page, 'full');
  await next(page).click();
  await expectOnStage(page, 'Waltz');
});

test('the beat is still in time after an hour', async ({ page }) => {
  const beatMs = 60_000 / 118;
  await page.clock.install();
  await openStage(page);
  const blink = page.getByRole('switch', { name: 'Blinking beat' });
  await blink.click();
  await page.clock.pauseAt(Date.now() + 60_000);
  await blink.press('Enter');
  await page.clock.runFor(100);
  const litLamps = () =>
    shown(page, 'beat-lamp').evaluateAll((lamps) =>
      lamps.flatMap(({ style }, beat) => (style.opacity === '1' ? beat : [])),
    );
  expect(await litLamps()).toEqual([0]);

  // 7,080 beats, which end a bar.
  await page.clock.fastForward(3_600_000 - 32);
  await page.clock.runFor(32);
  const seen = [];
  for (let halves = 0; halves < 6; halves++) {
    seen.push(await litLamps());
    await page.clock.runFor(Math.round(beatMs / 2));
  }
  expect(seen).toEqual([[0], [], [1], [], [2], []]);
});
