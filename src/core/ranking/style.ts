import type { KnownPattern } from '@/core/catalog/types';
import { memoize } from '@/lib/memoize';

/** The first that a pattern's folder, name or kit shows is its style. Plain words, since Hermes is slow at regexes. */
const STYLE_WORDS = {
  exercise: ['metronome', 'beat elements', 'cymbal beats', 'mallet', ' video'],
  marching: ['march'],
  polka: ['polka'],
  latin: [
    'latin',
    'brazil',
    'samba',
    'bossa',
    'flamenco',
    'buleria',
    'spanish',
    'tango',
    'piazzolla',
    'ethno',
    'world percussion',
  ],
  beatbox: ['beatbox'],
  jazz: ['jazz'],
  brushes: ['brush', 'brsh'],
  train: [' train'],
  hands: ['hand percussion', 'cajon', '/percussion'],
  toms: [' toms', ' tom beat'],
  drumAndBass: ['drum & bass', 'drum&bass', 'drum and bass'],
  dance: ['techno', 'disco', ' house'],
  reggae: ['reggae'],
  ska: [' ska '],
  metal: ['metal'],
  hipHop: ['hip hop', 'r&b', '/dance'],
  country: ['country'],
  ballad: ['ballad'],
};

export type PatternStyle = keyof typeof STYLE_WORDS | 'kit';

const WORDS = Object.values(STYLE_WORDS).flat();
const STYLES = Object.entries(STYLE_WORDS).flatMap(([style, words]) =>
  words.map(() => style as PatternStyle),
);

/** The place of the first of these words that the text has, or `none`. */
function firstWordIn(text: string, none: number): number {
  const lower = ` ${text.toLowerCase()} `;
  const words = WORDS;
  let index = 0;
  while (index < none && !lower.includes(words[index])) index++;
  return index;
}

const firstWordInFolder = memoize((folder: string) =>
  memoize((kit: string | null) => firstWordIn(`${folder} /${kit}`, WORDS.length)),
);

export const styleOf = ({ folder, name, kit }: KnownPattern): PatternStyle =>
  STYLES[firstWordIn(name, firstWordInFolder(folder)(kit))] ?? 'kit';
