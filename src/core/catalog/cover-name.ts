import { memoize } from '@/lib/memoize';

/** The manager adds this to a song that is copied, once for each copy. */
const COPY_MARKS = /( copy( ?\(?\d+\)?)?)+$/i;
/** "Title- Artist", "Title - Artist", "Title by Artist" or "Title (Artist)". */
const TITLE_AND_ARTIST = /^(.+?)(?: ?- ([A-Z\d].*)| by ([A-Z].*)| \(([A-Z][^()]*)\))$/;
/** The maker's packs of covers are named like "Queen Style" and "Popular Covers 3". */
const isPackOfCovers = memoize((folder: string) => /\b(styles?|covers)\b/i.test(folder));

const BEAT_WORDS = new Set(
  `afro and backbeat ballad basic bass beat beatbox beats blues bossa brushes cajon chill clave country disco double
  drum drums fast feel funk groove hats hip hop intro jazz kick latin march metal metronome nova oldie perc percussion
  pop punk reggae ride rim rock rumba samba shuffle simple slow snare song str straight swing swung techno toms train
  waltz with world`.split(/\s+/),
);

/** Alone, "One" and "Time" are titles. */
const BEAT_PHRASES = /(half|double|odd)[ -]?time|one[ -]?drop/g;

/** True for "Country 2" and "Half Time Shuffle", and false for "1999". */
function describesBeat(text: string): boolean {
  const words =
    text
      .toLowerCase()
      .replace(BEAT_PHRASES, 'beat')
      .match(/\b[a-z]{2,}/g) ?? [];
  return words.length > 0 && words.every((word) => BEAT_WORDS.has(word));
}

export interface CoverName {
  readonly title: string;
  /** Owners also write "Artist - Title", so the two may be the other way round. */
  readonly artist: string | null;
}

export function readCoverName(name: string): CoverName {
  // Hermes is slow at regexes, and most of a card's names need neither.
  const bare = name.toLowerCase().includes(' copy') ? name.replace(COPY_MARKS, '') : name;
  const mayNameArtist = bare.includes('- ') || bare.includes(' by ') || bare.endsWith(')');
  const match = mayNameArtist ? TITLE_AND_ARTIST.exec(bare) : null;
  return match
    ? { title: match[1], artist: match[2] ?? match[3] ?? match[4] }
    : { title: bare, artist: null };
}

/** A cover is named after a song, not after a kind of beat: with its artist, or in a pack of covers. */
export function isCover(folder: string, name: string): boolean {
  const { title, artist } = readCoverName(name);
  if (artist === null) return isPackOfCovers(folder) && !describesBeat(title);
  return /[a-z]/i.test(artist) && !describesBeat(title) && !describesBeat(artist);
}
