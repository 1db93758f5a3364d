import './support/phone/native-views';

import { act, fireEvent, screen } from 'expo-router/testing-library';
import { Keyboard, Modal } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { fireGestureHandler } from 'react-native-gesture-handler/jest-utils';

import { phone } from './support/phone/device';
import { songIn } from './support/records';
import { aDrumPart } from './support/rhythms';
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
import { aChoice } from './support/sets';
import { anAiResult, aSong } from './support/songs';
import { bundledCatalog } from '../src/core/catalog/catalog';
import { rankPatterns } from '../src/core/ranking/rank-patterns';
import { currentRhythm } from '../src/data/songs/song-rhythm';

const opener = aSong({ title: 'Opener', createdAt: '2026-03-02T12:00:00.000Z' });
const encore = aSong({ title: 'Été', aiResult: anAiResult() });
const stored = ({ id }) => songIn(phone.storage.get(`analysis:${id}`));
const expectText = (text: string | RegExp) => expect(screen.getByText(text)).toBeOnTheScreen();

const complaints = [jest.spyOn(console, 'error'), jest.spyOn(console, 'warn')];

afterEach(() => expect(complaints.flatMap(({ mock }) => mock.calls.splice(0))).toEqual([]));

const openResult = (song) => openScreen(`/song/${song.id}`, [song]);

async function touchTapPad(times: number[], { lifts = true } = {}) {
  for (const timestamp of times) {
    fireEvent(control('Tap tempo'), 'pressIn', { nativeEvent: { timestamp } });
    if (lifts) await tap(control('Tap tempo'), timestamp === times[0] ? 1000 : 200);
  }
  await pass(100);
}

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

describe('Result and Pattern', () => {
  test('show the ranking and the address, and take a correction once for a double tap', async () => {
    const song = aSong({ bpm: 240, drumPart: aDrumPart() });
    await openResult(song);
    await tap(control('Beat B · 0:40–1:12'));
    expect(textsOf('lane')).toEqual(['Ride', 'Snare', 'Kick']);
    await tap(control('Correct'));
    await tap(control('Half tempo'));
    await tap(control('Half tempo'), 200);
    await tap(control('Close'));
    await pass(300);
    expect(textsOf('bpm')).toEqual(['120.0']);

    const [{ pattern, pedalBpm }] = rankPatterns(currentRhythm(stored(song)), bundledCatalog);
    const { msb, lsb, pc } = pattern;
    const [row] = screen.getAllByTestId('pattern-row');
    expect(row).toHaveTextContent(`MSB ${msb} · LSB ${lsb} · PC ${pc}`, { exact: false });
    await tap(row);
    const figures = ['folder-number', 'song-number', 'pedal-bpm', 'msb', 'lsb', 'pc'].flatMap(textsOf);
    expect(figures.map(Number)).toEqual([lsb + 1, pc + 1, pedalBpm, msb, lsb, pc]);
    await tap(control('Use this pattern'));
    expect(stored(song).chosenPattern).toMatchObject({ name: pattern.name, pedalBpm });
    await pressBack();
    expect(textsOf('setup-pattern')).toEqual([pattern.name]);
  });

  test('take the tempo from quick taps, but not from touches that became a scroll', async () => {
    await openResult(opener);
    await tap(control('Correct'));
    await touchTapPad([0, 600, 1200, 1800], { lifts: false });
    expect(stored(opener).correction).toBeNull();
    await touchTapPad([2400, 2720, 3040]);
    expect(textsOf('tap-progress')).toEqual(['3 of 4']);
    await touchTapPad([3360]);
    expect(textsOf('bpm')).toEqual(['187.5']);
  });

  test('keep a pedal tempo and a note that are being typed on leaving the app', async () => {
    const song = aSong({ chosenPattern: aChoice('Rock 2', 120) });
    await openResult(song);
    await tap(screen.getByTestId('choice'));
    expect(screen.getByLabelText('Pedal tempo')).toHaveProp('inputMode', 'numeric');
    fireEvent.changeText(screen.getByLabelText('Pedal tempo'), '116');
    fireEvent.changeText(screen.getByLabelText('Note'), 'Capo 2');
    await leaveApp();
    expect(stored(song)).toMatchObject({ chosenPattern: { pedalBpm: 116 }, notes: 'Capo 2' });
  });

  test('narrow the ranking by style and by search', async () => {
    await openResult(opener);
    await tap(control('Style: All styles'));
    await tap(control('Blues', 'radio'));
    expect(new Set(textsOf('pattern-folder'))).toEqual(new Set(['Blues']));
    fireEvent.changeText(screen.getByLabelText('Search patterns'), 'blues 4');
    await pass(100);
    expect(textsOf('pattern-name')).toEqual(['Blues 4- 6/8']);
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
});

describe('A song without a file', () => {
  test('is saved with a tempo that is still being typed', async () => {
    await openScreen('/song/new?title=Request');
    fireEvent.changeText(screen.getByLabelText('Tempo in quarter notes'), '63,5');
    await tap(control('6/8', 'radio'));
    await tap(control('Find patterns'));
    expect(['bpm', 'beat-unit'].flatMap(textsOf)).toEqual(['63.5', 'BPM · dotted quarters']);
    await pressBack();
    expect(textsOf('song-title')).toEqual(['Request']);
  });

  test('is not lost without a question', async () => {
    await openScreen('/');
    await tap(control('Without a file'));
    fireEvent.changeText(screen.getByLabelText('Song title'), 'Request');
    await pressBack();
    expect(screen).toHavePathname('/song/new');
    await tap(control('Discard'));
    expect(screen).toHavePathname('/');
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
