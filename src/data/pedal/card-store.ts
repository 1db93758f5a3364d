import { createQueue, succeeds } from '@/lib/promises';
import { createStore } from '@/lib/store';
import { parseJson, timeAfter } from '@/lib/stored-data';

import { cardStorage } from './card-storage';
import {
  isLaterChoice,
  packCardChoice,
  unpackCardChoice,
  type CardChoice,
  type ImportedCard,
} from './stored-card';

/** The imported card, or null while the bundled catalog is in use. */
export const cardStore = createStore<ImportedCard | null>(null);

/** True when a card was imported but cannot be read back: the bundled addresses show, and may be wrong. */
export const cardLostStore = createStore(false);

let choice: CardChoice | undefined;
const inTurn = createQueue();

export const currentCardChoice = () => choice;

function adopt(adopted: CardChoice | undefined, lost = false) {
  choice = adopted;
  cardStore.set(adopted?.card ?? null);
  cardLostStore.set(lost);
}

export async function loadCard(): Promise<void> {
  const texts = await cardStorage.read().catch(() => null);
  const stored = texts?.reduce<CardChoice | null>(
    (newest, text) => newest ?? unpackCardChoice(parseJson(text)),
    null,
  );
  adopt(stored ?? undefined, !stored && texts?.length !== 0);
}

async function save(changed: CardChoice): Promise<boolean> {
  const saved = await succeeds(() => cardStorage.write(JSON.stringify(packCardChoice(changed))));
  if (saved) adopt(changed);
  return saved;
}

/** False when it could not be stored, and then nothing has changed. */
export const saveCard = (card: ImportedCard | null) =>
  inTurn(() => save({ card, changedAt: timeAfter(choice?.changedAt) }));

/** Goes back to the bundled catalog. That is stored too, so that a backup does not bring the card back. */
export const removeCard = () => saveCard(null);

/** Takes a backup's card if it is the later choice. False when it could not be stored. */
export const importCardChoice = (incoming: CardChoice | undefined) =>
  inTurn(async () => (incoming && isLaterChoice(incoming, choice) ? save(incoming) : true));
