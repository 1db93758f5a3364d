import { join } from 'node:path';

import backup from './fixtures/format-1/backup.json';
import storedEntries from './fixtures/format-1/storage.json';
import { startApp, useFakeClock } from './support/app';
import { patternWithId } from './support/patterns';
import { newPhone } from './support/phone/device';
import { bundledCatalog } from '../src/core/catalog/catalog';
import { applyCorrection } from '../src/core/music/apply-correction';
import { rankPatterns } from '../src/core/ranking/rank-patterns';

// The first release wrote these fixtures. Never change them: a new format adds a folder of its own.

function expectFormatOneWhole(app) {
  const songs = [...app.historyStore.get().analyses.values()];
  expect(app.titles()).toEqual(['Cœur d’été 🎸 "live"', 'Harbour Lights', 'Slow Train']);
  expect(songs).toMatchObject(backup.analyses.map(({ format: _version, ...fields }) => fields));
  expect(app.settingsStore.get()).toMatchObject({
    language: 'fr',
    aiModel: 'claude-haiku-5-5',
    sort: 'name',
    folderNumbers: { rock: 21 },
    rockConfirmed: true,
  });
  for (const song of songs) {
    expect(rankPatterns(applyCorrection(song, song.correction), bundledCatalog)[0].score).toBeGreaterThan(50);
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
  expect(app.historyStore.get()).toMatchObject({
    damagedIds: new Set(),
    purgedIds: new Set(backup.purgedIds),
  });
  expect(app.settingsStore.get().lastBackupAt).toMatch(/^2026-03-05T20:00/);
});

test('a backup of format 1 restores whole', async () => {
  newPhone({ nextPickedFile: { path: join(__dirname, 'fixtures/format-1/backup.json') } });
  expect(await (await startApp()).restoreFromFile()).toEqual({
    ok: true,
    added: 3,
    updated: 0,
    skipped: null,
  });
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
