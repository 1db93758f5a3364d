import { readFileSync } from 'node:fs';

import { ffmpegFile } from './audio-files';
import { cleanSong, joined, noise, SONG_SECONDS } from './song-files';

/** Three rounds of `cleanSong`, so that the last can be held against it. */
export const BROKEN_SECONDS = 3 * SONG_SECONDS;

const rounds = (count: number, name: string, args = '') =>
  readFileSync(
    ffmpegFile(name, ['-stream_loop', `${count - 1}`, '-i', cleanSong(), ...args.split(' ').filter(Boolean)]),
  );

/** Writes the bytes at each share of the file's size. */
function overwritten(name: string, args: string, shares: number[], damage: (size: number) => Uint8Array) {
  const bytes = rounds(3, name, args);
  for (const share of shares) bytes.set(damage(bytes.length), Math.floor(share * bytes.length));
  return joined(name, bytes);
}

const oneByte = () => Uint8Array.of(0x5a);
const hole = (share: number) => (size: number) => new Uint8Array(share * size);
const MONO = '-af pan=mono|c0=c0';

const afterJingle = (name: string, jingleArgs: string, songArgs = '') =>
  joined(name, rounds(1, name, jingleArgs), rounds(2, name, songArgs));

/** Each must be heard to its end. */
export const BROKEN_FILES: Record<string, () => string> = {
  'FLAC with one damaged byte': () => overwritten('a.flac', '', [0.3], oneByte),
  'FLAC at 96 kHz with one damaged byte': () =>
    overwritten('a.flac', '-ar 96000 -sample_fmt s32', [0.1], oneByte),
  'FLAC damaged in three places': () => overwritten('a.flac', '', [0.1, 0.3, 0.5], () => noise(64)),
  'MP3 with damaged frames': () => overwritten('a.mp3', '', [0.1, 0.3], () => noise(64)),
  'AAC with damaged frames': () => overwritten('a.aac', '', [0.1, 0.3], () => noise(64)),
  'M4A with damaged packets': () => overwritten('a.m4a', '', [0.1, 0.3], () => noise(64)),
  'MP3 after a jingle at 22 kHz': () => afterJingle('a.mp3', '-ar 22050'),
  'MP3 at 48 kHz after a mono jingle': () => afterJingle('a.mp3', MONO, '-ar 48000'),
  'MP3 after a jingle of its own kind': () => afterJingle('a.mp3', ''),
  'AAC that turns from mono to stereo': () => afterJingle('a.aac', MONO),
  'AAC that turns from stereo at 32 kHz to mono': () => afterJingle('a.aac', '-ar 32000', MONO),
  'FLAC after a jingle of its own kind': () => afterJingle('a.flac', ''),
  'FLAC after a jingle at 48 kHz': () => afterJingle('a.flac', '-ar 48000'),
};

/** Each loses some time to the damage, but what follows must still be heard. */
export const HOLED_FILES: Record<string, () => string> = {
  FLAC: () => overwritten('a.flac', '', [0.2], hole(0.1)),
  MP3: () => overwritten('a.mp3', '', [0.2], hole(0.1)),
  M4A: () => overwritten('a.m4a', '', [0.2], hole(0.1)),
  ALAC: () => overwritten('a.m4a', '-c:a alac', [0.2], () => noise(100_000)),
};

/** Its tables are whole, and all but the first 13 s of its sound is gone. */
export const ruinedFile = () => overwritten('a.m4a', '-movflags +faststart', [0.38], hole(0.61));
