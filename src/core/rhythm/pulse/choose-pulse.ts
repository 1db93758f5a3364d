import { MIN_BPM } from '@/core/music/rules';
import { isCompound } from '@/core/music/time-signature';
import { indexOfMax, sum, weightedMean } from '@/lib/numbers';

import type { TempoHypothesis } from './hear-excerpt';
import { isSameTempo } from './pulse-candidates';
import { likeliestTimeSig } from '../answers/meter';

/** A song played at 60 may measure a hair under it. */
export const SLOWEST_BEAT_BPM = MIN_BPM - 0.5;
/** The specification's rule for octaves. */
const PREFERRED = { low: 80, high: 160, margin: 0.1 };
/** Wide enough for the excerpts of a drifting take to agree. */
const DRIFT_TOLERANCE = 1.08;

/** An excerpt's tempos, and its share of the say. */
export interface WeightedExcerpt {
  readonly hypotheses: readonly TempoHypothesis[];
  readonly weight: number;
}

/** An excerpt as tapped at one tempo. */
export interface ExcerptAtTempo extends TempoHypothesis {
  readonly weight: number;
}

export interface TempoOption {
  readonly bpm: number;
  readonly chance: number;
}

export interface Pulse extends TempoOption {
  /** The excerpts that can be tapped at this tempo, in the song's order. Their weights sum to 1. */
  readonly excerpts: readonly ExcerptAtTempo[];
}

/** A simple meter under 60 BPM is counted at twice its tempo. */
function withinRange(hypotheses: readonly TempoHypothesis[]): TempoHypothesis[] {
  const tooSlow = hypotheses.filter(
    ({ bpm, estimate }) => bpm < SLOWEST_BEAT_BPM && !isCompound(likeliestTimeSig(estimate)),
  );
  return hypotheses
    .filter((hypothesis) => !tooSlow.includes(hypothesis))
    .map((hypothesis) => {
      const halves = tooSlow.filter(({ bpm }) => isSameTempo(2 * bpm, hypothesis.bpm));
      return { ...hypothesis, chance: hypothesis.chance + sum(halves.map(({ chance }) => chance)) };
    });
}

function likeliestNear(hypotheses: readonly TempoHypothesis[], bpm: number): TempoHypothesis | undefined {
  const near = hypotheses.filter((hypothesis) => isSameTempo(hypothesis.bpm, bpm, DRIFT_TOLERANCE));
  return near[indexOfMax(near.map(({ chance }) => chance))];
}

/** Between two octaves of nearly equal confidence, the one from 80 to 160 BPM wins. */
export function preferModerateOctave(best: TempoOption, options: readonly TempoOption[]): TempoOption {
  const isModerate = ({ bpm }: TempoOption) => bpm >= PREFERRED.low && bpm <= PREFERRED.high;
  const isRival = ({ bpm, chance }: TempoOption) =>
    best.chance - chance < PREFERRED.margin &&
    (isSameTempo(bpm, 2 * best.bpm) || isSameTempo(2 * bpm, best.bpm));
  return isModerate(best) ? best : (options.find((option) => isModerate(option) && isRival(option)) ?? best);
}

function tapAt(option: TempoOption, excerpts: readonly WeightedExcerpt[]): Pulse {
  const agreeing = excerpts.flatMap(({ hypotheses, weight }) => {
    const hypothesis = likeliestNear(hypotheses, option.bpm);
    // An excerpt that leans to another tempo still has a say on the meter, but less.
    return hypothesis ? [{ ...hypothesis, weight: weight * Math.sqrt(hypothesis.chance + 1e-6) }] : [];
  });
  const total = sum(agreeing.map(({ weight }) => weight));
  return { ...option, excerpts: agreeing.map((excerpt) => ({ ...excerpt, weight: excerpt.weight / total })) };
}

/** Lets the excerpts vote on the tempo. */
export function choosePulse(heard: readonly WeightedExcerpt[]): { chosen: Pulse; runnerUp?: Pulse } | null {
  const excerpts = heard.map(({ hypotheses, weight }) => ({ hypotheses: withinRange(hypotheses), weight }));
  const options = excerpts
    .flatMap(({ hypotheses }) => hypotheses)
    .sort((a, b) => b.chance - a.chance)
    .map(({ bpm }) => ({
      bpm,
      chance: weightedMean(excerpts, ({ hypotheses }) => likeliestNear(hypotheses, bpm)?.chance ?? 0),
    }))
    .sort((a, b) => b.chance - a.chance);
  if (options.length === 0) return null;
  const chosen = preferModerateOctave(options[0], options);
  const runnerUp = options.find(({ bpm }) => !isSameTempo(bpm, chosen.bpm, DRIFT_TOLERANCE));
  return { chosen: tapAt(chosen, excerpts), runnerUp: runnerUp && tapAt(runnerUp, excerpts) };
}
