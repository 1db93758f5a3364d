import { SNARE_VOICES } from '@/core/music/drum-part';

import { inSlices } from './in-slices';
import { LOW_END_SIZE, PARTIAL_BANDS, WINDOWS, type StepSounds } from './step-sounds';
import { chancesOf, inputsByStep, meanRow, type StepInputs, type Table } from './table';
import type { Steps } from '../bars/track-steps';
import { offsetsOf, type InputBlocks, type Network } from '../network';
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

export interface StrokeSource {
  readonly steps: Steps;
  readonly sounds: StepSounds;
  /** The mean level before and at the attacks around each group of steps. */
  readonly surroundings: Table;
  readonly step: number;
}

export const STROKE_INPUTS: InputBlocks<StrokeSource> = {
  envelope: { size: WINDOWS * FILTER_BANDS, measure: ({ sounds, step }) => sounds.envelopes[step] },
  noise: { size: PARTIAL_BANDS, measure: ({ sounds, step }) => sounds.noise[step] },
  noiseBefore: { size: PARTIAL_BANDS, measure: ({ sounds, step }) => sounds.noise[Math.max(0, step - 1)] },
  lowEnd: { size: LOW_END_SIZE, measure: ({ sounds, step }) => sounds.lowEnd[step] },
  surroundings: {
    size: 2 * FILTER_BANDS,
    measure: ({ surroundings, step }) => surroundings[Math.floor(step / NEIGHBOURHOOD.every)],
  },
  tone: { size: FILTER_BANDS + PARTIAL_BANDS, measure: ({ sounds }) => sounds.tone },
  onset: {
    size: 4,
    measure: ({ steps: { strengths, struck, due }, step }) => [
      strengths[step],
      step > 0 ? strengths[step - 1] : 0,
      Math.abs(struck[step] - due[step]) * 100,
      10 * (due[Math.max(1, step)] - due[Math.max(1, step) - 1]),
    ],
  },
};

/** Gives the network's inputs for any step. */
export function* describeStrokes(steps: Steps, sounds: StepSounds): Sliced<StepInputs> {
  const { steps: reach, every } = NEIGHBOURHOOD;
  const { envelopes } = sounds;
  const surroundings = yield* inSlices('drumPart', Math.ceil(envelopes.length / every), (group) => {
    const middle = every * (group + 0.5);
    return meanRow(envelopes.slice(Math.max(0, middle - reach), middle + reach), undefined, 2 * FILTER_BANDS);
  });
  return inputsByStep(STROKE_INPUTS, (step) => ({ steps, sounds, surroundings, step }));
}

/** What each step sounds like alone: `STROKE_OUTPUTS`, and the chances of those that are struck. */
export interface Strokes {
  readonly odds: Table;
  readonly chances: Table;
}

export function* withChances(odds: Table): Sliced<Strokes> {
  const chances = yield* inSlices('drumPart', odds.length, (step) =>
    chancesOf(odds[step], STROKE.timekeeper),
  );
  return { odds, chances };
}

export function* hearStrokes(steps: Steps, sounds: StepSounds, network: Network): Sliced<Strokes> {
  const describe = yield* describeStrokes(steps, sounds);
  return yield* withChances(yield* inSlices('drumPart', steps.due.length, (step) => network(describe(step))));
}
