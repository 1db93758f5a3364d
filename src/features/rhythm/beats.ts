import type { CurveName, Curves } from './curves';
import { indexOfMax, peakPosition } from './numbers';

const TIGHTNESS = 300;
const SHORTEST_BEAT = 0.88;
const LONGEST_BEAT = 1.14;
/** Bass, kick and snare mark the beat; hi-hats mark the offbeat as often. */
const BEAT_WEIGHTS: readonly (readonly [CurveName, number])[] = [
  ['all', 1],
  ['bass', 0.3],
  ['kick', 0.4],
  ['snare', 0.4],
];

/** How likely each frame is to be on a beat, in about standard deviations. */
export function beatStrength(curves: Curves): Float32Array {
  const strength = new Float32Array(curves.all.length);
  for (const [name, weight] of BEAT_WEIGHTS) {
    const curve = curves[name];
    let squares = 0;
    for (let i = 0; i < curve.length; i++) squares += curve[i] * curve[i];
    const gain = weight / Math.sqrt(squares / curve.length + 0.02);
    for (let i = 0; i < curve.length; i++) strength[i] += gain * curve[i];
  }
  return strength;
}

/** Beat tracking by dynamic programming (Ellis 2007). Gives the beats in frames, with a fraction. */
export function trackBeats(strength: Float32Array, period: number): number[] {
  const shortest = Math.floor(SHORTEST_BEAT * period);
  const longest = Math.ceil(LONGEST_BEAT * period);
  const penalties = Array.from({ length: longest + 1 }, (_, gap) => TIGHTNESS * Math.log(gap / period) ** 2);
  const scores = new Float32Array(strength.length);
  const gaps = new Int16Array(strength.length);
  for (let frame = 0; frame < strength.length; frame++) {
    let best = frame < longest ? 0 : -Infinity;
    let bestGap = 0;
    for (let gap = shortest, end = frame < longest ? frame : longest; gap <= end; gap++) {
      const score = scores[frame - gap] - penalties[gap];
      if (score > best) {
        best = score;
        bestGap = gap;
      }
    }
    scores[frame] = best + strength[frame];
    gaps[frame] = bestGap;
  }
  const beats: number[] = [];
  for (let frame = indexOfMax(scores, scores.length - longest); ; frame -= gaps[frame]) {
    beats.push(peakPosition(strength, frame));
    if (gaps[frame] === 0) return beats.reverse();
  }
}

/** A curve's mean over a beat, in equal steps. The first is centred on the beat. */
export function foldOntoBeat(curve: Float32Array, beats: readonly number[], steps: number): number[] {
  const profile: number[] = Array(steps + 1).fill(0);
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
