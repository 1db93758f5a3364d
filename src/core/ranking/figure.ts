import { LOUDEST_DIGIT } from '@/core/music/bar';
import type { Bar } from '@/core/music/bar';
import type { SwingUnit } from '@/core/music/rhythm';
import { readTimeSig, type TimeSignature } from '@/core/music/time-signature';
import { memoize } from '@/lib/memoize';

/**
 * Bars are compared as written, not as timed, so that the "and" of a straight beat meets the "and" of a
 * shuffle and the third eighth of a compound beat.
 */
export const SLOTS_PER_BEAT = 6;
const SLOT_OF_SIXTEENTH = [0, 2, 4, 5];
const STRESS = 1.5;

/** Beats that a drummer knows by name, and would swap for no other. */
export type NamedBeat = 'oneDrop' | 'fourOnTheFloor' | 'jazzTime';

export interface DrumLine {
  /** The loudness in each slot, scaled to a vector of length 1. */
  readonly levels: readonly number[];
  /** The slots that sound. */
  readonly hits: readonly number[];
}

export interface Figure {
  readonly signature: TimeSignature;
  readonly kick: DrumLine;
  readonly snare: DrumLine;
  readonly name: NamedBeat | null;
}

function toSlots(accents: string, { family, beats }: TimeSignature): number[] {
  const slots = new Array<number>(Math.ceil(beats) * SLOTS_PER_BEAT).fill(0);
  for (let digit = 0; digit < accents.length; digit++) {
    const slot = family === 'compound' ? digit : (digit >> 2) * SLOTS_PER_BEAT + SLOT_OF_SIXTEENTH[digit & 3];
    if (slot < slots.length) slots[slot] = Number(accents[digit]) / LOUDEST_DIGIT;
  }
  return slots;
}

/** Faint digits are ghost notes, or in a song often another instrument, so the loud ones count for more. */
function toLine(slots: readonly number[]): DrumLine {
  const stressed = slots.map((level) => level ** STRESS);
  const length = Math.hypot(...stressed) || 1;
  const hits: number[] = [];
  for (let slot = 0; slot < slots.length; slot++) if (slots[slot] > 0) hits.push(slot);
  return { levels: stressed.map((level) => level / length), hits };
}

const isOnBeat = (_: number, slot: number) => slot % SLOTS_PER_BEAT === 0;

/** Whether the snare is firm on every beat, or stands out on some beat from those on both sides of it. */
function hasBackbeat(snare: readonly number[]): boolean {
  if (snare.every((level) => level > 0.7)) return true;
  const at = (beat: number) => snare[(beat + snare.length) % snare.length];
  return snare.some((level, beat) => level > 0.5 && level - Math.max(at(beat - 1), at(beat + 1)) > 0.2);
}

function nameBeat(
  kickSlots: readonly number[],
  snareSlots: readonly number[],
  swingUnit: SwingUnit | null,
): NamedBeat | null {
  const kick = kickSlots.filter(isOnBeat);
  const snare = snareSlots.filter(isOnBeat);
  // Swung eighths with a backbeat are a shuffle. Without one, the ride cymbal carries the time.
  if (swingUnit === 'eighth' && !hasBackbeat(snare)) return 'jazzTime';
  if (kickSlots.some((level, slot) => level > 0.5 && !isOnBeat(level, slot))) return null;
  if (kick.every((level) => level > 0.6)) return 'fourOnTheFloor';
  // Any beat may be the first, so a one drop shows only in kick and snare landing together, then resting.
  const drop = kick.findIndex((level, beat) => level > 0.6 && snare[beat] > 0.5);
  const restsBetween = kick.every(
    (level, beat) => (beat - drop) % 2 === 0 || Math.max(level, snare[beat]) < 0.5,
  );
  return drop >= 0 && restsBetween ? 'oneDrop' : null;
}

export function toFigure({ timeSig, swingUnit, kickAccents, snareAccents }: Bar): Figure {
  const signature = readTimeSig(timeSig);
  const kick = toSlots(kickAccents, signature);
  const snare = toSlots(snareAccents, signature);
  const name = signature.family === 'duple' && signature.beats > 1 ? nameBeat(kick, snare, swingUnit) : null;
  return { signature, kick: toLine(kick), snare: toLine(snare), name };
}

export const figureOf = memoize(toFigure, new WeakMap());
