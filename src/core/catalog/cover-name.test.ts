import { buildCatalog } from './build-catalog';
import { bundledPatterns } from './catalog';
import { isCover, readCoverName } from './cover-name';

it.each([
  ['Creedence Clearwater Revival Style', 'Proud Mary- CCR', 'Proud Mary', 'CCR'],
  ['Mine', 'Proud Mary- CCR Copy', 'Proud Mary', 'CCR'],
  ['Mine', 'In My Place- Coldplay Copy Copy', 'In My Place', 'Coldplay'],
  ['Mine', 'One- U2 Copy', 'One', 'U2'],
  ['Mine', '1999- Prince', '1999', 'Prince'],
  ['Mine', 'Kryptonite- 3 Doors Down', 'Kryptonite', '3 Doors Down'],
  ['Mine', 'Faith - George Michael', 'Faith', 'George Michael'],
  ['Mine', 'Too Sweet by Hozier', 'Too Sweet', 'Hozier'],
  ['Mine', 'Just What I Needed (The Cars)', 'Just What I Needed', 'The Cars'],
  ['The Rolling Stones Style', 'Angie', 'Angie', null],
])('in %s, %s is a cover', (folder, name, title, artist) => {
  expect(isCover(folder, name)).toBe(true);
  expect(readCoverName(name)).toEqual({ title, artist });
});

it.each([
  ['My Covers', 'Blues 3- 6/8 Copy'],
  ['My Covers', 'Half Time Shuffle'],
  ['Cajon Essentials', 'Cajon2- Pop Rock basic'],
  ['3-3-2 Rhythms', '3-3-2 Beats-Hats c c o Lead'],
  ['Flamenco vol.1', 'Alegria- soniquete antiguo'],
  ['Mine', 'Bolero (Percussion)'],
])('in %s, %s is a general beat', (folder, name) => expect(isCover(folder, name)).toBe(false));

it("takes no factory beat for a cover, nor its copy in the player's folder", () => {
  const covers = bundledPatterns.filter(
    ({ folder, name }) => isCover(folder, name) || isCover('Mine', `${name} Copy`),
  );
  expect(covers.map(({ name }) => name)).toEqual([]);
});

it('tells the covers of a card that was stored with them as general beats', () => {
  const songs = ['Proud Mary- CCR Copy', 'Rock 1 Copy'].map((name) => ({ name, facts: bundledPatterns[0] }));
  expect(buildCatalog('card', [{ name: 'Mine', songs }]).patterns.map(({ role }) => role)).toEqual([
    'song',
    'groove',
  ]);
});
