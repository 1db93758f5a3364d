import { readFileSync, truncateSync, writeFileSync } from 'node:fs';

import { cachedFile, ffmpegFile, songFile } from './audio-files';

const LOOP_SECONDS = 60;

const loop = (name: string, args: string[]) => songFile(name, { seconds: LOOP_SECONDS }, args);

/** A minute of music again and again. Only FLAC, which numbers its frames, has to be encoded in full. */
function looped(name: string, minutes: number, codecArgs: string[] = [], fileArgs: string[] = []) {
  const input = ['-stream_loop', `${minutes - 1}`, '-i'];
  return name.endsWith('.flac')
    ? ffmpegFile(name, [...input, loop('loop.wav', []), '-compression_level', '0', ...codecArgs])
    : ffmpegFile(name, [...input, loop(name, codecArgs), '-c', 'copy', ...fileArgs]);
}

/** What follows the first 9 minutes is a hole in the file, which takes no disk. */
function sparseWav(minutes: number) {
  const start = looped('a.wav', 9);
  return cachedFile('a.wav', [start, `${minutes}`], (path) => {
    const bytes = readFileSync(start);
    const dataStart = bytes.indexOf('data') + 8;
    const dataBytes = minutes * 60 * 44_100 * 4;
    bytes.writeUInt32LE(dataBytes, dataStart - 4);
    writeFileSync(path, bytes);
    truncateSync(path, dataStart + dataBytes);
  });
}

export const LONG_FILES: Record<string, (minutes: number) => string> = {
  MP3: (minutes) => looped('a.mp3', minutes),
  'M4A, moov last': (minutes) => looped('a.m4a', minutes),
  'M4A, moov first': (minutes) => looped('a.m4a', minutes, [], ['-movflags', '+faststart']),
  WAV: sparseWav,
  FLAC: (minutes) => looped('a.flac', minutes),
};

const STUDIO_RATE = ['-ar', '96000'];

/** 8 minutes at 96 kHz and 24 bits. */
export const STUDIO_FILES: Record<string, () => string> = {
  WAV: () => looped('a.wav', 8, [...STUDIO_RATE, '-c:a', 'pcm_s24le']),
  FLAC: () => looped('a.flac', 8, [...STUDIO_RATE, '-sample_fmt', 's32']),
  ALAC: () => looped('a.m4a', 8, [...STUDIO_RATE, '-c:a', 'alac', '-sample_fmt', 's32p']),
};
