import { MAX_LOOPS, MAX_SECTIONS } from '@/core/music/drum-part';
import { indexOfMax } from '@/lib/numbers';

import { assignBars, costsOf, type BarShape, type Figure, type HeardBar, type Turn } from './assign-bars';
import { cellOf, meanRow, squaredDistance, upTo, type Table } from '../part/table';
import type { Sliced } from '../types';

/** A figure is first guessed from a phrase of this many bars, at up to this many places in the song. */
const [PHRASE_BARS, MOST_GUESSES] = [4, 16];
/** In strokes. A change of beat must explain half as much as one bar can be off. */
const SECTION_COST = 2.5;
/** Another beat must explain this many strokes for each bar of the song: one stroke in a tenth of them is plenty. */
const GAIN_PER_BAR = 0.04;
/** Two bars that differ by less than this are one bar. */
const TWO_BAR_STROKES = 0.35;
/** A bar counts less toward its figure the more strokes it is off, and from this many on it is left out. */
const LEFT_OUT_STROKES = 9;
/** A figure that is played for fewer bars than this at a time is a fill that comes round again. */
const SHORTEST_STAY_BARS = 3;
/** More refinements changed nothing on the corpus. Two tries may be lost on fills. */
const [REFINEMENTS, MOST_TRIES] = [2, 5];

export interface Form {
  readonly figures: readonly Figure[];
  readonly turns: readonly Turn[];
}

/** The mean of the bars, with fills left out. */
function usualShape(bars: readonly HeardBar[], model: BarShape): BarShape {
  const shapes = bars.filter(({ shape, playing }) => shape && playing > 0.5).map(({ shape }) => shape!);
  return shapes.length === 0
    ? model
    : meanRow(
        shapes,
        shapes.map((shape) => Math.max(0.001, 1 - squaredDistance(shape, model) / LEFT_OUT_STROKES)),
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
function gainOf({ values: costs, width }: Table, costsNow: readonly number[]): number {
  let gain = 0;
  for (let start = 0; start < costsNow.length; start += PHRASE_BARS) {
    let inTurn = 0;
    let turnedRound = 0;
    for (let bar = start; bar < start + PHRASE_BARS && bar < costsNow.length; bar++) {
      inTurn += costsNow[bar] - costs[bar * width + (bar % 2)];
      turnedRound += costsNow[bar] - costs[bar * width + 1 - (bar % 2)];
    }
    gain += Math.max(0, inTurn, turnedRound);
  }
  return gain;
}

const holdsFill = ({ figures, turns }: Form): boolean =>
  figures.some((_, index) => {
    const own = turns.filter(({ figure }) => figure === index);
    return own.length < SHORTEST_STAY_BARS * own.filter(({ startsSection }) => startsSection).length;
  });

function* fit(bars: readonly HeardBar[], guesses: readonly Figure[]) {
  for (let figures = guesses, round = 0; ; round++) {
    const costs = yield* costsOf(bars, figures);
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
  const guessCosts: Table[] = [];
  for (const guess of guesses) guessCosts.push(yield* costsOf(bars, [guess]));
  let best = yield* fit(bars, []);
  for (let tries = 0; tries < MOST_TRIES && best.figures.length < MAX_LOOPS && guesses.length > 0; tries++) {
    const { turns, costs } = best;
    const costsNow = turns.map(({ figure, half }, bar) =>
      cellOf(costs, bar, figure === null ? costs.width - 1 : 2 * figure + half),
    );
    const next = indexOfMax(guessCosts.map((each) => gainOf(each, costsNow)));
    guessCosts.splice(next, 1);
    const richer = yield* fit(bars, [...best.figures, ...guesses.splice(next, 1)]);
    if (best.cost - richer.cost < SECTION_COST + GAIN_PER_BAR * bars.length) break;
    if (best.figures.length === 0 || !holdsFill(richer)) best = richer;
  }
  let { turns } = best;
  for (let cost = SECTION_COST; turns.filter(({ startsSection }) => startsSection).length > MAX_SECTIONS;) {
    yield 'sections';
    ({ turns } = assignBars(best.costs, (cost *= 1.4)));
  }
  return { figures: refine(bars, { figures: best.figures, turns }), turns };
}
