import type { Numbers } from '@/lib/numbers';

/** Weights are stored as whole numbers of this step. */
export const WEIGHT_STEP = 1 / 200;

type Layer = readonly (readonly number[])[];

/** Standardized inputs, then one layer of rectified units. Each row is a unit's bias, then its weights. */
export interface Network {
  readonly centre: readonly number[];
  readonly scale: readonly number[];
  readonly hidden: Layer;
  readonly output: Layer;
}

/** A sound unlike any that was fitted must not drive a unit without limit. */
const INPUT_LIMIT = 4;

export function standardize(
  { centre, scale }: Pick<Network, 'centre' | 'scale'>,
  features: Numbers,
): number[] {
  const inputs: number[] = [];
  for (let i = 0; i < centre.length; i++) {
    const input = (features[i] - centre[i]) * scale[i];
    inputs.push(input > INPUT_LIMIT ? INPUT_LIMIT : input < -INPUT_LIMIT ? -INPUT_LIMIT : input);
  }
  return inputs;
}

function weigh(row: readonly number[], inputs: readonly number[]): number {
  let total = row[0];
  for (let i = 0, count = inputs.length; i < count;) total += inputs[i] * row[++i];
  return total * WEIGHT_STEP;
}

export function predict(network: Network, features: Numbers): number[] {
  const inputs = standardize(network, features);
  const units = network.hidden.map((row) => Math.max(0, weigh(row, inputs)));
  return network.output.map((row) => weigh(row, units));
}
