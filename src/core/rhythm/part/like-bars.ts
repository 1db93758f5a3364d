import { DRUMS } from '@/core/music/drum-part';
import { clamp, mean } from '@/lib/numbers';

import { cellOf, fillTable, meanRow, newTable, rowsOf, squaredDistance, type Table } from './table';
import { eachInSlices } from '../sliced';
import type { Sliced } from '../types';

/** Like bars are looked for this far each way, which reaches through a verse and keeps the time linear. */
const REACH_BARS = 10;
/** A bar that differs by this many sure strokes counts about a third. */
const LIKENESS_STROKES = 1.5;
/** Past these log odds a stroke is no surer, and one such must not outvote the other bars. */
const SUREST = 5;
/** Beats of two bars, and phrases of four, come round again at these distances. */
const PHRASE_OFFSETS = [-4, -2, 2, 4];

export const SUMMARY_SIZE = 2 * DRUMS.length + 1;

/** A row for each run of steps from one bar line to the next. */
export interface BarContexts {
  readonly barOfStep: readonly number[];
  /** For each place and drum, the log odds in bars like this one, and the chance at its turn in other phrases. */
  readonly alike: Table;
  readonly inPhrase: Table;
  /** For each drum, how often and how surely it is struck in this bar. Then how like its neighbours the bar is. */
  readonly summaries: Table;
}

function summarize(chances: Float32Array, out: Float32Array, at: number) {
  for (let drum = 0, size = chances.length; drum < DRUMS.length; drum++) {
    let total = 0;
    let squares = 0;
    for (let i = drum; i < size; i += DRUMS.length) {
      total += chances[i];
      squares += chances[i] * chances[i];
    }
    out[at++] = (DRUMS.length * total) / size;
    out[at++] = squares / (total + 0.01);
  }
}

/** For each bar, what the bars like it play. The voice and the chords change from bar to bar, and the drums repeat. */
export function* compareBars(
  strokes: Table,
  chances: Table,
  places: readonly number[],
  stepsPerBar: number,
): Sliced<BarContexts> {
  let bars = 0;
  const barOfStep = places.map((place, step) =>
    step === 0 || place <= places[step - 1] ? bars++ : bars - 1,
  );
  const size = stepsPerBar * DRUMS.length;
  const [barOdds, barChances] = [newTable(bars, size), newTable(bars, size)];
  // Places that a bar lacks, at the song's ends or where it is cut short, are silent.
  barOdds.values.fill(-SUREST);
  yield* eachInSlices('drumPart', places.length, (step) => {
    const at = barOfStep[step] * size + places[step] * DRUMS.length;
    for (let drum = 0; drum < DRUMS.length; drum++) {
      barOdds.values[at + drum] = clamp(cellOf(strokes, step, drum), -SUREST, SUREST);
      barChances.values[at + drum] = cellOf(chances, step, drum);
    }
  });
  const [odds, played] = [rowsOf(barOdds), rowsOf(barChances)];
  const [alike, inPhrase] = [newTable(bars, size), newTable(bars, size)];
  const summaries = yield* fillTable('drumPart', bars, SUMMARY_SIZE, (bar, out, at) => {
    const [from, to] = [Math.max(0, bar - REACH_BARS), bar + REACH_BARS + 1];
    const likeness = played
      .slice(from, to)
      .map((other) => Math.exp(-squaredDistance(other, played[bar]) / LIKENESS_STROKES));
    alike.values.set(meanRow(odds.slice(from, to), likeness), bar * size);
    const inTurn = PHRASE_OFFSETS.map((away) => played[bar + away] ?? played[bar - away] ?? played[bar]);
    inPhrase.values.set(meanRow(inTurn), bar * size);
    summarize(played[bar], out, at);
    out[at + SUMMARY_SIZE - 1] = mean(likeness);
  });
  return { barOfStep, alike, inPhrase, summaries };
}
