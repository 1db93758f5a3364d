import { measureSteps } from './step-sounds';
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
  return runToEnd(
    measureSteps(runToEnd(measureRecording({ samples, sampleRate: RATE })), { struck: [1, 2] }),
  );
}

test('a stroke is silent before its attack, and dies away after it', () => {
  const [before, , early, later, last] = [0, 1, 2, 3, 4].map(
    (window) => soundsAt(1).envelopes[NOISE_BURST][window * FILTER_BANDS + TOP_BAND],
  );
  expect(before).toBeLessThan(early - 5);
  expect(later).toBeLessThan(early);
  expect(last).toBeLessThan(later);
});

test('a note rings on as a peak, and raises no noise above itself', () => {
  const { lowEnd, noise } = soundsAt(1);
  const peakOver110Hz = 11;
  expect(lowEnd[NOTE][peakOver110Hz]).toBeGreaterThan(lowEnd[NOISE_BURST][peakOver110Hz] + 1);
  expect(noise[NOTE].at(-1)).toBeLessThan(noise[NOISE_BURST].at(-1) - 5);
});

test('the level of the recording changes nothing', () => {
  const flat = (sounds) => Object.values(sounds).flat(2);
  expect(flat(soundsAt(0.001))).toEqual(flat(soundsAt(1)).map((value) => expect.closeTo(value, 2)));
});
