import { SNARE_VOICES, type Drum, type SnareVoice, type Timekeeper } from '@/core/music/drum-part';
import { indexOfMax } from '@/lib/numbers';

import type { HeardSteps } from '../part/hear-steps';
import { HEARD_TIMEKEEPERS, STROKE } from '../part/hear-strokes';
import { cellOf } from '../part/table';
import { PART } from '../part/use-repeats';

/** Each kind's share of the votes of the steps where a drum is struck. Its scores start in the column `first`. */
export function votesOf(
  { strokes, chances }: HeardSteps,
  steps: readonly number[],
  drum: Drum,
  first: number,
  kinds: number,
): number[] {
  const struck = steps.filter((step) => cellOf(chances, step, PART[drum]) > 0.5);
  const [votes, weights] = [Array<number>(kinds).fill(0), new Float64Array(kinds)];
  for (const step of struck) {
    let total = 0;
    for (let kind = 0; kind < kinds; kind++)
      total += weights[kind] = Math.exp(cellOf(strokes.odds, step, first + kind));
    for (let kind = 0; kind < kinds; kind++) votes[kind] += weights[kind] / total / struck.length;
  }
  return votes;
}

export const timekeeperIn = (song: HeardSteps, steps: readonly number[]): Timekeeper =>
  HEARD_TIMEKEEPERS[indexOfMax(votesOf(song, steps, 'hat', STROKE.timekeeper, HEARD_TIMEKEEPERS.length))];

export const snareVoiceIn = (song: HeardSteps, steps: readonly number[]): SnareVoice =>
  SNARE_VOICES[indexOfMax(votesOf(song, steps, 'snare', STROKE.snareVoice, SNARE_VOICES.length))];
