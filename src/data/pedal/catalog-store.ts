import { buildCatalog } from '@/core/catalog/build-catalog';
import { bundledCatalog } from '@/core/catalog/catalog';
import {
  applyFolderNumbers,
  placeFolders,
  ROCK_FOLDER_ID,
  type FolderNumbers,
} from '@/core/catalog/folder-numbers';
import { withAllConfirmed, withFolderNumber } from '@/core/catalog/folder-questions';
import type { Catalog } from '@/core/catalog/types';
import { changeSettings, settingsStore } from '@/data/settings/settings-store';
import { createQueue } from '@/lib/promises';
import { deriveStore } from '@/lib/store';

import { cardStore, saveCardFolderNumbers } from './card-store';

const FACTORY_ROCK: FolderNumbers = { [ROCK_FOLDER_ID]: 19 };

/** The catalog at its own addresses. */
const listedStore = deriveStore([cardStore], (): Catalog => {
  const card = cardStore.get();
  return card ? buildCatalog('card', card.folders) : bundledCatalog;
});

function bundledNumbers(): FolderNumbers {
  const { folderNumbers, rockConfirmed } = settingsStore.get();
  // The first release stored a yes to "Is Rock folder 19?" apart from the numbers.
  return rockConfirmed && Object.keys(folderNumbers).length === 0 ? FACTORY_ROCK : folderNumbers;
}

/** A store of its own, since other settings change often, and a new catalog makes every list rank again. */
export const folderNumbersStore = deriveStore(
  [cardStore, settingsStore],
  () => cardStore.get()?.folderNumbers ?? bundledNumbers(),
);

/** The catalog in use, at today's addresses. A card that changes brings new numbers, if only an empty set. */
export const catalogStore = deriveStore([folderNumbersStore], () =>
  applyFolderNumbers(listedStore.get(), folderNumbersStore.get()),
);

/** Every folder of the catalog in use, those that are not on the pedal too. */
export const folderPlacesStore = deriveStore([folderNumbersStore], () =>
  placeFolders(listedStore.get(), folderNumbersStore.get()),
);

const inTurn = createQueue();

const changeNumbers = (change: (catalog: Catalog, numbers: FolderNumbers) => FolderNumbers) =>
  inTurn(() => {
    const folderNumbers = change(listedStore.get(), folderNumbersStore.get());
    return cardStore.get()
      ? saveCardFolderNumbers(folderNumbers)
      : changeSettings({ folderNumbers, rockConfirmed: false });
  });

/** Null says that the folder is not on the pedal. */
export const setFolderNumber = (folderId: string, number: number | null) =>
  changeNumbers((catalog, numbers) => withFolderNumber(catalog, numbers, folderId, number));

export const confirmFolderNumbers = () => changeNumbers(withAllConfirmed);

export const resetFolderNumbers = () => changeNumbers(() => ({}));
