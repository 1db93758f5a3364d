import { currentCardChoice } from '@/data/pedal/card-store';
import { portableChoicesSchema } from '@/data/settings/settings';
import { currentChoices } from '@/data/settings/settings-store';
import { historyStore } from '@/data/songs/song-store';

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
