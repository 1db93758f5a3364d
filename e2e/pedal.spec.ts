import { mkdtempSync } from 'node:fs';

import {
  analyzeFile,
  button,
  expect,
  openApp,
  openSong,
  openTab,
  pickWith,
  radio,
  shown,
  shownText,
  test,
} from './support/app';
import { expectWholeCatalog } from './support/ranking';
import { songFile } from '../test/support/audio-files';
import { cardFiles, cardOfSize, textBytes, writeCard } from '../test/support/card';
import { aSong } from '../test/support/songs';

const QUESTION = 'Is Rock folder 19 on your pedal?';
const BUNDLED = '236 patterns · 26 folders';

const folderRow = (page, name: string) =>
  shown(page, 'folder-row').filter({ has: page.getByText(name, { exact: true }) });
const listedNumber = (page, name: string) => folderRow(page, name).last().getByTestId('folder-number');
async function expectRockLsb(page, song, lsb: number) {
  await openApp(page, [], `/song/${song.id}/rock--rock-1`);
  await expect(page.getByRole('main').last()).toContainText(new RegExp(`LSB\\s*${lsb}(?!\\d)`));
}
const importCard = (page, files) =>
  pickWith(page, 'Import my card', writeCard(files, mkdtempSync(test.info().outputPath('card'))));

async function setNumber(page, text: string) {
  await page.getByLabel('Folder number', { exact: true }).fill(text);
  await button(page.getByRole('dialog'), 'Save').click();
}

test('an untouched pedal is settled in two questions, for good', async ({ page }) => {
  await openSong(page, aSong());
  await expect(shownText(page, QUESTION)).toBeVisible();
  await button(page, 'Yes').click();
  await expect(shownText(page, '25 folder numbers are not confirmed yet.')).toBeVisible();
  await button(page, 'Check').click();
  await button(page, 'All match').click();
  await expect(shown(page, 'folder-question')).toHaveCount(0);
  await page.reload();
  await expect(shown(page, 'pattern-row').first()).toBeVisible();
  await expect(shown(page, 'folder-question')).toHaveCount(0);
});

test('Rock at 22 moves the folders before it too, and the list takes a correction', async ({ page }) => {
  const song = aSong();
  await openSong(page, song);
  await button(page, 'No').click();
  await setNumber(page, '22');
  await button(page, 'Check').click();
  await expect(listedNumber(page, 'Pop')).toHaveText('19');
  await folderRow(page, 'Autopilot Samples').click();
  await button(page, 'All match').click();
  await expect(page.getByRole('dialog').getByRole('alert')).toContainText('Save the open folder');
  await button(page, 'Not on my pedal').click();
  await expect(listedNumber(page, 'Test Beats')).toHaveText('28');
  await button(page, 'All match').click();
  await expect(shown(page, 'folder-question')).toHaveCount(0);
  await expectRockLsb(page, song, 21);
});

test('Rock at 18 names R&B as displaced, and asks for it', async ({ page }) => {
  await openApp(page, [], '/pedal');
  await button(page, 'No').click();
  await setNumber(page, '18');
  await expect(shown(page, 'folder-question')).toContainText('Rock is now folder 18. Which number is R&B?');
  await button(page, 'Answer').click();
  await expect(page.getByLabel('Folder number', { exact: true })).toHaveValue('');
  await button(page, 'Not on my pedal').click();
  await expect(shown(page, 'catalog-size')).toHaveText('226 patterns · 25 folders');
});

test('a folder number is checked, shifts the folders after it, reaches saved songs and can be reset', async ({
  page,
}) => {
  const song = aSong();
  await openApp(page, [song], '/pedal');
  await folderRow(page, 'Blues').click();
  for (const wrong of ['', '0', '2.5', 'two', '10000']) {
    await setNumber(page, wrong);
    await expect(page.getByRole('dialog').getByRole('alert')).toHaveText(
      'Enter a whole number from 1 to 9,999.',
    );
  }
  await setNumber(page, '129');
  await expect(folderRow(page, 'Blues')).toContainText('MSB 1 · LSB 0');
  await expect(listedNumber(page, 'Brazilian')).toHaveText('130');
  await expect(listedNumber(page, 'Ballad-mini')).toHaveText('1');
  await expectRockLsb(page, song, 17);

  await openApp(page, [], '/pedal');
  await button(page, 'Reset folder numbers').click();
  await button(page, 'Reset').click();
  await expect(listedNumber(page, 'Blues')).toHaveText('2');
});

test('the MIDI channel is chosen from sixteen, and outlasts a restart', async ({ page }) => {
  await openApp(page, [], '/pedal');
  await shown(page, 'midi-channel').click();
  await expect(page.getByRole('dialog').getByRole('radio')).toHaveCount(16);
  await radio(page, '16').click();
  await expect(shown(page, 'midi-channel')).toHaveText('16');
  await page.reload();
  await expect(shown(page, 'midi-channel')).toHaveText('16');
});

test('acceptance 3, to the letter: with a 267-song card, "Show all 267" lists 267 rows by falling score', async ({
  page,
}) => {
  await openApp(page, [], '/pedal');
  await importCard(page, cardOfSize(267));
  await expect(shown(page, 'catalog-size')).toContainText('267 patterns');
  await openTab(page, 'Songs');
  await analyzeFile(page, songFile('Whole List.mp3'));
  await expectWholeCatalog(page, 267);
});

test('a card gives saved songs its addresses, outlasts a restart, and can be left again', async ({
  page,
}) => {
  const song = aSong();
  await openApp(page, [song], '/pedal');
  await importCard(page, cardOfSize(240));
  await expect(shownText(page, 'Card imported')).toBeVisible();

  await expectRockLsb(page, song, 20);
  await expect(shown(page, 'folder-question')).toHaveCount(0);

  await openApp(page, [], '/pedal');
  await button(page, 'Use the bundled catalog').click();
  await button(page, 'Forget card').click();
  await expect(shown(page, 'catalog-size')).toHaveText(BUNDLED);
});

test('a broken card is named for what it is, and replaces a good one only when told to', async ({ page }) => {
  const broken = cardFiles([
    { name: 'Set', songs: [{ name: 'Good' }, { name: 'Broken', bytes: textBytes('junk') }] },
  ]);
  await openApp(page, [], '/pedal');
  await importCard(page, cardOfSize(240));
  await expect(shownText(page, 'Card imported')).toBeVisible();

  await importCard(page, broken);
  await expect(page.getByRole('dialog')).toContainText('1 song file could not be readBroken (Set)');
  await button(page, 'Cancel').click();
  await expect(shown(page, 'catalog-size')).toContainText('240 patterns');

  await importCard(page, broken);
  await button(page, 'Use this card').click();
  await expect(shownText(page, 'Part of the card was imported')).toBeVisible();
  await expect(shown(page, 'catalog-size')).toContainText('2 patterns');

  await openTab(page, 'Settings');
  await radio(page, 'Deutsch').click();
  await openTab(page, 'Pedal');
  await expect(shownText(page, 'Ein Teil der Karte wurde importiert')).toBeVisible();
});

for (const [name, files, message] of [
  ['a wrong folder', new Map([['20240501/stage.jpg', textBytes('jpeg')]]), 'This is not a BeatBuddy card'],
  [
    'a damaged index',
    cardOfSize(240).set('SONGS/config.csv', textBytes('\0\0\x01junk')),
    'The card’s index is damaged',
  ],
] as const) {
  test(`${name} is named and changes nothing`, async ({ page }) => {
    await openApp(page, [], '/pedal');
    await importCard(page, files);
    await expect(page.getByRole('alert')).toContainText(message);
    await expect(shown(page, 'catalog-size')).toHaveText(BUNDLED);
  });
}

test('an import shows its progress, and Cancel changes nothing', async ({ page }) => {
  await openApp(page, [], '/pedal');
  // A slow card reader.
  await page.evaluate(() => {
    const read = Blob.prototype.arrayBuffer;
    Blob.prototype.arrayBuffer = function () {
      const delay = /\.bbs$/i.test(this.name) ? 500 : 0;
      return new Promise((resolve) => setTimeout(resolve, delay)).then(() => read.call(this));
    };
  });
  await importCard(page, cardOfSize(600));
  await expect(shownText(page, /^\d+ of 600 songs$/)).toBeVisible();
  await button(page, 'Cancel').click();
  await expect(button(page, 'Import my card')).toBeVisible();
  await page.reload();
  await expect(shown(page, 'catalog-size')).toHaveText(BUNDLED);
});
