import { mean, sum, valueAt } from '@/lib/numbers';

import { foldOntoBeat } from './beats';
import type { ExcerptCues } from './excerpt-cues';
import { foldHits, placeHits } from './grid';
import type { PulseCandidate } from './pulse-candidates';
import { CURVE_NAMES, type CurveName } from '../onsets/curves';
import { DRUMS, type Hit } from '../onsets/drum-hits';
import { chordChangeAt } from '../signal/harmony';
import { framesPerBeat, FRAMES_PER_SEC } from '../signal/timebase';

const LAGS_IN_BEATS = [1 / 6, 1 / 4, 1 / 3, 0.4, 1 / 2, 2 / 3, 3 / 4, 1, 4 / 3, 3 / 2, 2, 3, 4, 6, 8];
const FOLDED_CURVES: readonly CurveName[] = ['all', 'bass', 'middle', 'treble', 'kick', 'snare', 'hat'];
const STEPS_PER_BEAT = 12;
const STEPS_PER_PAIR = 12;
const ACCENT_CURVES: readonly CurveName[] = ['all', 'bass', 'treble', 'kick', 'snare'];
const BAR_LAGS = [1, 2, 3, 4, 6, 8];
const TEMPO_LANDMARKS = [45, 55, 67, 82, 100, 122, 148, 180];

/** The best correlation near a lag, since a played tempo wanders further over a longer one. */
function correlationNear(correlation: Float32Array, lag: number): number {
  const slack = 0.4 + 0.004 * lag;
  return Math.max(
    valueAt(correlation, lag - slack),
    valueAt(correlation, lag),
    valueAt(correlation, lag + slack),
  );
}

/** How a value taken on each beat recurs after 1 to 8 beats (Gouyon and Herrera 2003). */
function recurrence(values: readonly number[]): number[] {
  const average = mean(values);
  const covariance = (lag: number) => {
    let total = 0;
    for (let i = lag; i < values.length; i++) total += (values[i] - average) * (values[i - lag] - average);
    return total / Math.max(1, values.length - lag);
  };
  // Beats that differ very little carry no accent, however regular the difference.
  const variance = covariance(0) + 0.02 * average * average + 1e-3;
  return BAR_LAGS.map((lag) => covariance(lag) / variance);
}

export const strengthAround = (curve: Float32Array, frame: number): number =>
  sum(curve, Math.max(0, Math.round(frame) - 2), Math.min(curve.length, Math.round(frame) + 3));

/** Everything that speaks for or against a candidate being the beat, and tells its meter, feel and groove. */
export function describePulse(
  listening: ExcerptCues,
  { bpm, salience }: PulseCandidate,
  beats: readonly number[],
): number[] {
  const { correlations, curves, hits, chroma, bestSalience } = listening;
  const period = framesPerBeat(bpm);
  const beatCount = curves.all.length / period;
  const features = [
    Math.log2(bpm),
    ...TEMPO_LANDMARKS.map((landmark) => Math.exp(-((Math.log2(bpm / landmark) / 0.3) ** 2))),
    salience,
    salience / Math.max(bestSalience, 0.01),
  ];
  for (const drum of DRUMS) {
    const count = sum(hits.map((hit) => hit[drum]));
    features.push(
      Math.log(0.2 + count / beatCount),
      count / beatCount,
      Math.log(0.2 + (count * FRAMES_PER_SEC) / curves.all.length),
    );
  }
  for (const name of CURVE_NAMES) features.push(Math.log(0.01 + listening.means[name]));
  for (const correlation of correlations) {
    for (const lag of LAGS_IN_BEATS) features.push(correlationNear(correlation, lag * period));
  }
  for (const name of FOLDED_CURVES) {
    const profile = foldOntoBeat(curves[name], beats, STEPS_PER_BEAT);
    const unit = DRUMS.some((drum) => drum === name) ? 2 : Math.max(...profile) + 0.1;
    features.push(...profile.map((value) => Math.sqrt(value / unit)));
  }
  for (const name of ACCENT_CURVES)
    features.push(...recurrence(beats.map((beat) => strengthAround(curves[name], beat))));
  for (const span of [1, 2]) {
    const changes = beats.map((beat) => chordChangeAt(chroma, beat, span * period));
    features.push(mean(changes), ...recurrence(changes));
  }
  const placed = placeHits(hits, beats);
  for (const weigh of [
    (hit: Hit) => hit.strength,
    (hit: Hit) => hit.hat,
    (hit: Hit) => hit.kick + hit.snare,
  ]) {
    // Finer steps, where even a few ghost notes show whether the sixteenths swing.
    const pair = foldHits(placed, 1 / 2, STEPS_PER_PAIR, weigh);
    const total = sum(pair) + 1;
    features.push(...pair.map((weight) => Math.log(0.004 + weight / total)));
  }
  const acrossBeat = foldHits(placed, 1, 2 * STEPS_PER_PAIR, (hit) => hit.strength);
  const total = sum(acrossBeat) + 1;
  features.push(...acrossBeat.map((weight) => Math.sqrt(weight / total)));
  return features;
}
