import { mainSection, songPicture, withPart } from './drum-picture';
import { aRhythm, aShuffle, aSixEight, aSongWithSections } from '../../../test/support/rhythms';

const beatsOf = (picture, line, layer) =>
  picture.lanes.find((lane) => lane.line === line)[layer].map(({ beat }) => Math.round(beat * 100) / 100);

const snareOn = (steps, timeSig = '4/4', stepsPerBar = 48) => ({
  timeSig,
  bars: 1,
  stepsPerBar,
  hits: steps.map((step) => ({ step, voice: 'snare', velocity: 100 })),
});

it('draws the main beat first, two bars where it has two, and nothing in a rest', () => {
  const song = aSongWithSections();
  expect(beatsOf(songPicture(song, mainSection(song)), 'kick', 'song')).toEqual([0, 2]);
  expect(beatsOf(songPicture(song, 2), 'snare', 'song')).toEqual([1, 3, 5, 7]);
  expect(beatsOf(songPicture(song, 0), 'kick', 'song')).toEqual([]);
});

it('swings an older song’s accents', () => {
  expect(beatsOf(songPicture(aShuffle(120), 0), 'kick', 'song')).toEqual([0, 1.67, 2, 3.67]);
});

it.each([
  ['same', [1, 3], [1, 3]],
  ['half', [1, 3, 5, 7], [2, 6]],
  ['double', [1, 3], [0.5, 1.5, 2.5, 3.5]],
])('lays a backbeat over the song at %s speed', (speed, song, pattern) => {
  const picture = withPart(songPicture(aRhythm(), 0), aRhythm(), snareOn([12, 36]), speed);
  expect([beatsOf(picture, 'snare', 'song'), beatsOf(picture, 'snare', 'pattern')]).toEqual([song, pattern]);
});

it('repeats a 6/8 song under a 12/8 pattern', () => {
  const song = aSixEight(63);
  const picture = withPart(songPicture(song, 0), song, snareOn([18, 54], '12/8', 72), 'same');
  expect(beatsOf(picture, 'snare', 'pattern')).toEqual(beatsOf(picture, 'snare', 'song'));
});
