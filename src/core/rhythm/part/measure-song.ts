import { measureSteps, stepProbes, type StepSounds } from './step-sounds';
import type { Table } from './table';
import { takeSpectra } from './take-spectra';
import type { BarGrid } from '../bars/bar-grid';
import { measureChordChanges, notesProbe } from '../bars/chord-changes';
import { trackSteps, type Steps } from '../bars/track-steps';
import type { Recording } from '../signal/recording';
import type { Sliced } from '../types';

/** All that is measured of a song before any network hears it. */
export interface MeasuredSong {
  readonly grid: BarGrid;
  readonly steps: Steps;
  readonly sounds: StepSounds;
  readonly changes: Table;
}

export function* measureSong(recording: Recording, beatBpm: number, grid: BarGrid): Sliced<MeasuredSong> {
  const steps = yield* trackSteps(recording, beatBpm, grid);
  const probes = { ...stepProbes(recording, steps), notes: notesProbe(recording, steps, grid) };
  const spectra = yield* takeSpectra(recording, probes);
  const changes = yield* measureChordChanges(spectra.notes, steps, grid);
  return { grid, steps, changes, sounds: yield* measureSteps(recording, steps, spectra) };
}
