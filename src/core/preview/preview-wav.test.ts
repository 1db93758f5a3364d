import { execFileSync } from 'node:child_process';

import { bundledCatalog } from '@/core/catalog/catalog';
import { ratePattern } from '@/core/ranking/rank-patterns';

import { PREVIEW_RATE } from './excerpt';
import { previewWav } from './preview-wav';
import { peakOf } from './samples';
import { strokeTimes, worstMiss } from '../../../test/support/onsets';
import { aRhythm } from '../../../test/support/rhythms';
import { trackedTake } from '../../../test/support/tracked-takes';

const rhythm = aRhythm({ bpm: 150 });
const match = ratePattern(
  rhythm,
  bundledCatalog.patterns.find(({ name }) => name === 'Rock 1'),
  'same',
);
const { audio, times } = trackedTake({ bpm: 144, endBpm: 156, seconds: 10.5, band: false });

function channelOf(wav, channel) {
  const args = ['-v', 'error', '-i', '-', '-af', `pan=mono|c0=c${channel}`, '-f', 'f32le', '-'];
  return new Float32Array(
    new Uint8Array(execFileSync('ffmpeg', args, { input: wav, maxBuffer: 1e8 })).buffer,
  );
}

test('a short song is repeated to ten seconds on the left, with the pattern on its beats on the right', async () => {
  const wav = await previewWav(audio, { rhythm, times }, match);
  const [left, right] = [channelOf(wav, 0), channelOf(wav, 1)];
  expect(left.length / PREVIEW_RATE).toBeGreaterThanOrEqual(10);
  expect(Math.max(peakOf(left), peakOf(right))).toBeLessThan(0.9);

  const gain = peakOf(left.subarray(0, PREVIEW_RATE)) / peakOf(audio.samples.subarray(0, PREVIEW_RATE));
  expect(
    peakOf(left.slice(0, PREVIEW_RATE).map((sample, i) => sample - gain * audio.samples[i])),
  ).toBeLessThan(0.001);
  const [song, drums] = [left, right].map((channel) => strokeTimes(channel, PREVIEW_RATE));
  expect(drums.length).toBeGreaterThan(50);
  expect(worstMiss(drums, song)).toBeLessThan(0.005);
});

test('there is none for a pattern that could not be read', async () => {
  const unread = ratePattern(rhythm, { ...match.pattern, role: 'unread' });
  expect(await previewWav(audio, { rhythm, times }, unread)).toBeNull();
});
