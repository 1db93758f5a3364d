import type { CardDirectory, CardEntry, CardProblem } from './types';

/** The largest file on a real card of 2,584 songs is 68 kB. */
const MAX_FILE_BYTES = 2_000_000;

/** A folder's entries by their names in lower case. */
export type Listing = ReadonlyMap<string, CardEntry>;

/** Ends the reading, from any depth, with the reason to give. */
export class Refusal {
  constructor(readonly problem: CardProblem) {}
}

export async function list(entry: CardDirectory | CardEntry | undefined): Promise<Listing | null> {
  if (entry === undefined || !('list' in entry)) return null;
  return new Map((await entry.list()).map((child) => [child.name.toLowerCase(), child]));
}

export async function readBytes(entry: CardEntry | undefined): Promise<Uint8Array | null> {
  if (entry === undefined || !('open' in entry)) return null;
  const file = await entry.open();
  return file.size > MAX_FILE_BYTES ? null : new Uint8Array(await file.arrayBuffer());
}
