import { zeros } from '@/lib/numbers';

/** One row of numbers for each step of a song. */
export type Table = readonly (readonly number[])[];

/** Each column's mean over the rows, which may be weighed. */
export function meanRow(rows: Table, weights?: readonly number[]): number[] {
  const means = zeros(rows[0].length);
  let total = 0;
  for (let row = 0; row < rows.length; row++) {
    const weight = weights ? weights[row] : 1;
    if (weight === 0) continue;
    const values = rows[row];
    total += weight;
    for (let column = 0; column < means.length; column++) means[column] += weight * values[column];
  }
  for (let column = 0; column < means.length; column++) means[column] /= total || 1;
  return means;
}

/** The chosen columns of the rows at these distances from a step. Past the song's ends, a row is all zeros. */
export function around(
  rows: Table,
  step: number,
  offsets: readonly number[],
  columns: readonly number[],
): number[] {
  const values = zeros(offsets.length * columns.length);
  for (let i = 0, to = 0; i < offsets.length; i++, to += columns.length) {
    const row = rows[step + offsets[i]];
    if (row)
      for (let column = 0; column < columns.length; column++) values[to + column] = row[columns[column]];
  }
  return values;
}

export function minus(values: readonly number[], others: readonly number[]): number[] {
  const differences = values.slice();
  for (let i = 0; i < differences.length; i++) differences[i] -= others[i];
  return differences;
}

export function squaredDistance(values: readonly number[], others: readonly number[]): number {
  let total = 0;
  for (let i = 0; i < values.length; i++) {
    const difference = values[i] - others[i];
    total += difference * difference;
  }
  return total;
}

export const upTo = (count: number): number[] => Array.from({ length: count }, (_, i) => i);
