import { beatBpm, type SongTempo } from '@/core/music/pedal-tempo';
import { nearestLevel } from '@/core/music/tempo-levels';
import { readTimeSig } from '@/core/music/time-signature';

import type { ExcerptBars } from './excerpt';

const ROUNDING = 1e-6;

/** Where the song's beats fall in one turn of a loop. */
export interface BeatGrid {
  /** How many beats a turn holds. */
  readonly beats: number;
  /** The beat on which the first bar begins. Those before it end the last bar. */
  readonly downbeat: number;
  /** Seconds into the loop, one for every `beatsPerMark` beats, from 0. */
  readonly marks: readonly number[];
  readonly beatsPerMark: number;
}

/** The song as it was tracked, and as the player says it is. */
export interface Counting {
  readonly detected: SongTempo;
  readonly corrected: SongTempo;
  /** How many corrected beats after the tracked bar line the true one lies. */
  readonly downbeatShift?: number;
}

const wrap = (value: number, length: number) => ((value % length) + length) % length;
const isWhole = (value: number) => Math.abs(value - Math.round(value)) < ROUNDING;

export function secondsAt({ marks, beatsPerMark }: BeatGrid, beat: number): number {
  const position = beat / beatsPerMark;
  const mark = Math.min(Math.floor(position), marks.length - 2);
  return marks[mark] + (position - mark) * (marks[mark + 1] - marks[mark]);
}

export const loopSeconds = (grid: BeatGrid) => secondsAt(grid, grid.beats);

/** How many beats have passed since the first bar line, at a time in the loop. */
export function beatsFromDownbeat(
  { marks, beatsPerMark, beats, downbeat }: BeatGrid,
  seconds: number,
): number {
  let mark = 0;
  while (mark < marks.length - 2 && marks[mark + 1] <= seconds) mark++;
  const position = mark + (seconds - marks[mark]) / (marks[mark + 1] - marks[mark]);
  return wrap(position * beatsPerMark - downbeat, beats);
}

export const steadyGrid = (bpm: number, beats: number): BeatGrid => ({
  beats,
  downbeat: 0,
  marks: [0, 60 / bpm],
  beatsPerMark: 1,
});

/** Whole bars, in pairs where there are several, since many patterns take two. */
function inWholeBars(beats: number, beatsPerBar: number): number {
  const bars = Math.floor(beats / beatsPerBar + ROUNDING);
  return bars === 0 ? beats : (bars === 1 ? 1 : bars - (bars % 2)) * beatsPerBar;
}

/** Follows the tracked beats, unless the corrected tempo has nothing to do with them: then it is steady. */
export function excerptGrid(
  excerpt: ExcerptBars,
  { detected, corrected, downbeatShift = 0 }: Counting,
): BeatGrid {
  const marks = excerpt.beats;
  const beatsPerBar = readTimeSig(corrected.timeSig).beats;
  const bpm = beatBpm(corrected);
  const level = nearestLevel(bpm / beatBpm(detected));
  if (level === null) {
    const beats = inWholeBars((marks[marks.length - 1] * bpm) / 60, beatsPerBar);
    return { ...steadyGrid(bpm, beats), downbeat: wrap(downbeatShift, beatsPerBar) };
  }

  const trackedBar = readTimeSig(detected.timeSig).beats * level;
  const beatsPerMark = (excerpt.bars * trackedBar) / (marks.length - 1);
  // Bars that cut across the tracked ones are counted from the song's start, so that all sections agree.
  const barsAgree = isWhole(trackedBar / beatsPerBar) || isWhole(beatsPerBar / trackedBar);
  const beatsBefore = barsAgree ? 0 : excerpt.firstBeat * beatsPerMark;
  return {
    beats: inWholeBars(excerpt.bars * trackedBar, beatsPerBar),
    downbeat: wrap(downbeatShift - beatsBefore, beatsPerBar),
    marks,
    beatsPerMark,
  };
}
