import { rhythmSchema } from '@/core/music/rhythm-schema';

import { hearSong } from './hear-song';
import { loadPartNetwork } from './part/networks';
import weights from './part/weights.json';
import { measureRecording } from './signal/recording';
import { runToEnd } from './sliced';
import { synthesizeSong } from '../../../bench/synth/song';
import { aRhythm } from '../../../test/support/rhythms';

const STRAIGHT = { timeSig: '4/4', swingUnit: null, swingRatio: 0.5 };
const NO_DRUMS = { kick: '0', snare: '0', hats: '0', lines: { bass: '90000000', arpeggio: '80' } };

const hear = (audio, bpm, counting = {}) =>
  runToEnd(hearSong(runToEnd(measureRecording(audio)), bpm, { ...STRAIGHT, ...counting }));
const play = (options) => synthesizeSong({ seconds: 32, loosenessSec: 0.004, ...options });
const hitsOf = (row) => row.replace(/[0-4]/g, '.').replace(/\d/g, 'x');
const rowsOf = ({ kick, snare, hat }) => [kick, snare, hat].map(hitsOf);

function join(...parts) {
  const samples = new Float32Array(parts.reduce((length, part) => length + part.samples.length, 0));
  parts.reduce((at, part) => (samples.set(part.samples, at), at + part.samples.length), 0);
  return { samples, sampleRate: 22050 };
}

describe.each([1, 2, 3])('with band %i', (seed) => {
  test.each([
    [
      'rock',
      { bpm: 104, kick: '9000000090900000' },
      104,
      ['x.......x.x.....', '....x.......x...', 'x.x.x.x.x.x.x.x.'],
    ],
    [
      'funk',
      { bpm: 96, kick: '9009000000900000', hats: '9676' },
      96,
      ['x..x......x.....', '....x.......x...', 'x'.repeat(16)],
    ],
    [
      'a shuffle',
      { bpm: 120, swingUnit: 'eighth', swingRatio: 0.66 },
      120,
      ['x.....x.....', '...x.....x..', 'x.xx.xx.xx.x'],
    ],
    ['a waltz', { bpm: 138, timeSig: '3/4' }, 138, ['x...........', '....x...x...', 'x.x.x.x.x.x.']],
    ['6/8', { bpm: 96, timeSig: '6/8' }, 64, ['x...........', '......x.....', 'x.x.x.x.x.x.']],
    [
      'five',
      { bpm: 150, timeSig: '5/4' },
      150,
      ['x.......x...........', '....x.......x...x...', 'x.'.repeat(10)],
    ],
    [
      'seven eighths',
      { bpm: 120, timeSig: '7/8' },
      120,
      ['x.......x.....', '....x.......x.', 'x.'.repeat(7)],
    ],
  ])('%s is written from its bar line', (_, options, beatBpm, rows) => {
    const { loops } = hear(play({ ...options, seed }), beatBpm, options).drumPart;
    expect(loops.map(rowsOf)).toEqual([rows]);
  });

  test('bar lines are found within 20 ms when the file starts within a bar', () => {
    const { samples } = play({ bpm: 120, seed });
    const { barStarts, beats } = hear(
      { samples: samples.subarray(0.76 * 22050), sampleRate: 22050 },
      120,
    ).times;
    expect(barStarts).toHaveLength(15);
    barStarts.forEach((sec, bar) => expect(Math.abs(sec - (1.24 + 2 * bar))).toBeLessThan(0.02));
    expect(beats).toEqual(expect.arrayContaining(barStarts));
  });

  test('an intro without drums, a verse and a chorus are three sections', () => {
    const { drumPart } = hear(
      join(
        play({ bpm: 120, seconds: 16, ...NO_DRUMS, seed }),
        play({ bpm: 120, seed }),
        play({ bpm: 120, seconds: 24, kick: '9000', hats: '9676', seed }),
      ),
      120,
    );
    expect(drumPart.sections).toEqual([
      { fromSec: 0, toSec: 16, loop: null },
      { fromSec: 16, toSec: 48, loop: 0 },
      { fromSec: 48, toSec: 72, loop: 1 },
    ]);
    expect(rhythmSchema.parse(aRhythm({ drumPart })).drumPart).toEqual(drumPart);
  });

  test('a song without drums gives its bass line, and is softer than a punk song', () => {
    const { loops, accompaniment, drive } = hear(play({ bpm: 80, ...NO_DRUMS, seed }), 80).drumPart;
    expect(loops).toEqual([]);
    expect(hitsOf(accompaniment.bass)).toBe('x.......x.......');
    expect(drive).toBeLessThan(0.4);
    expect(hear(play({ bpm: 180, seed }), 180).drumPart.drive).toBeGreaterThan(0.6);
  });
});

test('silence around a song has no bars, and changes no stroke', () => {
  const [song, silence] = [play({ bpm: 120 }), { samples: new Float32Array(20 * 22050) }];
  const { times, drumPart } = hear(join(silence, song, silence), 120);
  expect(times.barStarts[0]).toBeCloseTo(20, 1);
  expect(times.barStarts.at(-1)).toBeLessThan(52.1);
  expect(drumPart.loops.map(rowsOf)).toEqual(hear(song, 120).drumPart.loops.map(rowsOf));
});

test('weights that were fitted to other inputs are refused', () => {
  expect(() => loadPartNetwork('part', weights.places)).toThrow(/fitted to/);
});
