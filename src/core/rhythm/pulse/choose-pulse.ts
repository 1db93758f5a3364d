import { MIN_BPM } from '@/core/music/rules';
import { indexOfMax, sum, weightedMean } from '@/lib/numbers';

import type { HeardExcerpt, TempoHypothesis } from './hear-excerpt';
import { isSameTempo } from './pulse-candidates';
import { isCompound } from '../answers/meter';

/** A song played at 60 may measure a hair under it. */
export const SLOWEST_BEAT_BPM = MIN_BPM - 0.5;
const PREFERRED = { low: 80, high: 160, margin: 0.1 };
/** Wide enough for the excerpts of a drifting take to agree. */
const DRIFT_TOLERANCE = 1.08;

/** An excerpt, and its share of the say. */
export interface WeightedExcerpt extends HeardExcerpt {
  readonly weight: number;
}

/** An excerpt as tapped at the chosen tempo. */
export interface ExcerptAtTempo extends WeightedExcerpt {
  readonly reading: TempoHypothesis;
}

export interface Pulse {
  /** The excerpts that agree with the choice. Their weights sum to 1. */
  readonly passages: readonly ExcerptAtTempo[];
  readonly chance: number;
  /** The runner-up's tempo over the chosen one. */
  readonly alternativeRatio: number | null;
}

/** A simple meter under 60 BPM is counted at twice its tempo. */
function withinRange(readings: readonly TempoHypothesis[]): TempoHypothesis[] {
  const tooSlow = readings.filter(({ bpm, style }) => bpm < SLOWEST_BEAT_BPM && !isCompound(style));
  return readings
    .filter((reading) => !tooSlow.includes(reading))
    .map((reading) => {
      const halves = tooSlow.filter(({ bpm }) => isSameTempo(2 * bpm, reading.bpm));
      return { ...reading, chance: reading.chance + sum(halves.map(({ chance }) => chance)) };
    });
}

function likeliestNear(readings: readonly TempoHypothesis[], bpm: number): TempoHypothesis | undefined {
  const near = readings.filter((reading) => isSameTempo(reading.bpm, bpm, DRIFT_TOLERANCE));
  return near[indexOfMax(near.map(({ chance }) => chance))];
}

interface Option {
  readonly bpm: number;
  readonly chance: number;
}

/** Between two octaves of nearly equal confidence, the one from 80 to 160 BPM wins. */
export function preferModerateOctave(best: Option, options: readonly Option[]): Option {
  const isModerate = ({ bpm }: Option) => bpm >= PREFERRED.low && bpm <= PREFERRED.high;
  const isRival = ({ bpm, chance }: Option) =>
    best.chance - chance < PREFERRED.margin &&
    (isSameTempo(bpm, 2 * best.bpm) || isSameTempo(2 * bpm, best.bpm));
  return isModerate(best) ? best : (options.find((option) => isModerate(option) && isRival(option)) ?? best);
}

/** Lets the excerpts vote on the tempo. */
export function choosePulse(excerpts: readonly WeightedExcerpt[]): Pulse | null {
  const voters = excerpts.map((excerpt) => ({ ...excerpt, readings: withinRange(excerpt.readings) }));
  const options = voters
    .flatMap(({ readings }) => readings)
    .sort((a, b) => b.chance - a.chance)
    .map(({ bpm }) => ({
      bpm,
      chance: weightedMean(voters, ({ readings }) => likeliestNear(readings, bpm)?.chance ?? 0),
    }))
    .sort((a, b) => b.chance - a.chance);
  if (options.length === 0) return null;
  const chosen = preferModerateOctave(options[0], options);
  const runnerUp = options.find(({ bpm }) => !isSameTempo(bpm, chosen.bpm, DRIFT_TOLERANCE));
  const agreeing = voters.flatMap((voter) => {
    const reading = likeliestNear(voter.readings, chosen.bpm);
    // An excerpt that leans to another tempo still has a say on the meter, but less.
    return reading ? [{ ...voter, reading, weight: voter.weight * Math.sqrt(reading.chance + 1e-6) }] : [];
  });
  const agreeingWeight = sum(agreeing.map(({ weight }) => weight));
  return {
    passages: agreeing.map((passage) => ({ ...passage, weight: passage.weight / agreeingWeight })),
    chance: chosen.chance,
    alternativeRatio: runnerUp ? runnerUp.bpm / chosen.bpm : null,
  };
}
