import { readCard } from '@/core/catalog/card/read-card';
import type { CardFailure, CardProblem, CardReadOptions } from '@/core/catalog/card/types';
import { saveCard } from '@/data/pedal/card-store';
import type { ImportedCard } from '@/data/pedal/stored-card';

import { pickCardFolder } from './pick-card-folder';

export type ImportProblem = CardProblem | 'notSaved';

export type ImportOutcome =
  | { readonly ok: true; readonly card: ImportedCard }
  | (Omit<CardFailure, 'problem'> & { readonly problem: ImportProblem });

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
  const card = { ...reading.card, importedAt: new Date().toISOString(), folderNumbers: {} };
  const saved = await saveCard(card);
  return saved.ok ? { ok: true, card } : saved;
}
