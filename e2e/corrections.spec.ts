import { button, expect, openSong, radio, shown, shownBpm, shownText, songRow, test } from './support/app';
import { expectAccessible } from './support/axe';
import { storedSongs } from './support/device';
import { topRow } from './support/ranking';
import { closeSheet, openCorrections, tapTempo } from './support/result';
import { aDrumPart, aSixEight } from '../test/support/rhythms';
import { aSong } from '../test/support/songs';

const tempoField = (page) => page.getByRole('textbox', { name: /^Tempo in/ });

test('half and double change the tempo and the ranking, are saved, and can be taken back', async ({
  page,
}) => {
  await openSong(page, aSong({ drumPart: aDrumPart() }));
  await expect.poll(() => topRow(page)).toMatchObject({ pedalTempo: 'Pedal 120 BPM' });
  const detected = await topRow(page);

  await openCorrections(page);
  await button(page, 'Half tempo').click();
  await expect(tempoField(page)).toHaveValue('60');
  await expect(button(page, 'Half tempo')).toBeDisabled();
  await expectAccessible(page, 'the corrections');
  await page.reload();
  await expect(shown(page, 'bpm')).toHaveText('60.0');
  await button(page, 'Back').click();
  await songRow(page, '4/4 · 60 BPM').click();

  await openCorrections(page);
  await button(page, 'Back to what was detected').click();
  await expect.poll(() => topRow(page)).toEqual(detected);
  await button(page, 'Double tempo').click();
  await expect(shown(page, 'bpm')).toHaveText('240.0');
});

test('meter, groove and feel are one tap each, and the ranking follows', async ({ page }) => {
  await openSong(page, aSong());
  await openCorrections(page);
  for (const [choice, fact, value] of [
    ['16ths', 'groove', 'Sixteenth hi-hat'],
    ['Swung 16ths', 'feel', 'Swing · 16ths'],
    ['7/8', 'meter', '7/8 · Binary'],
    ['6/8', 'meter', '6/8 · Ternary'],
  ]) {
    const before = await topRow(page);
    await radio(page, choice).click();
    await expect(shown(page, fact)).toHaveText(value);
    await expect(radio(page, choice)).toBeChecked();
    await expect.poll(() => topRow(page)).not.toEqual(before);
  }
});

test('a slow 6/8 doubled and then made a waltz is in time', async ({ page }) => {
  await openSong(page, aSong(aSixEight(66, 'quarter')));
  await openCorrections(page);
  await button(page, 'Double tempo').click();
  await expect(tempoField(page)).toHaveValue('132');
  await radio(page, '3/4').click();
  await expect(shown(page, 'meter')).toHaveText('3/4 · Ternary');
  await expect(shown(page, 'bpm')).toHaveText('132.0');
});

test('the tempo can be typed, also just before the sheet closes, but not beyond the pedal', async ({
  page,
}) => {
  await openSong(page, aSong());
  await openCorrections(page);
  await tempoField(page).fill('400');
  await tempoField(page).press('Enter');
  await expect(shownText(page, 'Enter a tempo from 40 to 300.')).toBeVisible();
  await expect(shown(page, 'bpm')).toHaveText('120.0');
  await tempoField(page).fill('117,5');
  await page.keyboard.press('Escape');
  await expect(shown(page, 'bpm')).toHaveText('117.5');
});

test('tapping says how many taps it needs, and sets the tempo', async ({ page }) => {
  await openSong(page, aSong());
  await openCorrections(page);
  await expect(shown(page, 'tap-progress')).toHaveText('4 times or more');
  await tapTempo(page, 100);
  await expect.poll(() => shownBpm(page)).toBeCloseTo(100, 0);
});

test.describe('on a small touch screen', () => {
  test.use({ hasTouch: true, viewport: { width: 320, height: 568 } });

  test('scrolling from the Tap button is no tap', async ({ page }) => {
    await openSong(page, aSong());
    await openCorrections(page);
    const browser = await page.context().newCDPSession(page);
    for (const way of [-1, 1, -1, 1, -1]) {
      const { x, y } = await button(page, 'Tap tempo').boundingBox();
      const touch = (type: string, down?: number) =>
        browser.send('Input.dispatchTouchEvent', {
          type,
          touchPoints: down === undefined ? [] : [{ x: x + 30, y: y + 28 + way * down }],
        });
      await touch('touchStart', 0);
      await page.waitForTimeout(250);
      for (const down of [20, 40, 60]) await touch('touchMove', down);
      await page.waitForTimeout(150);
      await touch('touchEnd');
    }
    await expect(shown(page, 'tap-progress')).toHaveText('4 times or more');
    expect(await storedSongs(page)).toMatchObject([{ correction: null }]);
  });
});

test('the downbeat moves by quick taps', async ({ page }) => {
  await openSong(page, aSong({ drumPart: aDrumPart() }));
  await openCorrections(page);
  await button(page, 'Move the downbeat later').dblclick();
  await expect(shown(page, 'downbeat')).toHaveText('Downbeat moved to beat 2');
  await closeSheet(page);
  expect(await storedSongs(page)).toMatchObject([{ correction: { downbeatShift: 1 } }]);
});

test('a doubt is offered in place as a tempo with its meter, and a drift with its direction', async ({
  page,
}) => {
  const tempoDrift = { minBpm: 62, maxBpm: 68, direction: 'slower' };
  await openSong(page, aSong({ ...aSixEight(65.3), bpmConfidence: 45, alternativeBpm: 98, tempoDrift }));
  await expect(shownText(page, '45% sure')).toBeVisible();
  await expect(shownText(page, 'The song slows from 68 to 62 BPM')).toBeVisible();
  await expectAccessible(page, 'doubts');
  await button(page, '98 BPM · 3/4').click();
  await expect(shown(page, 'bpm')).toHaveText('98.0');
  await expect.poll(() => topRow(page)).toMatchObject({ pedalTempo: 'Pedal 98 BPM' });
  await expect(shownText(page, 'Not sure')).toHaveCount(0);
});
