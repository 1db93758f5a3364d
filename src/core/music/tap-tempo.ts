import { mean } from '@/lib/numbers';

import { PEDAL_MAX_BPM, PEDAL_MIN_BPM } from './pedal-tempo';

export const FEWEST_TAPS = 4;
/** Longer than a beat at the pedal's slowest tempo. */
export const PAUSE_MS = 2000;

const MINUTE_MS = 60_000;
const MOST_TAPS = 12;
const BOUNCE_MS = 120;
/** A steady hand strays by about this much on one beat, but not the same way on three running. */
const NEW_SPEED = 0.04;

const gapsOf = (taps: readonly number[]) => taps.slice(1).map((tap, index) => tap - taps[index]);

function changesSpeed(taps: readonly number[]): boolean {
  const earlier = gapsOf(taps.slice(0, 1 - FEWEST_TAPS));
  if (earlier.length === 0) return false;
  const changes = gapsOf(taps.slice(-FEWEST_TAPS)).map((gap) => gap / mean(earlier) - 1);
  return changes.every((change) => change > NEW_SPEED) || changes.every((change) => change < -NEW_SPEED);
}

/** Adds a tap at a time in milliseconds. A pause or a change of speed starts a new count. */
export function addTap(taps: readonly number[], nowMs: number): number[] {
  const gap = nowMs - (taps[taps.length - 1] ?? -Infinity);
  if (gap < 0 || gap > PAUSE_MS) return [nowMs];
  if (gap < BOUNCE_MS) return [...taps];
  const all = [...taps, nowMs];
  return all.slice(changesSpeed(all) ? -FEWEST_TAPS : -MOST_TAPS);
}

/** The tapped tempo to one decimal, or null while there are too few taps. A skipped tap does not slow it. */
export function tappedBpm(taps: readonly number[]): number | null {
  if (taps.length < FEWEST_TAPS) return null;
  const gaps = gapsOf(taps);
  const usualGap = [...gaps].sort((a, b) => a - b)[(gaps.length - 1) >> 1];
  const beats = gaps.reduce((sum, gap) => sum + Math.round(gap / usualGap), 0);
  const bpm = Math.round((10 * MINUTE_MS * beats) / (taps[taps.length - 1] - taps[0])) / 10;
  return bpm >= PEDAL_MIN_BPM && bpm <= PEDAL_MAX_BPM ? bpm : null;
}
