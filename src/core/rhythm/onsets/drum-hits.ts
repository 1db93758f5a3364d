import { sigmoid } from '@/lib/numbers';

import { measureInputs, type Network } from '../network';
import { findOnsets, mixBands, ONSET_INPUTS, type Backdrop } from './onsets';
import { meanOf } from '../signal/curve';
import { inSlices } from '../sliced';
import type { Sliced } from '../types';

export const DRUMS = ['kick', 'snare', 'hat'] as const;
export type Drum = (typeof DRUMS)[number];

export const ONSET_OUTPUTS = { kick: 1, snare: 1, hat: 1 };

/** An onset, with the chance that each drum is part of it. */
export type Hit = Readonly<Record<Drum | 'frame' | 'strength', number>>;

export function* findHits(backdrop: Backdrop, network: Network): Sliced<Hit[]> {
  const envelope = mixBands(backdrop.rises);
  const background = meanOf(envelope);
  const onsets = findOnsets(envelope);
  return yield* inSlices('drums', onsets.length, (onset) => {
    const frame = Math.round(onsets[onset]);
    const [kick, snare, hat] = network(measureInputs(ONSET_INPUTS, { backdrop, frame })).map(sigmoid);
    return { frame: onsets[onset], strength: Math.max(0, envelope[frame] - background), kick, snare, hat };
  });
}
