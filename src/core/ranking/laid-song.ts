import { STEPS_PER_QUARTER } from '@/core/catalog/parts/types';
import { digitPositions } from '@/core/music/bar';
import type { Drum } from '@/core/music/drum-part';
import { readTimeSig } from '@/core/music/time-signature';
import { sum, zeros } from '@/lib/numbers';

import { mapDrums, type WrittenLoop } from './song/written-loop';
import type { SongDescription } from './types';

/** In steps. A slot further than this from any step of the pattern can meet no stroke. */
const ON_A_STEP = 0.25;

/** One drum of a song's loop on the steps of a pattern's, twice over so that any start reads straight on. */
export interface LaidRow {
  readonly chances: readonly number[];
  /** The hits to expect while the pattern's loop plays once. */
  readonly hits: number;
  /** The chance that there are none. */
  readonly silent: number;
}

export interface LaidLoop extends Readonly<Record<Drum, LaidRow>> {
  readonly share: number;
  /** In the pattern's steps. */
  readonly length: number;
}

/** The song's loops, for a pattern's loop of so many steps. */
export type LaidSong = (steps: number) => readonly LaidLoop[];

function layLoop(
  { share, bars }: WrittenLoop,
  places: readonly number[],
  barSteps: number,
  steps: number,
): LaidLoop {
  const rows = mapDrums((drum) => ([] as number[]).concat(...bars.map((bar) => bar[drum])));
  const slots = rows.kick.length;
  const length = Math.round((slots / places.length) * barSteps);
  const repeats = Math.ceil(steps / length);
  const scale = steps / (repeats * length);
  const stepOfSlot = Array.from({ length: slots * repeats }, (_, slot) => {
    const place = Math.floor(slot / places.length) * barSteps + places[slot % places.length];
    const step = Math.round(place);
    return Math.abs(place - step) < ON_A_STEP ? step % steps : -1;
  });
  const lay = (row: readonly number[]): LaidRow => {
    const chances = zeros(steps);
    for (let slot = 0, end = stepOfSlot.length; slot < end; slot++) {
      const step = stepOfSlot[slot];
      if (step >= 0) chances[step] += scale * row[slot % slots];
    }
    const hits = sum(row) * repeats;
    return { chances: chances.concat(chances), hits: scale * hits, silent: Math.exp(-hits) };
  };
  return { share, length, kick: lay(rows.kick), snare: lay(rows.snare), hat: lay(rows.hat) };
}

/** `pace` is the pattern's quarter notes to one of the song's. */
export function laySong(song: SongDescription, loops: readonly WrittenLoop[], pace: number): LaidSong {
  const barSteps = readTimeSig(song.timeSig).quarters * pace * STEPS_PER_QUARTER;
  const bySteps: Record<number, readonly LaidLoop[]> = {};
  let places: number[] | undefined;
  return (steps) =>
    (bySteps[steps] ??= loops.map((loop) => {
      places ??= digitPositions(song.timeSig, song.swingUnit).map((position) => position * barSteps);
      return layLoop(loop, places, barSteps, steps);
    }));
}
