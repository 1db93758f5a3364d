import { indexOfMax, mean } from '@/lib/numbers';

import { measureBands, POWER_SCALES } from './bands';
import { runToEnd } from '../sliced';

const RATE = 22050;
const tone = (hz, seconds = 1) =>
  new Float32Array(seconds * RATE).map((_, i) => Math.sin((2 * Math.PI * hz * i) / RATE));
const powersOf = (samples) =>
  runToEnd(measureBands(samples)).energies.map((energy, band) => mean(energy) * POWER_SCALES[band]);

test.each([50, 125, 250, 500, 1000, 2000, 3400, 4700, 6800, 9700].map((hz, band) => [hz, band]))(
  'a tone of %i Hz falls in band %i, at its own power',
  (hz, band) => {
    const powers = powersOf(tone(hz));
    expect(indexOfMax(powers)).toBe(band);
    expect(powers[band]).toBeGreaterThan(0.4);
    expect(powers[band]).toBeLessThan(0.52);
  },
);

test('no click is heard where one stretch of the song meets the next', () => {
  const { energies } = runToEnd(measureBands(tone(50, 10)));
  for (const band of [5, 7, 9])
    expect(Math.max(...energies[band].subarray(20)) * POWER_SCALES[band]).toBeLessThan(1e-8);
});

test.each([NaN, Infinity, 1e30])(
  'an offset from zero is no bass, and a sample of %d spoils nothing',
  (damage) => {
    const powers = powersOf(new Float32Array(20 * RATE).map((_, i) => (i === 5000 ? damage : 0.5)));
    expect(Math.max(...powers)).toBeLessThan(0.003);
  },
);
