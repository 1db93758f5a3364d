import { buildCatalog } from '@/core/catalog/build-catalog';
import { bundledCatalog } from '@/core/catalog/catalog';
import { applyFolderNumbers, withFolderNumber, type FolderNumbers } from '@/core/catalog/folder-numbers';
import type { Catalog } from '@/core/catalog/types';
import { changeSettings, settingsStore } from '@/data/settings/settings-store';
import { createQueue } from '@/lib/promises';
import { createStore } from '@/lib/store';

import { cardStore, saveCard } from './card-store';

const numbersInUse = () => (cardStore.get() ?? settingsStore.get()).folderNumbers;

function catalogInUse(): Catalog {
  const card = cardStore.get();
  return applyFolderNumbers(card ? buildCatalog('card', card.folders) : bundledCatalog, numbersInUse());
}

/** The catalog in use, at today's addresses. */
export const catalogStore = createStore(catalogInUse());

let shown = { card: cardStore.get(), numbers: numbersInUse() };

function refresh() {
  // Other settings change often, and a new catalog makes every list rank again.
  if (shown.card === cardStore.get() && shown.numbers === numbersInUse()) return;
  shown = { card: cardStore.get(), numbers: numbersInUse() };
  catalogStore.set(catalogInUse());
}

cardStore.subscribe(refresh);
settingsStore.subscribe(refresh);

const inTurn = createQueue();

const changeNumbers = (change: (numbers: FolderNumbers) => FolderNumbers) =>
  inTurn(async () => {
    const card = cardStore.get();
    const folderNumbers = change(numbersInUse());
    return card ? saveCard({ ...card, folderNumbers }) : (await changeSettings({ folderNumbers })) === null;
  });

/** False when it could not be stored. */
export const setFolderNumber = (folderId: string, number: number) =>
  changeNumbers((numbers) => withFolderNumber(numbers, folderId, number));

export const resetFolderNumbers = () => changeNumbers(() => ({}));
