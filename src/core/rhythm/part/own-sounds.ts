import { DRUMS, type Drum } from '@/core/music/drum-part';
import { sum } from '@/lib/numbers';

import type { StepSounds } from './step-sounds';
import { cellOf, columnOf, copyAround, fillTable, meanOfTable, takeAway, type Table } from './table';
import { FILTER_BANDS } from '../signal/bands';
import { momentsOf } from '../signal/curve';
import type { Sliced } from '../types';

const [ATTACK, DECAY, TAIL] = [1, 2, 3].map((window) => (band: number) => window * FILTER_BANDS + band);

/** Where each drum's own sound lies, as columns of each table of a step's sounds. */
const TELLING: Record<Drum, { envelope: number[]; noise: number[]; lowEnd: number[] }> = {
  kick: {
    envelope: [ATTACK(1), ATTACK(2), ATTACK(6), DECAY(0), DECAY(1), TAIL(0), TAIL(1)],
    noise: [0, 1, 2, 3, 4],
    lowEnd: [6, 7, 8, 9],
  },
  snare: {
    envelope: [ATTACK(4), ATTACK(5), DECAY(2), DECAY(6), DECAY(8), TAIL(7)],
    noise: [5, 6, 7, 8, 9, 10],
    lowEnd: [],
  },
  hat: { envelope: [ATTACK(7), ATTACK(8), ATTACK(9), DECAY(9)], noise: [], lowEnd: [] },
};
/** Steps under this share of the best chance add next to nothing, and leaving them out saves time. */
const FAINTEST_CHANCE = 0.5;

const SIZES = DRUMS.map((drum) => 1 + Object.values(TELLING[drum]).flat().length);
export const OWN_SOUND_SIZE = sum(SIZES);

const HERE = [0];

/** For each drum, its log odds on a step and then its telling columns. */
function writeSound(
  strokes: Table,
  { envelopes, noise, lowEnd }: StepSounds,
  step: number,
  out: Float32Array,
  at: number,
) {
  for (let drum = 0; drum < DRUMS.length; drum++) {
    const telling = TELLING[DRUMS[drum]];
    out[at++] = cellOf(strokes, step, drum);
    copyAround(envelopes, step, HERE, telling.envelope, out, at);
    copyAround(noise, step, HERE, telling.noise, out, (at += telling.envelope.length));
    copyAround(lowEnd, step, HERE, telling.lowEnd, out, (at += telling.noise.length));
    at += telling.lowEnd.length;
  }
}

/**
 * Learns this song's kick, snare and hi-hat from their clearest strokes (Yoshii, Goto and Okuno 2007), and
 * gives how any step differs from each. A bass note that passes for some kick is seldom like the song's own.
 */
export function* learnOwnSounds(strokes: Table, chances: Table, sounds: StepSounds): Sliced<Table> {
  const heard = yield* fillTable('drumPart', strokes.rows, OWN_SOUND_SIZE, (step, out, at) =>
    writeSound(strokes, sounds, step, out, at),
  );
  const models = new Float32Array(OWN_SOUND_SIZE);
  for (let drum = 0, from = 0; drum < DRUMS.length; from += SIZES[drum++]) {
    const struck = columnOf(chances, drum);
    const likeliest = momentsOf(struck).peak;
    const model = yield* meanOfTable(heard, (step) => {
      const share = struck[step] / likeliest;
      return share >= FAINTEST_CHANCE ? share ** 4 : 0;
    });
    models.set(model.subarray(from, from + SIZES[drum]), from);
  }
  takeAway(heard, models);
  return heard;
}
