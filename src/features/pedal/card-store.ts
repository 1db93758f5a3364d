import { succeeds } from '@/lib/promises';
import { createStore } from '@/lib/store';

import { cardStorage } from './card-storage';
import { packCard, unpackCard, type ImportedCard } from './stored-card';

/** The imported card, or null while the bundled catalog is in use. */
export const cardStore = createStore<ImportedCard | null>(null);

/** True when a card was imported but cannot be read back: the bundled addresses show, and may be wrong. */
export const cardLostStore = createStore(false);

export async function loadCard(): Promise<void> {
  const texts = await cardStorage.read().catch(() => null);
  const card = texts?.reduce<ImportedCard | null>((newest, text) => newest ?? unpackCard(text), null) ?? null;
  cardStore.set(card);
  cardLostStore.set(card === null && texts?.length !== 0);
}

async function adopt(card: ImportedCard | null): Promise<boolean> {
  const saved = await succeeds(() => (card ? cardStorage.write(packCard(card)) : cardStorage.clear()));
  if (saved) {
    cardStore.set(card);
    cardLostStore.set(false);
  }
  return saved;
}

/** False when it could not be stored, and then nothing has changed. */
export const saveCard = (card: ImportedCard) => adopt(card);

/** Goes back to the bundled catalog. */
export const removeCard = () => adopt(null);
