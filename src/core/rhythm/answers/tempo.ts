import type { Rhythm } from '@/core/music/rhythm';
import { MAX_BPM, MIN_BPM } from '@/core/music/rules';
import { clamp, mean, percent, quantile, roundTo, sum, weightedMean } from '@/lib/numbers';

import { SLOWEST_BEAT_BPM, type ExcerptAtTempo, type Pulse } from '../pulse/choose-pulse';
import { strengthAround } from '../pulse/pulse-features';
import { bpmOfPeriod } from '../signal/timebase';

const BEATS_PER_STRETCH = 12;
const QUARTERS_PER_DOTTED_QUARTER = 1.5;
/** A band that stays within this sounds steady. */
const STEADY_SPREAD = 1.03;
/** Stretches further than this from the median are slips of the beat tracker, or another section. */
const OUTLIER_SPREAD = 0.02;

type Tempo = Pick<Rhythm, 'bpm' | 'beatUnit' | 'bpmConfidence' | 'alternativeBpm' | 'tempoDrift'>;

/** The tempo of every run of twelve beats, weighed by how many of them are really played. */
function stretchesOf({ reading: { beats }, envelope, weight }: ExcerptAtTempo) {
  const audible = 5 * mean(envelope);
  const played = beats.map((beat) => Number(strengthAround(envelope, beat) > audible));
  const span = Math.min(BEATS_PER_STRETCH, beats.length - 1);
  return beats.slice(span).map((beat, first) => ({
    bpm: bpmOfPeriod((beat - beats[first]) / span),
    weight: weight * (0.01 + sum(played, first, first + span + 1) / (span + 1)) ** 4,
  }));
}

export function measureTempo({ passages, chance, alternativeRatio }: Pulse, compound: boolean): Tempo {
  const stretches = passages.flatMap(stretchesOf);
  const tempoAt = (share: number) =>
    quantile(
      stretches.map(({ bpm }) => bpm),
      share,
      stretches.map(({ weight }) => weight),
    );
  const median = tempoAt(0.5);
  const usual = stretches.filter(({ bpm }) => Math.abs(bpm / median - 1) < OUTLIER_SPREAD);
  const beatBpm = weightedMean(usual, ({ bpm }) => bpm);

  const inQuarters = compound && beatBpm < SLOWEST_BEAT_BPM;
  const shown = (bpm: number) => roundTo(bpm * (inQuarters ? QUARTERS_PER_DOTTED_QUARTER : 1), 1);
  const alternativeBpm = shown(beatBpm * (alternativeRatio ?? 0));
  const [slowest, fastest] = [tempoAt(0.1), tempoAt(0.9)];
  return {
    bpm: clamp(shown(beatBpm), MIN_BPM, MAX_BPM),
    beatUnit: compound && !inQuarters ? 'dottedQuarter' : 'quarter',
    bpmConfidence: percent(chance),
    alternativeBpm: alternativeBpm >= MIN_BPM && alternativeBpm <= MAX_BPM ? alternativeBpm : null,
    tempoDrift: fastest / slowest > STEADY_SPREAD ? { minBpm: shown(slowest), maxBpm: shown(fastest) } : null,
  };
}
