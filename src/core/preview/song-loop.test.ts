import { createPacer } from '@/lib/pacer';

import { chooseBars } from './choose-bars';
import { cutExcerpt } from './cut-excerpt';
import { PREVIEW_RATE } from './excerpt';
import { peakOf } from './samples';
import { songLoop } from './song-loop';
import { aRhythm, aSongWithSections } from '../../../test/support/rhythms';

/** Half a second a beat, in bars of these lengths. */
function timesOf(barLengths, beatSec = 0.5) {
  const starts = barLengths.reduce((all, length) => [...all, all.at(-1) + length], [0]);
  const beats = Array.from({ length: starts.at(-1) + 1 }, (_, beat) => beat * beatSec);
  return { beats, barStarts: starts.map((beat) => beats[beat]) };
}

const barsOfFour = (count) => Array(count).fill(4);
const tone = (hz, level, sampleRate = PREVIEW_RATE) => ({
  sampleRate,
  samples: Float32Array.from(
    { length: 40 * sampleRate },
    (_, i) => level * Math.sin((2 * Math.PI * hz * i) / sampleRate),
  ),
});

describe('the bars that are kept', () => {
  test('are eight of each beat and four of its repeats, the main beat first, each within its section', () => {
    const chosen = chooseBars({ rhythm: aSongWithSections(), times: timesOf(barsOfFour(68)) });
    expect(chosen.map(({ section, bars, fromSec }) => [section, bars, fromSec])).toEqual([
      [1, 8, 16],
      [3, 4, 80],
      [2, 8, 48],
      [4, 4, 112],
      [0, 4, 0],
    ]);
  });

  test('leave out a bar that is cut short', () => {
    const [{ fromSec, bars, firstBeat }] = chooseBars({
      rhythm: aRhythm(),
      times: timesOf([4, 4, 2, ...barsOfFour(7)]),
    });
    expect({ fromSec, bars, firstBeat }).toEqual({ fromSec: 5, bars: 6, firstBeat: 10 });
  });

  test('are fewer in a slow song', () => {
    expect(chooseBars({ rhythm: aRhythm(), times: timesOf(barsOfFour(30), 1.2) })[0].bars).toBe(4);
  });

  test('are none without a whole bar', () => {
    expect(chooseBars({ rhythm: aRhythm(), times: { beats: [0, 0.5], barStarts: [0] } })).toEqual([]);
  });
});

describe('the loop', () => {
  const [bars] = chooseBars({ rhythm: aRhythm(), times: timesOf(barsOfFour(19)) });
  const loopOf = async (audio, seconds = 16, of = bars) =>
    songLoop(await cutExcerpt(audio, of, createPacer()), seconds, createPacer());
  const steepest = (loop) => peakOf(loop.map((sample, i) => sample - loop.at(i - 1)));

  test.each([16, 15, 7.123])('of %s s has no click or gap where it turns', async (seconds) => {
    const loop = await loopOf(tone(110.03, 0.5), seconds);
    const steepestOfTone = (peakOf(loop) * 2 * Math.PI * 110.03) / PREVIEW_RATE;
    expect(loop).toHaveLength(Math.round(seconds * PREVIEW_RATE));
    expect(steepest(loop)).toBeLessThan(1.05 * steepestOfTone);
    expect(peakOf(loop.subarray(-100))).toBeGreaterThan(0.6 * peakOf(loop));
  });

  test('can begin with the file', async () => {
    const loop = await loopOf(tone(110, 0.5), 16, { ...bars, fromSec: 0 });
    expect(steepest(loop)).toBeLessThan(0.04 * peakOf(loop));
  });

  test('is as loud from a quiet recording as from one that is over full scale, and silence stays silent', async () => {
    expect(peakOf(await loopOf(tone(110, 0.05)))).toBeCloseTo(peakOf(await loopOf(tone(110, 1.4))), 3);
    expect(peakOf(await loopOf(tone(110, 0)))).toBe(0);
  });

  test.each([16000, 24000, 44100])('is the same from audio at %i Hz', async (sampleRate) => {
    const [usual, other] = [await loopOf(tone(110.03, 0.5)), await loopOf(tone(110.03, 0.5, sampleRate))];
    expect(peakOf(usual.map((sample, i) => sample - other[i]))).toBeLessThan(0.005);
  });
});
