import * as fc from 'fast-check';

import type { DrumLoop, DrumPart } from '@/core/music/drum-part';
import { GROOVES, SONG_TIME_SIGS, SWING_UNITS, type Rhythm, type RhythmFeatures } from '@/core/music/rhythm';
import { readTimeSig } from '@/core/music/time-signature';

/** A plain rock song at 120, clearly heard, unless told otherwise. */
export function aRhythm(overrides: Partial<Rhythm> = {}, features: Partial<RhythmFeatures> = {}): Rhythm {
  return {
    bpm: 120,
    beatUnit: 'quarter',
    bpmConfidence: 90,
    alternativeBpm: 60,
    tempoDrift: null,
    meter: 'binary',
    timeSig: '4/4',
    meterConfidence: 90,
    alternativeTimeSig: '6/8',
    groove: 'eighth',
    grooveConfidence: 90,
    feel: 'straight',
    swingRatio: 0.5,
    swingUnit: null,
    feelConfidence: 90,
    ...overrides,
    features: {
      onsetStrength: { mean: 1, peak: 4 },
      hatsPerQuarter: 2,
      drumPresence: 1,
      kickAccents: '9000000090000000',
      snareAccents: '0000900000009000',
      ...features,
    },
  };
}

export const aShuffle = (bpm: number) =>
  aRhythm({ bpm, feel: 'swing', swingUnit: 'eighth', swingRatio: 0.66 }, { kickAccents: '9000005090000050' });

export const aSixEight = (bpm: number, beatUnit: Rhythm['beatUnit'] = 'dottedQuarter') =>
  aRhythm(
    { bpm, beatUnit, meter: 'ternary', timeSig: '6/8', alternativeTimeSig: '4/4' },
    { kickAccents: '900000000000', snareAccents: '000000900000' },
  );

export const aWaltz = (bpm: number) =>
  aRhythm(
    { bpm, meter: 'ternary', timeSig: '3/4', alternativeTimeSig: '4/4' },
    { kickAccents: '900000000000', snareAccents: '000090009000' },
  );

/** One bar of a plain rock beat, unless told otherwise. */
export const aLoop = (overrides: Partial<DrumLoop> = {}): DrumLoop => ({
  bars: 1,
  stepsPerQuarter: 4,
  kick: '9000000090000000',
  snare: '0000900000009000',
  hat: '9090909090909090',
  timekeeper: 'hat',
  snareVoice: 'snare',
  ...overrides,
});

const A_CHORUS = aLoop({
  bars: 2,
  kick: '90000090900000009000009090900000',
  snare: '0000900000009000'.repeat(2),
  hat: '9090909090909090'.repeat(2),
  timekeeper: 'ride',
});

/** Eight seconds of rest, then the loops in turn for 32 s each, twice over. */
export function aDrumPart(loops: readonly DrumLoop[] = [aLoop(), A_CHORUS]): DrumPart {
  const played = [...loops, ...loops].map((_, turn) => ({
    fromSec: 8 + 32 * turn,
    toSec: 40 + 32 * turn,
    loop: turn % loops.length,
  }));
  return {
    loops,
    sections: [{ fromSec: 0, toSec: 8, loop: null }, ...played],
    accompaniment: null,
    drive: 0.7,
  };
}

/** A rock song with an intro, verses and choruses. */
export const aSongWithSections = (overrides: Partial<Rhythm> = {}) =>
  aRhythm({ drumPart: aDrumPart(), ...overrides });

export const aSongWithoutDrums = (overrides: Partial<Rhythm> = {}, drive = 0.2) =>
  aRhythm(
    {
      drumPart: {
        loops: [],
        sections: [{ fromSec: 0, toSec: 180, loop: null }],
        accompaniment: { bars: 1, stepsPerQuarter: 4, bass: '9000003080000000', strum: '7000905000608050' },
        drive,
      },
      ...overrides,
    },
    { drumPresence: 0.05 },
  );

const accentsOf = (length: number) =>
  fc.string({ unit: fc.constantFrom(...'0000123456789'), minLength: length, maxLength: length });

/** Any rhythm that the analysis could report. */
export const anyRhythm = fc.constantFrom(...SONG_TIME_SIGS).chain((timeSig) => {
  const { family, sixteenths } = readTimeSig(timeSig);
  const compound = family === 'compound';
  return fc
    .record({
      tenths: fc.integer({ min: 600, max: 2000 }),
      groove: fc.constantFrom(...GROOVES),
      swingUnit: compound ? fc.constant(null) : fc.constantFrom(null, ...SWING_UNITS),
      inQuarters: fc.boolean(),
      drumPresence: fc.double({ min: 0, max: 1, noNaN: true }),
      kickAccents: accentsOf(sixteenths),
      snareAccents: accentsOf(sixteenths),
    })
    .map(({ tenths, groove, swingUnit, inQuarters, ...features }) =>
      aRhythm(
        {
          bpm: tenths / 10,
          beatUnit: compound && !(inQuarters && tenths < 900) ? 'dottedQuarter' : 'quarter',
          timeSig,
          meter: family === 'duple' || family === 'odd' ? 'binary' : 'ternary',
          groove,
          swingUnit,
          feel: swingUnit ? 'swing' : 'straight',
        },
        { ...features, hatsPerQuarter: groove === 'eighth' ? 2 : 4 },
      ),
    );
});
