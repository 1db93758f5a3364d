import { plainLine, shorten } from '@/lib/plain-text';

export interface IndexEntry {
  /** The folder's or file's name on the card, in lower case, since cards mix the cases. */
  readonly storedName: string;
  readonly name: string;
}

const MAX_NAME_LENGTH = 120;

/** Stored name, comma, position, full stop, name, and perhaps a tab and a MIDI id. */
const ENTRY = /^([^,/\\\0]+),\s*(\d+)\.([^\t\0]*)(?:\t[^\0]*)?$/;

export function cleanName(text: string): string {
  return shorten(plainLine(text), MAX_NAME_LENGTH);
}

/**
 * Reads a config.csv, or gives null when it is damaged. A lost or misnumbered line counts as damage, because
 * it would leave every later address in doubt.
 */
export function parseCardIndex(bytes: Uint8Array): IndexEntry[] | null {
  const entries: IndexEntry[] = [];
  for (const line of new TextDecoder().decode(bytes).split(/[\r\n]+/)) {
    if (line.trim() === '') continue;
    const match = ENTRY.exec(line.trim());
    if (match === null || Number(match[2]) !== entries.length + 1) return null;
    const storedName = match[1].trim();
    entries.push({
      storedName: storedName.toLowerCase(),
      name: cleanName(match[3]) || cleanName(storedName),
    });
  }
  return entries;
}
