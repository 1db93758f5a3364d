import type { SetEntry } from './song-set';

/**
 * New entries at the end. Places count on from the clock, so that songs added on two devices follow each other
 * and do not alternate.
 */
export function appended(
  entries: readonly SetEntry[],
  songIds: readonly string[],
  batch: string,
): SetEntry[] {
  const last = Math.max(entries.at(-1)?.place ?? 0, Math.floor(Date.now() / 1000));
  return songIds.map((songId, index) => ({ id: `${batch}-${index}`, songId, place: last + 1 + index }));
}

/** The entries whose place changes when one moves in front of another, or to the end: mostly that one alone. */
export function moved(entries: readonly SetEntry[], entryId: string, beforeId: string | null): SetEntry[] {
  const entry = entries.find(({ id }) => id === entryId);
  const others = entries.filter((other) => other !== entry);
  const index = beforeId === null ? others.length : others.findIndex(({ id }) => id === beforeId);
  if (!entry || index < 0 || entries[index] === entry) return [];

  const lower = others[index - 1]?.place ?? others[index].place - 2;
  const upper = others[index]?.place ?? lower + 2;
  const place = (lower + upper) / 2;
  if (lower < place && place < upper) return [{ ...entry, place }];
  // No number is left between the two.
  return [entry, ...others.slice(index)].map((later, steps) => ({ ...later, place: lower + 1 + steps }));
}
