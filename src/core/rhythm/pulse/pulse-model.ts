import { SWING_UNITS } from '@/core/music/rhythm';
import { SIXTEENTH_HATS } from '@/core/music/rules';
import { mean, sigmoid, softmax } from '@/lib/numbers';

import { loadNetwork, type NetworkWeights } from '../network';

export const SWINGS = ['straight', ...SWING_UNITS] as const;
const HATS_STEEPNESS = 4;

/** Where each answer starts among a pulse network's outputs. */
export const OUTPUT = { score: 0, timeSig: 1, swing: 5, hats: 8, drums: 9, count: 10 };

/** What the music is like, if a candidate is its beat. Lists hold chances, in the order of their names. */
export interface RhythmEstimate {
  readonly timeSigs: readonly number[];
  readonly swings: readonly number[];
  readonly hatsPerQuarter: number;
  readonly drumPresence: number;
}

export function readEstimate(outputs: readonly number[]): RhythmEstimate {
  return {
    timeSigs: softmax(outputs.slice(OUTPUT.timeSig, OUTPUT.swing)),
    swings: softmax(outputs.slice(OUTPUT.swing, OUTPUT.swing + SWINGS.length)),
    hatsPerQuarter: SIXTEENTH_HATS + outputs[OUTPUT.hats],
    drumPresence: sigmoid(outputs[OUTPUT.drums]),
  };
}

export const chanceOfSixteenths = (hatsPerQuarter: number): number =>
  sigmoid(HATS_STEEPNESS * (hatsPerQuarter - SIXTEENTH_HATS));

/** Asks every network and averages their outputs. */
export function judgePulse(
  networks: readonly NetworkWeights[],
  features: readonly number[],
): { score: number; style: RhythmEstimate } {
  const answers = networks.map((network) => loadNetwork(network, { all: 366 }, { all: 10 })(features));
  const outputs = answers[0].map((_, i) => mean(answers.map((answer) => answer[i])));
  return { score: outputs[OUTPUT.score], style: readEstimate(outputs) };
}
