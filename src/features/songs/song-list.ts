import type { Sort } from '@/data/settings/settings';
import type { Song } from '@/data/songs/song';

// Letters that have no accent to strip, and the apostrophes that phone keyboards type.
const PLAIN_SPELLINGS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  ς: 'σ',
  '’': "'",
  '‘': "'",
};
const RESPELLED = new RegExp(`[${Object.keys(PLAIN_SPELLINGS).join('')}]`, 'g');

const fold = (text: string) =>
  text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f]/g, '')
    .replace(RESPELLED, (letter) => PLAIN_SPELLINGS[letter]);

const foldedTitles = new WeakMap<Song, string>();

function foldedTitle(song: Song): string {
  const title = foldedTitles.get(song) ?? fold(song.title);
  foldedTitles.set(song, title);
  return title;
}

/** The songs whose title holds every word of the query, whatever the case and accents. */
export function filterByTitle(songs: readonly Song[], query: string): readonly Song[] {
  const words = fold(query).match(/\S+/g);
  return words ? songs.filter((song) => words.every((word) => foldedTitle(song).includes(word))) : songs;
}

const newestFirst = (a: Song, b: Song) => (a.createdAt + a.id < b.createdAt + b.id ? 1 : -1);

export function sortSongs(songs: Iterable<Song>, sort: Sort, language: string): Song[] {
  const listed = Array.from(songs);
  if (sort === 'date') return listed.sort(newestFirst);
  const collator = new Intl.Collator(language, { numeric: true });
  return listed.sort((a, b) => collator.compare(a.title, b.title) || newestFirst(a, b));
}
