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

const BETWEEN = ' \n ';
const WORDS = Object.values(STYLE_WORDS).flat();
const STYLES = Object.entries(STYLE_WORDS).flatMap(([style, words]) =>
  words.map(() => style as PatternStyle),
);

/** For each text, the place of the first word that it has. All are searched as one, which on Hermes is five times as fast. */
function firstWordsIn(texts: readonly string[]): number[] {
  const lower = texts.map((text) => text.toLowerCase());
  const joined = ` ${lower.join(BETWEEN)} `;
  let length = 0;
  const ends = lower.map((text) => (length += text.length + BETWEEN.length));
  const firstWords = texts.map(() => WORDS.length);
  WORDS.forEach((word, place) => {
    let text = 0;
    for (let at = joined.indexOf(word); at >= 0; at = joined.indexOf(word, ends[text])) {
      while (ends[text] <= at) text++;
      if (place < firstWords[text]) firstWords[text] = place;
    }
  });
  return firstWords;
}

const firstWordInFolder = memoize((folder: string) =>
  memoize((kit: string | null) => firstWordsIn([`${folder} /${kit}`])[0]),
);

export function stylesOf(patterns: readonly KnownPattern[]): PatternStyle[] {
  const inNames = firstWordsIn(patterns.map(({ name }) => name));
  return patterns.map(
    ({ folder, kit }, index) => STYLES[Math.min(inNames[index], firstWordInFolder(folder)(kit))] ?? 'kit',
  );
}

export const styleOf = (pattern: KnownPattern): PatternStyle => stylesOf([pattern])[0];
