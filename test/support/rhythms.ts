import type { Rhythm, RhythmFeatures } from '@/features/rhythm/types';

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
