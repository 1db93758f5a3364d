import { bundledCatalog } from '@/core/catalog/catalog';

import { retimedChoice } from './choose-pattern';
import { songSetup } from './song-setup';
import { restated, USUAL_STYLE } from './stated-rhythm';
import { aDrumPart, aSixEight } from '../../../test/support/rhythms';
import { aChoice } from '../../../test/support/sets';
import { aSong } from '../../../test/support/songs';

const withRock2 = (change) => ({
  ...bundledCatalog,
  patterns: bundledCatalog.patterns.flatMap((pattern) =>
    pattern.name === 'Rock 2' ? change(pattern) : pattern,
  ),
});

describe('the setup', () => {
  const song = aSong({ chosenPattern: aChoice('Rock 2', 61), drumPart: aDrumPart() });

  test('of a choice has the player’s tempo, its speed and a cue for each section', () => {
    const setup = songSetup(song, bundledCatalog);
    expect(setup).toMatchObject({
      status: 'found',
      pedalBpm: 61,
      address: { folderNumber: 19, songNumber: 2 },
    });
    expect([setup.match.speed, setup.match.partCues.length]).toEqual(['half', 5]);
    expect(songSetup(song, bundledCatalog)).toBe(setup);
  });

  test('is a suggestion until the player chooses', () => {
    expect(songSetup(aSong(), bundledCatalog)).toMatchObject({ status: 'suggested', pedalBpm: 120 });
  });

  test.each([
    [
      'moved',
      (rock) => ({ ...rock, folder: 'Mine', lsb: 40 }),
      expect.objectContaining({ folderNumber: 41 }),
    ],
    ['missing', () => [], null],
    ['ambiguous', (rock) => [rock, { ...rock, pc: 30 }], null],
    ['found', (rock) => ({ ...rock, addressCertainty: 'unknown' }), null],
  ])('follows a pattern that is %s', (status, change, address) => {
    expect(songSetup(song, withRock2(change))).toMatchObject({
      status,
      address,
      name: 'Rock 2',
      pedalBpm: 61,
    });
  });
});

test.each([
  ['follows a correction, if it was the song’s', 120, { beatBpm: 90 }, 90],
  ['stays while it is still in time', 120, { beatBpm: 60 }, undefined],
  ['stays if the player set it', 116, { beatBpm: 90 }, undefined],
])('a chosen pedal tempo %s', (_, pedalBpm, correction, expected) => {
  const song = aSong({ chosenPattern: aChoice('Rock 2', pedalBpm) });
  expect(retimedChoice(song, { ...song, correction })?.pedalBpm).toBe(expected);
});

test('a 4/4 pattern chosen for a 6/8 song follows it to the quarter notes', () => {
  const song = aSong({ ...aSixEight(65.3), chosenPattern: aChoice('Rock 2', 65) });
  expect(retimedChoice(song, { ...song, correction: { beatBpm: 98, timeSig: '4/4' } }).pedalBpm).toBe(98);
});

test('a stated shuffle is straight in 12/8, which counts dotted quarters until the player says otherwise', () => {
  const compound = restated(restated(USUAL_STYLE, { swingUnit: 'eighth' }), { timeSig: '12/8' });
  expect(compound).toMatchObject({ feel: 'straight', swingUnit: null, beatUnit: 'dottedQuarter' });
  expect(restated(restated(compound, { beatUnit: 'quarter' }), { timeSig: '6/8' }).beatUnit).toBe('quarter');
  expect(restated(compound, { timeSig: '3/4' }).beatUnit).toBe('quarter');
});
