import { execFileSync, spawnSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

import { cachedFile, ROOT } from './audio-files';
import { phone } from './phone/device';

const LIBRARY = join(ROOT, 'node_modules/react-native-audio-api/common/cpp');
const JSI = join(ROOT, 'node_modules/react-native/ReactCommon/jsi');
const SOURCES = [
  ...[
    'core/utils/AudioDecoding.cpp',
    'libs/ffmpeg/FFmpegDecoding.cpp',
    'libs/miniaudio/MiniAudioDecoding.cpp',
    'utils/MiniaudioImplementation.cpp',
    'dsp/VectorMath.cpp',
  ].map((path) => join(LIBRARY, 'audioapi', path)),
  join(JSI, 'jsi/jsi.cpp'),
  join(__dirname, 'phone-decoder.cpp'),
];
const FLAGS = [
  ...['-std=c++20', '-O1', '-w', `-I${LIBRARY}`, `-I${JSI}`],
  // As the config plugin's `disableStaticExternalLibs` sets them.
  ...['-DRN_AUDIO_API_STATIC_EXTERNAL_LIBS_DISABLED=1', '-DMA_NO_LIBOPUS=1', '-DMA_NO_LIBVORBIS=1'],
  // Only decoding is used, and the rest of miniaudio doubles the build time.
  ...['-DMA_NO_DEVICE_IO', '-DMA_NO_ENGINE', '-DMA_NO_NODE_GRAPH', '-DMA_NO_RESOURCE_MANAGER'],
  ...['-lavformat', '-lavcodec', '-lavutil', '-lswresample'],
];

let program: string;

/** The installed package's own C++ decoder, linked against this machine's FFmpeg. */
export const buildPhoneDecoder = () =>
  (program ??= cachedFile('phone-decoder', [...FLAGS, ...SOURCES.map((path) => readFileSync(path))], (path) =>
    execFileSync('g++', [...SOURCES, ...FLAGS, '-o', path]),
  ));

/** The signals that ended the decoder. On a phone, each would have ended the app. */
export const crashes: string[] = [];

/** Stands in for the package's export of this name, with only the JSI call left out. */
export async function decodeAudioData(uri: string, sampleRate: number) {
  const out = join(phone.root(), 'samples');
  const run = spawnSync(buildPhoneDecoder(), [fileURLToPath(uri), `${sampleRate}`, out]);
  if (run.signal) crashes.push(run.signal);
  if (run.status !== 0) throw new Error(`${run.stderr}`);
  const floats = new Float32Array(new Uint8Array(readFileSync(out)).buffer);
  const numberOfChannels = floats[0];
  const length = (floats.length - 1) / numberOfChannels;
  const getChannelData = (channel: number) => floats.slice(1 + channel * length, 1 + (channel + 1) * length);
  return { numberOfChannels, length, sampleRate, getChannelData };
}
