import { digitPositions, toAccents } from './bar';
import type { Bar } from './bar';
import { readTimeSig } from './time-signature';

/** How far, in octaves, a tapped tempo may lie from a level of the detected one and still be that level. */
const SAME_LEVEL = 0.12;
/** In beats. It takes a straight offbeat to a swung one, but drops what falls between two sixteenths. */
const SNAP_BEATS = 0.11;

/** The power of two that a ratio stands for, or null when it is none. */
export function nearestOctave(ratio: number): number | null {
  const octaves = Math.round(Math.log2(ratio));
  return Math.abs(Math.log2(ratio) - octaves) <= SAME_LEVEL ? 2 ** octaves : null;
}

/**
 * Writes the same drumming on another grid, whose beat is `speed` times as fast. Null when the new bars cut
 * across the old ones, since the accents were then averaged over the wrong span and say nothing.
 */
export function recountBar(bar: Bar, grid: Pick<Bar, 'timeSig' | 'swingUnit'>, speed: number): Bar | null {
  const { beats } = readTimeSig(grid.timeSig);
  const barsPerOldBar = nearestOctave((readTimeSig(bar.timeSig).beats * speed) / beats);
  if (barsPerOldBar === null) return null;
  const oldPositions = digitPositions(bar.timeSig, bar.swingUnit);
  const positions = digitPositions(grid.timeSig, grid.swingUnit);

  const recount = (accents: string) => {
    const levels = positions.map(() => 0);
    for (let repeat = 0; repeat * barsPerOldBar < 1; repeat++) {
      oldPositions.forEach((oldPosition, digit) => {
        const at = ((repeat + oldPosition) * barsPerOldBar) % 1;
        const distances = positions.map((position) => Math.abs(position - at) * beats);
        const nearest = Math.min(...distances);
        if (nearest <= SNAP_BEATS) levels[distances.indexOf(nearest)] += Number(accents.charAt(digit));
      });
    }
    return toAccents(levels);
  };
  return { ...grid, kickAccents: recount(bar.kickAccents), snareAccents: recount(bar.snareAccents) };
}
