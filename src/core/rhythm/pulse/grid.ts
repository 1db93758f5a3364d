import { valueAt, zeros } from '@/lib/numbers';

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

/** A curve's mean in each of a beat's equal steps, beat after beat. The first is centred on the first beat. */
export function sampleByBeat(curve: Float32Array, beats: readonly number[], steps: number): number[] {
  const totals = zeros(curve.length + 2);
  for (let frame = 0; frame <= curve.length; frame++) totals[frame + 1] = totals[frame] + (curve[frame] ?? 0);
  const totalUpTo = (frame: number) => valueAt(totals, frame > -0.5 ? frame + 0.5 : 0);
  const values: number[] = [];
  for (let beat = 1; beat < beats.length; beat++) {
    const width = (beats[beat] - beats[beat - 1]) / steps;
    let before = totalUpTo(beats[beat - 1] - width / 2);
    for (let step = 0; step < steps; step++) {
      const after = totalUpTo(beats[beat - 1] + (step + 0.5) * width);
      values.push((after - before) / width);
      before = after;
    }
  }
  return values;
}
