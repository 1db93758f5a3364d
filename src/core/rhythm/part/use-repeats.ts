import { DRUMS } from '@/core/music/drum-part';

import { STROKE, type Strokes } from './hear-strokes';
import { compareBars, SUMMARY_SIZE, type BarContexts } from './like-bars';
import { learnOwnSounds, OWN_SOUND_SIZE } from './own-sounds';
import { OVERLAP_SIZE, overlapsIn, STEADINESS_SIZE, writeSteadiness } from './steadiness';
import { around, inputsByStep, rowsAt, rowsIn, type StepBlocks, type StepInputs } from './step-inputs';
import type { StepSounds } from './step-sounds';
import { fillTable, meanRow, rowsOf, upTo, type Table, type WriteRow } from './table';
import { meterInput, type BarGrid } from '../bars/bar-grid';
import { offsetsOf } from '../network';
import type { Sliced } from '../types';

/** Log odds that each drum is struck on a step, and that the drummer plays in its bar at all. */
export const PART_OUTPUTS = { kick: 1, snare: 1, hat: 1, playing: 1 };
export const PART = offsetsOf(PART_OUTPUTS);

const DRUM_COLUMNS = upTo(DRUMS.length);
const [HERE, BESIDE] = [[0], [-1, 1]];
const PLACE_KINDS = 6;

interface Song {
  readonly strokes: Strokes;
  readonly sounds: StepSounds;
  readonly grid: BarGrid;
  readonly places: readonly number[];
  readonly bars: BarContexts;
  readonly ownSounds: Table;
  /** A row for each place in the bar. */
  readonly placeKinds: Table;
}

/** The drums at these distances from a step's place, going round within its bar's row. */
function copyPlaces(
  { values, width }: Table,
  bar: number,
  place: number,
  offsets: readonly number[],
  out: Float32Array,
  at: number,
) {
  for (let i = 0, drums = DRUMS.length; i < offsets.length; i++) {
    const from = bar * width + (((place + offsets[i]) * drums + width) % width);
    for (let drum = 0; drum < drums; drum++) out[at++] = values[from + drum];
  }
}

const atPlaces =
  (table: Table, { places, bars }: Song, offsets: readonly number[]): WriteRow =>
  (step, out, at) =>
    copyPlaces(table, bars.barOfStep[step], places[step], offsets, out, at);

/** The places that bear on one: itself, the steps, offbeats and beats beside it, and two beats on. */
function relatedPlaces({ offbeat, places: { length: beat } }: BarGrid): number[] {
  return [0, -1, 1, offbeat - beat, offbeat, -beat, beat, 2 * beat];
}

export const PART_INPUTS: StepBlocks<Song> = {
  heard: { size: STROKE.timekeeper, of: ({ strokes }) => rowsIn(strokes.odds, STROKE.timekeeper) },
  neighbours: { size: 2 * DRUMS.length, of: ({ strokes }) => around(strokes.chances, BESIDE, DRUM_COLUMNS) },
  likeBars: {
    size: 8 * DRUMS.length,
    of: (song) => atPlaces(song.bars.alike, song, relatedPlaces(song.grid)),
  },
  phrase: { size: DRUMS.length, of: (song) => atPlaces(song.bars.inPhrase, song, HERE) },
  bar: { size: SUMMARY_SIZE, of: ({ bars }) => rowsAt(bars.summaries, (step) => bars.barOfStep[step]) },
  song: {
    size: 2 * DRUMS.length + 2,
    of: ({ bars, grid }) => [
      ...meanRow(rowsOf(bars.summaries), undefined, 2 * DRUMS.length),
      grid.places.length,
      meterInput(grid),
    ],
  },
  ownSounds: { size: OWN_SOUND_SIZE, of: ({ ownSounds }) => rowsIn(ownSounds) },
  steadiness: {
    size: STEADINESS_SIZE,
    of:
      ({ sounds, grid }) =>
      (step, out, at) =>
        writeSteadiness(sounds.noise, grid.stepsPerBar, step, out, at),
  },
  overlaps: { size: OVERLAP_SIZE, of: ({ strokes }) => overlapsIn(strokes.chances) },
  place: { size: PLACE_KINDS, of: ({ placeKinds, places }) => rowsAt(placeKinds, (step) => places[step]) },
};

function describePlace(place: number, grid: BarGrid): number[] {
  const { length } = grid.places;
  const step = place % length;
  // Only an even bar has a backbeat.
  const isBackbeat = meterInput(grid) % 2 === 0 && Math.floor(place / length) % 2 === 1;
  return [
    place === 0,
    step === 0,
    step === grid.offbeat,
    step === length - 1,
    isBackbeat,
    isBackbeat && step === 0,
  ].map(Number);
}

/** Sets each step against the song's own drum sounds and its other bars. */
export function* describePart(
  strokes: Strokes,
  sounds: StepSounds,
  places: readonly number[],
  grid: BarGrid,
): Sliced<StepInputs> {
  const bars = yield* compareBars(strokes.odds, strokes.chances, places, grid.stepsPerBar);
  const ownSounds = yield* learnOwnSounds(strokes.odds, strokes.chances, sounds);
  const placeKinds = yield* fillTable('drumPart', grid.stepsPerBar, PLACE_KINDS, (place, out, at) =>
    out.set(describePlace(place, grid), at),
  );
  return inputsByStep(PART_INPUTS, { strokes, sounds, grid, places, bars, ownSounds, placeKinds });
}
