import { trackBeats } from './beats';
import type { Hit } from './drum-hits';
import { listen } from './listen';
import type { Network } from './network';
import { softmax } from './numbers';
import { describePulse } from './pulse-features';
import { judgePulse, type Style } from './pulse-model';
import type { Spectrum } from './spectrum';
import { framesPerBeat } from './timebase';
import type { Sliced } from './types';

export interface Weights {
  readonly drums: Network;
  readonly pulses: readonly Network[];
}

/** One way to tap along to an excerpt. */
export interface Reading {
  readonly bpm: number;
  readonly chance: number;
  /** In frames. */
  readonly beats: readonly number[];
  readonly style: Style;
}

export interface HeardExcerpt {
  readonly readings: readonly Reading[];
  /** How strongly the onsets repeat, from 0 to 1. */
  readonly clarity: number;
  readonly hits: readonly Hit[];
  readonly envelope: Float32Array;
  readonly chroma: Float32Array;
}

export function* hearExcerpt(spectrum: Spectrum, weights: Weights): Sliced<HeardExcerpt> {
  const listening = yield* listen(spectrum, weights.drums);
  const judged = [];
  for (const candidate of listening.candidates) {
    yield 'tempo';
    const beats = trackBeats(listening.beatStrength, framesPerBeat(candidate.bpm));
    judged.push({
      bpm: candidate.bpm,
      beats,
      ...judgePulse(weights.pulses, describePulse(listening, candidate, beats)),
    });
  }
  const chances = softmax(judged.map(({ score }) => score));
  return {
    readings: judged.map(({ bpm, beats, style }, i) => ({ bpm, beats, style, chance: chances[i] })),
    clarity: listening.bestSalience,
    hits: listening.hits,
    envelope: listening.curves.all,
    chroma: spectrum.chroma,
  };
}
