import { downmix } from './downmix';
import { synthesizeSong } from '../../../bench/synth/song';

const [song, other] = [120, 97].map((bpm) => synthesizeSong({ bpm, seconds: 8, seed: bpm }).samples);
const scaled = (gain: number, samples = song) => samples.map((sample) => sample * gain);
const sum = (a: Float32Array, b: Float32Array) => a.map((sample, i) => sample + b[i]);

async function expectMix(channels: Float32Array[], expected: Float32Array) {
  const mix = await downmix(channels, async () => {});
  expect(mix.length).toBe(expected.length);
  expect(mix.reduce((most, sample, i) => Math.max(most, Math.abs(sample - expected[i])), 0)).toBeLessThan(
    1e-6,
  );
}

test.each([
  ['mono', [1]],
  ['stereo', [1, 1]],
  ['stereo with one channel inverted', [1, -1]],
  ['the left only', [1, 0]],
  ['the right only, with a trace on the left', [0.001, 1]],
  ['5.1 with music in the centre', [0, 0, 1, 0, 0, 0]],
  ['5.1 with inverted surrounds', [1, 1, 1, 0, -1, -1]],
])('%s gives the song', (_layout, gains) =>
  expectMix(
    gains.map((gain) => scaled(gain)),
    song,
  ),
);

test('an offset on both channels does not hide that one is inverted', () =>
  expectMix(
    [1, -1].map((gain) => scaled(gain).map((sample) => sample + 0.3)),
    song,
  ));

test.each([1, -1])('a quiet part on its own side is kept, at polarity %i', (polarity) => {
  const right = sum(scaled(0.1, other), scaled(0.02));
  return expectMix([scaled(1), scaled(polarity, right)], scaled(0.5, sum(song, right)));
});

test('silence stays silence', () => expectMix([scaled(0), scaled(0)], scaled(0)));
