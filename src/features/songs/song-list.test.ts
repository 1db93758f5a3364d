import { filterByTitle, sortSongs } from './song-list';
import { aSong } from '../../../test/support/songs';

const songs = (...titles) =>
  titles.map((title, day) => aSong({ title, createdAt: new Date(Date.UTC(2026, 0, day + 1)).toISOString() }));
const titles = (list) => list.map(({ title }) => title);

test.each([
  ['ETE', ['L’été indien']],
  ["l'été", ['L’été indien']],
  ['lete', ['L’été indien']],
  ['indien ete', ['L’été indien']],
  ['strasse', ['Die Straße']],
  ['COEUR', ['Cœur (live)']],
  ['(li', ['Cœur (live)']],
  ['niño', ['El Nino']],
  ['.*', []],
  ['  ', ['L’été indien', 'Die Straße', 'Cœur (live)', 'El Nino']],
])('searching for %j finds %j', (query, found) => {
  expect(titles(filterByTitle(songs('L’été indien', 'Die Straße', 'Cœur (live)', 'El Nino'), query))).toEqual(
    found,
  );
});

test('by date, the newest is first', () => {
  const list = songs('Old', 'New');
  expect(titles(sortSongs(list, 'date', 'en'))).toEqual(['New', 'Old']);
});

test('by name, accents and case keep their place and numbers count up', () => {
  const list = songs('Zug', 'take 10', 'Ärger', 'Take 2', 'bass');
  expect(titles(sortSongs(list, 'name', 'de'))).toEqual(['Ärger', 'bass', 'Take 2', 'take 10', 'Zug']);
});

test('by name, the order is that of the language', () => {
  expect(titles(sortSongs(songs('Nube', 'Ñandú'), 'name', 'es'))).toEqual(['Nube', 'Ñandú']);
  expect(titles(sortSongs(songs('Nube', 'Ñandú'), 'name', 'fr'))).toEqual(['Ñandú', 'Nube']);
});
