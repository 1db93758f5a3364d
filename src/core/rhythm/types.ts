import type { BeatTimes, Rhythm } from '@/core/music/rhythm';

/** The steps that follow the tempo's, and hear what is played to it. */
export const GROOVE_STEPS = ['groove', 'bars', 'drumPart', 'sections'] as const;
export type RhythmStep =
  'spectrum' | 'harmony' | 'drums' | 'periodicity' | 'beats' | (typeof GROOVE_STEPS)[number];

export type RhythmOutcome =
  | { readonly ok: true; readonly rhythm: Rhythm; readonly times: BeatTimes }
  | { readonly ok: false; readonly problem: 'silent' | 'noPulse' };

/** Work that names its step before each short slice, so that the caller can draw or stop. */
export type Sliced<Result> = Generator<RhythmStep, Result, void>;
