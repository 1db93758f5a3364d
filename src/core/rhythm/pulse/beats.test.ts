import { foldOntoBeat, trackBeats } from './beats';

function strokesAt(frames, length = 1700) {
  const curve = new Float32Array(length);
  for (const frame of frames) curve[frame] += 5;
  return curve;
}
const every = (period, from, count) => Array.from({ length: count }, (_, i) => Math.round(from + i * period));

test.each([26, 43.1, 86])('follows strokes every %d frames', (period) => {
  const played = every(period, 9, Math.floor(1680 / period));
  expect(trackBeats(strokesAt(played), period)).toEqual(expect.arrayContaining(played));
});

test('follows a take that speeds up by 8%', () => {
  const played = Array.from({ length: 38 }, (_, i) => Math.round(10 + 45 * i - 0.048 * i * i));
  expect(trackBeats(strokesAt(played), 43)).toEqual(expect.arrayContaining(played));
});

test('keeps time through a rest of two bars', () => {
  const grid = every(40, 10, 42);
  expect(trackBeats(strokesAt(grid.filter((_, i) => i < 12 || i >= 20)), 40)).toEqual(
    expect.arrayContaining(grid),
  );
});

test('folding shows a swung offbeat at two thirds of the beat', () => {
  const beats = every(48, 10, 30);
  const profile = foldOntoBeat(strokesAt(beats.flatMap((beat) => [beat, beat + 32])), beats, 6);
  expect(profile.map(Math.round)).toEqual([5, 0, 0, 0, 5, 0]);
});
