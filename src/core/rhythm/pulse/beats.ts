import { indexOfMax, peakPosition, sum, zeros } from '@/lib/numbers';

import type { CurveName, Curves } from '../onsets/curves';
import { addScaled, momentsOf } from '../signal/curve';

/** The cost of an uneven gap: one that is 6% off costs as much as a usual onset gains. */
const TIGHTNESS = 300;
/** A curve weaker than this, such as an absent drum's, is not turned up to match the others. */
const FAINT_CURVE = 0.14;
/** Gaps further off than these would cost more than any onset gains, so they are not tried. */
const SHORTEST_BEAT = 0.88;
const LONGEST_BEAT = 1.14;
/** Bass, kick and snare mark the beat; hi-hats mark the offbeat as often. */
const BEAT_WEIGHTS: readonly (readonly [CurveName, number])[] = [
  ['all', 1],
  ['bass', 0.3],
  ['kick', 0.3],
  ['snare', 0.5],
  ['chords', 0.3],
];

/** How likely each frame is to be on a beat, in about standard deviations. */
export function beatStrength(curves: Curves): Float32Array {
  const strength = new Float32Array(curves.all.length);
  for (const [name, weight] of BEAT_WEIGHTS) {
    const curve = curves[name];
    addScaled(strength, curve, weight / Math.hypot(momentsOf(curve).rms, FAINT_CURVE));
  }
  return strength;
}

/**
 * Fills in, for each frame, the score of the best run of beats that ends there, and its last gap. The penalties
 * are convex, so a later frame's best beat before it is never an earlier one, and half the gaps need no try.
 */
function scoreRuns(
  strength: Float32Array,
  penalties: Float32Array,
  shortest: number,
  scores: Float32Array,
  gaps: Int16Array,
) {
  const longest = penalties.length - 1;
  for (let frame = 0, earliest = 0, count = strength.length; frame < count; frame++) {
    let best = frame < longest ? 0 : -Infinity;
    let bestGap = 0;
    const reach = frame - earliest;
    for (let gap = shortest, end = reach < longest ? reach : longest; gap <= end; gap++) {
      const score = scores[frame - gap] - penalties[gap];
      if (score > best) {
        best = score;
        bestGap = gap;
      }
    }
    scores[frame] = best + strength[frame];
    gaps[frame] = bestGap;
    if (bestGap > 0) earliest = frame - bestGap;
  }
}

/** Beat tracking by dynamic programming (Ellis 2007). Gives the beats in frames, with a fraction. */
export function trackBeats(strength: Float32Array, period: number): number[] {
  const longest = Math.ceil(LONGEST_BEAT * period);
  const shortest = Math.floor(SHORTEST_BEAT * period);
  const penalties = new Float32Array(longest + 1);
  for (let gap = shortest; gap <= longest; gap++) penalties[gap] = TIGHTNESS * Math.log(gap / period) ** 2;
  const scores = new Float32Array(strength.length);
  const gaps = new Int16Array(strength.length);
  scoreRuns(strength, penalties, shortest, scores, gaps);
  const beats: number[] = [];
  for (let frame = indexOfMax(scores, scores.length - longest); ; frame -= gaps[frame]) {
    beats.push(peakPosition(strength, frame));
    if (gaps[frame] === 0) return beats.reverse();
  }
}

/** A curve's mean over a beat, in equal steps. The first is centred on the beat. */
export function foldOntoBeat(curve: Float32Array, beats: readonly number[], steps: number): number[] {
  const profile = zeros(steps + 1);
  for (let beat = 1; beat < beats.length; beat++) {
    const start = beats[beat - 1];
    const end = beats[beat];
    const stepsPerFrame = steps / (end - start);
    for (let frame = Math.ceil(start); frame < end; frame++) {
      const value = curve[frame];
      if (value === 0) continue;
      const position = (frame - start) * stepsPerFrame;
      const step = position | 0;
      const late = (position - step) * value;
      profile[step] += value - late;
      profile[step + 1] += late;
    }
  }
  profile[0] += profile.pop() ?? 0;
  return profile.map((total) => total / Math.max(1, beats.length - 1));
}

/** How much starts within two frames of a beat, which is as near as players and the tracker keep to it. */
export const strengthAround = (curve: Float32Array, frame: number): number =>
  sum(curve, Math.max(0, Math.round(frame) - 2), Math.min(curve.length, Math.round(frame) + 3));
