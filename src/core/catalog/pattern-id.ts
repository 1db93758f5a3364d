import type { Bar } from '@/core/music/bar';
import { memoize } from '@/lib/memoize';

/** Letter case, spacing and ASCII punctuation do not tell two names apart. */
export function nameKey(name: string): string {
  const words = name.toLowerCase().match(/[a-z0-9\u00a1-\uffff]+/g);
  return words?.join('-') ?? 'unnamed';
}

const folderKey = memoize(nameKey);

export function patternKey(folder: string, name: string): string {
  return `${folderKey(folder)}--${nameKey(name)}`;
}

/** Turns keys into distinct ids: a repeat gets `_2`, `_3` and so on, which no key ends in. */
export function createIdMaker(): (key: string) => string {
  const uses = new Map<string, number>();
  return (key) => {
    const use = (uses.get(key) ?? 0) + 1;
    uses.set(key, use);
    return use === 1 ? key : `${key}_${use}`;
  };
}

function shortHash(text: string): string {
  let hash = 0;
  for (let index = 0; index < text.length; index++) hash = (hash * 31 + text.charCodeAt(index)) >>> 0;
  return hash.toString(36);
}

interface NamedBeat {
  readonly key: string;
  readonly name: string;
  readonly facts: Pick<Bar, 'kickAccents' | 'snareAccents'> | null;
}

/**
 * An id for each song. Those that share a key, as "Song +" and "Song -" do, are told apart by their punctuation and
 * their beat, and not by their order, which the owner may change.
 */
export function patternIds(songs: readonly NamedBeat[]): string[] {
  const markOf = ({ name, facts }: NamedBeat) =>
    `${name.replace(/[\w\s]/g, '')} ${facts?.kickAccents} ${facts?.snareAccents}`;
  const firstByKey = new Map<string, NamedBeat>();
  const sharedKeys = new Set<string>();
  for (const song of songs) {
    const first = firstByKey.get(song.key);
    if (!first) firstByKey.set(song.key, song);
    else if (markOf(first) !== markOf(song)) sharedKeys.add(song.key);
  }
  const makeId = createIdMaker();
  return songs.map((song) =>
    makeId(sharedKeys.has(song.key) ? `${song.key}_x${shortHash(markOf(song))}` : song.key),
  );
}
