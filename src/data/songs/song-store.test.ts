import { NOT_SAVED, SAVED } from '@/lib/write-result';

import { pass, startApp, useFakeClock } from '../../../test/support/app';
import { newPhone, phone } from '../../../test/support/phone/device';
import { recordOf } from '../../../test/support/records';
import { anAiResult, aSong, aTappedSong, ROCK_RHYTHM } from '../../../test/support/songs';

let app, first, second;

beforeEach(async () => {
  useFakeClock();
  newPhone();
  app = await startApp();
  const songs = ['First', 'Second'].map((title) => aSong({ title }));
  await Promise.all(songs.map(app.saveWhole));
  [first, second] = songs.map(({ id }) => app.song(id));
});

describe('saving', () => {
  test('a new song is there once after a restart, though saved twice', async () => {
    const song = app.songFromFile(
      { fileName: 'Third.mp3', durationSec: 200 },
      { engineVersion: 1, rhythm: ROCK_RHYTHM },
    );
    expect(await Promise.all([app.saveSong(song), app.saveSong(song)])).toEqual([SAVED, SAVED]);
    app = await startApp();
    expect(app.titles()).toEqual(['First', 'Second', 'Third']);
    expect(app.song(song.id)).toMatchObject(song);
  });

  test('a tapped song is stored with no analysis, and a file needs one', async () => {
    const song = app.tappedSong(' Request ', aTappedSong().source.rhythm);
    expect(await app.saveSong({ ...song, source: first.source })).toEqual(NOT_SAVED);
    await app.saveSong(song);
    expect((await startApp()).song(song.id)).toMatchObject({ ...song, title: 'Request', analysis: null });
  });

  test('a fresh analysis keeps the player’s fields', async () => {
    const edits = { title: 'Opener', correction: { feel: 'swing' }, notes: 'Capo 2', aiResult: anAiResult() };
    await app.editSong(first.id, edits);
    await app.editSong(first.id, { analysis: { engineVersion: 2, rhythm: { ...ROCK_RHYTHM, bpm: 121 } } });
    expect((await startApp()).song(first.id)).toMatchObject({ ...edits, analysis: { engineVersion: 2 } });
  });

  test('edits made at the same moment all land', async () => {
    await Promise.all([
      app.renameSong(first.id, ' Opener\n'),
      app.editSong(first.id, { correction: { beatBpm: 60 } }),
    ]);
    app = await startApp();
    expect(app.song(first.id)).toMatchObject({
      title: 'Opener',
      correction: { beatBpm: 60 },
      analysis: first.analysis,
    });
  });

  test('an edit is newer than what it edited, even with the clock set back', async () => {
    jest.setSystemTime(new Date('2001-01-01'));
    await app.renameSong(first.id, 'Opener');
    expect(app.song(first.id).updatedAt > first.updatedAt).toBe(true);
  });

  test('a title has 1 to 120 characters', async () => {
    expect(await app.renameSong(first.id, ' \t')).toEqual({ ok: false, problem: 'titleEmpty' });
    expect(await app.renameSong(first.id, 'x'.repeat(121))).toEqual({ ok: false, problem: 'titleTooLong' });
    expect(app.song(first.id)).toEqual(first);
    expect(await app.renameSong(first.id, '🎸'.repeat(120))).toEqual(SAVED);
    expect((await startApp()).song(first.id).title).toBe('🎸'.repeat(120));
  });

  test('a full storage is reported, changes nothing and wedges nothing', async () => {
    const third = aSong({ title: 'Third' });
    phone.storageFull = true;
    expect(await app.saveWhole(third)).toEqual(NOT_SAVED);
    expect(await app.renameSong(first.id, 'Opener')).toEqual(NOT_SAVED);
    expect(await app.songStore.discard(second.id)).toEqual(NOT_SAVED);
    await pass(10_000);
    expect([...app.songStore.get().items.values()]).toEqual([first, second]);
    phone.storageFull = false;
    expect(await app.saveWhole(third)).toEqual(SAVED);
  });

  test('a record that could not be read back is refused', async () => {
    expect(await app.saveWhole(aSong({ swingRatio: NaN }))).toEqual(NOT_SAVED);
  });
});

describe('loading', () => {
  test.each([
    () => '{"format":1,"id',
    () => 'null',
    () => JSON.stringify({ ...recordOf(first), format: 3 }),
    () => JSON.stringify(recordOf(second)),
  ])('a damaged record hides no other, and is kept (%#)', async (damaged) => {
    const text = damaged();
    phone.storage.set(`analysis:${first.id}`, text);
    app = await startApp();
    await app.renameSong(second.id, 'Closer');
    expect(app.titles()).toEqual(['Closer']);
    expect([...app.songStore.get().damagedIds]).toEqual([first.id]);
    expect(phone.storage.get(`analysis:${first.id}`)).toBe(text);
  });

  test('a storage that cannot be read says so, and can be tried again', async () => {
    await app.changeSettings({ sort: 'name' });
    phone.storageUnreadable = true;
    app = await startApp();
    expect(app.songStore.get().unreadable).toBe(true);
    phone.storageUnreadable = false;
    await app.loadStores();
    expect(app.songStore.get().unreadable).toBe(false);
    expect(app.titles()).toEqual(['First', 'Second']);
    expect(app.settingsStore.get().sort).toBe('name');
  });
});

describe('deleting', () => {
  const undoable = () => [...app.songStore.get().discarded.values()].map(({ title }) => title);
  const storedText = () => [...phone.storage.values()].join();

  test('each of several deletions has its own 5 s', async () => {
    await app.songStore.discard(first.id);
    await pass(3000);
    await app.songStore.discard(second.id);
    await pass(1999);
    expect([app.titles(), undoable()]).toEqual([[], ['First', 'Second']]);
    await pass(1);
    expect(undoable()).toEqual(['Second']);
    expect(storedText()).not.toContain('First');
    await app.songStore.undoDiscard(second.id);
    await pass(10_000);
    expect((await startApp()).song(second.id)).toEqual(second);
  });

  test('deleting twice and undoing twice brings the song back for good', async () => {
    await Promise.all(
      [
        app.songStore.discard,
        app.songStore.discard,
        app.songStore.undoDiscard,
        app.songStore.undoDiscard,
      ].map((act) => act(first.id)),
    );
    await pass(10_000);
    expect(app.song(first.id)).toEqual(first);
  });

  test('a second deletion is not cut short by the first', async () => {
    await app.songStore.discard(first.id);
    await pass(4000);
    await app.songStore.undoDiscard(first.id);
    await app.songStore.discard(first.id);
    await pass(4000);
    expect(undoable()).toEqual(['First']);
  });

  test('an undo that could not be stored can be tried again', async () => {
    await app.songStore.discard(first.id);
    await pass(4900);
    phone.storageFull = true;
    expect(await app.songStore.undoDiscard(first.id)).toEqual(NOT_SAVED);
    await pass(4000);
    phone.storageFull = false;
    await app.songStore.undoDiscard(first.id);
    expect(app.song(first.id)).toEqual(first);
  });

  test('stopping the app in the undo window finishes the deletion', async () => {
    await app.songStore.discard(first.id);
    expect((await startApp()).titles()).toEqual(['Second']);
    expect(storedText()).not.toContain('First');
  });

  test('a late edit or undo does not bring a purged song back', async () => {
    await app.songStore.discard(first.id);
    await pass(5000);
    await Promise.all([app.renameSong(first.id, 'Ghost'), app.songStore.undoDiscard(first.id)]);
    expect((await startApp()).titles()).toEqual(['Second']);
  });
});
