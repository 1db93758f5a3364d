import { indexOfMax, zeros } from '@/lib/numbers';

import type { BarGrid } from './bar-grid';
import { offsetsOf } from '../network';
import { inSlices } from '../part/in-slices';
import { upTo, type Table } from '../part/table';
import type { Sliced } from '../types';

/** Scores for what a step is in its bar. `middle` is the third beat of four. */
export const PLACE_OUTPUTS = { first: 1, middle: 1, beat: 1, offbeat: 1, between: 1 };
export const PLACE = offsetsOf(PLACE_OUTPUTS);

/** What it costs, in log odds, to lose count: a bar cut short, or the beat tracker slipping. About eight clear bars. */
const JUMP_COST = 70;

export function kindOfPlace(place: number, { places, stepsPerBar, offbeat }: BarGrid): number {
  if (place === 0) return PLACE.first;
  if (place % places.length === 0)
    return 2 * place === stepsPerBar && stepsPerBar === 4 * places.length ? PLACE.middle : PLACE.beat;
  return place % places.length === offbeat ? PLACE.offbeat : PLACE.between;
}

/** Each step's place in its bar, from 0: the likeliest count through the whole song (Viterbi 1967). */
export function* countSteps(scores: Table, grid: BarGrid): Sliced<number[]> {
  const { stepsPerBar } = grid;
  const kinds = upTo(stepsPerBar).map((place) => kindOfPlace(place, grid));
  const jumped = new Uint8Array(scores.length * stepsPerBar);
  // Counts are kept by their place at step 0, so that going on by a step moves nothing.
  const totals = zeros(stepsPerBar);
  const leaders = yield* inSlices('bars', scores.length, (step) => {
    const leader = indexOfMax(totals);
    const afterJump = totals[leader] - JUMP_COST;
    const row = scores[step];
    for (let count = 0; count < stepsPerBar; count++) {
      if (totals[count] < afterJump) {
        totals[count] = afterJump;
        jumped[step * stepsPerBar + count] = 1;
      }
      totals[count] += row[kinds[(count + step) % stepsPerBar]];
    }
    return leader;
  });
  const places = zeros(scores.length);
  for (let step = scores.length - 1, count = indexOfMax(totals); step >= 0; step--) {
    places[step] = (count + step) % stepsPerBar;
    if (jumped[step * stepsPerBar + count]) count = leaders[step];
  }
  return places;
}

export interface Bar {
  readonly firstStep: number;
  /** False where the count jumps or the song ends before the bar does. */
  readonly isWhole: boolean;
}

/** A song of a few seconds may hold no bar line, and is then one bar that is cut short. */
export function barsOf(places: readonly number[], { stepsPerBar }: BarGrid): Bar[] {
  const bars = upTo(places.length)
    .filter((step) => places[step] === 0)
    .map((firstStep) => ({ firstStep, isWhole: places[firstStep + stepsPerBar - 1] === stepsPerBar - 1 }));
  return bars.length > 0 ? bars : [{ firstStep: 0, isWhole: false }];
}
