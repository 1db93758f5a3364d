import { mean } from '@/lib/numbers';

import { drawCurves } from './curves';
import { findHits } from './drum-hits';
import { findOnsets, measureBackdrop } from './onsets';
import { synthesizeSong } from '../../../../bench/synth/song';
import { loadOnsetNetwork } from '../pulse/networks';
import { chooseExcerpts } from '../signal/excerpts';
import { measureSpectrum } from '../signal/spectrum';
import { framesPerBeat } from '../signal/timebase';
import { runToEnd } from '../sliced';
import weights from '../weights.json';

test('peaks are found between frames, and a shoulder or a faint one is none', () => {
  const envelope = new Float32Array(60).fill(0.2);
  envelope.set([2, 6, 2, 3], 10);
  envelope.set([1, 5, 5, 1], 30);
  envelope[45] = 0.21;
  expect(findOnsets(envelope)).toEqual([11, 31.5]);
});

describe.each([1, 2, 3])('a rock beat under band %i', (seed) => {
  const spectrum = runToEnd(
    measureSpectrum(chooseExcerpts(synthesizeSong({ bpm: 100, seconds: 12, seed }))[0]),
  );
  const hits = runToEnd(findHits(measureBackdrop(spectrum), loadOnsetNetwork(weights.onsets)));
  const eighthOf = (frame) => (2 * frame) / framesPerBeat(100);
  const chanceAt = (drum, eighth) =>
    mean(
      hits
        .filter(({ frame }) => Math.abs((eighthOf(frame + 2) % 4) - eighth - 0.1) < 0.15)
        .map((hit) => hit[drum]),
    );

  test('has its kick on the first beat, its snare on the second, and its hat between', () => {
    const heard = (drum) => [0, 1, 2].filter((eighth) => chanceAt(drum, eighth) > 0.5);
    expect([heard('kick'), heard('snare')]).toEqual([[0], [2]]);
    expect(heard('hat')).toContain(1);
  });

  test('draws the bass curve highest under the kick', () => {
    const { bass } = drawCurves(spectrum, hits);
    const around = (eighth) =>
      mean(bass.filter((_, frame) => Math.floor(eighthOf(frame + 5)) % 4 === eighth));
    expect(around(0)).toBeGreaterThan(3 * around(1));
  });
});
