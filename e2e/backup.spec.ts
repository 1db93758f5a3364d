import { keyField, saveKey, test } from './support/ai';
import {
  analyzeFile,
  button,
  expect,
  openApp,
  openTab,
  pickWith,
  radio,
  shown,
  shownText,
  songRow,
  textsFromTop,
} from './support/app';
import { backedUpTitles, backupFiles, chooseBackupFolder, setFolderPresent } from './support/device';
import { VALID_KEY } from '../test/support/ai-stand-in';
import { rawFile, songFile } from '../test/support/audio-files';
import { storedEntries } from '../test/support/browser-storage';
import { cardFiles, writeCard } from '../test/support/card';
import { backupText } from '../test/support/records';
import { aSong } from '../test/support/songs';

const opener = aSong({ title: 'Opener' });
const restoreFile = (page, text: string) =>
  pickWith(page, 'Restore from a file', rawFile('backup.json', text));

test('acceptance 11: a second device restores the song from the backup, and not the key', async ({
  page,
  browser,
  ai,
}) => {
  await openApp(page, [], '/pedal');
  const card = cardFiles(['My Set', 'Rock'].map((name) => ({ name, songs: [{ name: `${name} 1` }] })));
  await pickWith(page, 'Import my card', writeCard(card, test.info().outputPath('card')));
  await expect(shownText(page, 'Card imported')).toBeVisible();
  await chooseBackupFolder(page);
  await expect(page.getByRole('switch', { name: 'Automatic backup' })).toBeChecked();
  await saveKey(page);
  await analyzeFile(page, songFile('Travels.mp3'));
  await button(page, 'Analyze with AI').click();
  await expect(shown(page, 'ai-done')).toBeVisible();
  const badges = await textsFromTop(page, 'midi-badge');
  await expect
    .poll(async () => Object.values(await backupFiles(page)))
    .toEqual([expect.stringContaining('Heartland rock')]);
  const drive = await backupFiles(page);
  expect(JSON.stringify([drive, await page.context().storageState({ indexedDB: false })])).not.toContain(
    VALID_KEY,
  );
  expect(JSON.stringify(await storedEntries(page))).not.toContain(VALID_KEY);

  // A profile of its own, which shares nothing with the first but the files of the drive.
  const profile = await browser.newContext();
  await ai.serve(profile);
  const second = await profile.newPage();
  await openApp(second);
  await expect(shownText(second, 'No songs yet.')).toBeVisible();
  await chooseBackupFolder(second, drive);
  await button(second, 'Restore from backup').click();
  await expect(shownText(second, 'Songs added: 1. Updated: 0.')).toBeVisible();
  await expect(keyField(second)).toHaveAttribute('placeholder', 'Paste your key');
  await expect(button(second, 'Test')).toBeDisabled();

  await openTab(second, 'Songs');
  await songRow(second, 'Travels').click();
  await expect(shown(second, 'ai-genre')).toHaveText('Heartland rock');
  await expect.poll(() => textsFromTop(second, 'midi-badge')).toEqual(badges);
  await expect(second.getByRole('link', { name: 'Re-analyze with AI' })).toBeVisible();
  await profile.close();
});

test('a folder that is gone shows "Backup paused", and the backup resumes by itself', async ({ page }) => {
  await page.clock.install();
  await openApp(page, [opener]);
  await chooseBackupFolder(page);
  await expect(shownText(page, /^Last backup: /)).toBeVisible();
  await setFolderPresent(page, false);
  await openTab(page, 'Songs');
  await radio(page, 'Name A–Z').click();
  const paused = page.getByText('Backup paused');
  await expect(paused).toHaveCount(2);

  await openTab(page, 'Settings');
  await button(page, 'Restore from backup').click();
  const unreachable = shownText(page, 'The backup cannot be reached.');
  await expect(unreachable).toBeVisible();

  await setFolderPresent(page, true);
  await page.clock.fastForward(10_000);
  await expect(unreachable).toHaveCount(0);
  await openTab(page, 'Songs');
  await expect(paused).toHaveCount(0);
  await backedUpTitles(page).toEqual([['Opener']]);
});

test('nothing is written while the backup is off, and a purged song leaves the next one', async ({
  page,
}) => {
  await page.clock.install();
  await openApp(page, [opener, aSong({ title: 'Dropped' })]);
  await chooseBackupFolder(page);
  const toggle = page.getByRole('switch', { name: 'Automatic backup' });
  await toggle.click();
  await expect(toggle).not.toBeChecked();
  await openTab(page, 'Songs');
  await button(page, 'Delete “Dropped”').press('Enter');
  await expect(songRow(page, 'Dropped')).toHaveCount(0);
  await page.clock.fastForward(5000);
  await expect(button(page, 'Undo')).toHaveCount(0);
  await page.clock.fastForward(5000);
  await openTab(page, 'Settings');
  await backedUpTitles(page).toEqual([['Dropped', 'Opener']]);
  await expect(shownText(page, 'Nothing is written here while backup is off.')).toBeVisible();
  await toggle.click();
  await backedUpTitles(page).toEqual([['Opener']]);
});

test('a restore from a file adds songs, and keeps the newer of two copies', async ({ page }) => {
  const encore = aSong({ title: 'Encore' });
  await openApp(page, [opener, encore], '/settings');
  await restoreFile(
    page,
    backupText([
      { ...opener, title: 'Opener, older', updatedAt: '2026-01-01T00:00:00.000Z' },
      { ...encore, title: 'Encore, newer', updatedAt: '2026-06-01T00:00:00.000Z' },
      aSong({ title: 'Added' }),
    ]),
  );
  await expect(shownText(page, 'Songs added: 1. Updated: 1.')).toBeVisible();
  await openApp(page);
  await radio(page, 'Name A–Z').click();
  await expect.poll(() => textsFromTop(page, 'song-title')).toEqual(['Added', 'Encore, newer', 'Opener']);
});

test('a backup that is missing, damaged, foreign or newer is named and changes nothing', async ({ page }) => {
  await openApp(page, [opener], '/settings');
  const before = await storedEntries(page);
  const expectRefusal = (message: string) =>
    expect(page.getByRole('alert')).toContainText(`${message}Nothing was changed.`);

  await button(page, 'Restore from backup').click();
  await expectRefusal('Choose the backup folder first.');
  const good = backupText([aSong({ id: '6f1d1c1e-8a52-4c0b-9d5e-3b1f6f0c7a11' })]);
  for (const [text, message] of [
    [good.slice(0, -40), 'The backup file is damaged.'],
    ['{"app":"setlists","songs":[]}', 'This file is not a backup of this app.'],
    [good.replace('"format":2', '"format":3'), 'The backup is from a newer version. Update the app first.'],
  ]) {
    await restoreFile(page, text);
    await expectRefusal(message);
  }
  expect(await storedEntries(page)).toEqual(before);
});
