import { execFileSync } from 'node:child_process';

import type { Page } from '@playwright/test';

import { analyzeFile, expect, openApp, shown } from './app';
import { peakOf } from '../../src/core/preview/samples';
import { sum } from '../../src/lib/numbers';
import { loopCounts, wireRecorder } from '../../test/support/browser-sound';

export async function openAnalyzed(page: Page, file: string) {
  await wireRecorder(page);
  await openApp(page);
  await analyzeFile(page, file);
}

export const expectLoops = (page: Page, count: number) =>
  expect.poll(async () => (await loopCounts(page)).now).toBe(count);

export const playButton = (page: Page, row = 0) => shown(page, 'play').nth(row);

export const mixPeak = ({ song, drums }) => peakOf(song.map((sample, i) => sample + drums[i]));

/** The sizes of the audio files that the browser keeps. `damage` cuts each one short. */
export const cachedAudio = (page: Page, damage = false) =>
  page.evaluate(
    (cut) =>
      new Promise<number[]>((resolve) => {
        indexedDB.open('excerpts').onsuccess = ({ target: { result: database } }) => {
          const sizes: number[] = [];
          const transaction = database.transaction('files', 'readwrite');
          transaction.oncomplete = () => resolve(sizes);
          transaction.objectStore('files').openCursor().onsuccess = ({ target: { result: cursor } }) => {
            if (cursor?.value instanceof Uint8Array) {
              sizes.push(cursor.value.length);
              if (cut) cursor.update(cursor.value.slice(0, 5000));
            }
            cursor?.continue();
          };
        };
      }),
    damage,
  );

const SNIPPET = 1024;
const STRIDE = 8;
const SAME = 0.99;

/** Decoders and resamplers differ in the highs, and agree below them. */
const lowsOf = (samples: Float32Array) => samples.map((_, i) => sum(samples, Math.max(0, i - 2 * STRIDE), i));

/** Finds where in a file each moment of a recording of it comes from, by their waveforms alone. */
export function createLocator(file: string, recorded: Float32Array, sampleRate: number) {
  const args = ['-v', 'error', '-i', file, '-ac', '1', '-ar', `${sampleRate}`, '-f', 'f32le', '-'];
  const decoded = new Float32Array(new Uint8Array(execFileSync('ffmpeg', args, { maxBuffer: 1e8 })).buffer);
  const [recording, source] = [lowsOf(recorded), lowsOf(decoded)];

  function likeness(at: number, sourceAt: number, length = SNIPPET) {
    let [both, heard, written] = [0, 0, 0];
    for (let i = 0; i < length; i += STRIDE) {
      both += recording[at + i] * source[sourceAt + i];
      heard += recording[at + i] ** 2;
      written += source[sourceAt + i] ** 2;
    }
    return both / Math.sqrt(heard * written) || 0;
  }

  let offset: number | null = null;
  return (seconds: number) => {
    const at = Math.round(seconds * sampleRate);
    if (offset === null || likeness(at, at + offset) < SAME) {
      let best = 0;
      // One stroke is like many others, so those that are get compared over a longer stretch.
      const length = Math.min(2 * sampleRate, recording.length - at - STRIDE);
      for (let sourceAt = 0; sourceAt < source.length - length; sourceAt++) {
        const score = likeness(at, sourceAt) > SAME ? 1 + likeness(at, sourceAt, length) : 0;
        if (score > best) [best, offset] = [score, sourceAt - at];
      }
      expect(best, `the song at ${seconds} s is in the file`).toBeGreaterThan(0);
    }
    return (at + offset!) / sampleRate;
  };
}
