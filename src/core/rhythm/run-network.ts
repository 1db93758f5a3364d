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

/** The inputs that are not zero, and where each one's weights start in its group. */
interface Active {
  readonly values: Float64Array;
  readonly places: Int32Array;
  count: number;
}

/** For each group of units and each input, four doubles of two weights each. */
function pack(rows: Layer): Float64Array[] {
  return Array.from({ length: Math.ceil(rows.length / GROUP) }, (_, group) => {
    const packed = new Float64Array(rows[0].length * PAIRS);
    rows.slice(group * GROUP, (group + 1) * GROUP).forEach((row, unit) => {
      for (let i = 0; i < row.length; i++) packed[i * PAIRS + (unit >> 1)] += row[i] * (unit % 2 ? LANE : 1);
    });
    return packed;
  });
}

function weigh(groups: readonly Float64Array[], { values, places, count }: Active, sums: Float64Array) {
  for (let group = 0, to = 0; group < groups.length; group++) {
    const weights = groups[group];
    const bias = weights.length - PAIRS;
    let a = INPUT_SCALE * weights[bias];
    let b = INPUT_SCALE * weights[bias + 1];
    let c = INPUT_SCALE * weights[bias + 2];
    let d = INPUT_SCALE * weights[bias + 3];
    for (let i = 0; i < count; i++) {
      const value = values[i];
      const at = places[i];
      a += value * weights[at];
      b += value * weights[at + 1];
      c += value * weights[at + 2];
      d += value * weights[at + 3];
    }
    for (let pair = 0; pair < PAIRS; pair++) {
      const both = pair === 0 ? a : pair === 1 ? b : pair === 2 ? c : d;
      const upper = both / LANE + ROUNDER - ROUNDER;
      sums[to++] = (both - upper * LANE) * WEIGHT_STEP;
      sums[to++] = upper * WEIGHT_STEP;
    }
  }
}

function rectify(sums: Float64Array, units: number, active: Active) {
  const { values, places } = active;
  let count = 0;
  for (let unit = 0; unit < units; unit++) {
    const sum = sums[unit];
    if (sum > 0) {
      values[count] = sum + ROUNDER - ROUNDER;
      places[count++] = unit * PAIRS;
    }
  }
  active.count = count;
}

function takeInputs(features: Numbers, centre: Float64Array, scale: Float64Array, values: Float64Array) {
  const limit = INPUT_LIMIT * INPUT_SCALE;
  for (let i = 0, count = centre.length; i < count; i++) {
    const input = (features[i] - centre[i]) * scale[i];
    values[i] = input > limit ? limit : input < -limit ? -limit : input + ROUNDER - ROUNDER;
  }
}

/** Makes a function of standardized inputs, layers of rectified units, and a last layer that is linear. */
export function compileNetwork(
  weights: Scaling & { readonly layers: readonly Layer[] },
): (features: Numbers) => number[] {
  const centre = Float64Array.from(weights.centre);
  const scale = Float64Array.from(weights.scale, (each) => each * INPUT_SCALE);
  const [layers, units] = [weights.layers.map(pack), weights.layers.map((rows) => rows.length)];
  const roomFor = (count: number): Active => ({
    values: new Float64Array(count),
    places: new Int32Array(count).map((_, i) => i * PAIRS),
    count,
  });
  const [inputs, hidden] = [roomFor(centre.length), roomFor(Math.max(...units))];
  const sums = new Float64Array(Math.max(...units) + GROUP);
  return (features) => {
    if (features.length !== centre.length) throw new Error(`${features.length} inputs, not ${centre.length}`);
    takeInputs(features, centre, scale, inputs.values);
    weigh(layers[0], inputs, sums);
    for (let depth = 1; depth < layers.length; depth++) {
      rectify(sums, units[depth - 1], hidden);
      weigh(layers[depth], hidden, sums);
    }
    const outputs = Array<number>(units[units.length - 1]);
    for (let unit = 0; unit < outputs.length; unit++) outputs[unit] = sums[unit] / INPUT_SCALE;
    return outputs;
  };
}
