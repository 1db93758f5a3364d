import * as fc from 'fast-check';

import { buildCatalog } from '@/core/catalog/build-catalog';
import { bundledCatalog } from '@/core/catalog/catalog';
import { pedalBpm } from '@/core/music/pedal-tempo';
import { translations } from '@/lib/i18n';

import { adviceStrength, rankPatterns, ratePattern, suggestPattern } from './rank-patterns';
import { kindOfReason } from './reasons';
import { styleOf } from './style';
import { traitsOf } from './traits';
import { patternWithId } from '../../../test/support/patterns';
import { itemFor, playing, rank, stated } from '../../../test/support/ranked';
import {
  aDrumPart,
  aLoop,
  anyRhythm,
  aRhythm,
  aSongWithoutDrums,
  aSongWithSections,
} from '../../../test/support/rhythms';

const rock = patternWithId(bundledCatalog, 'rock--rock-1');
const cardOf = (...songs) =>
  buildCatalog('card', [
    {
      name: 'Mine',
      songs: songs.map((facts, index) => ({
        name: facts?.name ?? `Beat ${index}`,
        facts: facts && { ...rock, ...facts },
      })),
    },
  ]);
const adviceOf = ({ pattern, pedalBpm, speed, reasons, partCues }) => [
  pattern,
  pedalBpm,
  speed,
  reasons,
  partCues,
];
const missesOf = ({ reasons }) => reasons.filter((reason) => kindOfReason(reason) === 'miss');

describe('the formula', () => {
  const rate = (facts, song = stated()) => ratePattern(song, { ...rock, ...facts }, 'same');

  it.each([
    [{ bpmMax: 120 }, 0, []],
    [{ bpmMax: 115 }, 5, ['songFaster']],
    [{ bpmMin: 130 }, 10, ['songSlower']],
    [{ bpmMin: 160 }, 20, ['songSlower']],
  ])('takes for %j %d points off', (facts, points, misses) => {
    expect(rate({}).score - rate(facts).score).toBeCloseTo(points);
    expect(missesOf(rate(facts))).toEqual(misses);
  });

  it('gives another feel none of its 20 points', () => {
    const swung = rate({ feel: 'swing', swingUnit: 'eighth' });
    expect([swung.score < 80, missesOf(swung)]).toEqual([true, ['patternSwings']]);
  });

  it('gives another meter none of its 35 points', () => {
    expect(rate({ timeSig: '7/8' }).score).toBeLessThan(65);
    expect(missesOf(rate({ timeSig: '7/8' }))).toEqual(['otherMeter']);
  });

  it('counts the other feel by its odds', () => {
    const song = stated({ feelConfidence: 60 });
    expect(rate({}, song).score - rate({ feel: 'swing', swingUnit: 'eighth' }, song).score).toBeCloseTo(
      20 / 3,
      0,
    );
  });

  it('breaks a tie by distance to the default tempo, and keeps an unread song last, with no tempo', () => {
    const ranking = rankPatterns(stated(), cardOf(null, { defaultBpm: 118 }, { defaultBpm: 121 }));
    expect(ranking[0].score).toBe(ranking[1].score);
    expect(ranking.map(({ pattern, pedalBpm }) => [pattern.name, pedalBpm])).toEqual([
      ['Beat 2', 120],
      ['Beat 1', 120],
      ['Beat 0', null],
    ]);
    expect(suggestPattern(stated(), '', cardOf(null))).toMatchObject({ score: 0, pedalBpm: null });
  });
});

describe('parts', () => {
  const partsFor = (loops, name) =>
    itemFor(aRhythm({ drumPart: aDrumPart(loops) }), name).partCues.map(({ part }) => part);
  const fourKicks = aLoop({ kick: '9000900090009000' });

  it('gives each section the part that is most like it, and none to a rest', () => {
    expect(partsFor([aLoop(), fourKicks], 'Pop 6- 8ths')).toEqual([null, 1, 2, 1, 2]);
    expect(partsFor([fourKicks, aLoop()], 'Pop 6- 8ths')).toEqual([null, 2, 1, 2, 1]);
  });

  it('gives the ride to the part with a ride', () => {
    expect(partsFor([aLoop({ timekeeper: 'ride' }), aLoop()], 'Blues 1')).toEqual([null, 2, 1, 2, 1]);
  });

  it('weighs each beat by how long it is played', () => {
    const loops = [aLoop({ kick: '9000009090000000' }), aLoop({ kick: '9000000000900000' })];
    const lead = (changeSec) => {
      const sections = [
        { fromSec: 0, toSec: changeSec, loop: 0 },
        { fromSec: changeSec, toSec: 200, loop: 1 },
      ];
      const song = aRhythm({ drumPart: { ...aDrumPart(loops), sections } });
      return itemFor(song, 'Blues 2').score - itemFor(song, 'Rock 3').score;
    };
    expect(lead(180)).toBeGreaterThan(0);
    expect(lead(20)).toBeLessThan(0);
  });

  it('has no cues for a song without sections or drums', () => {
    expect([stated(), aRhythm(), aSongWithoutDrums()].flatMap((song) => rank(song)[0].partCues)).toEqual([]);
  });
});

describe('reasons', () => {
  it('names what is the pattern’s own, and then what matched', () => {
    expect(itemFor(aSongWithSections(), 'Blues 2').reasons).toEqual([
      ...['kickBefore3', 'rimClicks', 'rideInPart2'],
      expect.stringMatching(/^(same|close)Accents$/),
      ...['sameMeter', 'eighthHats', 'straight', 'inTempo'],
    ]);
  });

  it.each([aSongWithSections(), stated(), stated({ bpm: 90, groove: 'sixteenth' })])(
    'tells most of ten rows apart',
    (song) => {
      const lines = rank(song)
        .slice(0, 10)
        .map(({ reasons }) => reasons.join());
      expect(new Set(lines).size).toBeGreaterThanOrEqual(8);
    },
  );

  it('has words for every trait in the catalog', () => {
    expect(Object.keys(translations.en.reasons)).toEqual(
      expect.arrayContaining(bundledCatalog.patterns.flatMap(traitsOf)),
    );
  });
});

it.each([
  ['close', playing({}, {})],
  ['usable', stated()],
  ['nearest', playing({ bpmConfidence: 26 }, { kick: '7010003050201020', snare: '1000601010106010' })],
  ['nearest', playing({}, { kick: '0909000900090900', snare: '9000009000900000', hat: '0900090009000900' })],
  ['nearest', stated({ timeSig: '5/4', feel: 'swing', swingUnit: 'eighth' })],
])('calls the advice %s', (strength, song) => {
  expect(adviceStrength(song, rank(song)[0])).toBe(strength);
});

it('suggests the card’s own version of the song, at the speed it was made for', () => {
  const card = cardOf({}, { name: 'Comfortably Numb- Pink Floyd', defaultBpm: 64, bpmMin: 50, bpmMax: 85 });
  expect(suggestPattern(stated({ bpm: 128 }), '06 Comfortably Numb', card)).toMatchObject({
    pattern: { pc: 1 },
    pedalBpm: 64,
    speed: 'half',
  });
  expect(suggestPattern(stated(), 'Hey You', card).pattern.pc).toBe(0);
});

const anyRow = fc.string({ unit: fc.constantFrom(...'0000000159'), minLength: 16, maxLength: 16 });
const anyLoop = fc.record({ kick: anyRow, snare: anyRow, hat: anyRow }).map(aLoop);
const anySong = fc.oneof(
  anyRhythm,
  fc
    .tuple(fc.integer({ min: 60, max: 200 }), fc.array(anyLoop, { minLength: 1, maxLength: 3 }))
    .map(([bpm, loops]) => aRhythm({ bpm, drumPart: aDrumPart(loops) })),
);

describe('the rows behind the first', () => {
  const beat = (name, hits) => ({ name, loops: `1,4/4,1,,2,${hits}S12x24xHw6wwwwwww` });
  const twins = (name) => Array.from({ length: 12 }, (_, index) => beat(`${name} ${index}`, 'Kx24x'));
  const namesFor = (loop, ...songs) =>
    rankPatterns(playing({ bpm: 100 }, loop), cardOf(...songs)).map(({ pattern }) => pattern.name);

  it('offers another reading of a doubtful kick before a twin of the first pattern', () => {
    const names = namesFor(
      { kick: '9000000090300000' },
      ...twins('Plain').slice(0, 4),
      beat('Other', 'Kx24x6x'),
    );
    expect(names[0]).toBe('Plain 0');
    expect(names.slice(1, 3)).toContain('Other');
  });

  it('offers no beat that is far off for the sake of variety', () => {
    const names = namesFor(
      { kick: '9000000090000000' },
      ...twins('Plain').slice(0, 4),
      beat('Other', 'Kx18x12x'),
    );
    expect(names.at(-1)).toBe('Other');
  });

  it('shows the best of several styles among ten rows', () => {
    const topTen = rank(playing({ bpm: 110 }, { kick: '9000000090900000' })).slice(0, 10);
    expect(new Set(topTen.map(({ pattern }) => styleOf(pattern))).size).toBeGreaterThanOrEqual(4);
  });

  it('offers a general beat third, in case the style was mistaken', () => {
    const firstRows = rank(playing({ bpm: 174 }, { kick: '9000000000900000' }, 0.9)).slice(0, 3);
    expect(firstRows.map(({ pattern }) => styleOf(pattern))).toEqual(['drumAndBass', 'drumAndBass', 'kit']);
  });

  it('keeps dance patterns out of the ten rows for a soft song without drums', () => {
    const topTen = rank(aSongWithoutDrums({ bpm: 186 }, 0.1)).slice(0, 10);
    expect(topTen.map(({ pattern }) => styleOf(pattern))).not.toContain('dance');
  });
});

it('keeps a polka pattern among the first rows for its own beat, behind a general one', () => {
  const names = rank(
    playing({ bpm: 84 }, { kick: '9000900090009000', snare: '0090009000900090', hat: '0090009000900090' }),
  ).map(({ pattern }) => pattern.name);
  expect(names.slice(1, 10)).toContain('Polka');
});

it('ranks the whole catalog for any song, in time with it, with no sound check or fixed song in the top 10', () => {
  fc.assert(
    fc.property(anySong, (song) => {
      const ranking = rank(song);
      const topTen = ranking.slice(0, 10);
      expect(new Set(ranking.map(({ pattern }) => pattern.id)).size).toBe(236);
      expect(ranking.every(({ score }, i) => score >= 0 && score <= (ranking[i - 1]?.score ?? 100))).toBe(
        true,
      );
      expect(topTen.map(({ pattern }) => pattern.role)).toEqual(Array(10).fill('groove'));
      for (const item of topTen) {
        const paced = pedalBpm(song, item.pattern.timeSig) * { same: 1, half: 0.5, double: 2 }[item.speed];
        expect(Math.abs(item.pedalBpm - paced)).toBeLessThanOrEqual(1.5);
      }
      const [suggested, rated] = [
        suggestPattern(song, '', bundledCatalog),
        ratePattern(song, ranking[5].pattern),
      ];
      expect([suggested.score, adviceOf(suggested)]).toEqual([ranking[0].score, adviceOf(ranking[0])]);
      expect(adviceOf(rated)).toEqual(adviceOf(ranking[5]));
      const distances = ranking.map(({ pattern, pedalBpm }) => Math.abs(pedalBpm - pattern.defaultBpm));
      expect(
        ranking.every(({ score }, i) => score !== ranking[i - 1]?.score || distances[i] >= distances[i - 1]),
      ).toBe(true);
    }),
    { seed: 2, numRuns: 150 },
  );
});
