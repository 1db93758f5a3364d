import { zeros } from '@/lib/numbers';

import type { Hit } from '../onsets/drum-hits';

export interface PlacedHit {
  readonly hit: Hit;
  /** Counted in beats from the first. */
  readonly position: number;
}

export function placeHits(hits: readonly Hit[], beats: readonly number[]): PlacedHit[] {
  let beat = 0;
  return hits
    .filter(({ frame }) => frame >= beats[0] && frame < beats[beats.length - 1])
    .map((hit) => {
      while (beats[beat + 1] <= hit.frame) beat++;
      return { hit, position: beat + (hit.frame - beats[beat]) / (beats[beat + 1] - beats[beat]) };
    });
}

/** Sums the hits' weights at equal steps of a cycle that is `beats` long. The first step is its start. */
export function foldHits(
  placed: readonly PlacedHit[],
  beats: number,
  steps: number,
  weigh: (hit: Hit) => number,
): number[] {
  const profile = zeros(steps);
  for (const { hit, position } of placed) {
    const at = (position / beats) * steps;
    const step = Math.floor(at);
    const weight = weigh(hit);
    profile[step % steps] += weight * (step + 1 - at);
    profile[(step + 1) % steps] += weight * (at - step);
  }
  return profile;
}
