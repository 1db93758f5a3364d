import { SONG_TIME_SIGS } from '@/core/music/rhythm';

import { decideMeter, meterConfidence } from './meter';

const estimateOf = (chances, swings = [1, 0, 0]) => ({
  timeSigs: SONG_TIME_SIGS.map((timeSig) => chances[timeSig] ?? 0),
  swings,
});
const excerptOf = (chances) => ({ weight: 1, hypotheses: [{ chance: 1, estimate: estimateOf(chances) }] });

test.each([
  [{ '4/4': 0.7, '3/4': 0.3 }, 'binary', '4/4', '3/4'],
  [{ '4/4': 0.4, '3/4': 0.25, '6/8': 0.15, '12/8': 0.2 }, 'ternary', '12/8', '4/4'],
  [{ '4/4': 0.1, '7/8': 0.9 }, 'binary', '7/8', '4/4'],
  [{ '4/4': 0.4, '5/4': 0.45, '6/8': 0.15 }, 'binary', '4/4', '6/8'],
])('chances of %j are %s, %s, or else %s', (chances, meter, timeSig, alternativeTimeSig) => {
  expect(decideMeter(estimateOf(chances))).toEqual({ meter, timeSig, alternativeTimeSig });
});

test.each([
  [0.45, [1, 0, 0], '12/8'],
  [0.6, [0, 1, 0], '4/4'],
  [0.8, [0, 1, 0], '12/8'],
])(
  'a long-short beat is a shuffle unless 12/8 is sure: %d with swings of %j is %s',
  (chance, swings, timeSig) => {
    expect(decideMeter(estimateOf({ '4/4': 1 - chance, '12/8': chance }, swings)).timeSig).toBe(timeSig);
  },
);

test('doubt between two ternary signatures is no doubt about the meter', () => {
  expect(meterConfidence('6/8', [excerptOf({ '6/8': 0.5, '3/4': 0.45, '4/4': 0.05 })], [])).toBe(95);
});

test('a third of the song in another meter counts twice', () => {
  const heard = [{ '4/4': 1 }, { '4/4': 1 }, { '7/4': 1 }].map(excerptOf);
  expect(meterConfidence('4/4', heard, [])).toBe(44);
});
