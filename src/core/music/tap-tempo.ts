import { PEDAL_MAX_BPM, PEDAL_MIN_BPM } from './pedal-tempo';

const MINUTE_MS = 60_000;
const FEWEST_TAPS = 4;
const MOST_TAPS = 16;
const PAUSE_MS = 2000;
const BOUNCE_MS = 120;

/** Adds a tap at a time in milliseconds. A pause starts a new count. */
export function addTap(taps: readonly number[], nowMs: number): number[] {
  const gap = nowMs - (taps[taps.length - 1] ?? -Infinity);
  if (gap < 0 || gap > PAUSE_MS) return [nowMs];
  return gap < BOUNCE_MS ? [...taps] : [...taps, nowMs].slice(-MOST_TAPS);
}

/** The tapped tempo to one decimal, or null while there are too few taps. A skipped tap does not slow it. */
export function tappedBpm(taps: readonly number[]): number | null {
  if (taps.length < FEWEST_TAPS) return null;
  const gaps = taps.slice(1).map((tap, index) => tap - taps[index]);
  const usualGap = [...gaps].sort((a, b) => a - b)[(gaps.length - 1) >> 1];
  const beats = gaps.reduce((sum, gap) => sum + Math.round(gap / usualGap), 0);
  const bpm = Math.round((10 * MINUTE_MS * beats) / (taps[taps.length - 1] - taps[0])) / 10;
  return bpm >= PEDAL_MIN_BPM && bpm <= PEDAL_MAX_BPM ? bpm : null;
}
