import { readAiKey } from '@/features/ai/ai-key';
import { discardLeftoverCopies } from '@/features/audio/cached-copies';
import { startBackups } from '@/features/backup/backup-scheduler';
import { loadHistory } from '@/features/history/history-store';
import { loadCard } from '@/features/pedal/card-store';
import { loadSettings } from '@/features/settings/settings-store';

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
