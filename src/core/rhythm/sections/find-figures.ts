import { MAX_LOOPS, MAX_SECTIONS } from '@/core/music/drum-part';
import { indexOfMax, sum } from '@/lib/numbers';

import {
  assignBars,
  costsOf,
  FILL_STROKES,
  misfit,
  type Figure,
  type HeardBar,
  type Turn,
} from './assign-bars';
import { inSlices } from '../part/in-slices';
import { meanRow, squaredDistance, upTo } from '../part/table';
import type { Sliced } from '../types';

/** A figure is first guessed from a phrase of this many bars, at up to this many places in the song. */
const [PHRASE_BARS, MOST_GUESSES] = [4, 16];
/** In strokes. A change of beat must explain half as much as one bar can be off. */
const SECTION_COST = 2.5;
/** Another beat must explain this many strokes for each bar of the song: one stroke in a tenth of them is plenty. */
const GAIN_PER_BAR = 0.04;
/** Two bars that differ by less than this are one bar. */
const TWO_BAR_STROKES = 0.35;
const REFINEMENTS = 2;

export interface Form {
  readonly figures: readonly Figure[];
  readonly turns: readonly Turn[];
}

/** The mean of the bars, with fills left out. */
function usualShape(bars: readonly HeardBar[], model: readonly number[]): readonly number[] {
  const shapes = bars.flatMap(({ shape, playing }) => (shape && playing > 0.5 ? [shape] : []));
  return shapes.length === 0
    ? model
    : meanRow(
        shapes,
        shapes.map((shape) => 1.001 - misfit(shape, model) / FILL_STROKES),
      );
}

export const isOneBar = ([first, second]: Figure): boolean => first === second;

function refine(bars: readonly HeardBar[], { figures, turns }: Form): Figure[] {
  return figures.map((figure, index) => {
    const [first, second] = figure.map((model, half) =>
      usualShape(
        bars.filter((_, bar) => turns[bar].figure === index && turns[bar].half === half),
        model,
      ),
    );
    if (squaredDistance(first, second) >= TWO_BAR_STROKES) return [first, second];
    const both = meanRow([first, second]);
    return [both, both];
  });
}

function guessFigures(bars: readonly HeardBar[]): Figure[] {
  const starts = upTo(bars.length).filter((bar) => bars[bar].shape && bars[bar].playing > 0.5);
  const stride = Math.ceil(starts.length / MOST_GUESSES);
  return starts
    .filter((_, i) => i % stride === 0)
    .map((start) => {
      const half = (from: number) =>
        usualShape(
          bars.slice(from, from + PHRASE_BARS).filter((_, i) => i % 2 === 0),
          bars[from]?.shape ?? bars[start].shape!,
        );
      return [half(start), half(start + 1)];
    });
}

/** How much better the song would be explained with a guess than it is now, phrase by phrase. */
function gainOf(guessCosts: readonly (readonly number[])[], costsNow: readonly number[]): number {
  let gain = 0;
  for (let start = 0; start < costsNow.length; start += PHRASE_BARS) {
    const end = Math.min(costsNow.length, start + PHRASE_BARS);
    const inTurn = (first: number) =>
      sum(guessCosts.slice(start, end).map((costs, i) => costs[(first + i) % 2]));
    gain += Math.max(0, sum(costsNow, start, end) - Math.min(inTurn(0), inTurn(1)));
  }
  return gain;
}

function* fit(bars: readonly HeardBar[], guesses: readonly Figure[]) {
  for (let figures = guesses, round = 0; ; round++) {
    const costs = yield* inSlices('sections', bars.length, (bar) => costsOf(bars[bar], figures));
    yield 'sections';
    const { turns, cost } = assignBars(costs, SECTION_COST);
    if (round === REFINEMENTS) return { figures, turns, cost, costs };
    yield 'sections';
    figures = refine(bars, { figures, turns });
  }
}

/** The one to three beats that the song mostly plays, added one at a time, and where each is played. */
export function* findFigures(bars: readonly HeardBar[]): Sliced<Form> {
  const guesses = guessFigures(bars);
  const guessCosts: number[][][] = [];
  for (const guess of guesses)
    guessCosts.push(yield* inSlices('sections', bars.length, (bar) => costsOf(bars[bar], [guess])));
  let best = yield* fit(bars, []);
  while (best.figures.length < MAX_LOOPS && guesses.length > 0) {
    const { turns, costs } = best;
    const costsNow = turns.map(
      ({ figure, half }, bar) => costs[bar][figure === null ? costs[bar].length - 1 : 2 * figure + half],
    );
    const guess = guesses[indexOfMax(guessCosts.map((each) => gainOf(each, costsNow)))];
    const richer = yield* fit(bars, [...best.figures, guess]);
    if (best.cost - richer.cost < SECTION_COST + GAIN_PER_BAR * bars.length) break;
    best = richer;
  }
  let { turns } = best;
  for (let cost = SECTION_COST; turns.filter(({ startsSection }) => startsSection).length > MAX_SECTIONS;) {
    yield 'sections';
    ({ turns } = assignBars(best.costs, (cost *= 1.4)));
  }
  return { figures: refine(bars, { figures: best.figures, turns }), turns };
}
