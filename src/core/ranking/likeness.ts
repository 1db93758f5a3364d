import type { PartStrokes } from '@/core/catalog/parts/types';
import { DRUMS, type Drum } from '@/core/music/drum-part';
import { sum } from '@/lib/numbers';

import type { LaidLoop, LaidSong } from './laid-song';
import type { WrittenLoop } from './song/written-loop';

export const DRUM_WEIGHTS: Record<Drum, number> = { kick: 0.4, snare: 0.4, hat: 0.2 };

const { kick: KICK_WEIGHT, snare: SNARE_WEIGHT, hat: HAT_WEIGHT } = DRUM_WEIGHTS;

/**
 * The F-measures to expect, weighted, with the part started from its best bar, or `toBeat` if that is more. The inner
 * loop of ranking a card on Hermes, where a call for each drum would cost more than its strokes do.
 */
function partLikeness(loop: LaidLoop, part: PartStrokes, toBeat: number, hatWeight: number): number {
  const { steps, snareAt: kicks, timeAt, end } = part;
  let best = toBeat;
  for (let start = 0, starts = loop.starts; start < starts; start += part.stepsPerBar) {
    let row = loop.kick;
    let chances = row.chances;
    let shared = 0;
    let stroke = 0;
    while (stroke < kicks) shared += chances[steps[stroke++] + start];
    let likeness = KICK_WEIGHT * (kicks === 0 ? row.silent : (2 * shared) / (row.hits + kicks));
    if (likeness + SNARE_WEIGHT + hatWeight <= best) continue;

    const snares = timeAt - kicks;
    row = loop.snare;
    chances = row.chances;
    shared = 0;
    while (stroke < timeAt) shared += chances[steps[stroke++] + start];
    likeness += SNARE_WEIGHT * (snares === 0 ? row.silent : (2 * shared) / (row.hits + snares));
    if (likeness + hatWeight <= best) continue;

    const hats = end - timeAt;
    row = loop.hat;
    chances = row.chances;
    shared = 0;
    while (stroke < end) shared += chances[steps[stroke++] + start];
    likeness += hatWeight * (hats === 0 ? row.silent : (2 * shared) / (row.hits + hats));
    if (likeness > best) best = likeness;
  }
  return best;
}

/** The likeness of each part to one of the song's loops. */
export const partLikenesses = (
  song: LaidSong,
  parts: readonly PartStrokes[],
  loop: number,
  hatWeight = HAT_WEIGHT,
): number[] => parts.map((part) => partLikeness(song.lay(loop, part.length), part, 0, hatWeight));

/**
 * The likeness to expect over the whole song, each loop played with its better part. Null as soon as it is
 * sure to stay under `needed`, given the most that the loops after each could add.
 */
export function songLikeness(
  { shares, lay }: LaidSong,
  parts: readonly PartStrokes[],
  mostAfter: readonly number[],
  needed: number,
): number | null {
  let total = 0;
  for (let loop = 0, loops = shares.length; loop < loops; loop++) {
    const floor = (needed - total - mostAfter[loop]) / shares[loop];
    let best = floor > 0 ? floor : 0;
    for (let index = 0, count = parts.length; index < count; index++) {
      const part = parts[index];
      best = partLikeness(lay(loop, part.length), part, best, HAT_WEIGHT);
    }
    if (best === floor) return null;
    total += shares[loop] * best;
  }
  return total;
}

/** The likeness of kick and snare alone. */
export const kickAndSnareLikeness = (song: LaidSong, parts: readonly PartStrokes[]): number =>
  sum(song.shares.map((share, loop) => share * Math.max(...partLikenesses(song, parts, loop, 0)))) /
  (KICK_WEIGHT + SNARE_WEIGHT);

/** No strokes do better than the likeliest few, however many those are. */
function rowCeiling(row: readonly number[]): number {
  const rising = new Float64Array(row).sort();
  const hits = sum(row);
  let best = Math.exp(-hits);
  for (let count = 1, shared = 0; count <= rising.length; count++) {
    shared += rising[rising.length - count];
    if (2 * shared > best * (hits + count)) best = (2 * shared) / (hits + count);
  }
  return best;
}

/** The most likeness that any pattern could have with the loop. */
export const likenessCeiling = ({ bars }: WrittenLoop): number =>
  sum(
    DRUMS.map(
      (drum) => DRUM_WEIGHTS[drum] * rowCeiling(([] as number[]).concat(...bars.map((bar) => bar[drum]))),
    ),
  );
