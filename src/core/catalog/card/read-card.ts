import { createPacer, type Pace } from '@/lib/pacer';

import type { ListedFolder } from '../build-catalog';
import { MIDI_VALUES } from '../midi';
import { parseCardIndex, type IndexEntry } from './card-index';
import { songFacts } from './song-facts';
import { parseSongFile, type SongFile } from './song-file';
import type { Card, CardDirectory, CardEntry, CardFailure, CardReadOptions } from './types';

export const MAX_CARD_SONGS = 10_000;
export const MAX_CARD_FOLDERS = 2000;

const INDEX_NAME = 'config.csv';
const SONGS_FOLDER = 'songs';
const STORED_FOLDER_NAME = /^[0-9a-f]{8}$/;
/** The largest file on a real card of 2,584 songs is 68 kB. */
const MAX_FILE_BYTES = 2_000_000;
const READS_AT_ONCE = 8;

type Listing = ReadonlyMap<string, CardEntry>;

interface IndexedFolder {
  readonly name: string;
  readonly listing: Listing;
  readonly songs: readonly IndexEntry[];
}

/** Ends the reading, from any depth, with the reason to give. */
class Refusal {
  constructor(readonly failure: Omit<CardFailure, 'ok'>) {}
}

async function list(entry: CardDirectory | CardEntry | undefined): Promise<Listing | null> {
  if (entry === undefined || !('list' in entry)) return null;
  return new Map((await entry.list()).map((child) => [child.name.toLowerCase(), child]));
}

async function readBytes(entry: CardEntry | undefined): Promise<Uint8Array | null> {
  if (entry === undefined || !('open' in entry)) return null;
  const file = await entry.open();
  return file.size > MAX_FILE_BYTES ? null : new Uint8Array(await file.arrayBuffer());
}

async function readIndex(listing: Listing): Promise<IndexEntry[] | null> {
  const bytes = await readBytes(listing.get(INDEX_NAME));
  return bytes && parseCardIndex(bytes);
}

async function readSongFile(listing: Listing, storedName: string): Promise<SongFile | null> {
  const bytes = await readBytes(listing.get(storedName)).catch(async () => {
    // One bad file is kept as unread, but if the index fails too, the card has been pulled out.
    await readIndex(listing);
    return null;
  });
  return bytes && parseSongFile(bytes);
}

async function readFolderIndex(picked: CardDirectory): Promise<{ listing: Listing; entries: IndexEntry[] }> {
  const top = await list(picked);
  const listing = (await list(top?.get(SONGS_FOLDER))) ?? top;
  const entries = listing && (await readIndex(listing));
  if (!listing || !entries?.length) {
    const looksLikeCard = [...(listing?.keys() ?? [])].some((name) => STORED_FOLDER_NAME.test(name));
    throw new Refusal({ problem: looksLikeCard ? 'damagedIndex' : 'notACard' });
  }
  if (entries.length > MAX_CARD_FOLDERS) throw new Refusal({ problem: 'tooManySongs' });
  // DRUMSETS, PLAYLISTS and a single song folder have a config.csv too, but it lists files.
  if (entries.some(({ storedName }) => storedName.includes('.'))) throw new Refusal({ problem: 'notACard' });
  return { listing, entries };
}

/** Reads every index before any song, so that a card is refused quickly or not at all. */
async function readIndexes(picked: CardDirectory, pace: Pace): Promise<IndexedFolder[]> {
  const { listing: root, entries } = await readFolderIndex(picked);
  const folders: IndexedFolder[] = [];
  let songCount = 0;
  for (const { storedName, name } of entries) {
    await pace();
    const listing = (await list(root.get(storedName))) ?? new Map<string, CardEntry>();
    const holdsSongs = [...listing.keys()].some((file) => file.endsWith('.bbs') && !file.startsWith('._'));
    // A folder with nothing in it still holds its place on the pedal.
    const songs = holdsSongs || listing.has(INDEX_NAME) ? await readIndex(listing) : [];
    if (songs === null || (holdsSongs && songs.length === 0))
      throw new Refusal({ problem: 'damagedIndex', folder: name });
    songCount += songs.length;
    if (songCount > MAX_CARD_SONGS) throw new Refusal({ problem: 'tooManySongs' });
    folders.push({ name, listing, songs });
  }
  if (songCount === 0) throw new Refusal({ problem: 'noSongs' });
  return folders;
}

async function readSongs(picked: CardDirectory, { signal, onProgress }: CardReadOptions): Promise<Card> {
  const pace = createPacer(signal);
  const indexed = await readIndexes(picked, pace);
  const listedCount = indexed.reduce((sum, { songs }) => sum + songs.length, 0);
  const total = indexed.reduce((sum, { songs }) => sum + Math.min(songs.length, MIDI_VALUES), 0);
  const folders: ListedFolder[] = [];
  let done = 0;
  let unreadCount = 0;
  onProgress?.({ done, total });
  for (const { name: folder, listing, songs: listed } of indexed) {
    const songs: ListedFolder['songs'][number][] = [];
    const addressable = listed.slice(0, MIDI_VALUES);
    for (let start = 0; start < addressable.length; start += READS_AT_ONCE) {
      const batch = addressable.slice(start, start + READS_AT_ONCE);
      const files = await Promise.all(batch.map(({ storedName }) => readSongFile(listing, storedName)));
      songs.push(...batch.map(({ name }, index) => ({ name, facts: songFacts(folder, name, files[index]) })));
      unreadCount += files.filter((file) => file === null).length;
      await pace();
    }
    folders.push({ name: folder, songs });
    done += songs.length;
    if (songs.length > 0) onProgress?.({ done, total });
  }
  await pace();
  return { folders, unreadCount, unaddressableCount: listedCount - total };
}

/** Reads an SD card, given its top folder or its SONGS folder. */
export async function readCard(
  picked: CardDirectory,
  options: CardReadOptions = {},
): Promise<{ readonly ok: true; readonly card: Card } | CardFailure> {
  try {
    return { ok: true, card: await readSongs(picked, options) };
  } catch (error) {
    if (options.signal?.aborted) return { ok: false, problem: 'cancelled' };
    return { ok: false, ...(error instanceof Refusal ? error.failure : { problem: 'unreadable' }) };
  }
}
