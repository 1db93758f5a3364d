import type { Numbers } from '@/lib/numbers';

import {
  GROUP,
  INPUT_SCALE,
  pack,
  ROUNDER,
  unpack,
  weigh,
  type Active,
  type Layer,
  type PackedLayer,
} from './packed-layer';

/** In standard deviations. A sound unlike any that was fitted must not drive a unit without limit. */
export const INPUT_LIMIT = 4;

export interface Scaling {
  readonly centre: readonly number[];
  readonly scale: readonly number[];
}

interface Inputs {
  /** A copy, so that the loop over them meets one kind of array. */
  readonly features: Float32Array;
  readonly centre: Float64Array;
  readonly scale: Float64Array;
  /** As the first layer's sums have them. */
  readonly last: Float64Array;
}

/** Lists how the inputs differ from the last ones, and gives their count. A fifth are the same from step to step. */
function takeChanges(
  { features, centre, scale, last }: Inputs,
  { values, places }: Active,
  pairs: number,
): number {
  const limit = INPUT_LIMIT * INPUT_SCALE;
  let count = 0;
  for (let i = 0, width = centre.length; i < width; i++) {
    const exact = (features[i] - centre[i]) * scale[i];
    // A NaN fails every test and gives 0, or it would stay in the sums for good.
    const input =
      exact > limit ? limit : exact >= -limit ? exact + ROUNDER - ROUNDER : exact < 0 ? -limit : 0;
    const change = input - last[i];
    last[i] = input;
    values[count] = change;
    places[count] = i * pairs;
    count += +(change !== 0);
  }
  return count;
}

function run(layers: readonly PackedLayer[], inputs: Inputs, active: Active, outputCount: number): number[] {
  let layer = layers[0];
  weigh(layer, active, takeChanges(inputs, active, layer.pairs));
  for (let depth = 1; depth < layers.length; depth++) {
    const count = unpack(layer, 0, active, layers[depth].pairs);
    layer = layers[depth];
    layer.sums.set(layer.biases);
    weigh(layer, active, count);
  }
  unpack(layer, -Infinity, active, 0);
  const outputs: number[] = [];
  for (let unit = 0; unit < outputCount; unit++) outputs[unit] = active.values[unit] / INPUT_SCALE;
  return outputs;
}

/** Makes a function of standardized inputs, layers of rectified units, and a last layer that is linear. */
export function compileNetwork(
  weights: Scaling & { readonly layers: readonly Layer[] },
): (features: Numbers) => number[] {
  const width = weights.centre.length;
  const inputs = {
    features: new Float32Array(width),
    centre: new Float64Array(weights.centre),
    scale: new Float64Array(weights.scale).map((each) => each * INPUT_SCALE),
    last: new Float64Array(width),
  };
  const layers = weights.layers.map(pack);
  const units = weights.layers.map((rows) => rows.length);
  const room = Math.max(width, ...units) + GROUP;
  const active = { values: new Float64Array(room), places: new Int32Array(room) };
  return (features) => {
    if (features.length !== width) throw new Error(`${features.length} inputs, not ${width}`);
    inputs.features.set(features);
    return run(layers, inputs, active, units[units.length - 1]);
  };
}
