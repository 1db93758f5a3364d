// Control characters, and the marks that would reverse the text around them.
const UNPRINTABLE = /[\u0000-\u001f\u007f-\u009f\u200b\u202a-\u202e\u2066-\u2069]/g;
const HALF_A_CHARACTER = /^[\ud800-\udfff]$/;

/** The text as one printable line. */
export function plainLine(text: string): string {
  return Array.from(text.replace(UNPRINTABLE, ' '))
    .filter((character) => !HALF_A_CHARACTER.test(character))
    .join('')
    .normalize('NFC')
    .replace(/\s+/g, ' ')
    .trim();
}

export const countCharacters = (text: string) => Array.from(text).length;

/** At most `limit` characters, ending in an ellipsis if any were cut. */
export function shorten(text: string, limit: number): string {
  const characters = Array.from(text);
  return characters.length <= limit ? text : `${characters.slice(0, limit - 1).join('')}…`;
}
