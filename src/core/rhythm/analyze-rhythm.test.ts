import { analyzeRhythm } from './analyze-rhythm';
import { runToEnd } from './sliced';
import { createRandom } from '../../../bench/synth/random';
import { renderNotes, synthesizeSong } from '../../../bench/synth/song';

const RATE = 22050;
const SEEDS = [1, 2, 3];

const outcomeOf = (audio) => runToEnd(analyzeRhythm(audio));
const rhythmOf = (audio) => outcomeOf(audio).rhythm;
const hear = (options) => rhythmOf(synthesizeSong({ seconds: 30, ...options }));
const wave = (seconds, sampleAt) => ({
  samples: new Float32Array(seconds * RATE).map((_, i) => sampleAt(i / RATE)),
  sampleRate: RATE,
});
const join = (...parts) => ({
  samples: Float32Array.from(parts.flatMap(({ samples }) => Array.from(samples))),
  sampleRate: RATE,
});
const expectTempo = ({ bpm }, expected, within = 0.2) =>
  expect(Math.abs(bpm - expected)).toBeLessThanOrEqual(within + 1e-9);

function freeTimeChords(seconds, velocity, seed) {
  const random = createRandom(seed);
  const notes = [];
  for (let atSec = 0, lengthSec; atSec < seconds; atSec += lengthSec) {
    lengthSec = random.between(1.2, 3.6);
    const root = random.pick([48, 50, 53, 55, 57]);
    notes.push(
      ...[0, 7, 12, 16].map((step) => ({ part: 'chords', atSec, lengthSec, pitch: root + step, velocity })),
    );
  }
  return renderNotes(notes, seconds, RATE, seed);
}

describe.each(SEEDS)('with band %i', (seed) => {
  test('a ballad at 72 with eighth hats is not doubled', () => {
    const rhythm = hear({ bpm: 72, seed });
    expectTempo(rhythm, 72);
    expect(rhythm).toMatchObject({ groove: 'eighth', feel: 'straight', timeSig: '4/4', tempoDrift: null });
  });

  test('a punk beat at 172 is not halved', () => {
    expectTempo(hear({ bpm: 172, kick: '9000000090900000', seed }), 172);
  });

  test.each([true, false])('an accented click at 60 is 60 (band: %s)', (band) => {
    expectTempo(
      hear({ bpm: 60, kick: '0', snare: '0', hats: '0', lines: { click: '9000500050005000' }, band, seed }),
      60,
    );
  });

  test('a quiet free-time intro does not sway the tempo', () => {
    const rhythm = rhythmOf(
      join(freeTimeChords(45, 0.5, seed), synthesizeSong({ bpm: 124, seconds: 30, seed })),
    );
    expectTempo(rhythm, 124);
    expect(rhythm.tempoDrift).toBeNull();
  });

  test.each([40, 180])('a live take of %i s drifting from 116 to 124 is about 120, and moves', (seconds) => {
    const rhythm = hear({ bpm: 116, endBpm: 124, seconds, loosenessSec: 0.008, seed });
    expectTempo(rhythm, 120, 1.5);
    expect(rhythm.feel).toBe('straight');
    expect(rhythm.tempoDrift.minBpm).toBeLessThan(118.5);
    expect(rhythm.tempoDrift.maxBpm).toBeGreaterThan(121.5);
  });

  test('6/8 is counted in dotted quarters', () => {
    const rhythm = hear({ bpm: 63 * 1.5, timeSig: '6/8', seed });
    expectTempo(rhythm, 63);
    expect(rhythm).toMatchObject({
      beatUnit: 'dottedQuarter',
      meter: 'ternary',
      timeSig: '6/8',
      groove: 'eighth',
      feel: 'straight',
    });
  });

  test('6/8 under 60 dotted quarters is counted in quarters', () => {
    const rhythm = hear({ bpm: 78, timeSig: '6/8', seed });
    expectTempo(rhythm, 78);
    expect(rhythm).toMatchObject({ beatUnit: 'quarter', timeSig: '6/8' });
  });

  test('a waltz is 3/4', () => {
    const rhythm = hear({ bpm: 138, timeSig: '3/4', seed });
    expectTempo(rhythm, 138);
    expect(rhythm).toMatchObject({ beatUnit: 'quarter', meter: 'ternary', timeSig: '3/4' });
  });

  test.each([63, 94.5, 120])('a minute of 6/8 and a minute of 4/4 at %d leaves the meter in doubt', (bpm) => {
    const song = join(
      synthesizeSong({ bpm: 94.5, timeSig: '6/8', seconds: 60, seed }),
      synthesizeSong({ bpm, seconds: 60, seed }),
    );
    expect(rhythmOf(song).meterConfidence).toBeLessThan(60);
  });

  test.each([
    ['9070', 'eighth'],
    ['9000', 'eighth'],
    ['9676', 'sixteenth'],
  ])('hats %s are %s', (hats, groove) => {
    const rhythm = hear({ bpm: 96, hats, seed });
    expect(rhythm.groove).toBe(groove);
    expect(rhythm.grooveConfidence).toBeGreaterThanOrEqual(80);
  });

  test.each([
    ['eighth', '9070', 0.5, 'straight'],
    ['eighth', '9070', 0.56, 'straight'],
    ['eighth', '9070', 0.6, 'swing'],
    ['eighth', '9070', 0.67, 'swing'],
    ['eighth', '9070', 0.73, 'swing'],
    ['sixteenth', '9676', 0.54, 'straight'],
    ['sixteenth', '9676', 0.61, 'swing'],
    ['sixteenth', '9676', 0.67, 'swing'],
  ])('%s notes (hats %s) at a ratio of %d are %s', (swingUnit, hats, swingRatio, feel) => {
    const rhythm = hear({ bpm: 92, hats, swingUnit, swingRatio, seed });
    expect(rhythm).toMatchObject({ feel, swingUnit: feel === 'swing' ? swingUnit : null, timeSig: '4/4' });
    const measured = feel === 'straight' && swingUnit === 'sixteenth' ? 0.5 : swingRatio;
    expect(Math.abs(rhythm.swingRatio - measured)).toBeLessThan(0.025);
  });

  test('a song without drums has a low groove confidence', () => {
    const rhythm = hear({
      bpm: 104,
      kick: '0',
      snare: '0',
      hats: '0',
      lines: { bass: '90000000', arpeggio: '80' },
      seed,
    });
    expectTempo(rhythm, 104);
    expect(rhythm.grooveConfidence).toBeLessThan(50);
  });

  test('kick and snare are placed in the bar', () => {
    const { kickAccents, snareAccents } = hear({ bpm: 104, kick: '9000000090900000', seed }).features;
    const hitsOf = (digits) => digits.replace(/[0-4]/g, '.').replace(/\d/g, 'x');
    expect([hitsOf(kickAccents), hitsOf(snareAccents)]).toEqual(['x.......x.x.....', '....x.......x...']);
  });
});

describe.each([44100, 48000])('steady tempos at %i Hz', (sampleRate) => {
  test.each([60, 66.6, 75, 83.3, 97, 110, 128, 140.5, 155, 168, 181.2, 193, 200])('%d', (bpm) => {
    expectTempo(hear({ bpm, sampleRate, seed: Math.round(bpm) }), bpm);
  });
});

describe.each([
  { bpm: 118 },
  { bpm: 90, hats: '9676' },
  { bpm: 132, swingUnit: 'eighth' },
  { bpm: 102, timeSig: '6/8' },
])('copies of %j give the same answer', (options) => {
  const song = synthesizeSong({ seconds: 30, loosenessSec: 0.004, ...options });
  const answer = ({ bpm, timeSig, groove, feel }) => ({ bpm: Math.round(bpm), timeSig, groove, feel });
  const changed = (change) => ({ ...song, samples: song.samples.map(change) });
  const averaged = (_, i, samples) => (samples[i] + 2 * (samples[i - 1] ?? 0) + (samples[i - 2] ?? 0)) / 4;

  test.each([
    ['40 dB quieter', () => changed((sample) => sample / 100)],
    ['clipped', () => changed((sample) => Math.max(-1, Math.min(1, 4 * sample)))],
    ['inverted', () => changed((sample) => -sample)],
    ['with an offset', () => changed((sample) => sample + 0.2)],
    ['low-passed', () => changed(averaged)],
    ['with a sample that is not a number', () => changed((sample, i) => (i === 5000 ? NaN : sample))],
    ['at 8 kHz', () => synthesizeSong({ seconds: 30, ...options, sampleRate: 8000 })],
    ['at 96 kHz', () => synthesizeSong({ seconds: 30, ...options, sampleRate: 96000 })],
  ])('%s', (_, copy) => {
    expect(answer(rhythmOf(copy()))).toEqual(answer(rhythmOf(song)));
  });
});

test('ten seconds are enough', () => {
  expectTempo(hear({ bpm: 120, seconds: 10 }), 120);
});

test('a short song in a long silent file is found', () => {
  const silence = wave(100, () => 0);
  expectTempo(rhythmOf(join(silence, synthesizeSong({ bpm: 133, seconds: 15 }), silence)), 133);
});

test('silence is refused', () => {
  expect(outcomeOf(wave(20, () => 0))).toEqual({ ok: false, problem: 'silent' });
});

test.each([
  ['noise', createRandom(1).between.bind(null, -0.3, 0.3)],
  ['a held tone', (time) => 0.3 * Math.sin(2 * Math.PI * 440 * time)],
  [
    'a held chord',
    (time) => [220, 277.2, 329.6].reduce((sum, hz) => sum + 0.1 * Math.sin(2 * Math.PI * hz * time), 0),
  ],
])('%s has no pulse', (_, sampleAt) => {
  expect(outcomeOf(wave(30, sampleAt))).toEqual({ ok: false, problem: 'noPulse' });
});

test.each(SEEDS)('free time is never given a confident tempo (%i)', (seed) => {
  expect(rhythmOf(freeTimeChords(60, 1, seed))?.bpmConfidence ?? 0).toBeLessThan(50);
});
