import * as fc from 'fast-check';

import { Decimator } from './decimator';

const tone = (hertz: number, rate: number) =>
  Float32Array.from({ length: 9600 }, (_, i) => Math.sin((2 * Math.PI * hertz * i) / rate));

function decimate(input: Float32Array, factor: number, cuts: number[] = []) {
  const decimator = new Decimator(factor, input.length);
  [...cuts, input.length].forEach((end, i) => decimator.push(input.subarray(cuts[i - 1] ?? 0, end)));
  return decimator.samples;
}

test.each([2, 4, 8])('by %i, hi-hats pass and what would fold onto them does not', (factor) => {
  const peak = (hertz: number) => Math.max(...decimate(tone(hertz, 24_000 * factor), factor).subarray(20));
  expect(peak(7100)).toBeCloseTo(1, 1);
  expect(peak(24_000 - 7100)).toBeLessThan(0.02);
});

test('the output does not depend on where the pieces end', () => {
  const input = tone(440, 48_000);
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 17 }), fc.array(fc.nat(input.length)), (factor, cuts) => {
      const inOrder = cuts.sort((a, b) => a - b);
      expect(decimate(input, factor, inOrder).join()).toBe(decimate(input, factor).join());
    }),
    { seed: 20, numRuns: 40 },
  );
});
