import { choosePulse, preferModerateOctave } from './choose-pulse';

test.each([
  ['a slow octave that leads by less than 10 gives way', [70, 0.5], [140, 0.41], 140],
  ['a fast octave that leads by less than 10 gives way', [180, 0.45], [90, 0.4], 90],
  ['a lead of more than 10 stands', [70, 0.55], [140, 0.44], 70],
  ['a leader from 80 to 160 stands', [80, 0.5], [160, 0.49], 80],
  ['a rival that is no octave does not count', [70, 0.5], [105, 0.49], 70],
])('%s', (_, leader, rival, expected) => {
  const options = [leader, rival].map(([bpm, chance]) => ({ bpm, chance }));
  expect(preferModerateOctave(options[0], options).bpm).toBe(expected);
});

const SIMPLE = { timeSigs: [1, 0, 0, 0, 0, 0, 0], swings: [1, 0, 0] };
const COMPOUND = { timeSigs: [0, 0, 1, 0, 0, 0, 0], swings: [1, 0, 0] };
const excerpt = (weight, chances, estimate = SIMPLE) => ({
  weight,
  hypotheses: Object.entries(chances).map(([bpm, chance]) => ({ bpm: Number(bpm), chance, estimate })),
});

test('excerpts vote by their weight, and those of a drifting take agree', () => {
  const { chosen, runnerUp } = choosePulse([
    excerpt(1, { 118: 0.9, 88: 0.1 }),
    excerpt(1, { 124: 0.9 }),
    excerpt(2, { 90: 0.6, 121: 0.4 }),
  ]);
  expect(chosen.chance).toBeCloseTo(0.65);
  expect(chosen.excerpts.map(({ bpm }) => bpm)).toEqual([118, 124, 121]);
  expect(runnerUp.bpm).toBe(90);
});

test('under 60, a simple meter counts for twice its tempo and a compound one for itself', () => {
  expect(choosePulse([excerpt(1, { 52: 0.7, 104: 0.2 })]).chosen).toMatchObject({
    bpm: 104,
    chance: expect.closeTo(0.9),
  });
  expect(choosePulse([excerpt(1, { 52: 0.7, 104: 0.2 }, COMPOUND)]).chosen.bpm).toBe(52);
});

test('no excerpts give no pulse', () => {
  expect(choosePulse([])).toBeNull();
});
