import { layoutOf, loadNetwork, measureInputs, offsetsOf, WEIGHT_STEP } from './network';

const ONE = 1 / WEIGHT_STEP;
const BLOCKS = {
  low: { size: 1, measure: ({ low }) => [low] },
  high: { size: 1, measure: ({ high }) => [high] },
};
// The distance between its standardized inputs, less 1.
const WEIGHTS = {
  inputs: { low: 1, high: 1 },
  outputs: { distance: 1 },
  centre: [10, 0],
  scale: [0.5, 1],
  layers: [
    [
      [ONE, -ONE, 0],
      [-ONE, ONE, 0],
    ],
    [[ONE, ONE, -ONE]],
  ],
};
const network = loadNetwork(WEIGHTS, layoutOf(BLOCKS), { distance: 1 });

test('standardizes, rectifies the hidden units, and leaves the outputs their sign', () => {
  expect(network(measureInputs(BLOCKS, { low: 12, high: 4 }))).toEqual([2]);
  expect(network(measureInputs(BLOCKS, { low: 12, high: 1 }))).toEqual([-1]);
});

test('an input far outside what was fitted is held at four deviations', () => {
  expect(network([10, 1e9])).toEqual([3]);
});

test.each([
  ['in another order', { high: 1, low: 1 }, { distance: 1 }],
  ['under another name', { low: 1, treble: 1 }, { distance: 1 }],
  ['of another size', { low: 2, high: 1 }, { distance: 1 }],
  ['for other outputs', { low: 1, high: 1 }, { sum: 1 }],
])('refuses weights fitted to blocks %s', (_, inputs, outputs) => {
  expect(() => loadNetwork(WEIGHTS, inputs, outputs)).toThrow('were fitted to');
});

test('names a block that measures more than it declares', () => {
  expect(() => measureInputs({ low: { size: 1, measure: () => [1, 2] } }, null)).toThrow('low');
});

test('each block starts where the one before ends', () => {
  expect(offsetsOf({ a: 2, b: 3, c: 1 })).toEqual({ a: 0, b: 2, c: 5 });
});
