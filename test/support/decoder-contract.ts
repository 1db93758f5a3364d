import { copyFileSync, readFileSync, truncateSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import * as fc from 'fast-check';

import { MAX_FILE_GB } from '@/core/audio/limits';

import { ffmpegFile } from './audio-files';
import { BROKEN_FILES, BROKEN_SECONDS, HOLED_FILES, ruinedFile } from './broken-files';
import { damagedCopy, fuzzRuns, KINDS } from './damage';
import { loudnessError } from './likeness';
import { LONG_FILES } from './long-files';
import { tempFolder } from './phone/device';
import { BAD_FILES, cleanSong, GOOD_FILES, song, SONG_SECONDS } from './song-files';

const CUT_FILES: [name: string, args?: string][] = [
  ['a.wav'],
  ['a.aiff'],
  ['a.flac'],
  ['a.mp3', '-q:a 5 -compression_level 9'],
  ['a.aac', '-aac_coder fast'],
  ['moov-last.m4a', '-aac_coder fast'],
  ['moov-first.m4a', '-aac_coder fast -movflags +faststart'],
  ['fragments.m4a', '-aac_coder fast -movflags empty_moov -frag_duration 5000000'],
  ['alac.m4a', '-c:a alac'],
];

/** Music for 8 minutes, then 4 of silence, so that a cut by the share of bytes would fall short. */
const longFile = (name: string, args = '') =>
  ffmpegFile(name, [
    ...['-stream_loop', '39', '-i', cleanSong(), '-af', 'pan=mono|c0=c0,apad=whole_dur=720', '-ar', '22050'],
    ...args.split(' ').filter(Boolean),
  ]);

/** In seconds before the end. Where a decoder drops frames without stopping, as much of the end is heard twice. */
const LAST_ROUND_STARTS = Array.from({ length: 15 }, (_, step) => SONG_SECONDS - 0.3 + 0.1 * step);

/** How far the end of the audio strays from `cleanSong`, wherever lost frames and encoder delays have put it. */
function lastRoundError({ samples, sampleRate }, clean) {
  const fromEnd = (seconds: number) => ({ samples: samples.subarray(-seconds * sampleRate), sampleRate });
  return Math.min(...LAST_ROUND_STARTS.map((seconds) => loudnessError(fromEnd(seconds), clean)));
}

/**
 * What every back end must do. `decode` takes a path, and rejects as `AudioDecoder.decode` does.
 * `lacks` matches the good files whose codec the platform does not have.
 */
export function testDecoder(decode, lacks?: RegExp) {
  for (const [name, make] of Object.entries(GOOD_FILES)) {
    if (lacks?.test(name)) {
      test(`has no codec for ${name}`, () =>
        expect(decode(make())).rejects.toMatchObject({ problem: 'unreadable' }));
      continue;
    }
    test(`decodes ${name}`, async () => {
      const audio = await decode(make());
      expect(audio.durationSec).toBeCloseTo(SONG_SECONDS, 0);
      expect(audio.samples.length / audio.sampleRate).toBeCloseTo(SONG_SECONDS, 0);
      expect(loudnessError(audio, await decode(cleanSong()))).toBeLessThan(0.1);
    });
  }

  test.each(Object.keys(BROKEN_FILES))('hears the whole of %s', async (name) => {
    const audio = await decode(BROKEN_FILES[name]());
    expect(audio.durationSec).toBeCloseTo(BROKEN_SECONDS, 0);
    expect(audio.samples.length / audio.sampleRate).toBeGreaterThan(BROKEN_SECONDS - 0.6);
    expect(lastRoundError(audio, await decode(cleanSong()))).toBeLessThan(0.1);
  });

  test.each(Object.keys(HOLED_FILES))('hears what follows a hole in %s', async (name) => {
    const audio = await decode(HOLED_FILES[name]());
    expect(audio.samples.length / audio.sampleRate).toBeGreaterThan(0.85 * BROKEN_SECONDS);
    const level = ({ samples, sampleRate }) =>
      Math.sqrt(samples.subarray(-SONG_SECONDS * sampleRate).reduce((sum, x) => sum + x * x, 0) / sampleRate);
    expect(Math.abs(level(audio) / level(await decode(cleanSong())) - 1)).toBeLessThan(0.1);
  });

  test('says that a file is damaged when only its start can be heard', () =>
    expect(decode(ruinedFile())).rejects.toMatchObject({ problem: 'damaged' }));

  test('keeps every detail of a float WAV that peaks at -63 dB', async () => {
    const gain = 10 ** (-63 / 20);
    const quiet = await decode(song('a.wav', `-af aformat=flt,volume=${gain} -c:a pcm_f32le`));
    const { samples } = await decode(cleanSong());
    const worst = samples.reduce((most, x, i) => Math.max(most, Math.abs(quiet.samples[i] / gain - x)), 0);
    expect(worst).toBeLessThan(1e-3);
  });

  test('knows the same sound under other tags, and tells another song of the same size', async () => {
    const fingerprintOf = async (path: string) => (await decode(path)).fingerprint;
    const plain = await fingerprintOf(song('a.mp3'));
    expect(await fingerprintOf(GOOD_FILES['MP3 with cover art']())).toBe(plain);
    expect(await fingerprintOf(song('a.mp3', '-af volume=0.9'))).not.toBe(plain);
  });

  for (const [name, problem, make] of BAD_FILES) {
    test(`refuses ${name}`, async () => {
      const outcome = await decode(make()).catch((error) => error.problem);
      expect(outcome).toBe(problem);
    });
  }

  test.each(KINDS)('gives sound or names a problem for a damaged %s', (kind) => {
    const folder = tempFolder();
    const property = fc.asyncProperty(damagedCopy(readFileSync(GOOD_FILES[kind]())), async (bytes) => {
      const path = join(folder, 'damaged.mp3');
      writeFileSync(path, bytes);
      const outcome = await decode(path).catch((error) => error);
      expect(outcome.problem ?? outcome.samples.constructor.name).toMatch(
        /^(un[a-zA-Z]+|damaged|Float32Array)$/,
      );
    });
    return fc.assert(property, fuzzRuns(5));
  });

  test('takes a two-hour WAV, and refuses a file past the size limit', async () => {
    expect((await decode(LONG_FILES.WAV(120))).durationSec).toBe(7200);
    const huge = join(tempFolder(), 'huge.wav');
    copyFileSync(cleanSong(), huge);
    truncateSync(huge, MAX_FILE_GB * 1e9 + 1);
    await expect(decode(huge)).rejects.toMatchObject({ problem: 'tooLarge' });
  });

  for (const [name, args] of CUT_FILES) {
    test(`gives exactly the first 8 minutes of a long ${name}`, async () => {
      const { samples, sampleRate, durationSec } = await decode(longFile(name, args));
      expect(samples.length).toBe(480 * sampleRate);
      const lastLoop = { samples: samples.subarray((480 - SONG_SECONDS) * sampleRate), sampleRate };
      expect(loudnessError(lastLoop, await decode(cleanSong()))).toBeLessThan(0.1);
      // Raw AAC and fragments state no length, so theirs is a guess from the bytes.
      if (name === 'a.aac' || name === 'fragments.m4a') expect(durationSec).toBeGreaterThan(480);
      else expect(durationSec).toBeCloseTo(720, 0);
    });
  }
}
