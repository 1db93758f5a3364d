import { copyFileSync, existsSync, truncateSync } from 'node:fs';
import { extname, join, relative } from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';

import * as picker from 'expo-document-picker';
import { File } from 'expo-file-system';
import { decodeAudioData } from 'react-native-audio-api';

import { pickSongs } from '@/features/analyze/pick-songs';
import { adoptCopy, discardCopy, discardLeftoverCopies } from '@/lib/cached-copies';

import { audioDecoder } from './audio-decoder';
import { rawFile } from '../../../test/support/audio-files';
import { newPhone, phone, tempFolder } from '../../../test/support/phone/device';
import { filesOnPhone as copies, toContentUri } from '../../../test/support/phone/expo-file-system';
import { GOOD_FILES } from '../../../test/support/song-files';

// test/phone-decoder.test.ts runs the library's real decoder behind the same back end.
jest.mock('react-native-audio-api', () => ({ decodeAudioData: jest.fn() }));

const ownCopy = (path: string) => {
  const copy = join(tempFolder(), 'Song.m4a');
  copyFileSync(path, copy);
  return copy;
};

const decodeNatively = jest.mocked(decodeAudioData);
const stereo = (sampleRate: number) => ({
  sampleRate,
  numberOfChannels: 2,
  getChannelData: (channel: number) => new Float32Array(12 * sampleRate).fill(channel ? 0.25 : 0.75),
});

const onAndroid = process.env.EXPO_OS === 'android';
/** Only iOS copies a file as it is picked. */
const PICKED_COPIES = onAndroid ? 0 : 1;

async function pick(path = GOOD_FILES['M4A named .mp3']()) {
  phone.nextPickedFile = { path: ownCopy(path), name: 'Träume 100%.MP3' };
  return (await pickSongs(false))[0];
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
  expect(copies()).toHaveLength(PICKED_COPIES);
  discardCopy(uri);
  expect(copies()).toEqual([]);
  expect(() => discardCopy(uri)).not.toThrow();
});

test('closing the picker gives no song, and only Android is shown files of no type', async () => {
  const open = jest.spyOn(picker, 'getDocumentAsync');
  expect(await pickSongs(true)).toEqual([]);
  expect(open.mock.calls[0][0].type).toEqual(expect.arrayContaining(['audio/*', 'video/mp4']));
  expect(open.mock.calls[0][0].type.includes('application/octet-stream')).toBe(onAndroid);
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
  expect(copies()).toHaveLength(PICKED_COPIES);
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

test('the picker copies nothing more itself, since it would do that on the UI thread', async () => {
  await pick();
  expect(copies()).toHaveLength(PICKED_COPIES);
});

test("the player's own file is never deleted or moved, however it is named", () => {
  const own = ownCopy(GOOD_FILES.M4A());
  const ours = join(phone.root(), 'cache/DocumentPicker');
  const throughOurs = `${pathToFileURL(ours)}/${relative(ours, own)}`;
  for (const uri of [toContentUri(own), pathToFileURL(own).href, throughOurs]) {
    expect(new File(uri).exists).toBe(true);
    discardCopy(adoptCopy(uri));
    discardLeftoverCopies();
    expect(existsSync(own)).toBe(true);
  }
});

test("Cancel during the copy of a provider's file leaves no copy, and decodes nothing", async () => {
  const cancel = new AbortController();
  const decoding = audioDecoder.decode(toContentUri(GOOD_FILES.M4A()), 480, cancel.signal);
  cancel.abort();
  await expect(decoding).rejects.toThrow('Cancelled');
  expect([copies(), decodeNatively.mock.calls]).toEqual([[], []]);
});

test("a provider's file is not copied when it is too large, and is unreadable when it is gone", async () => {
  const huge = ownCopy(GOOD_FILES.M4A());
  truncateSync(huge, 4e9 + 1);
  const copy = jest.spyOn(File.prototype, 'copy');
  await expect(audioDecoder.decode(toContentUri(huge))).rejects.toMatchObject({ problem: 'tooLarge' });
  expect(copy).not.toHaveBeenCalled();
  await expect(audioDecoder.decode(toContentUri(`${huge}.gone`))).rejects.toMatchObject({
    problem: 'unreadable',
  });
});
