import type { Passage } from './choose-pulse';
import type { Hit } from './drum-hits';

export interface PlacedHit extends Hit {
  /** Counted in beats from the passage's first. */
  readonly position: number;
}

export function placeHits({ hits, reading: { beats } }: Passage): PlacedHit[] {
  let beat = 0;
  return hits
    .filter(({ frame }) => frame >= beats[0] && frame < beats[beats.length - 1])
    .map((hit) => {
      while (beats[beat + 1] <= hit.frame) beat++;
      return { ...hit, position: beat + (hit.frame - beats[beat]) / (beats[beat + 1] - beats[beat]) };
    });
}
