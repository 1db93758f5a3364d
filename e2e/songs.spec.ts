import {
  analyzeFile,
  button,
  expect,
  openApp,
  radio,
  shown,
  shownText,
  songRow,
  swipeLeft,
  test,
  textsFromTop,
} from './support/app';
import { songFile } from '../test/support/audio-files';
import { aSong, manySongs } from '../test/support/songs';

const threeSongs = () =>
  ['Amber', 'Été indien', 'Zug'].map((title, day) =>
    aSong({ title, createdAt: `2026-03-0${day + 1}T12:00:00.000Z` }),
  );
const titles = (page) => expect.poll(() => textsFromTop(page, 'song-title'));
const undoFor = (page, title: string) => button(page.getByRole('alert').filter({ hasText: title }), 'Undo');

test('acceptance 9: search shows only the match, and Name sorts from A to Z', async ({ page }) => {
  await openApp(page);
  for (const [index, title] of ['Été indien', 'amber road', 'Zug'].entries()) {
    await analyzeFile(page, songFile(`${title}.mp3`, { bpm: 100 + 10 * index }));
    await button(page, 'Back').click();
  }
  await titles(page).toEqual(['Zug', 'amber road', 'Été indien']);

  await page.getByRole('searchbox').pressSequentially('ETE');
  await titles(page).toEqual(['Été indien']);
  await button(page, 'Clear').click();
  await radio(page, 'Name A–Z').click();
  await titles(page).toEqual(['amber road', 'Été indien', 'Zug']);
  await page.reload();
  await titles(page).toEqual(['amber road', 'Été indien', 'Zug']);
});

test('a search without a match offers the way back', async ({ page }) => {
  await openApp(page, threeSongs());
  await page.getByRole('searchbox').pressSequentially('polka');
  await expect(page.getByRole('searchbox')).toHaveValue('polka');
  await button(page, 'Show all songs').click();
  await expect(shown(page, 'song-row')).toHaveCount(3);
});

test('a search does not hide the song that is then analyzed', async ({ page }) => {
  await openApp(page, [aSong({ title: 'Don’t Stop' }), aSong()]);
  await page.getByRole('searchbox').fill('dont');
  await titles(page).toEqual(['Don’t Stop']);
  await analyzeFile(page, songFile('Fresh.mp3'));
  await button(page, 'Back').click();
  await expect(songRow(page, 'Fresh')).toBeInViewport();
});

test('the list and the ranking keep their places after Back', async ({ page }) => {
  await openApp(page, manySongs(80));
  const scrollDown = async (testId: string, by: number) => {
    await shown(page, testId).first().hover();
    await page.mouse.wheel(0, by);
    await page.waitForTimeout(1000);
  };
  const textAtCentre = () =>
    page.evaluate(() => document.elementFromPoint(150, 400).closest('button').textContent);

  await scrollDown('song-row', 3000);
  const song = await textAtCentre();
  await page.mouse.click(150, 400);
  await button(page, 'Show all 236').click();
  await scrollDown('ranking', 2000);
  const pattern = await textAtCentre();
  await page.mouse.click(150, 400);
  await expect(shown(page, 'pedal-bpm')).toBeVisible();
  for (const text of [pattern, song]) {
    await page.goBack();
    await expect.poll(textAtCentre).toBe(text);
  }
});

test('acceptance 10: a song that is swiped away comes back with Undo', async ({ page }) => {
  await openApp(page);
  await analyzeFile(page, songFile('Kept.mp3'));
  await button(page, 'Back').click();

  await swipeLeft(page, songRow(page, 'Kept'));
  await expect(songRow(page, 'Kept')).toHaveCount(0);
  await button(page, 'Undo').click();
  await expect(songRow(page, 'Kept')).toBeInViewport({ ratio: 1 });
  await page.reload();
  await expect(songRow(page, 'Kept')).toBeVisible();
});

test('each of several deletes has its own Undo, and the others are purged', async ({ page }) => {
  await openApp(page, threeSongs());
  await swipeLeft(page, songRow(page, 'Zug'));
  await expect(undoFor(page, 'Zug')).toBeVisible();
  await swipeLeft(page, songRow(page, 'Amber'));
  await undoFor(page, 'Amber').click();
  await expect(undoFor(page, 'Zug')).toHaveCount(0);
  await songRow(page, 'Amber').click();
  await expect(page.getByLabel('Song title')).toHaveValue('Amber');
  await openApp(page);
  await titles(page).toEqual(['Été indien', 'Amber']);
});

test('a short swipe neither deletes nor opens the song', async ({ page }) => {
  await openApp(page, threeSongs());
  await songRow(page, 'Zug').hover();
  await page.mouse.down();
  await page.mouse.move(160, (await songRow(page, 'Zug').boundingBox()).y + 30, { steps: 20 });
  await page.mouse.up();
  await expect(songRow(page, 'Zug')).toBeInViewport({ ratio: 1 });
  await expect(page).toHaveURL('/');
  await expect(button(page, 'Undo')).toHaveCount(0);
});

test('a song can be deleted without a swipe', async ({ page }) => {
  await openApp(page, threeSongs());
  await button(page, 'Delete “Zug”').press('Enter');
  await expect(undoFor(page, 'Zug')).toBeVisible();
  await titles(page).toEqual(['Été indien', 'Amber']);
});

test('Result deletes only after a confirmation', async ({ page }) => {
  await openApp(page, threeSongs());
  await songRow(page, 'Amber').click();
  await button(page, 'Delete song').click();
  await button(page, 'Cancel').click();
  await button(page, 'Delete song').click();
  await button(page.getByRole('dialog'), 'Delete').click();
  await expect(page).toHaveURL('/');
  await titles(page).toEqual(['Zug', 'Été indien']);
});

test('a title is checked as it is typed, and saved on Enter or on leaving', async ({ page }) => {
  await openApp(page, [aSong({ title: 'Track 01' })]);
  await songRow(page, 'Track 01').click();
  const title = page.getByLabel('Song title');
  await title.fill('  ');
  await expect(shownText(page, 'Enter a title.')).toBeVisible();
  await title.fill('x'.repeat(121));
  await expect(shownText(page, 'Use at most 120 characters.')).toBeVisible();
  await title.fill('<b>Opener</b> 🎸');
  await title.press('Enter');
  await button(page, 'Back').click();
  await titles(page).toEqual(['<b>Opener</b> 🎸']);

  await songRow(page, 'Opener').click();
  await title.fill('Encore');
  await page.goBack();
  await titles(page).toEqual(['Encore']);
});

for (const [path, message] of [
  ['/song/unknown', 'Song not found'],
  ['/song/unknown/rock--rock-1', 'Song not found'],
  ['/nowhere', 'Page not found'],
]) {
  test(`${path} says "${message}" and leads to Songs`, async ({ page }) => {
    await openApp(page, threeSongs(), path);
    await expect(page.getByRole('heading', { name: message })).toBeVisible();
    await button(page, 'Go to Songs').click();
    await expect(shown(page, 'song-row')).toHaveCount(3);
  });
}
