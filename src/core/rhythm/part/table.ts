import { addScaled } from '../signal/curve';
import { eachInSlices } from '../sliced';
import type { RhythmStep, Sliced } from '../types';

/** One row of numbers for each step of a song, end to end. An array for each row would cost more than its numbers. */
export interface Table {
  readonly values: Float32Array;
  readonly rows: number;
  readonly width: number;
}

/** Writes a step's numbers into `out`, from `at` on. */
export type WriteRow = (step: number, out: Float32Array, at: number) => void;

export const newTable = (rows: number, width: number): Table => ({
  values: new Float32Array(rows * width),
  // A size that V8 holds as a double would make it compile every loop over tables again.
  rows: rows | 0,
  width: width | 0,
});

export function* fillTable(name: RhythmStep, rows: number, width: number, write: WriteRow): Sliced<Table> {
  const table = newTable(rows, width);
  yield* eachInSlices(name, rows, (row) => write(row, table.values, row * width));
  return table;
}

export const cellOf = ({ values, width }: Table, row: number, column: number): number =>
  values[row * width + column];

export const rowOf = ({ values, width }: Table, row: number): Float32Array =>
  values.subarray(row * width, (row + 1) * width);

/** The rows in a range, as far as the table has them. */
export function rowsOf(table: Table, from = 0, to = table.rows): Float32Array[] {
  const rows = [];
  for (let row = Math.max(0, from); row < to && row < table.rows; row++) rows.push(rowOf(table, row));
  return rows;
}

export function columnOf({ values, rows, width }: Table, column: number, from = 0, to = rows): Float32Array {
  const count = Math.min(rows, to) - from;
  const cells = new Float32Array(count);
  for (let i = 0, at = from * width + column; i < count; i++, at += width) cells[i] = values[at];
  return cells;
}

export function copyRow(table: Table, row: number, out: Float32Array, at: number, width = table.width): void {
  const { values } = table;
  for (let from = row * table.width, end = at + width; at < end;) out[at++] = values[from++];
}

/** Copies the chosen columns of the rows at these distances from a step. Past the song's ends, a row is all zeros. */
export function copyAround(
  { values, rows, width }: Table,
  step: number,
  offsets: readonly number[],
  columns: readonly number[],
  out: Float32Array,
  at: number,
): void {
  for (let i = 0, count = columns.length; i < offsets.length; i++) {
    const row = step + offsets[i];
    const from = row < rows ? row * width : -1;
    for (let column = 0; column < count; column++) out[at++] = from < 0 ? 0 : values[from + columns[column]];
  }
}

/** The mean of the first `width` columns over the rows, which may be weighed. */
export function meanRow(
  rows: readonly Float32Array[],
  weights?: readonly number[],
  width = rows[0].length,
): Float32Array {
  const means = new Float32Array(width);
  let total = weights ? 0 : rows.length;
  if (weights) for (let row = 0; row < rows.length; row++) total += weights[row];
  for (let row = 0; row < rows.length; row++)
    addScaled(means, rows[row], (weights ? weights[row] : 1) / (total || 1));
  return means;
}

/** The weighed mean of all a table's rows. */
export function* meanOfTable(table: Table, weightOf: (row: number) => number): Sliced<Float32Array> {
  const sums = new Float32Array(table.width);
  let total = 0;
  yield* eachInSlices('drumPart', table.rows, (row) => {
    const weight = weightOf(row);
    if (weight > 0) addScaled(sums, rowOf(table, row), weight);
    total += weight;
  });
  return sums.map((sum) => sum / (total || 1));
}

/** Takes a row away from every row of a table, in place. */
export function takeAway({ values, rows, width }: Table, row: Float32Array): void {
  for (let column = 0, end = rows * width; column < width; column++) {
    const amount = row[column];
    for (let at = column; at < end; at += width) values[at] -= amount;
  }
}

export function squaredDistance(values: Float32Array, others: Float32Array): number {
  let total = 0;
  for (let i = 0, count = values.length; i < count; i++) {
    const difference = values[i] - others[i];
    total += difference * difference;
  }
  return total;
}

export function upTo(count: number): number[] {
  const numbers = [];
  for (let i = 0; i < count; i++) numbers.push(i);
  return numbers;
}
