import { buildCatalog } from './build-catalog';
import { findBundledPattern } from './catalog';
import { locateChoice, snapshotOf } from './chosen-pattern';

const [ROCK, BLUES] = [findBundledPattern('Rock', 'Rock 1'), findBundledPattern('Blues', 'Blues 4 - 6/8')];
const EDITED = { ...ROCK, kickAccents: '9090909090909090' };

const card = (folders) =>
  buildCatalog(
    'card',
    Object.entries(folders).map(([name, songs]) => ({
      name,
      songs: songs.map(([name, facts]) => ({ name, facts })),
    })),
  );
const chosen = snapshotOf(card({ Mine: [['Song +', ROCK]] }).patterns[0], 118);

test.each(
  [
    [
      'is reordered',
      {
        Mine: [
          ['Song -', ROCK],
          ['Song +', ROCK],
        ],
      },
      'found',
      [0, 1],
    ],
    ['has other letter case', { Intro: [], MINE: [['SONG +', ROCK]] }, 'found', [1, 0]],
    ['cannot be read', { Mine: [['Song +', null]] }, 'found', [0, 0]],
    [
      'has a namesake beside it',
      {
        Mine: [
          ['Song +', BLUES],
          ['Song +', ROCK],
        ],
      },
      'found',
      [0, 1],
    ],
    ['is in a renamed folder', { Other: [['Song +', BLUES]], Gigs: [['Song +', ROCK]] }, 'moved', [1, 0]],
    ['was copied to two other folders', { A: [['Song +', ROCK]], B: [['Song +', ROCK]] }, 'ambiguous'],
    [
      'is there twice',
      {
        Mine: [
          ['Song +', ROCK],
          ['Song +', ROCK],
        ],
      },
      'ambiguous',
    ],
    ['was edited', { Mine: [['Song +', EDITED]] }, 'found', [0, 0]],
    ['gave its name to a beat in another time', { Mine: [['Song +', BLUES]] }, 'ambiguous'],
    ['left its folder to a namesake', { Mine: [['Song +', EDITED]], Gigs: [['Song +', ROCK]] }, 'ambiguous'],
    ['left a near namesake', { Mine: [['Song -', ROCK]] }, 'missing'],
    ['left another beat of its name', { Other: [['Song +', BLUES]] }, 'missing'],
  ].map(([what, folders, status, address = null]) => [what, status, folders, address]),
)('a chosen pattern that %s is %s', (_, status, folders, address) => {
  const located = locateChoice(chosen, card(folders));
  expect([located.status, located.pattern ? [located.pattern.lsb, located.pattern.pc] : null]).toEqual([
    status,
    address,
  ]);
});
