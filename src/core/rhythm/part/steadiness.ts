import { STROKE } from './hear-strokes';
import { newRow, type Table } from './table';

/** The noise bands of the kick, and two of the snare's. */
const BANDS = [0, 1, 2, 3, 4, 5, 7, 9];
const BARS_AWAY = [-2, -1, 1, 2];

export const STEADINESS_SIZE = BANDS.length + 1;

/**
 * How far each band falls at the same place in the bars around, then how much they all move. A drum sounds
 * the same in every bar, and a note leaves its band when the chord changes.
 */
export function steadinessAt(noise: Table, step: number, stepsPerBar: number): number[] {
  const here = noise[step];
  const falls = newRow(STEADINESS_SIZE);
  let movement = 0;
  for (let i = 0; i < BANDS.length; i++) falls[i] = 0;
  for (let bar = 0; bar < BARS_AWAY.length; bar++) {
    const away = BARS_AWAY[bar] * stepsPerBar;
    const at = step + away >= 0 && step + away < noise.length ? step + away : step - away;
    const there = at >= 0 && at < noise.length ? noise[at] : here;
    for (let i = 0; i < BANDS.length; i++) {
      const fall = here[BANDS[i]] - there[BANDS[i]];
      if (fall > 0) falls[i] += fall;
      movement += fall > 0 ? fall : -fall;
    }
  }
  falls[BANDS.length] = movement;
  return falls;
}

/** Each drum, and the instrument that passes for it. */
const MIMICS = [
  [STROKE.kick, STROKE.bass],
  [STROKE.snare, STROKE.strum],
];

export const OVERLAP_SIZE = 2 * MIMICS.length;

/** The share of a drum's strokes that fall with its mimic's notes, and the reverse. If all do, there may be no drum. */
export function overlapsIn(chances: Table): number[] {
  return MIMICS.flatMap(([drum, mimic]) => {
    let [both, strokes, notes] = [0, 1, 1];
    for (let step = 0; step < chances.length; step++) {
      const row = chances[step];
      both += row[drum] * row[mimic];
      strokes += row[drum];
      notes += row[mimic];
    }
    return [both / strokes, both / notes];
  });
}
