import { fromFirstSound } from './first-sound';
import { synthesizeSong } from '../../../../bench/synth/song';
import { analyzeRhythm } from '../analyze-rhythm';
import { runToEnd } from '../sliced';

const song = synthesizeSong({ bpm: 117, seconds: 45, loosenessSec: 0.008 });

function after(seconds, hiss = 0) {
  const lead = Math.round(seconds * song.sampleRate);
  const samples = new Float32Array(lead + song.samples.length).map((_, i) => (i % 3) * hiss);
  samples.set(song.samples, lead);
  return { ...song, samples };
}

test.each([0, 3e-5])('a lead-in with a hiss of %d is skipped to the sample', (hiss) => {
  expect(fromFirstSound(after(2, hiss)).startSec).toBeCloseTo(fromFirstSound(song).startSec + 2, 6);
});

test('a file that is silent up to its last moment keeps enough to analyze', () => {
  const samples = new Float32Array(30 * 22050).fill(0.5, -100);
  expect(fromFirstSound({ samples, sampleRate: 22050 }).startSec).toBe(20);
});

test.each([0.026, 2])('%d s of silence in front moves the times, and changes no answer', (seconds) => {
  const [plain, late] = [song, after(seconds)].map((audio) => runToEnd(analyzeRhythm(audio)));
  const withoutTimes = ({ rhythm }) => ({
    ...rhythm,
    drumPart: { ...rhythm.drumPart, sections: rhythm.drumPart.sections.map(({ loop }) => loop) },
  });
  expect(withoutTimes(late)).toEqual(withoutTimes(plain));
  expect(late.times.barStarts).toEqual(plain.times.barStarts.map((sec) => expect.closeTo(sec + seconds, 2)));
});
