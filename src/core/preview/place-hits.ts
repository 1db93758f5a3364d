import { STEPS_PER_QUARTER, type PatternPart } from '@/core/catalog/parts/types';
import { isCompound, readTimeSig } from '@/core/music/time-signature';

import { secondsAt, type BeatGrid } from './beat-grid';
import type { KitVoice } from './kit/voices';

/** Less than any step, and more than the rounding of a tempo. */
const NEARLY_A_TURN = 1e-3;
const CLICK_VELOCITY = { downbeat: 127, beat: 112, triplet: 36 };

interface Stroke {
  readonly voice: KitVoice;
  /** MIDI's, 1 to 127. */
  readonly velocity: number;
}

/** Something that repeats, measured in the song's beats from a bar line. */
export interface Figure {
  readonly beats: number;
  readonly hits: readonly (Stroke & { readonly beat: number })[];
}

export interface PlacedHit extends Stroke {
  readonly atSec: number;
}

export function partFigure({ bars, stepsPerBar, hits }: PatternPart, quartersPerBeat: number): Figure {
  const stepsPerBeat = STEPS_PER_QUARTER * quartersPerBeat;
  return {
    beats: (bars * stepsPerBar) / stepsPerBeat,
    hits: hits.map(({ step, voice, velocity }) => ({ beat: step / stepsPerBeat, voice, velocity })),
  };
}

/** One bar. Compound time also ticks its eighths, which are all that tells 12/8 from 4/4. */
export function clickFigure(timeSig: string): Figure {
  const { beats } = readTimeSig(timeSig);
  const ticksPerBeat = isCompound(timeSig) ? 3 : 1;
  const hits = Array.from({ length: Math.ceil(beats * ticksPerBeat) }, (_, tick) => ({
    beat: tick / ticksPerBeat,
    voice: tick === 0 ? ('accentClick' as const) : ('click' as const),
    velocity: CLICK_VELOCITY[tick === 0 ? 'downbeat' : tick % ticksPerBeat === 0 ? 'beat' : 'triplet'],
  }));
  return { beats, hits };
}

/** Repeats a figure from the grid's downbeat once round the loop, and gives its hits in order of time. */
export function placeHits(figure: Figure, grid: BeatGrid): PlacedHit[] {
  const placed: PlacedHit[] = [];
  for (let start = 0; start < grid.beats; start += figure.beats) {
    for (const { beat, voice, velocity } of figure.hits) {
      if (start + beat > grid.beats - NEARLY_A_TURN) break;
      placed.push({ atSec: secondsAt(grid, (grid.downbeat + start + beat) % grid.beats), voice, velocity });
    }
  }
  return placed.sort((a, b) => a.atSec - b.atSec);
}
