import type { SwingUnit } from '@/core/music/rhythm';
import { readTimeSig } from '@/core/music/time-signature';

/** Holds sixteenths (every 3rd step), triplets (every 4th) and swung sixteenths (steps 4 and 10). */
export const STEPS_PER_QUARTER = 12;

/** What each voice does in a beat: bass, backbeat, keeping the time, or colour. */
export const VOICE_LINES = {
  kick: 'kick',
  handBass: 'kick',
  snare: 'snare',
  handSlap: 'snare',
  rim: 'snare',
  brush: 'snare',
  clap: 'snare',
  closedHat: 'time',
  openHat: 'time',
  pedalHat: 'time',
  ride: 'time',
  rideBell: 'time',
  shaker: 'time',
  tambourine: 'time',
  crash: 'other',
  highTom: 'other',
  midTom: 'other',
  lowTom: 'other',
  highHandDrum: 'other',
  lowHandDrum: 'other',
  cowbell: 'other',
  clave: 'other',
  scraper: 'other',
} as const;

export type Voice = keyof typeof VOICE_LINES;

/** Softer hits are ghost notes, which colour a beat without making it another. */
export const FIRM_VELOCITY = { kick: 45, snare: 45, time: 20, other: 45 } as const;

export const MAX_LOOP_BARS = 4;

export const stepsPerBar = (timeSig: string) => (readTimeSig(timeSig).sixteenths * STEPS_PER_QUARTER) / 4;

export interface PatternHit {
  /** From the loop's first downbeat. Swing is in the steps already. */
  readonly step: number;
  readonly voice: Voice;
  /** MIDI's, 1 to 127. */
  readonly velocity: number;
}

/** The main loop of one of a pattern's parts. */
export interface PatternPart {
  /** As the pedal counts, from 1. */
  readonly number: number;
  readonly timeSig: string;
  /** The fewest after which the loop repeats: mostly 1 or 2, and at most 4. */
  readonly bars: number;
  readonly stepsPerBar: number;
  readonly swingUnit: SwingUnit | null;
  /** Strokes a quarter note of whatever keeps the time. */
  readonly hatsPerQuarter: number;
  /** In order of time. */
  readonly hits: readonly PatternHit[];
}

/** The bare bones of a part, in one array because a card has thousands. */
export interface PartStrokes extends Pick<PatternPart, 'number' | 'stepsPerBar'> {
  /** Of the loop, in steps. */
  readonly length: number;
  /** Those of the kick's firm hits, then the snare's, then those that keep the time. In a line, each stands once. */
  readonly steps: Uint16Array;
  readonly snareAt: number;
  readonly timeAt: number;
  readonly end: number;
}
