import { sigmoid } from '@/lib/numbers';

import { measureCues } from './excerpt-cues';
import type { PulseNetworks } from './networks';
import { beatChances, OUTPUT_AT, readEstimate, type RhythmEstimate } from './rhythm-estimate';
import { TEMPO_INPUTS, trackCandidate, type TrackedCandidate } from './tempo-inputs';
import { measureInputs } from '../network';
import type { Spectrum } from '../signal/spectrum';
import type { Sliced } from '../types';

/** Under this chance of being music, an excerpt is taken for noise, hum or a crowd. */
const LEAST_MUSIC_CHANCE = 0.5;

/** One way to tap along to an excerpt. */
export interface TempoHypothesis extends TrackedCandidate {
  readonly chance: number;
  readonly estimate: RhythmEstimate;
}

/** Judges each tempo that an excerpt could have. Gives none where it holds no music. */
export function* hearExcerpt(spectrum: Spectrum, networks: PulseNetworks): Sliced<TempoHypothesis[]> {
  const cues = yield* measureCues(spectrum, networks.onsets);
  const judged = [];
  for (const candidate of cues.candidates) {
    yield 'beats';
    const tracked = trackCandidate(cues, candidate);
    const outputs = networks.tempo(measureInputs(TEMPO_INPUTS, tracked));
    // The first candidate is the one that repeats best, and it speaks for the excerpt.
    if (judged.length === 0 && sigmoid(outputs[OUTPUT_AT.music]) < LEAST_MUSIC_CHANCE) return [];
    judged.push({ tracked, outputs });
  }
  const chances = beatChances(judged.map(({ outputs }) => outputs[OUTPUT_AT.beat]));
  return judged.map(({ tracked, outputs }, i) => ({
    ...tracked,
    chance: chances[i],
    estimate: readEstimate(outputs),
  }));
}
