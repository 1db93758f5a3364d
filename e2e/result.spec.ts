import {
  analyzeFile,
  button,
  expect,
  openApp,
  openSong,
  radio,
  shown,
  shownBpm,
  shownText,
  songRow,
  test,
} from './support/app';
import { drawnRows, expectWholeCatalog, topRow } from './support/ranking';
import { bundledCatalog } from '../src/core/catalog/catalog';
import { songFile } from '../test/support/audio-files';
import { aSong, ROCK_RHYTHM } from '../test/support/songs';

const slowSixEight = () =>
  aSong({
    bpm: 63,
    beatUnit: 'dottedQuarter',
    meter: 'ternary',
    timeSig: '6/8',
    alternativeTimeSig: '4/4',
    features: { ...ROCK_RHYTHM.features, kickAccents: '900000000000', snareAccents: '000000900000' },
  });

test('acceptance 3: "Show all" lists the whole bundled catalog by falling score', async ({ page }) => {
  await openApp(page);
  await analyzeFile(page, songFile('Whole List.mp3'));
  await expectWholeCatalog(page, bundledCatalog.patterns.length);

  await button(page, 'Show top 10').click();
  await expect(shown(page, 'bpm')).toBeInViewport();
  await expect(button(page, `Show all ${bundledCatalog.patterns.length}`)).toBeVisible();
});

test('half and double change the tempo and the ranking, are saved, and can be taken back', async ({
  page,
}) => {
  await openSong(page, aSong());
  await expect.poll(() => topRow(page)).toMatchObject({ pedalTempo: 'Pedal 120 BPM' });
  const detected = await topRow(page);

  await button(page, 'Half tempo').click();
  await expect(shown(page, 'bpm')).toHaveText('60.0');
  await expect.poll(() => topRow(page)).toMatchObject({ pedalTempo: 'Pedal 60 BPM' });
  await expect(button(page, 'Half tempo')).toBeDisabled();
  await page.reload();
  await expect(shown(page, 'bpm')).toHaveText('60.0');
  await button(page, 'Back').click();
  await songRow(page, '60BPM').click();

  await button(page, 'Back to what was detected').click();
  await expect.poll(() => topRow(page)).toEqual(detected);
  await button(page, 'Double tempo').click();
  await expect(shown(page, 'bpm')).toHaveText('240.0');
});

for (const [choice, fact, value, reason] of [
  ['6/8', 'meter', '6/8 · Ternary', /(6|12)\/8/],
  ['16ths', 'groove', 'Sixteenth hi-hat', /16th hats/],
  ['Swing', 'feel', 'Swing · 8ths', /swung 8ths/],
] as const) {
  test(`one tap on ${choice} corrects the ${fact}, and the ranking follows`, async ({ page }) => {
    await openSong(page, aSong());
    await radio(page, choice).click();
    await expect(shown(page, fact)).toHaveText(value);
    await expect(radio(page, choice)).toBeChecked();
    await expect(
      shown(page, 'pattern-row').filter({ has: page.getByTestId('rank').getByText('1', { exact: true }) }),
    ).toContainText(reason);
  });
}

test('tapping sets the tempo', async ({ page }) => {
  await openSong(page, aSong());
  await button(page, 'Tap tempo').scrollIntoViewIfNeeded();
  const { x, y } = await button(page, 'Tap tempo').boundingBox();
  // The taps carry their own times, so a busy machine does not change the tempo.
  const browser = await page.context().newCDPSession(page);
  const start = Date.now() / 1000;
  for (let tap = 0; tap < 6; tap++) {
    for (const type of ['mousePressed', 'mouseReleased'] as const) {
      await browser.send('Input.dispatchMouseEvent', {
        type,
        x: x + 20,
        y: y + 20,
        button: 'left',
        clickCount: 1,
        timestamp: start + tap * 0.6,
      });
    }
  }
  await expect.poll(() => shownBpm(page)).toBeCloseTo(100, 0);
});

test('a low confidence offers the likely alternative, and a moving tempo is named', async ({ page }) => {
  await openSong(
    page,
    aSong({ bpm: 144, bpmConfidence: 45, alternativeBpm: 72, tempoDrift: { minBpm: 140, maxBpm: 148 } }),
  );
  await expect(shownText(page, '45% sure')).toBeVisible();
  await expect(shownText(page, 'The tempo moves from 140 to 148 BPM')).toBeVisible();
  await button(page, '72 BPM').click();
  await expect(shown(page, 'bpm')).toHaveText('72.0');
  await expect(shownText(page, 'Not sure')).toHaveCount(0);
});

test('a style chip narrows the list to its folder', async ({ page }) => {
  await openSong(page, aSong());
  const folders = async () => [...new Set((await drawnRows(page)).map(({ folder }) => folder))];
  await radio(page, 'Blues').click();
  await expect.poll(folders).toEqual(['Blues']);
  await radio(page, 'All styles').click();
  await expect.poll(folders).toContain('Rock');
});

test('Pattern gives the address, the pedal’s own count of a 6/8 tempo and the facts, also after a reload', async ({
  page,
}) => {
  await openSong(page, slowSixEight());
  await expect(shown(page, 'beat-unit')).toHaveText('BPM · dotted quarters');
  await radio(page, 'Blues').click();
  await shown(page, 'pattern-row').filter({ hasText: 'Blues 4- 6/8' }).click();
  await expect(page.getByRole('heading', { name: 'Blues 4- 6/8' })).toBeVisible();
  await page.reload();

  for (const [figure, value] of Object.entries({
    msb: 0,
    lsb: 1,
    pc: 3,
    'pedal-bpm': 95,
    CC106: 0,
    CC107: 95,
  })) {
    await expect(shown(page, figure)).toHaveText(String(value));
  }
  for (const text of ['Folder 2 · Song 4', 'count from 0', '60–155 BPM', 'Eighth hi-hat', 'in tempo']) {
    await expect(shownText(page, text)).toBeVisible();
  }
  await expect(page.getByRole('img', { name: 'The pattern’s kick and snare over the song’s' })).toBeVisible();
});

test('a link to a pattern that the catalog lacks says so', async ({ page }) => {
  const song = aSong();
  await openApp(page, [song], `/song/${song.id}/polka--polka-9`);
  await expect(page.getByRole('heading', { name: 'Pattern not found' })).toBeVisible();
});
