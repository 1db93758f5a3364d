import type { BarGrid } from './bar-grid';
import { offsetsOf } from '../network';
import { upTo, type Table } from '../part/table';
import { eachInSlices } from '../sliced';
import type { Sliced } from '../types';

/** Scores for what a step is in its bar. `middle` is the third beat of four. */
export const PLACE_OUTPUTS = { first: 1, middle: 1, beat: 1, offbeat: 1, between: 1 };
export const PLACE = offsetsOf(PLACE_OUTPUTS);

/** What it costs, in log odds, to lose count: a bar cut short, or the beat tracker slipping. About eight clear bars. */
const JUMP_COST = 70;
/**
 * What the count that starts on the song's first note gains in each bar. Twelve times as many songs start on
 * beat 1 as on beat 3, so this settles it where a riff leaves both open. A pickup stands out by far more.
 */
const OPENING_ODDS = 2;

export function kindOfPlace(place: number, { places, stepsPerBar, offbeat }: BarGrid): number {
  if (place === 0) return PLACE.first;
  if (place % places.length === 0)
    return 2 * place === stepsPerBar && stepsPerBar === 4 * places.length ? PLACE.middle : PLACE.beat;
  return place % places.length === offbeat ? PLACE.offbeat : PLACE.between;
}

interface Counts {
  readonly kinds: readonly number[];
  readonly totals: Float64Array;
  /** For each step, whether each count jumped there, and which count led before it. */
  readonly jumped: Uint8Array;
  readonly leaders: Uint8Array;
}

function advance({ kinds, totals, jumped, leaders }: Counts, { values, width }: Table, step: number) {
  const places = kinds.length;
  const afterJump = totals[leaders[step]] - JUMP_COST;
  for (let count = 0, place = step % places, best = -Infinity; count < places; count++) {
    const jumps = totals[count] < afterJump;
    const total = (jumps ? afterJump : totals[count]) + values[step * width + kinds[place]];
    if (jumps) jumped[step * places + count] = 1;
    totals[count] = total;
    if (total > best) {
      best = total;
      leaders[step + 1] = count;
    }
    if (++place === places) place = 0;
  }
}

/** The likeliest count through the whole song (Viterbi 1967). One that has a bar line on `openingStep` gains `odds` a bar. */
function* likeliestCount(scores: Table, grid: BarGrid, openingStep: number, odds: number): Sliced<number[]> {
  const { stepsPerBar } = grid;
  const steps = scores.rows;
  const kinds = upTo(stepsPerBar).map((place) => kindOfPlace(place, grid));
  const jumped = new Uint8Array(steps * stepsPerBar);
  // Counts are kept by their place at step 0, so that going on by a step moves nothing.
  const totals = new Float64Array(stepsPerBar);
  const opening = (stepsPerBar - (openingStep % stepsPerBar)) % stepsPerBar;
  const leaders = new Uint8Array(steps + 1);
  const counts = { kinds, totals, jumped, leaders };
  yield* eachInSlices('bars', steps, (step) => {
    totals[opening] += odds / stepsPerBar;
    advance(counts, scores, step);
  });
  const places = upTo(steps);
  for (let step = steps - 1, count = leaders[steps]; step >= 0; step--) {
    places[step] = (count + step) % stepsPerBar;
    if (jumped[step * stepsPerBar + count]) count = leaders[step];
  }
  return places;
}

/** Each step's place in its bar, from 0. */
export function* countSteps(scores: Table, grid: BarGrid, openingStep: number): Sliced<number[]> {
  const places = yield* likeliestCount(scores, grid, openingStep, 0);
  // Only where it is needed, since it also holds the count back from following a bar that is cut short.
  return places[openingStep] === 0 ? places : yield* likeliestCount(scores, grid, openingStep, OPENING_ODDS);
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
