import { ffmpegFile, songFile } from './support/audio-files';
import { requireOutsideJest } from './support/bundle';
import { testDecoder } from './support/decoder-contract';
import { freeBitRate } from './support/song-files';

const { audioDecoder } = requireOutsideJest('src/core/audio/audio-decoder.ts');

testDecoder((path) => audioDecoder.decode(path));

test.each([
  ['a.m4a', '-c:a alac -sample_fmt s16p -max_prediction_order 12', 0],
  ['a.m4a', '-c:a alac -sample_fmt s32p -max_prediction_order 12', 2 ** -14],
  ['a.flac', '-sample_fmt s32 -compression_level 12', 0],
  ['a.flac', '-ch_mode mid_side -lpc_type fixed -frame_size 1000', 0],
  ['a.flac', '-ch_mode left_side -frame_size 192', 0],
  ['a.flac', '-ch_mode right_side -lpc_type none', 0],
])('%s made with %s gives the samples that ffmpeg gives', async (name, codecArgs, tolerance) => {
  const [left, right] = [97, 133].map((bpm) => songFile('a.wav', { bpm, seconds: 12 }));
  const wideStereo = '[0][1]amerge,pan=stereo|c0=1.3*c0+0.2*c2|c1=c0+0.7*c2,adelay=500|500';
  const lossless = ffmpegFile(name, [
    '-i',
    left,
    '-i',
    right,
    '-filter_complex',
    wideStereo,
    ...codecArgs.split(' '),
  ]);

  const { samples } = await audioDecoder.decode(lossless);
  const expected = await audioDecoder.decode(ffmpegFile('a.wav', ['-i', lossless, '-c:a', 'pcm_f32le']));
  expect(samples.length).toBe(expected.samples.length);
  const worst = samples.reduce(
    (most, sample, i) => Math.max(most, Math.abs(sample - expected.samples[i])),
    0,
  );
  expect(worst).toBeLessThanOrEqual(tolerance);
});

test('an MP3 of a free bit rate is heard', async () => {
  const { samples, sampleRate } = await audioDecoder.decode(freeBitRate());
  expect(samples.length / sampleRate).toBeGreaterThan(11);
});
