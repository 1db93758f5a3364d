import { randomUUID } from 'node:crypto';

import { pass, startApp, useFakeClock } from './support/app';
import { localBackupStore } from './support/local-backup-store';
import { newPhone, phone, tempFolder } from './support/phone/device';
import { aChoice } from './support/sets';
import { aSong } from './support/songs';

const SET = randomUUID();
const songs = Object.fromEntries([...'ABCDWXYZ'].map((title) => [title, aSong({ title })]));
const idsOf = (titles: string) => [...titles].map((title) => songs[title].id);
let folder, phones;

/** Opens the app on one of the phones that share the backup folder, and leaves it open until it has backed up. */
async function on(name, act = async (_app) => undefined) {
  newPhone(phones[name]);
  phones[name] = { ...phone };
  const started = await startApp({ backupStores: [localBackupStore(folder)] });
  const app = {
    ...started,
    ...jest.requireActual('../src/data/sets/set-store'),
    ...jest.requireActual('../src/data/sets/set-songs'),
    ...jest.requireActual('../src/data/sets/entry-removal'),
    ...jest.requireActual('../src/data/sets/keep-suggestions'),
    set: () => app.setStore.get().items.get(SET),
    setSongs: () => app.songsOfSet(app.set(), app.songStore.get().items),
    row: (title) => app.setSongs().find(({ song }) => song.title === title),
    move: (title, before) => app.moveEntry(SET, app.row(title).entry.id, before && app.row(before).entry.id),
    shown: () =>
      app.set() &&
      `${app.set().name}: ${app
        .setSongs()
        .map(({ song }) => song.title)
        .join('')}`,
  };
  await act(app);
  await pass(10_000);
  return app;
}

const restore = (app) => app.restoreFromBackup();

async function expectEverywhere(expected: string) {
  for (const name of ['first', 'second', 'new']) expect((await on(name, restore)).shown()).toBe(expected);
}

beforeEach(async () => {
  useFakeClock();
  [folder, phones] = [tempFolder(), {}];
  await on('first', async (app) => {
    for (const song of Object.values(songs)) await app.saveWhole(song);
    await app.createSet(SET, 'Friday', idsOf('ABCD'));
  });
  await on('second', restore);
});

test('a restore counts the sets apart from the songs', async () => {
  await on('first', async (app) => {
    await app.renameSet(SET, 'Saturday');
    await app.createSet(randomUUID(), 'Sunday', idsOf('XY'));
  });
  await on('second', async (app) =>
    expect(await restore(app)).toMatchObject({
      songs: { added: 0, updated: 0 },
      sets: { added: 1, updated: 1 },
    }),
  );
});

test('one renames and the other reorders', async () => {
  await on('first', (app) => app.renameSet(SET, 'Saturday'));
  await on('second', (app) => app.move('D', 'A'));
  await expectEverywhere('Saturday: DABC');
});

test('both add songs, which follow each other in the order of their adding', async () => {
  await on('first', (app) => app.addSongs(SET, idsOf('WX')));
  await on('second', (app) => app.addSongs(SET, idsOf('YZA')));
  await expectEverywhere('Friday: ABCDWXYZA');
});

test('each moves another song, and one also takes a song out', async () => {
  await on('first', (app) => app.move('A', null));
  await on('second', async (app) => {
    await app.move('D', 'B');
    await app.removeEntry(SET, app.row('C'));
  });
  await expectEverywhere('Friday: DBA');
});

test('both move the same song: it is there once, where it was put last', async () => {
  await on('first', (app) => app.move('B', null));
  await on('second', (app) => app.move('B', 'A'));
  await expectEverywhere('Friday: BACD');
});

test('a deleted set stays deleted, until it is edited elsewhere, and then comes back whole', async () => {
  await on('first', (app) => app.setStore.discard(SET));
  expect((await on('first', restore)).shown()).toBeUndefined();
  await on('second', (app) => app.addSongs(SET, idsOf('W')));
  await expectEverywhere('Friday: ABCDW');
});

test('a deleted song leaves its sets, and Undo puts it back in its places', async () => {
  await on('first', async (app) => {
    await app.addSongs(SET, idsOf('B'));
    await app.songStore.discard(songs.B.id);
    expect([app.shown(), app.setsHolding(songs.B.id)]).toMatchObject(['Friday: ACD', [{ name: 'Friday' }]]);
    await app.songStore.undoDiscard(songs.B.id);
  });
  await expectEverywhere('Friday: ABCDB');
});

test('keeping the suggestions leaves a choice of the player’s own as it is', async () => {
  const own = aChoice('Rock 10', 77);
  const app = await on('first', async (app) => {
    const before = app.setSongs().map(({ song }) => song);
    await app.editSong(songs.A.id, { chosenPattern: own });
    await app.keepSuggestions(before);
  });
  const kept = expect.objectContaining({ pedalBpm: 120 });
  expect(app.setSongs().map(({ song }) => song.chosenPattern)).toEqual([own, kept, kept, kept]);
});

test('full storage changes nothing, and a failed Undo can be tried again', async () => {
  await on('first', async (app) => {
    await app.removeEntry(SET, app.row('B'));
    await pass(4000);
    phone.storageFull = true;
    const results = [
      await app.undoRemoval(app.removalsStore.get()[0]),
      await app.addSongs(SET, idsOf('W')),
      await app.move('A', null),
      await app.renameSet(SET, 'Never'),
      await app.removeEntry(SET, app.row('C')),
    ];
    expect([results.filter(({ ok }) => ok), app.shown()]).toEqual([[], 'Friday: ACD']);
    await pass(4000);
    phone.storageFull = false;
    await app.undoRemoval(app.removalsStore.get()[0]);
  });
  await expectEverywhere('Friday: ABCD');
});
