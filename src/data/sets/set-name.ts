import { countCharacters, plainLine, shorten } from '@/lib/plain-text';

import { setStore } from './set-store';

export const MAX_NAME_LENGTH = 80;

export function nameProblem(text: string): 'nameEmpty' | 'nameTooLong' | null {
  const name = plainLine(text);
  if (name === '') return 'nameEmpty';
  return countCharacters(name) > MAX_NAME_LENGTH ? 'nameTooLong' : null;
}

/** The stem with the lowest number, from `first` on, that no set has: "Set 3". */
export function numberedName(stem: string, first: number): string {
  const taken = new Set(Array.from(setStore.get().items.values(), ({ name }) => name));
  for (let number = first; ; number++) {
    const name = `${shorten(stem, MAX_NAME_LENGTH - ` ${number}`.length)} ${number}`;
    if (!taken.has(name)) return name;
  }
}
