import { rankPatterns } from '@/core/ranking/rank-patterns';

import { readCard } from './read-card';
import { MAX_CARD_SONGS } from './read-indexes';
import { cardDirectory, cardFiles, cardOfSize, textBytes } from '../../../../test/support/card';
import { patternWithId } from '../../../../test/support/patterns';
import { aRhythm } from '../../../../test/support/rhythms';
import { buildCatalog } from '../build-catalog';
import { bundledPatterns } from '../catalog';

const read = (files, under, options) => readCard(cardDirectory(files, under), options);
const catalogOf = ({ card }) => buildCatalog('card', card.folders);
const named = (count, bytes) => Array.from({ length: count }, (_, i) => ({ name: `Song ${i + 1}`, bytes }));
const smallCard = () =>
  cardFiles([
    { name: 'Mine', songs: named(2) },
    { name: 'Rock', songs: named(2) },
  ]);

/** The card, with each opening of a file passing through `onOpen` first. */
const watched = (directory, onOpen) => ({
  list: async () =>
    (await directory.list()).map((entry) =>
      entry.list
        ? { ...entry, ...watched(entry, onOpen) }
        : { ...entry, open: async () => (await onOpen(entry.name)) ?? entry.open() },
    ),
});

it('ranks all 267 songs of a card at its own addresses, under the bundled ids', async () => {
  const reading = await read(cardOfSize(267));
  const catalog = catalogOf(reading);
  expect(reading.card).toMatchObject({ faults: [], unreadCount: 0, unaddressableCount: 0 });
  expect(rankPatterns(aRhythm(), catalog)).toHaveLength(267);
  expect(catalog.folders[1]).toMatchObject({ number: 2, songCount: 0 });
  for (const { id, lsb, pc, role } of bundledPatterns)
    expect(patternWithId(catalog, id)).toMatchObject({ lsb: lsb + 2, pc, role });
});

it('reads the SONGS folder as it reads the card, in any letter case', async () => {
  const lowerCase = new Map([...smallCard()].map(([file, bytes]) => [file.toLowerCase(), bytes]));
  const expected = await read(smallCard());
  expect(expected.ok).toBe(true);
  expect(await read(smallCard(), 'SONGS/')).toEqual(expected);
  expect(await read(lowerCase)).toEqual(expected);
});

it('reports rising progress through 3,000 songs, whose folders run into the second bank', async () => {
  const progress = [];
  const catalog = catalogOf(await read(cardOfSize(3000), '', { onProgress: (step) => progress.push(step) }));
  expect(new Set(catalog.patterns.map(({ id }) => id)).size).toBe(3000);
  expect(catalog.patterns.find(({ folderId }) => folderId === catalog.folders[128].id)).toMatchObject({
    msb: 1,
    lsb: 0,
    pc: 0,
  });
  expect([progress[0], progress.at(-1)]).toEqual([
    { done: 0, total: 3000 },
    { done: 3000, total: 3000 },
  ]);
  expect(progress.every(({ done }, i) => i === 0 || done > progress[i - 1].done)).toBe(true);
});

it('keeps only the name and address of a song that cannot be read, even a factory song', async () => {
  const songs = [
    { name: 'Mine', bytes: textBytes('junk') },
    { name: 'Rock 1', bytes: null },
    { name: 'Fine' },
  ];
  const reading = await read(cardFiles([{ name: 'Rock', songs }]));
  expect(reading.card.faults).toEqual([
    { cause: 'unreadSong', folder: 'Rock', song: 'Mine' },
    { cause: 'unreadSong', folder: 'Rock', song: 'Rock 1' },
  ]);
  expect(catalogOf(reading).patterns).toMatchObject([
    { name: 'Mine', pc: 0, role: 'unread' },
    { id: 'rock--rock-1', lsb: 0, pc: 1, role: 'unread' },
    { name: 'Fine', pc: 2, role: 'groove' },
  ]);
});

it('does not load a file that is far too large for a song', async () => {
  const huge = { size: 3e9, arrayBuffer: jest.fn() };
  const reading = await readCard(
    watched(cardDirectory(smallCard()), (name) => (name === 'A0B0C000.BBS' ? huge : null)),
  );
  expect(reading.card.unreadCount).toBe(2);
  expect(huge.arrayBuffer).not.toHaveBeenCalled();
});

it('leaves out songs that no Program Change reaches', async () => {
  const reading = await read(cardFiles([{ name: 'Long', songs: named(130) }]));
  expect(reading.card.unaddressableCount).toBe(2);
  expect(catalogOf(reading).patterns.at(-1)).toMatchObject({ name: 'Song 128', pc: 127 });
});

it.each([
  ['a folder of music', new Map([['Songs/tune.mp3', textBytes('')]]), ''],
  ['an empty folder', new Map(), ''],
  ['photos in folders named by date', new Map([['20240501/stage.jpg', textBytes('')]]), ''],
  ['the DRUMSETS folder', smallCard(), 'DRUMSETS/'],
  ['one folder of songs', smallCard(), 'SONGS/A0B0C000/'],
])('says that %s is not a card', async (_, files, under) => {
  expect(await read(files, under)).toEqual({ ok: false, problem: 'notACard' });
});

/** The small card with a file rewritten, or with every file under a path gone. */
function smallCardWith(path, text) {
  if (text !== null) return smallCard().set(path, textBytes(text));
  return new Map([...smallCard()].filter(([file]) => !file.startsWith(path)));
}

it.each(['A0B0C001,2. Rock', '', null])('refuses a card whose list of folders is %j', async (text) => {
  for (const under of ['', 'SONGS/'])
    expect((await read(smallCardWith('SONGS/config.csv', text), under)).problem).toBe('damagedIndex');
});

it.each([
  ['SONGS/A0B0C000/config.csv', null, 'noIndex', 0],
  ['SONGS/A0B0C000/config.csv', '\0\0\0', 'damagedIndex', 0],
  ['SONGS/A0B0C000/config.csv', '', 'damagedIndex', 0],
  ['SONGS/A0B0C000/config.csv', 'A0B0C000.BBS,1. Song 1\nA0B0', 'damagedIndex', 0],
  ['SONGS/A0B0C000/config.csv', 'A0B0C000.BBS,1. So', 'unlistedSongs', 1],
  ['SONGS/A0B0C000/', null, 'absentFolder', 0],
])('reads the rest of a card whose %s is %j, and names the folder', async (path, text, cause, songCount) => {
  const reading = await read(smallCardWith(path, text));
  expect(reading.card.faults).toEqual([{ cause, folder: 'Mine' }]);
  expect(catalogOf(reading).folders).toMatchObject([
    { songCount },
    { name: 'Rock', number: 2, songCount: 2 },
  ]);
});

it('names the folders that a list which was cut off leaves out', async () => {
  const { card } = await read(smallCardWith('SONGS/config.csv', 'A0B0C000,1. Mi'));
  expect(card.faults).toEqual([{ cause: 'unlistedFolder', folder: 'A0B0C001' }]);
});

it.each([
  ['only empty folders', cardFiles([{ name: 'Empty', songs: [] }]), '', 'noSongs'],
  ['no folders', cardFiles([]), '', 'noSongs'],
  ['no folders, picked at SONGS', cardFiles([]), 'SONGS/', 'noSongs'],
  ['kits alone', smallCardWith('SONGS/', null), '', 'noSongs'],
  [
    'none of its listed folders',
    smallCardWith('SONGS/', null).set('SONGS/config.csv', textBytes('A0B0C000,1. Mine')),
    '',
    'foldersUnusable',
  ],
])('refuses a card with %s', async (_, files, under, problem) => {
  expect((await read(files, under)).problem).toBe(problem);
});

it('takes a card at the limit, and refuses one past it before reading any song', async () => {
  const folders = Array.from({ length: MAX_CARD_SONGS / 100 }, (_, i) => ({
    name: `Set ${i}`,
    songs: named(100, null),
  }));
  expect((await read(cardFiles(folders))).ok).toBe(true);
  const onOpen = jest.fn();
  const tooMany = cardDirectory(cardFiles([{ name: 'One more', songs: named(1) }, ...folders]));
  expect((await readCard(watched(tooMany, onOpen))).problem).toBe('tooManySongs');
  expect(onOpen.mock.calls.filter(([name]) => /bbs$/i.test(name))).toEqual([]);
});

it('stops within a few songs when cancelled', async () => {
  const controller = new AbortController();
  const songsOpened = [];
  const card = watched(cardDirectory(cardFiles([{ name: 'Long', songs: named(99) }])), (name) => {
    if (/bbs$/i.test(name) && songsOpened.push(name)) controller.abort();
  });
  expect(await readCard(card, { signal: controller.signal })).toEqual({ ok: false, problem: 'cancelled' });
  expect(songsOpened.length).toBeLessThan(10);
});

it('tells a card that was pulled out from one bad file', async () => {
  const failing = (isPulled) => {
    let failed = false;
    return watched(cardDirectory(smallCard()), (name) => {
      if (failed ? !isPulled : name !== 'A0B0C001.BBS') return;
      failed = true;
      throw new Error('Input/output error');
    });
  };
  expect((await readCard(failing(false))).card.unreadCount).toBe(1);
  expect(await readCard(failing(true))).toEqual({ ok: false, problem: 'unreadable' });
});
