import type { Rhythm } from '@/core/music/rhythm';

export type RhythmStep = 'spectrum' | 'harmony' | 'drums' | 'periodicity' | 'beats' | 'groove';

export type RhythmOutcome =
  | { readonly ok: true; readonly rhythm: Rhythm }
  | { readonly ok: false; readonly problem: 'silent' | 'noPulse' };

/** Work that names its step before each short slice, so that the caller can draw or stop. */
export type Sliced<Result> = Generator<RhythmStep, Result, void>;
