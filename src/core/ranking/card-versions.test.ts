import { buildCatalog } from '@/core/catalog/build-catalog';
import { bundledCatalog, bundledPatterns } from '@/core/catalog/catalog';

import { cardVersions } from './card-versions';

const NAMES = [
  ...[
    'Proud Mary- CCR',
    'Proud Mary- CCR Copy',
    'Run Trough The Jungle- CCR',
    "Don't Stop Believin- Journey",
  ],
  ...[
    'One- U2',
    'One- Metallica',
    'Time- Pink Floyd',
    'Africa- Toto',
    'Stand By Me- Ben E King',
    'X & Y- Coldplay',
  ],
  ...['Too Sweet by Hozier', 'Just What I Needed (The Cars)', '25 or 6 to 4- Chicago', 'Oasis - Wonderwall'],
  ...[
    'My Own Little Tune',
    'Hallelujah- Leonard Cohen',
    'Calypso',
    'Rock Basic 5 8ths',
    'Chicago- Graham Nash',
    'Layla- Eric Clapton (unplugged)',
  ],
];
const card = buildCatalog('card', [
  { name: 'Gig', songs: NAMES.map((name) => ({ name, facts: bundledPatterns[0] })) },
]);
const found = (title, catalog = card) => cardVersions(title, catalog).map(({ name }) => name);

it.each([
  ...['Proud Mary', 'PROUD MARY', '03 Proud Mary', '1-03. proud_mary', 'Proud Mary (Remastered 2009)'],
  ...[
    'Creedence Clearwater Revival - Proud Mary',
    '03 - CCR - Proud Mary [live]',
    'ccr-proud-mary',
    'Tina Turner – Proud Mary',
  ],
  ...['Proud Mary by Ike & Tina Turner', 'creedence_clearwater_revival_proud_mary'],
])('finds both versions of %s', (title) => {
  expect(found(title)).toEqual(['Proud Mary- CCR', 'Proud Mary- CCR Copy']);
});

it.each([
  ['Don’t Stop Believing', "Don't Stop Believin- Journey"],
  ['Run Through the Jungle', 'Run Trough The Jungle- CCR'],
  ['U2 - One', 'One- U2'],
  ['toto-africa', 'Africa- Toto'],
  ['Stand by Me', 'Stand By Me- Ben E King'],
  ['X and Y', 'X & Y- Coldplay'],
  ['Africa live 1982', 'Africa- Toto'],
  ['Too Sweet', 'Too Sweet by Hozier'],
  ['Just What I Needed', 'Just What I Needed (The Cars)'],
  ['25 or 6 to 4', '25 or 6 to 4- Chicago'],
  ['Chicago - 25 or 6 to 4', '25 or 6 to 4- Chicago'],
  ['Wonderwall', 'Oasis - Wonderwall'],
  ['Layla', 'Layla- Eric Clapton (unplugged)'],
  ['my own little tune', 'My Own Little Tune'],
])('finds %s', (title, name) => {
  expect(found(title)).toEqual([name]);
});

it.each([
  ...[
    'One Love',
    'Time After Time',
    'Sing Hallelujah',
    'Mary',
    'CCR - Lodi',
    'Pink Floyd',
    'Coldplay - Yellow',
    'Oasis - Whatever',
  ],
  ...['Metallica - Fuel', 'Hey You (unplugged)', 'Calypso', 'Rock Basic 5 8ths', '01', '', '♪'],
])('finds nothing for "%s"', (title) => {
  expect(found(title)).toEqual([]);
});

it('finds the factory card’s arrangements, and none of its beats', () => {
  expect(found('Radiohead - Creep', bundledCatalog)).toEqual(['Creep']);
  expect(found('1979', bundledCatalog)).toEqual(['1979']);
  expect(found('Shuffle Beat', bundledCatalog)).toEqual([]);
});
