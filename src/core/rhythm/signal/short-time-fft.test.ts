import { shortTimeFft } from './short-time-fft';
import { createRandom } from '../../../../bench/synth/random';

test.each([32, 64, 256, 512])('%i samples give the powers of a plain Fourier sum', (size) => {
  const { between } = createRandom(size);
  const samples = new Float32Array(2048).map(() => between(-1, 1));
  const frame = Array.from(
    samples.subarray(1000 - size / 2, 1000 + size / 2),
    (sample, i) => (sample * (2 - 2 * Math.cos((2 * Math.PI * i) / size))) / size / 4,
  );
  const partOf = (wave, bin) =>
    frame.reduce((total, sample, i) => total + sample * wave((2 * Math.PI * bin * i) / size), 0);
  const powers = shortTimeFft({ samples, stride: 4 }, size)(4000);
  for (let bin = 1; bin < size / 2; bin++)
    expect(powers[bin]).toBeCloseTo(partOf(Math.cos, bin) ** 2 + partOf(Math.sin, bin) ** 2, 12);
});
