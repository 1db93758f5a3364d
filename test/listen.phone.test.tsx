import './support/phone/native-views';

import { router } from 'expo-router';
import { act, screen } from 'expo-router/testing-library';

import { loopsSounding, setInCall } from './support/phone/audio-api';
import { aDrumPart, aLoop } from './support/rhythms';
import { control, leaveApp, openScreen, pass, pressBack, tap } from './support/screens';
import { aSong, aTappedSong } from './support/songs';
import { trackedTake } from './support/tracked-takes';
import { keepExcerpts } from '../src/features/listen/excerpt-cache';

const song = aSong({ drumPart: aDrumPart([aLoop()]) });
const { audio, times } = trackedTake({ bpm: 120, seconds: 17, band: false });

const complaints = [jest.spyOn(console, 'error'), jest.spyOn(console, 'warn')];

afterEach(() => expect(complaints.flatMap(({ mock }) => mock.calls.splice(0))).toEqual([]));

/** Also lets the speaker close, whose timer the next test's clock would drop. */
async function expectSilence() {
  // React commits at the end of a pass, and the sound fades after that.
  await pass(500);
  await pass(500);
  expect([loopsSounding(), screen.queryByTestId('player')]).toEqual([0, null]);
}

async function openWithExcerpts() {
  await openScreen('/', [song]);
  await Promise.all([keepExcerpts(song.id, audio, { rhythm: song.analysis.rhythm, times }), pass(1000)]);
  await tap(screen.getByText(song.title));
}

async function play(row = 0) {
  await tap(screen.getAllByTestId('play')[row]);
  await pass(100);
}

test('a row plays over the song, on into its Pattern screen, until the song is left', async () => {
  await openWithExcerpts();
  await play();
  expect(loopsSounding()).toBe(2);
  expect(screen.getByText('A sketch, not the pedal’s recording')).toBeOnTheScreen();

  await tap(control('Section, part and balance'));
  await tap(control('0:00', 'radio'));
  await tap(control('Drums alone', 'radio'));
  expect(control('0:00', 'radio')).toBeChecked();
  expect(control('Drums alone', 'radio')).toBeChecked();

  await tap(screen.getAllByTestId('pattern-row')[0]);
  expect(screen.getByTestId('playhead', { includeHiddenElements: true })).toBeOnTheScreen();
  await pressBack();
  expect(loopsSounding()).toBe(2);
  await pressBack();
  await expectSilence();
});

test('a link to another song stops the sound', async () => {
  const other = aTappedSong();
  await openScreen(`/song/${song.id}`, [song, other]);
  await play();
  expect(loopsSounding()).toBe(1);
  act(() => router.navigate(`/song/${other.id}`));
  await expectSilence();
});

test('the click stops with its sheet, and a pattern with a call or the app', async () => {
  await openWithExcerpts();
  await tap(control('Correct'));
  await tap(control('Play a click'));
  await pass(100);
  expect(loopsSounding()).toBe(2);
  await tap(control('Close'));
  await expectSilence();

  for (const interrupt of [leaveApp, async () => void act(() => setInCall(true))]) {
    await play();
    expect(loopsSounding()).toBe(2);
    await interrupt();
    setInCall(false);
    await expectSilence();
  }
});

test('a song with no excerpt plays the pattern alone and offers to pick its file', async () => {
  const tapped = aTappedSong({ bpm: 96 });
  await openScreen(`/song/${tapped.id}`, [tapped]);
  await play();
  expect(loopsSounding()).toBe(1);
  expect(screen.getByText(/^Drums alone at 96 BPM/)).toBeOnTheScreen();
  await tap(control('Pick file'));
  await expectSilence();
});
