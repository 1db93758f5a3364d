import './support/phone/native-views';

import { act, fireEvent, screen } from 'expo-router/testing-library';
import { Keyboard, Modal } from 'react-native';
import { decodeAudioData } from 'react-native-audio-api';
import { GestureDetector } from 'react-native-gesture-handler';
import { fireGestureHandler } from 'react-native-gesture-handler/jest-utils';

import { rawFile, songFile } from './support/audio-files';
import { fileWith } from './support/backups';
import { cardFiles, writeCard } from './support/card';
import { phone, tempFolder } from './support/phone/device';
import { backupText, songIn } from './support/records';
import {
  control,
  emitFromPhone,
  leaveApp,
  openScreen,
  pass,
  pressBack,
  tap,
  textsOf,
} from './support/screens';
import { anAiResult, aSong } from './support/songs';
import { synthesizeSong } from '../bench/synth/song';
import { bundledCatalog } from '../src/core/catalog/catalog';
import { applyCorrection } from '../src/core/music/apply-correction';
import { rankPatterns } from '../src/core/ranking/rank-patterns';

const onAndroid = process.env.EXPO_OS === 'android';
const opener = aSong({ title: 'Opener', createdAt: '2026-03-02T12:00:00.000Z' });
const encore = aSong({ title: 'Été', aiResult: anAiResult() });
const stored = ({ id }) => songIn(phone.storage.get(`analysis:${id}`));
const storedSongCount = () => [...phone.storage.keys()].filter((key) => key.startsWith('analysis:')).length;
const expectText = (text: string | RegExp) => expect(screen.getByText(text)).toBeOnTheScreen();

const complaints = [jest.spyOn(console, 'error'), jest.spyOn(console, 'warn')];

afterEach(() => expect(complaints.flatMap(({ mock }) => mock.calls.splice(0))).toEqual([]));

describe('Songs', () => {
  test('searches and sorts, and its dock makes way for the keyboard', async () => {
    await openScreen('/', [opener, encore]);
    expect(textsOf('song-title')).toEqual(['Opener', 'Été']);
    await emitFromPhone('keyboardDidShow');
    fireEvent.changeText(screen.getByLabelText('Search songs'), 'ETE');
    await pass(100);
    expect(textsOf('song-title')).toEqual(['Été']);
    expect(screen.queryAllByRole('tab')).toEqual([]);

    await emitFromPhone('keyboardDidHide');
    await tap(control('Clear'));
    await tap(control('Name A–Z', 'radio'));
    expect(control('Name A–Z', 'radio')).toBeChecked();
    await tap(control('Pedal', 'tab'));
    expect(screen).toHavePathname('/pedal');
  });

  test('deletes by a swipe or a screen reader’s action, with an Undo clear of the keyboard', async () => {
    const dismiss = jest.spyOn(Keyboard, 'dismiss');
    await openScreen('/', [opener, encore]);
    const [swipe] = screen.UNSAFE_getAllByType(GestureDetector);
    dismiss.mockClear();
    act(() => fireGestureHandler(swipe.props.gesture, [{ translationX: -200 }]));
    await pass(4000);
    expect([textsOf('song-title'), dismiss.mock.calls.length]).toEqual([['Été'], 1]);
    await tap(control('Undo'));

    fireEvent(control('Été'), 'accessibilityAction', { nativeEvent: { actionName: 'delete' } });
    await pass(5100);
    expect([textsOf('song-title'), stored(encore)]).toEqual([['Opener'], null]);
  });
});

describe('Analyze', () => {
  async function pick(path: string, label = 'Analyze song') {
    phone.nextPickedFile = { path };
    await tap(control(label));
  }
  const decoded = (sampleRate: number) => {
    const { samples } = synthesizeSong({ bpm: 100, seconds: 12, sampleRate });
    return { sampleRate, numberOfChannels: 1, getChannelData: () => samples };
  };

  test('refuses a text file, then takes a song to its Result and saves it', async () => {
    await openScreen('/');
    expectText('No songs yet. Analyze your first song.');
    await pick(rawFile('notes.mp3', 'Set list'));
    expectText('Unsupported or unreadable file');

    jest.mocked(decodeAudioData).mockImplementation(async (_uri, rate) => decoded(rate));
    await pick(songFile('Slow Train.mp3'), 'Choose another file');
    expect(Number(textsOf('bpm'))).toBeCloseTo(100, 0);
    await pressBack();
    expect([textsOf('song-title'), storedSongCount()]).toEqual([['Slow Train'], 1]);
  });

  test('stops on Back, and saves nothing', async () => {
    let finish;
    jest
      .mocked(decodeAudioData)
      .mockImplementation((_uri, rate) => new Promise((resolve) => (finish = () => resolve(decoded(rate)))));
    await openScreen('/');
    await pick(songFile('Slow Train.mp3'));
    expect(control('Decoding', 'progressbar')).toBeOnTheScreen();
    await pressBack();
    finish();
    await pass(1000);
    expect(screen).toHavePathname('/');
    expect(storedSongCount()).toBe(0);
  });
});

describe('Result and Pattern', () => {
  test('show the ranking and the address, and take a correction once for a double tap', async () => {
    const song = { ...opener, bpm: 240 };
    await openScreen(`/song/${song.id}`, [song]);
    await tap(control('Half tempo'));
    await tap(control('Half tempo'), 200);
    expect([textsOf('bpm'), stored(opener).correction]).toEqual([['120.0'], { beatBpm: 120 }]);

    const { pattern, pedalBpm } = rankPatterns(applyCorrection(song, { beatBpm: 120 }), bundledCatalog)[0];
    const { msb, lsb, pc } = pattern;
    const [row] = screen.getAllByTestId('pattern-row');
    expect(row).toHaveTextContent(`MSB ${msb} · LSB ${lsb} · PC ${pc}`, { exact: false });
    await tap(row);
    expect(['msb', 'lsb', 'pc', 'pedal-bpm'].flatMap(textsOf).map(Number)).toEqual([msb, lsb, pc, pedalBpm]);
    expectText(`Folder ${lsb + 1} · Song ${pc + 1}`);
    await pressBack();
    expect(screen).toHavePathname(`/song/${opener.id}`);
  });

  test('take the tempo from taps in quick succession', async () => {
    await openScreen(`/song/${opener.id}`, [opener]);
    for (const timestamp of [0, 320, 640, 960])
      fireEvent(control('Tap tempo'), 'pressIn', { nativeEvent: { timestamp } });
    await pass(100);
    expect(textsOf('bpm')).toEqual(['187.5']);
  });

  test.each([
    ['the app', leaveApp],
    ['the screen', pressBack],
  ])('keep a title that is being typed on leaving %s', async (_what, leave) => {
    await openScreen(`/song/${opener.id}`, [opener]);
    fireEvent.changeText(screen.getByLabelText('Song title'), 'Opener in G 🎸');
    await leave();
    expect(stored(opener).title).toBe('Opener in G 🎸');
  });

  test('delete after a question, which Android’s back button closes', async () => {
    await openScreen(`/song/${opener.id}`, [opener]);
    await tap(control('Delete song'));
    fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');
    expect(screen.queryByText('Delete this song?')).toBeNull();
    await tap(control('Delete song'));
    await tap(control('Delete'));
    expect(screen).toHavePathname('/');
    expectText('Deleted “Opener”');
  });

  test('show saved advice, lead to Settings for a key, and keep that in the keychain alone', async () => {
    await openScreen(`/song/${encore.id}`, [encore]);
    expect(textsOf('ai-genre')).toEqual(['Heartland rock']);
    await tap(control('Re-analyze with AI', 'link'));
    expect(screen).toHavePathname('/settings');

    const field = screen.getByLabelText('Anthropic API key');
    expect(field).toHaveProp('secureTextEntry', true);
    fireEvent.changeText(field, ' sk-ant-abc\n');
    await tap(control('Save'));
    expect([...phone.keychain.values()]).toMatchObject([{ value: 'sk-ant-abc' }]);
    expect([...phone.storage.values()].join()).not.toContain('sk-ant-abc');

    phone.online = false;
    await tap(control('Songs', 'tab'));
    await tap(screen.getByTestId('song-row'));
    await tap(control('Re-analyze with AI'));
    expectText('No connection');
  });
});

describe('Pedal', () => {
  test('imports a card, and renumbers a folder on a number pad', async () => {
    await openScreen('/pedal');
    expectText('236 patterns · 26 folders');
    const card = cardFiles([{ name: 'My Set', songs: [{ name: 'One' }] }]);
    phone.nextPickedFolder = writeCard(card, tempFolder());
    await tap(control('Import my card'));
    expectText('1 pattern · 1 folder');

    await tap(control(/My Set/));
    const field = screen.getByLabelText('Folder number');
    expect(field).toHaveProp('inputMode', 'numeric');
    fireEvent.changeText(field, '129');
    await tap(control('Save'));
    expectText('1 pattern · MSB 1 · LSB 0');
  });
});

describe('Settings', () => {
  test('names the platform’s backup, says when it is paused, and restores from a file', async () => {
    await openScreen('/settings', [opener]);
    phone.diskFull = true;
    await tap(control('Claude Haiku 5.5', 'radio'));
    await pass(5000);
    expectText(onAndroid ? 'Android backup' : 'iCloud');
    expect(screen.queryAllByText('Choose backup folder')).toHaveLength(onAndroid ? 1 : 0);
    expectText('Backup paused');
    phone.diskFull = false;
    await tap(control('Try again'));
    expectText(/^Last backup: /);

    phone.nextPickedFile = { path: fileWith(backupText([encore])) };
    await tap(control('Restore from a file'));
    expectText('Songs added: 1. Updated: 0.');
  });

  test('leads to About, and changes the language', async () => {
    await openScreen('/settings');
    await tap(control('About', 'link'));
    expectText(/not affiliated with or endorsed by Singular Sound/);
    await pressBack();
    await tap(control('Deutsch', 'radio'));
    expect(control('Einstellungen', 'heading')).toBeOnTheScreen();
  });
});

test.each([
  ['/song/unknown', 'Song not found'],
  ['/nowhere', 'Page not found'],
])('a link to %s says "%s" and leads to Songs', async (path, message) => {
  await openScreen(path, [opener]);
  expectText(message);
  await tap(control('Go to Songs'));
  expect(textsOf('song-title')).toEqual(['Opener']);
});
