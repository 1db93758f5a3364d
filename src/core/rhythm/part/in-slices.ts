import type { RhythmStep, Sliced } from '../types';

/** No item takes more than a third of a millisecond on Hermes. */
const ITEMS_PER_SLICE = 48;

/** Works out one item for each index, a few at a time. */
export function* inSlices<Item>(
  step: RhythmStep,
  count: number,
  itemAt: (index: number) => Item,
): Sliced<Item[]> {
  const items: Item[] = [];
  for (let index = 0; index < count; index++) {
    if (index % ITEMS_PER_SLICE === 0) yield step;
    items.push(itemAt(index));
  }
  return items;
}
