import { SONG_TIME_SIGS, SWING_UNITS } from '@/core/music/rhythm';
import { SIXTEENTH_HATS } from '@/core/music/rules';
import { sigmoid, softmax } from '@/lib/numbers';

import { offsetsOf } from '../network';

export const SWINGS = ['straight', ...SWING_UNITS] as const;

/** What the tempo and rhythm networks say of a candidate. `hats` counts from the sixteenths' threshold. */
export const PULSE_OUTPUTS = {
  beat: 1,
  music: 1,
  timeSig: SONG_TIME_SIGS.length,
  swing: SWINGS.length,
  sixteenths: 1,
  hats: 1,
  drums: 1,
};
export const OUTPUT_AT = offsetsOf(PULSE_OUTPUTS);

/** What the music is like, if a candidate is its beat. Lists hold chances, in the order of their names. */
export interface RhythmEstimate {
  readonly timeSigs: readonly number[];
  readonly swings: readonly number[];
  readonly sixteenthChance: number;
  readonly hatsPerQuarter: number;
  readonly drumPresence: number;
}

export function readEstimate(outputs: readonly number[]): RhythmEstimate {
  const chances = (name: 'timeSig' | 'swing') =>
    softmax(outputs.slice(OUTPUT_AT[name], OUTPUT_AT[name] + PULSE_OUTPUTS[name]));
  return {
    timeSigs: chances('timeSig'),
    swings: chances('swing'),
    sixteenthChance: sigmoid(outputs[OUTPUT_AT.sixteenths]),
    hatsPerQuarter: SIXTEENTH_HATS + outputs[OUTPUT_AT.hats],
    drumPresence: sigmoid(outputs[OUTPUT_AT.drums]),
  };
}

/** Each candidate's chance of being the beat. They compete with "none of these", whose score is 0. */
export const beatChances = (scores: readonly number[]): number[] => softmax([...scores, 0]).slice(0, -1);
