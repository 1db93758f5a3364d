import { bundledPatterns } from '@/core/catalog/catalog';

import { searchPatterns } from './search-patterns';

const items = bundledPatterns.map((pattern) => ({ pattern }));
const found = (query) => searchPatterns(items, query).map(({ pattern }) => pattern.name);

it.each([
  ['rock 1', ['Rock 1']],
  ['ROCK10', ['Rock 10']],
  ['drop basic', ['Reggae 5- Basic one drop str']],
  ['davids ska', ['Ska']],
  ['afoxé', ['Afoxe']],
  ['hiphop 3', ['Hip Hop 3']],
  ['odd 7/8', ['Odd Time 6- 7/8', 'Odd Time 10- 7/8']],
  ['(.*', []],
  ['zydeco', []],
])('finds for "%s"', (query, names) => {
  expect(found(query)).toEqual(names);
});

it('finds a folder’s patterns by its name, in the order given', () => {
  expect(found('world')).toEqual(expect.arrayContaining(['Tango', 'Polka', 'Wonderful World']));
  expect(searchPatterns([...items].reverse(), 'techno')[0].pattern.name).toBe('Techno 6');
});

it('finds by a number that is half typed', () => {
  expect(found('pop 16')).toContain('Pop 4- 16ths');
});

it('keeps everything for an empty query', () => {
  expect(searchPatterns(items, '  ')).toBe(items);
});
