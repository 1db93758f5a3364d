import { faultsToAskAbout } from '@/core/catalog/card/card-faults';
import { readCard } from '@/core/catalog/card/read-card';
import type { Card, CardFault, CardProblem, CardReadOptions } from '@/core/catalog/card/types';
import { cardStore, saveCard } from '@/data/pedal/card-store';

import { pickCardFolder } from './pick-card-folder';

/** A card that was read, but would cost the player something if it were put in use. */
export interface CardToConfirm {
  readonly card: Card;
  readonly faults: readonly CardFault[];
  readonly dropsFolderNumbers: boolean;
}

export type ImportOutcome =
  | { readonly ok: true; readonly card: Card }
  | { readonly ok: false; readonly problem: CardProblem | 'notSaved' }
  | ({ readonly ok: false; readonly problem: 'notConfirmed' } & CardToConfirm);

export async function putCardInUse(card: Card): Promise<ImportOutcome> {
  const saved = await saveCard({ ...card, importedAt: new Date().toISOString(), folderNumbers: {} });
  return saved.ok ? { ok: true, card } : saved;
}

/** Asks for the card's folder, reads it and puts it in use. On any problem the catalog stays as it was. */
export async function importCard(options: CardReadOptions = {}): Promise<ImportOutcome> {
  let folder;
  try {
    folder = await pickCardFolder();
  } catch {
    return { ok: false, problem: 'unreadable' };
  }
  if (folder === null) return { ok: false, problem: 'cancelled' };
  const reading = await readCard(folder, options);
  if (!reading.ok) return reading;

  const { card } = reading;
  const inUse = cardStore.get();
  const faults = faultsToAskAbout(card, inUse);
  const dropsFolderNumbers = Object.keys(inUse?.folderNumbers ?? {}).length > 0;
  return faults.length > 0 || dropsFolderNumbers
    ? { ok: false, problem: 'notConfirmed', card, faults, dropsFolderNumbers }
    : putCardInUse(card);
}
