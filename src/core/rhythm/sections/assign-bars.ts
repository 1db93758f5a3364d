import { indexOfMax } from '@/lib/numbers';

import { fillTable, squaredDistance, type Table } from '../part/table';
import type { Sliced } from '../types';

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

/** What it costs to say that a bar plays a figure's bar. */
function costOf({ shape, playing }: HeardBar, model: BarShape): number {
  const misfit = shape ? FILL_STROKES * (1 - Math.exp(-squaredDistance(shape, model) / FILL_STROKES)) : 0;
  return playing * misfit + REST_STROKES * (1 - playing);
}

/** For each bar, its cost as each half of each figure, and last as a rest. */
export const costsOf = (bars: readonly HeardBar[], figures: readonly Figure[]): Sliced<Table> =>
  fillTable('sections', bars.length, 2 * figures.length + 1, (bar, out, at) => {
    for (let state = 0; state < 2 * figures.length; state++)
      out[at++] = costOf(bars[bar], figures[state >> 1][state & 1]);
    out[at] = REST_STROKES * bars[bar].playing;
  });

/** The cheapest way through the song, where each new section costs `sectionCost` and starts on a figure's first bar. */
export function assignBars(
  { values: costs, rows: bars, width: states }: Table,
  sectionCost: number,
): { turns: Turn[]; cost: number } {
  const rest = states - 1;
  const before = (state: number) => (state === rest ? rest : state ^ 1);
  let scores = new Float64Array(states).fill(-Infinity);
  let earlier = scores.slice();
  const [leaders, isFresh] = [new Uint8Array(bars), new Uint8Array(bars * states)];
  for (let bar = 0, at = 0; bar < bars; bar++) {
    [earlier, scores] = [scores, earlier];
    leaders[bar] = indexOfMax(earlier);
    const fresh = (bar === 0 ? 0 : earlier[leaders[bar]]) - sectionCost;
    for (let state = 0; state < states; state++, at++) {
      isFresh[at] = Number(state % 2 === 0 && fresh > earlier[before(state)]);
      scores[state] = (isFresh[at] ? fresh : earlier[before(state)]) - costs[at];
    }
  }
  const turns: Turn[] = [];
  for (let bar = bars - 1, state = indexOfMax(scores); bar >= 0; bar--) {
    const startsSection = isFresh[bar * states + state] === 1;
    turns.push({ figure: state === rest ? null : state >> 1, half: state % 2, startsSection });
    state = startsSection ? leaders[bar] : before(state);
  }
  return { turns: turns.reverse(), cost: -Math.max(...scores) };
}
