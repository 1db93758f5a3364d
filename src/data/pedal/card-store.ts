import type { FolderNumbers } from '@/core/catalog/folder-numbers';
import { createCollection } from '@/data/collection/collection';
import { deriveStore } from '@/lib/store';

import { cardStorage } from './card-storage';
import { CARD_ID, cardFromFormat1, cardRecordSchema, packCard, type ImportedCard } from './stored-card';

export const cardRecords = createCollection({
  name: 'card',
  schema: cardRecordSchema,
  fromFormat1: cardFromFormat1,
  storage: cardStorage,
});

/** The imported card, or null while the bundled catalog is in use. */
export const cardStore = deriveStore([cardRecords], () => cardRecords.get().items.get(CARD_ID)?.card ?? null);

/** True when a card was imported but cannot be read back: the bundled addresses show, and may be wrong. */
export const cardLostStore = deriveStore([cardRecords], () => {
  const { items, damagedIds, unreadable } = cardRecords.get();
  return items.size === 0 && (unreadable || damagedIds.size > 0);
});

export const saveCard = (card: ImportedCard) => cardRecords.put({ [CARD_ID]: { card: packCard(card) } });

export const saveCardFolderNumbers = (folderNumbers: FolderNumbers) =>
  cardRecords.edit(CARD_ID, ({ card }) => ({ card: card && { ...card.packed, folderNumbers } }));

/** Goes back to the bundled catalog. That is stored too, so that a backup does not bring the card back. */
export const removeCard = () => cardRecords.put({ [CARD_ID]: { card: null } });
