import { applyCorrection } from './apply-correction';
import { carryCorrection, correctionToward } from './carry-correction';
import { pedalBpm } from './pedal-tempo';
import { press } from '../../../test/support/corrections';
import { aRhythm, aShuffle, aSixEight, aSongWithSections, aWaltz } from '../../../test/support/rhythms';

const afresh = (before, correction, fresh) =>
  applyCorrection(fresh, carryCorrection(before, correction, fresh));

it('keeps a tempo of format 1 in the meter that it was counted in', () => {
  const rhythm = afresh(aSixEight(66, 'quarter'), { beatBpm: 88 }, aWaltz(132));
  expect([rhythm.timeSig, pedalBpm(rhythm, '6/8')]).toEqual(['6/8', 132]);
});

it('keeps the tempo that came with a corrected meter', () => {
  const rhythm = afresh(aSixEight(66, 'quarter'), { timeSig: '3/4' }, aRhythm({ bpm: 88 }));
  expect(rhythm).toMatchObject({ bpm: 132, timeSig: '3/4' });
});

it('drops what the fresh analysis agrees with, and follows it where nothing was said', () => {
  expect(carryCorrection(aSixEight(66, 'quarter'), { timeSig: '3/4' }, aWaltz(132.4))).toBeNull();
  expect(carryCorrection(aRhythm({ bpm: 60 }), { beatBpm: 120 }, aRhythm())).toBeNull();
  expect(afresh(aRhythm(), { feel: 'swing' }, aRhythm({ bpm: 60, groove: 'sixteenth' }))).toMatchObject({
    bpm: 60,
    swingUnit: 'eighth',
  });
});

it('keeps a moved downbeat at its moment of the recording', () => {
  const before = aSongWithSections();
  const { correction } = press(before, { moveDownbeat: 1 }, { moveDownbeat: 1 });
  const heardLater = (seconds) => {
    const sections = before.drumPart.sections.map((at) => ({ ...at, fromSec: at.fromSec + seconds }));
    return { ...before, drumPart: { ...before.drumPart, sections } };
  };
  expect([0, 0.5, 1].map((seconds) => carryCorrection(before, correction, heardLater(seconds)))).toEqual([
    { downbeatShift: 1 },
    null,
    { downbeatShift: 3 },
  ]);
});

it('makes a tapped song’s values a correction of its first analysis', () => {
  const stated = { bpm: 64, beatUnit: 'dottedQuarter', timeSig: '12/8', groove: 'eighth', swingUnit: null };
  expect(applyCorrection(aShuffle(127), correctionToward(stated, aShuffle(127)))).toMatchObject(stated);
  expect(correctionToward(aRhythm(), aRhythm())).toBeNull();
});
