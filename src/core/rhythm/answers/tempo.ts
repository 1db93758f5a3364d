import type { DriftDirection, Rhythm, SongTimeSig } from '@/core/music/rhythm';
import { MAX_BPM, MIN_BPM } from '@/core/music/rules';
import { isCompound, QUARTERS_PER_DOTTED_QUARTER } from '@/core/music/time-signature';
import { clamp, quantile, roundTo, sum, weightedMean } from '@/lib/numbers';

import { strengthAround } from '../pulse/beats';
import { SLOWEST_BEAT_BPM, type ExcerptAtTempo } from '../pulse/choose-pulse';
import { bpmOfPeriod } from '../signal/timebase';

/** Three bars or so: one late beat hardly moves their tempo, and a drift still shows. */
const BEATS_PER_STRETCH = 12;
/** A band that stays within this sounds steady. */
const STEADY_SPREAD = 1.03;
/** Stretches further than this from the median are slips of the beat tracker, or another section. */
const OUTLIER_SPREAD = 0.02;
/** A beat is played where its five frames hold more than five usual ones. */
const AUDIBLE_BEAT = 5;
/** A drift has a direction where the song's ends differ by this share of its whole range. */
const ONE_WAY_SHARE = 0.5;

interface Stretch {
  readonly bpm: number;
  readonly weight: number;
}

/** In tapped beats a minute. */
export interface MeasuredTempo {
  readonly beatBpm: number;
  readonly drift: { slowest: number; fastest: number; direction: DriftDirection } | null;
}

/** The tempo of every run of twelve beats, weighed by how many of them are really played. */
function stretchesOf({ beats, cues, weight }: ExcerptAtTempo): Stretch[] {
  const played = beats.map((beat) =>
    Number(strengthAround(cues.curves.all, beat) > AUDIBLE_BEAT * cues.means.all),
  );
  const span = Math.min(BEATS_PER_STRETCH, beats.length - 1);
  return beats.slice(span).map((beat, first) => ({
    bpm: bpmOfPeriod((beat - beats[first]) / span),
    weight: weight * (0.01 + sum(played, first, first + span + 1) / (span + 1)) ** 4,
  }));
}

const tempoAt = (stretches: readonly Stretch[], share: number) =>
  quantile(
    stretches.map(({ bpm }) => bpm),
    share,
    stretches.map(({ weight }) => weight),
  );

function measureDrift(stretches: readonly Stretch[]): MeasuredTempo['drift'] {
  const [slowest, fastest] = [tempoAt(stretches, 0.1), tempoAt(stretches, 0.9)];
  if (fastest / slowest <= STEADY_SPREAD) return null;
  const third = Math.ceil(stretches.length / 3);
  const change = tempoAt(stretches.slice(-third), 0.5) - tempoAt(stretches.slice(0, third), 0.5);
  const isOneWay = Math.abs(change) >= ONE_WAY_SHARE * (fastest - slowest);
  return { slowest, fastest, direction: isOneWay ? (change > 0 ? 'faster' : 'slower') : 'varies' };
}

export function measureTempo(excerpts: readonly ExcerptAtTempo[]): MeasuredTempo {
  const stretches = excerpts.flatMap(stretchesOf);
  const median = tempoAt(stretches, 0.5);
  const usual = stretches.filter(({ bpm }) => Math.abs(bpm / median - 1) < OUTLIER_SPREAD);
  return { beatBpm: weightedMean(usual, ({ bpm }) => bpm), drift: measureDrift(stretches) };
}

/** A compound meter is counted in dotted quarters, or in quarters where that would be under 60. */
function countingOf(beatBpm: number, timeSig: SongTimeSig) {
  const inQuarters = isCompound(timeSig) && beatBpm < SLOWEST_BEAT_BPM;
  return {
    beatUnit: isCompound(timeSig) && !inQuarters ? 'dottedQuarter' : 'quarter',
    count: (bpm: number) => roundTo(bpm * (inQuarters ? QUARTERS_PER_DOTTED_QUARTER : 1), 1),
  } as const;
}

export function showTempo(
  { beatBpm, drift }: MeasuredTempo,
  timeSig: SongTimeSig,
): Pick<Rhythm, 'bpm' | 'beatUnit' | 'tempoDrift'> {
  const { beatUnit, count } = countingOf(beatBpm, timeSig);
  return {
    bpm: clamp(count(beatBpm), MIN_BPM, MAX_BPM),
    beatUnit,
    tempoDrift: drift && {
      minBpm: count(drift.slowest),
      maxBpm: count(drift.fastest),
      direction: drift.direction,
    },
  };
}

export function offerAlternative(
  beatBpm: number,
  timeSig: SongTimeSig,
): NonNullable<Rhythm['alternative']> | null {
  const { beatUnit, count } = countingOf(beatBpm, timeSig);
  const bpm = count(beatBpm);
  return bpm >= MIN_BPM && bpm <= MAX_BPM ? { bpm, beatUnit, timeSig } : null;
}
