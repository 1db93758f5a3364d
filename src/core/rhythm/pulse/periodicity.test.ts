import { correlate, correlationNear } from './periodicity';
import { findPulseCandidates, isSameTempo } from './pulse-candidates';
import { CURVE_NAMES } from '../onsets/curves';
import { framesPerBeat } from '../signal/timebase';
import { runToEnd } from '../sliced';

const pulses = (period, shift = 0) =>
  new Float32Array(1720).map((_, frame) =>
    Math.max(0, 3 - Math.abs(((frame + shift * period) % period) - 4)),
  );
const correlationsOf = (curves) =>
  runToEnd(
    correlate({
      ...Object.fromEntries(CURVE_NAMES.map((name) => [name, new Float32Array(1720)])),
      ...curves,
    }),
  );

test.each(['all', 'hat'])('the curve %s correlates with itself a period later, and not between', (name) => {
  const correlation = correlationsOf({ [name]: pulses(40) })[CURVE_NAMES.indexOf(name)];
  expect(correlationNear(correlation, 160)).toBeGreaterThan(0.75);
  expect(correlationNear(correlation, 60)).toBeLessThan(0);
});

test('a flat curve correlates with nothing', () => {
  expect(correlationNear(correlationsOf({})[0], 40)).toBe(0);
});

test('kick and snare correlate at the beat on which they alternate', () => {
  const backbeat = correlationsOf({ kick: pulses(80), snare: pulses(80, 0.5) })[CURVE_NAMES.length];
  expect(correlationNear(backbeat, 40)).toBeGreaterThan(0.75);
  expect(correlationNear(backbeat, 80)).toBeLessThan(0);
});

test.each([61, 97.3, 126, 199])('%d BPM is proposed within 0.5%, and no tempo twice', (bpm) => {
  const [envelope] = correlationsOf({ all: pulses(framesPerBeat(bpm)) });
  const tempos = findPulseCandidates(envelope.values).map((candidate) => candidate.bpm);
  expect(tempos.filter((tempo) => isSameTempo(tempo, bpm, 1.005))).toHaveLength(1);
  expect(tempos.filter((tempo) => tempos.filter((other) => isSameTempo(tempo, other)).length > 1)).toEqual(
    [],
  );
});
