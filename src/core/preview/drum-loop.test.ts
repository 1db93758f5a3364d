import { bundledCatalog } from '@/core/catalog/catalog';
import { patternParts } from '@/core/catalog/parts/pattern-parts';
import { rms } from '@/lib/numbers';

import { arrangePreview } from './arrange-preview';
import { steadyGrid } from './beat-grid';
import { drumLoop } from './drum-loop';
import { PREVIEW_RATE, toSamples } from './excerpt';
import { strokeSound } from './kit/stroke-sound';
import { VOICES } from './kit/voices';
import { peakOf } from './samples';
import { aRhythm } from '../../../test/support/rhythms';

const unpaced = async () => undefined;
const hit = (voice, atSec, velocity = 120) => ({ voice, atSec, velocity });
const twoSecondsOf = (...hits) => drumLoop({ grid: steadyGrid(120, 4), hits }, unpaced);
const levelOf = (loop, fromSec, toSec) => rms(loop.subarray(toSamples(fromSec), toSamples(toSec)));

/** Where its energy lies in pitch and in time, both in octaves. */
function character(sound) {
  const slope = rms(sound.map((sample, i) => sample - (sound[i - 1] ?? 0))) / rms(sound);
  const meanSample = rms(sound.map((sample, i) => sample * Math.sqrt(i))) ** 2 / rms(sound) ** 2;
  return [Math.log2((Math.asin(slope / 2) * PREVIEW_RATE) / Math.PI), Math.log2(meanSample)];
}

test('every sound starts at once and ends on silence', () => {
  for (const [voice, { level }] of Object.entries(VOICES)) {
    const sound = strokeSound(voice, 127, 0);
    expect([voice, peakOf(sound.subarray(0, toSamples(0.005))) > 0.4 * level]).toEqual([voice, true]);
    expect(peakOf(sound.subarray(-10))).toBeLessThan(0.001);
  }
});

test('the main drums differ from each other by half an octave in pitch or in length', () => {
  const voices = [
    'kick',
    'snare',
    'rim',
    'brush',
    'closedHat',
    'openHat',
    'ride',
    'highTom',
    'lowTom',
    'highHandDrum',
  ];
  const marks = voices.map((voice) => character(strokeSound(voice, 127, 0)));
  const alike = voices.flatMap((voice, a) =>
    voices
      .filter((_, b) => b > a && Math.hypot(marks[a][0] - marks[b][0], marks[a][1] - marks[b][1]) < 0.5)
      .map((other) => `${voice} and ${other}`),
  );
  expect(alike).toEqual([]);
});

test('a ghost note is softer and duller, and two strokes in a row are not the same', async () => {
  const loop = await twoSecondsOf(hit('snare', 0), hit('snare', 0.5), hit('snare', 1, 30));
  const stroke = (atSec) => loop.slice(toSamples(atSec), toSamples(atSec + 0.4));
  expect(rms(stroke(1))).toBeLessThan(0.2 * rms(stroke(0)));
  expect(character(stroke(1))[0]).toBeLessThan(character(stroke(0))[0] - 0.3);
  expect(rms(stroke(0).map((sample, i) => sample - loop[toSamples(0.5) + i]))).toBeGreaterThan(
    0.3 * rms(stroke(0)),
  );
});

test('closing the hi-hat ends its open sound', async () => {
  expect(levelOf(await twoSecondsOf(hit('openHat', 0)), 0.4, 0.5)).toBeGreaterThan(0.005);
  expect(levelOf(await twoSecondsOf(hit('openHat', 0), hit('pedalHat', 0.25)), 0.4, 0.5)).toBe(0);
});

test('a cymbal rings on round the end of the loop', async () => {
  const loop = await twoSecondsOf(hit('crash', 1.9));
  expect(levelOf(loop, 0, 0.02) / levelOf(loop, 1.98, 2)).toBeGreaterThan(0.7);
});

test('every part of every bundled pattern can be heard and stays within full scale', async () => {
  const counting = { detected: aRhythm(), corrected: aRhythm() };
  const faulty = [];
  for (const pattern of bundledCatalog.patterns) {
    for (const { number: part } of patternParts(pattern)) {
      const drums = { pattern, part, speed: 'same', pedalBpm: pattern.bpmMax };
      const peak = peakOf(await drumLoop(arrangePreview(drums, counting, null), unpaced));
      if (!(peak > 0.3 && peak <= 1)) faulty.push(`${pattern.name}, part ${part}: ${peak}`);
    }
  }
  expect(faulty).toEqual([]);
});
