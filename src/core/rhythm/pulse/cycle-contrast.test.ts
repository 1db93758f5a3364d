import { cycleContrasts } from './cycle-contrast';
import { createRandom } from '../../../../bench/synth/random';

const CYCLES = [2, 3, 4, 5, 7];

/** Forty beats of two steps, whose offbeats are weaker, under noise. */
function accentedEvery(beats, accent) {
  const random = createRandom(1);
  return Array.from(
    { length: 80 },
    (_, step) => (step % 2 ? 0.4 : 1) + (step % (2 * beats) === 0 ? accent : 0) + random.between(0, 0.5),
  );
}

test.each([3, 5, 7])('an accent every %d beats, no louder than the noise, stands out', (beats) => {
  const contrasts = cycleContrasts(accentedEvery(beats, 0.5), CYCLES, 2);
  const [best, next] = [...contrasts].sort((a, b) => b - a);
  expect(contrasts[CYCLES.indexOf(beats)]).toBe(best);
  expect(best).toBeGreaterThan(2 * next);
});

test('what every beat has is no cycle', () => {
  expect(Math.max(...cycleContrasts(accentedEvery(1, 3), CYCLES, 2))).toBeLessThan(1);
});

test.each([[[]], [[0, 0, 0, 0]], [[1, 0]]])('%j is too little to show one', (values) => {
  expect(cycleContrasts(values, CYCLES, 2)).toEqual([0, 0, 0, 0, 0]);
});
