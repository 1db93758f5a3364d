import { bundledCatalog } from '@/core/catalog/catalog';
import { overlayBars } from '@/core/ranking/overlay';

import { barPicture } from './bar';
import { patternWithId } from '../../../test/support/patterns';
import { aRhythm, aSixEight } from '../../../test/support/rhythms';

const places = (hits, scale) => hits.map(({ position }) => Math.round(position * scale * 100) / 100);

it.each([
  [null, [0, 0.25, 0.5, 0.75]],
  ['eighth', [0, 0.33, 0.67, 0.83]],
  ['sixteenth', [0, 0.33, 0.5, 0.83]],
])('places the digits of a beat under %s swing', (swingUnit, expected) => {
  const picture = barPicture({
    timeSig: '4/4',
    swingUnit,
    kickAccents: '9333000000000000',
    snareAccents: '',
  });
  expect(places(picture.kick, 4)).toEqual(expected);
  expect(picture).toMatchObject({ beats: [0, 0.25, 0.5, 0.75], snare: [] });
  expect(picture.kick.map(({ strength }) => strength)).toEqual([1, 1 / 3, 1 / 3, 1 / 3]);
});

it("turns the song's bar to the pattern's downbeat", () => {
  const late = aRhythm({}, { kickAccents: '0000909000009000', snareAccents: '9000000090000000' });
  const { song, pattern } = overlayBars(late, patternWithId(bundledCatalog, 'rock--rock-2'));
  expect(places(song.kick, 4)).toEqual([0, 2, 2.5]);
  expect(places(song.snare, 4)).toEqual(places(pattern.snare, 4));
});

it('repeats the shorter bar under the longer', () => {
  const { song, pattern } = overlayBars(aSixEight(63), patternWithId(bundledCatalog, 'blues--blues-8-12-8'));
  expect(song.beats).toEqual(pattern.beats);
  expect([song.snare.length, pattern.snare.length]).toEqual([2, 1]);
});
