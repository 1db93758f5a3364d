import { decideGroove } from './groove';

test.each([
  [0.9, 3.8, 'sixteenth', 3.8],
  [0.6, 2.7, 'sixteenth', 3],
  [0.4, 3.2, 'eighth', 2.9],
  [0.1, -0.2, 'eighth', 0],
])(
  'a chance of %d and a count of %d are %s, and the count keeps to the rule',
  (sixteenthChance, count, groove, hatsPerQuarter) => {
    expect(decideGroove({ sixteenthChance, hatsPerQuarter: count, drumPresence: 1 })).toMatchObject({
      groove,
      hatsPerQuarter,
    });
  },
);

test('the confidence falls as the drums fade', () => {
  const confidenceAt = (drumPresence) =>
    decideGroove({ sixteenthChance: 0, hatsPerQuarter: 2, drumPresence }).grooveConfidence;
  expect([1, 0].map(confidenceAt)).toEqual([100, 30]);
});
