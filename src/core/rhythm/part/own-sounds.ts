import { DRUMS, type Drum } from '@/core/music/drum-part';
import { sigmoid } from '@/lib/numbers';

import { STROKE } from './hear-strokes';
import type { StepSounds } from './step-sounds';
import { meanRow, minus, type Table } from './table';
import { FILTER_BANDS } from '../signal/bands';

const [ATTACK, DECAY, TAIL] = [1, 2, 3].map((window) => (band: number) => window * FILTER_BANDS + band);

/** Where each drum's own sound lies, as columns of the envelopes and of the noise. */
const TELLING: Record<Drum, { envelope: number[]; noise: number[] }> = {
  kick: {
    envelope: [ATTACK(1), ATTACK(2), ATTACK(6), DECAY(0), DECAY(1), TAIL(0), TAIL(1)],
    noise: [0, 1, 2, 3, 4],
  },
  snare: {
    envelope: [ATTACK(4), ATTACK(5), DECAY(2), DECAY(6), DECAY(8), TAIL(7)],
    noise: [5, 6, 7, 8, 9, 10],
  },
  hat: { envelope: [ATTACK(7), ATTACK(8), ATTACK(9), DECAY(9)], noise: [] },
};
/** Steps under this chance say nothing of a drum's sound, and leaving them out saves time. */
const FAINTEST_CHANCE = 0.05;

export const OWN_SOUND_SIZE = DRUMS.reduce(
  (size, drum) => size + 1 + TELLING[drum].envelope.length + TELLING[drum].noise.length,
  0,
);

function soundOf(drum: Drum, strokes: Table, { envelopes, noise }: StepSounds, step: number): number[] {
  const [envelope, levels] = [envelopes[step], noise[step]];
  return [strokes[step][STROKE[drum]]].concat(
    TELLING[drum].envelope.map((column) => envelope[column]),
    TELLING[drum].noise.map((column) => levels[column]),
  );
}

/**
 * Learns this song's kick, snare and hi-hat from their clearest strokes (Yoshii, Goto and Okuno 2007), and
 * gives how any step differs from each. A bass note that passes for some kick is seldom like the song's own.
 */
export function learnOwnSounds(strokes: Table, sounds: StepSounds): (step: number) => number[] {
  const models = DRUMS.flatMap((drum) => {
    const chances = strokes.map((scores) => sigmoid(scores[STROKE[drum]]));
    const likeliest = chances.reduce((top, chance) => Math.max(top, chance));
    const clear = chances.flatMap((chance, step) => (chance >= FAINTEST_CHANCE * likeliest ? [step] : []));
    return meanRow(
      clear.map((step) => soundOf(drum, strokes, sounds, step)),
      clear.map((step) => (chances[step] / likeliest) ** 4),
    );
  });
  return (step) =>
    minus(
      DRUMS.flatMap((drum) => soundOf(drum, strokes, sounds, step)),
      models,
    );
}
