import { beatBpm } from '@/core/music/pedal-tempo';
import { clamp, mean, weightedMean } from '@/lib/numbers';

import type { SongDescription } from '../types';
import type { WrittenBar, WrittenLoop } from './written-loop';

/** Beats that a drummer knows by name, and would swap for no other. */
export const NAMED_BEATS = ['oneDrop', 'fourOnTheFloor', 'twoStep', 'twoBeat', 'jazzTime'] as const;
export type NamedBeat = (typeof NAMED_BEATS)[number];

/** Each from 0, surely not, to 1, surely so. A gentle song is soft and has no drums. */
export type Character = Readonly<
  Record<NamedBeat | 'offbeatHats' | 'soft' | 'slow' | 'gentle' | 'drumsHeard' | 'brushed', number>
>;

export const ramp = (value: number, none: number, full: number) =>
  clamp((value - none) / (full - none), 0, 1);

const at = (row: readonly number[], ...slots: number[]) => mean(slots.map((slot) => row[slot]));
const played = (row: readonly number[], ...slots: number[]) => ramp(at(row, ...slots), 0.35, 0.7);
const left = (row: readonly number[], ...slots: number[]) => ramp(at(row, ...slots), 0.5, 0.25);
const between = (bpm: number, low: number, high: number) =>
  ramp(bpm, low - 8, low) * ramp(bpm, high + 8, high);

const offbeatLead = (row: readonly number[]) => at(row, 2, 6, 10, 14) - at(row, 0, 4, 8, 12);

/** Several are counted at either of two tempos, an octave apart, so each has its two spellings. */
const IN_A_BAR: Record<NamedBeat, (bar: WrittenBar, bpm: number) => number> = {
  // The bass is often taken for a kick on 1, so the drop need only stand out.
  oneDrop: ({ kick }, bpm) =>
    Math.max(
      played(kick, 4, 12) * ramp(at(kick, 4, 12) - at(kick, 0, 8), 0.15, 0.4) * between(bpm, 55, 105),
      played(kick, 8) *
        ramp(kick[8] - kick[0], 0.25, 0.5) *
        left(kick, 4, 12) *
        left(kick, 6, 10) *
        between(bpm / 2, 55, 90),
    ),
  fourOnTheFloor: ({ kick, snare }, bpm) =>
    played(kick, 0, 8) *
    played(kick, 4, 12) *
    left(kick, 2, 6, 10, 14) *
    left(snare, 2, 6, 10, 14) *
    between(bpm, 112, 145),
  twoStep: ({ kick, snare }, bpm) =>
    Math.max(
      played(kick, 10) * left(kick, 8) * played(snare, 4, 12) * between(bpm, 166, 180),
      played(kick, 5, 13) * played(snare, 2, 6, 10, 14) * between(2 * bpm, 166, 180),
    ),
  twoBeat: ({ kick, snare }, bpm) =>
    Math.max(
      played(kick, 0, 8) * left(kick, 6, 10) * played(snare, 4, 12) * ramp(bpm, 175, 190),
      played(kick, 0, 4, 8, 12) * played(snare, 2, 6, 10, 14) * ramp(2 * bpm, 175, 190),
    ),
  jazzTime: ({ kick, snare }) =>
    ramp(Math.max(at(snare, 4, 12), snare[8]), 0.6, 0.4) * ramp(at(kick, 0, 8), 0.85, 0.6),
};

export function characterOf(song: SongDescription, loops: readonly WrittenLoop[]): Character {
  const { drumPart, features, timeSig, swingUnit } = song;
  const bpm = beatBpm(song);
  const bars = loops.flatMap(({ share, bars }) => bars.map((bar) => ({ bar, weight: share / bars.length })));
  const hasDrums = drumPart
    ? Number(drumPart.loops.length > 0)
    : ramp(features?.drumPresence ?? 1, 0.15, 0.3);
  const drumsHeard = drumPart || /[1-9]/.test(features?.kickAccents ?? '') ? hasDrums : 0;
  // The name holds when it does for most of the song.
  const named = (beat: NamedBeat) =>
    timeSig === '4/4'
      ? drumsHeard *
        ramp(
          weightedMean(bars, ({ bar }) => IN_A_BAR[beat](bar, bpm)),
          0.2,
          0.7,
        )
      : 0;
  const soft = drumPart ? ramp(drumPart.drive, 0.5, 0.3) : 0;
  return {
    oneDrop: named('oneDrop'),
    fourOnTheFloor: named('fourOnTheFloor'),
    twoStep: named('twoStep'),
    twoBeat: named('twoBeat'),
    jazzTime: swingUnit === 'eighth' ? named('jazzTime') : 0,
    gentle: soft * (1 - hasDrums),
    drumsHeard,
    offbeatHats:
      timeSig === '4/4'
        ? ramp(
            weightedMean(bars, ({ bar }) => offbeatLead(bar.hat)),
            0.15,
            0.4,
          )
        : 0,
    soft,
    slow: ramp(bpm, 80, 68),
    brushed: Number(drumPart?.loops[0]?.snareVoice === 'brushes'),
  };
}
