import { readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { cardFiles, cardOfSize, textBytes, writeCard } from '../../../test/support/card';
import { newPhone, phone, tempFolder } from '../../../test/support/phone/device';

/** Starts the app's pedal features afresh on the same phone. */
async function start() {
  jest.resetModules();
  const app = {
    ...jest.requireActual('@/data/settings/settings-store'),
    ...jest.requireActual('@/data/pedal/card-store'),
    ...jest.requireActual('@/data/pedal/catalog-store'),
    ...jest.requireActual('./import-card'),
  };
  await Promise.all([app.settingRecords.load(), app.cardRecords.load()]);
  const rockLsb = () => app.catalogStore.get().patterns.find(({ id }) => id === 'rock--rock-1').lsb;
  const importFiles = (files, options) => {
    phone.nextPickedFolder = writeCard(files, tempFolder());
    return app.importCard(options);
  };
  return { ...app, rockLsb, importFiles };
}

const rockAt = (folderNumber) =>
  cardFiles([
    ...Array.from({ length: folderNumber - 1 }, (_, i) => ({ name: `Set ${i}`, songs: [{ name: 'Mine' }] })),
    { name: 'Rock', songs: [{ name: 'Rock 1' }] },
  ]);
const without = (files, path) => new Map([...files].filter(([file]) => !file.includes(path)));
const zeroed = (files) =>
  new Map([...files].map(([file, bytes]) => [file, /bbs$/i.test(file) ? bytes.map(() => 0) : bytes]));
const cardFolder = () => join(phone.root(), 'documents', 'card');
const storedFiles = () => readdirSync(cardFolder()).map((name) => join(cardFolder(), name));

beforeEach(() => newPhone());

it('keeps an imported card across a restart, and goes back to the bundled catalog', async () => {
  let app = await start();
  expect(await app.importFiles(without(rockAt(3), 'A0B0C000/config.csv'))).toMatchObject({ ok: true });
  const imported = app.catalogStore.get();
  app = await start();
  expect(app.catalogStore.get()).toEqual(imported);
  expect(app.cardStore.get().faults).toEqual([{ cause: 'noIndex', folder: 'Set 0' }]);
  expect(app.rockLsb()).toBe(2);
  expect(await app.removeCard()).toEqual({ ok: true });
  expect([app.rockLsb(), (await start()).rockLsb()]).toEqual([18, 18]);
});

it('stores 3,000 songs in a megabyte, none of it beside the history', async () => {
  await (await start()).importFiles(cardOfSize(3000));
  expect(phone.storage.size).toBe(0);
  expect(statSync(storedFiles()[0]).size).toBeLessThan(1_000_000);
  expect(readFileSync(storedFiles()[0], 'utf8')).not.toContain('private');
  expect((await start()).catalogStore.get().patterns).toHaveLength(3000);
});

it("keeps a card's folder numbers apart from the bundled catalog's", async () => {
  let app = await start();
  await Promise.all([app.setFolderNumber('rock', 22), app.setFolderNumber('pop', 17)]);
  expect(app.settingsStore.get().folderNumbers).toEqual({ rock: 22, pop: 17 });
  await app.importFiles(rockAt(3));
  expect(app.rockLsb()).toBe(2);
  await app.setFolderNumber('rock', 5);
  app = await start();
  expect(app.rockLsb()).toBe(4);
  await app.removeCard();
  expect(app.rockLsb()).toBe(21);
  await app.resetFolderNumbers();
  expect(app.rockLsb()).toBe(18);
});

it.each([
  ['listed folders absent', without(rockAt(5), 'A0B0C000/'), 'absentFolder'],
  ['its index cut off', rockAt(5).set('SONGS/config.csv', textBytes('A0B0C000,1. Set 0')), 'unlistedFolder'],
  ['every song file zeroed', zeroed(rockAt(5)), 'unreadSong'],
])('asks before a card with %s replaces a good one, and only once', async (_, broken, cause) => {
  const app = await start();
  await app.importFiles(rockAt(3));
  const outcome = await app.importFiles(broken);
  expect(outcome).toMatchObject({ problem: 'notConfirmed', dropsFolderNumbers: false });
  expect(outcome.faults[0].cause).toBe(cause);
  expect([app.rockLsb(), (await start()).rockLsb()]).toEqual([2, 2]);
  expect((await app.putCardInUse(outcome.card)).ok).toBe(true);
  expect((await app.importFiles(broken)).ok).toBe(true);
});

it('asks before a card that is mostly unread replaces the bundled catalog', async () => {
  const app = await start();
  expect((await app.importFiles(zeroed(rockAt(3)))).problem).toBe('notConfirmed');
  expect(app.catalogStore.get().source).toBe('bundled');
});

it("asks before another import drops a card's folder numbers", async () => {
  const app = await start();
  await app.importFiles(rockAt(3));
  await app.setFolderNumber('rock', 7);
  const outcome = await app.importFiles(rockAt(5));
  expect(outcome).toMatchObject({ problem: 'notConfirmed', faults: [], dropsFolderNumbers: true });
  expect(app.rockLsb()).toBe(6);
  await app.putCardInUse(outcome.card);
  expect(app.rockLsb()).toBe(4);
});

it("takes the first release's yes as Rock's number, until the numbers are reset", async () => {
  const app = await start();
  const sureFolders = () =>
    app.catalogStore.get().folders.filter((folder) => folder.addressCertainty === 'sure');
  await app.changeSettings({ rockConfirmed: true });
  expect(sureFolders()).toMatchObject([{ name: 'Rock', number: 19 }]);
  await app.confirmFolderNumbers();
  expect(sureFolders()).toHaveLength(26);
  await app.resetFolderNumbers();
  expect(sureFolders()).toEqual([]);
});

it('keeps what a later release stored in a card when its folders are renumbered', async () => {
  await (await start()).importFiles(rockAt(3));
  const stored = readFileSync(storedFiles()[0], 'utf8');
  writeFileSync(storedFiles()[0], stored.replace('"loops"]', '"loops","fills"],"serial":7'));
  await (await start()).setFolderNumber('rock', 7);
  expect(readFileSync(storedFiles()[0], 'utf8')).toMatch(/"fills"\].*"serial":7/);
});

it('leaves the catalog alone when another setting changes, or a number cannot be saved', async () => {
  const app = await start();
  await app.setFolderNumber('rock', 22);
  const catalog = app.catalogStore.get();
  await app.changeSettings({ sort: 'name' });
  phone.storageFull = true;
  expect(await app.setFolderNumber('rock', 30)).toEqual({ ok: false, problem: 'notSaved' });
  expect(app.catalogStore.get()).toBe(catalog);
});

it('changes nothing on a closed picker, Cancel, a wrong folder or a full phone', async () => {
  const app = await start();
  await app.importFiles(rockAt(3));
  phone.nextPickedFolder = null;
  expect((await app.importCard()).problem).toBe('cancelled');
  const controller = new AbortController();
  const cancelled = await app.importFiles(rockAt(5), {
    signal: controller.signal,
    onProgress: () => controller.abort(),
  });
  expect(cancelled.problem).toBe('cancelled');
  expect((await app.importFiles(new Map([['notes.txt', textBytes('hi')]]))).problem).toBe('notACard');
  phone.diskFull = true;
  expect((await app.importFiles(rockAt(5))).problem).toBe('notSaved');
  expect([app.rockLsb(), (await start()).rockLsb(), storedFiles().length]).toEqual([2, 2, 1]);
});

it('opens the last whole card after the app was killed while writing the next', async () => {
  await (await start()).importFiles(rockAt(3));
  writeFileSync(join(cardFolder(), '2.json'), readFileSync(storedFiles()[0]).subarray(0, 200));
  const app = await start();
  expect([app.rockLsb(), app.cardLostStore.get()]).toEqual([2, false]);
  await app.importFiles(rockAt(5));
  expect([(await start()).rockLsb(), storedFiles().length]).toEqual([4, 1]);
});

it('says so when the only stored card is damaged', async () => {
  expect((await start()).cardLostStore.get()).toBe(false);
  await (await start()).importFiles(rockAt(3));
  writeFileSync(storedFiles()[0], '{"format":1');
  const app = await start();
  expect([app.rockLsb(), app.cardLostStore.get()]).toEqual([18, true]);
  await app.removeCard();
  expect(app.cardLostStore.get()).toBe(false);
});

it('opens a card stored by format version 1', async () => {
  await (await start()).importFiles(rockAt(1));
  writeFileSync(storedFiles()[0], readFileSync(join(__dirname, '../../../test/fixtures/card-format-1.json')));
  const app = await start();
  expect(app.catalogStore.get().patterns).toMatchObject([
    { name: 'Lost', role: 'unread', lsb: 0 },
    { id: 'rock--rock-1', lsb: 4, kickAccents: '9000000090000000', defaultBpm: 100 },
  ]);
});

it('finds SONGS at the top of an Android SD card, where its URI ends in the volume and the name', async () => {
  const app = await start();
  const { Directory } = jest.requireActual('../../../test/support/phone/expo-file-system');
  const tree = 'content://com.android.externalstorage.documents/tree/1A2B-3C4D%3A';
  const songs = new Directory(`file://${writeCard(rockAt(3), tempFolder())}/SONGS`);
  const atTop = Object.assign(new Directory(`${tree}/document/1A2B-3C4D%3ASONGS/`), {
    list: () => songs.list(),
  });
  jest.spyOn(Directory, 'pickDirectoryAsync').mockResolvedValue({ uri: tree, list: () => [atTop] });
  expect((await app.importCard()).ok).toBe(true);
  expect(app.rockLsb()).toBe(2);
});
