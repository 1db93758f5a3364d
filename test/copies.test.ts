import { songFile } from './support/audio-files';
import { jsonLines, runCli } from './support/command-line';

const COPIES = [
  ['quiet.wav', '-af volume=-30dB'],
  ['mono.flac', '-ac 1'],
  ['inverted.wav', '-af pan=stereo|c0=c0|c1=-1*c1'],
  ['left-only.wav', '-af pan=stereo|c0=c0|c1=0*c1'],
  ['surround.flac', '-ac 6'],
  ['low-passed.wav', '-af lowpass=5000,lowpass=5000'],
  ['32-kbit.mp3', '-b:a 32k'],
  ['48-kbit.m4a', '-b:a 48k'],
];

test.each([
  [{ bpm: 72 }, { bpm: 72, meter: 'binary', groove: 'eighth', feel: 'straight' }],
  [
    { bpm: 98, hats: '9676' },
    { bpm: 98, meter: 'binary', groove: 'sixteenth', feel: 'straight' },
  ],
  [
    { bpm: 126, swingUnit: 'eighth' },
    { bpm: 126, meter: 'binary', groove: 'eighth', feel: 'swing' },
  ],
  [
    { bpm: 94.5, timeSig: '6/8' },
    { bpm: 63, meter: 'ternary', groove: 'eighth', feel: 'straight' },
  ],
])('level, layout, polarity, lost treble and a low bit rate do not change %j', (song, expected) => {
  const files = COPIES.map(([name, ffmpegArgs]) => songFile(name, song, ffmpegArgs.split(' ')));
  const answers = jsonLines(runCli(['--json', ...files]).stdout);
  expect(answers).toMatchObject(
    files.map((file) => ({ ...expected, file, bpm: expect.closeTo(expected.bpm, 0) })),
  );
});
