import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import format1Backup from './fixtures/format-1/backup.json';
import format1Entries from './fixtures/format-1/storage.json';
import { startAiStandIn, VALID_KEY } from './support/ai-stand-in';
import { pass, startApp, useFakeClock } from './support/app';
import { OLD_PHONES_FILE } from './support/backups';
import { localBackupStore, textsIn } from './support/local-backup-store';
import { newPhone, phone, tempFolder } from './support/phone/device';
import { backupText, titlesOf, recordOf } from './support/records';
import { aSong } from './support/songs';

const song = aSong({ title: 'Opener' });
let ai, folder, phones;

/** Opens the app on one of the phones that share the backup folder, and leaves it open until it has backed up. */
async function on(name, act = async (_app) => undefined) {
  newPhone(phones[name]);
  phones[name] = { ...phone };
  const app = await startApp({ aiUrl: ai.url, backupStores: [localBackupStore(folder)] });
  await act(app);
  await pass(10_000);
  return app;
}

const restore = (app) => app.restoreFromBackup();

async function askAi(app, id = song.id) {
  await app.saveAiKey(VALID_KEY);
  await app.runAi(id, 'en');
}

async function getAiBusy(app) {
  ai.next('busy', 'busy');
  let done = false;
  const asking = askAi(app).finally(() => (done = true));
  while (!done) await pass(1).then(() => new Promise(setImmediate));
  await asking;
  expect(app.aiProblemOf(app.song(song.id))).toBe('busy');
}

/** The song on A, on B and on a new phone, after each has restored. */
async function everywhere(id = song.id) {
  const copies = [];
  for (const name of ['A', 'B', 'new']) copies.push((await on(name, restore)).song(id));
  return copies;
}

beforeEach(async () => {
  useFakeClock();
  [ai, folder, phones] = [await startAiStandIn(), tempFolder(), {}];
});
afterEach(() => ai.close());

describe('with a song on both', () => {
  beforeEach(async () => {
    await on('A', (app) => app.saveWhole(song));
    await on('B', restore);
  });

  test('“AI busy” on B costs none of A’s edits', async () => {
    await on('A', async (app) => {
      await app.renameSong(song.id, 'Closer');
      await app.editSong(song.id, { correction: { beatBpm: 240 } });
      await askAi(app);
    });
    await on('B', getAiBusy);
    const edited = { title: 'Closer', correction: { beatBpm: 240 }, aiResult: { genre: 'Heartland rock' } };
    expect(await everywhere()).toMatchObject([{ ...edited, aiFailure: null }, edited, edited]);
  });

  test('A’s correction and B’s later rename both hold', async () => {
    await on('A', (app) => app.editSong(song.id, { correction: { feel: 'swing' } }));
    await on('B', (app) => app.renameSong(song.id, 'Closer'));
    expect(await everywhere()).toMatchObject(
      Array(3).fill({ title: 'Closer', correction: { feel: 'swing' } }),
    );
  });

  test('taking a correction back on B reaches A', async () => {
    await on('A', (app) => app.editSong(song.id, { correction: { feel: 'swing' } }));
    await on('B', (app) => restore(app).then(() => app.editSong(song.id, { correction: null })));
    expect(await everywhere()).toMatchObject(Array(3).fill({ correction: null }));
  });

  test('deleted on A, it stays out of the backup until B edits it', async () => {
    await on('A', (app) => app.songStore.discard(song.id));
    await on('B');
    await on('B', getAiBusy);
    expect(textsIn(folder).join()).not.toContain('Opener');
    expect((await everywhere()).map((copy) => copy?.title)).toEqual([undefined, 'Opener', undefined]);

    await on('B', (app) => app.editSong(song.id, { notes: 'Capo 2' }));
    expect(await everywhere()).toMatchObject(Array(3).fill({ title: 'Opener', notes: 'Capo 2' }));
  });

  test('a deletion that A finishes days later does not undo what B edited meanwhile', async () => {
    newPhone(phones.A);
    await (await startApp()).songStore.discard(song.id);
    await on('B', (app) => app.renameSong(song.id, 'Closer'));
    await on('A');
    expect(textsIn(folder).map(titlesOf)).toEqual([['Closer']]);
  });

  test('B’s copy of the file, restored on A in the undo window, keeps the song everywhere', async () => {
    const path = join(tempFolder(), 'copy.json');
    writeFileSync(path, textsIn(folder)[0]);
    await on('A', async (app) => {
      await app.songStore.discard(song.id);
      phone.nextPickedFile = { path };
      expect(await app.restoreFromFile()).toMatchObject({ ok: true, songs: { added: 1 } });
    });
    expect(await everywhere()).toMatchObject(Array(3).fill({ title: 'Opener' }));
  });
});

test('times with a UTC offset merge by the moment that they name', async () => {
  const write = (day, title, updatedAt) =>
    writeFileSync(
      join(folder, OLD_PHONES_FILE.replace('03-02', day)),
      backupText([{ ...song, title, updatedAt }]),
    );
  write('03-02', 'Later', '2026-03-02T05:00:00-05:00');
  write('03-03', 'Earlier', '2026-03-02T11:00:00.000+02:00');
  expect(await everywhere()).toMatchObject(Array(3).fill({ title: 'Later' }));
});

test('what a later release stored survives a restore, edits and new backups', async () => {
  const later = recordOf({ ...song, capo: 2, source: { ...song.source, bitRate: 320 } });
  const unknown = {
    lyrics: [recordOf({ id: 'x', updatedAt: song.updatedAt, text: 'La' })],
    settings: [recordOf({ id: 'theme', updatedAt: song.updatedAt, value: 'light' })],
  };
  const collections = { songs: [{ ...later, pinned: true }], ...unknown };
  writeFileSync(join(folder, OLD_PHONES_FILE), backupText([], { collections, writtenBy: 'a later release' }));
  await on('A', restore);
  await on('A', (app) => app.renameSong(song.id, 'Closer'));

  const { capo, source } = later.fields;
  const kept = { pinned: true, fields: { capo, source, title: { value: 'Closer' } } };
  expect(readdirSync(folder)).not.toContain(OLD_PHONES_FILE);
  expect(textsIn(folder).map(JSON.parse)).toMatchObject([
    { writtenBy: 'a later release', collections: { songs: [kept], ...unknown } },
  ]);
  expect(JSON.parse(phone.storage.get(`analysis:${song.id}`))).toMatchObject(kept);
});

describe('beside a phone that is still on format 1', () => {
  const [plain, renamed, corrected] = format1Backup.analyses;
  const oldFile = () => join(folder, OLD_PHONES_FILE);

  /** That release dates the whole song anew with any change. */
  function changeOnOldPhone({ id }, changes, more = {}) {
    const updatedAt = new Date().toISOString();
    const analyses = format1Backup.analyses.map((held) =>
      held.id === id ? { ...held, ...changes, updatedAt } : held,
    );
    writeFileSync(oldFile(), JSON.stringify({ ...format1Backup, analyses, ...more }));
  }

  beforeEach(() => {
    writeFileSync(oldFile(), JSON.stringify(format1Backup));
    phones.A = { storage: new Map(Object.entries(format1Entries)) };
  });

  test('its file stays as it is, and is not merged again and again', async () => {
    await on('A', (app) => app.songStore.discard(plain.id));
    const names = readdirSync(folder);
    await on('A');
    expect([names.length, readdirSync(folder)]).toEqual([2, names]);
    expect(readFileSync(oldFile(), 'utf8')).toBe(JSON.stringify(format1Backup));
    expect(await everywhere(plain.id)).toEqual([undefined, undefined, undefined]);
  });

  test.each([plain, renamed, corrected])('its “AI busy” undoes no edit of $title', async (held) => {
    const edits = { title: 'Closer', correction: { feel: 'swing' } };
    await on('A', (app) => app.editSong(held.id, edits));
    changeOnOldPhone(held, { aiStatus: 'failed' });
    expect(await everywhere(held.id)).toMatchObject(Array(3).fill(edits));
  });

  test('its rename joins a correction and a note made here', async () => {
    const edits = { correction: { feel: 'swing' }, notes: 'Capo 2' };
    await on('A', (app) => app.editSong(corrected.id, edits));
    changeOnOldPhone(corrected, { title: 'Fast Train' });
    expect(await everywhere(corrected.id)).toMatchObject(Array(3).fill({ ...edits, title: 'Fast Train' }));
  });

  test('its deletions, which have no time, spare a song that was edited here', async () => {
    await on('A', (app) => app.editSong(plain.id, { notes: 'Capo 2' }));
    changeOnOldPhone(plain, {}, { analyses: [renamed], purgedIds: [plain.id, corrected.id] });
    await on('A');
    expect((await on('new', restore)).titles()).toEqual([renamed.title, plain.title]);
  });
});
