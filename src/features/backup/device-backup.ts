import { historyStore } from '@/features/history/history-store';
import { currentCardChoice } from '@/features/pedal/card-store';
import { portableChoicesSchema } from '@/features/settings/settings';
import { currentChoices } from '@/features/settings/settings-store';

import type { Backup } from './backup-file';

/** What this device holds now. A song in its undo window is not deleted yet. */
export function deviceBackup(): Backup {
  const { analyses, purgedIds } = historyStore.get();
  return {
    settings: portableChoicesSchema.parse(currentChoices()),
    card: currentCardChoice(),
    purgedIds: [...purgedIds],
    analyses: Array.from(analyses.values(), (song) => (song.deleted ? { ...song, deleted: false } : song)),
  };
}
