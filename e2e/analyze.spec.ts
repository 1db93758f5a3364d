import {
  analyzeFile,
  button,
  expect,
  openApp,
  pickWith,
  shown,
  shownBpm,
  shownText,
  songRow,
  test,
} from './support/app';
import { storedSongs } from './support/device';
import { wholeRanking } from './support/ranking';
import { ffmpegFile, rawFile, songFile } from '../test/support/audio-files';
import { aTappedSong } from '../test/support/songs';

const EMPTY = 'No songs yet. Analyze your first song.';

test.beforeEach(({ page }) => openApp(page));

test('acceptance 1: a fresh install shows the empty message and the Analyze button', async ({ page }) => {
  await expect(page.getByText(EMPTY)).toBeVisible();
  await expect(button(page, 'Analyze song')).toBeInViewport();
});

test('acceptance 2: a 3-minute 120 BPM WAV gives its tempo, binary meter and ten addressed patterns, and is kept', async ({
  page,
}) => {
  await analyzeFile(page, songFile('Harbour Lights.wav', { bpm: 120, seconds: 180 }));

  expect(Math.abs((await shownBpm(page)) - 120)).toBeLessThanOrEqual(1);
  await expect(shown(page, 'bpm')).toHaveText(/^\d+\.\d$/);
  await expect(shown(page, 'meter')).toHaveText('4/4 · Binary');
  const rows = await wholeRanking(page);
  expect(rows).toHaveLength(10);
  for (const { badge } of rows) expect(badge).toMatch(/^MSB \d+ · LSB \d+ · PC \d+$/);

  await button(page, 'Back').click();
  await expect(songRow(page, 'Harbour Lights')).toContainText(rows[0].name);
  await page.reload();
  await expect(songRow(page, 'Harbour Lights')).toContainText('4/4 · 120 BPM');
});

test('acceptance 4: an MP3 is analyzed with no network', async ({ page, context }) => {
  const path = songFile('Offline.mp3', { bpm: 96 });
  await context.setOffline(true);
  await analyzeFile(page, path);
  expect(await shownBpm(page)).toBeCloseTo(96, 0);
});

for (const name of ['Song.m4a', 'Song.aac', 'Song.aiff', 'SONG.FLAC']) {
  test(`${name} is analyzed`, async ({ page }) => {
    await analyzeFile(page, songFile(name, { bpm: 104 }));
    expect(await shownBpm(page)).toBeCloseTo(104, 0);
  });
}

const lavfi = (name: string, source: string) => ffmpegFile(name, ['-f', 'lavfi', '-i', source, '-t', '20']);

const REFUSALS: [name: string, file: () => string, message: string][] = [
  [
    'acceptance 12: a text file renamed .mp3',
    () => rawFile('lyrics.mp3', 'Verse one\n'.repeat(200)),
    'Unsupported or unreadable file',
  ],
  ['an empty file', () => rawFile('empty.wav', ''), 'Unsupported or unreadable file'],
  ['an Ogg file', () => songFile('Song.ogg'), 'Unsupported format'],
  ['six seconds of audio', () => songFile('Short.mp3', { seconds: 6 }), 'Audio shorter than 10 seconds'],
  ['silence', () => lavfi('Silence.wav', 'anullsrc'), 'This file is silent'],
  ['noise', () => lavfi('Noise.wav', 'anoisesrc=seed=1'), 'No steady beat found'],
];

for (const [name, file, message] of REFUSALS) {
  test(`${name} gives "${message}" and saves nothing`, async ({ page }) => {
    await pickWith(page, 'Analyze song', file());
    await expect(page.getByRole('heading', { name: message })).toBeVisible();
    await button(page, 'Back').click();
    await page.reload();
    await expect(page.getByText(EMPTY)).toBeVisible();
  });
}

test('after an error another file can be chosen, and Back from its Result leads to Songs', async ({
  page,
}) => {
  await pickWith(page, 'Analyze song', rawFile('notes.mp3', 'not audio'));
  await pickWith(page, 'Choose another file', songFile('Second Try.mp3'));
  await expect(page.getByLabel('Song title')).toHaveValue('Second Try');
  await button(page, 'Back').click();
  await expect(songRow(page, 'Second Try')).toBeVisible();
});

test('closing the picker changes nothing, and it opens again', async ({ page }) => {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    button(page, 'Analyze song').click(),
  ]);
  await chooser.element().dispatchEvent('cancel');
  await expect(page.getByText(EMPTY)).toBeVisible();
  await expect(page).toHaveURL('/');
  await analyzeFile(page, songFile('Second Try.mp3'));
});

test('a double tap opens one picker and saves one song', async ({ page }) => {
  const choosers = [];
  page.on('filechooser', (chooser) => choosers.push(chooser));
  await button(page, 'Analyze song').dblclick();
  await expect.poll(() => choosers.length).toBeGreaterThan(0);
  await choosers[0].setFiles(songFile('Once.mp3'));
  await expect(shown(page, 'bpm')).toBeVisible();
  await button(page, 'Back').click();
  await expect(shown(page, 'song-row')).toHaveCount(1);
  expect(choosers).toHaveLength(1);
});

test('the stages show, and Cancel returns to Songs with nothing saved', async ({ page }) => {
  // Holds the browser's decoder, as a slow phone would, until the test lets it go on.
  await page.evaluate(() => {
    const decode = BaseAudioContext.prototype.decodeAudioData;
    const held = new Promise((resolve) => addEventListener('resume-decoding', resolve));
    BaseAudioContext.prototype.decodeAudioData = function (bytes) {
      return held.then(() => decode.call(this, bytes));
    };
  });
  await pickWith(page, 'Analyze song', songFile('Cancelled.mp3'));
  await expect(page.getByRole('progressbar', { name: 'Decoding' })).toHaveText(
    /Decoding.*Tempo.*Groove.*Matching/,
  );
  await button(page, 'Cancel').click();
  await expect(shownText(page, EMPTY)).toBeVisible();

  await page.evaluate(() => dispatchEvent(new Event('resume-decoding')));
  await analyzeFile(page, songFile('Kept.mp3'));
  await button(page, 'Back').click();
  await expect(shown(page, 'song-title')).toHaveText(['Kept']);
});

test('a Cancel while the song is being written leaves nothing saved', async ({ page }) => {
  // Taps Cancel at the last moment: as the song's record goes into the database.
  await page.evaluate(() => {
    const put = IDBObjectStore.prototype.put;
    IDBObjectStore.prototype.put = function (value, key) {
      if (String(key).startsWith('analysis:')) {
        IDBObjectStore.prototype.put = put;
        [...document.querySelectorAll('button')].find(({ innerText }) => innerText === 'Cancel').click();
        this.transaction.addEventListener('complete', () => (document.title = 'written'));
      }
      return put.call(this, value, key);
    };
  });
  await pickWith(page, 'Analyze song', songFile('Late.mp3'));
  await expect(page).toHaveTitle('written', { timeout: 60_000 });
  await expect(shownText(page, EMPTY)).toBeVisible();
  await analyzeFile(page, songFile('Kept.mp3', { bpm: 96 }));
  await page.goto('/');
  await expect(shown(page, 'song-title')).toHaveText(['Kept']);
});

test('the same file again opens its song, with the title that the player gave it', async ({ page }) => {
  await analyzeFile(page, songFile('Track 01.mp3'));
  await page.getByLabel('Song title').fill('Opener');
  await page.getByLabel('Song title').press('Enter');
  await button(page, 'Back').click();
  await analyzeFile(page, songFile('Track 01 copy.mp3'));
  await expect(shownText(page, 'Already in Songs as “Opener”')).toBeVisible();
  await button(page, 'Back').click();
  await expect(shown(page, 'song-title')).toHaveText(['Opener']);
});

test('with no beat found, the song can be tapped in under its title', async ({ page }) => {
  await pickWith(page, 'Analyze song', lavfi('Noise.wav', 'anoisesrc=seed=1'));
  await button(page, 'Tap the song in').click();
  await expect(page.getByLabel('Song title')).toHaveValue('Noise');
});

test('a file picked for a tapped song returns to that song, which keeps its title and note', async ({
  page,
}) => {
  const song = aTappedSong({ title: 'Request', notes: 'Capo 2', bpm: 95 });
  await openApp(page, [song], `/song/${song.id}`);
  await pickWith(page, 'Add its audio file', songFile('Track 07.mp3', { bpm: 96 }));
  await expect
    .poll(() => storedSongs(page), { timeout: 60_000 })
    .toMatchObject([
      { id: song.id, title: 'Request', notes: 'Capo 2', source: { fileName: 'Track 07.mp3' } },
    ]);
  await expect(page).toHaveURL(`/song/${song.id}`);
  await button(page, 'Back').click();
  await expect(shown(page, 'song-title')).toHaveText(['Request']);
});
