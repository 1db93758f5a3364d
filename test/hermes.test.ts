import backup from './fixtures/format-2/backup.json';
import { readSongs } from './support/read-songs-entry';
import { bundleForHermes, runOnHermes } from '../bench/hermes';
import { playLoop, toLoop } from '../bench/speed/loop';
import { timeAnalysis } from '../bench/speed/time-analysis';
import { synthesizeSong } from '../bench/synth/song';

const script = bundleForHermes('bench/speed/hermes-entry.ts');

test.each([
  ['rock', { bpm: 120 }, 180],
  ['swung funk', { bpm: 88, hats: '9676', kick: '9008000800590000', swingUnit: 'sixteenth' }, 30],
  ['a slow blues at 48 kHz', { bpm: 96, timeSig: '6/8', sampleRate: 48000 }, 30],
])('Hermes gives the rhythm and ranking that Node gives for %s', (_, options, seconds) => {
  const loop = toLoop(synthesizeSong({ seconds: 30, loosenessSec: 0.006, ...options }));
  const onHermes = JSON.parse(runOnHermes([script], { loop, seconds }));
  const inNode = timeAnalysis(playLoop(loop, seconds), Date.now);
  expect(onHermes.rhythm).toEqual(inNode.rhythm);
  expect(onHermes.ranking).toEqual(inNode.ranking);
});

test('Hermes reads stored songs as Node does, and refuses the same damage', () => {
  const songs = backup.collections.songs.filter(({ fields }) => fields.title);
  const records = [...songs, { ...songs[0], format: 0 }, { ...songs[0], id: 'no uuid' }];
  const reader = bundleForHermes('test/support/read-songs-entry.ts', 'reader');
  const onHermes = runOnHermes([reader, 'print(JSON.stringify(reader.readSongs(records)))'], { records });
  expect(onHermes.trim()).toBe(JSON.stringify(readSongs(records)));
  expect(readSongs(records).map((read) => Boolean(read?.[1]))).toEqual([true, true, true, false, false]);
});
