import { z } from 'zod';

import { midiAddress } from './midi';
import type { Catalog, CatalogFolder } from './types';

/** Leaves room for every folder of a card to follow it within MIDI's 16,384 banks. */
export const MAX_FOLDER_NUMBER = 9999;

export const folderNumberSchema = z.int().min(1).max(MAX_FOLDER_NUMBER);

/** The numbers that the player read off the pedal, by folder id. Empty until one is set. */
export const folderNumbersSchema = z.record(z.string(), folderNumberSchema);

export type FolderNumbers = Readonly<z.infer<typeof folderNumbersSchema>>;

/** A number that was set stays until it is set again or given to another folder. */
export function withFolderNumber(numbers: FolderNumbers, folderId: string, number: number): FolderNumbers {
  const others = Object.entries(numbers).filter(([, held]) => held !== number);
  return { ...Object.fromEntries(others), [folderId]: folderNumberSchema.parse(number) };
}

/** Each folder that was not set takes the next free number after the folder before it. */
function numberFolders(folders: readonly CatalogFolder[], numbers: FolderNumbers): Map<string, number> {
  const wanted = new Map(Object.entries(numbers));
  const numberById = new Map<string, number>();
  const taken = new Set<number>();
  const runs = [{ start: 0, followers: [] as string[] }];
  for (const { id } of folders) {
    const number = wanted.get(id);
    if (number === undefined || taken.has(number)) {
      runs[runs.length - 1].followers.push(id);
    } else {
      numberById.set(id, number);
      taken.add(number);
      runs.push({ start: number, followers: [] });
    }
  }
  // Highest first, so that a run which grows into the next steps over it and does not split it.
  for (const { start, followers } of runs.sort((a, b) => b.start - a.start)) {
    let number = start + 1;
    for (const id of followers) {
      while (taken.has(number)) number++;
      numberById.set(id, number);
      taken.add(number);
    }
  }
  return numberById;
}

export function applyFolderNumbers(catalog: Catalog, numbers: FolderNumbers): Catalog {
  if (Object.keys(numbers).length === 0) return catalog;
  const numberById = numberFolders(catalog.folders, numbers);
  return {
    ...catalog,
    folders: catalog.folders.map((folder) => ({ ...folder, number: numberById.get(folder.id)! })),
    patterns: catalog.patterns.map((pattern) => ({
      ...pattern,
      ...midiAddress({ folderNumber: numberById.get(pattern.folderId)!, songNumber: pattern.pc + 1 }),
    })),
  };
}
