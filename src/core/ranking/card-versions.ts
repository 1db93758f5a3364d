import { findBundledPattern } from '@/core/catalog/catalog';
import { readCoverName } from '@/core/catalog/cover-name';
import type { Catalog, Pattern } from '@/core/catalog/types';
import { memoize } from '@/lib/memoize';
import { foldedWords } from '@/lib/search-words';

/** What stands between a title and an artist or a remark: "Proud Mary- CCR", "Too Sweet (live)". */
const SEPARATOR = /_-_| by (?=[A-Z])|\s[-–—]|[-–—]\s|[()[\]|]/;
const TRACK_NUMBER = /^\s*(?:\d[-.])?\d{1,3}(?:[\s._-]+|\))/;
const REMARKS =
  /([\s_-]+(live|acoustic|remaster(ed)?|demo|karaoke|backing|track|official|audio|video|lyrics|(19|20)\d\d))+$/i;
const FILLERS = new Set(['the', 'a', 'and', 'n']);
/** In letters. A title of several words and this long is no part of another by chance, as "One" is of "One Love". */
const DISTINCT_TITLE = 9;
/** In letters. From here one wrong letter is a slip, as in "Run Trough The Jungle". */
const FORGIVEN_TITLE = 14;

interface Version {
  readonly pattern: Pattern;
  readonly title: string;
  readonly artist: string;
  /** Whether the title may really be the artist, and the artist the title. */
  readonly maySwap: boolean;
}

/** "Believin'" and "Believing" are one word. */
const wordsOf = (text: string) =>
  foldedWords(text)
    .filter((word) => !FILLERS.has(word))
    .map((word) => (word.endsWith('ing') ? word.slice(0, -1) : word));

/** Owners write "Title- Artist" and "Artist - Title". */
function readName(pattern: Pattern): Version[] {
  const { title, artist } = readCoverName(pattern.name);
  const maySwap = artist !== null && pattern.name.includes(' - ');
  const toVersion = (name: string, by: string) => ({
    pattern,
    title: wordsOf(name.split(SEPARATOR)[0]).join(''),
    artist: by,
    maySwap,
  });
  return [toVersion(title, artist ?? ''), ...(maySwap ? [toVersion(artist, title)] : [])];
}

/** An owner's song may be named by its title alone, and then passes for a general beat. */
const mayBeASong = ({ role, name }: Pattern) =>
  role === 'song' || (role !== 'utility' && name.length >= DISTINCT_TITLE && !/\d/.test(name));

const versionsIn = memoize(
  (patterns: readonly Pattern[]) =>
    patterns
      .filter(mayBeASong)
      .flatMap(readName)
      .filter(({ title }) => title !== ''),
  new WeakMap(),
);

function differByALetter(a: string, b: string): boolean {
  if (Math.abs(a.length - b.length) > 1) return false;
  let same = 0;
  while (same < a.length && a[same] === b[same]) same++;
  const longest = Math.max(a.length, b.length);
  return a.slice(same + Number(a.length === longest)) === b.slice(same + Number(b.length === longest));
}

/** Every way to cut the words in two, for names without separators such as "toto-africa". */
function endsOf(words: readonly string[]): Map<string, readonly string[]> {
  const ends = new Map<string, readonly string[]>();
  for (let cut = 1; cut < words.length; cut++) {
    ends.set(words.slice(0, cut).join(''), words.slice(cut));
    ends.set(words.slice(cut).join(''), words.slice(0, cut));
  }
  return ends;
}

/**
 * The card's own arrangements of a song, whatever the case, punctuation, track number and artist in its
 * title. Those by an artist that the title names leave the others out.
 */
export function cardVersions(songTitle: string, { patterns }: Catalog): Pattern[] {
  const spellings = [songTitle, songTitle.replace(TRACK_NUMBER, '').replace(REMARKS, '')];
  const pieces = spellings.flatMap((title) => [title, ...title.split(SEPARATOR)]);
  const titles = [...new Set(pieces.map((piece) => wordsOf(piece).join('')))];
  const words = wordsOf(spellings[1]);
  const ends = endsOf(words);
  const namesArtist = ({ artist }: Version) => wordsOf(artist).some((word) => words.includes(word));
  const bareTitles = spellings.map((title) => wordsOf(title.split(/[([]/)[0]).join(''));

  function hasTitle(version: Version): boolean {
    const { pattern, title } = version;
    if (titles.includes(title))
      return pattern.role !== 'groove' || !findBundledPattern(pattern.folder, pattern.name);
    if (pattern.role === 'groove') return false;
    const rest = ends.get(title);
    if (!rest) return title.length >= FORGIVEN_TITLE && titles.some((other) => differByALetter(title, other));
    const isDistinct = title.length >= DISTINCT_TITLE && words.length - rest.length > 1;
    return isDistinct || wordsOf(version.artist).some((word) => rest.includes(word));
  }

  const found = versionsIn(patterns)
    .filter(hasTitle)
    .filter((version) => !version.maySwap || bareTitles.includes(version.title) || namesArtist(version));
  const byArtist = found.filter(namesArtist);
  const versions = new Set((byArtist.length > 0 ? byArtist : found).map(({ pattern }) => pattern));
  // An unread song has no pedal tempo, so one that was read goes before it.
  return [...versions].sort((a, b) => Number(a.role === 'unread') - Number(b.role === 'unread'));
}
