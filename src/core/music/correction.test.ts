import * as fc from 'fast-check';

import { applyCorrection } from './apply-correction';
import { correctionSchema } from './correction';
import { amendCorrection, likelyAlternatives, scaledTempo } from './correction-steps';
import { SONG_TIME_SIGS } from './rhythm';
import { addTap, tappedBpm } from './tap-tempo';
import { readTimeSig } from './time-signature';
import { anyRhythm, aRhythm, aShuffle, aSixEight, aWaltz } from '../../../test/support/rhythms';

/** Presses the buttons in turn. A number stands for Half or Double. */
function press(detected, ...steps) {
  const correction = steps.reduce((soFar, step) => {
    const change = typeof step === 'number' ? scaledTempo(applyCorrection(detected, soFar), step) : step;
    return change ? amendCorrection(detected, soFar, change) : soFar;
  }, null);
  return { correction, ...applyCorrection(detected, correction) };
}

describe('tempo', () => {
  it('halves: eighth hats become sixteenths, and a half-time beat a backbeat', () => {
    const halfTime = aRhythm(
      { bpm: 144, tempoDrift: { minBpm: 140, maxBpm: 150 } },
      { kickAccents: '9000000000000060', snareAccents: '0000000090000000' },
    );
    expect(press(halfTime, 0.5)).toMatchObject({
      bpm: 72,
      bpmConfidence: 100,
      groove: 'sixteenth',
      tempoDrift: { minBpm: 70, maxBpm: 75 },
      features: { hatsPerQuarter: 4, kickAccents: '9000000690000006', snareAccents: '0000900000009000' },
    });
  });

  it('doubles: a polka with sixteenth hats becomes a punk beat', () => {
    const polka = aRhythm(
      { bpm: 86, groove: 'sixteenth' },
      { hatsPerQuarter: 4, kickAccents: '9000900090009000', snareAccents: '0090009000900090' },
    );
    expect(press(polka, 2)).toMatchObject({ bpm: 172, groove: 'eighth', features: aRhythm().features });
  });

  it('moves the swing to the other note value', () => {
    expect(press(aShuffle(160), 0.5)).toMatchObject({
      swingUnit: 'sixteenth',
      features: { kickAccents: '9005900590059005' },
    });
    expect(press(aRhythm({ bpm: 70, feel: 'swing', swingUnit: 'sixteenth' }), 2).swingUnit).toBe('eighth');
  });

  it('keeps the accents for a tap near the tempo, and drops them for an unrelated one', () => {
    expect(press(aRhythm(), { beatBpm: 123.4 })).toMatchObject({ bpm: 123.4, features: aRhythm().features });
    expect(press(aRhythm(), { beatBpm: 90 }).features.kickAccents).toBe('0'.repeat(16));
  });

  it('counts a compound beat in dotted quarters, unless it was found slow and still is', () => {
    expect(press(aSixEight(100), 0.5)).toMatchObject({ bpm: 50, beatUnit: 'dottedQuarter' });
    expect(press(aSixEight(84, 'quarter'), 2)).toMatchObject({ bpm: 112, beatUnit: 'dottedQuarter' });
    expect(press(aSixEight(84, 'quarter'), { beatBpm: 54 })).toMatchObject({ bpm: 81, beatUnit: 'quarter' });
  });

  it('offers no step that the pedal cannot play', () => {
    expect([scaledTempo(aRhythm({ bpm: 72 }), 0.5), scaledTempo(aRhythm({ bpm: 160 }), 2)]).toEqual([
      null,
      null,
    ]);
  });
});

describe('meter', () => {
  it('rewrites a shuffle as 12/8, and 6/8 as a shuffle, on the same beat', () => {
    expect(press(aShuffle(63), { timeSig: '12/8' })).toMatchObject({
      bpm: 63,
      beatUnit: 'dottedQuarter',
      meter: 'ternary',
      feel: 'straight',
      groove: 'eighth',
      features: { kickAccents: '900000000050900000000050', snareAccents: '000000900000000000900000' },
    });
    expect(press(aSixEight(63), { timeSig: '4/4' })).toMatchObject({
      bpm: 63,
      beatUnit: 'quarter',
      meter: 'binary',
      swingUnit: 'eighth',
      groove: 'eighth',
      features: aRhythm().features,
    });
  });

  it("makes a waltz's bar one beat of 6/8, and back", () => {
    expect(press(aWaltz(189), { timeSig: '6/8' })).toMatchObject({
      bpm: 63,
      features: { snareAccents: '009090009090' },
    });
    expect(press(aSixEight(63), { timeSig: '3/4' })).toMatchObject({ bpm: 189, beatUnit: 'quarter' });
  });

  it('drops accents that were averaged over the wrong bar', () => {
    expect(press(aRhythm(), { timeSig: '3/4' })).toMatchObject({
      bpm: 120,
      features: { kickAccents: '0'.repeat(12) },
    });
  });
});

it('sets groove and feel, over what a tempo step implied', () => {
  expect(press(aRhythm(), 0.5, { groove: 'eighth' })).toMatchObject({
    groove: 'eighth',
    features: { hatsPerQuarter: 2 },
  });
  expect(press(aRhythm(), { feel: 'swing' })).toMatchObject({ swingUnit: 'eighth', swingRatio: 0.67 });
  expect(press(aRhythm(), { feel: 'swing' }, { groove: 'sixteenth' }).swingUnit).toBe('sixteenth');
  expect(press(aShuffle(120), { feel: 'straight' })).toMatchObject({ swingUnit: null, swingRatio: 0.5 });
});

it('is as detected again once every step is taken back', () => {
  const steps = [0.5, { feel: 'swing' }, { timeSig: '3/4' }, 2, { timeSig: '4/4' }, { feel: 'straight' }];
  expect(press(aRhythm({ bpm: 120.3 }), ...steps).correction).toBeNull();
});

it('points from each low confidence to its alternative, until it is taken', () => {
  const unsure = aRhythm({
    bpm: 144,
    alternativeBpm: 72,
    bpmConfidence: 40,
    meterConfidence: 50,
    feelConfidence: 10,
  });
  expect(likelyAlternatives(unsure)).toEqual([{ beatBpm: 72 }, { timeSig: '6/8' }, { feel: 'swing' }]);
  expect(likelyAlternatives(press(unsure, { beatBpm: 72 }, { timeSig: '6/8' }))).toEqual([]);
  expect(likelyAlternatives(aRhythm())).toEqual([]);
});

it('leaves a storable correction and a coherent rhythm after any presses', () => {
  const step = fc.oneof(
    fc.constantFrom(
      0.5,
      2,
      { groove: 'eighth' },
      { groove: 'sixteenth' },
      { feel: 'swing' },
      { feel: 'straight' },
    ),
    fc.record({ timeSig: fc.constantFrom(...SONG_TIME_SIGS) }),
    fc.record({ beatBpm: fc.integer({ min: 40, max: 300 }) }),
  );
  fc.assert(
    fc.property(anyRhythm, fc.array(step, { maxLength: 6 }), (detected, steps) => {
      const { correction, ...rhythm } = press(detected, ...steps);
      const { sixteenths, family } = readTimeSig(rhythm.timeSig);
      expect(correctionSchema.nullable().parse(correction)).toEqual(correction);
      expect(rhythm.features.kickAccents + rhythm.features.snareAccents).toMatch(
        new RegExp(`^\\d{${2 * sixteenths}}$`),
      );
      expect(rhythm.feel === 'swing').toBe(rhythm.swingUnit !== null);
      expect(rhythm.beatUnit === 'quarter' || family === 'compound').toBe(true);
      expect(rhythm.bpm >= 40 && rhythm.bpm <= 300).toBe(true);
      const last = steps.at(-1);
      if (typeof last === 'object' && !('beatBpm' in last)) expect(rhythm).toMatchObject(last);
    }),
    { seed: 3, numRuns: 500 },
  );
});

it.each([
  ['too few taps', [0, 500, 1000], null],
  ['uneven taps', [0, 520, 985, 1510, 2000], 120],
  ['a skipped tap', [0, 500, 1500, 2000, 2500], 120],
  ['a bouncing finger', [0, 500, 540, 1000, 1500], 120],
  ['a fresh start after a pause', [0, 300, 600, 900, 5000, 6000, 7000, 8000], 60],
  ['a tempo beyond the pedal', [0, 150, 300, 450], null],
])('reads %s', (_, times, bpm) => {
  expect(tappedBpm(times.reduce(addTap, []))).toBe(bpm);
});
