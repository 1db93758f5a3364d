import { ffmpegFile, songFile } from './support/audio-files';
import { requireOutsideJest } from './support/bundle';
import { testDecoder } from './support/decoder-contract';

const { audioDecoder } = requireOutsideJest('src/core/audio/audio-decoder.ts');

testDecoder((path) => audioDecoder.decode(path));

test.each([
  ['s16p', 0],
  ['s32p', 2 ** -14],
])('ALAC in %s gives the samples that ffmpeg gives', async (sampleFormat, tolerance) => {
  const [left, right] = [97, 133].map((bpm) => songFile('a.wav', { bpm, seconds: 12 }));
  const wideStereo = '[0][1]amerge,pan=stereo|c0=1.3*c0+0.2*c2|c1=c0+0.7*c2,adelay=500|500';
  const args = ['-i', left, '-i', right, '-filter_complex', wideStereo, '-sample_fmt', sampleFormat];
  const alac = ffmpegFile('a.m4a', [...args, '-c:a', 'alac', '-max_prediction_order', '12']);

  const { samples } = await audioDecoder.decode(alac);
  const expected = await audioDecoder.decode(ffmpegFile('a.wav', ['-i', alac, '-c:a', 'pcm_f32le']));
  expect(samples.length).toBe(expected.samples.length);
  const worst = samples.reduce(
    (most, sample, i) => Math.max(most, Math.abs(sample - expected.samples[i])),
    0,
  );
  expect(worst).toBeLessThanOrEqual(tolerance);
});
