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
import { expectAccessible } from './support/axe';
import { drawnRows, expectWholeCatalog } from './support/ranking';
import { closeSheet, openCorrections, pickStyle } from './support/result';
import { openedSheet } from './support/sets';
import { bundledCatalog } from '../src/core/catalog/catalog';
import { songFile } from '../test/support/audio-files';
import { cardFiles, writeCard } from '../test/support/card';
import { aDrumPart, aSongWithoutDrums } from '../test/support/rhythms';
import { aSong, ROCK_RHYTHM } from '../test/support/songs';

const slowSixEight = () =>
  aSong({
    bpm: 63,
    beatUnit: 'dottedQuarter',
    meter: 'ternary',
    timeSig: '6/8',
    alternativeTimeSig: '4/4',
    features: { ...ROCK_RHYTHM.features, kickAccents: '900000000000', snareAccents: '000000900000' },
  });

const firstRow = (page) =>
  shown(page, 'pattern-row').filter({ has: page.getByTestId('rank').getByText('1', { exact: true }) });

test('acceptance 3: "Show all" lists the whole bundled catalog by falling score', async ({ page }) => {
  await openApp(page);
  await analyzeFile(page, songFile('Whole List.mp3'));
  await expectWholeCatalog(page, bundledCatalog.patterns.length);

  await button(page, 'Show top 10').click();
  await expect(shown(page, 'bpm')).toBeInViewport();
  await expect(button(page, `Show all ${bundledCatalog.patterns.length}`)).toBeVisible();
});

test('the first pattern is in the upper half of the screen, whatever else is asked', async ({ page }) => {
  await openSong(page, aSong({ drumPart: aDrumPart() }));
  await expect(shown(page, 'folder-question')).toBeVisible();
  expect((await firstRow(page).boundingBox()).y).toBeLessThan(844 / 2);
  await expect(firstRow(page)).toContainText(/Folder \d+ · Song \d+/);
  await expect(shown(page, 'row-parts')).toContainText(/^Part \d/);
  await expect(shown(page, 'strength')).toBeInViewport();
});

test('the timeline shows the drums of the section that is tapped', async ({ page }) => {
  await openSong(page, aSong({ drumPart: aDrumPart() }));
  await expect(shown(page, 'section')).toHaveCount(5);
  await button(page, 'Beat B · 0:40–1:12').click();
  await expect(shown(page, 'lane')).toHaveText(['Ride', 'Snare', 'Kick']);
  await expect(shown(page, 'lane-kick').getByTestId('song-hit')).toHaveCount(7);
  await expectAccessible(page, 'a section');
  await button(page, 'Previous section').click();
  await expect(shown(page, 'lane-kick').getByTestId('song-hit')).toHaveCount(2);
  await button(page, 'Previous section').click();
  await expect(page.getByRole('img', { name: 'No drums' })).toBeVisible();
});

test('a song without drums shows its bass and strum, and an older one its bar', async ({ page }) => {
  await openSong(page, aSong(aSongWithoutDrums()));
  await button(page, 'No drums, soft · 0:00–3:00').click();
  await expect(shown(page, 'lane')).toHaveText(['Strum', 'Bass']);
  await openSong(page, aSong());
  await expect(shown(page, 'lane')).toHaveText(['Snare', 'Kick']);
  await expect(button(page, 'Analyze the file again')).toBeVisible();
});

test('a style narrows the list to its folder, numbered from 1, and stays in sight', async ({ page }) => {
  await openSong(page, aSong());
  await button(page, 'Style: All styles').click();
  await openedSheet(page, 'Style');
  await expectAccessible(page, 'the styles');
  await closeSheet(page);
  await pickStyle(page, 'Rock');
  const firstThree = async () =>
    (await drawnRows(page)).slice(0, 3).map(({ rank, folder }) => `${rank} ${folder}`);
  await expect.poll(firstThree).toEqual(['1 Rock', '2 Rock', '3 Rock']);

  await openCorrections(page);
  await radio(page, '3/4').click();
  await closeSheet(page);
  await expect(button(page, 'Style: Rock')).toBeInViewport({ ratio: 1 });
  await pickStyle(page, 'All styles');
  await expect.poll(firstThree).not.toEqual(['1 Rock', '2 Rock', '3 Rock']);
});

test('patterns are found by name or folder', async ({ page }) => {
  await openSong(page, aSong());
  const search = page.getByRole('searchbox', { name: 'Search patterns' });
  await search.pressSequentially('blues 4');
  await expect(shown(page, 'pattern-name')).toHaveText(['Blues 4- 6/8']);
  await expect(search).toBeFocused();
  await search.fill('zither');
  await expect(shownText(page, 'No pattern matches')).toBeInViewport();
  await expectAccessible(page, 'no match');
  await button(page, 'Show all patterns').click();
  await expect(firstRow(page)).toBeVisible();
});

test('the card’s own version of the song stands above the ranking', async ({ page }) => {
  await openApp(page, [aSong({ title: '03 - proud mary' })], '/pedal');
  const card = cardFiles([{ name: 'Mine', songs: [{ name: 'Rock 1' }, { name: 'Proud Mary- CCR' }] }]);
  await pickWith(page, 'Import my card', writeCard(card, test.info().outputPath('card')));
  await expect(shown(page, 'folder-row')).toContainText(['Mine']);
  await openTab(page, 'Songs');
  await songRow(page, 'Suggested: Proud Mary- CCR').click();
  const version = shown(page, 'card-version-row');
  await expect(version).toContainText('Folder 1 · Song 2');
  expect((await version.boundingBox()).y).toBeLessThan((await firstRow(page).boundingBox()).y);
  await expectAccessible(page, 'a card’s version');
});

test('the Pattern screen draws each part over the section that it is for', async ({ page }) => {
  const song = aSong({ drumPart: aDrumPart() });
  await openApp(page, [song], `/song/${song.id}/rock--rock-1`);
  await expect(shown(page, 'part-advice')).toContainText(/^Part \d/);
  await expect(shown(page, 'section-name')).toContainText('0:08–0:40');
  await expect(shown(page, 'lane-snare').getByTestId('pattern-hit').first()).toBeVisible();
  await button(page, 'Next section').click();
  await expect(shown(page, 'lane').first()).toHaveText('Ride');
  await radio(page, 'Part 2').click();
  await expect(radio(page, 'Part 2')).toBeChecked();
  await expectAccessible(page, 'Pattern');
});

test('Pattern gives the address, the pedal’s own count of a 6/8 tempo and the facts, also after a reload', async ({
  page,
}) => {
  await openSong(page, slowSixEight());
  await expect(shown(page, 'beat-unit')).toHaveText('BPM · dotted quarters');
  await pickStyle(page, 'Blues');
  await shown(page, 'pattern-row').filter({ hasText: 'Blues 4- 6/8' }).click();
  await expect(page.getByRole('heading', { name: 'Blues 4- 6/8' })).toBeVisible();
  await page.reload();

  for (const [figure, value] of Object.entries({
    'folder-number': 2,
    'song-number': 4,
    msb: 0,
    lsb: 1,
    pc: 3,
    'pedal-bpm': 95,
    CC106: 0,
    CC107: 95,
  })) {
    await expect(shown(page, figure)).toHaveText(String(value));
  }
  for (const text of ['count from 0', 'Tempo range', 'Eighth hi-hat', 'Why this pattern']) {
    await expect(shownText(page, text)).toBeVisible();
  }
  await expect(page.getByRole('img', { name: 'The pattern’s drums over the song’s' })).toBeVisible();
});

test('a link to a pattern that the catalog lacks says so', async ({ page }) => {
  const song = aSong();
  await openApp(page, [song], `/song/${song.id}/polka--polka-9`);
  await expect(page.getByRole('heading', { name: 'Pattern not found' })).toBeVisible();
});
