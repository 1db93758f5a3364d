import { SLOTS_PER_BEAT, type DrumLine, type Figure } from './figure';

const KICK_WEIGHT = 0.55;
/** A dance pattern's first part is kick and hats alone, which clashes with no snare. */
const KICK_ALONE = 0.95;

export interface AccentFit {
  /** From 0 to 1. */
  readonly fit: number;
  /** The song's beat that falls on the pattern's downbeat. */
  readonly turn: number;
}

/** The cosine of two lines, the shorter bar repeated to fill the longer. */
function likeness(song: DrumLine, pattern: DrumLine, shift: number): number {
  const { levels, hits } = pattern;
  if (hits.length === 0) return song.hits.length === 0 ? 1 : 0;
  const songSlots = song.levels.length;
  const cycle = Math.max(songSlots, levels.length);
  let sum = 0;
  for (let start = shift; start < shift + cycle; start += levels.length) {
    for (let hit = 0; hit < hits.length; hit++) {
      sum += levels[hits[hit]] * song.levels[(start + hits[hit]) % songSlots];
    }
  }
  return (sum * Math.sqrt(songSlots * levels.length)) / cycle;
}

/** Whether the beats of one bar can be laid over the other's, a whole number of times. */
function beatsAlign(song: Figure, pattern: Figure): boolean {
  const { family } = pattern.signature;
  return family !== 'odd' && (family === 'triple') === (song.signature.family === 'triple');
}

/**
 * How well a pattern's kick and snare fit the song's, at the best of the song's possible downbeats. Both
 * drums turn together, which is what tells a one drop from a backbeat.
 */
export function accentFit(song: Figure, pattern: Figure): AccentFit {
  let fit = 0;
  let turn = 0;
  if (!beatsAlign(song, pattern)) return { fit, turn };
  const kickAlone =
    song.name === 'fourOnTheFloor' &&
    pattern.name === song.name &&
    pattern.snare.hits.length === 0 &&
    song.snare.hits.length > 0;
  for (let beat = 0; beat < song.signature.beats; beat++) {
    const shift = beat * SLOTS_PER_BEAT;
    const snare = kickAlone ? KICK_ALONE : likeness(song.snare, pattern.snare, shift);
    const turned = KICK_WEIGHT * likeness(song.kick, pattern.kick, shift) + (1 - KICK_WEIGHT) * snare;
    if (turned > fit + 1e-9) {
      fit = turned;
      turn = beat;
    }
  }
  return { fit: Math.min(1, fit), turn };
}
