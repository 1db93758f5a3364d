import { button, expect, shown, shownText, test } from './support/app';
import { expectAccessible } from './support/axe';
import { catchPrinting, openedSheet, openWithSets, printedSheet, savedCsv } from './support/sets';
import { aChoice, aSet } from '../test/support/sets';
import { aSong } from '../test/support/songs';

const MARKUP = '<img src=x onerror=alert(1)> & Été';
const songs = [
  aSong({ title: MARKUP, chosenPattern: aChoice('Rock 10', 138), notes: '=1+1\n<b>Capo</b> 2' }),
  aSong({ title: 'Lost', chosenPattern: { ...aChoice('Rock 10', 99), name: 'Gone' } }),
];
const set = aSet('</title>Sat 3/4', songs);

test.use({ permissions: ['clipboard-read', 'clipboard-write'] });

test.beforeEach(async ({ page }) => {
  await catchPrinting(page);
  await openWithSets(page, songs, [set], `/set/${set.id}`);
  await button(page, 'Export').click();
  await openedSheet(page, 'Export');
});

test('the sheet is what gets printed, and the player’s words stay text in it and in the CSV', async ({
  page,
}) => {
  expect(await savedCsv(page)).toMatchObject([
    {
      Title: MARKUP,
      Pattern: 'Rock 10',
      MSB: '0',
      LSB: '18',
      PC: '9',
      'Pedal tempo': '138',
      Note: "'=1+1\n<b>Capo</b> 2",
    },
    { Title: 'Lost', LSB: '', Warning: 'Not on your pedal' },
  ]);
  await expect(shownText(page, 'The CSV file was saved')).toBeInViewport();
  const html = await printedSheet(page);
  await expectAccessible(page, 'export');

  const paper = await page.context().newPage();
  await paper.setContent(html);
  await expect(paper.locator('h1')).toHaveText(set.name);
  await expect(paper.locator('.title')).toHaveText([MARKUP, 'Lost']);
  await expect(paper.locator('.figure')).toHaveText(['19?', '10', '138', '–', '–', '99']);
  await expect(paper.locator('img, b')).toHaveCount(0);
});

test('MIDI commands are copied for a song or for the set', async ({ page }) => {
  const clipboard = () => expect.poll(() => page.evaluate(() => navigator.clipboard.readText()));
  await page.getByText('MIDI for OnSong').click();
  const sheet = await openedSheet(page, 'MIDI for OnSong');
  await expect(shown(page, 'midi-commands')).toHaveCount(1);
  await expectAccessible(page, 'commands');
  await button(page, `Copy the commands for “${MARKUP}”`).click();
  await clipboard().toBe('MIDI: PC0.18:9@0, CC106:1@0, CC107:10@0');
  await button(sheet, 'Close').click();

  await page.getByText('MIDI for OpenSong').click();
  await button(page, 'Copy the whole set').click();
  await clipboard().toContain(
    '\n0xB0 0x00 0x00\n0xB0 0x20 0x12\n0xC0 0x09\n0xB0 0x6A 0x01\n0xB0 0x6B 0x0A\n\n2. Lost',
  );
});
