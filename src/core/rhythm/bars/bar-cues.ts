import { meterInput, type BarGrid } from './bar-grid';
import { CHANGES } from './chord-changes';
import type { Steps } from './track-steps';
import type { InputBlocks } from '../network';
import { inSlices } from '../part/in-slices';
import { around, inputsByStep, meanRow, newRow, type StepInputs, type Table } from '../part/table';
import type { Sliced } from '../types';

const STRUCK = ['kick', 'snare', 'hat', 'crash', 'bass', 'strum'] as const;
const CUES = [...STRUCK, 'strength', ...CHANGES] as const;
const columns = (...names: (typeof CUES)[number][]) => names.map((name) => CUES.indexOf(name));

const STEP_CUES = columns('kick', 'snare', 'strength');
const OFFBEAT_CUES = columns('kick', 'snare', 'bass', 'strength', 'chordBeat');
const BEAT_CUES = columns('kick', 'snare', 'crash', 'bass', 'chordTwoBeats', 'chordBar', 'bassBeat');
/** How the kick and snare move within each half of the bar, which is what tells 1 from 3 under a riff. */
const FIGURE_CUES = columns('kick', 'snare');

interface Source {
  readonly cues: Table;
  /** Each step's cues, averaged with those at its place in the bars beside it, less the song's usual ones. */
  readonly habits: Table;
  readonly song: readonly number[];
  readonly offsets: Readonly<Record<'steps' | 'offbeats' | 'beats' | 'figure', readonly number[]>>;
  readonly step: number;
}

/** What tells a step's place in its bar: the backbeat, chord changes, bass notes and crashes (Krebs and others 2016). */
export const PLACE_INPUTS: InputBlocks<Source> = {
  here: { size: CUES.length, measure: ({ cues, step }) => cues[step] },
  habit: { size: CUES.length, measure: ({ habits, step }) => habits[step] },
  steps: {
    size: 2 * STEP_CUES.length,
    measure: ({ habits, step, offsets }) => around(habits, step, offsets.steps, STEP_CUES),
  },
  offbeats: {
    size: 2 * OFFBEAT_CUES.length,
    measure: ({ habits, step, offsets }) => around(habits, step, offsets.offbeats, OFFBEAT_CUES),
  },
  beats: {
    size: 4 * BEAT_CUES.length,
    measure: ({ habits, step, offsets }) => around(habits, step, offsets.beats, BEAT_CUES),
  },
  figure: {
    size: 6 * FIGURE_CUES.length,
    measure: ({ habits, step, offsets }) => around(habits, step, offsets.figure, FIGURE_CUES),
  },
  song: { size: BEAT_CUES.length + 3, measure: ({ song }) => song },
};

function cuesAt(struck: readonly number[], strength: number, changes: readonly number[]): number[] {
  const cues = newRow(CUES.length);
  for (let i = 0; i < STRUCK.length; i++) cues[i] = struck[i];
  cues[STRUCK.length] = strength;
  for (let i = 0; i < changes.length; i++) cues[STRUCK.length + 1 + i] = changes[i];
  return cues;
}

function habitAt(cues: Table, step: number, bar: number, usual: readonly number[]): number[] {
  const before = cues[step < bar ? step : step - bar];
  const here = cues[step];
  const after = cues[step + bar < cues.length ? step + bar : step];
  const habit = newRow(here.length);
  for (let i = 0; i < here.length; i++) habit[i] = (before[i] + here[i] + after[i]) / 3 - usual[i];
  return habit;
}

/** `struck` holds the chances of the first six `STROKE_OUTPUTS`. */
export function* describePlaces(
  { due, strengths }: Steps,
  struck: Table,
  changes: Table,
  grid: BarGrid,
): Sliced<StepInputs> {
  const { offbeat, stepsPerBar } = grid;
  const beat = grid.places.length;
  const cues = yield* inSlices('bars', due.length, (step) =>
    cuesAt(struck[step], strengths[step], changes[step]),
  );
  const usual = meanRow(cues);
  const habits = yield* inSlices('bars', due.length, (step) => habitAt(cues, step, stepsPerBar, usual));
  const beatSec = ((due[due.length - 1] - due[0]) / due.length) * beat;
  const song = [...BEAT_CUES.map((cue) => usual[cue]), meterInput(grid), beat, beatSec];
  const offsets = {
    steps: [-1, 1],
    offbeats: [offbeat - beat, offbeat],
    beats: [-2 * beat, -beat, beat, 2 * beat],
    figure: [offbeat - 2 * beat, -beat - 1, beat - 1, beat + offbeat, 2 * beat - 1, 1 - 2 * beat],
  };
  return inputsByStep(PLACE_INPUTS, (step) => ({ cues, habits, song, offsets, step }));
}
