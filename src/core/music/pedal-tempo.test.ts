import * as fc from 'fast-check';

import { patternQuartersPerBeat, pedalBpm, speedOfPedalBpm } from './pedal-tempo';
import { anyRhythm } from '../../../test/support/rhythms';

it.each([
  [120.4, 'quarter', '4/4', '4/4', 120],
  [120.5, 'quarter', '4/4', '2/4', 121],
  [120, 'quarter', '4/4', '3/4', 120],
  [120, 'quarter', '4/4', '7/8', 120],
  [63, 'quarter', '4/4', '12/8', 95],
  [63, 'dottedQuarter', '6/8', '6/8', 95],
  [63, 'dottedQuarter', '6/8', '12/8', 95],
  [63, 'dottedQuarter', '12/8', '4/4', 63],
  [63, 'dottedQuarter', '6/8', '3/4', 189],
  [110, 'dottedQuarter', '6/8', '3/4', 165],
  [84.5, 'quarter', '6/8', '6/8', 85],
  [84, 'quarter', '6/8', '4/4', 56],
  [150, 'quarter', '3/4', '3/4', 150],
  [150, 'quarter', '3/4', '6/8', 75],
  [70, 'quarter', '3/4', '6/8', 70],
  [200, 'dottedQuarter', '12/8', '12/8', 300],
  [240, 'quarter', '4/4', '6/8', 180],
  [40, 'quarter', '4/4', '4/4', 40],
])(
  'a song at %d (%s) in %s needs, on a pattern in %s, %i',
  (bpm, beatUnit, timeSig, patternSig, expected) => {
    expect(pedalBpm({ bpm, beatUnit, timeSig }, patternSig)).toBe(expected);
  },
);

it('is always a whole number that the pedal accepts', () => {
  const signatures = fc.constantFrom('4/4', '2/2', '3/4', '6/4', '3/8', '6/8', '12/8', '9/8', '5/4', '15/16');
  fc.assert(
    fc.property(anyRhythm, signatures, (rhythm, timeSig) => {
      const bpm = pedalBpm(rhythm, timeSig);
      return Number.isInteger(bpm) && bpm >= 40 && bpm <= 300;
    }),
    { seed: 1, numRuns: 500 },
  );
});

it.each([
  [174, 'quarter', '4/4', '4/4', 'half', 87, 0.5],
  [105, 'quarter', '4/4', '4/4', 'double', 210, 2],
  [63, 'dottedQuarter', '6/8', '12/8', 'double', 189, 3],
  [63, 'dottedQuarter', '6/8', '6/8', 'same', 95, 1.5],
])('plays %d %s in %s on %s at %s time', (bpm, beatUnit, timeSig, patternSig, speed, expected, quarters) => {
  const song = { bpm, beatUnit, timeSig };
  expect(pedalBpm(song, patternSig, speed)).toBe(expected);
  expect(patternQuartersPerBeat(song, patternSig, speed)).toBeCloseTo(quarters);
  expect(speedOfPedalBpm(song, patternSig, expected + 6)).toBe(speed);
});
