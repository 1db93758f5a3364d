import { z } from 'zod';

import { MIDI_VALUES, midiAddress } from './midi';
import { placePattern } from './place-pattern';
import type { AddressCertainty, Catalog, CatalogFolder } from './types';

/** Leaves room for every folder of a card to follow it within MIDI's 16,384 banks. */
export const MAX_FOLDER_NUMBER = 9999;

/** The folder that is asked about first: every pedal has it, and it stands behind most of the others. */
export const ROCK_FOLDER_ID = 'rock';

export const folderNumberSchema = z.int().min(1).max(MAX_FOLDER_NUMBER);

const bankNumberSchema = z
  .int()
  .min(1)
  .max(MIDI_VALUES ** 2);

/**
 * By folder id: the number that the player read off the pedal, null for a folder that is not on it, or the number
 * that it had before the pedal changed, which is only a guess.
 */
export const folderNumbersSchema = z.record(
  z.string(),
  z.union([bankNumberSchema, z.null(), z.object({ was: bankNumberSchema })]),
);

export type FolderNumbers = Readonly<z.infer<typeof folderNumbersSchema>>;

/** Where a folder stands on the player's pedal, as far as that is known. */
export interface FolderPlace {
  /** As its catalog lists it, before any renumbering. */
  readonly folder: CatalogFolder;
  readonly certainty: AddressCertainty | 'absent';
  /** Null when it is unknown or absent. */
  readonly number: number | null;
  /** When it is unknown: the number that was expected, and the folder that has it. */
  readonly displaced?: { readonly from: number; readonly by: CatalogFolder };
}

/** Leaves out what no pedal could show: a number held twice, or not one folder with a song. */
function usableNumbers(folders: readonly CatalogFolder[], numbers: FolderNumbers) {
  const stored = new Map(Object.entries(numbers));
  const answers = new Map<CatalogFolder, number | null>();
  const earlier = new Map<CatalogFolder, number>();
  const holders = new Map<number, CatalogFolder>();
  if (folders.every(({ id, songCount }) => songCount === 0 || stored.get(id) === null)) stored.clear();
  for (const folder of folders) {
    const entry = stored.get(folder.id);
    if (entry === null) answers.set(folder, null);
    else if (typeof entry === 'object') earlier.set(folder, entry.was);
    else if (entry !== undefined && !holders.has(entry)) {
      answers.set(folder, entry);
      holders.set(entry, folder);
    }
  }
  return { answers, earlier, holders };
}

/** Owners put their own folders first, so that is the likeliest reason why Rock has a higher number. */
function foldersInFront(
  folders: readonly CatalogFolder[],
  numberOf: (folder: CatalogFolder) => number | undefined,
) {
  let fewest = Infinity;
  for (const folder of folders) {
    const number = numberOf(folder);
    if (number === undefined) continue;
    fewest = Math.min(fewest, number - folder.number);
    if (folder.id === ROCK_FOLDER_ID) return Math.max(0, fewest);
  }
  return 0;
}

/**
 * Every folder, in the catalog's order. Only an answer is sure: an owner may have moved any folder, so no
 * number follows from its neighbours'. The others are expected right after the folder before them.
 */
export function placeFolders({ source, folders }: Catalog, numbers: FolderNumbers): FolderPlace[] {
  const { answers, earlier, holders } = usableNumbers(folders, numbers);
  if (answers.size + earlier.size === 0)
    return folders.map((folder) => ({ folder, certainty: folder.addressCertainty, number: folder.number }));

  const passed = new Set<number>();
  let last =
    source === 'bundled' ? foldersInFront(folders, (each) => answers.get(each) ?? earlier.get(each)) : 0;
  let highest = last;
  const expected = (was: number | undefined) => {
    if (was !== undefined && !passed.has(was) && !holders.has(was)) return was;
    // After a folder that was moved forward, the count goes on from where that folder left.
    return (passed.has(last + 1) ? highest : last) + 1;
  };
  return folders.map((folder): FolderPlace => {
    const answer = answers.get(folder);
    if (answer === null) return { folder, certainty: 'absent', number: null };
    const number = answer ?? expected(earlier.get(folder));
    last = number;
    highest = Math.max(highest, number);
    passed.add(number);
    if (answer !== undefined) return { folder, certainty: 'sure', number };
    const holder = holders.get(number);
    return holder
      ? { folder, certainty: 'unknown', number: null, displaced: { from: number, by: holder } }
      : { folder, certainty: 'unconfirmed', number };
  });
}

/** The catalog at the pedal's addresses, without the folders that are not on the pedal. */
export function applyFolderNumbers(catalog: Catalog, numbers: FolderNumbers): Catalog {
  if (Object.keys(numbers).length === 0) return catalog;
  const folders = placeFolders(catalog, numbers).flatMap(({ folder, certainty, number }) =>
    certainty === 'absent'
      ? []
      : [{ ...folder, number: number ?? folder.number, addressCertainty: certainty }],
  );
  const folderById = new Map(folders.map((folder) => [folder.id, folder]));
  const patterns = catalog.patterns.flatMap((pattern) => {
    const folder = folderById.get(pattern.folderId);
    if (!folder) return [];
    const { id, name, folderId } = pattern;
    const { addressCertainty } = folder;
    const { msb, lsb, pc } = midiAddress({ folderNumber: folder.number, songNumber: pattern.pc + 1 });
    const place = { id, name, folder: pattern.folder, folderId, addressCertainty, msb, lsb, pc };
    return [pattern.role === 'unread' ? { ...pattern, ...place } : placePattern(place, pattern)];
  });
  return { ...catalog, folders, patterns };
}
