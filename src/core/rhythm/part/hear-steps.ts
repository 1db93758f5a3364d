import { hearStrokes, type Strokes } from './hear-strokes';
import type { MeasuredSong } from './measure-song';
import type { PartNetworks } from './networks';
import { chancesOf, hearEach } from './step-inputs';
import type { Table } from './table';
import { describePart, PART_OUTPUTS } from './use-repeats';
import { describePlaces } from '../bars/bar-cues';
import { countSteps, PLACE_OUTPUTS } from '../bars/bar-lines';
import { firstAudibleStep } from '../bars/beat-times';
import { widthOf, type Network } from '../network';
import type { Sliced } from '../types';

export interface HeardSteps {
  readonly strokes: Strokes;
  /** Each step's place in its bar. */
  readonly places: readonly number[];
  /** The chances of `PART_OUTPUTS`, once the song's repeats have had their say. */
  readonly chances: Table;
}

export function* countBars(
  { steps, changes, grid }: MeasuredSong,
  strokes: Strokes,
  network: Network,
): Sliced<number[]> {
  const describe = yield* describePlaces(steps, strokes.chances, changes, grid);
  const scores = yield* hearEach('bars', steps.due.length, widthOf(PLACE_OUTPUTS), network, describe);
  return yield* countSteps(scores, grid, firstAudibleStep(steps));
}

export function* hearSteps(song: MeasuredSong, networks: PartNetworks): Sliced<HeardSteps> {
  const strokes = yield* hearStrokes(song.steps, song.sounds, networks.strokes);
  const places = yield* countBars(song, strokes, networks.places);
  const describe = yield* describePart(strokes, song.sounds, places, song.grid);
  const odds = yield* hearEach('drumPart', places.length, widthOf(PART_OUTPUTS), networks.part, describe);
  return { strokes, places, chances: yield* chancesOf(odds) };
}
