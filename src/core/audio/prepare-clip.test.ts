import { readFileSync } from 'node:fs';

import * as fc from 'fast-check';

import { bufferSource } from './byte-source';
import { byteCount, readClip } from './clip';
import { MAX_FILE_GB } from './limits';
import { prepareClip } from './prepare-clip';
import { AudioError } from './types';
import { damagedCopy, fuzzRuns, KINDS } from '../../../test/support/damage';
import { GOOD_FILES } from '../../../test/support/song-files';

const RUNS = fuzzRuns(300);

const sourceOf = (bytes: Uint8Array, size = bytes.length) => {
  const counts = { bytesRead: 0 };
  async function read(start: number, length: number) {
    counts.bytesRead += length;
    if (start + length <= bytes.length) return bytes.subarray(start, start + length);
    return Buffer.concat([bytes.subarray(start)], length);
  }
  return { ...bufferSource({ size, read }, async () => {}), counts };
};

const upTo = (toSec: number) => ({ fromSec: 0, toSec });

async function cut(bytes: Uint8Array, maxSeconds: number) {
  const clip = await prepareClip(sourceOf(bytes), upTo(maxSeconds));
  const parts: Uint8Array[] = [];
  await readClip(clip, (part) => parts.push(part));
  return Buffer.concat(parts);
}

async function expectClipOrProblem(bytes: Uint8Array) {
  const source = sourceOf(bytes);
  const clip = await prepareClip(source, upTo(5)).catch((error) => error);
  expect(source.counts.bytesRead).toBeLessThan(50 * bytes.length + 1);
  if (clip instanceof Error) return expect(clip).toBeInstanceOf(AudioError);
  expect(clip.durationSec).toBeGreaterThan(0);
  expect(clip.durationSec).toBeLessThan(Infinity);
  expect(clip.header.length).toBeLessThan(10_000);
  expect(byteCount(clip.ranges)).toBeLessThanOrEqual(bytes.length);
  expect(
    clip.ranges.filter(({ start, end }) => !(start >= 0 && start <= end && end <= bytes.length)),
  ).toEqual([]);
}

describe.each(KINDS)('%s', (kind) => {
  let song: Buffer;
  beforeAll(() => {
    song = readFileSync(GOOD_FILES[kind]());
  });

  test('is cut to a file that lasts just over the time asked for, and is its own cut', () =>
    fc.assert(
      fc.asyncProperty(fc.double({ min: 1, max: 11, noNaN: true }), async (seconds) => {
        const clip = await cut(song, seconds);
        const { durationSec } = await prepareClip(sourceOf(clip), upTo(480));
        expect(durationSec).toBeGreaterThanOrEqual(seconds);
        expect(durationSec).toBeLessThan(seconds + 1);
        expect((await cut(clip, 480)).equals(clip)).toBe(true);
      }),
      { ...RUNS, numRuns: 15 },
    ));

  test('can be cut from any time on, and leaves out only what lies before', () =>
    fc.assert(
      fc.asyncProperty(fc.double({ min: 0.5, max: 11, noNaN: true }), async (fromSec) => {
        const whole = await prepareClip(sourceOf(song), upTo(480));
        const rest = await prepareClip(sourceOf(song), { fromSec, toSec: 480 });
        expect(Math.abs(rest.fromSec - fromSec)).toBeLessThan(0.11);
        expect([rest.toSec, rest.ranges.at(-1).end]).toEqual([whole.toSec, whole.ranges.at(-1).end]);
        expect(byteCount(rest.ranges)).toBeLessThan(byteCount(whole.ranges));
      }),
      { ...RUNS, numRuns: 15 },
    ));

  test('gives a clip or a problem wherever it breaks off', () =>
    fc.assert(
      fc.asyncProperty(fc.oneof(fc.nat(200), fc.nat(song.length)), (length) =>
        expectClipOrProblem(song.subarray(0, length)),
      ),
      RUNS,
    ));

  test('gives a clip or a problem with its headers and tables damaged', () =>
    fc.assert(fc.asyncProperty(damagedCopy(song), expectClipOrProblem), RUNS));
});

test('any bytes behind any signature give a clip or a problem', () => {
  const signature = fc.constantFrom(
    '',
    'ID3',
    'fLaC',
    'RIFF....WAVEfmt ',
    'FORM....AIFCCOMM',
    '\0\0\0\x08ftyp',
  );
  return fc.assert(
    fc.asyncProperty(signature, fc.uint8Array({ maxLength: 600, size: 'max' }), (start, rest) =>
      expectClipOrProblem(Buffer.concat([Buffer.from(start), rest])),
    ),
    RUNS,
  );
});

test('a file past the size limit is refused unread', async () => {
  const source = sourceOf(readFileSync(GOOD_FILES.M4A()), MAX_FILE_GB * 1e9 + 1);
  await expect(prepareClip(source, upTo(480))).rejects.toMatchObject({ problem: 'tooLarge' });
  expect(source.counts.bytesRead).toBe(0);
});

test('gigabytes that are not audio are refused after the first megabytes', async () => {
  const source = sourceOf(new Uint8Array(0), 3e9);
  await expect(prepareClip(source, upTo(480))).rejects.toMatchObject({ problem: 'unreadable' });
  expect(source.counts.bytesRead).toBeLessThan(25e6);
});

test('junk and tags in the middle of an MP3 are left out', async () => {
  const song = readFileSync(GOOD_FILES['MP3, as .MP3']());
  const { durationSec } = await prepareClip(
    sourceOf(Buffer.concat([song, Buffer.alloc(5000, 0xff), song])),
    upTo(480),
  );
  expect(durationSec).toBeCloseTo(24, 0);
});
