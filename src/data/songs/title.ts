import { countCharacters, plainLine, shorten } from '@/lib/plain-text';

export const MAX_TITLE_LENGTH = 120;

export type TitleProblem = 'titleEmpty' | 'titleTooLong';

// An extension has a letter in it, so "Symphony No.5" keeps its number.
const EXTENSION = /\.(?=\d*[a-z])[a-z\d]{2,4}$/i;
const TITLE_WITHOUT_A_NAME = '♪';

export function titleFromFileName(fileName: string): string {
  const name = plainLine(fileName);
  return shorten(name.replace(EXTENSION, '').trim() || name || TITLE_WITHOUT_A_NAME, MAX_TITLE_LENGTH);
}

export function titleProblem(title: string): TitleProblem | null {
  if (title === '') return 'titleEmpty';
  return countCharacters(title) > MAX_TITLE_LENGTH ? 'titleTooLong' : null;
}
