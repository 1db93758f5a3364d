import * as fc from 'fast-check';

import { SONG_TIME_SIGS } from './rhythm';
import { rhythmSchema } from './rhythm-schema';
import { readTimeSig } from './time-signature';
import { press } from '../../../test/support/corrections';
import {
  aDrumPart,
  aLoop,
  aRhythm,
  aShuffle,
  aSixEight,
  aSongWithoutDrums,
  aSongWithSections,
} from '../../../test/support/rhythms';

const playing = (rhythm, loop) => ({ ...rhythm, drumPart: aDrumPart([aLoop(loop)]) });
const loopAfter = (detected, ...steps) => press(detected, ...steps).drumPart.loops[0];

const SHUFFLE = { stepsPerQuarter: 3, kick: '900000900000', snare: '000900000900', hat: '909909909909' };

it('halves a half-time beat into a backbeat with sixteenth hats, and keeps the sections', () => {
  const halfTime = playing(aRhythm({ bpm: 144 }), { kick: '9000000000000000', snare: '0000000090000000' });
  const { loops, sections } = press(halfTime, 0.5).drumPart;
  expect(loops).toEqual([aLoop({ hat: '9'.repeat(16) })]);
  expect(sections).toEqual(halfTime.drumPart.sections);
});

it('doubles one bar into two, and folds two bars into chances', () => {
  const [verse, chorus] = press(aSongWithSections({ bpm: 70 }), 2).drumPart.loops;
  expect(verse).toMatchObject({ bars: 2, snare: '0000000090000000'.repeat(2) });
  expect(chorus).toMatchObject({ bars: 2, kick: '90000000000090009000500000000000' });
});

it('writes a shuffle as 12/8, a halved one as swung sixteenths, and 6/8 as a waltz', () => {
  const shuffle = playing(aShuffle(120), SHUFFLE);
  expect(loopAfter(shuffle, { timeSig: '12/8' })).toMatchObject({
    stepsPerQuarter: 4,
    hat: '900090'.repeat(4),
  });
  expect(loopAfter(shuffle, 0.5)).toMatchObject({ stepsPerQuarter: 6, hat: '909909'.repeat(4) });
  const ballad = playing(aSixEight(60), { kick: '900000000000', snare: '000000900000', hat: '909090909090' });
  expect(loopAfter(ballad, { timeSig: '3/4' })).toMatchObject({
    bars: 2,
    snare: '000000000000900000000000',
    hat: '9000'.repeat(6),
  });
});

it('swings, straightens and fills the hats as the player says', () => {
  const rock = playing(aRhythm(), {});
  expect(loopAfter(rock, { swingUnit: 'eighth' })).toEqual(aLoop(SHUFFLE));
  expect(loopAfter(playing(aShuffle(120), SHUFFLE), { swingUnit: null })).toEqual(aLoop());
  expect(loopAfter(rock, { groove: 'sixteenth' }, { swingUnit: 'sixteenth' }).hat).toBe('909909'.repeat(4));
  expect(loopAfter(rock, { timeSig: '12/8' }).hat).toBe('900090'.repeat(4));
});

it('moves the downbeat, keeps it at its moment through half and double, and goes round the bar', () => {
  const late = playing(aRhythm(), { kick: '0000900000009090', snare: '9000000090000000' });
  const later = { moveDownbeat: 1 };
  const turned = aLoop({ kick: '9000000090900000' });
  expect(loopAfter(late, later, later)).toEqual(turned);
  expect(press(late, later, later, 2).correction.downbeatShift).toBe(2);
  expect(loopAfter(late, later, later, 2, 0.5)).toEqual(turned);
  expect(press(late, { moveDownbeat: -1 }).correction).toEqual({ downbeatShift: 3.5 });
  expect(press(late, ...Array(8).fill(later)).correction).toBeNull();
});

it('drops drums that were heard over the wrong bar, but a soft song without drums stays one', () => {
  expect(press(aSongWithSections(), { timeSig: '3/4' }).drumPart).toBeUndefined();
  expect(press(aSongWithoutDrums(), { timeSig: '3/4' }).drumPart).toMatchObject({ loops: [], drive: 0.2 });
});

it('leaves whole bars of valid digits after any presses', () => {
  const step = fc.oneof(
    fc.constantFrom(0.5, 2, { moveDownbeat: 1 }, { groove: 'sixteenth' }, { pulseBpm: 90 }),
    fc.record({ timeSig: fc.constantFrom(...SONG_TIME_SIGS) }),
    fc.record({ swingUnit: fc.constantFrom(null, 'eighth', 'sixteenth') }),
  );
  const songs = fc.constantFrom(aSongWithSections(), aSongWithoutDrums(), playing(aShuffle(120), SHUFFLE));
  fc.assert(
    fc.property(songs, fc.array(step, { maxLength: 5 }), (detected, steps) => {
      const { drumPart, timeSig } = rhythmSchema.parse(press(detected, ...steps));
      for (const { bars, stepsPerQuarter, hat } of drumPart?.loops ?? [])
        expect(hat).toHaveLength(Math.ceil(bars * stepsPerQuarter * readTimeSig(timeSig).quarters));
    }),
    { seed: 5, numRuns: 300 },
  );
});
