import { join } from 'node:path';

import backup from './fixtures/format-1/backup.json';
import storedEntries from './fixtures/format-1/storage.json';
import format2Entries from './fixtures/format-2/storage.json';
import { startApp, useFakeClock } from './support/app';
import { fileWith } from './support/backups';
import { patternWithId } from './support/patterns';
import { newPhone, phone } from './support/phone/device';
import { bundledCatalog } from '../src/core/catalog/catalog';
import { rankPatterns } from '../src/core/ranking/rank-patterns';
import { currentRhythm } from '../src/data/songs/song-rhythm';

// The releases wrote these fixtures. Never change them: a new format adds a folder of its own.

function expectFormatOneWhole(app) {
  const songs = [...app.songStore.get().items.values()];
  expect(app.titles()).toEqual(['Cœur d’été 🎸 "live"', 'Harbour Lights', 'Slow Train']);
  for (const stored of backup.analyses) {
    const { id, source, analysis, title, createdAt, correction, aiResult, aiFailure } = app.song(stored.id);
    const { askedAbout: _asked, ...advice } = aiResult ?? {};
    expect({
      ...{ format: 1, id, title, createdAt, updatedAt: stored.updatedAt, correction, deleted: false },
      ...{ sourceFileName: source.fileName, durationSec: source.durationSec, ...analysis.rhythm },
      aiStatus: app.aiStatusOf(app.song(id)),
      aiResult: aiResult && { ...advice, errorCode: aiFailure?.problem ?? null },
    }).toEqual(stored);
    expect([analysis.engineVersion, app.isAdviceOutdated(app.song(id))]).toEqual([1, false]);
  }
  expect(app.settingsStore.get()).toMatchObject({
    language: 'fr',
    aiModel: 'claude-haiku-5-5',
    sort: 'name',
    folderNumbers: { rock: 21 },
    rockConfirmed: true,
  });
  for (const song of songs) {
    expect(rankPatterns(currentRhythm(song), bundledCatalog)[0].score).toBeGreaterThan(50);
    for (const { patternId } of song.aiResult?.ranking ?? []) {
      expect(patternWithId(bundledCatalog, patternId)).toBeDefined();
    }
  }
}

beforeEach(() => {
  useFakeClock();
});

test('a history of format 1 opens whole', async () => {
  newPhone({ storage: new Map(Object.entries(storedEntries)) });
  const app = await startApp();
  expectFormatOneWhole(app);
  expect(app.songStore.get()).toMatchObject({ damagedIds: new Set() });
  expect(app.settingsStore.get().lastBackupAt).toMatch(/^2026-03-05T20:00/);
});

test('a backup of format 1 restores whole', async () => {
  newPhone({ nextPickedFile: { path: join(__dirname, 'fixtures/format-1/backup.json') } });
  expect(await (await startApp()).restoreFromFile()).toEqual({
    ok: true,
    songs: { added: 3, updated: 0 },
    sets: { added: 0, updated: 0 },
    skipped: null,
  });
  expectFormatOneWhole(await startApp());
});

test('a full disk at the first start, or at the first edit, loses nothing of format 1', async () => {
  newPhone({ storage: new Map(Object.entries(storedEntries)), storageFull: true });
  const app = await startApp();
  expect((await app.editSong(backup.analyses[2].id, { notes: 'Capo 2' })).ok).toBe(false);
  expect(Object.fromEntries(phone.storage)).toEqual(storedEntries);
  phone.storageFull = false;
  await app.editSong(backup.analyses[2].id, { notes: 'Capo 2' });
  expectFormatOneWhole(await startApp());
});

test('a song that format 1 left in its undo window is purged', async () => {
  const key = `analysis:${backup.analyses[0].id}`;
  newPhone({ storage: new Map([[key, JSON.stringify({ ...backup.analyses[0], deleted: true })]]) });
  expect([(await startApp()).titles(), phone.storage.get(key)]).toEqual([
    [],
    expect.not.stringContaining('Harbour'),
  ]);
});

test('a backup of format 1 whose times carry a UTC offset restores whole', async () => {
  newPhone({
    nextPickedFile: {
      path: fileWith(JSON.stringify(backup).replace(/T19:(\d\d:\d\d)\.000Z/g, 'T21:$1+02:00')),
    },
  });
  await (await startApp()).restoreFromFile();
  expectFormatOneWhole(await startApp());
});

test('a backup of format 1 restores its card', async () => {
  newPhone({ nextPickedFile: { path: join(__dirname, 'fixtures/format-1/backup-with-card.json') } });
  await (await startApp()).restoreFromFile();
  expect((await startApp()).catalogStore.get().patterns).toMatchObject([
    { name: 'Lost', role: 'unread', lsb: 0 },
    { id: 'rock--rock-1', lsb: 4, kickAccents: '9000000090000000' },
  ]);
});

describe('format 2', () => {
  function expectFormatTwoWhole(app) {
    const { items, damagedIds } = app.songStore.get();
    const songs = Object.fromEntries([...items.values()].map((song) => [song.title, song]));
    expect([app.titles(), damagedIds.size]).toEqual([['Fast Train', 'Opener', 'Request'], 0]);
    expect(songs).toMatchObject({
      'Fast Train': { correction: { beatBpm: 184.8 }, aiResult: { genre: 'Heartland rock' } },
      Opener: {
        chosenPattern: { folder: 'Rock', name: 'Rock 1', pedalBpm: 118 },
        notes: 'Capo 2',
        correction: { feel: 'swing', swingUnit: 'sixteenth', downbeatShift: 1 },
      },
      Request: { source: { kind: 'tapped', rhythm: { bpm: 96 } } },
    });
    expect(songs.Opener.analysis.rhythm.drumPart.sections.length).toBeGreaterThan(1);
    const [set] = jest.requireActual('../src/data/sets/set-store').setStore.get().items.values();
    expect(set.entries.map(({ songId }) => items.get(songId).title)).toEqual([
      'Request',
      'Opener',
      'Request',
    ]);
    expect(app.settingsStore.get()).toMatchObject({ language: 'fr', midiChannel: 10 });
  }

  test('a history opens whole', async () => {
    newPhone({ storage: new Map(Object.entries(format2Entries)) });
    expectFormatTwoWhole(await startApp());
  });

  test('a backup restores whole, with its card', async () => {
    newPhone({ nextPickedFile: { path: join(__dirname, 'fixtures/format-2/backup.json') } });
    await (await startApp()).restoreFromFile();
    const app = await startApp();
    expectFormatTwoWhole(app);
    expect(app.catalogStore.get().patterns).toMatchObject([
      { name: 'Mine 1', lsb: 0 },
      { name: 'Rock 1', lsb: 1, role: 'groove' },
    ]);
  });
});
