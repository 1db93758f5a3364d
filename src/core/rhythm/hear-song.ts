import type { DrumPart } from '@/core/music/drum-part';
import type { BeatTimes } from '@/core/music/rhythm';

import { barGridOf, type Counting } from './bars/bar-grid';
import { barsOf } from './bars/bar-lines';
import { audibleBars, beatTimesOf } from './bars/beat-times';
import type { Steps } from './bars/track-steps';
import { hearSteps, type HeardSteps } from './part/hear-steps';
import { measureSong, type MeasuredSong } from './part/measure-song';
import { loadPartNetworks, type PartWeights } from './part/networks';
import fittedWeights from './part/weights.json';
import { measureDrive } from './sections/drive';
import { writePart } from './sections/write-part';
import type { Recording } from './signal/recording';
import type { Sliced } from './types';

export interface WholeSong {
  readonly drumPart: DrumPart;
  readonly times: BeatTimes;
  /** What the record is boiled down from. */
  readonly steps: Steps;
  readonly heard: HeardSteps;
}

/** Other weights are for trying a fit before it ships. */
export function* readSong(
  song: MeasuredSong,
  durationSec: number,
  weights: PartWeights = fittedWeights,
): Sliced<WholeSong> {
  const { steps, grid } = song;
  const heard = yield* hearSteps(song, loadPartNetworks(weights));
  yield 'bars';
  const bars = audibleBars(barsOf(heard.places, grid), steps);
  const times = beatTimesOf(steps, heard.places, bars, grid);
  const part = yield* writePart({ ...heard, grid, bars, barStarts: times.barStarts, durationSec });
  return { drumPart: { ...part, drive: measureDrive(song, heard.chances) }, times, steps, heard };
}

/** Hears a song from end to end, once its tempo and meter are known: its bars, its drum part and its sections. */
export function* hearSong(recording: Recording, beatBpm: number, counting: Counting): Sliced<WholeSong> {
  return yield* readSong(yield* measureSong(recording, beatBpm, barGridOf(counting)), recording.durationSec);
}
