import type { Page } from '@playwright/test';

import { keyField, openWithKey, test } from './support/ai';
import { button, expect, openApp, openTab, pickWith, radio, shown, shownText } from './support/app';
import { expectAccessible } from './support/axe';
import { chooseBackupFolder, holdDecoder, setFolderPresent, setStorage } from './support/device';
import { rawFile, songFile } from '../test/support/audio-files';
import { cardFiles, textBytes, writeCard } from '../test/support/card';
import { anAiResult, aSong } from '../test/support/songs';

// Tall, so that a list draws all its rows and axe sees the colours of each.
test.use({ viewport: { width: 390, height: 1800 } });

async function expectAccessibleDialog(page: Page, state: string) {
  await expect(page.getByRole('dialog')).toBeVisible();
  await expectAccessible(page, state);
  await page.keyboard.press('Escape');
  await expect(page.getByRole('dialog')).toHaveCount(0);
}

const doubted = aSong({
  title: 'Opener',
  bpmConfidence: 40,
  tempoDrift: { minBpm: 112, maxBpm: 127 },
  correction: { feel: 'swing' },
  aiResult: anAiResult(),
});

test('Songs passes axe', async ({ page }) => {
  await openApp(page);
  await expectAccessible(page, 'empty');
  await openApp(page, [doubted, aSong({ title: 'Dropped' }), aSong({ bpm: 0 })]);
  await button(page, 'Delete “Dropped”').press('Enter');
  await expect(button(page, 'Undo')).toBeVisible();
  await expectAccessible(page, 'songs, a damaged one and an undo');
  await setStorage(page, 'full');
  await radio(page, 'Name A–Z').click();
  await page.getByRole('searchbox').fill('polka');
  await expect(shownText(page, 'No song matches')).toBeVisible();
  await expectAccessible(page, 'no match, and a failed write');
});

test('Analyze passes axe', async ({ page }) => {
  await openApp(page, [], '/analyze');
  await expectAccessible(page, 'idle');
  await pickWith(page, 'Analyze song', rawFile('notes.mp3', 'not audio'));
  await expect(shownText(page, 'Unsupported or unreadable file')).toBeVisible();
  await expectAccessible(page, 'error');
  await holdDecoder(page);
  await pickWith(page, 'Choose another file', songFile('Song.mp3'));
  await expect(page.getByRole('progressbar')).toBeVisible();
  await expectAccessible(page, 'running');
});

test('Result, its dialogs and Pattern pass axe', async ({ page }) => {
  await openApp(page, [doubted]);
  await openWithKey(page, 'Opener', 'sk-ant-mistyped');
  await page.getByLabel('Song title').fill('');
  await expectAccessible(page, 'doubts and an empty title');
  await button(page, 'Delete song').click();
  await expectAccessibleDialog(page, 'delete');
  await button(page, 'No').click();
  await expectAccessibleDialog(page, 'Rock’s number');
  await button(page, 'Re-analyze with AI').click();
  await shownText(page, 'Key rejected').evaluate((text) => text.scrollIntoView());
  await expectAccessible(page, 'AI advice and an error');
  await button(page, 'Show all 236').click();
  await expectAccessible(page, 'the whole list');
  await button(page, 'Show top 10').click();
  await shown(page, 'pattern-row').first().click();
  await expect(shown(page, 'msb')).toBeVisible();
  await expectAccessible(page, 'Pattern');
});

test('Pedal and its dialogs pass axe', async ({ page }) => {
  await openApp(page, [], '/pedal');
  await expectAccessible(page, 'bundled');
  const card = cardFiles([
    { name: 'Set', songs: [{ name: 'Good' }, { name: 'Broken', bytes: textBytes('junk') }] },
  ]);
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Import my card').click();
  await expectAccessible(page, 'importing');
  await (await chooser).setFiles(writeCard(card, test.info().outputPath('card')));
  await expect(shownText(page, 'Part of the card was imported')).toBeVisible();
  await shown(page, 'folder-row').click();
  const number = page.getByLabel('Folder number', { exact: true });
  await number.fill('0');
  await number.press('Enter');
  await expectAccessible(page, 'a wrong folder number');
  await number.fill('3');
  await number.press('Enter');
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expectAccessible(page, 'a card');
  for (const name of ['Reset folder numbers', 'Use the bundled catalog']) {
    await button(page, name).click();
    await expectAccessibleDialog(page, name);
  }
});

test('Settings, About and a dead link pass axe', async ({ page }) => {
  await openApp(page);
  await chooseBackupFolder(page);
  await setFolderPresent(page, false);
  await radio(page, 'Claude Opus 5.6').click();
  await keyField(page).fill('sk-ant-mistyped');
  await button(page, 'Test').click();
  await button(page, 'Restore from backup').click();
  await expect(page.getByRole('alert')).toHaveCount(2);
  await expect(shownText(page, 'Backup paused')).toBeVisible();
  await expectAccessible(page, 'Settings with errors');
  await openTab(page, 'Songs');
  await expectAccessible(page, 'Songs, after Settings');
  for (const path of ['/about', '/nowhere']) {
    await openApp(page, [], path);
    await expectAccessible(page, path);
  }
});

test('the keyboard reaches only the tab that shows', async ({ page }) => {
  await openApp(page, [doubted]);
  await openTab(page, 'Settings');
  await page.getByRole('tab', { name: 'Settings' }).focus();
  for (let presses = 0; presses < 6; presses++) {
    await page.keyboard.press('Tab');
    await expect(page.locator('[aria-hidden=true] :focus')).toHaveCount(0);
  }
});
