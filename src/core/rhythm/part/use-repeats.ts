import { DRUMS } from '@/core/music/drum-part';

import { STROKE, type Strokes } from './hear-strokes';
import { compareBars, type BarContext } from './like-bars';
import { learnOwnSounds, OWN_SOUND_SIZE } from './own-sounds';
import { OVERLAP_SIZE, overlapsIn, STEADINESS_SIZE, steadinessAt } from './steadiness';
import type { StepSounds } from './step-sounds';
import { around, inputsByStep, meanRow, newRow, upTo, type StepInputs } from './table';
import { meterInput, type BarGrid } from '../bars/bar-grid';
import { offsetsOf, type InputBlocks } from '../network';
import type { Sliced } from '../types';

/** Log odds that each drum is struck on a step, and that the drummer plays in its bar at all. */
export const PART_OUTPUTS = { kick: 1, snare: 1, hat: 1, playing: 1 };
export const PART = offsetsOf(PART_OUTPUTS);

const DRUM_COLUMNS = upTo(DRUMS.length);
const [HERE, BESIDE] = [[0], [-1, 1]];

interface Source {
  readonly strokes: Strokes;
  readonly sounds: StepSounds;
  readonly grid: BarGrid;
  readonly overlaps: readonly number[];
  readonly ownSounds: (step: number) => number[];
  readonly bar: BarContext;
  readonly song: readonly number[];
  /** The places that bear on this one: itself, the steps, offbeats and beats beside it, and two beats on. */
  readonly related: readonly number[];
  readonly placeKinds: readonly number[];
  readonly step: number;
  readonly place: number;
}

function atPlaces(bar: readonly number[], place: number, offsets: readonly number[]): number[] {
  const drums = DRUMS.length;
  const values = newRow(offsets.length * drums);
  for (let i = 0, to = 0; i < offsets.length; i++) {
    const from = ((place + offsets[i]) * drums + bar.length) % bar.length;
    for (let drum = 0; drum < drums; drum++) values[to++] = bar[from + drum];
  }
  return values;
}

export const PART_INPUTS: InputBlocks<Source> = {
  heard: { size: STROKE.timekeeper, measure: ({ strokes, step }) => strokes.odds[step] },
  neighbours: {
    size: 2 * DRUMS.length,
    measure: ({ strokes, step }) => around(strokes.chances, step, BESIDE, DRUM_COLUMNS),
  },
  likeBars: {
    size: 8 * DRUMS.length,
    measure: ({ bar, place, related }) => atPlaces(bar.alike, place, related),
  },
  phrase: { size: DRUMS.length, measure: ({ bar, place }) => atPlaces(bar.inPhrase, place, HERE) },
  bar: { size: 2 * DRUMS.length + 1, measure: ({ bar }) => bar.summary },
  song: { size: 2 * DRUMS.length + 2, measure: ({ song }) => song },
  ownSounds: { size: OWN_SOUND_SIZE, measure: ({ ownSounds, step }) => ownSounds(step) },
  steadiness: {
    size: STEADINESS_SIZE,
    measure: ({ sounds, step, grid }) => steadinessAt(sounds.noise, step, grid.stepsPerBar),
  },
  overlaps: { size: OVERLAP_SIZE, measure: ({ overlaps }) => overlaps },
  place: { size: 6, measure: ({ placeKinds }) => placeKinds },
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
  const { offbeat, stepsPerBar } = grid;
  const beat = grid.places.length;
  const bars = yield* compareBars(strokes.odds, strokes.chances, places, stepsPerBar);
  const ownSounds = yield* learnOwnSounds(strokes.odds, strokes.chances, sounds);
  const summaries = [...new Set(bars)].map(({ summary }) => summary);
  const song = [...meanRow(summaries, undefined, 2 * DRUMS.length), beat, meterInput(grid)];
  const overlaps = overlapsIn(strokes.chances);
  const related = [0, -1, 1, offbeat - beat, offbeat, -beat, beat, 2 * beat];
  const kinds = upTo(stepsPerBar).map((place) => describePlace(place, grid));
  return inputsByStep(PART_INPUTS, (step) => {
    const place = places[step];
    return {
      strokes,
      sounds,
      grid,
      overlaps,
      ownSounds,
      bar: bars[step],
      song,
      related,
      placeKinds: kinds[place],
      step,
      place,
    };
  });
}
