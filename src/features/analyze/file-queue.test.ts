import { analyzeSong } from '@/core/analysis/analyze-song';
import { currentRhythm } from '@/data/songs/song-rhythm';
import { songStore } from '@/data/songs/song-store';
import { discardCopy } from '@/lib/cached-copies';

import {
  addToQueue,
  cancelEntries,
  closeQueue,
  loadUnfinishedQueue,
  queueOpenStore,
  queueStore,
  retryUnsaved,
} from './file-queue';
import { fileToSong, whenSongSaved } from './file-to-song';
import { songIdsOf } from './queue-entry';
import format1 from '../../../test/fixtures/format-1/storage.json';
import { newPhone, phone } from '../../../test/support/phone/device';
import { songEntry } from '../../../test/support/records';
import { aSong, aTappedSong, ROCK_RHYTHM } from '../../../test/support/songs';

jest.mock('@/core/audio/audio-decoder', () => ({}));
jest.mock('@/core/analysis/analyze-song', () => ({ analyzeSong: jest.fn() }));
jest.mock('@/lib/cached-copies', () => ({ discardCopy: jest.fn() }));

/** The URI stands for the sound, and 'text' and 'noise' for what gives no song. */
const file = (name: string, uri = name) => ({ name, uri });
const PROBLEMS = { text: 'unreadable', noise: 'noPulse' };

const settle = () => new Promise((resolve) => setTimeout(resolve, 30));
const songs = () => songStore.get().items;
const titles = () => [...songs().values()].map(({ title }) => title);
const statuses = () => queueStore.get().map(({ state }) => state.problem ?? state.status);
const titlesForSet = () => songIdsOf(queueStore.get(), songs()).map((id) => songs().get(id).title);
const analyzeOne = (picked, options = {}) =>
  fileToSong(picked, { signal: new AbortController().signal, onStage() {}, ...options });

const onSaved = jest.fn();
whenSongSaved(onSaved);

let durationSec: number;
let heldUri: string | null;
let mostAtOnce: number;

async function start(entries: [string, string][] = []) {
  newPhone({ storage: new Map(entries) });
  await songStore.load();
}

beforeEach(async () => {
  [durationSec, heldUri, mostAtOnce] = [184.2, null, 0];
  let atOnce = 0;
  jest.clearAllMocks();
  onSaved.mockReset();
  jest.mocked(analyzeSong).mockImplementation(async (_decoder, { uri }, { signal, onStage }) => {
    mostAtOnce = Math.max(mostAtOnce, ++atOnce);
    onStage('decoding');
    await new Promise((resolve) =>
      uri === heldUri ? signal.addEventListener('abort', resolve) : resolve(null),
    );
    atOnce--;
    const problem = signal.aborted ? 'cancelled' : PROBLEMS[uri];
    const audio = { durationSec, fingerprint: uri };
    return problem ? { ok: false, problem } : { ok: true, audio, rhythm: { ...ROCK_RHYTHM, bpm: 121 } };
  });
  await start();
});

afterEach(async () => {
  cancelEntries(queueStore.get());
  await settle();
  closeQueue();
});

test('files are analyzed one at a time, a bad one stops nothing, and no copy stays', async () => {
  addToQueue([file('B.mp3'), file('Bad.mp3', 'text'), file('A.mp3')]);
  await analyzeOne(file('Meanwhile.mp3'));
  await settle();
  expect([statuses(), titlesForSet(), mostAtOnce]).toEqual([['saved', 'unreadable', 'saved'], ['B', 'A'], 1]);
  expect(jest.mocked(discardCopy).mock.calls.flat()).toEqual(['B.mp3', 'text', 'A.mp3']);
  expect(onSaved.mock.calls.map(([id]) => songs().get(id).title)).toEqual(['B', 'Meanwhile', 'A']);
});

test('the same sound under another name is one song, and another sound under the same name is not', async () => {
  addToQueue([file('Song.mp3', 'one'), file('Song copy.mp3', 'one'), file('Song.mp3', 'two')]);
  await settle();
  expect([titles(), titlesForSet()]).toEqual([
    ['Song', 'Song'],
    ['Song', 'Song'],
  ]);
  expect(queueStore.get().map(({ state }) => state.before?.title)).toEqual([undefined, 'Song', undefined]);
});

test('a song of the first release is known by its name and length, and from then on by its sound', async () => {
  await start(Object.entries(format1));
  const count = songs().size;
  const { songId, before } = await analyzeOne(file('Harbour Lights.mp3', 'harbour'));
  expect([before.title, songs().get(songId).analysis.rhythm.bpm]).toEqual(['Harbour Lights', 121]);
  expect((await analyzeOne(file('Renamed.mp3', 'harbour'))).songId).toBe(songId);
  expect(songs().size).toBe(count);
});

test('an older song of the same name but another length is left alone', async () => {
  await start([songEntry(aSong({ durationSec: 190 }))]);
  await analyzeOne(file('Harbour Lights.mp3'));
  expect(titles()).toEqual(['Harbour Lights', 'Harbour Lights']);
});

test("a fresh analysis keeps the player's edits", async () => {
  const song = aSong({ title: 'Opener', notes: 'Capo 2', correction: { feel: 'swing' } });
  await start([songEntry(song)]);
  await analyzeOne(file('Harbour Lights.mp3'));
  const fresh = songs().get(song.id);
  expect(fresh).toMatchObject({ title: 'Opener', notes: 'Capo 2', createdAt: song.createdAt });
  expect(currentRhythm(fresh)).toMatchObject({ bpm: 121, feel: 'swing' });
});

test('a file picked for a tapped song becomes its file', async () => {
  const song = aTappedSong({ title: 'Request' });
  await start([songEntry(song)]);
  await analyzeOne(file('Track 01.mp3'), { target: { songId: song.id } });
  expect([titles(), songs().get(song.id).source.fileName]).toEqual([['Request'], 'Track 01.mp3']);
  expect(onSaved).toHaveBeenCalledWith(song.id, expect.objectContaining({ audio: expect.anything() }));
});

test("a file of quite another length replaces a song's analysis only once that is confirmed", async () => {
  const song = aSong({ durationSec: 300 });
  await start([songEntry(song)]);
  const target = { songId: song.id };
  expect(await analyzeOne(file('Other.mp3'), { target })).toMatchObject({ problem: 'otherRecording' });
  expect(songs().get(song.id).analysis).toEqual(song.analysis);
  await analyzeOne(file('Other.mp3'), { target: { ...target, confirmed: true } });
  expect(songs().get(song.id).source.durationSec).toBe(durationSec);
});

test('a Cancel after the write has begun takes back a new song, and the refresh of a known one', async () => {
  const song = aTappedSong({ title: 'Request' });
  await start([songEntry(song)]);
  for (const target of [undefined, { songId: song.id }]) {
    const cancel = new AbortController();
    onSaved.mockImplementation(async () => cancel.abort());
    expect(await analyzeOne(file('Late.mp3'), { signal: cancel.signal, target })).toEqual({
      status: 'cancelled',
    });
  }
  await songStore.load();
  expect([...songs().values()]).toEqual([{ ...song, updatedAt: expect.any(String) }]);
});

test('one file can be skipped, and Cancel keeps the finished songs', async () => {
  heldUri = 'slow';
  addToQueue([file('A.mp3'), file('B.mp3', 'slow'), file('C.mp3'), file('D.mp3', 'slow'), file('E.mp3')]);
  await settle();
  cancelEntries([queueStore.get()[1]]);
  await settle();
  expect(statuses()).toEqual(['saved', 'cancelled', 'saved', 'running', 'waiting']);
  cancelEntries(queueStore.get());
  await settle();
  expect([statuses().slice(3), titles()]).toEqual([
    ['cancelled', 'cancelled'],
    ['A', 'C'],
  ]);
  expect(discardCopy).toHaveBeenCalledTimes(5);
});

test('after a stop the rest are named, and picked again they take their places', async () => {
  heldUri = 'B.mp3';
  addToQueue(['A.mp3', 'B.mp3', 'C.mp3'].map((name) => file(name)));
  await settle();
  const storedAtStop = [...phone.storage];
  cancelEntries(queueStore.get());
  await settle();
  closeQueue();

  await start(storedAtStop);
  await loadUnfinishedQueue();
  expect([queueOpenStore.get(), statuses(), titles()]).toEqual([
    true,
    ['saved', 'stopped', 'stopped'],
    ['A'],
  ]);
  heldUri = null;
  addToQueue(['C.mp3', 'A.mp3', 'B.mp3'].map((name) => file(name)));
  await settle();
  expect(titlesForSet()).toEqual(['A', 'B', 'C']);
  await loadUnfinishedQueue();
  expect([queueOpenStore.get(), statuses()]).toEqual([false, []]);
});

test('with storage full the files are kept, and trying again twice saves each once', async () => {
  phone.storageFull = true;
  addToQueue([file('A.mp3'), file('B.mp3')]);
  await settle();
  expect([statuses(), titles(), jest.mocked(discardCopy).mock.calls]).toEqual([
    ['notSaved', 'notSaved'],
    [],
    [],
  ]);
  phone.storageFull = false;
  retryUnsaved();
  retryUnsaved();
  await settle();
  expect([titles(), onSaved.mock.calls.length]).toEqual([['A', 'B'], 2]);
});

test('a song tapped in for a file with no beat takes its place in the set', async () => {
  await start([songEntry(aTappedSong({ title: 'Rubato' }))]);
  addToQueue([file('A.mp3'), file('Rubato.mp3', 'noise'), file('Hum.mp3', 'noise'), file('B.mp3')]);
  await settle();
  expect(titlesForSet()).toEqual(['A', 'Rubato', 'B']);
});
