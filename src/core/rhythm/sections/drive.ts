import { mean, roundTo, sigmoid, sum } from '@/lib/numbers';

import type { MeasuredSong } from '../part/measure-song';
import { FILTER_BANDS } from '../signal/bands';

/** The bands from 1.4 kHz up, where sticks, picks and distortion are heard. */
const FIRST_BRIGHT_BAND = 5;
/** Where each measure stands between a ballad and a rock song, and how far the corpus's songs spread around it. */
const BRIGHTNESS = { middle: -5.5, spread: 0.7 };
const ATTACKS = { middle: 3.65, spread: 0.4 };

export function driveMeasures({ steps, sounds }: MeasuredSong): number[] {
  const seconds = steps.due[steps.due.length - 1] - steps.due[0];
  return [
    mean(sounds.tone.slice(FIRST_BRIGHT_BAND, FILTER_BANDS)),
    Math.log(1 + sum(steps.strengths) / seconds),
  ];
}

/** From 0, soft, to 1, driving: a driving song is bright, and has many sharp attacks. */
export function measureDrive(song: MeasuredSong): number {
  const [brightness, attacks] = driveMeasures(song);
  return roundTo(
    sigmoid(
      (brightness - BRIGHTNESS.middle) / BRIGHTNESS.spread + (attacks - ATTACKS.middle) / ATTACKS.spread,
    ),
    2,
  );
}
