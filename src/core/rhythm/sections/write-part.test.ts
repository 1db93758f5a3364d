import { MAX_LOOPS, MAX_SECTIONS, toChances } from '@/core/music/drum-part';

import { writePart } from './write-part';
import { createRandom } from '../../../../bench/synth/random';
import { tableOf } from '../../../../test/support/tables';
import { barGridOf } from '../bars/bar-grid';
import { barsOf } from '../bars/bar-lines';
import { widthOf } from '../network';
import { STROKE, STROKE_OUTPUTS, withChances } from '../part/hear-strokes';
import { upTo } from '../part/table';
import { runToEnd } from '../sliced';

const grid = barGridOf({ timeSig: '4/4', swingUnit: null, swingRatio: 0.5 });
const NONE = '0'.repeat(16);
const VERSE = { kick: '9000000090000000', snare: '0000900000009000', hat: '9090909090909090' };
const CHORUS = { kick: '9000900090009000', snare: '0000900000009000', hat: '9999999999999999' };
const PUSHED = { ...VERSE, kick: '9000009090900000' };
const FILL = { kick: '9000000000000000', snare: '0000900099999999', hat: '9090909000000000' };
const REST = { kick: NONE, snare: NONE, hat: NONE };
const times = (count, ...bars) => upTo(count).flatMap(() => bars);

/** Bars of two seconds, heard without fault. */
function partOf(played, scoresAt = () => ({})) {
  const chances = played.flatMap((bar) =>
    upTo(16).map((step) => [
      ...[bar.kick, bar.snare, bar.hat].map((row) => toChances(row)[step]),
      Number(bar !== REST),
    ]),
  );
  const places = chances.map((_, step) => step % 16);
  const odds = places.map((place) => Object.assign(Array(widthOf(STROKE_OUTPUTS)).fill(-9), scoresAt(place)));
  const strokes = runToEnd(withChances(tableOf(odds)));
  const barStarts = played.map((_, bar) => 2 * bar);
  return runToEnd(
    writePart({
      chances: tableOf(chances),
      places,
      strokes,
      grid,
      bars: barsOf(places, grid),
      barStarts,
      durationSec: 2 * played.length,
    }),
  );
}

test('an intro, verses and a chorus are two loops and four sections, without the fills', () => {
  const verse = times(2, VERSE, VERSE, VERSE, FILL);
  const { loops, sections, accompaniment } = partOf([
    ...times(4, REST),
    ...verse,
    ...times(8, CHORUS),
    ...verse,
  ]);
  expect(loops).toMatchObject([
    { bars: 1, ...VERSE },
    { bars: 1, ...CHORUS },
  ]);
  expect(sections.map(({ loop }) => loop)).toEqual([null, 0, 1, 0]);
  expect(sections.map(({ fromSec }) => fromSec)).toEqual([0, 8, expect.any(Number), 40]);
  expect(sections.at(-1).toSec).toBe(56);
  expect(accompaniment).toBeNull();
});

test('a beat of two bars is one loop, and starts on its first bar', () => {
  const { loops, sections } = partOf([...times(3, REST), ...times(12, VERSE, PUSHED)]);
  expect(loops).toMatchObject([{ bars: 2, kick: VERSE.kick + PUSHED.kick }]);
  expect(sections[1]).toEqual({ fromSec: 6, toSec: 54, loop: 0 });
});

test('a stroke that is played now and then gets a chance in between', () => {
  const sometimes = { ...VERSE, kick: '9000000090900000' };
  const { loops } = partOf(times(10, VERSE, sometimes, VERSE));
  expect(loops.map(({ kick }) => kick)).toEqual([expect.stringMatching(/^9000000090[23]00000$/)]);
});

test('a ride and rim clicks are named', () => {
  const { loops } = partOf(times(8, VERSE), () => ({
    [STROKE.timekeeper + 1]: 2,
    [STROKE.snareVoice + 1]: 2,
  }));
  expect(loops).toMatchObject([{ timekeeper: 'ride', snareVoice: 'rim' }]);
  expect(partOf(times(8, { ...VERSE, hat: NONE })).loops[0].timekeeper).toBe('none');
});

test('a song without drums is one rest, with its bass and strum', () => {
  const part = partOf(times(8, REST), (place) => ({
    [place % 8 ? STROKE.strum : STROKE.bass]: place % 4 ? -9 : 9,
  }));
  expect(part).toMatchObject({
    loops: [],
    sections: [{ fromSec: 0, toSec: 16, loop: null }],
    accompaniment: { bass: '9000000090000000', strum: '0000900000009000' },
  });
});

test('a song that never settles still fits in about a kilobyte', () => {
  const { pick } = createRandom(1);
  const anyRow = () =>
    upTo(16)
      .map(() => pick(['0', '9']))
      .join('');
  const beats = upTo(8).map(() => upTo(2).map(() => ({ kick: anyRow(), snare: anyRow(), hat: anyRow() })));
  const part = partOf(upTo(60).flatMap(() => times(2, ...pick([...beats, [REST, REST]]))));
  expect(part.loops.length).toBeLessThanOrEqual(MAX_LOOPS);
  expect(part.sections.length).toBeLessThanOrEqual(MAX_SECTIONS);
  expect(JSON.stringify(part).length).toBeLessThan(1300);
});
