import { addTap, tappedBpm } from './tap-tempo';

const evenly = (from, count, gap) => Array.from({ length: count }, (_, tap) => from + tap * gap);

it.each([
  ['too few taps', [0, 500, 1000], null],
  ['uneven taps', [0, 520, 985, 1510, 2000], 120],
  ['a skipped tap', [0, 500, 1500, 2000, 2500], 120],
  ['a bouncing finger', [0, 500, 540, 1000, 1500], 120],
  ['a fresh start after a pause', [0, 300, 600, 900, 5000, 6000, 7000, 8000], 60],
  ['a change to a faster speed', [...evenly(0, 10, 600), ...evenly(5900, 3, 500)], 120],
  ['a slight slowing', [...evenly(0, 10, 500), ...evenly(5040, 4, 540)], 111.1],
  ['a change to half the speed', [...evenly(0, 10, 400), ...evenly(4400, 3, 800)], 75],
  ['a tempo beyond the pedal', [0, 150, 300, 450], null],
])('reads %s', (_, times, bpm) => {
  expect(tappedBpm(times.reduce(addTap, []))).toBe(bpm);
});
