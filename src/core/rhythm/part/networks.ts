import { STROKE_INPUTS, STROKE_OUTPUTS } from './hear-strokes';
import { PART_INPUTS, PART_OUTPUTS } from './use-repeats';
import { PLACE_INPUTS } from '../bars/bar-cues';
import { PLACE_OUTPUTS } from '../bars/bar-lines';
import { layoutOf, loadNetwork, type Network, type NetworkWeights } from '../network';

/** In the order in which they hear a song. Each is fitted on what the ones before it say. */
export const PART_LAYOUTS = {
  strokes: { inputs: layoutOf(STROKE_INPUTS), outputs: STROKE_OUTPUTS },
  places: { inputs: layoutOf(PLACE_INPUTS), outputs: PLACE_OUTPUTS },
  part: { inputs: layoutOf(PART_INPUTS), outputs: PART_OUTPUTS },
};

export type PartNetworkName = keyof typeof PART_LAYOUTS;
export type PartWeights = Readonly<Record<PartNetworkName, NetworkWeights>>;

export const loadPartNetwork = (name: PartNetworkName, weights: NetworkWeights): Network =>
  loadNetwork(weights, PART_LAYOUTS[name].inputs, PART_LAYOUTS[name].outputs);

export type PartNetworks = Readonly<Record<PartNetworkName, Network>>;

export const loadPartNetworks = (weights: PartWeights): PartNetworks => ({
  strokes: loadPartNetwork('strokes', weights.strokes),
  places: loadPartNetwork('places', weights.places),
  part: loadPartNetwork('part', weights.part),
});
