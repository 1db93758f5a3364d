import type { AudioProblem } from './types';

export const SONG_EXTENSIONS = [
  ...['mp3', 'mpga', 'aac', 'adts', 'wav', 'wave', 'bwf', 'aiff', 'aif', 'aifc', 'flac'],
  ...['m4a', 'm4b', 'm4r', 'm4v', 'mp4', 'mp4a', 'mov'],
];
const PROTECTED_EXTENSIONS = ['m4p', 'aa', 'aax'];

/** Three or four characters in one letter case, with a letter among them. "Song No.2", "R.E.M" and "Mr.Big" have none. */
const EXTENSION = /\.(?!\d+$)([a-z\d]{3,4}|[A-Z\d]{3,4})$/;

export const nameEndsIn = (name: string, extensions: readonly string[]) =>
  extensions.some((extension) => name.toLowerCase().endsWith(`.${extension}`));

/** A name without an extension, as some Android providers give, is left for the content to decide. */
export function problemWithName(name: string): AudioProblem | null {
  if (nameEndsIn(name, PROTECTED_EXTENSIONS)) return 'protected';
  return EXTENSION.test(name) && !nameEndsIn(name, SONG_EXTENSIONS) ? 'unsupportedFormat' : null;
}
