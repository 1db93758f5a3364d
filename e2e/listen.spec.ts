import { saveKey, test } from './support/ai';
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
} from './support/app';
import { expectAccessible } from './support/axe';
import { backupFiles, backedUpTitles, chooseBackupFolder, setStorage, storedSongs } from './support/device';
import { cachedAudio, expectLoops, mixPeak, openAnalyzed, playButton } from './support/listen';
import { peakOf } from '../src/core/preview/samples';
import { ffmpegFile, songFile } from '../test/support/audio-files';
import { isSounding, loopCounts, record, wireRecorder } from '../test/support/browser-sound';
import { strokeTimes } from '../test/support/onsets';
import { aTappedSong } from '../test/support/songs';

const plain = () => songFile('Harbour Lights.mp3');
const verseAndChorus = () =>
  ffmpegFile('Two Beats.mp3', [
    ...['-i', songFile('verse.wav', { seconds: 32 })],
    ...['-i', songFile('chorus.wav', { seconds: 32, kick: '9009009000900090', hats: '9777' })],
    ...['-filter_complex', 'concat=n=2:v=0:a=1'],
  ]);

const player = (page) => shown(page, 'player');
const expectSilence = async (page) => {
  await expect.poll(() => isSounding(page)).toBe(false);
  await expect(player(page)).toHaveCount(0);
  expect((await loopCounts(page)).now).toBe(0);
};

test('compares patterns, sections and parts over the song, and sets the balance', async ({ page }) => {
  await openAnalyzed(page, verseAndChorus());
  await expectSilence(page);
  await playButton(page).click();
  await expectLoops(page, 2);
  await expect(player(page)).toContainText('A sketch, not the pedal’s recording');

  const { started } = await loopCounts(page);
  const second = (await playButton(page, 1).getAttribute('aria-label'))!.replace('Play ', '');
  await playButton(page, 1).click();
  await expect(player(page)).toContainText(second);
  await expect.poll(() => loopCounts(page)).toEqual({ now: 2, most: 2, started: started + 1 });

  await button(page, 'Section, part and balance').click();
  await player(page).getByRole('radio', { name: /^0:/, checked: false }).first().click();
  await expect.poll(() => loopCounts(page)).toEqual({ now: 2, most: 2, started: started + 3 });
  await player(page).getByRole('radio', { name: /^Part/, checked: false }).first().click();
  await expect.poll(() => loopCounts(page)).toEqual({ now: 2, most: 2, started: started + 4 });
  await expectAccessible(page, 'the open player');

  for (const [stop, silent] of [
    ['Song alone', ['drums']],
    ['Drums alone', ['song']],
    ['More drums', []],
  ] as const) {
    await radio(page, stop).click();
    await record(page, 0.3);
    const heard = await record(page, 1.5);
    expect((['song', 'drums'] as const).filter((name) => peakOf(heard[name]) < 0.001)).toEqual(silent);
    expect(mixPeak(heard)).toBeLessThan(1);
  }
  await button(player(page), 'Stop').click();
  await expectSilence(page);
});

test('plays on into the Pattern screen with a playhead, and stops on leaving the song', async ({ page }) => {
  await openAnalyzed(page, plain());
  await playButton(page).click();
  await expectLoops(page, 2);
  await shown(page, 'pattern-name').first().click();
  const playhead = shown(page, 'playhead');
  const { x } = (await playhead.boundingBox())!;
  await expect
    .poll(async () => Math.abs((await playhead.boundingBox())!.x - x), { intervals: [130] })
    .toBeGreaterThan(60);
  await expectAccessible(page, 'the Pattern screen, playing');
  await button(page, 'Back').click();
  await expect(shown(page, 'bpm')).toBeVisible();
  expect(await loopCounts(page)).toMatchObject({ now: 2, started: 2 });

  await button(page, 'Back').click();
  await expectSilence(page);
  await songRow(page, 'Harbour Lights').click();
  await expectSilence(page);
});

test('stops under another screen, in the background and with its song, and does not start again', async ({
  page,
}) => {
  await openAnalyzed(page, plain());
  await playButton(page).click();
  await expectLoops(page, 2);
  for (const state of ['hidden', 'visible']) {
    await page.evaluate((value) => {
      Object.defineProperty(document, 'visibilityState', { value, configurable: true });
      document.dispatchEvent(new Event('visibilitychange'));
    }, state);
    await expectSilence(page);
  }

  await playButton(page).click();
  await expectLoops(page, 2);
  await page.getByRole('link', { name: 'Analyze with AI' }).click();
  await expectSilence(page);

  await openTab(page, 'Songs');
  await songRow(page, 'Harbour Lights').click();
  await playButton(page).click();
  await expectLoops(page, 2);
  await button(page, 'Delete song').click();
  await button(page, 'Delete').click();
  await expectSilence(page);
  await expect.poll(() => cachedAudio(page)).toEqual([]);
});

test('the click moves with the downbeat while the song goes on, and stops with its sheet', async ({
  page,
}) => {
  await openAnalyzed(page, plain());
  await button(page, 'Correct').click();
  await button(page, 'Play a click').click();
  await expectLoops(page, 2);
  await expect(shown(page, 'playhead')).toBeVisible();
  await expectAccessible(page, 'the click');
  await button(page, 'Move the downbeat later').click();
  await expect.poll(() => loopCounts(page)).toEqual({ now: 2, most: 2, started: 3 });
  await button(page, 'Close').click();
  await expectSilence(page);
});

test('fast taps on many rows leave the last one playing, and never two', async ({ page }) => {
  await openAnalyzed(page, plain());
  const last = await shown(page, 'play').evaluateAll(async (buttons: HTMLElement[]) => {
    const names = buttons.map(({ ariaLabel }) => ariaLabel!.replace('Play ', ''));
    const rows = [0, 1, 2, 2, 3, 0, 0, 1, 3, 2, 1, 0, 3, 3, 2];
    for (const [tap, row] of rows.entries()) {
      buttons[row].click();
      await new Promise((resolve) => setTimeout(resolve, 25 * (tap % 4)));
    }
    return names[2];
  });
  await expect(player(page)).toContainText(last);
  await expectLoops(page, 2);
  expect(mixPeak(await record(page, 1))).toBeLessThan(1);
  expect((await loopCounts(page)).most).toBe(2);
});

test('a tapped song plays the pattern alone, and its file then brings the song and keeps the edits', async ({
  page,
}) => {
  await wireRecorder(page);
  await openSong(page, aTappedSong({ bpm: 100, title: 'Request', notes: 'Capo 2' }));
  await playButton(page).click();
  await expect(player(page)).toContainText('Drums alone at 100 BPM.');
  await expectLoops(page, 1);
  const { drums, sampleRate } = await record(page, 3);
  const strokes = strokeTimes(drums, sampleRate);
  expect(strokes.length).toBeGreaterThan(4);
  for (const time of strokes) expect(Math.sin((Math.PI * (time - strokes[0])) / 0.15)).toBeCloseTo(0, 0.5);
  await expectAccessible(page, 'the player with no excerpt');

  await pickWith(page, 'Pick file', songFile('Request.mp3', { bpm: 100 }));
  await expect(shownText(page, 'Request.mp3')).toBeVisible({ timeout: 60_000 });
  await expectSilence(page);
  await playButton(page).click();
  await expectLoops(page, 2);
  expect(await storedSongs(page)).toMatchObject([{ title: 'Request', notes: 'Capo 2' }]);
});

test('full storage does not stop the sound, and a damaged excerpt leaves the pattern alone', async ({
  page,
}) => {
  await openAnalyzed(page, plain());
  await expect.poll(() => cachedAudio(page)).toHaveLength(1);
  await setStorage(page, 'full');
  await playButton(page).click();
  await expectLoops(page, 2);

  await cachedAudio(page, true);
  await page.reload();
  await playButton(page).click();
  await expect(button(page, 'Pick file')).toBeVisible();
  await expectLoops(page, 1);
  expect(await cachedAudio(page)).toEqual([]);
});

test('no audio is in a backup or a request', async ({ page, context, ai }) => {
  const sentBytes: number[] = [];
  context.on('request', (request) =>
    sentBytes.push(request.url().length + (request.postDataBuffer()?.length ?? 0)),
  );
  await wireRecorder(page);
  await openApp(page);
  await chooseBackupFolder(page);
  await saveKey(page);
  await analyzeFile(page, plain());
  await playButton(page).click();
  await expectLoops(page, 2);
  await button(page, 'Analyze with AI').click();
  await expect(shownText(page, 'Heartland rock')).toBeVisible();
  await backedUpTitles(page).toEqual([['Harbour Lights']]);

  // All of it together is smaller than half a second of the excerpt.
  const [excerptBytes] = await cachedAudio(page);
  const backup = Object.values(await backupFiles(page)).join();
  expect([ai.requests.length, excerptBytes > 700_000]).toEqual([1, true]);
  expect(sentBytes.reduce((a, b) => a + b) + backup.length).toBeLessThan(excerptBytes / 32);
});
