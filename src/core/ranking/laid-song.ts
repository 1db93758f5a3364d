import { STEPS_PER_QUARTER } from '@/core/catalog/parts/types';
import { digitPositions } from '@/core/music/bar';
import type { Drum } from '@/core/music/drum-part';
import { readTimeSig } from '@/core/music/time-signature';
import { memoize } from '@/lib/memoize';

import { GRADING } from './grading';
import { mapDrums, type WrittenLoop } from './song/written-loop';
import type { SongDescription } from './types';

/** In steps. A slot further than this from any step of the pattern can meet no stroke. */
const ON_A_STEP = 0.25;

/** One drum of a song's loop on the steps of a pattern's, and on again, so that any start reads straight on. */
export interface LaidRow {
  readonly chances: Float64Array;
  /** The hits to expect while the pattern's loop plays once. */
  readonly hits: number;
  /** The chance that there are none. */
  readonly silent: number;
}

export interface LaidLoop extends Readonly<Record<Drum, LaidRow>> {
  /** In the pattern's steps: its loop may start on any bar line before this. */
  readonly starts: number;
}

/** A song at one pace. */
export interface LaidSong {
  /** For each loop, of the time in which drums play. */
  readonly shares: readonly number[];
  /** One of the loops, for a pattern's loop of so many steps. */
  readonly lay: (loop: number, steps: number) => LaidLoop;
}

/** The slots that may be played, and where they fall, in the song's bars. */
type Hits = Record<Drum, { readonly places: number[]; readonly chances: number[] }> & {
  readonly bars: number;
};

function hitsOf({ bars }: WrittenLoop, positions: readonly number[]): Hits {
  const slots = positions.length;
  const rows = mapDrums((drum) => {
    const row = ([] as number[]).concat(...bars.map((bar) => bar[drum]));
    const places: number[] = [];
    for (let slot = 0; slot < row.length; slot++)
      if (row[slot] > 0) places.push(Math.floor(slot / slots) + positions[slot % slots]);
    return { places, chances: row.filter((chance) => chance > 0) };
  });
  return { ...rows, bars: (bars.length * bars[0].kick.length) / slots };
}

function layLoop(loop: Hits, barSteps: number, steps: number): LaidLoop {
  const length = Math.round(loop.bars * barSteps);
  const repeats = Math.ceil(steps / length);
  const scale = steps / (repeats * length);
  const starts = Math.min(steps, length);
  const lay = ({ places, chances }: Hits[Drum]): LaidRow => {
    const laid = new Float64Array(steps + starts);
    let hits = 0;
    for (let bar = 0, end = repeats * loop.bars; bar < end; bar += loop.bars) {
      for (let hit = 0, count = places.length; hit < count; hit++) {
        const place = (bar + places[hit]) * barSteps;
        const step = (place + ON_A_STEP) | 0;
        hits += chances[hit];
        if (place - step >= ON_A_STEP) continue;
        const at = step % steps;
        laid[at] += scale * chances[hit];
        if (at < starts) laid[at + steps] = laid[at];
      }
    }
    return { chances: laid, hits: scale * hits, silent: GRADING.silenceTrust * Math.exp(-hits) };
  };
  return { starts, kick: lay(loop.kick), snare: lay(loop.snare), hat: lay(loop.hat) };
}

/** The song at any pace, which is the pattern's quarter notes to one of the song's. */
export function laySong(song: SongDescription, loops: readonly WrittenLoop[]): (pace: number) => LaidSong {
  const positions = digitPositions(song.timeSig, song.swingUnit);
  const hits = loops.map((loop) => hitsOf(loop, positions));
  const shares = loops.map(({ share }) => share);
  return memoize((pace: number) => {
    const barSteps = readTimeSig(song.timeSig).quarters * pace * STEPS_PER_QUARTER;
    const bySteps = loops.map((): LaidLoop[] => []);
    return { shares, lay: (loop, steps) => (bySteps[loop][steps] ??= layLoop(hits[loop], barSteps, steps)) };
  });
}
