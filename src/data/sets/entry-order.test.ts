import * as fc from 'fast-check';

import { appended, moved } from './entry-order';
import { entryFields, setSchema } from './song-set';

const SET = {
  id: '7c1f3a52-0b0e-4c55-9a43-1d2f6b7e8a90',
  createdAt: '2026-03-01T10:00:00.000Z',
  name: 'Set',
};
const read = (...changes) => setSchema.parse(Object.assign({ ...SET }, ...changes.map(entryFields))).entries;
const songsOf = (entries) => entries.map(({ songId }) => songId);

test('any run of moves gives the order that a plain list has', () => {
  const index = fc.nat(5);
  fc.assert(
    fc.property(fc.array(fc.tuple(index, index), { maxLength: 80 }), (moves) => {
      const list = [...'abcdef'];
      let entries = read(appended([], list, 'batch'));
      for (const [from, to] of moves) {
        list.splice(to, 0, ...list.splice(from, 1));
        const before = entries.find(({ songId }) => songId === list[to + 1]);
        entries = read(entries, moved(entries, entries[from].id, before?.id ?? null));
        expect(songsOf(entries)).toEqual(list);
      }
    }),
    { seed: 13, numRuns: 50 },
  );
});

test('a move changes one entry, until the gap that it goes into is used up', () => {
  let entries = read(appended([], [...'abcd'], 'batch'));
  const sizes = new Set();
  for (let round = 0; round < 100; round++) {
    const [a, b, c, d] = songsOf(entries);
    const changed = moved(entries, entries[2].id, entries[1].id);
    sizes.add(changed.length);
    entries = read(entries, changed);
    expect(songsOf(entries)).toEqual([a, c, b, d]);
  }
  expect([...sizes]).toEqual([1, 3]);
});

test('songs go to the end also when the clock is behind the last addition', () => {
  const entries = [{ id: 'x', songId: 'a', place: Date.now() }];
  expect(songsOf(read(entries, appended(entries, ['b', 'a'], 'batch')))).toEqual(['a', 'b', 'a']);
});
