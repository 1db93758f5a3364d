import { readAiKey } from '@/features/ai/ai-key';
import { discardLeftoverCopies } from '@/features/audio/cached-copies';
import { startBackups } from '@/features/backup/backup-scheduler';
import { loadHistory } from '@/features/history/history-store';
import { loadCard } from '@/features/pedal/card-store';
import { loadSettings } from '@/features/settings/settings-store';

async function loadEverything(): Promise<void> {
  discardLeftoverCopies();
  await Promise.all([loadHistory(), loadSettings(), loadCard(), readAiKey()]);
  startBackups();
}

let started: Promise<void> | undefined;

/** Fills every store and starts the backups, once. */
export const startUp = () => (started ??= loadEverything());
