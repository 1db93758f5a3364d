import { AudioError } from '@/core/audio/types';

import { analyzeSong } from './analyze-song';
import { ANALYSIS_STAGES } from './types';
import { synthesizeSong } from '../../../bench/synth/song';

const file = { uri: 'file:///cache/1.tmp', name: 'Song.mp3' };
const song = (seconds: number) => ({ ...synthesizeSong({ bpm: 120, seconds }), durationSec: seconds });
const giving = (audio) => ({ decode: jest.fn(async () => audio) });
const refusal = (problem: string) => ({ ok: false, problem });

test('a song passes through each stage once and gives its rhythm', async () => {
  const stages = [];
  const outcome = await analyzeSong(giving(song(20)), file, { onStage: (stage) => stages.push(stage) });
  expect(outcome).toMatchObject({
    ok: true,
    audio: { durationSec: 20 },
    rhythm: { bpm: expect.closeTo(120, 0) },
  });
  expect(stages).toEqual(ANALYSIS_STAGES);
});

test.each([
  ['Song.ogg', 'unsupportedFormat'],
  ['Song.mp3.txt', 'unsupportedFormat'],
  ['SONG.OPUS', 'unsupportedFormat'],
  ['Song.mp2', 'unsupportedFormat'],
  ['Song.M4P', 'protected'],
])('%s is refused as %s without decoding', async (name, problem) => {
  const decoder = giving(null);
  expect(await analyzeSong(decoder, { ...file, name })).toEqual(refusal(problem));
  expect(decoder.decode).not.toHaveBeenCalled();
});

test.each([
  ...[
    'SONG.FLAC',
    'Song.Aif',
    'Song',
    'Mr. Big',
    'Mr.Big',
    'R.E.M',
    'Song No.2',
    'Take 2024.05.01',
    'Live 1.5.2024',
  ],
  ...['mp4', 'MOV', 'm4b', 'm4r', 'mp4a', 'mpga', 'wave', 'bwf'].map((extension) => `Song.${extension}`),
])('%s is decoded, and 9.9 s is too short', async (name) => {
  expect(await analyzeSong(giving(song(9.9)), { ...file, name })).toEqual(refusal('tooShort'));
});

test.each([
  [new AudioError('tooLarge'), 'tooLarge'],
  [new Error('No such file'), 'unreadable'],
])('the decoder\'s "%s" is %s', async (error, problem) => {
  expect(await analyzeSong({ decode: () => Promise.reject(error) }, file)).toEqual(refusal(problem));
});

test('silence is refused', async () => {
  const silence = { samples: new Float32Array(12 * 22_050), sampleRate: 22_050, durationSec: 12 };
  expect(await analyzeSong(giving(silence), file)).toEqual(refusal('silent'));
});

test('Cancel answers while the decoder is still at work', async () => {
  const cancel = new AbortController();
  const outcome = analyzeSong({ decode: () => new Promise(() => {}) }, file, { signal: cancel.signal });
  cancel.abort();
  expect(await outcome).toEqual(refusal('cancelled'));
});

test('the analysis lets a tap through, and goes no further after Cancel', async () => {
  // Every step seems to use up a slice.
  let now = 0;
  const clock = jest.spyOn(performance, 'now').mockImplementation(() => (now += 30));
  const cancel = new AbortController();
  const onStage = jest.fn((stage) => stage === 'tempo' && setTimeout(() => cancel.abort()));
  expect(await analyzeSong(giving(song(20)), file, { signal: cancel.signal, onStage })).toEqual(
    refusal('cancelled'),
  );
  await new Promise((resolve) => setTimeout(resolve, 10));
  const steps = clock.mock.calls.length;
  await new Promise((resolve) => setTimeout(resolve, 20));
  expect(clock).toHaveBeenCalledTimes(steps);
  expect(onStage).toHaveBeenLastCalledWith('tempo');
  clock.mockRestore();
});
