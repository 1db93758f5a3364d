import {
  folderNumberSchema,
  placeFolders,
  ROCK_FOLDER_ID,
  type FolderNumbers,
  type FolderPlace,
} from './folder-numbers';
import type { Catalog } from './types';

export type FolderQuestion =
  /** Does this folder have the number expected? */
  | { readonly kind: 'confirm'; readonly place: FolderPlace }
  /** Another folder has this one's number: which has it now? */
  | { readonly kind: 'displaced'; readonly place: FolderPlace }
  /** Does the pedal show all of these, and if not, which is the first that differs? */
  | { readonly kind: 'compare'; readonly places: readonly FolderPlace[] };

export const isInDoubt = ({ certainty }: FolderPlace) =>
  certainty === 'unconfirmed' || certainty === 'unknown';

/** Null once every folder is accounted for. */
export function nextFolderQuestion(places: readonly FolderPlace[]): FolderQuestion | null {
  const inDoubt = places.filter(isInDoubt);
  if (inDoubt.length === 0) return null;
  const rock = inDoubt.find(({ folder }) => folder.id === ROCK_FOLDER_ID);
  if (rock?.certainty === 'unconfirmed') return { kind: 'confirm', place: rock };

  // A displaced folder tends to displace the one before it, so that chain is followed for one step only.
  const displaced = inDoubt.filter(({ certainty }) => certainty === 'unknown');
  const isAsked = places.length - inDoubt.length === 1 || displaced.length === inDoubt.length;
  return isAsked && displaced.length > 0
    ? { kind: 'displaced', place: displaced[0] }
    : { kind: 'compare', places: inDoubt };
}

/** The fewest guesses from which the same numbers follow, so that the folders between them can shift. */
function asGuesses(catalog: Catalog, settled: readonly FolderPlace[]): FolderNumbers {
  const guesses: Record<string, FolderNumbers[string]> = {};
  const guess = ({ folder, number }: FolderPlace) =>
    (guesses[folder.id] = number === null ? null : { was: number });
  settled.filter(({ folder }) => folder.id === ROCK_FOLDER_ID && catalog.source === 'bundled').forEach(guess);
  let following = placeFolders(catalog, guesses);
  settled.forEach((place, index) => {
    if (following[index].number === place.number) return;
    guess(place);
    following = placeFolders(catalog, guesses);
  });
  return guesses;
}

/**
 * Takes the number that the pedal shows for a folder, or null when it has no such folder. If all were accounted
 * for, another number means that the pedal has changed, and the other folders are in doubt again.
 */
export function withFolderNumber(
  catalog: Catalog,
  numbers: FolderNumbers,
  folderId: string,
  number: number | null,
): FolderNumbers {
  const answer = { [folderId]: folderNumberSchema.nullable().parse(number) };
  const places = placeFolders(catalog, numbers);
  if (places.some(isInDoubt)) {
    const others = Object.entries(numbers).filter(([, held]) => held === null || held !== number);
    return { ...Object.fromEntries(others), ...answer };
  }
  const isAsBefore = places.some((place) => place.folder.id === folderId && place.number === number);
  return isAsBefore ? numbers : { ...asGuesses(catalog, places), ...answer };
}

/** The player has compared the list with the pedal. */
export function withAllConfirmed(catalog: Catalog, numbers: FolderNumbers): FolderNumbers {
  const known = placeFolders(catalog, numbers).filter(({ certainty }) => certainty !== 'unknown');
  return Object.fromEntries(known.map(({ folder, number }) => [folder.id, number]));
}
