import { measureCli } from './support/command-line';
import { LONG_FILES, STUDIO_FILES } from './support/long-files';

jest.setTimeout(300_000);

test.each(Object.keys(LONG_FILES))('two hours of %s take the memory that 8 minutes do', (format) => {
  const [short, long] = [8, 120].map((minutes) => measureCli(LONG_FILES[format](minutes)));
  expect(long.bpm).toBeCloseTo(120, 0);
  expect(long.durationSec / 60).toBeCloseTo(120, 0);
  expect(long.peakMb).toBeLessThan(Math.min(700, 1.4 * short.peakMb));
});

test.each(Object.keys(STUDIO_FILES))('8 minutes of 96 kHz, 24-bit %s stay under 700 MB', (format) => {
  const { bpm, peakMb } = measureCli(STUDIO_FILES[format]());
  expect(bpm).toBeCloseTo(120, 0);
  expect(peakMb).toBeLessThan(700);
});
