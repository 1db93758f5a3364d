import type { RhythmStep, Sliced } from './types';

/** No item takes more than a third of a millisecond on Hermes. */
const ITEMS_PER_SLICE = 48;

export function runToEnd<Result>(work: Generator<unknown, Result, void>): Result {
  for (;;) {
    const step = work.next();
    if (step.done) return step.value;
  }
}

function visitRange(from: number, to: number, visit: (index: number) => void) {
  for (let index = from; index < to; index++) visit(index);
}

/** Visits each index, a few at a time. */
export function* eachInSlices(step: RhythmStep, count: number, visit: (index: number) => void): Sliced<void> {
  for (let from = 0; from < count; from += ITEMS_PER_SLICE) {
    yield step;
    visitRange(from, Math.min(count, from + ITEMS_PER_SLICE), visit);
  }
}

/** Works out one item for each index, a few at a time. */
export function* inSlices<Item>(
  step: RhythmStep,
  count: number,
  itemAt: (index: number) => Item,
): Sliced<Item[]> {
  const items: Item[] = [];
  yield* eachInSlices(step, count, (index) => items.push(itemAt(index)));
  return items;
}
