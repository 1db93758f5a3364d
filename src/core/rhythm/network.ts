import { sum, zeros, type Numbers } from '@/lib/numbers';

/** Weights are stored as whole numbers of this step, which keeps their file small. */
export const WEIGHT_STEP = 1 / 200;
/** In standard deviations. A sound unlike any that was fitted must not drive a unit without limit. */
const INPUT_LIMIT = 4;

/** How many numbers each named block holds, in their order. */
export type Layout = Readonly<Record<string, number>>;

/** Each row is a unit's weights, then its bias. */
type Layer = readonly (readonly number[])[];

/** Standardized inputs, layers of rectified units, and a last layer that is linear. */
export interface NetworkWeights {
  readonly inputs: Layout;
  readonly outputs: Layout;
  readonly centre: readonly number[];
  readonly scale: readonly number[];
  readonly layers: readonly Layer[];
}

export type Network = (features: Numbers) => number[];

/** A network's inputs, by name: how many numbers each block holds, and how they are measured. */
export type InputBlocks<Source> = Readonly<
  Record<string, { readonly size: number; readonly measure: (source: Source) => Numbers }>
>;

export const widthOf = (layout: Layout): number => sum(Object.values(layout));

export const layoutOf = <Source>(blocks: InputBlocks<Source>): Layout =>
  Object.fromEntries(Object.entries(blocks).map(([name, { size }]) => [name, size]));

/** Where each block starts. */
export function offsetsOf<Name extends string>(layout: Readonly<Record<Name, number>>): Record<Name, number> {
  const sizes = Object.values<number>(layout);
  const offsets = Object.keys(layout).map((name, block) => [name, sum(sizes, 0, block)]);
  return Object.fromEntries(offsets);
}

export function measureInputs<Source>(blocks: InputBlocks<Source>, source: Source): number[] {
  let width = 0;
  for (const name in blocks) width += blocks[name].size;
  const features = zeros(width);
  let at = 0;
  for (const name in blocks) {
    const { size, measure } = blocks[name];
    const values = measure(source);
    if (values.length !== size) throw new Error(`The block ${name} has ${values.length} inputs, not ${size}`);
    for (let i = 0; i < size; i++) features[at++] = values[i];
  }
  return features;
}

export function standardize(
  { centre, scale }: Pick<NetworkWeights, 'centre' | 'scale'>,
  features: Numbers,
): number[] {
  if (features.length !== centre.length) throw new Error(`${features.length} inputs, not ${centre.length}`);
  const inputs = zeros(centre.length);
  for (let i = 0, count = centre.length; i < count; i++) {
    const input = (features[i] - centre[i]) * scale[i];
    inputs[i] = input > INPUT_LIMIT ? INPUT_LIMIT : input < -INPUT_LIMIT ? -INPUT_LIMIT : input;
  }
  return inputs;
}

/** Four units at a time, since on Hermes reading an input costs more than multiplying it. */
function applyLayer(rows: Layer, inputs: readonly number[], floor: number): number[] {
  const count = inputs.length;
  const units = zeros(rows.length + 3);
  for (let unit = 0; unit < rows.length; unit += 4) {
    const rowA = rows[unit];
    const rowB = rows[unit + 1] ?? rowA;
    const rowC = rows[unit + 2] ?? rowA;
    const rowD = rows[unit + 3] ?? rowA;
    let a = rowA[count];
    let b = rowB[count];
    let c = rowC[count];
    let d = rowD[count];
    for (let i = 0; i < count; i++) {
      const input = inputs[i];
      if (input === 0) continue;
      a += input * rowA[i];
      b += input * rowB[i];
      c += input * rowC[i];
      d += input * rowD[i];
    }
    units[unit] = a;
    units[unit + 1] = b;
    units[unit + 2] = c;
    units[unit + 3] = d;
  }
  units.length = rows.length;
  for (let unit = 0; unit < units.length; unit++) {
    const value = units[unit] * WEIGHT_STEP;
    units[unit] = value > floor ? value : floor;
  }
  return units;
}

/** Refuses weights that were fitted to other blocks, which would give nonsense without failing. */
export function loadNetwork(weights: NetworkWeights, inputs: Layout, outputs: Layout): Network {
  const [fitted, wanted] = [
    JSON.stringify([weights.inputs, weights.outputs]),
    JSON.stringify([inputs, outputs]),
  ];
  if (fitted !== wanted) throw new Error(`These weights were fitted to ${fitted}, not to ${wanted}`);
  const last = weights.layers.length - 1;
  return (features) =>
    weights.layers.reduce(
      (values, rows, depth) => applyLayer(rows, values, depth < last ? 0 : -Infinity),
      standardize(weights, features),
    );
}
