import { STEPS_PER_QUARTER, type PartStrokes } from '@/core/catalog/parts/types';
import { digitPositions } from '@/core/music/bar';
import type { Drum } from '@/core/music/drum-part';
import { readTimeSig } from '@/core/music/time-signature';
import { memoize } from '@/lib/memoize';
import { zeros } from '@/lib/numbers';

import { mapDrums, type WrittenLoop } from './song/written-loop';
import type { SongDescription } from './types';

export const DRUM_WEIGHTS: Record<Drum, number> = { kick: 0.4, snare: 0.4, hat: 0.2 };

/** One drum of a song's loop on the steps of a pattern's, twice over so that any start reads straight on. */
interface LaidRow {
  readonly chances: readonly number[];
  /** The hits to expect while the pattern's loop plays once. */
  readonly hits: number;
  /** The chance that there are none. */
  readonly silent: number;
}

interface LaidLoop extends Readonly<Record<Drum, LaidRow>> {
  readonly share: number;
  /** In the pattern's steps. */
  readonly length: number;
}

/** The song's loops, for a pattern's loop of so many steps. */
export type LaidSong = (steps: number) => readonly LaidLoop[];

/** `pace` is the pattern's quarter notes to one of the song's. */
export function laySong(song: SongDescription, loops: readonly WrittenLoop[], pace: number): LaidSong {
  const barSteps = readTimeSig(song.timeSig).quarters * pace * STEPS_PER_QUARTER;
  const places = digitPositions(song.timeSig, song.swingUnit).map((position) => position * barSteps);
  return memoize((steps: number) =>
    loops.map(({ share, bars }) => {
      const rows = mapDrums((drum) => bars.flatMap((bar) => bar[drum]));
      const length = Math.round((rows.kick.length / places.length) * barSteps);
      const span = Math.ceil(steps / length) * length;
      const lay = (row: readonly number[]): LaidRow => {
        const chances = zeros(2 * steps);
        let hits = 0;
        for (let slot = 0; slot < (row.length * span) / length; slot++) {
          const chance = (row[slot % row.length] * steps) / span;
          const place = Math.floor(slot / places.length) * barSteps + places[slot % places.length];
          const step = Math.round(place) % steps;
          hits += chance;
          if (Math.abs(place - Math.round(place)) < 0.25) chances[step + steps] = chances[step] += chance;
        }
        return { chances, hits, silent: Math.exp((-hits * span) / steps) };
      };
      return { share, length, ...mapDrums((drum) => lay(rows[drum])) };
    }),
  );
}

/** The F-measure to expect of these strokes against the song's. */
function rowLikeness({ chances, hits, silent }: LaidRow, strokes: readonly number[], start: number): number {
  const count = strokes.length;
  if (count === 0) return silent;
  let shared = 0;
  for (let stroke = 0; stroke < count; stroke++) shared += chances[strokes[stroke] + start];
  return (2 * shared) / (hits + count);
}

/** From 0 to 1, with the part started from its best bar. */
function partLikeness(loop: LaidLoop, { kick, snare, time, bars, stepsPerBar }: PartStrokes): number {
  const starts = Math.min(bars * stepsPerBar, loop.length);
  let best = 0;
  for (let start = 0; start < starts; start += stepsPerBar) {
    const likeness =
      DRUM_WEIGHTS.kick * rowLikeness(loop.kick, kick, start) +
      DRUM_WEIGHTS.snare * rowLikeness(loop.snare, snare, start) +
      DRUM_WEIGHTS.hat * rowLikeness(loop.hat, time, start);
    if (likeness > best) best = likeness;
  }
  return best;
}

/** For each of the song's loops, the likeness of each part. */
export function likenessTable(song: LaidSong, parts: readonly PartStrokes[]): number[][] {
  const laid = parts.map(({ bars, stepsPerBar }) => song(bars * stepsPerBar));
  return laid[0].map((_, loop) => parts.map((part, index) => partLikeness(laid[index][loop], part)));
}

/** The likeness to expect over the whole song, each loop played with its better part. */
export function songLikeness(song: LaidSong, parts: readonly PartStrokes[]): number {
  let total = 0;
  const first = song(parts[0].bars * parts[0].stepsPerBar);
  for (let loop = 0; loop < first.length; loop++) {
    let best = 0;
    for (let index = 0; index < parts.length; index++) {
      const part = parts[index];
      const likeness = partLikeness(song(part.bars * part.stepsPerBar)[loop], part);
      if (likeness > best) best = likeness;
    }
    total += first[loop].share * best;
  }
  return total;
}

/** The same for kick and snare alone. */
export function kickAndSnareLikeness(song: LaidSong, parts: readonly PartStrokes[]): number {
  const noHats = { chances: [], hits: 0, silent: 0 };
  const withoutHats = (steps: number) => song(steps).map((loop) => ({ ...loop, hat: noHats }));
  const likeness = songLikeness(
    withoutHats,
    parts.map((part) => ({ ...part, time: [] })),
  );
  return likeness / (DRUM_WEIGHTS.kick + DRUM_WEIGHTS.snare);
}
