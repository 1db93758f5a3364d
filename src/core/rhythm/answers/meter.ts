import { SONG_TIME_SIGS, type Rhythm, type SongTimeSig } from '@/core/music/rhythm';
import { meterOf, readTimeSig } from '@/core/music/time-signature';
import { indexOfMax, percent, sum, weightedMean } from '@/lib/numbers';

import type { ExcerptAtTempo, WeightedExcerpt } from '../pulse/choose-pulse';
import { SWINGS, type RhythmEstimate } from '../pulse/rhythm-estimate';

/** Fives and sevens are rare, and the worst advice for a song in 4/4, so they must beat all the rest together. */
const LEAST_ODD_CHANCE = 0.5;

/** Ternary wins with this share of 4/4's chance: the networks miss far more ternary songs than they invent. */
const TERNARY_HANDICAP = 0.6;

/** A long-short beat is a shuffle unless its three notes are plainly even, so 6/8 and 12/8 count this much there. */
const LONG_SHORT_COMPOUND = 1 / 3;

type TimeSigChances = Pick<RhythmEstimate, 'timeSigs' | 'swings'>;

const inFamily = (family: string) =>
  SONG_TIME_SIGS.filter((timeSig) => readTimeSig(timeSig).family === family);
const [ODD, COMPOUND] = [inFamily('odd'), inFamily('compound')];
const TERNARY = SONG_TIME_SIGS.filter((timeSig) => meterOf(timeSig) === 'ternary');

function chanceOf({ timeSigs, swings }: TimeSigChances, some: readonly SongTimeSig[]): number {
  const longShort = swings[SWINGS.indexOf('eighth')];
  const weight = 1 - longShort + longShort * LONG_SHORT_COMPOUND;
  const weighed = (timeSig: SongTimeSig) =>
    timeSigs[SONG_TIME_SIGS.indexOf(timeSig)] * (COMPOUND.includes(timeSig) ? weight : 1);
  return sum(some.map(weighed)) / sum(SONG_TIME_SIGS.map(weighed));
}

const likeliestOf = (estimate: TimeSigChances, some: readonly SongTimeSig[]) =>
  some[indexOfMax(some.map((timeSig) => chanceOf(estimate, [timeSig])))];

export const compoundChance = (estimate: TimeSigChances): number => chanceOf(estimate, COMPOUND);

/** 6/8 and 12/8 differ only in where the bar line is drawn, so they stand together against 3/4. */
const likeliestTernary = (estimate: TimeSigChances) =>
  compoundChance(estimate) > chanceOf(estimate, ['3/4']) ? likeliestOf(estimate, COMPOUND) : '3/4';

export function likeliestTimeSig(estimate: TimeSigChances): SongTimeSig {
  if (chanceOf(estimate, ODD) > LEAST_ODD_CHANCE) return likeliestOf(estimate, ODD);
  return chanceOf(estimate, TERNARY) > TERNARY_HANDICAP * chanceOf(estimate, ['4/4'])
    ? likeliestTernary(estimate)
    : '4/4';
}

export function decideMeter(
  estimate: TimeSigChances,
): Pick<Rhythm, 'meter' | 'timeSig' | 'alternativeTimeSig'> {
  const timeSig = likeliestTimeSig(estimate);
  return {
    meter: meterOf(timeSig),
    timeSig,
    alternativeTimeSig: timeSig === '4/4' ? likeliestTernary(estimate) : '4/4',
  };
}

/**
 * Asks every excerpt at its own tempo, since a section in another meter often has another tempo too. The
 * excerpts that hear another meter count against the answer twice: it is wrong for part of the song.
 */
export function meterConfidence(
  timeSig: SongTimeSig,
  heard: readonly WeightedExcerpt[],
  judgedClosely: readonly ExcerptAtTempo[],
): number {
  const alike = TERNARY.includes(timeSig) ? TERNARY : [timeSig];
  const chances = heard.map(({ hypotheses }) =>
    weightedMean(
      hypotheses.map((hypothesis) => ({ ...hypothesis, weight: hypothesis.chance })),
      ({ beats, estimate }) =>
        chanceOf(judgedClosely.find((each) => each.beats === beats)?.estimate ?? estimate, alike),
    ),
  );
  const agreeing = weightedMean(heard, (_, i) => Math.min(1, 2 * chances[i]));
  return percent(weightedMean(heard, (_, i) => chances[i]) * agreeing);
}
