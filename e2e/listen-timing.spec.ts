import type { Page } from '@playwright/test';

import { button, expect, radio, shown, test } from './support/app';
import { createLocator, expectLoops, mixPeak, openAnalyzed, playButton } from './support/listen';
import { songFile } from '../test/support/audio-files';
import { record } from '../test/support/browser-sound';
import { strokeTimes, worstMiss } from '../test/support/onsets';
import { trueTimes } from '../test/support/tracked-takes';

// A file goes through the real decoder and engine, and what Chromium then plays is recorded. Each drum stroke is
// found in the file by the song's waveform at that moment, and compared with when the synthesized band played.

const LIMIT_SEC = 0.02;

interface Expected {
  /** How many of the song's sixteenths lie between two beats that have a stroke. */
  every: number;
  /** Into how many even steps the strokes may divide such a beat. */
  steps: number;
  /** And between two bar lines. */
  barEvery: number;
}

async function expectInTime(page: Page, song, file: string, { every, steps, barEvery }: Expected) {
  await expectLoops(page, 2);
  // Past the turn of the loop.
  const heard = await record(page, 23);
  expect(mixPeak(heard)).toBeLessThan(1);

  const locate = createLocator(file, heard.song, heard.sampleRate);
  const strokes = strokeTimes(heard.drums, heard.sampleRate).filter((time) => time < 22.5);
  // Just after the stroke, where a turn of the loop is behind it.
  const inFile = strokes.map((time) => locate(time + 0.02) - 0.02);
  const turn = inFile.findIndex((time, stroke) => time < inFile[stroke - 1]);
  expect(turn).toBeGreaterThan(0);

  const beats = trueTimes(song, every);
  const grid = beats
    .slice(1)
    .flatMap((next, beat) =>
      Array.from({ length: steps }, (_, step) => beats[beat] + ((next - beats[beat]) * step) / steps),
    );
  const looped = beats.filter((time) => time > inFile[turn] - LIMIT_SEC && time < inFile[turn - 1]);
  const misses = {
    strokes: worstMiss(inFile, grid),
    beats: worstMiss(looped, inFile),
    barLine: worstMiss([inFile[turn]], trueTimes(song, barEvery)),
  };
  test.info().annotations.push({ type: 'worst misses, in seconds', description: JSON.stringify(misses) });
  expect(looped.length).toBeGreaterThanOrEqual(7);
  expect(Math.max(...Object.values(misses)), JSON.stringify(misses)).toBeLessThan(LIMIT_SEC);
  return inFile.slice(0, turn);
}

// A melody makes each bar unlike the others, so that it can be found again.
const take = (song) => songFile('Take.mp3', { ...song, lines: { melody: '90' } });

const steady = { bpm: 117.3, seconds: 45 };

for (const [name, song, expected] of [
  ['steady', steady, { every: 4, steps: 4, barEvery: 16 }],
  ['drifting', { bpm: 104, endBpm: 124, seconds: 45 }, { every: 4, steps: 4, barEvery: 16 }],
  ['shuffled', { bpm: 108, swingUnit: 'eighth', seconds: 45 }, { every: 4, steps: 3, barEvery: 16 }],
  ['6/8', { bpm: 99, timeSig: '6/8', seconds: 45 }, { every: 6, steps: 6, barEvery: 12 }],
] as const) {
  test(`the first pattern lands within 20 ms of a ${name} song’s beats`, async ({ page }) => {
    const file = take(song);
    await openAnalyzed(page, file);
    await playButton(page).click();
    await expectInTime(page, song, file, expected);
  });
}

// At its usual speed this pattern has 64 strokes in a turn. At double time the snare's ring hides some of its 128.
for (const [name, pedalBpm, expected, [fewest, most]] of [
  ['half', 59, { every: 4, steps: 1, barEvery: 16 }, [24, 32]],
  ['double', 235, { every: 2, steps: 2, barEvery: 16 }, [72, 128]],
] as const) {
  test(`a pattern at ${name} time lands within 20 ms`, async ({ page }) => {
    const file = take(steady);
    await openAnalyzed(page, file);
    await button(page, 'Search patterns')
      .or(page.getByRole('searchbox', { name: 'Search patterns' }))
      .first()
      .click();
    await page.getByRole('searchbox', { name: 'Search patterns' }).fill('Rock 1');
    await button(page, 'Use this pattern: Rock 1').click();
    await button(page, 'In use: Rock 1. Edit tempo and note').click();
    await page.getByRole('dialog').getByLabel('Pedal tempo').fill(`${pedalBpm}`);
    await page.keyboard.press('Enter');
    await button(page, 'Close').click();
    await button(page, 'Play Rock 1').click();
    await button(page, 'Section, part and balance').click();
    await radio(page, 'Part 1').click();
    await expect(shown(page, 'player')).toContainText('Rock 1Part 1');
    const { length } = await expectInTime(page, steady, file, expected);
    expect(length).toBeGreaterThanOrEqual(fewest);
    expect(length).toBeLessThanOrEqual(most);
  });
}

test('the click follows a halved tempo within 20 ms', async ({ page }) => {
  const song = { bpm: 150, endBpm: 160, seconds: 45 };
  const file = take(song);
  await openAnalyzed(page, file);
  await button(page, 'Correct').click();
  await button(page, 'Play a click').click();
  await expectLoops(page, 2);
  await button(page, 'Half tempo').click();
  await expect(shown(page, 'bpm')).toHaveText(/^7\d/);
  await page.waitForTimeout(500);
  const clicks = await expectInTime(page, song, file, { every: 8, steps: 1, barEvery: 16 });
  expect(clicks.length).toBeLessThanOrEqual(16);
});
