import { readFileSync } from 'node:fs';

import { openWithKey, saveKey, test } from './support/ai';
import { button, expect, openApp, pickWith, shown, shownText } from './support/app';
import { backedUpTitles, chooseBackupFolder } from './support/device';
import { patternKey } from '../src/core/catalog/pattern-id';
import { message } from '../test/support/ai-stand-in';
import { songFile } from '../test/support/audio-files';
import { cardFiles, writeCard } from '../test/support/card';
import { aSong } from '../test/support/songs';

const MARKUP = `<img src=x><b>"It's"</b> &amp; $& {{title}} $t(common.back) %s \\n 🎸👩‍🎤`;

for (const [kind, name, title] of [
  ['emoji, quotes and markup', MARKUP, MARKUP],
  ['control characters', 'Left\u202e\u001b[31m\tto\u0007right', 'Left [31m to right'],
  ['300 characters', '🎸'.repeat(150) + 'W'.repeat(150), `${'🎸'.repeat(119)}…`],
]) {
  test(`a title of ${kind} stays text on every screen, for the AI and in the backup`, async ({
    page,
    ai,
  }) => {
    await openApp(page);
    await chooseBackupFolder(page);
    await saveKey(page);
    const buffer = readFileSync(songFile('Song.mp3'));
    await pickWith(page, 'Analyze song', { name: `${name}.mp3`, mimeType: 'audio/mpeg', buffer });
    await expect(page.getByLabel('Song title')).toHaveValue(title);
    await button(page, 'Analyze with AI').click();
    await expect(shown(page, 'ai-done')).toBeVisible();
    expect(JSON.parse(ai.requests[0].body.messages[0].content).title).toBe(title);
    expect(await page.locator('#root').textContent()).not.toMatch(/[\0-\x1f\u202e]/);
    await backedUpTitles(page).toEqual([[title]]);

    await shown(page, 'ai-pattern-row').first().click();
    await expect(shownText(page, title)).toBeVisible();
    await button(page, 'Back').click();
    await button(page, 'Delete song').click();
    await expect(page.getByRole('dialog')).toContainText(`The analysis of “${title}” will be removed.`);
    await expect(button(page.getByRole('dialog'), 'Delete')).toBeInViewport({ ratio: 1 });
    await button(page.getByRole('dialog'), 'Delete').click();
    await button(page.getByRole('alert').filter({ hasText: `Deleted “${title}”` }), 'Undo').click();
    await page.getByRole('searchbox').fill(title);
    await expect(shown(page, 'song-title')).toHaveText([title]);
    await expect(page.locator('#root img, #root b')).toHaveCount(0);
  });
}

test('names from a card and the AI’s words stay text', async ({ page, ai }) => {
  await openApp(page, [aSong({ title: 'Opener' })], '/pedal');
  const folder = '<b>Été/2026?#';
  const card = cardFiles([{ name: folder, songs: [{ name: MARKUP }] }]);
  await pickWith(page, 'Import my card', writeCard(card, test.info().outputPath('card')));
  await expect(shown(page, 'folder-row')).toContainText([folder]);
  await openWithKey(page, 'Opener');
  await shown(page, 'pattern-row').click();
  await expect(page.getByRole('heading', { name: MARKUP })).toBeVisible();

  const patternId = patternKey(folder, MARKUP);
  ai.next(message({ genre: MARKUP, ranking: [{ patternId, reason: MARKUP }], tips: [MARKUP] }));
  await button(page, 'Back').click();
  await button(page, 'Analyze with AI').click();
  await expect(shown(page, 'ai-genre')).toHaveText(MARKUP);
  await expect(shown(page, 'ai-tip')).toHaveText(MARKUP);
  await expect(page.locator('#root img, #root b')).toHaveCount(0);
  await page.goForward();
  await page.reload();
  await expect(page.getByRole('heading', { name: MARKUP })).toBeVisible();
});
