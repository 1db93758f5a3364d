import type { Rhythm } from '@/core/music/rhythm';
import { indexOfMax, mean, roundTo, sum } from '@/lib/numbers';

import { measureAccents } from './accents';
import { decideFeel } from './feel';
import { decideGroove } from './groove';
import { decideMeter, isCompound, meterConfidence } from './meter';
import { measureTempo } from './tempo';
import { choosePulse, type ExcerptAtTempo, type WeightedExcerpt } from '../pulse/choose-pulse';
import type { RhythmEstimate } from '../pulse/pulse-model';
import type { Sliced } from '../types';

function blendStyles(passages: readonly ExcerptAtTempo[]): RhythmEstimate {
  const blend = (pick: (style: RhythmEstimate) => number) =>
    sum(passages.map(({ reading, weight }) => weight * pick(reading.style)));
  const { timeSigs, swings } = passages[0].reading.style;
  const drumPresence = blend((style) => style.drumPresence);
  // The hi-hat is counted where the drums play, so that an intro without them does not thin it out.
  const hats = blend((style) => style.hatsPerQuarter * style.drumPresence) / drumPresence;
  return {
    timeSigs: timeSigs.map((_, i) => blend((style) => style.timeSigs[i])),
    swings: swings.map((_, i) => blend((style) => style.swings[i])),
    hatsPerQuarter: roundTo(Math.max(0, hats), 2),
    drumPresence: roundTo(drumPresence, 2),
  };
}

/** Joins what the excerpts say into one answer for the song. */
export function* summarize(excerpts: readonly WeightedExcerpt[]): Sliced<Rhythm | null> {
  const pulse = choosePulse(excerpts);
  if (!pulse) return null;
  const { passages } = pulse;
  const style = blendStyles(passages);
  const tempo = measureTempo(pulse, isCompound(style));
  yield 'groove';
  const meter = decideMeter(style);
  const feel = decideFeel(passages, style);
  yield 'groove';
  const clearest =
    passages[indexOfMax(passages.map(({ weight, reading }) => weight * reading.style.drumPresence))];
  const { envelope } = clearest;
  return {
    ...tempo,
    ...meter,
    meterConfidence: meterConfidence(meter.meter, excerpts),
    ...feel,
    ...decideGroove(style),
    features: {
      onsetStrength: { mean: roundTo(mean(envelope), 2), peak: roundTo(envelope[indexOfMax(envelope)], 2) },
      hatsPerQuarter: style.hatsPerQuarter,
      drumPresence: style.drumPresence,
      ...measureAccents(clearest, { ...meter, ...feel }),
    },
  };
}
