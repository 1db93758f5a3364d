import { peakPosition, valueAt } from '@/lib/numbers';

import type { BarGrid } from './bar-grid';
import { trackBeats } from '../pulse/beats';
import { momentsOf } from '../signal/curve';
import type { Recording } from '../signal/recording';
import { SAMPLES_PER_FRAME } from '../signal/timebase';
import { eachInSlices } from '../sliced';
import type { Sliced } from '../types';

/** Offbeats hold the tracker through syncopation. Which of the two is the beat is settled with the bar lines. */
const OFFBEAT_WEIGHT = 0.4;
/** A beat is timed by this many on each side: enough to bridge a rest, and few enough to follow a drummer. */
const SMOOTHING_BEATS = 3;
/** A stroke is looked for this far from its step: as far as a drummer strays, but never half a step. */
const REACH = { sec: 0.035, steps: 0.4 };
/** Measured on renders: how long after the start of its peak's frame a stroke is played. */
const ONSET_LAG_FRAMES = 0.3;

/** The grid through the whole song. It may be turned against the beat by whole steps. */
export interface Steps {
  /** Where each step is due, in seconds. */
  readonly due: readonly number[];
  /** Where the nearest onset is, and how sharp. */
  readonly struck: readonly number[];
  readonly strengths: readonly number[];
}

function beatStrength(onsets: Float32Array, offbeatFrames: number): Float32Array {
  const { mean: usual, rms } = momentsOf(onsets);
  const scale = 1 / (rms || 1);
  const strength = new Float32Array(onsets.length);
  for (let frame = 0, count = onsets.length; frame < count; frame++) {
    const offbeat = frame + offbeatFrames < count ? onsets[frame + offbeatFrames] : 0;
    strength[frame] = scale * (onsets[frame] + OFFBEAT_WEIGHT * offbeat - usual);
  }
  return strength;
}

/** Puts each beat on the line through its neighbours, trusting those that are really played. */
function smooth(beats: readonly number[], onsets: Float32Array): number[] {
  const faint = 0.1 * momentsOf(onsets).rms + 1e-6;
  const trust = beats.map((beat) => (faint + valueAt(onsets, beat)) ** 2);
  return beats.map((beat, index) => {
    let [total, x, y, xx, xy] = [0, 0, 0, 0, 0];
    const last = Math.min(beats.length - 1, index + SMOOTHING_BEATS);
    for (let other = Math.max(0, index - SMOOTHING_BEATS); other <= last; other++) {
      const away = other - index;
      const weight = trust[other] * (SMOOTHING_BEATS + 1 - Math.abs(away));
      total += weight;
      x += weight * away;
      y += weight * (beats[other] - beat);
      xx += weight * away * away;
      xy += weight * away * (beats[other] - beat);
    }
    return beat + ((xx * y - x * xy) / (total * xx - x * x) || 0);
  });
}

/** The frame of the strongest onset within reach, where a near one has the edge. */
function nearestOnset(onsets: Float32Array, frame: number, reach: number): number {
  let best = Math.max(0, Math.round(frame));
  let bestScore = 0;
  const last = Math.min(frame + reach, onsets.length - 1);
  for (let at = Math.max(0, Math.ceil(frame - reach)); at <= last; at++) {
    const away = (at - frame) / reach;
    const score = onsets[at] * (1 - 0.5 * away * away);
    if (score > bestScore) {
      best = at;
      bestScore = score;
    }
  }
  return best;
}

/** Follows the beat from the first sample to the last, and cuts it into steps. */
export function* trackSteps(
  { onsets, sampleRate, startSec }: Recording,
  beatBpm: number,
  grid: BarGrid,
): Sliced<Steps> {
  const framesPerSec = sampleRate / SAMPLES_PER_FRAME;
  const period = (60 * framesPerSec) / beatBpm;
  yield 'bars';
  const strength = beatStrength(onsets, Math.round(period * grid.places[grid.offbeat]));
  yield 'bars';
  const tracked = trackBeats(strength, period);
  yield 'bars';
  const inner = smooth(tracked, onsets);
  const beats = [inner[0] - period, ...inner, inner[inner.length - 1] + period];
  const reach = Math.min(REACH.sec * framesPerSec, (REACH.steps * period) / grid.places.length);
  const toSec = (frame: number) => startSec + Math.max(0, (frame + ONSET_LAG_FRAMES) / framesPerSec);
  const { places } = grid;
  const lastFrame = onsets.length - 1;
  const [due, struck, strengths]: number[][] = [[], [], []];
  yield* eachInSlices('bars', beats.length - 1, (beat) => {
    for (let step = 0; step < places.length; step++) {
      const frame = beats[beat] + places[step] * (beats[beat + 1] - beats[beat]);
      if (frame <= -reach || frame >= lastFrame) continue;
      const peak = nearestOnset(onsets, frame, reach);
      due.push(toSec(frame));
      struck.push(toSec(peakPosition(onsets, peak)));
      strengths.push(onsets[peak]);
    }
  });
  return { due, struck, strengths };
}
