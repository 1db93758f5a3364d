import { rms, softmax } from '@/lib/numbers';

import { listen, type ExcerptCues } from './excerpt-cues';
import type { NetworkWeights } from '../network';
import { trackBeats } from './beats';
import { describePulse } from './pulse-features';
import { judgePulse, type RhythmEstimate } from './pulse-model';
import type { Hit } from '../onsets/drum-hits';
import type { Spectrum } from '../signal/spectrum';
import { framesPerBeat, FRAMES_PER_SEC } from '../signal/timebase';
import type { Sliced } from '../types';

/** A held tone or chord ripples under this. */
const FAINTEST_ONSETS = 0.6;
/** Noise stays under the first, and unmeasured playing under the second. */
const CHANCE_PULSE = 0.26;
const CERTAIN_PULSE = 0.8;

export interface Weights {
  readonly drums: NetworkWeights;
  readonly pulses: readonly NetworkWeights[];
}

/** One way to tap along to an excerpt. */
export interface TempoHypothesis {
  readonly bpm: number;
  readonly chance: number;
  /** In frames. */
  readonly beats: readonly number[];
  readonly style: RhythmEstimate;
}

export interface HeardExcerpt {
  readonly readings: readonly TempoHypothesis[];
  /** How strongly the onsets repeat, from 0 to 1. */
  readonly clarity: number;
  readonly hits: readonly Hit[];
  readonly envelope: Float32Array;
  readonly spectrum: Spectrum;
}

/** How sure it is, from 0 to 1, that there is a pulse at all. */
function pulseEvidence({ curves, bestSalience }: ExcerptCues): number {
  if (rms(curves.all) < FAINTEST_ONSETS) return 0;
  // Chance correlations shrink with the square root of the length.
  const aboveChance = bestSalience * Math.sqrt(curves.all.length / FRAMES_PER_SEC);
  return aboveChance < CHANCE_PULSE ? 0 : Math.min(1, aboveChance / CERTAIN_PULSE);
}

/** Gives null for an excerpt with no pulse. */
export function* hearExcerpt(spectrum: Spectrum, weights: Weights): Sliced<HeardExcerpt | null> {
  const listening = yield* listen(spectrum, weights.drums);
  const evidence = pulseEvidence(listening);
  if (evidence === 0) return null;
  const judged = [];
  for (const candidate of listening.candidates) {
    yield 'beats';
    const beats = trackBeats(listening.beatStrength, framesPerBeat(candidate.bpm));
    judged.push({
      bpm: candidate.bpm,
      beats,
      ...judgePulse(weights.pulses, describePulse(listening, candidate, beats)),
    });
  }
  const chances = softmax(judged.map(({ score }) => score));
  return {
    readings: judged.map(({ bpm, beats, style }, i) => ({
      bpm,
      beats,
      style,
      chance: evidence * chances[i],
    })),
    clarity: listening.bestSalience,
    hits: listening.hits,
    envelope: listening.curves.all,
    spectrum,
  };
}
