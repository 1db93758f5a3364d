import {
  button,
  expect,
  openApp,
  openSong,
  pickWith,
  radio,
  shown,
  shownText,
  songRow,
  test,
} from './support/app';
import { expectAccessible } from './support/axe';
import { storedSongs } from './support/device';
import { topRow } from './support/ranking';
import { closeSheet, openCorrections, tapTempo } from './support/result';
import { openedSheet, openWithSets, storedSets } from './support/sets';
import { songFile } from '../test/support/audio-files';
import { aSixEight } from '../test/support/rhythms';
import { aChoice, aSet } from '../test/support/sets';
import { aSong, aTappedSong } from '../test/support/songs';

test('one tap keeps a pattern, and its own tempo and note outlast a correction and a restart', async ({
  page,
}) => {
  await openSong(page, aSong({ title: 'Opener' }));
  await expect.poll(() => topRow(page)).toBeDefined();
  const { name } = await topRow(page);
  await button(page, `Use this pattern: ${name}`).click();
  await shown(page, 'choice').click();
  await openedSheet(page, name);
  await page.getByRole('textbox', { name: 'Pedal tempo' }).fill('114');
  await button(page, 'Faster by 1 BPM').dblclick();
  await page.getByRole('textbox', { name: 'Note' }).fill('Capo 2');
  await expectAccessible(page, 'the choice');
  await closeSheet(page);

  await openCorrections(page);
  await radio(page, '3/4').click();
  await expect(shown(page, 'meter')).toContainText('3/4');
  await page.reload();
  for (const text of [name, '116', 'Capo 2', 'The song’s is 120'])
    await expect(shown(page, 'choice')).toContainText(text);
  await expectAccessible(page, 'a chosen pattern');
  await button(page, 'Back').click();
  await expect(shown(page, 'setup-bpm')).toHaveText('116');
  await expect(shown(page, 'setup-pattern')).toHaveText(name);
});

test('a pattern that is kept at half time says so, whatever speed the ranking gives it', async ({ page }) => {
  await openSong(page, aSong({ chosenPattern: aChoice('Rock 1', 60) }));
  await expect(shown(page, 'choice')).toContainText('Half time');
  await page.getByRole('searchbox').fill('Rock 1');
  await expect(shown(page, 'pattern-row').filter({ hasText: 'Pedal 60 BPM' })).toContainText('Half time');
});

test('the Pattern screen chooses, takes a tapped tempo and lets go', async ({ page }) => {
  const song = aSong();
  await openApp(page, [song], `/song/${song.id}/rock--rock-2`);
  await button(page, 'Use this pattern').click();
  await button(page, 'Tempo and note').click();
  await openedSheet(page, 'Rock 2');
  await tapTempo(page, 132);
  await expect(shown(page, 'pedal-bpm')).toHaveText('132');
  await expect(shown(page, 'CC107')).toHaveText('4');
  await button(page, 'Stop using this pattern').click();
  await expect(shown(page, 'pedal-bpm')).toHaveText('120');
});

test('the Songs rows show what to set, and no address for a pattern that is gone', async ({ page }) => {
  await openApp(page, [
    aSong({ title: 'Slow', ...aSixEight(65.3), chosenPattern: aChoice('Blues 4- 6/8', 98) }),
    aSong({ title: 'Gone', chosenPattern: { ...aChoice('Rock 2', 120), name: 'My beat' } }),
    aSong({ title: 'Open' }),
  ]);
  await expect(songRow(page, 'Slow')).toContainText(/98.*Blues 4- 6\/8.*Folder 2 · Song 4.*6\/8 · 65 BPM/);
  await expect(songRow(page, 'Open')).toContainText('Suggested: ');
  await expect(songRow(page, 'Gone')).toContainText('Not on your pedal');
  await expect(songRow(page, 'Gone')).not.toContainText('Folder');
  await expectAccessible(page, 'Songs');
  await songRow(page, 'Gone').click();
  await expect(shown(page, 'choice')).toContainText('Choose another pattern');
});

test('a song is tapped in without a file, ranked, and changed later', async ({ page }) => {
  await openApp(page);
  await button(page, 'Without a file').click();
  await button(page, 'Find patterns').click();
  await expect(page.getByRole('alert')).toHaveText(['Enter a title.', 'Enter a tempo from 40 to 300.']);
  await page.getByLabel('Song title').fill('Request');
  await tapTempo(page, 60);
  await radio(page, '12/8').click();
  await expectAccessible(page, 'tapping a song in');
  await button(page, 'Back').click();
  await button(page.getByRole('dialog', { name: 'Discard this song?' }), 'Cancel').click();
  await button(page, 'Find patterns').dblclick();
  await expect(shown(page, 'bpm')).toHaveText('60.0');
  await expect.poll(() => topRow(page)).toMatchObject({ pedalTempo: 'Pedal 90 BPM' });

  await button(page, 'Edit').click();
  await openedSheet(page, 'Tempo and feel');
  await radio(page, 'Quarter notes').click();
  await expect(shown(page, 'beat-unit')).toHaveText('BPM · quarter notes');
  await closeSheet(page);
  await button(page, 'Back').click();
  await expect(shown(page, 'song-title')).toHaveText(['Request']);
});

test('a tapped song that gets its file keeps what the player gave it', async ({ page }) => {
  await openSong(page, aTappedSong({ bpm: 60, chosenPattern: aChoice('Rock 2', 60), notes: 'Capo 2' }));
  await pickWith(page, 'Add its audio file', songFile('Found.mp3'));
  await expect(button(page, 'Correct')).toBeVisible({ timeout: 60_000 });
  await expect(shown(page, 'bpm')).toHaveText('60.0');
  expect(await storedSongs(page)).toMatchObject([{ source: { kind: 'file' }, notes: 'Capo 2' }]);
});

test('a song is added to a set from its Result, and deleting it names that set', async ({ page }) => {
  const song = aSong();
  await openWithSets(page, [song], [aSet('Saturday', [])], `/song/${song.id}`);
  await button(page, 'Add to a set').click();
  await (await openedSheet(page, 'Add to a set')).getByRole('button', { name: /Saturday/ }).click();
  await expect.poll(async () => JSON.stringify(await storedSets(page))).toContain(song.id);
  await page.reload();
  await button(page, 'Delete song').click();
  await expect(shownText(page, '“Saturday”')).toBeVisible();
});
