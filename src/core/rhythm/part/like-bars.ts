import { DRUMS } from '@/core/music/drum-part';
import { clamp, mean, zeros } from '@/lib/numbers';

import { inSlices } from './in-slices';
import { meanRow, squaredDistance, type Table } from './table';
import type { Sliced } from '../types';

/** Like bars are looked for this far each way, which reaches through a verse and keeps the time linear. */
const REACH_BARS = 10;
/** A bar that differs by this many sure strokes counts about a third. */
const LIKENESS_STROKES = 1.5;
/** Past these log odds a stroke is no surer, and one such must not outvote the other bars. */
const SUREST = 5;
/** Beats of two bars, and phrases of four, come round again at these distances. */
const PHRASE_OFFSETS = [-4, -2, 2, 4];

/** The steps from one bar line to the next: for each place and drum, the log odds and the chance. */
interface Run {
  readonly odds: number[];
  readonly chances: number[];
}

export interface BarContext {
  /** For each place and drum, the log odds in bars like this one, and the chance at its turn in other phrases. */
  readonly alike: readonly number[];
  readonly inPhrase: readonly number[];
  /** For each drum, how often and how surely it is struck in this bar. Then how like its neighbours the bar is. */
  readonly summary: readonly number[];
}

function summarize(chances: readonly number[]): number[] {
  return DRUMS.flatMap((_, drum) => {
    let total = 0;
    let squares = 0;
    for (let i = drum; i < chances.length; i += DRUMS.length) {
      total += chances[i];
      squares += chances[i] * chances[i];
    }
    return [(DRUMS.length * total) / chances.length, squares / (total + 0.01)];
  });
}

function contextOf(runs: readonly Run[], index: number): BarContext {
  const run = runs[index];
  const near = runs.slice(Math.max(0, index - REACH_BARS), index + REACH_BARS + 1);
  const likeness = near.map(({ chances }) =>
    Math.exp(-squaredDistance(chances, run.chances) / LIKENESS_STROKES),
  );
  return {
    alike: meanRow(
      near.map(({ odds }) => odds),
      likeness,
    ),
    inPhrase: meanRow(
      PHRASE_OFFSETS.map((away) => (runs[index + away] ?? runs[index - away] ?? run).chances),
    ),
    summary: [...summarize(run.chances), mean(likeness)],
  };
}

/** For each step, what the bars like its own play. The voice and the chords change from bar to bar, and the drums repeat. */
export function* compareBars(
  strokes: Table,
  chances: Table,
  places: readonly number[],
  stepsPerBar: number,
): Sliced<BarContext[]> {
  const runs: Run[] = [];
  const runOfStep = yield* inSlices('drumPart', places.length, (step) => {
    const size = stepsPerBar * DRUMS.length;
    // Places that a bar lacks, at the song's ends or where it is cut short, are silent.
    if (step === 0 || places[step] <= places[step - 1])
      runs.push({ odds: zeros(size).fill(-SUREST), chances: zeros(size) });
    const run = runs[runs.length - 1];
    for (let drum = 0, at = places[step] * DRUMS.length; drum < DRUMS.length; drum++, at++) {
      run.odds[at] = clamp(strokes[step][drum], -SUREST, SUREST);
      run.chances[at] = chances[step][drum];
    }
    return runs.length - 1;
  });
  const contexts = yield* inSlices('drumPart', runs.length, (index) => contextOf(runs, index));
  return runOfStep.map((run) => contexts[run]);
}
