import { decideFeel } from './feel';

const SIMPLE = [1, 0, 0, 0, 0, 0, 0];
const EXPECTS = { straight: [0.9, 0.05, 0.05], eighths: [0.1, 0.9, 0], sixteenths: [0.1, 0, 0.9] };

function feelOf(places, swings, timeSigs = SIMPLE) {
  const placed = [0, 1, 2, 3].flatMap((beat) =>
    places.map((place) => ({ position: beat + place, hit: { strength: 1, hat: 1 } })),
  );
  return decideFeel([{ weight: 1, placed }], { swings, timeSigs });
}

test.each([
  [[0, 0.5], 'straight', null, 0.5],
  [[0, 0.25, 0.5, 0.75], 'straight', null, 0.5],
  [[0, 0.57], 'eighths', null, 0.57],
  [[0, 0.58], 'straight', 'eighth', 0.58],
  [[0, 0.67], 'eighths', 'eighth', 0.67],
  [[0, 0.31, 0.5, 0.81], 'sixteenths', 'sixteenth', 0.62],
  [[0], 'eighths', null, 0.5],
])('notes at %j, where %s are expected, swing in %s at %d', (places, expected, swingUnit, swingRatio) => {
  expect(feelOf(places, EXPECTS[expected])).toMatchObject({
    feel: swingUnit ? 'swing' : 'straight',
    swingUnit,
    swingRatio,
  });
});

test('a swung offbeat that the tracker took for the beat still swings', () => {
  expect(feelOf([0, 0.34], EXPECTS.eighths)).toMatchObject({ feel: 'swing', swingRatio: 0.66 });
});

test('a measurement against what the networks expect is only half sure', () => {
  expect(feelOf([0, 0.55], EXPECTS.eighths).feelConfidence).toBe(50);
});

test('the triplets of a compound meter are straight', () => {
  expect(feelOf([0, 0.33, 0.67], EXPECTS.eighths, [0.1, 0, 0.2, 0.7, 0, 0, 0]).feel).toBe('straight');
});

test.each([
  ['straight', 0.85],
  ['swing', 0.6],
])('doubt between a shuffle and 12/8 is doubt about the feel: %s', (feel, compound) => {
  const answer = feelOf([0, 0.67], [0, 1, 0], [1 - compound, 0, 0, compound, 0, 0, 0]);
  expect(answer.feel).toBe(feel);
  expect(answer.feelConfidence).toBeLessThan(80);
});

test('ghost notes at a fortieth of the beats swing the sixteenths', () => {
  const note = (position, strength) => ({ position, hit: { strength, hat: 0 } });
  const placed = [note(0, 1), note(0.5, 1), note(0.82, 0.05)];
  const answer = decideFeel([{ weight: 1, placed }], { swings: EXPECTS.sixteenths, timeSigs: SIMPLE });
  expect(answer).toMatchObject({ feel: 'swing', swingUnit: 'sixteenth', swingRatio: 0.64 });
});
