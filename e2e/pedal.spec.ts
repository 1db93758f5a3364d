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
  songRow,
  test,
} from './support/app';
import { drawnRows, expectWholeCatalog } from './support/ranking';
import { songFile } from '../test/support/audio-files';
import { cardFiles, cardOfSize, textBytes, writeCard } from '../test/support/card';
import { aSong } from '../test/support/songs';

const QUESTION = 'Is Rock folder 19 on your pedal?';
const BUNDLED = '236 patterns · 26 folders';

const folderRow = (page, name: string) =>
  shown(page, 'folder-row').filter({ has: page.getByText(name, { exact: true }) });
const rockOneBadge = (page) =>
  expect.poll(async () => (await drawnRows(page)).find(({ name }) => name === 'Rock 1')?.badge);
const importCard = (page, files) =>
  pickWith(page, 'Import my card', writeCard(files, test.info().outputPath('card')));

async function setNumber(page, text: string) {
  await page.getByLabel('Folder number', { exact: true }).fill(text);
  await button(page.getByRole('dialog'), 'Save').click();
}

test('the Rock question is asked once', async ({ page }) => {
  await openSong(page, aSong());
  await expect(shownText(page, QUESTION)).toBeVisible();
  await button(page, 'Yes').click();
  await expect(shownText(page, QUESTION)).toHaveCount(0);
  await page.reload();
  await rockOneBadge(page).toBe('MSB 0 · LSB 18 · PC 0');
  await expect(shownText(page, QUESTION)).toHaveCount(0);
});

test('answering No takes the pedal’s number and moves the addresses', async ({ page }) => {
  await openSong(page, aSong());
  await button(page, 'No').click();
  await setNumber(page, '22');
  await rockOneBadge(page).toBe('MSB 0 · LSB 21 · PC 0');
  await expect(shownText(page, /Is Rock folder/)).toHaveCount(0);
});

test('a folder number is checked, shifts the folders after it, reaches saved songs and can be reset', async ({
  page,
}) => {
  await openApp(page, [aSong({ title: 'Opener' })], '/pedal');
  await folderRow(page, 'Blues').click();
  for (const wrong of ['', '0', '2.5', 'two', '10000']) {
    await setNumber(page, wrong);
    await expect(page.getByRole('dialog').getByRole('alert')).toHaveText(
      'Enter a whole number from 1 to 9,999.',
    );
  }
  await setNumber(page, '129');
  await expect(folderRow(page, 'Blues')).toContainText('MSB 1 · LSB 0');
  await expect(folderRow(page, 'Brazilian').getByTestId('folder-number')).toHaveText('130');
  await expect(folderRow(page, 'Ballad-mini').getByTestId('folder-number')).toHaveText('1');

  await openApp(page);
  await songRow(page, 'Opener').click();
  await rockOneBadge(page).toBe('MSB 1 · LSB 17 · PC 0');

  await openApp(page, [], '/pedal');
  await button(page, 'Reset folder numbers').click();
  await button(page, 'Reset').click();
  await expect(folderRow(page, 'Blues').getByTestId('folder-number')).toHaveText('2');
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

  await openApp(page, [], `/song/${song.id}`);
  await radio(page, 'Rock').click();
  await rockOneBadge(page).toBe('MSB 0 · LSB 20 · PC 0');
  await expect(shownText(page, /Is Rock folder/)).toHaveCount(0);

  await button(page, 'Back').click();
  await openTab(page, 'Pedal');
  await button(page, 'Use the bundled catalog').click();
  await button(page, 'Forget card').click();
  await expect(shown(page, 'catalog-size')).toHaveText(BUNDLED);
});

test('a song file that cannot be read is counted, and keeps its name and address', async ({ page }) => {
  await openApp(page, [aSong({ title: 'Opener' })], '/pedal');
  await importCard(
    page,
    cardFiles([{ name: 'Set', songs: [{ name: 'Good' }, { name: 'Broken', bytes: textBytes('junk') }] }]),
  );
  await expect(shownText(page, '1 song file could not be read')).toBeVisible();
  await openTab(page, 'Songs');
  await songRow(page, 'Opener').click();
  await shown(page, 'pattern-row').filter({ hasText: 'Broken' }).click();
  await expect(shownText(page, 'Folder 1 · Song 2')).toBeVisible();
});

for (const [name, files, message] of [
  ['a wrong folder', new Map([['Photos/stage.jpg', textBytes('jpeg')]]), 'This is not a BeatBuddy card'],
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
