import type { Page } from '@playwright/test';

import { button, expect, openApp, openTab, shown, shownText, test } from './support/app';
import { backupFiles, chooseBackupFolder } from './support/device';
import { catchPrinting, expectOnStage, printedSheet, savedCsv } from './support/sets';
import { ffmpegFile, songFile } from '../test/support/audio-files';

const TITLES = Array.from({ length: 25 }, (_, index) => `${index + 1} Tune`);
const bpmOf = (index: number) => 96 + index * 1.5;

/** One recording, played at 25 speeds. */
function songFiles() {
  const master = songFile('Tune.wav', { seconds: 14 });
  return TITLES.map((title, index) =>
    ffmpegFile(`${title}.mp3`, [
      '-i',
      master,
      '-af',
      `asetrate=${Math.round((44_100 * bpmOf(index)) / 120)},aresample=44100`,
    ]),
  );
}

async function exportedRows(page: Page) {
  await button(page, 'Export').click();
  return savedCsv(page);
}

test('25 files become a set on stage and on paper in under 40 taps, offline, and it holds', async ({
  page,
  browser,
}) => {
  test.setTimeout(400_000);
  page.setDefaultTimeout(30_000);
  const files = songFiles();
  await catchPrinting(page);
  await openApp(page);
  await page.context().setOffline(true);
  await page.evaluate(() => {
    window.taps = 0;
    addEventListener('pointerdown', () => window.taps++, true);
  });

  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    button(page, 'Analyze song').click(),
  ]);
  await chooser.setFiles(files);
  await button(page, 'Put 25 songs in a set').click({ timeout: 300_000 });
  await button(page, 'Create set').click();
  await button(page, 'Keep all 25 suggestions').click();
  await expect(shownText(page, /^Suggested/)).toHaveCount(0);
  await button(page, 'Move or remove “1 Tune”').click();
  await button(page, 'Move to the end').click();
  await button(page, 'Close').click();
  const order = [...TITLES.slice(1), TITLES[0]];

  const rows = await exportedRows(page);
  expect(rows).toMatchObject(
    order.map((Title) => ({ Title, Choice: 'Chosen', PC: expect.stringMatching(/^\d+$/) })),
  );
  for (const row of rows)
    expect(Math.abs(Number(row['Song BPM']) - bpmOf(TITLES.indexOf(row.Title)))).toBeLessThanOrEqual(1);
  expect(await printedSheet(page)).toContain('25 Tune');
  await button(page, 'Close').click();

  await button(page, 'Go on stage').click();
  await expectOnStage(page, order[0]);
  const tapsToStage = await page.evaluate<number>('taps');
  // The system's picker takes a tap for each file, and one to confirm.
  expect(tapsToStage + files.length + 1).toBeLessThan(40);
  test.info().annotations.push({ type: 'taps in the app', description: String(tapsToStage) });

  for (const row of rows.slice(1, 4)) {
    await shown(page, 'stage-next').click();
    await expectOnStage(page, row.Title);
    await expect(shown(page, 'stage-tempo')).toHaveText(row['Pedal tempo']);
    await expect(shown(page, 'stage-midi')).toHaveText(`MSB ${row.MSB} · LSB ${row.LSB} · PC ${row.PC}`);
  }

  // The web build is fetched again, which a phone's is not.
  await page.context().setOffline(false);
  await page.goto('/');
  await expectOnStage(page, order[3]);
  await button(page, 'Leave the stage').click();
  expect(await exportedRows(page)).toEqual(rows);

  await page.goto('/settings');
  await chooseBackupFolder(page);
  await expect
    .poll(async () => Object.values(await backupFiles(page)))
    .toEqual([expect.stringContaining('Set 1')]);
  const profile = await browser.newContext();
  const second = await profile.newPage();
  await openApp(second);
  await chooseBackupFolder(second, await backupFiles(page));
  await button(second, 'Restore from backup').click();
  await expect(shownText(second, 'Songs added: 25. Updated: 0. Sets added: 1. Updated: 0.')).toBeVisible();
  await openTab(second, 'Sets');
  await shownText(second, 'Set 1').click();
  await expect(button(second, 'Go on stage')).toBeVisible();
  expect(await exportedRows(second)).toEqual(rows);
  await profile.close();
});
