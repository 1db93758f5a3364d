import './support/phone/native-views';

import { screen } from 'expo-router/testing-library';
import { decodeAudioData } from 'react-native-audio-api';

import { rawFile, songFile } from './support/audio-files';
import { phone } from './support/phone/device';
import { filesOnPhone } from './support/phone/expo-file-system';
import { control, openScreen, pass, pressBack, tap, textsOf } from './support/screens';
import { synthesizeSong } from '../bench/synth/song';
import { songStore } from '../src/data/songs/song-store';

const complaints = [jest.spyOn(console, 'error'), jest.spyOn(console, 'warn')];
afterEach(() => expect(complaints.flatMap(({ mock }) => mock.calls.splice(0))).toEqual([]));

const decodeNatively = jest.mocked(decodeAudioData);
const expectText = (text: string | RegExp) => expect(screen.getByText(text)).toBeOnTheScreen();
const titles = () => [...songStore.get().items.values()].map(({ title }) => title);
const copiesOfSongs = () => filesOnPhone().filter((path) => /DocumentPicker|Inbox/.test(path));
const song = (name: string, bpm = 100) => songFile(name, { bpm, seconds: 12 });

function decoded(sampleRate: number) {
  const { samples } = synthesizeSong({ bpm: 100, seconds: 12, sampleRate });
  return { sampleRate, numberOfChannels: 1, getChannelData: () => samples };
}

async function pick(paths: string[], label = 'Analyze song') {
  phone.nextPickedFile = paths.map((path) => ({ path }));
  await tap(control(label));
  await pass(1000);
}

/** Gives the function that lets the decoder finish. */
function holdDecoder() {
  let finish;
  decodeNatively.mockImplementationOnce(
    (_uri, rate) => new Promise((resolve) => (finish = () => resolve(decoded(rate)))),
  );
  return () => (finish(), pass(1000));
}

beforeEach(async () => {
  decodeNatively.mockReset().mockImplementation(async (_uri, rate) => decoded(rate));
  await openScreen('/');
});

test('a text file is refused, a song goes to its Result, and picking it again opens the same song', async () => {
  await pick([rawFile('notes.mp3', 'Set list')]);
  expectText('Unsupported or unreadable file');
  await pick([song('Slow Train.mp3')], 'Choose another file');
  expect(Number(textsOf('bpm'))).toBeCloseTo(100, 0);
  await pressBack();
  await pick([song('Slow Train.mp3')]);
  expectText('Already in Songs as “Slow Train”');
  expect([titles(), copiesOfSongs()]).toEqual([['Slow Train'], []]);
});

test('Back stops the run, and leaves no song and no copy', async () => {
  const finish = holdDecoder();
  await pick([song('Slow Train.mp3')]);
  expect(control('Decoding', 'progressbar')).toBeOnTheScreen();
  await pressBack();
  await finish();
  expect(screen).toHavePathname('/');
  expect([titles(), copiesOfSongs()]).toEqual([[], []]);
});

test('several files go through the queue behind the screen, and into a set', async () => {
  const finish = holdDecoder();
  await pick([song('One.mp3'), rawFile('notes.mp3', 'Set list'), song('Two.mp3', 101)]);
  expect(textsOf('queue-state')).toEqual(['Decoding', 'Waiting', 'Waiting']);
  await tap(control('Close'));
  await pass(300);
  await finish();
  await tap(control('Queue: 2 of 3 ready'));
  expect(textsOf('queue-state')[1]).toBe('Unsupported or unreadable file');
  expect(copiesOfSongs()).toEqual([]);

  await tap(control('Put 2 songs in a set'));
  await tap(control('Create set'));
  expect(screen).toHaveSegments(['set', '[id]']);
  expect(screen.getAllByText(/^(1\. One|2\. Two)$/)).toHaveLength(2);
});
