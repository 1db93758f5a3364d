import * as fc from 'fast-check';

import { createHalver } from './halver';

const tone = (hertz: number) =>
  Float32Array.from({ length: 4800 }, (_, i) => Math.sin((2 * Math.PI * hertz * i) / 48_000));

function halve(input: Float32Array, cuts: number[] = []) {
  const halver = createHalver();
  return [...cuts, input.length].flatMap((end, i) => [...halver(input.subarray(cuts[i - 1] ?? 0, end))]);
}

test('hi-hats pass, and what would fold onto them does not', () => {
  const peak = (hertz: number) => Math.max(...halve(tone(hertz)).slice(20));
  expect(peak(7100)).toBeCloseTo(1, 1);
  expect(peak(24_000 - 7100)).toBeLessThan(0.02);
});

test('the output does not depend on where the pieces end', () => {
  const input = tone(440);
  fc.assert(
    fc.property(fc.array(fc.oneof(fc.nat(20), fc.nat(input.length))), (cuts) => {
      const inOrder = cuts.sort((a, b) => a - b);
      expect(halve(input, inOrder).join()).toBe(halve(input).join());
    }),
    { seed: 20, numRuns: 40 },
  );
});
