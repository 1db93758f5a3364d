import type { Pattern } from '@/core/catalog/types';
import { memoize } from '@/lib/memoize';
import { foldedWords, foldText } from '@/lib/search-words';

/** The words with a space around each, and then run together, so that "hiphop" and "acdc" are found. */
const searchTextOf = memoize(({ folder, name }: Pattern) => {
  const words = foldedWords(`${folder} ${name}`);
  return ` ${words.join(' ')} ${words.join('')} ${foldText(name)}`;
}, new WeakMap());

/** "Rock 1" is not to find Rock 10 to 14, or a name with "16ths" in it. */
const toNeedle = (word: string) => (/^\d+$/.test(word) ? ` ${word} ` : word);

/** The items whose name and folder hold every word of the query, in the order given. */
export function searchPatterns<Item extends { readonly pattern: Pattern }>(
  items: readonly Item[],
  query: string,
): readonly Item[] {
  const words = foldedWords(query);
  const holding = (needles: readonly string[]) =>
    items.filter(({ pattern }) => needles.every((needle) => searchTextOf(pattern).includes(needle)));
  if (query.trim() === '') return items;
  if (words.length === 0) return holding([foldText(query.trim())]);
  const withWholeNumbers = holding(words.map(toNeedle));
  // A number may be only half typed, as in "pop 16" on the way to "16ths".
  return withWholeNumbers.length > 0 ? withWholeNumbers : holding(words);
}
