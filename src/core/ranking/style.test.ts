import { stylesOf } from './style';

it('reads each pattern’s style from its own name, folder or kit', () => {
  const patterns = [
    ['Ska', 'Mine', 'Rock'],
    ['Alaska', 'Mine', 'Rock'],
    ['İİİİİİ Polka polka', 'Mine', null],
    ['Ska', 'Mine', 'Rock'],
    ['Hip', 'Mine', 'Rock'],
    ['Hop', 'Mine', 'Rock'],
    ['Bossa', 'Jazz', 'Rock'],
    ['Beat', 'Mine', 'Brushes'],
    ['Jungle Toms', 'Rock', 'Rock'],
  ].map(([name, folder, kit]) => ({ name, folder, kit }));
  expect(stylesOf(patterns)).toEqual([
    'ska',
    'kit',
    'polka',
    'ska',
    'kit',
    'kit',
    'latin',
    'brushes',
    'toms',
  ]);
});
