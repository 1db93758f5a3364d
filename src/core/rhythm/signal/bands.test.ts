import { indexOfMax, mean } from '@/lib/numbers';

import { POWER_SCALES } from './bands';
import { measureBands } from './song-bands';
import { runToEnd } from '../sliced';

const RATE = 22050;
const tone = (hz, seconds = 1, rate = RATE) =>
  new Float32Array(seconds * rate).map((_, i) => Math.sin((2 * Math.PI * hz * i) / rate));
const bandsOf = (samples, sampleRate = RATE) => runToEnd(measureBands({ samples, sampleRate }));
const powersOf = (samples, rate) =>
  bandsOf(samples, rate).energies.map((energy, band) => mean(energy) * POWER_SCALES[band]);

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
  const { energies } = bandsOf(tone(50, 10));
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

test.each([8000, 44100, 96000])('a tone at %i Hz keeps its band and its power', (rate) => {
  expect(powersOf(tone(1000, 4, rate), rate)[4]).toBeCloseTo(powersOf(tone(1000, 4))[4], 1);
});

test('a cymbal above 11 kHz is not folded into the low bands by halving the rate', () => {
  expect(Math.max(...powersOf(tone(20000, 1, 44100), 44100))).toBeLessThan(1e-4);
});

test('the subbands that a long song does not hold are the same when filtered again', () => {
  const samples = new Float32Array(210 * RATE);
  const [early, late] = [1000, 35000];
  for (const tick of [early, late]) samples.set(tone(200), 128 * tick);
  const { between } = bandsOf(samples);
  const [held, again] = [early, late].map((tick) => runToEnd(between(tick - 10, tick + 100)));
  for (const name of ['body', 'notes', 'bass']) {
    expect(Math.max(...held[name].samples)).toBeGreaterThan(1);
    expect([...again[name].samples]).toEqual([...held[name].samples].map((each) => expect.closeTo(each, 6)));
  }
});
