import type { AudioProblem } from './types';

export const SONG_EXTENSIONS = ['mp3', 'm4a', 'aac', 'wav', 'aiff', 'aif', 'aifc', 'flac'];
const PROTECTED_EXTENSIONS = ['m4p', 'aa', 'aax'];

/** A name without an extension, as some Android providers give, is left for the content to decide. */
export function problemWithName(name: string): AudioProblem | null {
  const extension = /\.([a-z\d]{1,5})$/.exec(name.toLowerCase())?.[1];
  if (extension === undefined || SONG_EXTENSIONS.includes(extension)) return null;
  return PROTECTED_EXTENSIONS.includes(extension) ? 'protected' : 'unsupportedFormat';
}
