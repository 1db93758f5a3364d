// At four bytes a character, this leaves room for a number and the extension in a name of 255.
const MOST_CHARACTERS = 60;

/** A set's name as a file's: no path, nothing hidden, and nothing that a memory card or Windows refuses. */
export function fileStemOf(name: string): string {
  const characters = Array.from(name.replace(/[\\/:*?"<>|%]/g, '-')).slice(0, MOST_CHARACTERS);
  return characters.join('').replace(/^[. ]+|[. ]+$/g, '') || 'Set';
}
