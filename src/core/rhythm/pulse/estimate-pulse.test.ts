import { estimatePulse } from './estimate-pulse';
import { colouredNoise, pinkNoise } from '../../../../bench/fit/takes/crowd';
import { asRehearsal } from '../../../../bench/fit/takes/hall';
import { createRandom } from '../../../../bench/synth/random';
import { synthesizeSong } from '../../../../bench/synth/song';
import { chooseExcerpts } from '../signal/excerpts';
import { runToEnd } from '../sliced';

const sampleRate = 22050;
const rhythmOf = (samples) => runToEnd(estimatePulse(chooseExcerpts({ samples, sampleRate })))?.rhythm;
const play = (options) => synthesizeSong({ seconds: 30, ...options }).samples;
const near = (bpm) => expect.closeTo(bpm, 0);

describe.each([1, 2, 3])('with band %i', (seed) => {
  test.each([
    ['5/4', 110],
    ['5/4', 168],
    ['7/4', 124],
    ['7/8', 104],
    ['7/8', 140],
  ])('%s at %d is named, binary, and counted in quarter notes', (timeSig, bpm) => {
    expect(rhythmOf(play({ timeSig, bpm, seed }))).toMatchObject({
      timeSig,
      bpm: near(bpm),
      beatUnit: 'quarter',
      meter: 'binary',
      alternativeTimeSig: '4/4',
    });
  });

  test.each([
    ['alone', { snare: '0', hats: '0', band: false }],
    ['with a band', { hats: '0090' }],
  ])('a kick on every beat holds 126 against a bass in dotted eighths, %s', (_, options) => {
    const song = play({ bpm: 126, kick: '9000', lines: { bass: '900' }, seed, ...options });
    expect(rhythmOf(song)).toMatchObject({ bpm: near(126), timeSig: '4/4' });
  });

  test('a rehearsal in a noisy hall keeps its tempo', () => {
    const song = play({ bpm: 112, loosenessSec: 0.012, seed });
    expect(rhythmOf(asRehearsal(song, createRandom(seed)))).toMatchObject({ bpm: near(112) });
  });

  test('the runner-up comes with its own meter', () => {
    const { alternative, alternativeBpm } = rhythmOf(play({ bpm: 99, timeSig: '6/8', seed }));
    expect(alternative.bpm).toBe(alternativeBpm);
    expect(alternative.beatUnit).toBe(alternative.timeSig.match(/^(6|12)\/8/) ? 'dottedQuarter' : 'quarter');
  });
});

test('a take that slows from 170 to 156 is said to slow', () => {
  const { tempoDrift } = rhythmOf(play({ bpm: 170, endBpm: 156, seconds: 120, kick: '9000000090900000' }));
  expect(tempoDrift.direction).toBe('slower');
  expect(tempoDrift.maxBpm - tempoDrift.minBpm).toBeGreaterThan(8);
});

test('a song that peaks at -63 dB is heard', () => {
  const song = play({ bpm: 120 });
  const gain = 10 ** (-63 / 20) / song.reduce((peak, sample) => Math.max(peak, Math.abs(sample)), 0);
  expect(rhythmOf(song.map((sample) => gain * sample))).toMatchObject({ bpm: near(120) });
});

const hum = (hz) => (length) =>
  new Float32Array(length).map((_, i) => Math.max(-0.1, Math.sin((2 * Math.PI * hz * i) / sampleRate)));

test.each([
  ['pink noise', pinkNoise],
  ['rumble', colouredNoise],
  ['a buzz at 50 Hz', hum(50)],
  ['a buzz at 60 Hz', hum(60)],
])('%s is refused, short or long', (_, make) => {
  expect([10, 120].map((seconds) => rhythmOf(make(seconds * sampleRate, createRandom(1))))).toEqual([
    undefined,
    undefined,
  ]);
});
