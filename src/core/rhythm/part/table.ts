import { sigmoid } from '@/lib/numbers';

import type { InputBlocks } from '../network';

// These run several times for each step of a song. They fill their rows by index, since on Hermes `map`,
// `fill`, `slice` and `push` each cost several times as much for every number.

/** One row of numbers for each step of a song. */
export type Table = readonly (readonly number[])[];

export const newRow = (length: number): number[] => Array<number>(length);

/** The mean of the first `width` columns over the rows, which may be weighed. */
export function meanRow(rows: Table, weights?: readonly number[], width = rows[0].length): number[] {
  const means = newRow(width);
  let total = 0;
  for (let row = 0; row < rows.length; row++) total += weights ? weights[row] : 1;
  for (let column = 0; column < width; column++) {
    let sum = 0;
    for (let row = 0, count = rows.length; row < count; row++)
      sum += weights ? weights[row] * rows[row][column] : rows[row][column];
    means[column] = sum / (total || 1);
  }
  return means;
}

/** The chosen columns of the rows at these distances from a step. Past the song's ends, a row is all zeros. */
export function around(
  rows: Table,
  step: number,
  offsets: readonly number[],
  columns: readonly number[],
): number[] {
  const values = newRow(offsets.length * columns.length);
  for (let i = 0, to = 0; i < offsets.length; i++) {
    const at = step + offsets[i];
    const row = at >= 0 && at < rows.length ? rows[at] : null;
    for (let column = 0; column < columns.length; column++) values[to++] = row ? row[columns[column]] : 0;
  }
  return values;
}

export function minus(values: readonly number[], others: readonly number[]): number[] {
  const differences = newRow(values.length);
  for (let i = 0; i < values.length; i++) differences[i] = values[i] - others[i];
  return differences;
}

export function chancesOf(odds: readonly number[], width = odds.length): number[] {
  const chances = newRow(width);
  for (let i = 0; i < width; i++) chances[i] = sigmoid(odds[i]);
  return chances;
}

export function squaredDistance(values: readonly number[], others: readonly number[]): number {
  let total = 0;
  for (let i = 0, count = values.length; i < count; i++) {
    const difference = values[i] - others[i];
    total += difference * difference;
  }
  return total;
}

export const upTo = (count: number): number[] => Array.from({ length: count }, (_, i) => i);

/** Gives a network's inputs for any step, in one row that the next call overwrites. */
export type StepInputs = (step: number) => Float64Array;

export function inputsByStep<Source>(
  blocks: InputBlocks<Source>,
  sourceAt: (step: number) => Source,
): StepInputs {
  const list = Object.values(blocks);
  const inputs = new Float64Array(list.reduce((width, { size }) => width + size, 0));
  return (step) => {
    const source = sourceAt(step);
    for (let block = 0, to = 0; block < list.length; block++) {
      const { size, measure } = list[block];
      const values = measure(source);
      for (let i = 0; i < size; i++) inputs[to++] = values[i];
    }
    return inputs;
  };
}
