import { mean, sigmoid } from '@/lib/numbers';

import { measureInputs, type Network } from '../network';
import { findOnsets, mixBands, ONSET_INPUTS, type Backdrop } from './onsets';
import type { Sliced } from '../types';

export const DRUMS = ['kick', 'snare', 'hat'] as const;
export type Drum = (typeof DRUMS)[number];

export const ONSET_OUTPUTS = { kick: 1, snare: 1, hat: 1 };

/** An onset, with the chance that each drum is part of it. */
export type Hit = Readonly<Record<Drum | 'frame' | 'strength', number>>;

/** About 12 ms on Hermes. */
const ONSETS_PER_SLICE = 64;

export function* findHits(backdrop: Backdrop, network: Network): Sliced<Hit[]> {
  const hits: Hit[] = [];
  const envelope = mixBands(backdrop.rises);
  const background = mean(envelope);
  for (const onset of findOnsets(envelope)) {
    if (hits.length % ONSETS_PER_SLICE === 0) yield 'drums';
    const frame = Math.round(onset);
    const [kick, snare, hat] = network(measureInputs(ONSET_INPUTS, { backdrop, frame })).map(sigmoid);
    hits.push({ frame: onset, strength: Math.max(0, envelope[frame] - background), kick, snare, hat });
  }
  return hits;
}
