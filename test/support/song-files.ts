import { readFileSync } from 'node:fs';

import { ffmpegFile, rawFile, songFile } from './audio-files';
import { writeFlac } from './write-flac';

export const SONG_SECONDS = 12;

export const song = (name: string, args = '') =>
  songFile(name, { seconds: SONG_SECONDS }, args.split(' ').filter(Boolean));
export const bytesOf = (name: string, args = '') => readFileSync(song(name, args));
export const joined = (name: string, ...parts: (Uint8Array | string)[]) =>
  rawFile(name, Buffer.concat(parts.map((part) => Buffer.from(part))));

export function edited(name: string, args: string, edit: (bytes: Buffer) => void) {
  const bytes = bytesOf(name, args);
  edit(bytes);
  return rawFile(name, bytes);
}

export function noise(length: number) {
  let state = 1;
  return Buffer.alloc(length).map(() => (state = (state * 48271) % 0x7fffffff) >> 8);
}

function withCover(name: string) {
  const cover = ffmpegFile(
    'cover.png',
    '-f lavfi -i color=s=1100x1100,noise=alls=100 -frames:v 1'.split(' '),
  );
  const args = '-map 0 -map 1 -c:v copy -disposition:v attached_pic'.split(' ');
  return songFile(name, { seconds: SONG_SECONDS }, ['-i', cover, ...args]);
}

const id3Tag = () => Buffer.concat([Buffer.from('ID3\x04\0\0\0\0\x40\0'), noise(8192)]);

/** Sets a 16-bit field of the format chunk. */
const wavStating = (args: string, offset: number, value: number) =>
  edited('a.wav', args, (bytes) => bytes.writeUInt16LE(value, bytes.indexOf('fmt ') + 8 + offset));
const [BLOCK_ALIGN, BITS] = [12, 14];

/** At 48 kHz and 128 kbit/s, every frame has 384 bytes. */
export const freeBitRate = () =>
  edited('a.mp3', '-ar 48000 -write_xing 0 -id3v2_version 0', (bytes) => {
    for (let frame = 0; frame < bytes.length; frame += 384) bytes[frame + 2] &= 0x0f;
  });

const flacOf = (options) => rawFile('a.flac', writeFlac(bytesOf('a.raw', '-ac 1 -f s16le'), options));

export const cleanSong = () => song('clean.wav');

/** The same song as people really have it. Each must decode to the sound of `cleanSong`. */
export const GOOD_FILES: Record<string, () => string> = {
  'WAV 16-bit': cleanSong,
  'WAV 8-bit mono': () => song('a.wav', '-c:a pcm_u8 -ac 1'),
  'WAV 8 kHz': () => song('a.wav', '-ar 8000'),
  'WAV 24-bit 96 kHz': () => song('a.wav', '-c:a pcm_s24le -ar 96000'),
  'WAV 32-bit 192 kHz': () => song('a.wav', '-c:a pcm_s32le -ar 192000'),
  'WAV float 48 kHz': () => song('a.wav', '-c:a pcm_f32le -ar 48000'),
  'WAV double': () => song('a.wav', '-c:a pcm_f64le'),
  'WAV mu-law': () => song('a.wav', '-c:a pcm_mulaw'),
  'WAV IMA ADPCM': () => song('a.wav', '-c:a adpcm_ima_wav'),
  'WAV MS ADPCM': () => song('a.wav', '-c:a adpcm_ms'),
  'WAV that holds MP3': () => song('a.wav', '-c:a libmp3lame'),
  'WAV as RF64': () => song('a.wav', '-rf64 always -write_bext 1'),
  'WAV 5.1': () => song('a.wav', '-ac 6'),
  'WAV with 16 tracks': () => song('a.wav', '-af pan=16c|c4=c0|c9=c1'),
  'WAV with one channel inverted': () => song('a.wav', '-af pan=stereo|c0=c0|c1=-1*c1'),
  'WAV with no size written': () =>
    edited('a.wav', '', (bytes) => bytes.writeUInt32LE(0, bytes.indexOf('data') + 4)),
  'WAV with 20 bits': () => wavStating('-c:a pcm_s24le', BITS, 20),
  'WAV with 24 bits in 4 bytes': () => wavStating('-c:a pcm_s32le', BITS, 24),
  'WAV with a block align of 0': () => wavStating('', BLOCK_ALIGN, 0),
  'WAV with a block align per channel': () => wavStating('', BLOCK_ALIGN, 2),
  'WAV with a block align in bits': () => wavStating('', BLOCK_ALIGN, 32),
  'AIFF 16-bit': () => song('a.aiff'),
  'AIFF 8-bit': () => song('a.aiff', '-c:a pcm_s8'),
  'AIFF 24-bit 48 kHz, as .AIF': () => song('A.AIF', '-c:a pcm_s24be -ar 48000'),
  'AIFF 32-bit mono': () => song('a.aiff', '-c:a pcm_s32be -ac 1'),
  'AIFF little-endian': () => song('a.aiff', '-c:a pcm_s16le'),
  'AIFF float': () => song('a.aiff', '-c:a pcm_f32be'),
  'AIFF A-law': () => song('a.aiff', '-c:a pcm_alaw'),
  FLAC: () => song('a.flac'),
  'FLAC 24-bit 96 kHz': () => song('a.flac', '-sample_fmt s32 -ar 96000'),
  'FLAC mono 11 kHz': () => song('a.flac', '-ac 1 -ar 11025'),
  'FLAC 5.1': () => song('a.flac', '-ac 6'),
  'FLAC with cover art': () => withCover('a.flac'),
  'FLAC between ID3 tags': () => joined('a.flac', id3Tag(), bytesOf('a.flac'), 'TAG'.padEnd(128)),
  'FLAC with no length written': () => edited('a.flac', '', (bytes) => bytes.writeUInt32BE(0, 22)),
  'FLAC after padding that its ID3 tag does not count': () =>
    joined('a.flac', id3Tag(), Buffer.alloc(5000), bytesOf('a.flac')),
  'FLAC with 15 bits': () => flacOf({ depth: 15, blocks: [4096] }),
  'FLAC with 20 bits': () => flacOf({ depth: 20, blocks: [4096] }),
  'FLAC numbered by the sample, without saying so': () => flacOf({ depth: 16, blocks: [4096, 8192, 4096] }),
  'FLAC in an M4A': () => song('a.m4a', '-c:a flac -strict -2 -f mp4'),
  'MP3, as .MP3': () => song('A.MP3'),
  'MP3 VBR 48 kHz': () => song('a.mp3', '-q:a 2 -ar 48000'),
  'MP3 mono 22 kHz': () => song('a.mp3', '-ac 1 -ar 22050'),
  'MP3 8 kHz': () => song('a.mp3', '-ar 8000'),
  'MP3 with cover art': () => withCover('a.mp3'),
  'MP3 with music on the right only': () => song('a.mp3', '-af pan=stereo|c1=c0'),
  'MP3 amid junk': () => joined('a.mp3', id3Tag(), id3Tag(), noise(3000), bytesOf('a.mp3'), noise(3000)),
  'MP3 behind 3 MB of zeros': () => joined('a.mp3', id3Tag(), Buffer.alloc(3e6), bytesOf('a.mp3')),
  'MP3 in an M4A': () => song('a.m4a', '-c:a libmp3lame -f mp4'),
  'MP3 in a QuickTime file': () => song('a.mov', '-c:a libmp3lame'),
  'Layer II named .mp3': () => song('a.mp3', '-c:a mp2 -f mp2'),
  'Layer II at 22 kHz': () => song('a.mp3', '-c:a mp2 -ar 22050 -b:a 128k -f mp2'),
  'AIFF IMA4': () => song('a.aiff', '-c:a adpcm_ima_qt'),
  'AAC in a transport stream': () => song('a.aac', '-c:a aac -f mpegts'),
  'MP3 beside video in a transport stream': () =>
    song('a.mp3', '-f lavfi -i color=s=64x64:d=12 -c:a libmp3lame -f mpegts'),
  'AAC, raw': () => song('a.aac'),
  'AAC, raw, mono 24 kHz, tagged': () =>
    joined('a.aac', id3Tag(), bytesOf('a.aac', '-af pan=mono|c0=c0 -ar 24000')),
  M4A: () => song('a.m4a'),
  'M4A with moov first, 96 kHz': () => song('a.m4a', '-movflags +faststart -ar 96000'),
  'M4A mono 22 kHz': () => song('a.m4a', '-af pan=mono|c0=c0 -ar 22050'),
  'M4A 5.1': () => song('a.m4a', '-ac 6'),
  'M4A with cover art': () => withCover('a.m4a'),
  'M4A in fragments': () => song('a.m4a', '-movflags empty_moov+default_base_moof -frag_duration 2000000'),
  'M4A in fragments after a full moov': () => song('a.m4a', '-frag_duration 2000000'),
  'M4A that is a QuickTime video': () =>
    song('a.m4a', '-f lavfi -i color=s=64x64:d=12 -c:v mpeg4 -c:a aac -f mov'),
  'QuickTime with no file type': () => edited('a.mov', '-c:a aac', (bytes) => bytes.write('free', 4)),
  ALAC: () => song('a.m4a', '-c:a alac'),
  'ALAC 24-bit 96 kHz': () => song('a.m4a', '-c:a alac -sample_fmt s32p -ar 96000'),
  'ALAC 5.1': () => song('a.m4a', '-c:a alac -ac 6'),
  'ALAC uncompressed': () => song('a.m4a', '-c:a alac -compression_level 0'),
  'M4A named .mp3': () => joined('a.mp3', bytesOf('a.m4a')),
  'MP3 named .m4a': () => joined('a.m4a', bytesOf('a.mp3')),
  'FLAC named .wav': () => joined('a.wav', bytesOf('a.flac')),
  'WAV named .aac': () => joined('a.aac', bytesOf('a.wav')),
  'AAC named .aiff': () => joined('a.aiff', bytesOf('a.aac')),
};

const headThenJunk = (name: string, args: string, length: number) =>
  joined(name, bytesOf(name, args).subarray(0, length), noise(300_000));

const ENCRYPT = `-encryption_scheme cenc-aes-ctr -encryption_key ${'1'.repeat(32)} -encryption_kid ${'2'.repeat(32)}`;

/** Each with the problem that the decoder must name. */
export const BAD_FILES: [name: string, problem: string, make: () => string][] = [
  ['an empty file', 'unreadable', () => rawFile('a.mp3', '')],
  ['text named .mp3', 'unreadable', () => rawFile('a.mp3', 'Set list: one, two, three.\n'.repeat(500))],
  ['noise named .aac', 'unreadable', () => rawFile('a.aac', noise(3_000_000))],
  ['junk behind an MP3 tag', 'unreadable', () => headThenJunk('a.mp3', '', 60)],
  ['junk behind a WAV signature', 'unreadable', () => headThenJunk('a.wav', '', 12)],
  ['junk behind an AIFF signature', 'unreadable', () => headThenJunk('a.aiff', '', 12)],
  ['junk behind a FLAC header', 'unreadable', () => headThenJunk('a.flac', '', 8000)],
  ['junk behind M4A tables', 'unreadable', () => headThenJunk('a.m4a', '-movflags +faststart', 5000)],
  [
    'junk behind ALAC tables',
    'unreadable',
    () => edited('a.m4a', '-c:a alac', (bytes) => bytes.set(noise(200_000), 44)),
  ],
  ['a WAV with no samples', 'unreadable', () => song('a.wav', '-t 0')],
  [
    'an M4A that breaks off before its tables',
    'unreadable',
    () => joined('a.m4a', bytesOf('a.m4a').subarray(0, 90_000)),
  ],
  ['Ogg named .mp3', 'unsupportedFormat', () => song('a.mp3', '-c:a libvorbis -f ogg')],
  ['WMA named .wav', 'unsupportedFormat', () => song('a.wav', '-c:a wmav2 -f asf')],
  ['AC-3 in an M4A', 'unsupportedFormat', () => song('a.m4a', '-c:a ac3 -f mp4')],
  [
    'a FairPlay track',
    'protected',
    () => edited('a.m4a', '', (bytes) => bytes.write('drms', bytes.lastIndexOf('mp4a'))),
  ],
  ['an encrypted track', 'protected', () => song('a.m4a', ENCRYPT)],
];
