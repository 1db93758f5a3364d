import { STROKE } from './hear-strokes';
import type { Table } from './table';

/** The noise bands of the kick, and two of the snare's. */
const BANDS = [0, 1, 2, 3, 4, 5, 7, 9];
const BARS_AWAY = [-2, -1, 1, 2];

export const STEADINESS_SIZE = BANDS.length + 1;

/**
 * How far each band falls at the same place in the bars around, then how much they all move. A drum sounds
 * the same in every bar, and a note leaves its band when the chord changes.
 */
export function writeSteadiness(
  { values, rows, width }: Table,
  stepsPerBar: number,
  step: number,
  out: Float32Array,
  at: number,
): void {
  const bands = BANDS.length;
  let movement = 0;
  for (let i = 0; i < bands; i++) {
    const band = BANDS[i];
    const here = values[step * width + band];
    let falls = 0;
    for (let bar = 0; bar < BARS_AWAY.length; bar++) {
      const away = BARS_AWAY[bar] * stepsPerBar;
      const other = step + away >= 0 && step + away < rows ? step + away : step - away;
      const fall = other >= 0 && other < rows ? here - values[other * width + band] : 0;
      const size = Math.abs(fall);
      falls += (fall + size) / 2;
      movement += size;
    }
    out[at + i] = falls;
  }
  out[at + bands] = movement;
}

/** Each drum, and the instrument that passes for it. */
const MIMICS = [
  [STROKE.kick, STROKE.bass],
  [STROKE.snare, STROKE.strum],
];

export const OVERLAP_SIZE = 2 * MIMICS.length;

/** The share of a drum's strokes that fall with its mimic's notes, and the reverse. If all do, there may be no drum. */
export function overlapsIn({ values, rows, width }: Table): number[] {
  return MIMICS.flatMap(([drum, mimic]) => {
    let [both, strokes, notes] = [0, 1, 1];
    for (let at = 0; at < rows * width; at += width) {
      both += values[at + drum] * values[at + mimic];
      strokes += values[at + drum];
      notes += values[at + mimic];
    }
    return [both / strokes, both / notes];
  });
}
