import { COLLECTIONS } from './collections';
import type { Backup } from './merge-backups';

/** What this device holds now. */
export const deviceBackup = (): Backup => ({
  collections: new Map(COLLECTIONS.map((collection) => [collection.name, collection.recordsToBackUp()])),
});
