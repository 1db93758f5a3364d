import { foldHits, placeHits, sampleByBeat } from './grid';
import { recurrence } from './recurrence';

test('hits are placed between uneven beats, and those outside are left out', () => {
  const hits = [5, 10, 30, 65, 80].map((frame) => ({ frame }));
  expect(placeHits(hits, [10, 50, 80]).map(({ position }) => position)).toEqual([0, 0.5, 1.5]);
});

test('a hit between two steps is shared by them, round the end of the cycle too', () => {
  const placed = [2, 3.75].map((position) => ({ position, hit: {} }));
  expect(foldHits(placed, 2, 4, () => 1)).toEqual([1.5, 0, 0, 0.5]);
});

test('a curve is averaged over each step of each beat', () => {
  const curve = new Float32Array(40);
  curve[10] = 5;
  curve[25] = 10;
  expect(sampleByBeat(curve, [10, 20, 30], 2)).toEqual([1, 0, 0, 2]);
});

test.each([3, 4, 5, 7])('an accent every %i beats recurs best at that lag', (bar) => {
  const lags = [2, 3, 4, 5, 7];
  const values = recurrence(
    Array.from({ length: 42 }, (_, beat) => (beat % bar === 0 ? 3 : 1)),
    lags,
  );
  expect(lags.filter((_, i) => values[i] > 0.5)).toEqual([bar]);
});

test('what every beat has in common is no bar', () => {
  const offbeats = Array.from({ length: 80 }, (_, step) => step % 2);
  recurrence(offbeats, [1, 3, 4], 2).forEach((value) => expect(value).toBeCloseTo(0));
});
