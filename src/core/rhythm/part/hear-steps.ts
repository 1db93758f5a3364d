import { sigmoid } from '@/lib/numbers';

import { hearStrokes } from './hear-strokes';
import { inSlices } from './in-slices';
import type { MeasuredSong } from './measure-song';
import { loadPartNetwork, type PartWeights } from './networks';
import type { Table } from './table';
import { describePart } from './use-repeats';
import { describePlaces } from '../bars/bar-cues';
import { countSteps } from '../bars/bar-lines';
import type { Sliced } from '../types';

export interface CountedSteps {
  /** What each step sounds like alone, as `STROKE_OUTPUTS`. */
  readonly strokes: Table;
  /** Each step's place in its bar. */
  readonly places: readonly number[];
}

export interface HeardSteps extends CountedSteps {
  /** The chances of `PART_OUTPUTS`, once the song's repeats have had their say. */
  readonly chances: Table;
}

export function* countBars(
  { steps, sounds, changes, grid }: MeasuredSong,
  weights: Omit<PartWeights, 'part'>,
): Sliced<CountedSteps> {
  const strokes = yield* hearStrokes(steps, sounds, loadPartNetwork('strokes', weights.strokes));
  const describe = yield* describePlaces(steps, strokes, changes, grid);
  const network = loadPartNetwork('places', weights.places);
  const scores = yield* inSlices('bars', strokes.length, (step) => network(describe(step)));
  return { strokes, places: yield* countSteps(scores, grid) };
}

export function* hearSteps(song: MeasuredSong, weights: PartWeights): Sliced<HeardSteps> {
  const { strokes, places } = yield* countBars(song, weights);
  const describe = yield* describePart(strokes, song.sounds, places, song.grid);
  const network = loadPartNetwork('part', weights.part);
  const chances = yield* inSlices('drumPart', strokes.length, (step) => network(describe(step)).map(sigmoid));
  return { strokes, places, chances };
}
