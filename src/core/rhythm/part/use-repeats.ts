import { DRUMS } from '@/core/music/drum-part';
import { clamp, sigmoid, zeros } from '@/lib/numbers';

import { STROKE } from './hear-strokes';
import { inSlices } from './in-slices';
import { learnOwnSounds, OWN_SOUND_SIZE } from './own-sounds';
import type { StepSounds } from './step-sounds';
import { around, meanRow, squaredDistance, upTo, type Table } from './table';
import type { BarGrid } from '../bars/bar-grid';
import { measureInputs, offsetsOf, type InputBlocks } from '../network';
import type { Sliced } from '../types';

/** Log odds that each drum is struck on a step, and that the drummer plays in its bar at all. */
export const PART_OUTPUTS = { kick: 1, snare: 1, hat: 1, playing: 1 };
export const PART = offsetsOf(PART_OUTPUTS);

const DRUM_COLUMNS = upTo(DRUMS.length);
/** Like bars are looked for this far each way, which reaches through a verse and keeps the time linear. */
const REACH_BARS = 12;
/** A bar that differs by this many sure strokes counts about a third. */
const LIKENESS_STROKES = 1.5;
/** Past these log odds a stroke is no surer, and one such must not outvote the other bars. */
const SUREST = 5;

/** A run of steps from one bar line to the next, or from the song's start or a jump in the count. */
interface Run {
  /** For each place and drum, the log odds and the chance. Places that the run lacks are silent. */
  readonly odds: readonly number[];
  readonly chances: readonly number[];
}

interface Source {
  readonly strokes: Table;
  readonly chances: Table;
  readonly ownSounds: (step: number) => number[];
  readonly bar: BarContext;
  readonly song: readonly number[];
  readonly grid: BarGrid;
  readonly step: number;
  readonly place: number;
}

interface BarContext {
  /** For each place and drum, the log odds in bars like this one, and the chance two and four bars away. */
  readonly alike: readonly number[];
  readonly inPhrase: readonly number[];
  readonly summary: readonly number[];
}

function atPlaces(bar: readonly number[], place: number, offsets: readonly number[]): number[] {
  const values = zeros(offsets.length * DRUMS.length);
  for (let i = 0; i < values.length; i++) {
    values[i] =
      bar[
        ((place + offsets[(i / DRUMS.length) | 0]) * DRUMS.length + (i % DRUMS.length) + bar.length) %
          bar.length
      ];
  }
  return values;
}

export const PART_INPUTS: InputBlocks<Source> = {
  heard: {
    size: STROKE.timekeeper,
    measure: ({ strokes, step }) => strokes[step].slice(0, STROKE.timekeeper),
  },
  neighbours: {
    size: 2 * DRUMS.length,
    measure: ({ chances, step }) => around(chances, step, [-1, 1], DRUM_COLUMNS),
  },
  likeBars: {
    size: 8 * DRUMS.length,
    measure: ({
      bar,
      place,
      grid: {
        places: { length },
        offbeat,
      },
    }) => atPlaces(bar.alike, place, [0, -1, 1, offbeat - length, offbeat, -length, length, 2 * length]),
  },
  phrase: { size: DRUMS.length, measure: ({ bar, place }) => atPlaces(bar.inPhrase, place, [0]) },
  bar: { size: 2 * DRUMS.length + 1, measure: ({ bar }) => bar.summary },
  song: { size: 2 * DRUMS.length + 2, measure: ({ song }) => song },
  ownSounds: { size: OWN_SOUND_SIZE, measure: ({ ownSounds, step }) => ownSounds(step) },
  place: {
    size: 6,
    measure: ({
      place,
      grid: {
        places: { length },
        offbeat,
      },
    }) => [
      Number(place === 0),
      Number(place % length === 0),
      Number(place % length === offbeat),
      Number(place % length === length - 1),
      Math.floor(place / length) % 2,
      Number(place % (2 * length) === length),
    ],
  },
};

/** How often each drum is struck, and how surely. */
function summarize(chances: readonly number[]): number[] {
  const [totals, squares] = [zeros(DRUMS.length), zeros(DRUMS.length)];
  for (let i = 0; i < chances.length; i++) {
    totals[i % DRUMS.length] += chances[i];
    squares[i % DRUMS.length] += chances[i] * chances[i];
  }
  return totals.flatMap((total, drum) => [
    (DRUMS.length * total) / chances.length,
    squares[drum] / (total + 0.01),
  ]);
}

function contextOf(runs: readonly Run[], index: number): BarContext {
  const run = runs[index];
  const near = runs.slice(Math.max(0, index - REACH_BARS), index + REACH_BARS + 1);
  const likeness = near.map(({ chances }) =>
    Math.exp(-squaredDistance(chances, run.chances) / LIKENESS_STROKES),
  );
  const inPhrase = [-4, -2, 2, 4].map((away) => (runs[index + away] ?? runs[index - away] ?? run).chances);
  return {
    alike: meanRow(
      near.map(({ odds }) => odds),
      likeness,
    ),
    inPhrase: meanRow(inPhrase),
    summary: [...summarize(run.chances), likeness.reduce((total, share) => total + share) / near.length],
  };
}

/** Gives the network's inputs for any step. The voice and the chords change from bar to bar, and the drums repeat. */
export function* describePart(
  strokes: Table,
  sounds: StepSounds,
  places: readonly number[],
  grid: BarGrid,
): Sliced<(step: number) => number[]> {
  const runs: { odds: number[]; chances: number[] }[] = [];
  const runOfStep = zeros(places.length);
  const chances = yield* inSlices('drumPart', places.length, (step) => {
    const size = grid.stepsPerBar * DRUMS.length;
    if (step === 0 || places[step] <= places[step - 1])
      runs.push({ odds: zeros(size).fill(-SUREST), chances: zeros(size) });
    const run = runs[(runOfStep[step] = runs.length - 1)];
    return DRUM_COLUMNS.map((drum) => {
      run.odds[places[step] * DRUMS.length + drum] = clamp(strokes[step][drum], -SUREST, SUREST);
      return (run.chances[places[step] * DRUMS.length + drum] = sigmoid(strokes[step][drum]));
    });
  });
  const bars = yield* inSlices('drumPart', runs.length, (index) => contextOf(runs, index));
  yield 'drumPart';
  const ownSounds = learnOwnSounds(strokes, sounds);
  const song = [
    ...summarize(chances.flat()),
    grid.places.length,
    Math.min(4, grid.stepsPerBar / grid.places.length),
  ];
  return (step) =>
    measureInputs(PART_INPUTS, {
      strokes,
      chances,
      ownSounds,
      bar: bars[runOfStep[step]],
      song,
      grid,
      step,
      place: places[step],
    });
}
