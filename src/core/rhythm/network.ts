import { memoize } from '@/lib/memoize';
import { clamp, sum, type Numbers } from '@/lib/numbers';

import type { Layer } from './packed-layer';
import { compileNetwork, INPUT_LIMIT, type Scaling } from './run-network';

export { WEIGHT_STEP } from './packed-layer';

/** How many numbers each named block holds, in their order. */
export type Layout = Readonly<Record<string, number>>;

/** Standardized inputs, layers of rectified units, and a last layer that is linear. */
export interface NetworkWeights extends Scaling {
  readonly inputs: Layout;
  readonly outputs: Layout;
  readonly layers: readonly Layer[];
}

export type Network = (features: Numbers) => number[];

/** A network's inputs, by name: how many numbers each block holds, and how they are measured. */
export type InputBlocks<Source> = Readonly<
  Record<string, { readonly size: number; readonly measure: (source: Source) => Numbers }>
>;

export const widthOf = (layout: Layout): number => sum(Object.values(layout));

export const layoutOf = (blocks: Readonly<Record<string, { readonly size: number }>>): Layout =>
  Object.fromEntries(Object.entries(blocks).map(([name, { size }]) => [name, size]));

/** Where each block starts. */
export function offsetsOf<Name extends string>(layout: Readonly<Record<Name, number>>): Record<Name, number> {
  const sizes = Object.values<number>(layout);
  // `| 0` makes V8 hold them as the small whole numbers that its compiled loops expect.
  const offsets = Object.keys(layout).map((name, block) => [name, sum(sizes, 0, block) | 0]);
  return Object.fromEntries(offsets);
}

export function measureInputs<Source>(blocks: InputBlocks<Source>, source: Source): number[] {
  let width = 0;
  for (const name in blocks) width += blocks[name].size;
  const features = Array<number>(width);
  let at = 0;
  for (const name in blocks) {
    const { size, measure } = blocks[name];
    const values = measure(source);
    if (values.length !== size) throw new Error(`The block ${name} has ${values.length} inputs, not ${size}`);
    for (let i = 0; i < size; i++) features[at++] = values[i];
  }
  return features;
}

/** The inputs as a network sees them, for fitting it. */
export const standardize = ({ centre, scale }: Scaling, features: Numbers): number[] =>
  centre.map((middle, i) => clamp((features[i] - middle) * scale[i], -INPUT_LIMIT, INPUT_LIMIT));

const compiled = memoize<NetworkWeights, Network>(compileNetwork, new WeakMap());

/** Refuses weights that were fitted to other blocks, which would give nonsense without failing. */
export function loadNetwork(weights: NetworkWeights, inputs: Layout, outputs: Layout): Network {
  const [fitted, wanted] = [
    JSON.stringify([weights.inputs, weights.outputs]),
    JSON.stringify([inputs, outputs]),
  ];
  if (fitted !== wanted) throw new Error(`These weights were fitted to ${fitted}, not to ${wanted}`);
  // Compiled at first use, so that no one slice of the first song compiles them all.
  return (features) => compiled(weights)(features);
}
