/** How far, in octaves, a tapped tempo may lie from a level of the detected one and still be that level. */
const SAME_LEVEL = 0.12;
/** A level in threes lies nearer to the tempos that a player may simply prefer, so it must be hit better. */
export const SAME_LEVEL_IN_THREES = 0.06;

/** The power of two that a ratio stands for, or null when it is none. */
export function nearestOctave(ratio: number, tolerance = SAME_LEVEL): number | null {
  const octaves = Math.round(Math.log2(ratio));
  return Math.abs(Math.log2(ratio) - octaves) <= tolerance ? 2 ** octaves : null;
}

/** The exact ratio between two ways to count one song, in twos or threes, or null when they are unrelated. */
export function nearestLevel(ratio: number): number | null {
  for (const threes of [1, 3, 1 / 3]) {
    const octave = nearestOctave(ratio / threes, threes === 1 ? SAME_LEVEL : SAME_LEVEL_IN_THREES);
    if (octave !== null) return octave * threes;
  }
  return null;
}

/** Whether the same notes are grouped in threes on one side and in twos on the other. */
export const isCrossLevel = (ratio: number): boolean =>
  nearestOctave(ratio) === null && nearestLevel(ratio) !== null;
