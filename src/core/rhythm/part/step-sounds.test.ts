import { measureSteps, stepProbes } from './step-sounds';
import { cellOf, rowOf } from './table';
import { takeSpectra } from './take-spectra';
import { createRandom } from '../../../../bench/synth/random';
import { FILTER_BANDS } from '../signal/bands';
import { measureRecording } from '../signal/recording';
import { runToEnd } from '../sliced';

const RATE = 22050;
const TOP_BAND = FILTER_BANDS - 1;
const [NOISE_BURST, NOTE] = [0, 1];

/** A burst of noise at 1 s, and a held bass note at 2 s. */
function soundsAt(gain) {
  const { between } = createRandom(1);
  const samples = new Float32Array(3 * RATE).map((_, i) => {
    const sec = i / RATE;
    return (
      gain *
      (sec < 1
        ? 0
        : sec < 2
          ? between(-1, 1) * Math.exp(20 * (1 - sec))
          : 0.3 * Math.sin(2 * Math.PI * 140 * sec))
    );
  });
  const recording = runToEnd(measureRecording({ samples, sampleRate: RATE }));
  const steps = { struck: [1, 2] };
  const spectra = runToEnd(takeSpectra(recording, stepProbes(recording, steps)));
  return runToEnd(measureSteps(recording, steps, spectra));
}

test('a stroke is silent before its attack, and dies away after it', () => {
  const [before, , early, later, last] = [0, 1, 2, 3, 4].map((window) =>
    cellOf(soundsAt(1).envelopes, NOISE_BURST, window * FILTER_BANDS + TOP_BAND),
  );
  expect(before).toBeLessThan(early - 5);
  expect(later).toBeLessThan(early);
  expect(last).toBeLessThan(later);
});

test('a note rings on as a peak, and raises no noise above itself', () => {
  const { lowEnd, noise } = soundsAt(1);
  const peakOver110Hz = 11;
  expect(rowOf(lowEnd, NOTE)[peakOver110Hz]).toBeGreaterThan(rowOf(lowEnd, NOISE_BURST)[peakOver110Hz] + 1);
  expect(rowOf(noise, NOTE).at(-1)).toBeLessThan(rowOf(noise, NOISE_BURST).at(-1) - 5);
});

test('the level of the recording changes nothing', () => {
  const flat = ({ tone, ...tables }) => [
    ...tone,
    ...Object.values(tables).flatMap(({ values }) => [...values]),
  ];
  expect(flat(soundsAt(0.001))).toEqual(flat(soundsAt(1)).map((value) => expect.closeTo(value, 2)));
});
