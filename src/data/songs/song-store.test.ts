import { anAnalysis, ROCK_RHYTHM } from '../../../test/support/analyses';
import { pass, startApp, useFakeClock } from '../../../test/support/app';
import { newPhone, phone } from '../../../test/support/phone/device';

const [first, second] = ['First', 'Second'].map((title) => anAnalysis({ title }));
let app;

beforeEach(async () => {
  useFakeClock();
  newPhone();
  app = await startApp();
  await Promise.all([app.saveAnalysis(first), app.saveAnalysis(second)]);
});

describe('saving', () => {
  test('a new song is there once after a restart, though saved twice', async () => {
    const song = app.newAnalysis({ fileName: 'Third.mp3', durationSec: 200, rhythm: ROCK_RHYTHM });
    expect(await Promise.all([app.saveAnalysis(song), app.saveAnalysis(song)])).toEqual([null, null]);
    app = await startApp();
    expect(app.titles()).toEqual(['First', 'Second', 'Third']);
    expect(app.song(song.id)).toEqual(song);
  });

  test('edits made at the same moment all land', async () => {
    await Promise.all([
      app.renameAnalysis(first.id, ' Opener\n'),
      app.correctAnalysis(first.id, { beatBpm: 60 }),
    ]);
    app = await startApp();
    expect(app.song(first.id)).toMatchObject({ title: 'Opener', correction: { beatBpm: 60 }, bpm: 120 });
  });

  test('an edit is newer than what it edited, even with the clock set back', async () => {
    jest.setSystemTime(new Date('2001-01-01'));
    await app.renameAnalysis(first.id, 'Opener');
    expect(app.song(first.id).updatedAt > first.updatedAt).toBe(true);
  });

  test('a title has 1 to 120 characters', async () => {
    expect(await app.renameAnalysis(first.id, ' \t')).toBe('titleEmpty');
    expect(await app.renameAnalysis(first.id, 'x'.repeat(121))).toBe('titleTooLong');
    expect(app.song(first.id)).toEqual(first);
    expect(await app.renameAnalysis(first.id, '🎸'.repeat(120))).toBeNull();
    expect((await startApp()).song(first.id).title).toBe('🎸'.repeat(120));
  });

  test('a full storage is reported, changes nothing and wedges nothing', async () => {
    const third = anAnalysis({ title: 'Third' });
    phone.storageFull = true;
    expect(await app.saveAnalysis(third)).toBe('notSaved');
    expect(await app.renameAnalysis(first.id, 'Opener')).toBe('notSaved');
    expect(await app.deleteAnalysis(second.id)).toBe('notSaved');
    await pass(10_000);
    expect([...app.historyStore.get().analyses.values()]).toEqual([first, second]);
    phone.storageFull = false;
    expect(await app.saveAnalysis(third)).toBeNull();
  });

  test('a record that could not be read back is refused', async () => {
    expect(await app.saveAnalysis(anAnalysis({ swingRatio: NaN }))).toBe('notSaved');
  });
});

describe('loading', () => {
  test.each(['{"format":1,"id', 'null', JSON.stringify({ ...first, format: 2 }), JSON.stringify(second)])(
    'a damaged record hides no other, and is kept (%#)',
    async (text) => {
      phone.storage.set(`analysis:${first.id}`, text);
      app = await startApp();
      await app.renameAnalysis(second.id, 'Closer');
      expect(app.titles()).toEqual(['Closer']);
      expect([...app.historyStore.get().damagedIds]).toEqual([first.id]);
      expect(phone.storage.get(`analysis:${first.id}`)).toBe(text);
    },
  );

  test('a storage that cannot be read says so, and can be tried again', async () => {
    await app.changeSettings({ sort: 'name' });
    phone.storageUnreadable = true;
    app = await startApp();
    expect(app.historyStore.get().unreadable).toBe(true);
    phone.storageUnreadable = false;
    await app.loadStores();
    expect(app.historyStore.get().unreadable).toBe(false);
    expect(app.titles()).toEqual(['First', 'Second']);
    expect(app.settingsStore.get().sort).toBe('name');
  });
});

describe('deleting', () => {
  const storedText = () => [...phone.storage.values()].join();

  test('each of several deletions has its own 5 s', async () => {
    await app.deleteAnalysis(first.id);
    await pass(3000);
    await app.deleteAnalysis(second.id);
    await pass(1999);
    expect([app.song(first.id).deleted, app.song(second.id).deleted]).toEqual([true, true]);
    await pass(1);
    expect(app.titles()).toEqual(['Second']);
    expect(storedText()).not.toContain('First');
    await app.undoDelete(second.id);
    await pass(10_000);
    expect((await startApp()).song(second.id)).toEqual(second);
  });

  test('deleting twice and undoing twice brings the song back for good', async () => {
    await Promise.all(
      [app.deleteAnalysis, app.deleteAnalysis, app.undoDelete, app.undoDelete].map((act) => act(first.id)),
    );
    await pass(10_000);
    expect(app.song(first.id)).toEqual(first);
  });

  test('a second deletion is not cut short by the first', async () => {
    await app.deleteAnalysis(first.id);
    await pass(4000);
    await app.undoDelete(first.id);
    await app.deleteAnalysis(first.id);
    await pass(4000);
    expect(app.song(first.id).deleted).toBe(true);
  });

  test('an undo that could not be stored can be tried again', async () => {
    await app.deleteAnalysis(first.id);
    await pass(4900);
    phone.storageFull = true;
    expect(await app.undoDelete(first.id)).toBe('notSaved');
    await pass(4000);
    phone.storageFull = false;
    await app.undoDelete(first.id);
    expect(app.song(first.id)).toEqual(first);
  });

  test('stopping the app in the undo window finishes the deletion', async () => {
    await app.deleteAnalysis(first.id);
    expect((await startApp()).titles()).toEqual(['Second']);
    expect(storedText()).not.toContain('First');
  });

  test('a late edit or undo does not bring a purged song back', async () => {
    await app.deleteAnalysis(first.id);
    await pass(5000);
    await Promise.all([app.renameAnalysis(first.id, 'Ghost'), app.undoDelete(first.id)]);
    expect((await startApp()).titles()).toEqual(['Second']);
  });
});
