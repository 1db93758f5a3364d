import { cpSync, existsSync, readdirSync, renameSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { pass, startApp, useFakeClock } from '../../../test/support/app';
import { fileWith, OLD_PHONES_FILE } from '../../../test/support/backups';
import { textsIn } from '../../../test/support/local-backup-store';
import { newPhone, phone, tempFolder } from '../../../test/support/phone/device';
import { backupText, titlesOf } from '../../../test/support/records';
import { aSong } from '../../../test/support/songs';

const [first, second, third] = ['First', 'Second', 'Third'].map((title) => aSong({ title }));
let app;

async function saveAndWait(song) {
  await app.saveWhole(song);
  await pass(5000);
}

async function restore() {
  const restoring = app.restoreFromBackup();
  await pass(10_000);
  return restoring;
}

beforeEach(async () => {
  useFakeClock();
  newPhone();
  app = await startApp();
});

test('restoring from a file leaves that file, and no copy of it', async () => {
  phone.nextPickedFile = { path: fileWith(`\ufeff${backupText([first])}`) };
  expect(await app.restoreFromFile()).toMatchObject({ ok: true, songs: { added: 1 } });
  const files = readdirSync(phone.root(), { recursive: true, withFileTypes: true }).filter((entry) =>
    entry.isFile(),
  );
  expect([files, existsSync(phone.nextPickedFile.path)]).toEqual([[], true]);
});

function describeICloud() {
  const inICloud = () => [...phone.iCloud.files.values()].map(titlesOf);
  const addOldPhonesFile = (state) => {
    phone.iCloud.files.set(OLD_PHONES_FILE, backupText([first, second]));
    phone.iCloud[state].add(OLD_PHONES_FILE);
  };

  test('the backup goes to iCloud with no setting up, and waits for a sign-in', async () => {
    phone.iCloud.signedIn = false;
    await saveAndWait(first);
    expect(app.backupStatusStore.get().places).toEqual([
      { kind: 'icloud', folderName: null, state: 'paused' },
    ]);
    phone.iCloud.signedIn = true;
    await app.changeAppState('active');
    expect([app.paused(), inICloud(), app.canPickBackupFolder]).toEqual([[false], [['First']], false]);
  });

  test.each([[[]], [[third]]])(
    'restoring waits until iCloud lists the old phone’s file (%#)',
    async (own) => {
      addOldPhonesFile('notListed');
      phone.online = false;
      for (const song of own) await saveAndWait(song);
      phone.online = true;
      expect(await restore()).toMatchObject({ ok: true, songs: { added: 2 }, skipped: null });
    },
  );

  test('an empty listing is not taken for proof that there is no backup', async () => {
    addOldPhonesFile('notListed');
    phone.online = false;
    expect(await restore()).toEqual({ ok: false, problem: 'notListedYet' });
  });

  test('restoring waits for the download', async () => {
    addOldPhonesFile('notDownloaded');
    phone.online = false;
    expect(await restore()).toEqual({ ok: false, problem: 'unreadable' });
    phone.online = true;
    expect(await restore()).toMatchObject({ ok: true, songs: { added: 2 }, skipped: null });
  });

  test.each(['notDownloaded', 'notListed'])(
    'a fuller backup that is %s outlives a new phone',
    async (state) => {
      addOldPhonesFile(state);
      phone.online = false;
      await saveAndWait(third);
      expect(inICloud()).toEqual([['First', 'Second'], ['Third']]);
      phone.iCloud[state].clear();
      expect(await restore()).toMatchObject({ ok: true, songs: { added: 2 } });
      await app.renameSong(third.id, 'Last');
      await pass(5000);
      expect(inICloud()).toEqual([['First', 'Last', 'Second']]);
    },
  );
}

function describeAndroid() {
  const autoBackupFolder = () => join(phone.root(), 'documents', 'backup');

  test('the file that Auto Backup carries restores a new phone', async () => {
    await saveAndWait(first);
    expect(app.backupStatusStore.get().places).toEqual([
      { kind: 'androidBackup', folderName: null, state: 'written' },
    ]);
    const carried = autoBackupFolder();
    newPhone();
    cpSync(carried, autoBackupFolder(), { recursive: true });
    app = await startApp();
    await saveAndWait(second);
    expect(await restore()).toMatchObject({ ok: true, songs: { added: 1 } });
    expect(app.titles()).toEqual(['First', 'Second']);
  });

  test('a full disk pauses, and leaves the last good file', async () => {
    await saveAndWait(first);
    phone.diskFull = true;
    await saveAndWait(second);
    expect([app.paused(), textsIn(autoBackupFolder()).map(titlesOf)]).toEqual([[true], [['First']]]);
  });

  test('a picked folder gets a copy at once, is remembered, and keeps its other files', async () => {
    await saveAndWait(first);
    expect(await app.pickBackupFolder()).toBe('cancelled');
    const folder = (phone.nextPickedFolder = tempFolder());
    writeFileSync(join(folder, OLD_PHONES_FILE), backupText([second]));
    writeFileSync(join(folder, 'set list.json'), backupText([]));
    expect(await app.pickBackupFolder()).toBeNull();
    expect(textsIn(folder).map(titlesOf)).toEqual([['First', 'Second'], []]);
    app = await startApp();
    await saveAndWait(third);
    expect(textsIn(folder).map(titlesOf)).toEqual([['First', 'Second', 'Third'], []]);
    expect(await restore()).toMatchObject({ ok: true, songs: { added: 1 } });
  });

  test('a picked folder that is gone pauses alone', async () => {
    const folder = (phone.nextPickedFolder = tempFolder());
    await app.pickBackupFolder();
    renameSync(folder, join(tempFolder(), 'away'));
    await saveAndWait(first);
    expect([app.paused(), readdirSync(autoBackupFolder()).length]).toEqual([[false, true], 1]);
    expect(await restore()).toMatchObject({ ok: true, skipped: 'unreachable' });
  });

  test('a folder that could not be remembered is reported', async () => {
    phone.nextPickedFolder = tempFolder();
    phone.storageFull = true;
    expect(await app.pickBackupFolder()).toBe('folderNotUsable');
  });
}

describe(process.env.EXPO_OS, process.env.EXPO_OS === 'ios' ? describeICloud : describeAndroid);
