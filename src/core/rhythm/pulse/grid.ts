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

/** The sum of a curve between two positions, where each frame reaches half a frame to either side. */
function sumBetween(curve: Float32Array, frames: number, from: number, to: number): number {
  let total = 0;
  for (let frame = from > 0 ? (from + 0.5) | 0 : 0; frame - 0.5 < to && frame < frames; frame++)
    total +=
      curve[frame] * ((to < frame + 0.5 ? to : frame + 0.5) - (from > frame - 0.5 ? from : frame - 0.5));
  return total;
}

/** A curve's mean in each of a beat's equal steps, beat after beat. The first is centred on the first beat. */
export function sampleByBeat(curve: Float32Array, beats: readonly number[], steps: number): number[] {
  const frames = curve.length;
  const values: number[] = [];
  for (let beat = 1; beat < beats.length; beat++) {
    const width = (beats[beat] - beats[beat - 1]) / steps;
    for (let step = 0; step < steps; step++) {
      const from = beats[beat - 1] + (step - 0.5) * width;
      values.push(sumBetween(curve, frames, from, from + width) / width);
    }
  }
  return values;
}
