import { bundledCatalog } from '@/core/catalog/catalog';
import { currentRhythm } from '@/data/songs/song-rhythm';
import { songSetup } from '@/data/songs/song-setup';

import { stageBeat } from './stage-beat';
import { aChoice } from '../../../../test/support/sets';
import { aSong } from '../../../../test/support/songs';

const slowBlues = { bpm: 60, timeSig: '12/8', beatUnit: 'dottedQuarter', meter: 'ternary' };

test.each([
  ['the player’s own tempo', { chosenPattern: aChoice('Rock 10', 112) }, 112, 4],
  ['the song’s beat over a half-time pattern', { bpm: 160, chosenPattern: aChoice('Rock 10', 80) }, 160, 4],
  [
    'dotted quarters, where the pedal counts quarters',
    { ...slowBlues, chosenPattern: aChoice('Blues 4- 6/8', 99) },
    66,
    4,
  ],
  [
    'the song’s own tempo when its pattern is gone',
    { chosenPattern: { ...aChoice('Rock 10', 60), name: 'Gone' } },
    120,
    4,
  ],
])('blinks at %s', (_, values, perMinute, perBar) => {
  const song = aSong(values);
  expect(stageBeat(currentRhythm(song), songSetup(song, bundledCatalog))).toEqual({
    perMinute: expect.closeTo(perMinute),
    perBar,
  });
});
