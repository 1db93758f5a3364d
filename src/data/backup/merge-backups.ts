import { isLaterChoice, type CardChoice } from '@/data/pedal/stored-card';
import { laterChoices, type PortableChoices } from '@/data/settings/settings';
import type { Analysis } from '@/data/songs/song';

import type { Backup } from './backup-file';

/**
 * Merges backups, given oldest first. Of two copies of a song the newer `updatedAt` wins, and on a tie the
 * first. A purge removes the copies in earlier backups, and a later backup that holds the song undoes it.
 */
export function mergeBackups(backups: readonly Backup[]): Backup {
  const analyses = new Map<string, Analysis>();
  const purgedIds = new Set<string>();
  const settings: PortableChoices = {};
  let card: CardChoice | undefined;
  for (const backup of backups) {
    if (isLaterChoice(backup.card, card)) card = backup.card;
    Object.assign(settings, laterChoices(settings, backup.settings));
    for (const id of backup.purgedIds) {
      analyses.delete(id);
      purgedIds.add(id);
    }
    for (const analysis of backup.analyses) {
      purgedIds.delete(analysis.id);
      if (analysis.updatedAt > (analyses.get(analysis.id)?.updatedAt ?? ''))
        analyses.set(analysis.id, analysis);
    }
  }
  return { settings, card, purgedIds: [...purgedIds], analyses: [...analyses.values()] };
}

const sameItems = <Item>(a: readonly Item[], b: readonly Item[]) =>
  a.length === b.length && a.every((item, index) => item === b[index]);

/** Whether a merge that began with `first` added anything. A merge keeps the order and the objects it is given. */
export const addsTo = (first: Backup, merged: Backup) =>
  !sameItems(first.analyses, merged.analyses) ||
  !sameItems(first.purgedIds, merged.purgedIds) ||
  first.card !== merged.card ||
  Object.keys(laterChoices(first.settings, merged.settings)).length > 0;
