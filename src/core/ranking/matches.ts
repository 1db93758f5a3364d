import type { KnownPattern } from '@/core/catalog/types';
import { readTimeSig } from '@/core/music/time-signature';

import type { SongDescription } from './types';

/** The points that each match gives when it is 1. */
export const WEIGHTS = { meter: 35, groove: 25, feel: 20, tempo: 20 } as const;
/** Kin meters can play the very same strokes, so they only just give way. In sevens and fives the fills differ too. */
export const METER_MATCH = { sameMeter: 1, tripletKin: 0.98, waltzKin: 0.96, oddKin: 0.9, otherMeter: 0 };

const TEMPO_FALLOFF_BPM = 20;
const OTHER_SWING = 0.35;
const NEARLY_SAME_FEEL = 0.95;

export type MeterKinship = keyof typeof METER_MATCH;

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

/** In quarter notes, the span that is split long-short, or 0. Beside a shuffle, a compound beat is one. */
export function swungSpan({ timeSig, swingUnit }: Metered, kinship: MeterKinship): number {
  const { family, quartersPerBeat } = readTimeSig(timeSig);
  if (family === 'compound' && kinship === 'tripletKin') return quartersPerBeat;
  if (swingUnit === null) return 0;
  return swingUnit === 'eighth' ? 1 : 1 / 2;
}

/** In quarter notes, from one of the pattern's hats to the next. */
export function hatSpan({ groove, hatsPerQuarter }: KnownPattern): number {
  if (groove === 'sixteenth') return 1 / 4;
  return (hatsPerQuarter ?? 2) > 1 ? 1 / 2 : 1;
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

/** The other feel counts by its odds against the one that was heard. A feel that the player states has no other. */
export function feelMatch(
  kinship: FeelKinship,
  song: SongDescription,
  pattern: KnownPattern,
  pace: number,
): number {
  const { feelConfidence = 100 } = song;
  if (kinship === 'sameFeel') return 1;
  if (kinship === 'otherSwing') return OTHER_SWING;
  // Hats that are no closer than the swung pairs never meet a late note.
  const isNeutral = kinship === 'patternStraight' && swungSpan(song, 'sameMeter') * pace <= hatSpan(pattern);
  // Elsewhere the pedal has swung patterns enough, and a straight kick would fall between swung eighths.
  const needsNeutral = song.timeSig === '3/4' || (song.swingUnit === 'sixteenth' && feelConfidence < 100);
  if (isNeutral && needsNeutral) return NEARLY_SAME_FEEL;
  return Math.min(NEARLY_SAME_FEEL, (100 - feelConfidence) / feelConfidence);
}

export function tempoFit(pedalBpm: number, { bpmMin, bpmMax }: KnownPattern): number {
  const outside = pedalBpm < bpmMin ? bpmMin - pedalBpm : pedalBpm - bpmMax;
  if (outside <= 0) return 1;
  return outside < TEMPO_FALLOFF_BPM ? 1 - outside / TEMPO_FALLOFF_BPM : 0;
}
