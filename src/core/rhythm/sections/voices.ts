import { SNARE_VOICES, type SnareVoice, type Timekeeper } from '@/core/music/drum-part';
import { indexOfMax, mean, softmax } from '@/lib/numbers';

import type { HeardSteps } from '../part/hear-steps';
import { HEARD_TIMEKEEPERS, STROKE } from '../part/hear-strokes';
import { cellOf, upTo } from '../part/table';
import { PART } from '../part/use-repeats';

/** The first kind is by far the commonest, and the network leans to it. Another is named from this share of the votes. */
const RARE_KIND_SHARE = { hat: 1 / 3, snare: 0.4 };

/** Which kind a drum is, by the votes of the steps where it is struck. The kinds' scores start in the column `first`. */
function kindOf(
  { strokes, chances }: HeardSteps,
  steps: readonly number[],
  drum: 'hat' | 'snare',
  first: number,
  kinds: number,
): number {
  const struck = steps.filter((step) => cellOf(chances, step, PART[drum]) > 0.5);
  const columns = upTo(kinds);
  const ballots = struck.map((step) =>
    softmax(columns.map((kind) => cellOf(strokes.odds, step, first + kind))),
  );
  const votes = columns.map((kind) => mean(ballots.map((ballot) => ballot[kind])));
  return indexOfMax([RARE_KIND_SHARE[drum], ...votes.slice(1)]);
}

export const timekeeperIn = (song: HeardSteps, steps: readonly number[]): Timekeeper =>
  HEARD_TIMEKEEPERS[kindOf(song, steps, 'hat', STROKE.timekeeper, HEARD_TIMEKEEPERS.length)];

export const snareVoiceIn = (song: HeardSteps, steps: readonly number[]): SnareVoice =>
  SNARE_VOICES[kindOf(song, steps, 'snare', STROKE.snareVoice, SNARE_VOICES.length)];
