import { mkdirSync, readdirSync, readFileSync, renameSync, truncateSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { pass, startApp, useFakeClock } from '../../../test/support/app';
import { fileWith, OLD_PHONES_FILE } from '../../../test/support/backups';
import { localBackupStore, textsIn } from '../../../test/support/local-backup-store';
import { newPhone, phone, tempFolder } from '../../../test/support/phone/device';
import { backupText, titlesOf, recordOf } from '../../../test/support/records';
import { aSong, manySongs } from '../../../test/support/songs';

const [first, second, third] = ['First', 'Second', 'Third'].map((title) => aSong({ title }));
let app, folder, store;

const restart = async () => (app = await startApp({ backupStores: [store] }));
const backedUp = () => textsIn(folder).map(titlesOf);
const restored = (added, updated = 0, skipped = null) => ({
  ok: true,
  songs: { added, updated },
  sets: { added: 0, updated: 0 },
  skipped,
});

async function moveToNewPhone() {
  newPhone();
  store = localBackupStore(folder);
  await restart();
}

async function saveAndWait(...songs) {
  for (const song of songs) await app.saveWhole(song);
  await pass(5000);
}

function restoreFile(text) {
  phone.nextPickedFile = { path: fileWith(text) };
  return app.restoreFromFile();
}

beforeEach(async () => {
  useFakeClock();
  folder = join(tempFolder(), 'Backups');
  mkdirSync(folder);
  await moveToNewPhone();
});

describe('writing', () => {
  test('happens within 5 s of a change, though changes keep coming', async () => {
    await app.saveWhole(first);
    for (let take = 1; take <= 5; take++) {
      await app.renameSong(first.id, `Take ${take}`);
      await pass(1000);
    }
    expect(backedUp()).toEqual([[expect.stringMatching(/^Take/)]]);
    expect(app.settingsStore.get().lastBackupAt).not.toBeNull();
  });

  test('happens at once when the app goes to the background', async () => {
    await app.saveWhole(first);
    await app.changeAppState('background');
    expect(backedUp()).toEqual([['First']]);
  });

  test('catches up after the app was stopped before it', async () => {
    await app.saveWhole(first);
    await restart();
    await pass(5000);
    expect(backedUp()).toEqual([['First']]);
  });

  test('does not happen without a change', async () => {
    await pass(60_000);
    expect([backedUp(), app.settingsStore.get().lastBackupAt]).toEqual([[], null]);
    await saveAndWait(first);
    const before = [readdirSync(folder), app.settingsStore.get().lastBackupAt];
    await restart();
    await pass(60_000);
    expect([readdirSync(folder), app.settingsStore.get().lastBackupAt]).toEqual(before);
  });

  test('waits while backup is off', async () => {
    await app.changeSettings({ backupEnabled: false });
    await saveAndWait(first);
    expect(backedUp()).toEqual([]);
    await app.changeSettings({ backupEnabled: true });
    await pass(5000);
    expect(backedUp()).toEqual([['First']]);
  });

  test('pauses while the place is gone, and resumes by itself', async () => {
    await saveAndWait(first);
    const { lastBackupAt } = app.settingsStore.get();
    renameSync(folder, `${folder}-away`);
    await saveAndWait(second);
    expect([app.paused(), app.settingsStore.get().lastBackupAt]).toEqual([[true], lastBackupAt]);
    renameSync(`${folder}-away`, folder);
    await pass(10_000);
    expect([app.paused(), backedUp()]).toEqual([[false], [['First', 'Second']]]);
  });

  test('keeps a song through its undo window, and drops it once purged', async () => {
    await saveAndWait(first, second);
    await app.songStore.discard(first.id);
    await pass(4000);
    expect(backedUp()).toEqual([['First', 'Second']]);
    await pass(6000);
    expect(textsIn(folder).join()).not.toContain('First');
  });

  test('keeps the good copy of a record that was damaged on the phone', async () => {
    await saveAndWait(first);
    phone.storage.set(`analysis:${first.id}`, '{');
    await restart();
    await saveAndWait(second);
    expect(await app.restoreFromBackup()).toEqual(restored(1));
    expect([app.titles(), app.songStore.get().damagedIds.size]).toEqual([['First', 'Second'], 0]);
  });

  test('leaves alone every file that it cannot read or did not name', async () => {
    const others = {
      [OLD_PHONES_FILE]: backupText([], { format: 3 }),
      [OLD_PHONES_FILE.replace('03-02', '99-99')]: backupText([third]),
      [OLD_PHONES_FILE.replace('03-02', '03-03')]: '{"app":"beatbuddy-patterns","form',
      'my copy.json': backupText([third]),
    };
    for (const [name, text] of Object.entries(others)) writeFileSync(join(folder, name), text);
    await saveAndWait(first);
    await saveAndWait(second);
    expect(readdirSync(folder)).toHaveLength(5);
    for (const [name, text] of Object.entries(others))
      expect(readFileSync(join(folder, name), 'utf8')).toBe(text);
  });
});

describe('a write that is cut short', () => {
  function cutNextWrite(ending) {
    const { write } = store;
    store.write = async (name, json) => {
      store.write = write;
      await write(name, json.slice(0, 300));
      return ending();
    };
  }

  test.each([
    ['with an error', () => Promise.reject(new Error('No space left'))],
    ['without a word', () => undefined],
  ])('%s leaves the last good file, and is tried again', async (_, ending) => {
    await saveAndWait(first);
    cutNextWrite(ending);
    await saveAndWait(second);
    expect([app.paused(), backedUp()]).toEqual([[true], [['First']]]);
    await pass(10_000);
    expect([app.paused(), backedUp()]).toEqual([[false], [['First', 'Second']]]);
  });

  describe('by stopping the app', () => {
    beforeEach(async () => {
      await saveAndWait(first);
      cutNextWrite(() => new Promise(() => {}));
      await saveAndWait(second);
    });

    test('is cleared away at the next start', async () => {
      await restart();
      await pass(5000);
      expect(backedUp()).toEqual([['First', 'Second']]);
    });

    test('leaves a new phone the last good file', async () => {
      await moveToNewPhone();
      expect(await app.restoreFromBackup()).toEqual(restored(1, 0, 'damaged'));
    });
  });
});

describe('a new phone', () => {
  let onOldPhone;

  beforeEach(async () => {
    await app.changeSettings({ folderNumbers: { rock: 21 }, rockConfirmed: true, language: 'es' });
    await app.saveAiKey('sk-ant-abc');
    await saveAndWait(first, second);
    onOldPhone = [app.song(first.id), app.song(second.id)];
    await moveToNewPhone();
  });

  test('gets the songs and settings back once, and not the key', async () => {
    await pass(5000);
    expect(await Promise.all([app.restoreFromBackup(), app.restoreFromBackup()])).toEqual([
      restored(2),
      restored(2),
    ]);
    expect(await app.restoreFromBackup()).toEqual(restored(0));
    await restart();
    expect([app.song(first.id), app.song(second.id), app.hasAiKeyStore.get()]).toEqual([
      ...onOldPhone,
      false,
    ]);
    expect(app.settingsStore.get()).toMatchObject({ folderNumbers: { rock: 21 }, language: 'es' });
  });

  test('shows when the old phone last wrote, and writes nothing while it is empty', async () => {
    const names = readdirSync(folder);
    await pass(5000);
    expect(readdirSync(folder)).toEqual(names);
    expect(names[0]).toContain(app.settingsStore.get().lastBackupAt.replace(/[:.]/g, '-'));
  });

  test('that is used before it is restored adds to the backup', async () => {
    await app.changeSettings({ language: 'de' });
    await saveAndWait(third);
    expect(backedUp()).toEqual([['First', 'Second', 'Third']]);
    expect(await app.restoreFromBackup()).toEqual(restored(2));
    expect(app.settingsStore.get()).toMatchObject({ folderNumbers: { rock: 21 }, language: 'de' });
  });

  test('with a full storage reports it, and leaves the backup as it was', async () => {
    const before = textsIn(folder);
    phone.storageFull = true;
    expect(await app.restoreFromBackup()).toEqual({ ok: false, problem: 'notSaved' });
    await pass(5000);
    expect([app.titles(), textsIn(folder)]).toEqual([[], before]);
  });
});

describe('restoring', () => {
  test('keeps the newer copy of each song', async () => {
    await saveAndWait(first, second);
    const newer = { ...first, title: 'Newer', updatedAt: new Date().toISOString() };
    const older = { ...second, title: 'Older' };
    expect(await restoreFile(backupText([newer, older, third]))).toEqual(restored(1, 1));
    expect(app.titles()).toEqual(['Newer', 'Second', 'Third']);
  });

  test('brings a purged song back from a picked file only', async () => {
    await saveAndWait(first, second);
    const [oldCopy] = textsIn(folder);
    await app.songStore.discard(first.id);
    await pass(5000);
    await restart();
    expect(await app.restoreFromBackup()).toEqual(restored(0));
    await pass(5000);
    expect(await restoreFile(oldCopy)).toEqual(restored(1));
    await pass(5000);
    expect(backedUp()).toEqual([['First', 'Second']]);
  });

  test.each([
    ['damaged', backupText([second, third]).slice(0, -50)],
    ['foreign', '{"songs":[]}'],
    ['newerFormat', backupText([second], { format: 3 })],
  ])('a %s file changes nothing', async (problem, text) => {
    await app.saveWhole(first);
    const before = new Map(phone.storage);
    writeFileSync(join(folder, OLD_PHONES_FILE), text);
    expect(await app.restoreFromBackup()).toEqual({ ok: false, problem });
    expect(await restoreFile(text)).toEqual({ ok: false, problem });
    expect(phone.storage).toEqual(before);
  });

  test('ends the undo window of a song that it brings', async () => {
    await saveAndWait(first, second);
    const [copy] = textsIn(folder);
    await app.songStore.discard(first.id);
    await pass(2000);
    expect(await restoreFile(copy)).toEqual(restored(1));
    await pass(20_000);
    expect([(await restart()).titles(), backedUp()]).toEqual([['First', 'Second'], [['First', 'Second']]]);
  });

  test('brings in no setting that describes another device', async () => {
    const off = recordOf({ id: 'backupEnabled', updatedAt: '2099-01-01T00:00:00.000Z', value: false });
    expect(await restoreFile(backupText([], { collections: { settings: [off] } }))).toEqual(restored(0));
    expect(app.settingsStore.get().backupEnabled).toBe(true);
  });

  test('names why there is nothing to restore', async () => {
    expect((await app.restoreFromFile()).problem).toBe('cancelled');
    phone.nextPickedFile = { path: fileWith('') };
    truncateSync(phone.nextPickedFile.path, 100e6 + 1);
    expect((await app.restoreFromFile()).problem).toBe('tooLarge');
    expect((await app.restoreFromBackup()).problem).toBe('noBackup');
    renameSync(folder, `${folder}-away`);
    expect((await app.restoreFromBackup()).problem).toBe('unreachable');
    expect((await (await startApp()).restoreFromBackup()).problem).toBe('noPlace');
  });

  test('2,000 songs with AI results come back whole, within what Android carries', async () => {
    const songs = manySongs(2000, { withAi: true });
    await restoreFile(backupText(songs));
    await pass(5000);
    expect(Buffer.byteLength(textsIn(folder).join())).toBeLessThan(25e6 / 2);
    await moveToNewPhone();
    expect(await app.restoreFromBackup()).toEqual(restored(2000));
    expect([...(await restart()).songStore.get().items.values()]).toEqual(
      songs.map((song) => ({ ...song, updatedAt: expect.any(String) })),
    );
  });
});
