import { execFileSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readdirSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import { extname, join } from 'node:path';

import { synthesizeSong, type SongOptions } from '../../bench/synth/song';
import { encodeWav } from '../../bench/synth/wav';

export const ROOT = join(__dirname, '../..');
const SYNTH = join(ROOT, 'bench/synth');
const synthSource = readdirSync(SYNTH).map((name) => readFileSync(join(SYNTH, name), 'utf8'));

/** Makes a file once for each recipe, and keeps it under .cache. Safe across parallel workers. */
export function cachedFile(
  name: string,
  recipe: (string | Uint8Array)[],
  make: (path: string) => void,
): string {
  const hash = recipe.reduce((sum, part) => sum.update(part), createHash('sha1'));
  const folder = join(ROOT, '.cache/test-files', hash.digest('hex').slice(0, 16));
  const path = join(folder, name);
  if (!existsSync(path)) {
    mkdirSync(folder, { recursive: true });
    const draft = join(folder, `draft-${process.pid}${extname(name)}`);
    make(draft);
    renameSync(draft, path);
  }
  return path;
}

export const rawFile = (name: string, content: string | Uint8Array) =>
  cachedFile(name, [content], (path) => writeFileSync(path, content));

/** The extension picks the format, unless the arguments name one with `-f`. */
export const ffmpegFile = (name: string, args: string[]) =>
  cachedFile(name, args, (path) => execFileSync('ffmpeg', ['-v', 'error', '-y', ...args, path]));

/** A synthesized song, encoded by ffmpeg: 44.1 kHz stereo unless the arguments say otherwise. */
export function songFile(
  name: string,
  options: Partial<SongOptions> = {},
  ffmpegArgs: string[] = [],
): string {
  const song = { bpm: 120, seconds: 30, sampleRate: 44_100, ...options };
  const master = cachedFile('master.wav', [JSON.stringify(song), ...synthSource], (path) =>
    writeFileSync(path, encodeWav(synthesizeSong(song))),
  );
  const stereo = ffmpegFile('stereo.wav', ['-i', master, '-af', 'pan=stereo|c0=c0|c1=c0']);
  return ffmpegFile(name, ['-i', stereo, ...ffmpegArgs]);
}
