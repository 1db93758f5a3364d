export const DRUMS = ['kick', 'snare', 'hat'] as const;
export const TIMEKEEPERS = ['hat', 'ride', 'shaker', 'none'] as const;
export const SNARE_VOICES = ['snare', 'rim', 'brushes'] as const;

export type Drum = (typeof DRUMS)[number];
export type Timekeeper = (typeof TIMEKEEPERS)[number];
export type SnareVoice = (typeof SNARE_VOICES)[number];

/** With these, a song's record stays near a kilobyte. */
export const MAX_LOOPS = 3;
export const MAX_SECTIONS = 14;

const CERTAIN_DIGIT = 9;

/**
 * Whole bars from a bar line, cut into even steps. A row has one digit a step: the chance that the step is
 * played, from 0 (never) to 9 (always).
 */
export interface StepGrid {
  readonly bars: 1 | 2;
  /** 4 for straight and compound time, 3 for triplets and swung eighths, 6 for swung sixteenths. */
  readonly stepsPerQuarter: 3 | 4 | 6;
}

/** One of the beats that the drummer plays, without its fills. `hat` is whatever keeps the time. */
export interface DrumLoop extends StepGrid, Readonly<Record<Drum, string>> {
  readonly timekeeper: Timekeeper;
  readonly snareVoice: SnareVoice;
}

export interface Section {
  /** On a bar line, to a tenth of a second. */
  readonly fromSec: number;
  readonly toSec: number;
  /** Its place in `loops`, or null where the drums rest. */
  readonly loop: number | null;
}

/** What a drummer would follow in a song without drums. */
export interface Accompaniment extends StepGrid {
  readonly bass: string;
  readonly strum: string;
}

export interface DrumPart {
  /** The most played first. Empty when the song has no drums. */
  readonly loops: readonly DrumLoop[];
  /** In order and without gaps. A song without drums is one rest. */
  readonly sections: readonly Section[];
  /** Null when the song has drums. */
  readonly accompaniment: Accompaniment | null;
  /** From 0, soft, to 1, driving, whether or not drums play. */
  readonly drive: number;
}

export const toChances = (row: string): number[] => Array.from(row, (digit) => Number(digit) / CERTAIN_DIGIT);

export const toRow = (chances: readonly number[]): string =>
  chances.map((chance) => Math.round(chance * CERTAIN_DIGIT)).join('');

/** How long each loop is played in all. */
export const secondsPerLoop = ({ loops, sections }: DrumPart): number[] =>
  loops.map((_, loop) =>
    sections.reduce((total, at) => total + (at.loop === loop ? at.toSec - at.fromSec : 0), 0),
  );
