import type { KnownPattern } from '@/core/catalog/types';
import { readTimeSig } from '@/core/music/time-signature';
import { clamp } from '@/lib/numbers';

import { GRADING } from './grading';
import type { SongDescription } from './types';

const TEMPO_FALLOFF_BPM = 20;
const OTHER_SWING = 0.35;

export type MeterKinship = 'sameMeter' | 'tripletKin' | 'waltzKin' | 'oddKin' | 'otherMeter';

type Metered = Pick<KnownPattern, 'timeSig' | 'swingUnit'>;

export function kinshipOf(song: Metered, pattern: Metered): MeterKinship {
  const ofSong = readTimeSig(song.timeSig);
  const ofPattern = readTimeSig(pattern.timeSig);
  if (ofSong.family === 'odd' && ofPattern.family === 'odd') {
    if (song.timeSig === pattern.timeSig) return 'sameMeter';
    return Number.isInteger(Math.log2(ofSong.quarters / ofPattern.quarters)) ? 'oddKin' : 'otherMeter';
  }
  if (ofSong.family === ofPattern.family) return 'sameMeter';
  if (ofSong.family !== 'compound' && ofPattern.family !== 'compound') return 'otherMeter';
  const simple = ofSong.family === 'compound' ? pattern : song;
  const { family } = readTimeSig(simple.timeSig);
  if (family === 'triple') return 'waltzKin';
  return family === 'duple' && simple.swingUnit !== null ? 'tripletKin' : 'otherMeter';
}

export function meterMatch(kinship: MeterKinship): number {
  if (kinship === 'otherMeter') return 0;
  return kinship === 'sameMeter' ? 1 : GRADING.kin;
}

/** In quarter notes, the span that is split long-short, or 0. Beside a shuffle, a compound beat is one. */
export function swungSpan({ timeSig, swingUnit }: Metered, kinship: MeterKinship): number {
  const { family, quartersPerBeat } = readTimeSig(timeSig);
  if (family === 'compound' && kinship === 'tripletKin') return quartersPerBeat;
  if (swingUnit === null) return 0;
  return swingUnit === 'eighth' ? 1 : 1 / 2;
}

export type FeelKinship = 'sameFeel' | 'otherSwing' | 'patternSwings' | 'patternStraight';

/** `pace` is the pattern's quarter notes to one of the song's: a shuffle at double time swings sixteenths. */
export function feelKinshipOf(
  song: Metered,
  pattern: Metered,
  kinship: MeterKinship,
  pace: number,
): FeelKinship {
  const ofSong = swungSpan(song, kinship) * pace;
  const ofPattern = swungSpan(pattern, kinship);
  if (Math.abs(ofSong - ofPattern) < 1e-6) return 'sameFeel';
  if (ofSong === 0) return 'patternSwings';
  return ofPattern === 0 ? 'patternStraight' : 'otherSwing';
}

/** The other feel counts by its odds against the one that was heard. */
export function feelMatch(kinship: FeelKinship, { feelConfidence = 100 }: SongDescription): number {
  if (kinship === 'sameFeel') return 1;
  if (kinship === 'otherSwing') return OTHER_SWING;
  return Math.min(GRADING.neutralFeel, (100 - feelConfidence) / feelConfidence);
}

export function tempoFit(pedalBpm: number, { bpmMin, bpmMax }: KnownPattern): number {
  return clamp(1 - Math.max(bpmMin - pedalBpm, pedalBpm - bpmMax) / TEMPO_FALLOFF_BPM, 0, 1);
}

/** Out of 100, to one decimal, so that scores which look the same are the ones that tie. */
export function scoreOf(meter: number, groove: number, feel: number, tempo: number): number {
  return Math.round(1000 * (0.35 * meter + 0.25 * groove + 0.2 * feel + 0.2 * tempo)) / 10;
}
