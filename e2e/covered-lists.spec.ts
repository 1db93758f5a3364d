// A list rests while another screen covers it. It must show what changed meanwhile.
import type { Page } from '@playwright/test';

import { button, expect, openApp, openTab, radio, shown, songRow, test } from './support/app';
import { playButton } from './support/listen';
import { aSong } from '../test/support/songs';

/** React loses track of a store only in a row that has been drawn again since it first showed. */
async function openWithRenamedSong(page: Page) {
  await openApp(page, [aSong({ title: 'Opener' })]);
  await songRow(page, 'Opener').click();
  await page.getByLabel('Song title').fill('Encore');
  await button(page, 'Back').click();
  await expect(songRow(page, 'Encore')).toContainText('Folder 19');
}

test('a song’s row shows the address that its pattern got meanwhile', async ({ page }) => {
  await openWithRenamedSong(page);
  await openTab(page, 'Pedal');
  await button(page, 'No').click();
  await page.getByLabel('Folder number', { exact: true }).fill('22');
  await button(page, 'Save').click();
  await openTab(page, 'Songs');
  await expect(songRow(page, 'Encore')).toContainText('Folder 22');
});

test('a song’s row shows the language that was chosen meanwhile', async ({ page }) => {
  await openWithRenamedSong(page);
  await openTab(page, 'Settings');
  await radio(page, 'Deutsch').click();
  await openTab(page, 'Songs');
  await expect(songRow(page, 'Encore')).toContainText(/Vorschlag.*Ordner 19/);
  await expect(button(page, 'Delete “Encore”')).toHaveCount(0);
});

test('a pattern’s row shows that its sound was stopped meanwhile', async ({ page }) => {
  const song = aSong();
  await openApp(page, [song], `/song/${song.id}`);
  await playButton(page).click();
  await expect(playButton(page)).toHaveAccessibleName(/^Stop/);
  await page.getByLabel('Song title').fill('Encore');
  await shown(page, 'pattern-row').first().click();
  await button(shown(page, 'player'), 'Stop').click();
  await button(page, 'Back').click();
  await expect(playButton(page)).toHaveAccessibleName(/^Play/);
});
