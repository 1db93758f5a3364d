import type { Sort } from '@/data/settings/settings';
import type { Song } from '@/data/songs/song';
import { memoize } from '@/lib/memoize';
import { foldText } from '@/lib/search-words';
import { byNewest } from '@/lib/stored-data';

const foldedTitle = memoize((song: Song) => foldText(song.title), new WeakMap());

/** The songs whose title holds every word of the query, whatever the case, accents and apostrophes. */
export function filterByTitle(songs: readonly Song[], query: string): readonly Song[] {
  const words = foldText(query).match(/\S+/g);
  return words ? songs.filter((song) => words.every((word) => foldedTitle(song).includes(word))) : songs;
}

export function sortSongs(songs: Iterable<Song>, sort: Sort, language: string): Song[] {
  const listed = Array.from(songs);
  if (sort === 'date') return listed.sort(byNewest);
  const collator = new Intl.Collator(language, { numeric: true });
  return listed.sort((a, b) => collator.compare(a.title, b.title) || byNewest(a, b));
}
