import type { Pace } from '@/lib/pacer';

import { list, readBytes, Refusal, type Listing } from './card-files';
import { parseCardIndex, type IndexEntry } from './card-index';
import type { CardDirectory, CardFault } from './types';

export const MAX_CARD_SONGS = 10_000;
export const MAX_CARD_FOLDERS = 2000;

const INDEX_NAME = 'config.csv';
const SONGS_FOLDER = 'songs';
const KITS_FOLDER = 'drumsets';
const STORED_FOLDER_NAME = /^[0-9a-f]{8}$/;

export interface IndexedFolder {
  readonly name: string;
  readonly listing: Listing;
  readonly songs: readonly IndexEntry[];
}

export async function readIndex(listing: Listing): Promise<IndexEntry[] | null> {
  const bytes = await readBytes(listing.get(INDEX_NAME));
  return bytes && parseCardIndex(bytes);
}

const songFiles = (listing: Listing | null) =>
  [...(listing?.keys() ?? [])].filter((file) => file.endsWith('.bbs') && !file.startsWith('._'));

/** Folders of songs that the card's index does not name. A name alone proves nothing: photos are kept in "20240501". */
async function unlistedFolders(root: Listing, entries: readonly IndexEntry[], pace: Pace): Promise<string[]> {
  const listed = new Set(entries.map(({ storedName }) => storedName));
  const unlisted: string[] = [];
  for (const [name, entry] of root) {
    if (listed.has(name) || !STORED_FOLDER_NAME.test(name)) continue;
    await pace();
    if (songFiles(await list(entry)).length > 0) unlisted.push(name.toUpperCase());
  }
  return unlisted;
}

async function readRoot(picked: CardDirectory, pace: Pace) {
  const top = (await list(picked)) ?? new Map();
  const root = (await list(top.get(SONGS_FOLDER))) ?? top;
  const entries = await readIndex(root);
  // DRUMSETS, PLAYLISTS and a single song folder have a config.csv too, but it lists files.
  if (entries?.some(({ storedName }) => storedName.includes('.'))) throw new Refusal('notACard');
  if (entries && entries.length > MAX_CARD_FOLDERS) throw new Refusal('tooManySongs');
  const unlisted = await unlistedFolders(root, entries ?? [], pace);
  if (entries?.length) return { root, entries, unlisted };
  if (unlisted.length > 0) throw new Refusal('damagedIndex');
  throw new Refusal(entries || top.has(KITS_FOLDER) ? 'noSongs' : 'notACard');
}

function faultOf(listing: Listing | null, songs: readonly IndexEntry[] | null): CardFault['cause'] | null {
  if (listing === null) return 'absentFolder';
  const files = songFiles(listing);
  if (!listing.has(INDEX_NAME)) return files.length > 0 ? 'noIndex' : null;
  if (songs === null || (songs.length === 0 && files.length > 0)) return 'damagedIndex';
  const listed = new Set(songs.map(({ storedName }) => storedName));
  return files.some((file) => !listed.has(file)) ? 'unlistedSongs' : null;
}

/** A folder whose songs cannot be listed still holds its place, so no other address depends on it. */
export async function readIndexes(picked: CardDirectory, pace: Pace) {
  const { root, entries, unlisted } = await readRoot(picked, pace);
  const folders: IndexedFolder[] = [];
  const faults = unlisted.map((folder): CardFault => ({ cause: 'unlistedFolder', folder }));
  let songCount = 0;
  for (const { storedName, name } of entries) {
    await pace();
    const listing = await list(root.get(storedName));
    const songs = listing && (await readIndex(listing));
    const cause = faultOf(listing, songs);
    if (cause) faults.push({ cause, folder: name });
    songCount += songs?.length ?? 0;
    if (songCount > MAX_CARD_SONGS) throw new Refusal('tooManySongs');
    folders.push({ name, listing: listing ?? new Map(), songs: songs ?? [] });
  }
  if (songCount === 0) throw new Refusal(faults.length > 0 ? 'foldersUnusable' : 'noSongs');
  return { folders, faults, songCount };
}
