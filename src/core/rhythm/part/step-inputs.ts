import { sigmoid } from '@/lib/numbers';

import { copyAround, copyRow, fillTable, type Table, type WriteRow } from './table';
import { layoutOf, widthOf, type Network } from '../network';
import type { RhythmStep, Sliced } from '../types';

/** Numbers that hold for the whole song, or how a step's own are written. */
type Block = readonly number[] | WriteRow;

/** The inputs of a network that hears every step, by name: how many numbers each block holds, and where they come from. */
export type StepBlocks<Song> = Readonly<
  Record<string, { readonly size: number; readonly of: (song: Song) => Block }>
>;

/** Gives a network's inputs for any step, in one row that the next call overwrites. */
export type StepInputs = (step: number) => Float32Array;

export const rowsIn =
  (table: Table, width = table.width): WriteRow =>
  (step, out, at) =>
    copyRow(table, step, out, at, width);

/** For a table with fewer rows than steps. */
export const rowsAt =
  (table: Table, rowOfStep: (step: number) => number): WriteRow =>
  (step, out, at) =>
    copyRow(table, rowOfStep(step), out, at, table.width);

export const around =
  (table: Table, offsets: readonly number[], columns: readonly number[]): WriteRow =>
  (step, out, at) =>
    copyAround(table, step, offsets, columns, out, at);

interface Writer {
  readonly write: WriteRow;
  readonly at: number;
}

function gather(writers: readonly Writer[], step: number, inputs: Float32Array): Float32Array {
  for (let block = 0; block < writers.length; block++) writers[block].write(step, inputs, writers[block].at);
  return inputs;
}

export function inputsByStep<Song>(blocks: StepBlocks<Song>, song: Song): StepInputs {
  const inputs = new Float32Array(widthOf(layoutOf(blocks)));
  const writers: Writer[] = [];
  let at = 0;
  for (const { size, of } of Object.values(blocks)) {
    const block = of(song);
    if (typeof block === 'function') writers.push({ write: block, at });
    else inputs.set(block, at);
    at += size;
  }
  return (step) => gather(writers, step, inputs);
}

/** What a network says of every step. */
export const hearEach = (
  name: RhythmStep,
  steps: number,
  outputs: number,
  network: Network,
  inputsAt: StepInputs,
): Sliced<Table> => fillTable(name, steps, outputs, (step, out, at) => out.set(network(inputsAt(step)), at));

function writeChances(odds: Table, width: number, step: number, out: Float32Array, at: number) {
  for (let column = 0; column < width; column++)
    out[at + column] = sigmoid(odds.values[step * odds.width + column]);
}

/** The chances that the first columns' log odds stand for. */
export const chancesOf = (odds: Table, width = odds.width): Sliced<Table> =>
  fillTable('drumPart', odds.rows, width, (step, out, at) => writeChances(odds, width, step, out, at));
