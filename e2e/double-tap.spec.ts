import type { Locator } from '@playwright/test';

import { keyField, test } from './support/ai';
import { button, expect, openApp, openSong, openTab, radio, shown, shownText, songRow } from './support/app';
import { storedSongs } from './support/device';
import { VALID_KEY } from '../test/support/ai-stand-in';
import { rawFile } from '../test/support/audio-files';
import { storedEntries } from '../test/support/browser-storage';
import { cardFiles, writeCard } from '../test/support/card';
import { backupText } from '../test/support/records';
import { aSong, manySongs } from '../test/support/songs';

/** At a finger's pace, so that the second tap meets whatever the first one brought up. */
async function tapTwice(control: Locator, position?: { x: number; y: number }) {
  const { mouse } = control.page();
  await control.click({ position });
  await control.page().waitForTimeout(150);
  await mouse.down({ clickCount: 2 });
  await mouse.up({ clickCount: 2 });
}

test('a song opens as it was, whichever control of its Result comes under the finger', async ({ page }) => {
  const songs = manySongs(4);
  await openApp(page, songs);
  for (const { title } of songs) {
    await tapTwice(songRow(page, title), { x: 320, y: 30 });
    await expect(page.getByLabel('Song title')).toHaveValue(title);
    await tapTwice(button(page, 'Back'));
  }
  expect(await storedSongs(page)).toEqual(expect.arrayContaining(songs));
});

test('each button of Result acts once', async ({ page }) => {
  const song = aSong({ bpm: 240, grooveConfidence: 40 });
  await openSong(page, song);
  await tapTwice(button(page, 'Correct'));
  await tapTwice(button(page, 'Half tempo'));
  await expect(shown(page, 'bpm')).toHaveText('120.0');
  await tapTwice(radio(page, 'Swung 8ths'));
  await tapTwice(button(page, 'Back to what was detected'));
  await expect(shown(page, 'bpm')).toHaveText('240.0');
  await tapTwice(button(page, 'Close'));
  await tapTwice(button(page, 'Sixteenth hi-hat'));
  await expect(shown(page, 'groove')).toHaveText('Sixteenth hi-hat');
  await tapTwice(button(page, 'Correct'));
  await tapTwice(button(page, 'Back to what was detected'));
  await tapTwice(button(page, 'Close'));
  await expect(shown(page, 'groove')).toHaveText('Eighth hi-hat');
  expect(Object.keys(await storedEntries(page))).toEqual([`analysis:${song.id}`]);

  await tapTwice(button(page, 'No'));
  await tapTwice(button(page.getByRole('dialog'), 'Cancel'));
  await tapTwice(button(page, 'Yes'));
  await tapTwice(button(page, 'Show all 236'));
  await tapTwice(button(page, 'Show top 10'));
  await expect(page).toHaveURL(`/song/${song.id}`);
  await tapTwice(shown(page, 'pattern-row').first());
  await tapTwice(button(page, 'Back'));
  await expect(page).toHaveURL(`/song/${song.id}`);
  expect(await storedSongs(page)).toMatchObject([{ correction: null }]);
});

test('Delete and Undo act once', async ({ page }) => {
  const songs = manySongs(8);
  await openApp(page, songs);
  await songRow(page, songs[7].title).click();
  await tapTwice(button(page, 'Delete song'));
  await tapTwice(button(page.getByRole('dialog'), 'Delete'));
  await tapTwice(button(page, 'Undo'));
  await expect(songRow(page, songs[7].title)).toBeVisible();
  await expect(page).toHaveURL('/');
  expect(await storedSongs(page)).toEqual(expect.arrayContaining(songs));
});

test('each button of Settings acts once, and the AI is billed once', async ({ page, ai }) => {
  await openApp(page, [], '/settings');
  await keyField(page).fill(VALID_KEY);
  await tapTwice(button(page, 'Save'));
  await tapTwice(button(page, 'Test'));
  await expect(shownText(page, 'The key works')).toBeVisible();
  const toggle = page.getByRole('switch');
  await tapTwice(toggle);
  await expect(toggle).not.toBeChecked();

  const choosers = [];
  page.on('filechooser', (chooser) => choosers.push(chooser));
  await tapTwice(button(page, 'Restore from a file'));
  await expect.poll(() => choosers.length).toBe(1);
  await choosers[0].setFiles(rawFile('backup.json', backupText([aSong({ title: 'Opener' })])));
  await expect(shownText(page, 'Songs added: 1.')).toBeVisible();
  await tapTwice(page.getByRole('link', { name: 'About' }));
  await button(page, 'Back').click();

  await openTab(page, 'Songs');
  await songRow(page, 'Opener').click();
  await tapTwice(button(page, 'Analyze with AI'));
  await expect(shown(page, 'ai-done')).toBeVisible();
  expect(ai.requests.map(({ url }) => url)).toEqual(['/v1/models', '/v1/messages']);
});

test('each button of Pedal acts once', async ({ page }) => {
  await openApp(page, [], '/pedal');
  const dialog = page.getByRole('dialog');
  await tapTwice(shown(page, 'folder-row').first());
  await page.getByLabel('Folder number', { exact: true }).fill('3');
  await tapTwice(button(dialog, 'Save'));
  await expect(dialog).toHaveCount(0);
  await tapTwice(button(page, 'Reset folder numbers'));
  await tapTwice(button(dialog, 'Reset'));
  await expect(dialog).toHaveCount(0);

  const chooser = page.waitForEvent('filechooser');
  await tapTwice(button(page, 'Import my card'), { x: 100, y: 40 });
  const card = cardFiles([{ name: 'Set', songs: [{ name: 'One' }] }]);
  await (await chooser).setFiles(writeCard(card, test.info().outputPath('card')));
  await expect(shownText(page, 'Card imported')).toBeVisible();
  await tapTwice(button(page, 'Use the bundled catalog'));
  await tapTwice(button(dialog, 'Forget card'));
  await expect(shown(page, 'catalog-size')).toContainText('236 patterns');
  await expect(dialog).toHaveCount(0);
});
