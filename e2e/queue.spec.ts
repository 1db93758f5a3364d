import { AxeBuilder } from '@axe-core/playwright';

import {
  button,
  expect,
  openApp,
  openTab,
  pickWith,
  shown,
  shownText,
  test,
  textsFromTop,
} from './support/app';
import { setStorage } from './support/device';
import { ffmpegFile, rawFile, songFile } from '../test/support/audio-files';

const song = (title: string, bpm: number) => songFile(`${title}.mp3`, { bpm, seconds: 15 });
const three = () => [song('Opener', 96), song('Ballad', 84), song('Closer', 132)];
const noise = () => ffmpegFile('Rubato.wav', ['-f', 'lavfi', '-i', 'anoisesrc=seed=1', '-t', '20']);
const SONG_READY = /pedal \d+$/;

/** Lets the browser decode so many files, and holds the next until the page is told to go on. */
const holdAfter = (page, count: number) =>
  page.evaluate((left) => {
    const decode = BaseAudioContext.prototype.decodeAudioData;
    const held = new Promise((resolve) => addEventListener('resume-decoding', resolve));
    BaseAudioContext.prototype.decodeAudioData = function (bytes) {
      return (left-- > 0 ? Promise.resolve() : held).then(() => decode.call(this, bytes));
    };
  }, count);
const resume = (page) => page.evaluate(() => dispatchEvent(new Event('resume-decoding')));

test.beforeEach(({ page }) => openApp(page));

test('each file shows its outcome, and the songs become a set in the order of the files', async ({
  page,
}) => {
  const [opener, ballad, closer] = three();
  await pickWith(page, 'Analyze song', [
    opener,
    rawFile('lyrics.mp3', 'Verse'),
    ballad,
    noise(),
    song('Again', 96),
    closer,
  ]);
  await expect(button(page, 'Put 3 songs in a set')).toBeVisible({ timeout: 60_000 });
  await expect(shown(page, 'queue-state')).toHaveText([
    ...[SONG_READY, 'Unsupported or unreadable file', SONG_READY, 'No steady beat found'],
    ...['Already in Songs as “Opener”', SONG_READY],
  ]);
  expect((await new AxeBuilder({ page }).setLegacyMode().analyze()).violations).toEqual([]);

  await page.getByRole('button', { name: /Ballad\.mp3/ }).click();
  await expect(page.getByLabel('Song title')).toHaveValue('Ballad');
  await button(page, 'Back').click();
  await page.getByRole('button', { name: /Rubato\.wav.*Tap the song in/ }).click();
  await expect(page.getByLabel('Song title')).toHaveValue('Rubato');
  await button(page, 'Back').click();

  await button(page, 'Put 3 songs in a set').click();
  await button(page, 'Create set').click();
  await expect(page).toHaveURL(/\/set\//);
  await expect.poll(() => textsFromTop(page, 'entry-title')).toEqual(['1. Opener', '2. Ballad', '3. Closer']);
});

test('the queue works on while the player browses', async ({ page }) => {
  await holdAfter(page, 1);
  await pickWith(page, 'Analyze song', three());
  await expect(shown(page, 'queue-state')).toHaveText([SONG_READY, 'Decoding', 'Waiting']);
  await button(page, 'Close').click();
  await expect(button(page, 'Queue: Analyzing 2 of 3')).toBeVisible();
  await openTab(page, 'Settings');
  await resume(page);
  await openTab(page, 'Songs');
  await expect(shown(page, 'song-row')).toHaveCount(3);
  await button(page, 'Queue: 3 of 3 ready').click();
  await button(page, 'Close').click();
  await expect(page.getByRole('button', { name: /^Queue/ })).toHaveCount(0);
});

test('Cancel keeps the finished songs and no other', async ({ page }) => {
  await holdAfter(page, 1);
  await pickWith(page, 'Analyze song', three());
  await expect(shown(page, 'queue-state')).toHaveText([SONG_READY, 'Decoding', 'Waiting']);
  await button(page, 'Cancel the rest').click();
  await resume(page);
  await expect(shown(page, 'queue-state')).toHaveText([SONG_READY, 'Cancelled', 'Cancelled']);
  await page.reload();
  await expect(shown(page, 'song-title')).toHaveText(['Opener']);
  await expect(shown(page, 'queue-row')).toHaveCount(0);
});

test('after a stop the finished songs are there, the rest are named, and picking all again doubles none', async ({
  page,
}) => {
  await holdAfter(page, 1);
  await pickWith(page, 'Analyze song', three());
  await expect(shown(page, 'queue-state')).toHaveText([SONG_READY, 'Decoding', 'Waiting']);
  await page.reload();
  await expect(shownText(page, 'The app was closed before it finished')).toBeVisible();
  await expect(shown(page, 'queue-name')).toHaveText(['Opener.mp3', 'Ballad.mp3', 'Closer.mp3']);
  await expect(shown(page, 'queue-state')).toHaveText([SONG_READY, 'Not analyzed', 'Not analyzed']);
  await pickWith(page, 'Choose files', three());
  await expect(button(page, 'Put 3 songs in a set')).toBeVisible({ timeout: 60_000 });
  await button(page, 'Close').click();
  await expect(shown(page, 'song-row')).toHaveCount(3);
});

test('with storage full it says so, and saves each song once there is room', async ({ page }) => {
  await setStorage(page, 'full');
  await pickWith(page, 'Analyze song', three());
  await expect(shownText(page, 'Some songs were not saved')).toBeVisible({ timeout: 60_000 });
  await setStorage(page, 'working');
  await button(page, 'Try again').dblclick();
  await expect(shown(page, 'queue-state')).toHaveText([SONG_READY, SONG_READY, SONG_READY], {
    timeout: 60_000,
  });
});

test('a long queue is back at the song that was opened from it', async ({ page }) => {
  const texts = Array.from({ length: 30 }, (_, index) => rawFile(`${index}.txt`, 'Verse'));
  await pickWith(page, 'Analyze song', [...texts, song('Closer', 132)]);
  await expect(button(page, 'Put 1 song in a set')).toBeVisible({ timeout: 60_000 });
  await shown(page, 'queue-row').first().hover();
  await page.mouse.wheel(0, 3000);
  const closer = page.getByRole('button', { name: /Closer\.mp3/ });
  await closer.click();
  await button(page, 'Back').click();
  await expect(closer).toBeInViewport();
});
