/** Weights are stored as whole numbers of this step, which keeps their file small. */
export const WEIGHT_STEP = 1 / 200;

// Inputs and units are rounded to whole numbers too, so every sum is exact, and the same on every engine. A
// double then has room for two sums side by side, which halves the work.
export const INPUT_SCALE = 128;
const LANE = 2 ** 26;
/** Inputs are weighed this many at a time, so that each sum is read and written once for all of them. */
export const GROUP = 8;
/** Adding and taking away this much rounds a number, without a call. */
export const ROUNDER = 1.5 * 2 ** 52;

/** Each row is a unit's weights, then its bias. */
export type Layer = readonly (readonly number[])[];

/** The inputs that count, and where each one's weights start. */
export interface Active {
  readonly values: Float64Array;
  readonly places: Int32Array;
}

/** Each double holds a pair of units. */
export interface PackedLayer {
  readonly pairs: number;
  /** For each input, its weights. */
  readonly weights: Float64Array;
  readonly biases: Float64Array;
  readonly sums: Float64Array;
}

function packUnit(row: readonly number[], lane: number, weights: Float64Array, at: number, pairs: number) {
  for (let i = 0; i < row.length; i++, at += pairs) weights[at] += row[i] * lane;
}

export function pack(rows: Layer): PackedLayer {
  const pairs = (rows.length + 1) >> 1;
  const weights = new Float64Array(rows[0].length * pairs);
  rows.forEach((row, unit) => packUnit(row, unit % 2 ? LANE : 1, weights, unit >> 1, pairs));
  const biases = weights.slice(-pairs).map((bias) => bias * INPUT_SCALE);
  return { pairs, weights, biases, sums: biases.slice() };
}

/** Adds the weighed inputs to a layer's sums. */
export function weigh({ pairs, weights, sums }: PackedLayer, { values, places }: Active, count: number) {
  for (let i = count; i % GROUP !== 0; i++) values[i] = places[i] = 0;
  // prettier-ignore
  for (let i = 0; i < count; i += GROUP) {
    const a = values[i], b = values[i + 1], c = values[i + 2], d = values[i + 3];
    const e = values[i + 4], f = values[i + 5], g = values[i + 6], h = values[i + 7];
    const atA = places[i], atB = places[i + 1], atC = places[i + 2], atD = places[i + 3];
    const atE = places[i + 4], atF = places[i + 5], atG = places[i + 6], atH = places[i + 7];
    for (let pair = 0; pair < pairs; pair++) {
      sums[pair] +=
        a * weights[atA + pair] + b * weights[atB + pair] + c * weights[atC + pair] + d * weights[atD + pair] +
        e * weights[atE + pair] + f * weights[atF + pair] + g * weights[atG + pair] + h * weights[atH + pair];
    }
  }
}

/** Lists the units of a layer that are over `floor`, as inputs to `nextPairs` pairs, and gives their count. */
export function unpack(
  { pairs, sums }: PackedLayer,
  floor: number,
  { values, places }: Active,
  nextPairs: number,
): number {
  let count = 0;
  for (let pair = 0; pair < pairs; pair++) {
    const both = sums[pair];
    const upper = both / LANE + ROUNDER - ROUNDER;
    const lower = both - upper * LANE;
    // Written and then kept or not: half the units are off, and a branch would be guessed wrong.
    values[count] = lower * WEIGHT_STEP + ROUNDER - ROUNDER;
    places[count] = 2 * pair * nextPairs;
    count += +(lower > floor);
    values[count] = upper * WEIGHT_STEP + ROUNDER - ROUNDER;
    places[count] = (2 * pair + 1) * nextPairs;
    count += +(upper > floor);
  }
  return count;
}
