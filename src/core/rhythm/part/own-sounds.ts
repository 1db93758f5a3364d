import { DRUMS, type Drum } from '@/core/music/drum-part';
import { sum } from '@/lib/numbers';

import { inSlices } from './in-slices';
import type { StepSounds } from './step-sounds';
import { meanRow, minus, newRow, type Table } from './table';
import { FILTER_BANDS } from '../signal/bands';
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

/** For each drum, its log odds on a step and then its telling columns. */
function soundAt(strokes: Table, { envelopes, noise, lowEnd }: StepSounds, step: number): number[] {
  const values = newRow(OWN_SOUND_SIZE);
  const envelope = envelopes[step];
  const levels = noise[step];
  for (let drum = 0, to = 0; drum < DRUMS.length; drum++) {
    const telling = TELLING[DRUMS[drum]];
    values[to++] = strokes[step][drum];
    for (let i = 0; i < telling.envelope.length; i++) values[to++] = envelope[telling.envelope[i]];
    for (let i = 0; i < telling.noise.length; i++) values[to++] = levels[telling.noise[i]];
    for (let i = 0; i < telling.lowEnd.length; i++) values[to++] = lowEnd[step][telling.lowEnd[i]];
  }
  return values;
}

/**
 * Learns this song's kick, snare and hi-hat from their clearest strokes (Yoshii, Goto and Okuno 2007), and
 * gives how any step differs from each. A bass note that passes for some kick is seldom like the song's own.
 */
export function* learnOwnSounds(
  strokes: Table,
  chances: Table,
  sounds: StepSounds,
): Sliced<(step: number) => number[]> {
  const heard = yield* inSlices('drumPart', strokes.length, (step) => soundAt(strokes, sounds, step));
  const models: number[] = [];
  for (let drum = 0; drum < DRUMS.length; drum++) {
    yield 'drumPart';
    const likeliest = chances.reduce((top, row) => Math.max(top, row[drum]), 0);
    const isClear = (_: unknown, step: number) => chances[step][drum] >= FAINTEST_CHANCE * likeliest;
    const weights = chances.filter(isClear).map((row) => (row[drum] / likeliest) ** 4);
    const end = models.length + SIZES[drum];
    models.push(...meanRow(heard.filter(isClear), weights, end).slice(models.length));
  }
  return (step) => minus(heard[step], models);
}
