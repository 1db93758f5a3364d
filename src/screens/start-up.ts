import { startBackups } from '@/data/backup/backup-scheduler';
import { COLLECTIONS } from '@/data/backup/collections';
import { stagePlaces } from '@/data/sets/stage-place';
import { readAiKey } from '@/features/ai/ai-key';
import { startExcerptCache } from '@/features/listen/excerpt-cache';
import { discardLeftoverCopies } from '@/lib/cached-copies';

/** Also the way to try again when the storage was `unreadable`. */
export const loadStores = () =>
  Promise.all([...COLLECTIONS.map((collection) => collection.load()), stagePlaces.load(), readAiKey()]);

async function start(): Promise<void> {
  discardLeftoverCopies();
  await loadStores();
  startExcerptCache();
  startBackups();
}

let started: Promise<void> | undefined;

/** Fills every store and starts the backups, once. */
export const startUp = () => (started ??= start());
