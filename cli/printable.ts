/** Control characters, line separators and the marks that reverse text. */
const UNSAFE = /[\p{Cc}\u2028-\u202e\u2066-\u2069]/gu;

/** Spells out what a terminal would obey. The escapes are JSON's, so a JSON line keeps its meaning. */
export const printable = (text: string) =>
  text.replace(UNSAFE, (character) => `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`);
