import { indexOfMax, peakPosition, valueAt } from '@/lib/numbers';

import { framesPerBeat } from '../signal/timebase';

/** Reaches under 60, since a slow 6/8 has to be recognized before it is counted in quarter notes. */
const SLOWEST_BPM = 41;
/** A song played at 200 may measure a little over. */
const FASTEST_BPM = 203;
/** Fine enough that four slow beats move by about one frame. */
const STEP = 1.003;
/** A true beat also repeats over the rest of its bar. */
const MULTIPLES = [1, 2, 3, 4];
/** Each candidate costs a beat tracking and a judging, and the beat is hardly ever further down. */
const STRONGEST_KEPT = 6;
const RELATED_LEVELS = [1, 2, 1 / 2, 3, 1 / 3];
/** The field's usual tolerance (Gouyon and others 2006). */
const SAME_TEMPO = 1.04;

export interface PulseCandidate {
  readonly bpm: number;
  /** The onset envelope's mean autocorrelation at one to four beats. */
  readonly salience: number;
}

export const isSameTempo = (a: number, b: number, tolerance = SAME_TEMPO): boolean =>
  a < b * tolerance && b < a * tolerance;

const stepOf = (bpm: number) => Math.log(bpm / SLOWEST_BPM) / Math.log(STEP);
const bpmOf = (step: number) => SLOWEST_BPM * STEP ** step;

/** The tempos at which the onset envelope repeats best, and the best one's related levels. */
export function findPulseCandidates(autocorrelation: Float32Array): PulseCandidate[] {
  const saliences = Array.from({ length: stepOf(FASTEST_BPM) + 1 }, (_, step) => {
    const period = framesPerBeat(bpmOf(step));
    let total = 0;
    for (let i = 0; i < MULTIPLES.length; i++) total += valueAt(autocorrelation, MULTIPLES[i] * period);
    return total / MULTIPLES.length;
  });
  const reach = Math.floor(Math.log(SAME_TEMPO) / Math.log(STEP));
  const bestNear = (step: number, within: number) =>
    indexOfMax(saliences, Math.max(0, step - within), Math.min(saliences.length, step + within + 1));
  const peaks = saliences
    .map((_, step) => step)
    .filter((step) => saliences[step] > saliences[step - 1] && saliences[step] >= saliences[step + 1])
    .filter((step) => bestNear(step, reach) === step)
    .sort((a, b) => saliences[b] - saliences[a]);
  if (peaks.length === 0) return [];
  const related = RELATED_LEVELS.map((level) => Math.round(stepOf(level * bpmOf(peaks[0]))))
    .filter((step) => step >= 0 && step < saliences.length)
    .map((step) => bestNear(step, 2));
  return [...related, ...peaks.slice(1, STRONGEST_KEPT)]
    .map((step) => ({ bpm: bpmOf(peakPosition(saliences, step)), salience: saliences[step] }))
    .filter(({ bpm }, i, all) => all.findIndex((other) => isSameTempo(other.bpm, bpm)) === i);
}
