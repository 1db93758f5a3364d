import { keyField, openWithKey, saveKey, test } from './support/ai';
import {
  analyzeFile,
  button,
  expect,
  openApp,
  openTab,
  radio,
  shown,
  shownText,
  songRow,
} from './support/app';
import { storedSongs } from './support/device';
import { wholeRanking } from './support/ranking';
import { VALID_KEY } from '../test/support/ai-stand-in';
import { songFile } from '../test/support/audio-files';
import { anAiResult, aSong } from '../test/support/songs';

const song = aSong();
const advised = aSong({ aiResult: anAiResult({ genre: 'Sea shanty' }) });

test('acceptance 5: without a key the AI button links to Settings, and no network call is made', async ({
  page,
  context,
  baseURL,
}) => {
  const calls: string[] = [];
  context.on('request', (request) => {
    const isOwnFile = /^(document|script|font|image)$/.test(request.resourceType());
    const url = request.url();
    if (!url.startsWith('blob:') && !(isOwnFile && url.startsWith(`${baseURL}/`))) calls.push(url);
  });
  page.on('websocket', (socket) => calls.push(socket.url()));

  await openApp(page);
  await analyzeFile(page, songFile('Private.mp3'));
  await page.getByRole('link', { name: 'Analyze with AI' }).click();
  await expect(page).toHaveURL('/settings');
  await expect(keyField(page)).toBeVisible();
  await openTab(page, 'Pedal');
  await page.waitForLoadState('networkidle');
  expect(calls).toEqual([]);
});

test('acceptance 6: a valid key gives the genre, a new ranking and tips, and the status is done', async ({
  page,
  ai,
}) => {
  await openApp(page);
  await saveKey(page, `  ${VALID_KEY} `);
  await analyzeFile(page, songFile('Harbour Lights.mp3'));
  const local = await wholeRanking(page);
  await button(page, 'Analyze with AI').click();

  await expect(shown(page, 'ai-genre')).toHaveText('Heartland rock');
  await expect(shown(page, 'ai-tip').first()).toHaveText('Tap once for a fill before each chorus.');
  // The stand-in turns the first ten around.
  const rows = shown(page, 'ai-pattern-row');
  await expect(rows.getByTestId('pattern-name')).toHaveText(local.map(({ name }) => name).reverse());
  await expect(rows.getByTestId('midi-badge')).toHaveText(local.map(({ badge }) => badge).reverse());
  expect(await storedSongs(page)).toMatchObject([{ aiResult: { genre: 'Heartland rock' }, aiFailure: null }]);

  expect(ai.requests).toHaveLength(1);
  const sent = JSON.parse(ai.requests[0].body.messages[0].content);
  expect(Object.keys(sent)).toEqual(['title', 'analysis', 'candidates']);
  expect(sent.candidates).toHaveLength(20);
  await button(page, 'Back').click();
  await expect(songRow(page, 'Harbour Lights').getByText('AI', { exact: true })).toBeVisible();
});

test('acceptance 7: an invalid key gives "Key rejected", and the local ranking is unchanged', async ({
  page,
}) => {
  const logged: string[] = [];
  page.on('console', (line) => logged.push(line.text()));
  await openApp(page, [song]);
  await openWithKey(page, song.title, 'sk-ant-mistyped');
  const before = await wholeRanking(page);
  await button(page, 'Analyze with AI').click();

  await expect(shown(page, 'ai-failed')).toContainText('Key rejected, check Settings');
  expect(await wholeRanking(page)).toEqual(before);
  expect(logged.join() + (await page.content())).not.toContain('mistyped');
  await page.getByRole('link', { name: 'Open Settings' }).click();
  await expect(keyField(page)).toBeVisible();
});

test('acceptance 8: Re-analyze with AI updates the result without opening the file picker', async ({
  page,
  ai,
}) => {
  let pickers = 0;
  page.on('filechooser', () => pickers++);
  await openApp(page, [advised], '/settings');
  await radio(page, 'Claude Haiku 5.5').click();
  await openWithKey(page, advised.title);
  await expect(shown(page, 'ai-genre')).toHaveText('Sea shanty');
  await button(page, 'Re-analyze with AI').click();
  await expect(shown(page, 'ai-genre')).toHaveText('Heartland rock');
  await page.reload();
  await expect(shown(page, 'ai-genre')).toHaveText('Heartland rock');
  expect([pickers, ai.requests[0].body.model]).toEqual([0, 'claude-haiku-5-5']);
});

test('each failure is named and keeps the earlier advice, and the next try works', async ({ page, ai }) => {
  await openApp(page, [advised]);
  await openWithKey(page, advised.title);
  for (const [answers, message] of [
    [['noCredit'], 'No credit left on your Anthropic account'],
    [['badReply'], 'The AI’s reply could not be read, try again'],
    [['serviceError'], 'The AI service had an error, try again'],
    [['busy', 'overloaded'], 'AI busy, try again'],
  ] as const) {
    ai.next(...answers);
    await button(page, 'Re-analyze with AI').click();
    await expect(shown(page, 'ai-failed').getByRole('alert')).toContainText(message);
    await expect(shown(page, 'ai-genre')).toHaveText('Sea shanty');
  }
  await button(page, 'Re-analyze with AI').click();
  await expect(shown(page, 'ai-genre')).toHaveText('Heartland rock');
  await expect(shown(page, 'ai-done').getByRole('alert')).toHaveCount(0);
  expect(ai.requests).toHaveLength(6);
});

test('a request with no answer fails after 30 seconds', async ({ page, ai }) => {
  await page.clock.install();
  await openApp(page, [song]);
  await openWithKey(page, song.title);
  ai.next('hang');
  await button(page, 'Analyze with AI').click();
  await expect.poll(() => ai.requests.length).toBe(1);
  await expect(shown(page, 'ai-pending')).toContainText('Asking the AI…');
  await page.clock.fastForward(30_000);
  await expect(shown(page, 'ai-failed')).toContainText('The AI took too long, try again');
});

test('offline it says "No connection" and leaves the song unchanged', async ({ page, context, ai }) => {
  await openApp(page, [song]);
  await openWithKey(page, song.title);
  await context.setOffline(true);
  await button(page, 'Analyze with AI').click();
  await expect(shown(page, 'ai-none')).toContainText('No connection');
  expect([ai.requests, await storedSongs(page)]).toEqual([[], [song]]);

  await context.setOffline(false);
  await button(page, 'Analyze with AI').click();
  await expect(shown(page, 'ai-done')).toBeVisible();
});

test('the key is masked, and can be tested, saved and removed', async ({ page }) => {
  await openApp(page, [song], '/settings');
  await expect(keyField(page)).toHaveAttribute('type', 'password');
  for (const [key, message] of [
    ['sk-ant-mistyped', 'Key rejected. Check that you copied all of it.'],
    [VALID_KEY, 'The key works. Save it to use it.'],
  ]) {
    await keyField(page).fill(key);
    await button(page, 'Test').click();
    await expect(shownText(page, message)).toBeVisible();
  }
  await keyField(page).press('Enter');
  await expect(keyField(page)).toHaveValue('');
  await button(page, 'Remove').click();
  await expect(shownText(page, 'Key removed')).toBeVisible();
  await openTab(page, 'Songs');
  await songRow(page, song.title).click();
  await expect(page.getByRole('link', { name: 'Analyze with AI' })).toBeVisible();
});

test('a failure keeps its cause when the player has left the song meanwhile', async ({ page, ai }) => {
  await openApp(page, [song]);
  await openWithKey(page, song.title);
  for (const [fault, cause] of [
    ['usageLimit', 'has reached its usage limit'],
    ['drop', 'No connection'],
  ] as const) {
    let answer;
    ai.next(new Promise((resolve) => (answer = resolve)));
    await button(page, 'Analyze with AI').click();
    await button(page, 'Back').click();
    answer(fault);
    await songRow(page, song.title).click();
    await expect(shown(page, 'ai-failed').getByRole('alert')).toContainText(cause);
  }
});

test('advice says so once the song is corrected, and has no heading for tips that it lacks', async ({
  page,
}) => {
  const corrected = aSong({ correction: { feel: 'swing' }, aiResult: anAiResult({ tips: [] }) });
  await openApp(page, [corrected], `/song/${corrected.id}`);
  await expect(shown(page, 'ai-done')).toContainText('This advice is from before the song changed');
  await expect(shown(page, 'ai-done')).not.toContainText('Live tips');
});

test('Save works while a key is being tested, and that test then says nothing', async ({ page, ai }) => {
  await openApp(page, [], '/settings');
  let answer;
  ai.next(new Promise((resolve) => (answer = resolve)));
  await keyField(page).fill(VALID_KEY);
  await button(page, 'Test').click();
  await expect.poll(() => ai.requests.length).toBe(1);
  await keyField(page).fill('sk-ant-another');
  await button(page, 'Save').click();
  await expect(shownText(page, 'Key saved')).toBeVisible();
  const answered = page.waitForResponse(/models/);
  answer({ status: 200, body: { data: [] } });
  await (await answered).finished();
  await radio(page, 'Deutsch').click();
  await expect(shownText(page, 'Schlüssel gespeichert')).toBeVisible();
});
