import { digitPositions, toAccents, type Bar } from './bar';
import { nearestOctave } from './tempo-levels';
import { readTimeSig } from './time-signature';

/** In beats. It takes a straight offbeat to a swung one, but drops what falls between two sixteenths. */
const SNAP_BEATS = 0.11;
const ROUNDING = 1e-9;

/** How a corrected song's bars lie over those that were heard. */
export interface Recount {
  /** New bars to one old bar: a power of two. */
  readonly barsPerOldBar: number;
  readonly beatsPerBar: number;
  /** In new beats. */
  readonly downbeatShift: number;
}

/**
 * For a beat that is `speed` times as fast. Null when the new bars cut across the old ones, since the drums
 * were then averaged over the wrong span and say nothing.
 */
export function planRecount(from: string, to: string, speed: number, downbeatShift: number): Recount | null {
  const beatsPerBar = readTimeSig(to).beats;
  const barsPerOldBar = nearestOctave((readTimeSig(from).beats * speed) / beatsPerBar);
  return barsPerOldBar === null ? null : { barsPerOldBar, beatsPerBar, downbeatShift };
}

/** Whole bars, and when each of their steps sounds, as a share of them all. */
interface Steps {
  readonly bars: number;
  readonly positions: readonly number[];
}

/** Puts a looped row's levels on other steps. Where the old loop is the longer, its repeats are added up. */
export function moveLevels(levels: readonly number[], from: Steps, to: Steps, recount: Recount): number[] {
  const beats = to.bars * recount.beatsPerBar;
  const loopsPerOldLoop = (from.bars * recount.barsPerOldBar) / to.bars;
  const lead = (1 - ((recount.downbeatShift / beats) % 1)) % 1;
  const moved = to.positions.map(() => 0);
  for (let repeat = 0; repeat * loopsPerOldLoop < 1; repeat++) {
    from.positions.forEach((oldPosition, step) => {
      const turned = ((repeat + oldPosition) * loopsPerOldLoop + lead) % 1;
      const at = turned > 1 - ROUNDING ? 0 : turned;
      const distances = to.positions.map((position) => Math.abs(position - at) * beats);
      const nearest = Math.min(...distances);
      if (nearest <= SNAP_BEATS) moved[distances.indexOf(nearest)] += levels[step] ?? 0;
    });
  }
  return moved;
}

/** Writes the same accents on another grid, or blank ones where they no longer hold. */
export function recountBar(bar: Bar, grid: Pick<Bar, 'timeSig' | 'swingUnit'>, recount: Recount | null) {
  const [from, to] = [bar, grid].map(({ timeSig, swingUnit }) => ({
    bars: 1,
    positions: digitPositions(timeSig, swingUnit),
  }));
  const move = (accents: string) =>
    toAccents(
      recount ? moveLevels(Array.from(accents, Number), from, to, recount) : to.positions.map(() => 0),
    );
  return { kickAccents: move(bar.kickAccents), snareAccents: move(bar.snareAccents) };
}
