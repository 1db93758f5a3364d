import { buildCatalog } from '@/core/catalog/build-catalog';
import { bundledCatalog } from '@/core/catalog/catalog';
import { applyFolderNumbers, withFolderNumber, type FolderNumbers } from '@/core/catalog/folder-numbers';
import type { Catalog } from '@/core/catalog/types';
import { changeSettings, settingsStore } from '@/data/settings/settings-store';
import { createQueue } from '@/lib/promises';
import { deriveStore } from '@/lib/store';

import { cardStore, saveCard } from './card-store';

// Other settings change often, and a new catalog makes every list rank again.
const numbersStore = deriveStore(
  [cardStore, settingsStore],
  () => (cardStore.get() ?? settingsStore.get()).folderNumbers,
);

/** The catalog in use, at today's addresses. A card that changes brings new numbers, if only an empty set. */
export const catalogStore = deriveStore([numbersStore], (): Catalog => {
  const card = cardStore.get();
  return applyFolderNumbers(card ? buildCatalog('card', card.folders) : bundledCatalog, numbersStore.get());
});

const inTurn = createQueue();

const changeNumbers = (change: (numbers: FolderNumbers) => FolderNumbers) =>
  inTurn(() => {
    const card = cardStore.get();
    const folderNumbers = change(numbersStore.get());
    return card ? saveCard({ ...card, folderNumbers }) : changeSettings({ folderNumbers });
  });

export const setFolderNumber = (folderId: string, number: number) =>
  changeNumbers((numbers) => withFolderNumber(numbers, folderId, number));

export const resetFolderNumbers = () => changeNumbers(() => ({}));
