import { applyCorrection } from '@/core/music/apply-correction';

import { styleOf } from './style';
import { itemFor, playing, rank, stated } from '../../../test/support/ranked';
import { aRhythm, aShuffle, aSixEight, aSongWithoutDrums, aWaltz } from '../../../test/support/rhythms';

const SHUFFLE = { feel: 'swing', swingUnit: 'eighth' };
const SWUNG_SIXTEENTHS = { feel: 'swing', swingUnit: 'sixteenth' };
const ONE_DROP = { kick: '0000900000009000', snareVoice: 'rim' };
const HALF_TIME = { kick: '9000000000002000', snare: '0000000090000000', hat: '9000900090009000' };
const FOUR_KICKS = '9000900090009000';

const first = (song) => {
  const [{ pattern, pedalBpm, speed, reasons }] = rank(song);
  return { ...pattern, style: styleOf(pattern), pedalBpm, speed, reasons };
};
const oneOf = (...words) => expect.stringMatching(new RegExp(`^(${words.join('|')})$`));
const withAccents = (overrides, kickAccents, snareAccents) =>
  aRhythm(overrides, { kickAccents, snareAccents });

describe('by the song’s drums', () => {
  it.each([
    ['plain rock', playing({}, {}), { style: 'kit', pedalBpm: 120, speed: 'same' }],
    [
      'a kick after 3',
      playing({}, { kick: '9000000090900000' }),
      { reasons: expect.arrayContaining(['kickAfter3']) },
    ],
    [
      'a rare but clear beat',
      playing({ bpm: 100 }, { kick: '9000000000900000', snare: '0000009000009000' }),
      { name: 'Rock 10' },
    ],
    ['a one drop', playing({ bpm: 76 }, ONE_DROP), { name: expect.stringMatching(/one drop/), pedalBpm: 76 }],
    [
      'a one drop under sixteenth hats',
      playing({ bpm: 76, groove: 'sixteenth' }, { ...ONE_DROP, hat: '9'.repeat(16) }),
      { name: expect.stringMatching(/one drop/), reasons: expect.arrayContaining(['oneDrop']) },
    ],
    [
      'a one drop counted twice as fast',
      playing({ bpm: 150 }, { kick: '0000000090000000', snare: '0000000090000000' }),
      { style: 'reggae', pedalBpm: 75, speed: 'half' },
    ],
    [
      'a one drop counted twice as fast, with its skank heard as a snare and its bass as a kick',
      playing({ bpm: 144 }, { kick: '6000000090000000', snare: '0000700030007000' }),
      { name: expect.stringMatching(/one drop/), pedalBpm: 72, reasons: expect.arrayContaining(['oneDrop']) },
    ],
    [
      'the same, with a faint skank and a firm snare on the drop',
      playing({ bpm: 150 }, { kick: '7000000090000000', snare: '0000300060003000' }),
      { name: expect.stringMatching(/one drop/), pedalBpm: 75 },
    ],
    [
      'a kick after 3, with the bar line a sixteenth late',
      playing({}, { kick: '0000000909000009', snare: '0009000000090000', hat: '0909090909090909' }),
      { reasons: expect.arrayContaining(['kickAfter3']) },
    ],
    [
      'a one drop counted twice as fast, with the drop taken for the downbeat',
      playing({ bpm: 160 }, { kick: '9000000020000000', snare: '5000500000004000' }),
      { name: expect.stringMatching(/one drop/), pedalBpm: 80 },
    ],
    [
      'jazz on a ride, with the hi-hat’s foot heard as a backbeat',
      playing(
        { bpm: 150, ...SHUFFLE },
        {
          stepsPerQuarter: 3,
          kick: '300000100000',
          snare: '000900000900',
          hat: '900908900908',
          timekeeper: 'ride',
        },
      ),
      { folder: 'Jazz' },
    ],
    ['house', playing({ bpm: 126 }, { kick: FOUR_KICKS, hat: '0090009000900090' }, 0.9), { style: 'dance' }],
    [
      'drum and bass',
      playing({ bpm: 174 }, { kick: '9000000000900000' }, 0.9),
      { folder: 'Drum & Bass', pedalBpm: 87, speed: 'half' },
    ],
    ['a ballad at 52, heard at 104', playing({ bpm: 104 }, HALF_TIME), { style: 'ballad', pedalBpm: 52 }],
    ['a ballad at 64, heard at 128', playing({ bpm: 128 }, HALF_TIME), { style: 'ballad', pedalBpm: 64 }],
    [
      'a country two-beat, heard at half its tempo',
      playing({ bpm: 105 }, { kick: FOUR_KICKS, snare: '0090009000900090' }),
      { style: oneOf('country', 'train'), pedalBpm: 210, speed: 'double' },
    ],
    [
      'the same two-beat, with its snare taken for the beat',
      playing({ bpm: 105 }, { kick: '0090009000900090', snare: '8000800080008000' }),
      { style: oneOf('country', 'train'), pedalBpm: 210 },
    ],
    [
      'Motown, with the snare on every beat',
      playing({ bpm: 130 }, { kick: '0000009000900090', snare: FOUR_KICKS }),
      { name: expect.stringMatching(/4 on snare/), pedalBpm: 130 },
    ],
    [
      'a half-time shuffle',
      playing(
        { bpm: 86, groove: 'sixteenth', ...SWUNG_SIXTEENTHS },
        {
          stepsPerQuarter: 6,
          kick: '900009000009000900000000',
          snare: '000000900000000000900000',
          hat: '909'.repeat(8),
        },
      ),
      { swingUnit: 'sixteenth', pedalBpm: 86 },
    ],
    [
      'jazz',
      playing(
        { bpm: 132, ...SHUFFLE },
        { stepsPerQuarter: 3, kick: '200100200101', snare: '101102101102', hat: '900909900909' },
      ),
      { folder: 'Jazz', reasons: expect.arrayContaining(['jazzTime']) },
    ],
    [
      'a backbeat heard a beat late',
      playing({}, { kick: '0000900000909000', snare: '9000000090000000' }),
      { style: 'kit' },
    ],
  ])('leads %s as a drummer would', (_, song, expected) => {
    expect(first(song)).toMatchObject(expected);
  });

  it('keeps the heard bar line under a two-bar beat whose second bar is the usual one', () => {
    const loop = {
      bars: 2,
      kick: '90000000009000009090000000900000',
      snare: '0000900900009000'.repeat(2),
      hat: '9090'.repeat(8),
    };
    const leaders = rank(playing({ bpm: 107 }, loop)).slice(0, 3);
    expect(leaders.map(({ pattern }) => pattern.name)).toContain('Rock 13');
  });

  it('still hears a one drop once the player has halved its tempo', () => {
    const song = playing({ bpm: 144 }, { kick: '6000000090000000', snare: '0000700030007000' });
    expect(first(applyCorrection(song, { beatBpm: 72 }))).toMatchObject({ style: 'reggae', pedalBpm: 72 });
  });

  it('tells the 6/8 patterns apart under sixteenth hats', () => {
    const loop = { kick: '900000000040', snare: '000000900000', hat: '9'.repeat(12) };
    const ranking = rank(playing({ ...aSixEight(55), groove: 'sixteenth' }, loop));
    expect(ranking[0]).toMatchObject({ pattern: { timeSig: '6/8' }, pedalBpm: 83 });
    expect(ranking[0].score).toBeGreaterThan(Math.max(90, ranking[5].score));
  });
});

describe('by style', () => {
  it.each([
    ['a fast backbeat', playing({ bpm: 170 }, {})],
    [
      'a fast, faint backbeat',
      playing({ bpm: 156 }, { kick: '8000000080000000', snare: '1000500010005000' }),
    ],
    ['fast rock with a lone kick on 1', playing({ bpm: 150 }, { kick: '9000000000000000' })],
    ['a soul beat with no kick on 3', playing({ bpm: 116 }, { kick: '9000009000900000' })],
    ['a fast twist', playing({ bpm: 185 }, { snare: '0000904000009080', hat: '4070503030605030' })],
    ['a backbeat whose kick was not heard', playing({ bpm: 130 }, { kick: '0000000000000000' })],
    ['rock with a kick on every beat', playing({ bpm: 126 }, { kick: FOUR_KICKS })],
    ['faint, muddled drums', playing({ bpm: 134 }, { kick: '5030503050305030', snare: '1040304010403040' })],
    [
      'a backbeat with ghost notes',
      playing({ bpm: 110 }, { kick: '9000004000900000', snare: '2020902020209030' }),
    ],
    ['driving strums without drums', aSongWithoutDrums({ bpm: 130 }, 0.8)],
  ])('leads %s with sticks on a kit', (_, song) => {
    expect(first(song).style).toEqual(oneOf('kit', 'country'));
  });

  it.each([
    [96, 96],
    [186, 93],
  ])('plays gently to a soft song without drums, heard at %d', (bpm, pedalBpm) => {
    expect(first(aSongWithoutDrums({ bpm }, 0.1))).toMatchObject({
      style: oneOf('brushes', 'hands', 'ballad'),
      pedalBpm,
    });
  });

  it('leads with brushes for a soft song that has them', () => {
    expect(first(playing({ bpm: 100 }, { kick: '9000000000900000', snareVoice: 'brushes' }, 0.1)).style).toBe(
      'brushes',
    );
  });

  it.each([90, 120, 165])('leads a swung waltz at %d with brushes only when it is soft', (bpm) => {
    const song = { bpm, meter: 'ternary', timeSig: '3/4', ...SHUFFLE };
    const loop = { stepsPerQuarter: 3, kick: '900000000', snare: '000900900', hat: '900909900' };
    const loud = first(playing(song, loop, 0.8));
    expect(loud.style).not.toBe('brushes');
    expect(loud.timeSig).toEqual(oneOf('3/4', '6/8'));
    expect(first(playing(song, loop, 0.1))).toMatchObject({ style: 'brushes', timeSig: '3/4' });
  });
});

describe('by what a player states', () => {
  it.each([
    [{}, { style: 'kit', groove: 'eighth', feel: 'straight', pedalBpm: 120 }],
    [
      { bpm: 96, groove: 'sixteenth' },
      { groove: 'sixteenth', pedalBpm: 96 },
    ],
    [{ bpm: 52 }, { style: 'ballad', pedalBpm: 52 }],
    [SHUFFLE, { swingUnit: 'eighth', pedalBpm: 120 }],
    [
      { bpm: 86, ...SWUNG_SIXTEENTHS },
      { swingUnit: 'sixteenth', pedalBpm: 86 },
    ],
    [
      { bpm: 150, timeSig: '3/4' },
      { name: 'Waltz', pedalBpm: 150 },
    ],
    [
      { bpm: 100, timeSig: '3/4' },
      { timeSig: '3/4', pedalBpm: 100 },
    ],
    [
      { bpm: 63, timeSig: '6/8', beatUnit: 'dottedQuarter' },
      { timeSig: '6/8', pedalBpm: 95 },
    ],
    [
      { bpm: 172, timeSig: '5/4', ...SHUFFLE },
      { timeSig: '5/4', pedalBpm: 172 },
    ],
    [
      { bpm: 124, timeSig: '7/4', ...SHUFFLE },
      { timeSig: '7/4', pedalBpm: 124 },
    ],
    [{ timeSig: '7/8' }, { timeSig: '7/8', pedalBpm: 120 }],
  ])('ranks a tapped song %j', (song, expected) => {
    expect(first(stated(song))).toMatchObject(expected);
  });

  it.each([
    [{ groove: 'sixteenth' }, { groove: 'sixteenth', pedalBpm: 96 }],
    [{ feel: 'swing' }, { swingUnit: 'eighth', pedalBpm: 96 }],
    [{ timeSig: '3/4' }, { timeSig: '3/4', pedalBpm: 96 }],
    // The drummer's strokes stay where they were, so the same beat fits as before.
    [{ beatBpm: 192 }, { style: 'kit', pedalBpm: 96, speed: 'half' }],
    [{ beatBpm: 48 }, { pedalBpm: 96, speed: 'double' }],
  ])('follows the correction %j', (correction, expected) => {
    expect(first(applyCorrection(playing({ bpm: 96 }, {}), correction))).toMatchObject(expected);
  });
});

describe('by the first release’s one bar of accents', () => {
  const turned = (accents, beats) => accents.slice(beats * 4) + accents.slice(0, beats * 4);

  it('does not depend on which beat was taken for the first', () => {
    const scores = (beats) =>
      rank(withAccents({}, turned('9000007000900000', beats), turned('0000900200009000', beats))).map(
        ({ score }) => score,
      );
    for (const beats of [1, 2, 3]) expect(scores(beats)).toEqual(scores(0));
  });

  it('finds a one drop from the wrong downbeat', () => {
    expect(first(withAccents({ bpm: 78 }, '9000000090000000', '9000000090000000')).style).toBe('reggae');
  });

  it('ignores the accents of a song without drums', () => {
    const strummed = aRhythm({ bpm: 96 }, { drumPresence: 0.05, kickAccents: FOUR_KICKS });
    expect(first(strummed)).toMatchObject({ style: 'kit', reasons: expect.arrayContaining(['plainBeat']) });
  });

  it('plays 6/8 at 63 on a 6/8 pattern at 95, or on a shuffle at 63', () => {
    expect(first(aSixEight(63))).toMatchObject({ timeSig: '6/8', pedalBpm: 95 });
    expect(itemFor(aSixEight(63), 'Shuffle Beat')).toMatchObject({
      pedalBpm: 63,
      reasons: expect.arrayContaining(['tripletKin']),
    });
  });

  it('gives a shuffle a shuffle, and a waltz the waltz', () => {
    expect(first(aShuffle(120))).toMatchObject({ swingUnit: 'eighth', pedalBpm: 120 });
    expect(first(aWaltz(150))).toMatchObject({ name: 'Waltz', pedalBpm: 150 });
  });
});
