import type { DrumPart } from './drum-part';

/** Rises when analyzing a song again would give a better answer. */
export const ENGINE_VERSION = 2;

export const GROOVES = ['eighth', 'sixteenth'] as const;
export const FEELS = ['straight', 'swing'] as const;
export const METERS = ['binary', 'ternary'] as const;
export const SWING_UNITS = ['eighth', 'sixteenth'] as const;
export const SONG_TIME_SIGS = ['4/4', '3/4', '6/8', '12/8', '5/4', '7/4', '7/8'] as const;
export const DRIFT_DIRECTIONS = ['faster', 'slower', 'varies'] as const;
export const BEAT_UNITS = ['quarter', 'dottedQuarter'] as const;

export type Groove = (typeof GROOVES)[number];
export type Feel = (typeof FEELS)[number];
export type Meter = (typeof METERS)[number];
export type SwingUnit = (typeof SWING_UNITS)[number];
export type SongTimeSig = (typeof SONG_TIME_SIGS)[number];
export type BeatUnit = (typeof BEAT_UNITS)[number];
export type DriftDirection = (typeof DRIFT_DIRECTIONS)[number];

export interface RhythmFeatures {
  readonly onsetStrength: { readonly mean: number; readonly peak: number };
  /** Hi-hat hits a quarter note, which is the beat as the pedal counts it. */
  readonly hatsPerQuarter: number;
  /** From 0 (no drums, so the accents say little) to 1 (a clear kit). */
  readonly drumPresence: number;
  /**
   * One bar as the catalog writes it: a digit 0 to 9 for each sixteenth. Under eighth swing a beat's
   * digits stand at 0, 1/3, 2/3 and 5/6 of it, and under sixteenth swing at 0, 1/3, 1/2 and 5/6.
   * The downbeat is a guess, so the bar may be turned by whole beats.
   */
  readonly kickAccents: string;
  readonly snareAccents: string;
}

/** What was heard in a song. Confidences are whole numbers from 0 to 100. */
export interface Rhythm {
  /** The beat one would tap, counted in `beatUnit`, from 60 to 200 with one decimal. */
  readonly bpm: number;
  /** The dotted quarter in 6/8 and 12/8, unless that is under 60 BPM. */
  readonly beatUnit: BeatUnit;
  readonly bpmConfidence: number;
  /** The next most likely tempo, in the same unit. */
  readonly alternativeBpm: number | null;
  /** That tempo with its own meter. Missing from songs that the first engine analyzed. */
  readonly alternative?: Pick<Rhythm, 'bpm' | 'beatUnit' | 'timeSig'> | null;
  /** The slowest and fastest stretch, when the tempo moves. */
  readonly tempoDrift: {
    readonly minBpm: number;
    readonly maxBpm: number;
    readonly direction?: DriftDirection;
  } | null;
  readonly meter: Meter;
  readonly timeSig: SongTimeSig;
  readonly meterConfidence: number;
  /** The next most likely time signature of the other meter. */
  readonly alternativeTimeSig: SongTimeSig;
  readonly groove: Groove;
  readonly grooveConfidence: number;
  readonly feel: Feel;
  /** The offbeat's place in its pair: 0.5 is even, 0.67 a triplet. */
  readonly swingRatio: number;
  /** Which notes swing; null when straight. */
  readonly swingUnit: SwingUnit | null;
  readonly feelConfidence: number;
  readonly features: RhythmFeatures;
  /** Missing from a tapped song, and from one that the first engine analyzed. */
  readonly drumPart?: DrumPart;
}

/** Where the beats fall in the recording, in seconds. Too long for a song's record, so it is not stored there. */
export interface BeatTimes {
  /** Every beat that one would tap: dotted quarters in 6/8 and 12/8, eighths in 7/8, otherwise quarters. */
  readonly beats: readonly number[];
  /** The beats that begin a bar. A bar may be cut short where the song adds or drops beats. */
  readonly barStarts: readonly number[];
}
