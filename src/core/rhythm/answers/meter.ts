import { SONG_TIME_SIGS, type Meter, type Rhythm } from '@/core/music/rhythm';
import { indexOfMax, percent, sum, weightedMean } from '@/lib/numbers';

import type { WeightedExcerpt } from '../pulse/choose-pulse';
import type { RhythmEstimate } from '../pulse/pulse-model';

type MeterAnswer = Pick<Rhythm, 'meter' | 'timeSig' | 'alternativeTimeSig'>;

export function decideMeter({ timeSigs }: RhythmEstimate): MeterAnswer {
  const [fourFour, threeFour, sixEight, twelveEight] = timeSigs;
  // 6/8 and 12/8 differ only in where the bar line is drawn, so they stand together against 3/4.
  const ternarySig = sixEight + twelveEight > threeFour ? SONG_TIME_SIGS[indexOfMax(timeSigs, 2)] : '3/4';
  return fourFour >= 0.5
    ? { meter: 'binary', timeSig: '4/4', alternativeTimeSig: ternarySig }
    : { meter: 'ternary', timeSig: ternarySig, alternativeTimeSig: '4/4' };
}

export const isCompound = (style: RhythmEstimate): boolean => decideMeter(style).timeSig.endsWith('/8');

/**
 * Asks every excerpt at its own tempo, since a section in another meter often has another tempo too. The
 * excerpts that hear the other meter count against the answer twice: it is wrong for part of the song.
 */
export function meterConfidence(meter: Meter, excerpts: readonly WeightedExcerpt[]): number {
  const chances = excerpts.map(({ readings }) => {
    const binary =
      sum(readings.map(({ chance, style }) => chance * style.timeSigs[0])) /
      sum(readings.map(({ chance }) => chance));
    return meter === 'binary' ? binary : 1 - binary;
  });
  const agreeing = weightedMean(excerpts, (_, i) => Math.min(1, 2 * chances[i]));
  return percent(weightedMean(excerpts, (_, i) => chances[i]) * agreeing);
}
