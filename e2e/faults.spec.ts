import { openWithKey, test } from './support/ai';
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
} from './support/app';
import {
  backedUpTitles,
  chooseBackupFolder,
  holdDecoder,
  setStorage,
  storedSongs,
  writeBegun,
} from './support/device';
import { rawFile, songFile } from '../test/support/audio-files';
import { storedEntries } from '../test/support/browser-storage';
import { cardFiles, writeCard } from '../test/support/card';
import { backupText } from '../test/support/records';
import { aSong, manySongs } from '../test/support/songs';

const opener = aSong({ title: 'Opener' });

test.describe('the app is stopped', () => {
  for (const [when, hold, reached] of [
    ['an analysis', holdDecoder, (page) => page.getByRole('progressbar').waitFor()],
    ['a save', (page) => setStorage(page, 'held'), writeBegun],
  ] as const) {
    test(`during ${when}: the saved songs are whole, and the file can be analyzed again`, async ({
      page,
    }) => {
      await openApp(page, [opener]);
      await hold(page);
      await pickWith(page, 'Analyze song', songFile('Second.mp3'));
      await reached(page);
      await page.reload();

      await expect(page.getByRole('heading', { name: 'Choose a song' })).toBeVisible();
      expect(await storedSongs(page)).toEqual([opener]);
      await analyzeFile(page, songFile('Second.mp3'));
      await button(page, 'Back').click();
      await expect(shown(page, 'song-row')).toHaveCount(2);
    });
  }

  test('during an undo window: that song goes, and no other', async ({ page }) => {
    await openApp(page, [opener, aSong({ title: 'Dropped' })]);
    await button(page, 'Delete “Dropped”').press('Enter');
    await expect(button(page, 'Undo')).toBeVisible();
    await page.reload();
    await expect(shown(page, 'song-title')).toHaveText(['Opener']);
    await expect(button(page, 'Undo')).toHaveCount(0);
    expect(JSON.stringify(await storedSongs(page))).not.toContain('Dropped');
  });

  test('during an AI call: nothing stays pending, and it can be asked again', async ({ page, ai }) => {
    await openApp(page, [opener]);
    await openWithKey(page, 'Opener');
    ai.next('hang');
    await button(page, 'Analyze with AI').click();
    await expect.poll(() => ai.requests.length).toBe(1);
    await openApp(page);

    expect(await storedSongs(page)).toEqual([opener]);
    await openWithKey(page, 'Opener');
    await button(page, 'Analyze with AI').click();
    await expect(shown(page, 'ai-done')).toBeVisible();
  });

  test('during a backup: the last good file stays, and the next start finishes the job', async ({ page }) => {
    await openApp(page, [opener]);
    await chooseBackupFolder(page);
    await backedUpTitles(page).toEqual([['Opener']]);
    await page.evaluate(() => {
      const { write } = FileSystemWritableFileStream.prototype;
      FileSystemWritableFileStream.prototype.write = async function (text) {
        await write.call(this, text.slice(0, 200));
        await this.close();
        window.writeBegun = true;
        await new Promise(() => undefined);
      };
    });
    await openTab(page, 'Songs');
    await analyzeFile(page, songFile('Second.mp3'));
    await writeBegun(page);
    await backedUpTitles(page).toContainEqual(['Opener']);
    await page.reload();
    await backedUpTitles(page).toEqual([['Opener', 'Second']]);
  });

  test('after it left the screen with a title half typed: the title is kept', async ({ page }) => {
    await openSong(page, opener);
    await page.getByLabel('Song title').fill('Opener in G');
    await page.evaluate(() => {
      Object.defineProperty(document, 'visibilityState', { value: 'hidden' });
      document.dispatchEvent(new Event('visibilitychange'));
    });
    await expect.poll(() => storedSongs(page)).toMatchObject([{ title: 'Opener in G' }]);
  });
});

test.describe('storage is full', () => {
  test('a new analysis says so, and is saved once there is room', async ({ page }) => {
    await openApp(page, [opener]);
    await setStorage(page, 'full');
    await pickWith(page, 'Analyze song', songFile('Second.mp3'));
    await expect(page.getByRole('heading', { name: 'Could not save the analysis' })).toBeVisible();
    await setStorage(page, 'working');
    await button(page, 'Try again').dblclick();
    await expect(page.getByLabel('Song title')).toHaveValue('Second');
    expect((await storedSongs(page)).map(({ correction }) => correction)).toEqual([null, null]);
  });

  test('every other change says so and is not shown as made, and a typed title stays', async ({ page }) => {
    await openApp(page, [opener], '/pedal');
    const before = await storedEntries(page);
    await setStorage(page, 'full');
    const expectToast = async () => {
      await button(page.getByRole('alert').filter({ hasText: 'Could not save the change' }), 'OK').click();
      await expect(button(page, 'OK')).toHaveCount(0);
    };

    const card = cardFiles([{ name: 'Set', songs: [{ name: 'One' }] }]);
    await pickWith(page, 'Import my card', writeCard(card, test.info().outputPath('card')));
    await expect(shownText(page, 'Could not save the card')).toBeVisible();
    await shown(page, 'folder-row').first().click();
    await page.getByLabel('Folder number', { exact: true }).fill('40');
    await button(page.getByRole('dialog'), 'Save').click();
    await expect(page.getByRole('dialog')).toContainText('Could not save the change');
    await button(page, 'Cancel').click();

    await openTab(page, 'Settings');
    await radio(page, 'Deutsch').click();
    await expectToast();
    await pickWith(page, 'Restore from a file', rawFile('backup.json', backupText([aSong()])));
    await expect(shownText(page, 'Could not save the restored songs')).toBeVisible();

    await openTab(page, 'Songs');
    await button(page, 'Delete “Opener”').press('Enter');
    await expectToast();
    await openWithKey(page, 'Opener');
    await button(page, 'Correct').click();
    await button(page, 'Half tempo').click();
    await button(page, 'Close').click();
    await expectToast();
    await expect(shown(page, 'bpm')).toHaveText('120.0');
    await button(page, 'Analyze with AI').click();
    await expect(shown(page, 'ai-none')).toContainText('Could not save the AI’s answer');
    await page.getByLabel('Song title').fill('Opener in G');
    await page.getByLabel('Song title').press('Enter');
    await expectToast();
    expect(await storedEntries(page)).toEqual(before);

    await setStorage(page, 'working');
    await button(page, 'Back').click();
    await expect(shown(page, 'song-title')).toHaveText(['Opener in G']);
  });
});

test('typing fast in the search while the list scrolls breaks nothing on a slow device', async ({ page }) => {
  await openApp(page, manySongs(200));
  const browser = await page.context().newCDPSession(page);
  await browser.send('Emulation.setCPUThrottlingRate', { rate: 3 });
  await page.getByRole('searchbox').evaluate(async (field) => {
    const list = [...document.querySelectorAll('div')].find(
      (element) => getComputedStyle(element).overflowY === 'auto',
    );
    for (let step = 0; step < 40; step++) {
      field.select();
      document.execCommand('insertText', false, ['e', 'polka', 'river 1', 'r', 'zug 6'][step % 5]);
      list.scrollTop = (step * 370) % 900;
      await new Promise((resolve) => setTimeout(resolve, (step * 13) % 40));
    }
  });
  await page.getByRole('searchbox').fill('zug 61');
  await expect(shown(page, 'song-title')).toHaveText(['Zug Zug 61']);
});
