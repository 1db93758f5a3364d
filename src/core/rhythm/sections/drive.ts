import { mean, roundTo, sigmoid, sum } from '@/lib/numbers';

import type { MeasuredSong } from '../part/measure-song';
import { columnOf, type Table } from '../part/table';
import { PART } from '../part/use-repeats';
import { FILTER_BANDS } from '../signal/bands';

/** The bands from 1.4 kHz up, where sticks, picks and distortion are heard. */
const FIRST_BRIGHT_BAND = 5;
// Where each measure stands between the corpus's ballads and its rock records, and how far those lie from there.
const BRIGHTNESS = { middle: -5.5, spread: 0.8 };
const ATTACKS = { middle: 3.6, spread: 0.5 };
const STROKES_PER_SEC = { middle: 1.2, spread: 2.5 };

const standing = (value: number, { middle, spread }: typeof BRIGHTNESS) => (value - middle) / spread;

/** From 0, soft, to 1, driving: a driving song is bright, with many sharp attacks and a busy kick and snare. */
export function measureDrive({ steps: { due, strengths }, sounds }: MeasuredSong, chances: Table): number {
  const seconds = due[due.length - 1] - due[0];
  const strokes = sum(columnOf(chances, PART.kick)) + sum(columnOf(chances, PART.snare));
  const odds =
    standing(mean(sounds.tone.slice(FIRST_BRIGHT_BAND, FILTER_BANDS)), BRIGHTNESS) +
    standing(Math.log(1 + sum(strengths) / seconds), ATTACKS) +
    standing(strokes / seconds, STROKES_PER_SEC);
  return roundTo(sigmoid(odds), 2);
}
