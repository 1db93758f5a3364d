import { randomUUID } from 'node:crypto';
import { readdirSync, readFileSync, statSync, truncateSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { pass, startApp, useFakeClock } from '../../../test/support/app';
import { newPhone, phone } from '../../../test/support/phone/device';
import { aDrumPart } from '../../../test/support/rhythms';
import { aSong } from '../../../test/support/songs';
import { trackedTake } from '../../../test/support/tracked-takes';

const { audio, times } = trackedTake({ bpm: 120, seconds: 137, band: false });

const folder = () => join(phone.root(), 'cache/excerpts');
const pathOf = ({ id }) =>
  join(
    folder(),
    readdirSync(folder()).find((name) => name.startsWith(id)),
  );
const cachedIds = () => readdirSync(folder()).map((name) => name.split('_')[0]);
const sizesIn = (path) =>
  readdirSync(path, { recursive: true }).map((name) => statSync(join(path, name)).size);

let app;

async function restart() {
  app = { ...(await startApp()), ...jest.requireActual('./excerpt-cache') };
  await pass(0);
}

async function keep(song) {
  await Promise.all([app.keepExcerpts(song.id, audio, { rhythm: song.analysis.rhythm, times }), pass(1000)]);
  return song;
}

async function analyzed() {
  const song = aSong({ drumPart: aDrumPart() });
  await app.saveWhole(song);
  return keep(song);
}

const sectionsOf = async (song) => (await app.readExcerpts(song)).map(({ section }) => section);

beforeEach(async () => {
  useFakeClock();
  newPhone();
  await restart();
});

test('each section is there after a restart, and 25 such songs fit together', async () => {
  const song = await analyzed();
  const before = await app.readExcerpts(song);
  await restart();
  expect(await sectionsOf(app.song(song.id))).toEqual([1, 3, 2, 4, 0]);
  expect(Buffer.compare(Buffer.from((await app.readExcerpts(song))[4].pcm), Buffer.from(before[4].pcm))).toBe(
    0,
  );
  expect(25 * statSync(pathOf(song)).size).toBeLessThan(app.MAX_CACHE_BYTES);
});

test('analyzing again replaces them, and those of another analysis are not played', async () => {
  const song = await keep(await analyzed());
  expect(cachedIds()).toEqual([song.id]);
  expect(await sectionsOf(aSong({ id: song.id, bpm: 60, drumPart: aDrumPart() }))).toEqual([]);
});

test('the least recently played go first, and the cache stays within 100 MB', async () => {
  const [played, idle, newer] = [await analyzed(), await analyzed(), await analyzed()];
  await app.readExcerpts(played);
  await pass(1000);
  const bulky = await analyzed();
  truncateSync(pathOf(bulky), 100e6 - 3.5 * statSync(pathOf(idle)).size);

  const last = await analyzed();
  expect(cachedIds().sort()).toEqual([played, newer, bulky, last].map(({ id }) => id).sort());
  expect(sizesIn(folder()).reduce((a, b) => a + b)).toBeLessThanOrEqual(100e6);
});

describe('deleting a song', () => {
  test('keeps its excerpts for as long as it can be undone', async () => {
    const song = await analyzed();
    await app.songStore.discard(song.id);
    await pass(4000);
    await app.songStore.undoDiscard(song.id);
    await pass(10_000);
    expect(cachedIds()).toEqual([song.id]);

    await app.songStore.discard(song.id);
    await pass(5100);
    expect(cachedIds()).toEqual([]);
  });

  test('takes them at the next start when the app was closed first', async () => {
    const [gone, kept] = [await analyzed(), await analyzed()];
    await app.songStore.discard(gone.id);
    await restart();
    expect(cachedIds()).toEqual([kept.id]);
  });

  test('leaves none when it comes before they are cut', async () => {
    const kept = await analyzed();
    await keep(aSong({ id: randomUUID() }));
    expect(cachedIds()).toEqual([kept.id]);
  });

  test('is not supposed of songs that could not be read', async () => {
    const song = await analyzed();
    phone.storageUnreadable = true;
    await restart();
    expect(cachedIds()).toEqual([song.id]);
  });
});

test.each([
  ['empty', () => Buffer.alloc(0)],
  ['cut short', (bytes) => bytes.subarray(0, -2)],
  ['garbled in its header', (bytes) => bytes.fill('7', 40, 41)],
  ['garbled in its length', (bytes) => bytes.fill(0xff, 4, 8)],
  ['garbled in a block of sound', (bytes) => bytes.fill(0x55, 2 ** 20, 2 ** 20 + 512)],
])('a file that is %s gives no excerpt, and is removed', async (_, damage) => {
  const song = await analyzed();
  writeFileSync(pathOf(song), damage(readFileSync(pathOf(song))));
  expect(await sectionsOf(song)).toEqual([]);
  expect(cachedIds()).toEqual([]);
});

test('a full disk keeps the song, and no half file', async () => {
  phone.diskFull = true;
  const song = await analyzed();
  expect(cachedIds()).toEqual([]);
  expect(await sectionsOf(app.song(song.id))).toEqual([]);
});

test('audio is in the cache alone, which neither system backs up', async () => {
  const song = await analyzed();
  await pass(10_000);
  const backups = [...phone.iCloud.files.values()];
  const elsewhere = [...backups, ...phone.storage.values()].map(({ length }) => length);
  const documents = sizesIn(join(phone.root(), 'documents'));
  expect(process.env.EXPO_OS === 'ios' ? backups : documents).not.toEqual([]);
  expect(Math.max(...elsewhere, ...documents)).toBeLessThan(10_000);
  expect(statSync(pathOf(song)).size).toBeGreaterThan(1_000_000);
});
