// Letters that have no accent to strip.
const PLAIN_SPELLINGS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  ς: 'σ',
};
const RESPELLED = new RegExp(`[${Object.keys(PLAIN_SPELLINGS).join('')}]`, 'g');
const ACCENTS_AND_APOSTROPHES = /[\u0300-\u036f'`’‘]/g;

/** The text without case, accents or apostrophes, which people leave out when they type. */
export const foldText = (text: string): string =>
  text
    .normalize('NFKD')
    .toLowerCase()
    .replace(ACCENTS_AND_APOSTROPHES, '')
    .replace(RESPELLED, (letter) => PLAIN_SPELLINGS[letter]);

/** The folded words, without the punctuation between them. */
export const foldedWords = (text: string): string[] =>
  foldText(text).match(/[a-z0-9\u00c0-\u1fff\u2070-\uffff]+/g) ?? [];
