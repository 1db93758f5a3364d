import { mean, sigmoid } from '@/lib/numbers';

import { loadNetwork, type NetworkWeights } from '../network';
import { describeOnsets, findOnsets, mixBands } from './onsets';
import type { Spectrum } from '../signal/spectrum';
import type { Sliced } from '../types';

export const DRUMS = ['kick', 'snare', 'hat'] as const;
export type Drum = (typeof DRUMS)[number];

/** An onset, with the chance that each drum is part of it. */
export type Hit = Readonly<Record<Drum | 'frame' | 'strength', number>>;

const ONSETS_PER_SLICE = 64;

export function* findHits(spectrum: Spectrum, weights: NetworkWeights): Sliced<Hit[]> {
  const describe = describeOnsets(spectrum);
  const network = loadNetwork(weights, { all: 117 }, { all: 3 });
  const hits: Hit[] = [];
  const envelope = mixBands(spectrum.rises);
  const background = mean(envelope);
  for (const frame of findOnsets(envelope)) {
    if (hits.length % ONSETS_PER_SLICE === 0) yield 'drums';
    const [kick, snare, hat] = network(describe(frame)).map(sigmoid);
    hits.push({ frame, strength: Math.max(0, envelope[Math.round(frame)] - background), kick, snare, hat });
  }
  return hits;
}
