import * as fc from 'fast-check';

import { applyCorrection } from './apply-correction';
import { correctionSchema } from './correction';
import { likelyAlternatives } from './correction-offers';
import { beatBpm, pedalBpm } from './pedal-tempo';
import { SONG_TIME_SIGS } from './rhythm';
import { isCompound, readTimeSig } from './time-signature';
import { press } from '../../../test/support/corrections';
import { anyRhythm, aRhythm, aShuffle, aSixEight, aWaltz } from '../../../test/support/rhythms';

const onPedal = (rhythm) => pedalBpm(rhythm, rhythm.timeSig);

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
    expect(press(aRhythm(), { pulseBpm: 123.4 })).toMatchObject({ bpm: 123.4, features: aRhythm().features });
    expect(press(aRhythm(), { pulseBpm: 90 }).features.kickAccents).toBe('0'.repeat(16));
  });

  it('keeps the unit that is shown', () => {
    expect(press(aSixEight(100), 0.5)).toMatchObject({ bpm: 50, beatUnit: 'dottedQuarter' });
    expect(press(aSixEight(84, 'quarter'), 2)).toMatchObject({ bpm: 168, beatUnit: 'quarter' });
  });

  it.each([
    ['dotted quarters of a slow 6/8', aSixEight(72, 'quarter'), 48.5, 73],
    ['quarters of a 6/8', aSixEight(65), 98, 98],
    ['eighths of a 6/8', aSixEight(65), 196, 98],
    ['bars of a waltz', aWaltz(176), 59, 177],
    ['nothing that the song has', aSixEight(65), 80, 120],
  ])('reads a tap on the %s', (_, detected, pulseBpm, pedal) => {
    expect(onPedal(press(detected, { pulseBpm }))).toBe(pedal);
  });

  it('makes quarters that were tapped across a compound beat the beat of a simple meter', () => {
    for (const timeSig of ['4/4', '3/4']) {
      const expected = { bpm: 98, timeSig, groove: 'eighth', feel: 'straight' };
      expect(press(aSixEight(65.3), { pulseBpm: 98 }, { timeSig })).toMatchObject(expected);
    }
    expect(press(aSixEight(65.3), { timeSig: '4/4' }, { pulseBpm: 98 })).toMatchObject({
      bpm: 98,
      feel: 'straight',
    });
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
  expect(press(aRhythm(), { swingUnit: 'eighth' })).toMatchObject({ swingUnit: 'eighth', swingRatio: 0.67 });
  expect(press(aRhythm(), { swingUnit: 'sixteenth' }).swingUnit).toBe('sixteenth');
  expect(press(aShuffle(120), { swingUnit: null })).toMatchObject({ swingUnit: null, swingRatio: 0.5 });
});

it('is as detected again once every step is taken back', () => {
  const steps = [
    0.5,
    { swingUnit: 'eighth' },
    { timeSig: '3/4' },
    2,
    { timeSig: '4/4' },
    { swingUnit: null },
  ];
  expect(press(aRhythm({ bpm: 120.3 }), ...steps).correction).toBeNull();
});

describe('songs of the corpus, as the first engine heard them', () => {
  const quasiQuasi = aSixEight(66, 'quarter');
  const mrsJones = { ...aSixEight(65.3), alternativeBpm: 98, bpmConfidence: 55 };
  const lovingYou = aSixEight(72, 'quarter');

  it.each([
    ['Quasi quasi: double, then 3/4', quasiQuasi, [2, { timeSig: '3/4' }], 132, 132],
    ['Piano Man: tap 176, then 6/8', aWaltz(175.8), [{ pulseBpm: 176 }, { timeSig: '6/8' }], 58.7, 88],
    ['Me and Mrs. Jones: take the offered 98', mrsJones, likelyAlternatives(mrsJones, null), 98, 98],
    ['I’ve Been Loving You Too Long: tap the 72 shown', lovingYou, [{ pulseBpm: 72.2 }], 72.2, 72],
    ['the same: double', lovingYou, [2], 144, 144],
  ])('%s', (_, detected, steps, shown, pedal) => {
    const rhythm = press(detected, ...steps);
    expect(rhythm.bpm).toBeCloseTo(shown, 1);
    expect(onPedal(rhythm)).toBe(pedal);
  });

  it('Rockabilly: straight stays straight through 6/8 and back', () => {
    const steps = [{ swingUnit: null }, { timeSig: '6/8' }, { timeSig: '4/4' }];
    expect(press(aShuffle(110), ...steps)).toMatchObject({ bpm: 110, feel: 'straight' });
  });
});

describe('what is offered', () => {
  const unsure = aRhythm({
    bpm: 144,
    alternativeBpm: 72,
    bpmConfidence: 40,
    meterConfidence: 50,
    feelConfidence: 10,
  });
  const offered = (detected, ...steps) => likelyAlternatives(detected, press(detected, ...steps).correction);

  it('is the alternative of each low confidence, until it is taken', () => {
    const tempo = { bpm: 72, beatUnit: 'quarter', timeSig: '4/4' };
    expect(offered(unsure)).toEqual([{ tempo }, { timeSig: '6/8' }, { swingUnit: 'eighth' }]);
    expect(offered(unsure, { timeSig: '6/8' })).toEqual([{ scale: 0.5 }]);
    expect(offered(unsure, { tempo }, { timeSig: '6/8' })).toEqual([]);
    expect(offered(aRhythm())).toEqual([]);
  });

  it('is a tempo with its own meter, and the first meter gives the first tempo back', () => {
    const alternative = { bpm: 126, beatUnit: 'quarter', timeSig: '4/4' };
    const detected = { ...aSixEight(84), bpmConfidence: 50, alternativeBpm: 126, alternative };
    expect(press(detected, ...offered(detected))).toMatchObject({ ...alternative, feel: 'straight' });
    expect(onPedal(press(detected, ...offered(detected), { timeSig: '6/8' })) % 63).toBe(0);
  });
});

it.each([
  [aSixEight(66, 'quarter'), { beatBpm: 88 }, { bpm: 88, beatUnit: 'dottedQuarter', groove: 'eighth' }],
  [aSixEight(66, 'quarter'), { beatBpm: 88, timeSig: '3/4' }, { bpm: 88, timeSig: '3/4' }],
  [aSixEight(65.3), { beatBpm: 98, timeSig: '4/4' }, { bpm: 98, swingUnit: 'eighth' }],
  [aRhythm(), { timeSig: '6/8', feel: 'swing' }, { bpm: 120, swingUnit: 'sixteenth' }],
  [aRhythm(), { groove: 'sixteenth', feel: 'swing' }, { swingUnit: 'sixteenth' }],
])('a correction of format 1 gives what it gave (%#)', (detected, correction, expected) => {
  expect(applyCorrection(detected, correction)).toMatchObject(expected);
});

describe('after any presses', () => {
  const inTimeStep = fc.oneof(
    fc.constantFrom(0.5, 2),
    fc.record({ timeSig: fc.constantFrom(...SONG_TIME_SIGS) }),
    fc.record({ groove: fc.constantFrom('eighth', 'sixteenth') }),
    fc.record({ swingUnit: fc.constantFrom(null, 'sixteenth') }),
    fc.record({ moveDownbeat: fc.constantFrom(1, -1) }),
    // Taps along with the number that is shown, or with every other or half beat of it.
    fc.constantFrom(1, 0.5, 2).map((level) => (shown) => ({ pulseBpm: shown.bpm * level })),
  );

  it('the pedal is in time with the song', () => {
    fc.assert(
      fc.property(anyRhythm, fc.array(inTimeStep, { maxLength: 10 }), (detected, steps) => {
        const rhythm = press(detected, ...steps);
        // The song's own beat is the beat in every meter, but three beats of a waltz make one of 6/8.
        const [from, to] = [detected, rhythm].map(({ timeSig }) => readTimeSig(timeSig).family);
        const threes = { 'compound triple': 3, 'triple compound': 1 / 3 }[`${from} ${to}`] ?? 1;
        const quarters = beatBpm(detected) * threes * (to === 'compound' ? 1.5 : 1);
        const nearestInTime = quarters * 2 ** Math.round(Math.log2(onPedal(rhythm) / quarters));
        expect(Math.abs(onPedal(rhythm) - nearestInTime)).toBeLessThan(0.8);
      }),
      { seed: 2, numRuns: 600 },
    );
  });

  it('a tap on any pulse of a compound song keeps its eighth notes in time', () => {
    const compound = anyRhythm.filter(({ timeSig }) => isCompound(timeSig));
    const pulses = fc.array(
      fc.oneof(fc.constantFrom(0.5, 2), fc.record({ perBeat: fc.constantFrom(1, 1.5, 3) })),
    );
    fc.assert(
      fc.property(compound, pulses, (detected, steps) => {
        const taps = steps.map((step) =>
          step.perBeat ? { pulseBpm: beatBpm(detected) * step.perBeat } : step,
        );
        const octaves = Math.log2(beatBpm(press(detected, ...taps)) / beatBpm(detected));
        expect(Math.abs(octaves - Math.round(octaves))).toBeLessThan(0.002);
      }),
      { seed: 4, numRuns: 300 },
    );
  });

  it('the correction can be stored, and the last press shows', () => {
    const step = fc.oneof(inTimeStep, fc.record({ pulseBpm: fc.integer({ min: 40, max: 300 }) }));
    fc.assert(
      fc.property(anyRhythm, fc.array(step, { maxLength: 6 }), (detected, steps) => {
        const { correction, ...rhythm } = press(detected, ...steps);
        expect(correctionSchema.nullable().parse(correction)).toEqual(correction);
        expect(rhythm.features.kickAccents).toHaveLength(readTimeSig(rhythm.timeSig).sixteenths);
        expect(rhythm.feel === 'swing').toBe(rhythm.swingUnit !== null);
        expect(rhythm.beatUnit === 'quarter' || isCompound(rhythm.timeSig)).toBe(true);
        expect(rhythm.bpm >= 40 && rhythm.bpm <= 300).toBe(true);
        const last = steps.at(-1) ?? {};
        if (last.timeSig || last.groove || last.swingUnit !== undefined) expect(rhythm).toMatchObject(last);
      }),
      { seed: 3, numRuns: 600 },
    );
  });
});
