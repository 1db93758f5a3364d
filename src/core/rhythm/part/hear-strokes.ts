import { SNARE_VOICES } from '@/core/music/drum-part';

import {
  chancesOf,
  hearEach,
  inputsByStep,
  rowsAt,
  rowsIn,
  type StepBlocks,
  type StepInputs,
} from './step-inputs';
import { LOW_END_SIZE, PARTIAL_BANDS, WINDOWS, type StepSounds } from './step-sounds';
import { fillTable, meanRow, rowsOf, type Table } from './table';
import type { Steps } from '../bars/track-steps';
import { offsetsOf, widthOf, type Network } from '../network';
import { FILTER_BANDS } from '../signal/bands';
import type { Sliced } from '../types';

export const HEARD_TIMEKEEPERS = ['hat', 'ride', 'shaker'] as const;

/** Log odds that each is struck on a step, then scores for which kind of timekeeper and snare it would be. */
export const STROKE_OUTPUTS = {
  kick: 1,
  snare: 1,
  hat: 1,
  crash: 1,
  bass: 1,
  strum: 1,
  timekeeper: HEARD_TIMEKEEPERS.length,
  snareVoice: SNARE_VOICES.length,
};
export const STROKE = offsetsOf(STROKE_OUTPUTS);

/** A step is compared with the bar or so around it, which is worked out once for every few steps. */
const NEIGHBOURHOOD = { steps: 8, every: 8 };
const SURROUNDINGS_SIZE = 2 * FILTER_BANDS;

interface Song extends Steps, StepSounds {
  /** The mean level before and at the attacks around each group of steps. */
  readonly surroundings: Table;
}

export const STROKE_INPUTS: StepBlocks<Song> = {
  envelope: { size: WINDOWS * FILTER_BANDS, of: ({ envelopes }) => rowsIn(envelopes) },
  noise: { size: PARTIAL_BANDS, of: ({ noise }) => rowsIn(noise) },
  noiseBefore: { size: PARTIAL_BANDS, of: ({ noise }) => rowsAt(noise, (step) => Math.max(0, step - 1)) },
  lowEnd: { size: LOW_END_SIZE, of: ({ lowEnd }) => rowsIn(lowEnd) },
  surroundings: {
    size: SURROUNDINGS_SIZE,
    of: ({ surroundings }) => rowsAt(surroundings, (step) => Math.floor(step / NEIGHBOURHOOD.every)),
  },
  tone: { size: FILTER_BANDS + PARTIAL_BANDS, of: ({ tone }) => tone },
  onset: {
    size: 4,
    of:
      ({ strengths, struck, due }) =>
      (step, out, at) => {
        out[at] = strengths[step];
        out[at + 1] = step > 0 ? strengths[step - 1] : 0;
        out[at + 2] = Math.abs(struck[step] - due[step]) * 100;
        out[at + 3] = 10 * (due[step || 1] - due[(step || 1) - 1]);
      },
  },
};

/** Gives the network's inputs for any step. */
export function* describeStrokes(steps: Steps, sounds: StepSounds): Sliced<StepInputs> {
  const { steps: reach, every } = NEIGHBOURHOOD;
  const groups = Math.ceil(steps.due.length / every);
  const surroundings = yield* fillTable('drumPart', groups, SURROUNDINGS_SIZE, (group, out, at) => {
    const middle = every * group + every / 2;
    out.set(
      meanRow(rowsOf(sounds.envelopes, middle - reach, middle + reach), undefined, SURROUNDINGS_SIZE),
      at,
    );
  });
  return inputsByStep(STROKE_INPUTS, { ...steps, ...sounds, surroundings });
}

/** What each step sounds like alone: `STROKE_OUTPUTS`, and the chances of those that are struck. */
export interface Strokes {
  readonly odds: Table;
  readonly chances: Table;
}

export function* withChances(odds: Table): Sliced<Strokes> {
  return { odds, chances: yield* chancesOf(odds, STROKE.timekeeper) };
}

export function* hearStrokes(steps: Steps, sounds: StepSounds, network: Network): Sliced<Strokes> {
  const describe = yield* describeStrokes(steps, sounds);
  return yield* withChances(
    yield* hearEach('drumPart', steps.due.length, widthOf(STROKE_OUTPUTS), network, describe),
  );
}
