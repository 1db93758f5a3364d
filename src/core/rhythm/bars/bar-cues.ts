import { sigmoid } from '@/lib/numbers';

import type { BarGrid } from './bar-grid';
import { CHANGES } from './chord-changes';
import type { Steps } from './track-steps';
import { measureInputs, type InputBlocks } from '../network';
import { STROKE } from '../part/hear-strokes';
import { inSlices } from '../part/in-slices';
import { around, meanRow, minus, type Table } from '../part/table';
import type { Sliced } from '../types';

const STRUCK = ['kick', 'snare', 'hat', 'crash', 'bass', 'strum'] as const;
const CUES = [...STRUCK, 'strength', ...CHANGES] as const;
const columns = (...names: (typeof CUES)[number][]) => names.map((name) => CUES.indexOf(name));

const NEAR_CUES = columns('kick', 'snare', 'bass', 'strength', 'chordBeat');
const FAR_CUES = columns('kick', 'snare', 'crash', 'bass', 'chordTwoBeats', 'chordBar', 'bassBeat');

interface Source {
  readonly cues: Table;
  /** Each step's cues, averaged with those at its place in the bars around, less the song's usual ones. */
  readonly habits: Table;
  readonly song: readonly number[];
  readonly grid: BarGrid;
  readonly step: number;
}

/** What tells a step's place in its bar: the backbeat, chord changes, bass notes and crashes (Krebs and others 2016). */
export const PLACE_INPUTS: InputBlocks<Source> = {
  here: { size: CUES.length, measure: ({ cues, step }) => cues[step] },
  habit: { size: CUES.length, measure: ({ habits, step }) => habits[step] },
  offbeats: {
    size: 2 * NEAR_CUES.length,
    measure: ({ habits, step, grid }) =>
      around(habits, step, [grid.offbeat - grid.places.length, grid.offbeat], NEAR_CUES),
  },
  neighbours: {
    size: 2 * NEAR_CUES.length,
    measure: ({ habits, step }) => around(habits, step, [-1, 1], NEAR_CUES),
  },
  beats: {
    size: 4 * FAR_CUES.length,
    measure: ({
      habits,
      step,
      grid: {
        places: { length },
      },
    }) => around(habits, step, [-2 * length, -length, length, 2 * length], FAR_CUES),
  },
  song: { size: FAR_CUES.length + 3, measure: ({ song }) => song },
};

/** Gives the network's inputs for any step. */
export function* describePlaces(
  steps: Steps,
  strokes: Table,
  changes: Table,
  grid: BarGrid,
): Sliced<(step: number) => number[]> {
  const count = strokes.length;
  const cues = yield* inSlices('bars', count, (step) =>
    STRUCK.map((name) => sigmoid(strokes[step][STROKE[name]])).concat(steps.strengths[step], changes[step]),
  );
  const usual = meanRow(cues);
  const bar = grid.stepsPerBar;
  const habits = yield* inSlices('bars', count, (step) =>
    minus(meanRow([cues[step - bar] ?? cues[step], cues[step], cues[step + bar] ?? cues[step]]), usual),
  );
  const beatSec = ((steps.due[count - 1] - steps.due[0]) / count) * grid.places.length;
  const song = [
    ...FAR_CUES.map((cue) => usual[cue]),
    Math.min(4, bar / grid.places.length),
    grid.places.length,
    beatSec,
  ];
  return (step) => measureInputs(PLACE_INPUTS, { cues, habits, song, grid, step });
}
