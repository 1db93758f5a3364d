import { existsSync, readdirSync } from 'node:fs';
import { extname, join } from 'node:path';
import { fileURLToPath } from 'node:url';

import * as picker from 'expo-document-picker';
import { decodeAudioData } from 'react-native-audio-api';

import { pickSong } from '@/features/analyze/pick-song';
import { discardCopy, discardLeftoverCopies } from '@/lib/cached-copies';

import { audioDecoder } from './audio-decoder';
import { rawFile } from '../../../test/support/audio-files';
import { newPhone, phone } from '../../../test/support/phone/device';
import { GOOD_FILES } from '../../../test/support/song-files';

// test/phone-decoder.test.ts runs the library's real decoder behind the same back end.
jest.mock('react-native-audio-api', () => ({ decodeAudioData: jest.fn() }));

const decodeNatively = jest.mocked(decodeAudioData);
const stereo = (sampleRate: number) => ({
  sampleRate,
  numberOfChannels: 2,
  getChannelData: (channel: number) => new Float32Array(12 * sampleRate).fill(channel ? 0.25 : 0.75),
});

function copies() {
  const folder = join(phone.root(), 'cache/DocumentPicker');
  return existsSync(folder) ? readdirSync(folder) : [];
}

function pick(path = GOOD_FILES['M4A named .mp3']()) {
  phone.nextPickedFile = { path, name: 'Träume 100%.MP3' };
  return pickSong();
}

beforeEach(() => {
  newPhone();
  decodeNatively.mockReset().mockImplementation(async (_uri, sampleRate) => stereo(sampleRate));
});

test('a picked song is decoded under its true extension, and no copy stays', async () => {
  const { uri, name } = await pick();
  const audio = await audioDecoder.decode(uri);
  expect(name).toBe('Träume 100%.MP3');
  expect([audio.sampleRate, audio.samples.length, audio.samples[0]]).toEqual([22_050, 12 * 22_050, 0.5]);
  expect(extname(fileURLToPath(decodeNatively.mock.calls[0][0]))).toBe('.m4a');
  expect(copies()).toHaveLength(1);
  discardCopy(uri);
  expect(copies()).toEqual([]);
  expect(() => discardCopy(uri)).not.toThrow();
});

test('closing the picker gives no song, and only Android is shown more than audio', async () => {
  const open = jest.spyOn(picker, 'getDocumentAsync');
  expect(await pickSong()).toBeNull();
  expect(open.mock.calls[0][0].type).toContain('audio/*');
  expect(open.mock.calls[0][0].type.includes('video/mp4')).toBe(process.env.EXPO_OS === 'android');
});

test('text named .mp3 never reaches the native decoder', async () => {
  const { uri } = await pick(rawFile('a.mp3', 'Set list'));
  await expect(audioDecoder.decode(uri)).rejects.toMatchObject({ problem: 'unreadable' });
  expect(decodeNatively).not.toHaveBeenCalled();
});

test.each([
  [
    'the decoder fails',
    'unreadable',
    () => decodeNatively.mockRejectedValue(new Error('Failed to decode any frames')),
  ],
  ['the disk is full', 'noSpace', () => (phone.diskFull = true)],
])('no clip stays when %s', async (_when, problem, arrange) => {
  const { uri } = await pick();
  arrange();
  await expect(audioDecoder.decode(uri)).rejects.toMatchObject({ problem });
  expect(copies()).toHaveLength(1);
});

test('a run cancelled while decoding ends there, and leaves no clip', async () => {
  const cancel = new AbortController();
  const { uri } = await pick();
  decodeNatively.mockImplementation(async () => {
    cancel.abort();
    discardCopy(uri);
    return stereo(22_050);
  });
  await expect(audioDecoder.decode(uri, 480, cancel.signal)).rejects.toThrow('Cancelled');
  expect(copies()).toEqual([]);
});

test('the next start removes the copy and the clip of a run that was killed', async () => {
  expect(discardLeftoverCopies).not.toThrow();
  const { uri } = await pick();
  await new Promise((onDecoding) => {
    decodeNatively.mockImplementation(() => new Promise(() => onDecoding(null)));
    void audioDecoder.decode(uri);
  });
  expect(copies()).toHaveLength(2);
  discardLeftoverCopies();
  expect(copies()).toEqual([]);
});
