import type { MonoAudio } from '@/core/audio/mono-audio';
import { chooseBars } from '@/core/preview/choose-bars';
import { cutExcerpt } from '@/core/preview/cut-excerpt';
import type { Excerpt, TrackedSong } from '@/core/preview/excerpt';
import type { Song } from '@/data/songs/song';
import { songStore } from '@/data/songs/song-store';
import { sum } from '@/lib/numbers';
import { createPacer } from '@/lib/pacer';
import { createQueue, succeeds } from '@/lib/promises';

import { packExcerpts, unpackExcerpts } from './excerpt-file';
import { excerptStorage } from './excerpt-storage';

export const MAX_CACHE_BYTES = 100_000_000;

const inTurn = createQueue();

/** A song plays without its excerpts, so a failure here is never the player's problem. */
const quietly = async (task: () => Promise<unknown>) => void (await succeeds(() => inTurn(task)));

/** Also in its undo window, and while its record cannot be read. */
function songExists(id: string): boolean {
  const { items, discarded, damagedIds, unreadable } = songStore.get();
  return unreadable || items.has(id) || discarded.has(id) || damagedIds.has(id);
}

async function makeRoom(bytes: number): Promise<void> {
  const files = (await excerptStorage.list()).sort((a, b) => a.usedAt - b.usedAt);
  let excess = bytes + sum(files.map((file) => file.bytes)) - MAX_CACHE_BYTES;
  for (const file of files) {
    if (excess <= 0) return;
    await excerptStorage.remove(file.songId);
    excess -= file.bytes;
  }
}

/** Replaces a saved song's excerpts. It never rejects. */
export const keepExcerpts = (songId: string, audio: MonoAudio, song: TrackedSong): Promise<void> =>
  quietly(async () => {
    await excerptStorage.remove(songId);
    const pace = createPacer();
    const excerpts: Excerpt[] = [];
    for (const bars of chooseBars(song)) excerpts.push(await cutExcerpt(audio, bars, pace));
    if (excerpts.length === 0 || !songExists(songId)) return;
    const file = packExcerpts(excerpts, song.rhythm);
    await makeRoom(file.length);
    // A full disk leaves half a file, in space that the records need.
    await excerptStorage.write(songId, file).catch(() => excerptStorage.remove(songId));
  });

/** The main one first. None when they are missing, damaged or from another analysis. */
export async function readExcerpts({ id, analysis }: Song): Promise<Excerpt[]> {
  if (!analysis) return [];
  return inTurn(async () => {
    const file = await excerptStorage.read(id);
    const excerpts = file ? unpackExcerpts(file, analysis.rhythm) : [];
    if (!excerpts) await excerptStorage.remove(id);
    return excerpts ?? [];
  }).catch(() => []);
}

/** Once the songs are loaded: deletes the excerpts of those that are gone, now and whenever one goes. */
export function startExcerptCache(): void {
  void quietly(async () => {
    for (const { songId } of await excerptStorage.list()) {
      if (!songExists(songId)) await excerptStorage.remove(songId);
    }
  });
  let before = songStore.get();
  songStore.subscribe(() => {
    for (const id of [...before.items.keys(), ...before.discarded.keys()]) {
      if (!songExists(id)) void quietly(() => excerptStorage.remove(id));
    }
    before = songStore.get();
  });
}
