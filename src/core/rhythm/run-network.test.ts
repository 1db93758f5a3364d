import { WEIGHT_STEP } from './packed-layer';
import { compileNetwork, INPUT_LIMIT } from './run-network';
import { createRandom } from '../../../bench/synth/random';

test.each([[[5, 1]], [[30, 8, 3]], [[120, 51, 17, 12]]])(
  'a network of %j gives what plain arithmetic gives',
  (widths) => {
    const { between } = createRandom(widths[0]);
    const numbers = (length, size) => Array.from({ length }, () => between(-size, size));
    const layers = widths
      .slice(1)
      .map((units, depth) =>
        Array.from({ length: units }, () => numbers(widths[depth] + 1, 60).map(Math.round)),
      );
    const [centre, scale, features] = [1, 2, 5].map((size) => numbers(widths[0], size));
    const expected = layers.reduce(
      (inputs, rows, depth) =>
        rows
          .map((row) => WEIGHT_STEP * [...inputs, 1].reduce((total, input, i) => total + input * row[i], 0))
          .map((unit) => (depth < layers.length - 1 ? Math.max(0, unit) : unit)),
      features.map((feature, i) =>
        Math.max(-INPUT_LIMIT, Math.min(INPUT_LIMIT, (feature - centre[i]) * scale[i])),
      ),
    );
    expect(compileNetwork({ centre, scale, layers })(features)).toEqual(
      expected.map((output) => expect.closeTo(output, 1.5)),
    );
  },
);

test('what a network heard before, even a NaN, does not change its answer', () => {
  const { between } = createRandom(1);
  const numbers = (length, size) => Array.from({ length }, () => Math.round(between(-size, size)));
  const layerOf = (units, width) => Array.from({ length: units }, () => numbers(width + 1, 60));
  const weights = { centre: numbers(9, 1), scale: numbers(9, 2), layers: [layerOf(11, 9), layerOf(3, 11)] };
  const [used, features] = [compileNetwork(weights), numbers(9, 2)];
  for (let call = 0; call < 100; call++) used([NaN, ...numbers(8, 2)]);
  expect(used(features)).toEqual(compileNetwork(weights)(features));
});
