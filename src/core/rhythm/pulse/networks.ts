import { mean } from '@/lib/numbers';

import { PULSE_OUTPUTS } from './rhythm-estimate';
import { RHYTHM_INPUTS } from './rhythm-inputs';
import { TEMPO_INPUTS } from './tempo-inputs';
import { layoutOf, loadNetwork, type Layout, type Network, type NetworkWeights } from '../network';
import { ONSET_OUTPUTS } from '../onsets/drum-hits';
import { ONSET_INPUTS } from '../onsets/onsets';
import type { Sliced } from '../types';

/** A list holds networks that were fitted from different seeds. */
export interface PulseWeights {
  readonly onsets: NetworkWeights;
  readonly tempo: readonly NetworkWeights[];
  readonly rhythm: readonly NetworkWeights[];
}

export type PulseNetworks = Readonly<Record<keyof PulseWeights, Network>>;

export const loadOnsetNetwork = (weights: NetworkWeights): Network =>
  loadNetwork(weights, layoutOf(ONSET_INPUTS), ONSET_OUTPUTS);

function* loadAverage(members: readonly NetworkWeights[], inputs: Layout): Sliced<Network> {
  const networks: Network[] = [];
  for (const weights of members) {
    yield 'drums';
    const network = loadNetwork(weights, inputs, PULSE_OUTPUTS);
    // A network's first use compiles it, which on Hermes needs a slice of its own.
    network(weights.centre);
    networks.push(network);
  }
  return (features) => {
    const answers = networks.map((network) => network(features));
    return answers[0].map((_, i) => mean(answers.map((answer) => answer[i])));
  };
}

export function* loadPulseNetworks({ onsets, tempo, rhythm }: PulseWeights): Sliced<PulseNetworks> {
  return {
    onsets: loadOnsetNetwork(onsets),
    tempo: yield* loadAverage(tempo, layoutOf(TEMPO_INPUTS)),
    rhythm: yield* loadAverage(rhythm, layoutOf(RHYTHM_INPUTS)),
  };
}
