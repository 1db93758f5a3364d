import { createPacer } from '@/lib/pacer';

import type { ListedFolder } from '../build-catalog';
import { MIDI_VALUES } from '../midi';
import { readBytes, Refusal, type Listing } from './card-files';
import { readIndex, readIndexes } from './read-indexes';
import { songFacts } from './song-facts';
import { parseSongFile, type SongFile } from './song-file';
import type { Card, CardDirectory, CardFailure, CardReadOptions } from './types';

const READS_AT_ONCE = 8;

async function readSongFile(listing: Listing, storedName: string): Promise<SongFile | null> {
  const bytes = await readBytes(listing.get(storedName)).catch(async () => {
    // One bad file is kept as unread, but if the index fails too, the card has been pulled out.
    await readIndex(listing);
    return null;
  });
  return bytes && parseSongFile(bytes);
}

async function readSongs(picked: CardDirectory, { signal, onProgress }: CardReadOptions): Promise<Card> {
  const pace = createPacer(signal);
  // Every index is read before any song, so that a card is refused quickly or not at all.
  const { folders: indexed, faults, songCount } = await readIndexes(picked, pace);
  const total = indexed.reduce((sum, { songs }) => sum + Math.min(songs.length, MIDI_VALUES), 0);
  const folders: ListedFolder[] = [];
  let done = 0;
  onProgress?.({ done, total });
  for (const { name: folder, listing, songs: listed } of indexed) {
    const songs: ListedFolder['songs'][number][] = [];
    const addressable = listed.slice(0, MIDI_VALUES);
    for (let start = 0; start < addressable.length; start += READS_AT_ONCE) {
      const batch = addressable.slice(start, start + READS_AT_ONCE);
      const files = await Promise.all(batch.map(({ storedName }) => readSongFile(listing, storedName)));
      batch.forEach(({ name }, index) => {
        const file = files[index];
        songs.push({ name, facts: file && songFacts(folder, name, file) });
        if (file === null) faults.push({ cause: 'unreadSong', folder, song: name });
      });
      await pace();
    }
    folders.push({ name: folder, songs });
    done += songs.length;
    if (songs.length > 0) onProgress?.({ done, total });
  }
  await pace();
  const unreadCount = faults.filter(({ cause }) => cause === 'unreadSong').length;
  return { folders, faults, unreadCount, unaddressableCount: songCount - total };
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
    return { ok: false, problem: error instanceof Refusal ? error.problem : 'unreadable' };
  }
}
