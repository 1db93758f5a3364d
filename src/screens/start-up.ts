import { startBackups } from '@/data/backup/backup-scheduler';
import { loadCard } from '@/data/pedal/card-store';
import { loadSettings } from '@/data/settings/settings-store';
import { loadHistory } from '@/data/songs/song-store';
import { readAiKey } from '@/features/ai/ai-key';
import { discardLeftoverCopies } from '@/lib/cached-copies';

/** Also the way to try again when the history was `unreadable`. */
export const loadStores = () => Promise.all([loadHistory(), loadSettings(), loadCard(), readAiKey()]);

async function start(): Promise<void> {
  discardLeftoverCopies();
  await loadStores();
  startBackups();
}

let started: Promise<void> | undefined;

/** Fills every store and starts the backups, once. */
export const startUp = () => (started ??= start());
