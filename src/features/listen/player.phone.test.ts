import { AppState } from 'react-native';

import { bundledCatalog } from '@/core/catalog/catalog';
import { PREVIEW_RATE } from '@/core/preview/excerpt';
import { peakOf } from '@/core/preview/samples';
import { songStore } from '@/data/songs/song-store';

import { keepExcerpts } from './excerpt-cache';
import {
  beatsPlayed,
  changeWish,
  listeningStore,
  listenTo,
  refusedSongStore,
  setBalance,
  stopListening,
} from './player';
import { strokeTimes, worstMiss } from '../../../test/support/onsets';
import { audioSystem, loopsSounding, pullHeadphones, setInCall } from '../../../test/support/phone/audio-api';
import { aDrumPart } from '../../../test/support/rhythms';
import { aSong, aTappedSong } from '../../../test/support/songs';
import { trackedTake } from '../../../test/support/tracked-takes';

jest.mock('react-native-audio-api', () => jest.requireActual('../../../test/support/phone/audio-api'));
jest.useFakeTimers();

const onIos = process.env.EXPO_OS === 'ios';
const pass = (ms) => jest.advanceTimersByTimeAsync(ms);
const named = (name) => bundledCatalog.patterns.find((pattern) => pattern.name === name);
const rock = named('Rock 1');
const take = trackedTake({ bpm: 120, seconds: 137, band: false });
const speaker = () => audioSystem.contexts[0];

async function saved({ id, updatedAt: _, ...values }) {
  await songStore.add(id, values);
  return id;
}

/** What the next seconds sound like, and when in them a drum is struck, by the speaker's clock. */
async function hear(seconds) {
  const from = speaker().currentTime;
  await pass(1000 * seconds);
  const samples = speaker().heard(from);
  return { samples, strokes: strokeTimes(samples, PREVIEW_RATE).map((time) => from + time) };
}

const stepsFrom = (first, stepSec) => Array.from({ length: 200 }, (_, step) => first + step * stepSec);

let songId;

async function play(pattern = rock, id = songId, pedalBpm?) {
  listenTo(id, pattern, { pedalBpm });
  await pass(100);
}

beforeEach(async () => {
  const song = aSong({ drumPart: aDrumPart() });
  songId = await saved(song);
  await keepExcerpts(songId, take.audio, { rhythm: song.analysis.rhythm, times: take.times });
});

afterEach(async () => {
  setInCall(false);
  stopListening();
  await pass(200);
});

test('nothing touches the phone’s sound before the first tap', () => {
  expect(audioSystem).toMatchObject({ contexts: [], observing: false, iosSession: { active: false } });
});

test('the drums fall on the song’s own strokes, turn after turn, and the mix does not clip', async () => {
  await play();
  expect(audioSystem.iosSession).toEqual({ active: onIos, category: 'playback' });
  expect(peakOf((await hear(2)).samples)).toBeLessThan(1);
  setBalance(0);
  const song = await hear(2);
  setBalance(1);
  await pass(26_000);
  const drums = await hear(4);
  expect(drums.strokes.length).toBeGreaterThanOrEqual(15);
  expect(worstMiss(drums.strokes, stepsFrom(song.strokes[1], 0.25))).toBeLessThan(0.004);
});

test('another pattern takes over within a beat, and the song does not notice', async () => {
  await play();
  const [songSource, drumSource] = speaker().sourcesAt(speaker().currentTime);
  await pass(1000);
  await play(named('Rock 10'));
  const now = speaker().sourcesAt(speaker().currentTime);
  expect([now.length, now.includes(songSource), now.includes(drumSource)]).toEqual([2, true, false]);
  expect(beatsPlayed()).toBeCloseTo(2.33, 1);
});

test('drums that the audio thread got late are put back in time', async () => {
  await play();
  setBalance(1);
  const before = await hear(1);
  audioSystem.stallsMs = [110];
  await play(named('Rock 10'));
  expect(worstMiss((await hear(2)).strokes, stepsFrom(before.strokes[1], 0.125))).toBeLessThan(0.004);
});

test('fast taps on many patterns, and on Stop, never give two sounds at once', async () => {
  await play();
  const from = speaker().currentTime;
  const patterns = bundledCatalog.patterns.slice(0, 24);
  for (const [tap, pattern] of patterns.entries()) {
    if (tap % 7 === 3) stopListening();
    listenTo(songId, pattern);
    if (tap % 3 > 0) await pass(7 * (tap % 5));
  }
  await pass(500);
  const counts = stepsFrom(from, (speaker().currentTime - from) / 199).map(
    (time) => speaker().sourcesAt(time).length,
  );
  expect([Math.max(...counts), loopsSounding()]).toEqual([2, 2]);
  expect(listeningStore.get().plan.drums.pattern).toBe(patterns.at(-1));
  expect(audioSystem.contexts).toHaveLength(1);
});

test('a section brings its own excerpt, and a part can be chosen over it', async () => {
  await play();
  expect(listeningStore.get().plan.sections.map(({ fromSec }) => fromSec)).toEqual([0, 8, 40, 72, 104]);
  const before = speaker().sourcesAt(speaker().currentTime);
  changeWish({ section: 4, part: 2 });
  await pass(100);
  expect(listeningStore.get().plan).toMatchObject({ excerpt: { section: 4 }, drums: { part: 2 } });
  expect(
    speaker()
      .sourcesAt(speaker().currentTime)
      .filter((source) => !before.includes(source)),
  ).toHaveLength(2);
});

test('a correction is heard at once, over the song as it goes on', async () => {
  await play(null);
  const [songSource] = speaker().sourcesAt(speaker().currentTime);
  await songStore.edit(songId, () => ({ correction: { beatBpm: 60, downbeatShift: 1 } }));
  await pass(100);
  const [song, click] = speaker().sourcesAt(speaker().currentTime);
  expect(song === songSource).toBe(true);
  expect(worstMiss(strokeTimes(click.samples, PREVIEW_RATE), stepsFrom(0, 1))).toBeLessThan(0.004);
  expect(listeningStore.get().plan.hits.find(({ voice }) => voice === 'accentClick').atSec).toBeCloseTo(1);
});

test.each([
  ['a tapped song', () => aTappedSong({ bpm: 100 }), undefined],
  ['a restored song, at the player’s own tempo', () => aSong(), 100],
])('%s has the pattern alone', async (_, makeSong, pedalBpm) => {
  await play(rock, await saved(makeSong()), pedalBpm);
  const { strokes } = await hear(6);
  expect([loopsSounding(), strokes.length]).toEqual([1, 20]);
  expect(worstMiss(strokes, stepsFrom(strokes[0], 0.3))).toBeLessThan(0.004);
});

const tellApp = (state) => jest.mocked(AppState.addEventListener).mock.lastCall[1](state);

describe.each([
  ['Stop', stopListening, 100],
  ['deleting the song', () => songStore.discard(songId), 100],
  // Android runs no timer from then on.
  ['going to the background', () => tellApp('background'), 0],
  ['a call', () => setInCall(true), 0],
  ...(onIos ? [['pulling the headphones', pullHeadphones, 0]] : []),
])('%s', (_, happen, withinMs) => {
  test('stops the sound, hands it back to other apps, and nothing starts it again', async () => {
    await play();
    await happen();
    await pass(withinMs);
    expect([speaker().state, listeningStore.get()]).toEqual(['suspended', null]);
    expect(audioSystem).toMatchObject({ observing: false, iosSession: { active: false } });
    expect(speaker().sourcesAt(speaker().currentTime)).toHaveLength(0);

    setInCall(false);
    tellApp('active');
    await songStore.undoDiscard(songId);
    await pass(1000);
    expect(loopsSounding()).toBe(0);
    await play();
    expect(loopsSounding()).toBe(2);
  });

  test('also stops a sound that has yet to start', async () => {
    await play();
    listenTo(songId, named('Rock 10'));
    await happen();
    await pass(1000);
    expect([loopsSounding(), listeningStore.get(), refusedSongStore.get()]).toEqual([0, null, null]);
  });
});

test('Control Centre leaves it playing', async () => {
  await play();
  tellApp('inactive');
  await pass(200);
  expect(loopsSounding()).toBe(2);
});

if (onIos) {
  test('a tap during a call says that the sound could not start', async () => {
    setInCall(true);
    await play();
    expect([listeningStore.get(), refusedSongStore.get(), audioSystem.observing]).toEqual([
      null,
      songId,
      false,
    ]);
    setInCall(false);
    await play();
    expect([loopsSounding(), refusedSongStore.get()]).toEqual([2, null]);
  });
}
