import type { Numbers } from '@/lib/numbers';

/** Weights are stored as whole numbers of this step, which keeps their file small. */
export const WEIGHT_STEP = 1 / 200;
/** In standard deviations. A sound unlike any that was fitted must not drive a unit without limit. */
export const INPUT_LIMIT = 4;

// Inputs and units are rounded to whole numbers too, so every sum is exact, and the same on every engine. A
// double then has room for two sums side by side, which halves the work.
const INPUT_SCALE = 128;
const LANE = 2 ** 26;
/** Eight units at a time, since on Hermes reading an input costs more than multiplying it. */
const GROUP = 8;
const PAIRS = GROUP / 2;
/** Adding and taking away this much rounds a number, without a call. */
const ROUNDER = 1.5 * 2 ** 52;

/** Each row is a unit's weights, then its bias. */
export type Layer = readonly (readonly number[])[];

export interface Scaling {
  readonly centre: readonly number[];
  readonly scale: readonly number[];
}

/** The inputs that count, and where each one's weights start in its group. */
interface Active {
  readonly values: Float64Array;
  readonly places: Int32Array;
}

interface PackedLayer {
  readonly units: number;
  /** For each group of units and each input, four doubles of two weights each. */
  readonly groups: readonly Float64Array[];
  /** Two units to a double, as the weights are. */
  readonly biases: Float64Array;
  readonly sums: Float64Array;
}

function packUnit(row: readonly number[], lane: number, weights: Float64Array, at: number) {
  for (let i = 0, width = row.length - 1; i < width; i++, at += PAIRS) weights[at] += row[i] * lane;
}

function pack(rows: Layer): PackedLayer {
  const width = rows[0].length - 1;
  const groups = Array.from(
    { length: Math.ceil(rows.length / GROUP) },
    () => new Float64Array(width * PAIRS),
  );
  const biases = new Float64Array(groups.length * PAIRS);
  rows.forEach((row, unit) => {
    const lane = unit % 2 ? LANE : 1;
    packUnit(row, lane, groups[Math.floor(unit / GROUP)], (unit % GROUP) >> 1);
    biases[unit >> 1] += INPUT_SCALE * row[width] * lane;
  });
  return { units: rows.length, groups, biases, sums: biases.slice() };
}

/** Sets a layer's sums to `starts` and the weighed inputs. */
function weigh(
  { groups, sums }: PackedLayer,
  starts: Float64Array,
  { values, places }: Active,
  count: number,
) {
  for (let group = 0, to = 0; group < groups.length; group++, to += PAIRS) {
    const weights = groups[group];
    let a = starts[to];
    let b = starts[to + 1];
    let c = starts[to + 2];
    let d = starts[to + 3];
    for (let i = 0; i < count; i++) {
      const value = values[i];
      const at = places[i];
      a += value * weights[at];
      b += value * weights[at + 1];
      c += value * weights[at + 2];
      d += value * weights[at + 3];
    }
    sums[to] = a;
    sums[to + 1] = b;
    sums[to + 2] = c;
    sums[to + 3] = d;
  }
}

/** Lists the units of a layer that are over `floor`, and gives their count. */
function unpack({ units, sums }: PackedLayer, floor: number, { values, places }: Active): number {
  let count = 0;
  for (let unit = 0; unit < units; unit += 2) {
    const both = sums[unit >> 1];
    const upper = both / LANE + ROUNDER - ROUNDER;
    const lower = both - upper * LANE;
    if (lower > floor) {
      values[count] = lower * WEIGHT_STEP + ROUNDER - ROUNDER;
      places[count++] = unit * PAIRS;
    }
    if (upper > floor) {
      values[count] = upper * WEIGHT_STEP + ROUNDER - ROUNDER;
      places[count++] = (unit + 1) * PAIRS;
    }
  }
  return count;
}

interface Inputs {
  readonly centre: Float64Array;
  readonly scale: Float64Array;
  /** As the first layer's sums have them. */
  readonly last: Float64Array;
}

/** Lists how the inputs differ from the last ones, and gives their count. A fifth are the same from step to step. */
function takeChanges(features: Numbers, { centre, scale, last }: Inputs, { values, places }: Active): number {
  const limit = INPUT_LIMIT * INPUT_SCALE;
  let count = 0;
  for (let i = 0, width = centre.length; i < width; i++) {
    const exact = (features[i] - centre[i]) * scale[i];
    // One NaN would stay in the sums for good.
    const input = exact > limit ? limit : exact < -limit ? -limit : exact + ROUNDER - ROUNDER || 0;
    const change = input - last[i];
    if (change === 0) continue;
    last[i] = input;
    values[count] = change;
    places[count++] = i * PAIRS;
  }
  return count;
}

/** Makes a function of standardized inputs, layers of rectified units, and a last layer that is linear. */
export function compileNetwork(
  weights: Scaling & { readonly layers: readonly Layer[] },
): (features: Numbers) => number[] {
  const width = weights.centre.length;
  const inputs = {
    centre: new Float64Array(weights.centre),
    scale: new Float64Array(weights.scale).map((each) => each * INPUT_SCALE),
    last: new Float64Array(width),
  };
  const layers = weights.layers.map(pack);
  const [first, last] = [layers[0], layers[layers.length - 1]];
  const room = Math.max(width, ...layers.map(({ units }) => units + 1));
  const active = { values: new Float64Array(room), places: new Int32Array(room) };
  return (features) => {
    if (features.length !== width) throw new Error(`${features.length} inputs, not ${width}`);
    weigh(first, first.sums, active, takeChanges(features, inputs, active));
    for (let depth = 1; depth < layers.length; depth++)
      weigh(layers[depth], layers[depth].biases, active, unpack(layers[depth - 1], 0, active));
    unpack(last, -Infinity, active);
    const outputs: number[] = [];
    for (let unit = 0; unit < last.units; unit++) outputs[unit] = active.values[unit] / INPUT_SCALE;
    return outputs;
  };
}
