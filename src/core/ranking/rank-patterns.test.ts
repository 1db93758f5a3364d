import * as fc from 'fast-check';

import { buildCatalog } from '@/core/catalog/build-catalog';
import { bundledCatalog } from '@/core/catalog/catalog';

import { rankPatterns, topPattern } from './rank-patterns';
import { isMiss } from './reasons';
import { patternWithId } from '../../../test/support/patterns';
import { anyRhythm, aRhythm, aShuffle, aSixEight, aWaltz } from '../../../test/support/rhythms';

const rank = (rhythm) => rankPatterns(rhythm, bundledCatalog);
const best = (rhythm, count) =>
  rank(rhythm)
    .slice(0, count)
    .map(({ pattern }) => pattern);
const itemFor = (rhythm, name) => rank(rhythm).find(({ pattern }) => pattern.name === name);
const beat = (overrides, kickAccents, snareAccents) => aRhythm(overrides, { kickAccents, snareAccents });
const turned = (accents, beats) => accents.slice(beats * 4) + accents.slice(0, beats * 4);

describe('as a drummer would choose', () => {
  it('leads a plain rock song with the most used plain beats', () => {
    expect(best(aRhythm(), 5).map(({ name }) => name)).toEqual(
      expect.arrayContaining(['Rock 1', 'Blues 1', 'Pop 10- 8ths']),
    );
    expect(
      best(aRhythm(), 10).filter(({ folder }) => ['Latin', 'Brazilian', 'Reggae'].includes(folder)),
    ).toEqual([]);
    expect(rank(aRhythm())[0].reasons).toEqual([
      'sameAccents',
      'sameMeter',
      'eighthHats',
      'straight',
      'inTempo',
      'widelyUsed',
    ]);
  });

  it.each([
    ['on 2 and 4', {}, '0000900000009000', '0000900000009000'],
    ['heard from the wrong downbeat', {}, '9000000090000000', '9000000090000000'],
    ['on 3 alone', {}, '0000000090000000', '0000000090000000'],
    ['under a busy bass', {}, '3020902030109020', '0020803000309020'],
    ['with sixteenth hats', { groove: 'sixteenth' }, '0000900000009000', '0000900000009000'],
    ['swung', { feel: 'swing', swingUnit: 'sixteenth' }, '0000900000009000', '0000900000009000'],
  ])('gives a one drop %s Reggae first', (_, overrides, kick, snare) => {
    expect(best(beat({ bpm: 78, ...overrides }, kick, snare), 1)[0].folder).toBe('Reggae');
  });

  it.each(['0000900000009000', '0000000000000000', '2010901020109010'])(
    'gives four on the floor under the snare %s Techno or Pop 11',
    (snare) => {
      const [first] = rank(beat({ bpm: 124 }, '9010801090108010', snare));
      expect([first.pattern.folder, first.reasons[0]]).toEqual(['Techno', 'fourOnTheFloor']);
      expect(best(beat({ groove: 'sixteenth' }, '9000900090009000', snare), 1)[0].name).toBe('Pop 11- 16ths');
    },
  );

  it('gives a song without drums plain beats, whatever its strumming looked like', () => {
    const strummed = aRhythm({ bpm: 96 }, { drumPresence: 0.05, kickAccents: '9000900090009000' });
    for (const { pattern, reasons } of rank(strummed).slice(0, 5)) {
      expect(pattern).toMatchObject({
        snareAccents: '0000900000009000',
        kickAccents: expect.stringMatching(/^[89]00000.0[89]/),
      });
      expect(reasons[0]).toBe('plainBeat');
    }
  });

  it('puts a clear but little used beat ahead of the favourites', () => {
    expect(best(beat({ bpm: 100 }, '9020000000900000', '0000009000009000'), 1)[0].name).toBe('Rock 10');
  });

  it('does not depend on which beat was taken for the first', () => {
    const scores = (beats) =>
      rank(beat({}, turned('9000007000900000', beats), turned('0000900200009000', beats))).map(
        ({ score }) => score,
      );
    for (const beats of [1, 2, 3]) expect(scores(beats)).toEqual(scores(0));
  });

  it('plays 6/8 at 63 on a 6/8 pattern at 95, or on a shuffle at 63', () => {
    const song = aSixEight(63);
    expect(best(song, 7).map(({ timeSig }) => timeSig)).toEqual(Array(7).fill('6/8'));
    expect(itemFor(song, 'Blues 4- 6/8').pedalBpm).toBe(95);
    expect(itemFor(song, 'Country 1- Shuffle')).toMatchObject({
      pedalBpm: 63,
      reasons: expect.arrayContaining(['tripletKin', 'songSlower']),
    });
  });

  it('gives a shuffle shuffles, and 6/8 when it is too slow for them', () => {
    expect(best(aShuffle(120), 10).map(({ swingUnit }) => swingUnit)).toEqual(Array(10).fill('eighth'));
    expect(rank(aShuffle(66))[0]).toMatchObject({ pattern: { timeSig: '6/8' }, pedalBpm: 99 });
  });

  it('gives swung eighths without a backbeat Jazz first', () => {
    const comping = beat(
      { bpm: 132, feel: 'swing', swingUnit: 'eighth' },
      '4000300030000000',
      '3040300000403040',
    );
    expect(best(comping, 3).map(({ folder }) => folder)).toEqual(['Jazz', 'Jazz', 'Jazz']);
    expect(rank(comping)[0].reasons[0]).toBe('jazzTime');
  });

  it('gives a waltz the waltz', () => {
    expect(rank(aWaltz(150))[0]).toMatchObject({ pattern: { name: 'Waltz' }, pedalBpm: 150 });
  });
});

describe('the formula', () => {
  const rock = patternWithId(bundledCatalog, 'rock--rock-1');
  const ideal = { ...rock, kickAccents: '9000000090000000', listedSongs: 250, bpmMin: 100, bpmMax: 140 };
  const catalogOf = (...facts) =>
    buildCatalog('card', [
      { name: 'Mine', songs: facts.map((f, i) => ({ name: `${i}`, facts: f && { ...ideal, ...f } })) },
    ]);

  it.each([
    [{}, 100, []],
    [{ groove: 'sixteenth' }, 75, ['busierHats']],
    [{ feel: 'swing', swingUnit: 'eighth' }, 80, ['patternSwings']],
    [{ timeSig: '2/4', kickAccents: '90000000', snareAccents: '00009000' }, 100, []],
    [{ timeSig: '7/8', groove: 'sixteenth' }, 40, ['otherMeter', 'busierHats']],
    [{ bpmMax: 120 }, 100, []],
    [{ bpmMax: 115 }, 95, ['songFaster']],
    [{ bpmMin: 130 }, 90, ['songSlower']],
    [{ bpmMin: 160, bpmMax: 200 }, 80, ['songSlower']],
  ])('scores %j as %d', (facts, score, misses) => {
    const [item] = rankPatterns(aRhythm(), catalogOf(facts));
    expect([item.score, item.reasons.filter(isMiss)]).toEqual([score, misses]);
  });

  it('counts swing on the other note value as a partial match', () => {
    const song = aRhythm({ feel: 'swing', swingUnit: 'eighth' });
    const [item] = rankPatterns(song, catalogOf({ feel: 'swing', swingUnit: 'sixteenth' }));
    expect([item.score, item.reasons.at(-1)]).toEqual([87, 'otherSwing']);
  });

  it('breaks a tie by distance to the default tempo, and keeps an unread song last', () => {
    const catalog = catalogOf(null, { defaultBpm: 100 }, { defaultBpm: 125 }, { defaultBpm: 110 });
    expect(rankPatterns(aRhythm(), catalog).map(({ pattern }) => pattern.name)).toEqual(['2', '3', '1', '0']);
    expect(topPattern(aRhythm(), catalog).name).toBe('2');
    expect(topPattern(aRhythm(), catalogOf(null)).name).toBe('0');
  });
});

it('ranks the whole catalog for any song, with no sound check or fixed song in the top 10', () => {
  fc.assert(
    fc.property(anyRhythm, (rhythm) => {
      const ranking = rank(rhythm);
      expect(new Set(ranking.map(({ pattern }) => pattern.id)).size).toBe(236);
      expect(ranking.every(({ score }, i) => score >= 0 && score <= (ranking[i - 1]?.score ?? 100))).toBe(
        true,
      );
      expect(ranking.slice(0, 10).map(({ pattern }) => pattern.role)).toEqual(Array(10).fill('groove'));
      expect(
        ranking.every(({ reasons }) => /^0*1*$/.test(reasons.map((r) => Number(isMiss(r))).join(''))),
      ).toBe(true);
      expect(topPattern(rhythm, bundledCatalog)).toBe(ranking[0].pattern);
    }),
    { seed: 2, numRuns: 300 },
  );
});
