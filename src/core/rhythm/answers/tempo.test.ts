import { measureTempo, offerAlternative, showTempo } from './tempo';
import { framesPerBeat } from '../signal/timebase';

function excerptAt(bpm) {
  const beats = Array.from({ length: 30 }, (_, beat) => 5 + beat * framesPerBeat(bpm));
  const all = new Float32Array(4000);
  for (const beat of beats) all[Math.round(beat)] = 1;
  return { beats, weight: 1, cues: { curves: { all }, means: { all: 0.02 } } };
}
const shown = (bpms, timeSig = '4/4') => showTempo(measureTempo(bpms.map(excerptAt)), timeSig);

test('a steady take has no drift', () => {
  expect(shown([120, 121, 122])).toEqual({ bpm: 121, beatUnit: 'quarter', tempoDrift: null });
});

test.each([
  [[170, 163, 156], 'slower'],
  [[156, 163, 170], 'faster'],
  [[156, 170, 156], 'varies'],
])('a take at %j is %s', (bpms, direction) => {
  expect(shown(bpms).tempoDrift).toEqual({ minBpm: 156, maxBpm: 170, direction });
});

test.each([
  [66, '6/8', 66, 'dottedQuarter'],
  [50, '12/8', 75, 'quarter'],
  [132, '7/8', 132, 'quarter'],
])('a beat of %d in %s is shown and offered as %d %s', (beatBpm, timeSig, bpm, beatUnit) => {
  expect(shown([beatBpm], timeSig)).toMatchObject({ bpm, beatUnit });
  expect(offerAlternative(beatBpm, timeSig)).toEqual({ bpm, beatUnit, timeSig });
});

test('a tempo outside 60 to 200 is not offered', () => {
  expect([55, 204].map((bpm) => offerAlternative(bpm, '4/4'))).toEqual([null, null]);
});
