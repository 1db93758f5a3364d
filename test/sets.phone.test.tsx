import './support/phone/native-views';

import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { setStringAsync } from 'expo-clipboard';
import { useKeepAwake } from 'expo-keep-awake';
import { printAsync } from 'expo-print';
import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { Modal } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { fireGestureHandler } from 'react-native-gesture-handler/jest-utils';

import { newPhone, phone, tempFolder } from './support/phone/device';
import { songEntry } from './support/records';
import { control, pass, tap, textsOf } from './support/screens';
import { aChoice, aSet, setEntry, setsIn } from './support/sets';
import { aSong } from './support/songs';
import { changeSettings } from '../src/data/settings/settings-store';
import { failedWriteStore } from '../src/lib/failed-write';
import { loadStores } from '../src/screens/start-up';

jest.mock('expo-print', () => ({ printAsync: jest.fn(async () => undefined) }));
jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));
jest.mock('expo-keep-awake', () => ({ useKeepAwake: jest.fn() }));

const songs = [
  aSong({ title: 'Opener', chosenPattern: aChoice('Rock 10', 138), notes: 'Capo 2' }),
  ...['Ballad', 'Waltz', 'Encore'].map((title) => aSong({ title })),
];
const set = aSet('Friday', songs);
const STORED = [...songs.map(songEntry), setEntry(set)];

async function start(path: string, stored = STORED) {
  newPhone({ storage: new Map(stored) });
  failedWriteStore.set(false);
  await loadStores();
  renderRouter('./src/app', { initialUrl: path });
  await pass(100);
}

const expectText = (text: string | RegExp) => expect(screen.getByText(text)).toBeOnTheScreen();
const order = () => textsOf('entry-title').sort();
const complaints = [jest.spyOn(console, 'error'), jest.spyOn(console, 'warn')];

afterEach(() => expect(complaints.flatMap(({ mock }) => mock.calls.splice(0))).toEqual([]));

async function pan(detector, ...events) {
  act(() => fireGestureHandler(detector.props.gesture, events));
  await pass(400);
}

test('a set is made, filled and put in order, and the back button closes a sheet', async () => {
  await start('/sets', songs.map(songEntry));
  await tap(control('New set'));
  fireEvent.changeText(screen.getByLabelText('Set name'), ' ');
  await tap(control('Create set'));
  expectText('Enter a name.');
  fireEvent.changeText(screen.getByLabelText('Set name'), 'Wedding');
  await tap(control('Create set'));

  await tap(control('Add songs'));
  for (const title of ['Waltz', 'Opener', 'Encore']) await tap(control(title, 'checkbox'));
  await tap(control('Add 3 songs'));
  expect(order()).toEqual(['1. Waltz', '2. Opener', '3. Encore']);

  await tap(control('Move or remove “Encore”'));
  await tap(control('Move up'));
  await tap(control('Move up'), 100);
  act(() => screen.UNSAFE_getByType(Modal).props.onRequestClose());
  await pass(200);
  expect(screen.UNSAFE_queryByType(Modal)).toBeNull();
  expect(order()).toEqual(['1. Encore', '2. Waltz', '3. Opener']);
  expect(setsIn(phone.storage)).toMatchObject([{ name: 'Wedding', entries: { length: 3 } }]);
});

test('a row is dragged by its handle', async () => {
  await start(`/set/${set.id}`);
  const [handle] = screen
    .UNSAFE_getAllByType(GestureDetector)
    .filter(({ props }) => props.gesture.config.activeOffsetYEnd);
  await pan(handle, { absoluteY: 300 }, { absoluteY: 300 }, { absoluteY: 440 }, { absoluteY: 440 });
  expect(order()).toEqual(['1. Ballad', '2. Waltz', '3. Opener', '4. Encore']);
});

test('two Undos in the same spot, one right after the other, both count', async () => {
  await start(`/set/${set.id}`);
  for (const row of screen.getAllByTestId('entry-row').slice(0, 2))
    fireEvent(row, 'accessibilityAction', { nativeEvent: { actionName: 'delete' } });
  await pass(100);
  expect(order()).toEqual(['1. Waltz', '2. Encore']);
  await tap(screen.getAllByRole('button', { name: 'Undo' })[1]);
  await tap(control('Undo'), 100);
  expect(order()).toEqual(['1. Opener', '2. Ballad', '3. Waltz', '4. Encore']);
});

describe('the stage', () => {
  test('stays awake, counts quick taps and swipes, but not the tap that opened it', async () => {
    await start(`/set/${set.id}`);
    await tap(control('Go on stage'));
    await tap(control(/^Next/), 100);
    expect(useKeepAwake).toHaveBeenCalled();
    const shown = ['title', 'folder', 'song', 'tempo', 'note', 'next'].flatMap((id) =>
      textsOf(`stage-${id}`),
    );
    expect(shown).toEqual(['Opener', '19', '10', '138', 'Capo 2', 'Ballad']);

    await tap(control(/^Next/));
    await tap(control(/^Next/), 100);
    expect(textsOf('stage-title')).toEqual(['Waltz']);
    await pan(screen.UNSAFE_getAllByType(GestureDetector).at(-1), { translationX: 120 });
    expect(textsOf('stage-title')).toEqual(['Ballad']);
  });

  test('comes back at the same song after the app was stopped there, and not after it was left', async () => {
    const restart = async () => {
      const stored = [...phone.storage];
      screen.unmount();
      // What unmounting writes goes to the old storage, as a stopped app would write nothing.
      await jest.advanceTimersByTimeAsync(100);
      await start('/', stored);
    };
    await start(`/stage/${set.id}`);
    await tap(control(/^Jump to a song/));
    await tap(control('3. Waltz'));
    await restart();
    expect(textsOf('stage-title')).toEqual(['Waltz']);
    await tap(control('Leave the stage'));
    expectText('Continue at 3');
    await restart();
    expect(screen).toHavePathname('/');
  });
});

describe('export', () => {
  beforeEach(async () => {
    await start(`/set/${set.id}`);
    await tap(control('Export'));
  });

  test('prints the sheet, and takes a closed print dialog for no fault', async () => {
    jest.mocked(printAsync).mockRejectedValueOnce({ code: 'ERR_PRINT_INCOMPLETE' });
    await tap(control(/^Print a sheet/));
    expect(jest.mocked(printAsync).mock.lastCall[0].html).toMatch(/Friday.*Opener.*Encore/s);
    expect(screen.queryByText('Printing could not be started.')).toBeNull();
    jest.mocked(printAsync).mockRejectedValueOnce(new Error('No print service'));
    await tap(control(/^Print a sheet/));
    expectText('Printing could not be started.');
  });

  test('saves the CSV in the picked folder, and leaves no half file on a full disk', async () => {
    const save = () => tap(control(/^Save as CSV/));
    await save();
    expect(screen.queryByText(/saved/)).toBeNull();

    const folder = (phone.nextPickedFolder = tempFolder());
    phone.diskFull = true;
    await save();
    expectText(/could not be saved/);
    expect(readdirSync(folder)).toEqual([]);

    phone.diskFull = false;
    await save();
    expectText('The CSV file was saved');
    expect(readFileSync(join(folder, 'Friday.csv'), 'utf8')).toMatch(
      /^\ufeffNo\.,.*\r\n1,Opener,Rock 10,Rock,19,10,0,18,9,138,/,
    );
    // Android's provider numbers a second file by itself.
    if (process.env.EXPO_OS === 'android') return;
    await save();
    expect(readdirSync(folder)).toEqual(['Friday (2).csv', 'Friday.csv']);
  });

  test('copies a song’s commands on the chosen channel', async () => {
    await act(() => changeSettings({ midiChannel: 10 }));
    await tap(control(/^MIDI for OnSong/));
    await tap(control('Copy the commands for “Opener”'));
    expect(setStringAsync).toHaveBeenLastCalledWith('MIDI: PC0.18:9@9, CC106:1@9, CC107:10@9');
  });
});
