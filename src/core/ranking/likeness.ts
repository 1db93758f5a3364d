import type { PartStrokes } from '@/core/catalog/parts/types';
import { DRUMS, type Drum } from '@/core/music/drum-part';
import { sum, weightedMean } from '@/lib/numbers';

import type { LaidLoop, LaidRow, LaidSong } from './laid-song';
import type { WrittenLoop } from './song/written-loop';

export const DRUM_WEIGHTS: Record<Drum, number> = { kick: 0.4, snare: 0.4, hat: 0.2 };

const { kick: KICK_WEIGHT, snare: SNARE_WEIGHT, hat: HAT_WEIGHT } = DRUM_WEIGHTS;

/** The F-measure to expect of these strokes against the song's. */
function rowLikeness(row: LaidRow, strokes: readonly number[], start: number): number {
  const count = strokes.length;
  if (count === 0) return row.silent;
  const { chances } = row;
  let shared = 0;
  for (let stroke = 0; stroke < count; stroke++) shared += chances[strokes[stroke] + start];
  return (2 * shared) / (row.hits + count);
}

/** From 0 to 1, with the part started from its best bar, or `toBeat` if that is more. */
function partLikeness(loop: LaidLoop, part: PartStrokes, toBeat: number): number {
  const { stepsPerBar } = part;
  const steps = part.bars * stepsPerBar;
  const starts = steps < loop.length ? steps : loop.length;
  let best = toBeat;
  for (let start = 0; start < starts; start += stepsPerBar) {
    const drums =
      KICK_WEIGHT * rowLikeness(loop.kick, part.kick, start) +
      SNARE_WEIGHT * rowLikeness(loop.snare, part.snare, start);
    // The hats are most of the strokes.
    if (drums + HAT_WEIGHT <= best) continue;
    const likeness = drums + HAT_WEIGHT * rowLikeness(loop.hat, part.time, start);
    if (likeness > best) best = likeness;
  }
  return best;
}

/** For each of the song's loops, the likeness of each part. */
export function likenessTable(song: LaidSong, parts: readonly PartStrokes[]): number[][] {
  const laid = parts.map(({ bars, stepsPerBar }) => song(bars * stepsPerBar));
  return laid[0].map((_, loop) => parts.map((part, index) => partLikeness(laid[index][loop], part, 0)));
}

/**
 * The likeness to expect over the whole song, each loop played with its better part. Null as soon as it is
 * sure to stay under `needed`, given the most that each loop allows.
 */
export function songLikeness(
  song: LaidSong,
  parts: readonly PartStrokes[],
  ceilings: readonly number[],
  needed: number,
) {
  const loops = song(parts[0].bars * parts[0].stepsPerBar);
  let total = 0;
  for (let loop = 0; loop < loops.length; loop++) total += loops[loop].share * ceilings[loop];
  for (let loop = 0; loop < loops.length; loop++) {
    const { share } = loops[loop];
    total -= share * ceilings[loop];
    const floor = share > 0 ? (needed - total) / share : 0;
    let best = floor > 0 ? floor : 0;
    for (let index = 0; index < parts.length; index++) {
      const part = parts[index];
      best = partLikeness(song(part.bars * part.stepsPerBar)[loop], part, best);
    }
    if (floor > 0 && best === floor) return null;
    total += share * best;
  }
  return total;
}

/** The likeness of kick and snare alone. */
export function kickAndSnareLikeness(song: LaidSong, parts: readonly PartStrokes[]): number {
  const noHats = { chances: [], hits: 0, silent: 0 };
  const withoutHats = (steps: number) => song(steps).map((loop) => ({ ...loop, hat: noHats }));
  const table = likenessTable(
    withoutHats,
    parts.map((part) => ({ ...part, time: [] })),
  );
  const loops = song(parts[0].bars * parts[0].stepsPerBar).map(({ share }) => ({ weight: share }));
  return weightedMean(loops, (_, loop) => Math.max(...table[loop])) / (KICK_WEIGHT + SNARE_WEIGHT);
}

/** No strokes do better than the likeliest few, however many those are. */
function rowCeiling(row: number[]): number {
  const hits = sum(row);
  let best = Math.exp(-hits);
  let shared = 0;
  row
    .sort((a, b) => b - a)
    .forEach((chance, index) => (best = Math.max(best, (2 * (shared += chance)) / (hits + index + 1))));
  return best;
}

/** The most likeness that any pattern could have with the loop. */
export const likenessCeiling = ({ bars }: WrittenLoop): number =>
  sum(
    DRUMS.map(
      (drum) => DRUM_WEIGHTS[drum] * rowCeiling(([] as number[]).concat(...bars.map((bar) => bar[drum]))),
    ),
  );
