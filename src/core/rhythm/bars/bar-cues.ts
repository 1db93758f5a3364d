import { meterInput, type BarGrid } from './bar-grid';
import { CHANGES } from './chord-changes';
import type { Steps } from './track-steps';
import { around, inputsByStep, rowsIn, type StepBlocks, type StepInputs } from '../part/step-inputs';
import { columnOf, copyRow, fillTable, takeAway, type Table, type WriteRow } from '../part/table';
import { meanOf } from '../signal/curve';
import type { Sliced } from '../types';

const STRUCK = ['kick', 'snare', 'hat', 'crash', 'bass', 'strum'] as const;
const CUES = [...STRUCK, 'strength', ...CHANGES] as const;
const columns = (...names: (typeof CUES)[number][]) => names.map((name) => CUES.indexOf(name));

const STEP_CUES = columns('kick', 'snare', 'strength');
const OFFBEAT_CUES = columns('kick', 'snare', 'bass', 'strength', 'chordBeat');
const BEAT_CUES = columns('kick', 'snare', 'crash', 'bass', 'chordTwoBeats', 'chordBar', 'bassBeat');
/** How the kick and snare move within each half of the bar, which is what tells 1 from 3 under a riff. */
const FIGURE_CUES = columns('kick', 'snare');

interface Song {
  readonly cues: Table;
  /** Each step's cues, averaged with those at its place in the bars beside it, less the song's usual ones. */
  readonly habits: Table;
  readonly song: readonly number[];
  readonly offsets: Readonly<Record<'steps' | 'offbeats' | 'beats' | 'figure', readonly number[]>>;
}

/** What tells a step's place in its bar: the backbeat, chord changes, bass notes and crashes (Krebs and others 2016). */
export const PLACE_INPUTS: StepBlocks<Song> = {
  here: { size: CUES.length, of: ({ cues }) => rowsIn(cues) },
  habit: { size: CUES.length, of: ({ habits }) => rowsIn(habits) },
  steps: {
    size: 2 * STEP_CUES.length,
    of: ({ habits, offsets }) => around(habits, offsets.steps, STEP_CUES),
  },
  offbeats: {
    size: 2 * OFFBEAT_CUES.length,
    of: ({ habits, offsets }) => around(habits, offsets.offbeats, OFFBEAT_CUES),
  },
  beats: {
    size: 4 * BEAT_CUES.length,
    of: ({ habits, offsets }) => around(habits, offsets.beats, BEAT_CUES),
  },
  figure: {
    size: 6 * FIGURE_CUES.length,
    of: ({ habits, offsets }) => around(habits, offsets.figure, FIGURE_CUES),
  },
  song: { size: BEAT_CUES.length + 3, of: ({ song }) => song },
};

const withBarsBeside =
  ({ values, rows, width }: Table, bar: number): WriteRow =>
  (step, out, at) => {
    const before = (step < bar ? step : step - bar) * width;
    const after = (step + bar < rows ? step + bar : step) * width;
    for (let i = 0; i < width; i++)
      out[at + i] = (values[before + i] + values[at + i] + values[after + i]) / 3;
  };

/** `struck` holds the chances of the first six `STROKE_OUTPUTS`. */
export function* describePlaces(
  { due, strengths }: Steps,
  struck: Table,
  changes: Table,
  grid: BarGrid,
): Sliced<StepInputs> {
  const { offbeat, stepsPerBar } = grid;
  const beat = grid.places.length;
  const cues = yield* fillTable('bars', due.length, CUES.length, (step, out, at) => {
    copyRow(struck, step, out, at, STRUCK.length);
    out[at + STRUCK.length] = strengths[step];
    copyRow(changes, step, out, at + STRUCK.length + 1, CHANGES.length);
  });
  const usual = Float32Array.from(CUES, (_, cue) => meanOf(columnOf(cues, cue)));
  const habits = yield* fillTable('bars', due.length, CUES.length, withBarsBeside(cues, stepsPerBar));
  takeAway(habits, usual);
  const beatSec = ((due[due.length - 1] - due[0]) / due.length) * beat;
  const song = [...BEAT_CUES.map((cue) => usual[cue]), meterInput(grid), beat, beatSec];
  const offsets = {
    steps: [-1, 1],
    offbeats: [offbeat - beat, offbeat],
    beats: [-2 * beat, -beat, beat, 2 * beat],
    figure: [offbeat - 2 * beat, -beat - 1, beat - 1, beat + offbeat, 2 * beat - 1, 1 - 2 * beat],
  };
  return inputsByStep(PLACE_INPUTS, { cues, habits, song, offsets });
}
