import { indexOfMax } from '@/lib/numbers';

import { squaredDistance } from '../part/table';

/** A bar's chances, weighed so that squared differences count strokes. */
export type BarShape = Float32Array;
/** The two bars of a beat, which may be alike. */
export type Figure = readonly [BarShape, BarShape];

export interface HeardBar {
  /** Null for a bar that is cut short, which fits anywhere. */
  readonly shape: BarShape | null;
  /** The chance that the drummer plays in it. */
  readonly playing: number;
}

export interface Turn {
  /** Which figure the bar plays, or null for a rest. */
  readonly figure: number | null;
  readonly half: number;
  readonly startsSection: boolean;
}

/** A bar this many strokes from its figure is a fill, and being further off counts no more. */
const FILL_STROKES = 5;
/** What it costs to call a silent bar played, or a played one a rest. More than a fill, so that no beat hides in a rest. */
const REST_STROKES = 7;

const misfit = (shape: BarShape, model: BarShape): number =>
  FILL_STROKES * (1 - Math.exp(-squaredDistance(shape, model) / FILL_STROKES));

/** For each bar, its cost as each half of each figure, and last as a rest. */
export function costsOf({ shape, playing }: HeardBar, figures: readonly Figure[]): number[] {
  const costs: number[] = [];
  for (let state = 0; state < 2 * figures.length; state++) {
    const model = figures[state >> 1][state & 1];
    costs.push((shape ? playing * misfit(shape, model) : 0) + REST_STROKES * (1 - playing));
  }
  costs.push(REST_STROKES * playing);
  return costs;
}

/** The cheapest way through the song, where each new section costs `sectionCost` and starts on a figure's first bar. */
export function assignBars(
  costs: readonly (readonly number[])[],
  sectionCost: number,
): { turns: Turn[]; cost: number } {
  const rest = costs[0].length - 1;
  const before = (state: number) => (state === rest ? rest : state ^ 1);
  let scores: number[] = costs[0].map(() => -Infinity);
  const origins = costs.map((barCosts, bar) => {
    const leader = indexOfMax(scores);
    const fresh = (bar === 0 ? 0 : scores[leader]) - sectionCost;
    const isFresh = scores.map((_, state) => state % 2 === 0 && fresh > scores[before(state)]);
    scores = barCosts.map((cost, state) => (isFresh[state] ? fresh : scores[before(state)]) - cost);
    return { leader, isFresh };
  });
  const turns: Turn[] = [];
  for (let bar = costs.length - 1, state = indexOfMax(scores); bar >= 0; bar--) {
    const startsSection = origins[bar].isFresh[state];
    turns.push({ figure: state === rest ? null : state >> 1, half: state % 2, startsSection });
    state = startsSection ? origins[bar].leader : before(state);
  }
  return { turns: turns.reverse(), cost: -Math.max(...scores) };
}
