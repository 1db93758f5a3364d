import { barGridOf } from './bar-grid';
import { CHANGES, measureChordChanges, notesProbe } from './chord-changes';
import { cellOf, upTo } from '../part/table';
import { takeSpectra } from '../part/take-spectra';
import { measureRecording } from '../signal/recording';
import { runToEnd } from '../sliced';

const RATE = 22050;

function changesOf(notesAt) {
  const samples = new Float32Array(8 * RATE).map((_, i) =>
    notesAt(i / RATE).reduce((total, hz) => total + Math.sin((2 * Math.PI * hz * i) / RATE), 0),
  );
  const recording = runToEnd(measureRecording({ samples, sampleRate: RATE }));
  const grid = barGridOf({ timeSig: '4/4', swingUnit: null, swingRatio: 0.5 });
  const steps = { due: upTo(64).map((step) => step / 8) };
  const { notes } = runToEnd(takeSpectra(recording, { notes: notesProbe(recording, steps, grid) }));
  const table = runToEnd(measureChordChanges(notes, steps, grid));
  return (step, name) => cellOf(table, step, CHANGES.indexOf(name));
}

test('a new chord over the same bass is a change of chord alone, at its own step', () => {
  const at = changesOf((sec) => (sec < 4 ? [110, 440, 554, 659] : [110, 392, 494, 587]));
  expect(at(32, 'chordBeat')).toBeGreaterThan(0.9);
  expect(at(24, 'chordBeat')).toBeLessThan(0.05);
  expect(at(32, 'bassBeat')).toBeLessThan(0.05);
});

test('a new bass note under the same chord is a change of bass alone', () => {
  const at = changesOf((sec) => [sec < 4 ? 110 : 146.8, 440, 554, 659]);
  expect(at(32, 'bassBar')).toBeGreaterThan(0.9);
  expect(at(32, 'chordBar')).toBeLessThan(0.05);
});
