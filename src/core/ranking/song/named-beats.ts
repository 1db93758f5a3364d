import { clamp, mean } from '@/lib/numbers';

import type { WrittenBar } from './written-loop';

/** Beats that a drummer knows by name, and would swap for no other. */
export const NAMED_BEATS = ['oneDrop', 'fourOnTheFloor', 'twoStep', 'twoBeat', 'jazzTime'] as const;
export type NamedBeat = (typeof NAMED_BEATS)[number];

/** 0 at `none` and beyond, 1 at `full` and beyond. */
export const ramp = (value: number, none: number, full: number) =>
  clamp((value - none) / (full - none), 0, 1);

/** The mean chance in these sixteenths of a 4/4 bar. */
export const at = (row: readonly number[], ...slots: number[]) => mean(slots.map((slot) => row[slot]));
const played = (row: readonly number[], ...slots: number[]) => ramp(at(row, ...slots), 0.35, 0.7);
const left = (row: readonly number[], ...slots: number[]) => ramp(at(row, ...slots), 0.5, 0.25);
const between = (bpm: number, low: number, high: number) =>
  ramp(bpm, low - 8, low) * ramp(bpm, high + 8, high);

const isDrumAndBassTempo = (bpm: number) => ramp(bpm, 164, 170) * ramp(bpm, 186, 180);

/** From 0 to 1: how surely a bar of 4/4 is the beat. Some are counted at either of two tempos, so they have two spellings. */
export const NAMED_BEAT_TESTS: Record<NamedBeat, (bar: WrittenBar, bpm: number) => number> = {
  // The bass is often taken for a kick on 1, so the drop need only stand out.
  oneDrop: ({ kick }, bpm) =>
    Math.max(
      played(kick, 4, 12) * ramp(at(kick, 4, 12) - at(kick, 0, 8), 0.15, 0.4) * between(bpm, 55, 105),
      played(kick, 8) *
        ramp(kick[8] - kick[0], 0.25, 0.5) *
        left(kick, 4, 12) *
        left(kick, 6, 10) *
        between(bpm / 2, 55, 100),
    ),
  fourOnTheFloor: ({ kick, snare }, bpm) =>
    played(kick, 0, 8) *
    played(kick, 4, 12) *
    left(kick, 2, 6, 10, 14) *
    left(snare, 2, 6, 10, 14) *
    between(bpm, 112, 145),
  // Rock at this tempo comes close, so the figure must be beyond doubt.
  twoStep: ({ kick, snare }, bpm) =>
    Math.max(
      ramp(kick[10] - Math.max(kick[6], kick[8]), 0.55, 0.8) * played(snare, 4, 12) * isDrumAndBassTempo(bpm),
      played(kick, 5, 13) * played(snare, 2, 6, 10, 14) * isDrumAndBassTempo(2 * bpm),
    ),
  twoBeat: ({ kick, snare }, bpm) =>
    Math.max(
      played(kick, 0, 8) * left(kick, 6, 10) * played(snare, 4, 12) * ramp(bpm, 175, 190),
      played(kick, 0, 4, 8, 12) * played(snare, 2, 6, 10, 14) * ramp(2 * bpm, 175, 190),
    ),
  jazzTime: ({ kick, snare, hat }) =>
    played(hat, 4, 12) *
    ramp(Math.max(at(snare, 4, 12), snare[8]), 0.6, 0.4) *
    ramp(at(kick, 0, 8), 0.85, 0.6),
};
