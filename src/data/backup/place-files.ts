import { createQueue, succeeds } from '@/lib/promises';

import { parseBackup, serializeBackup, type Backup, type BackupReading } from './backup-file';
import { nameAfter, timeInName } from './backup-name';
import type { BackupStore } from './backup-store';
import { addsTo, mergeBackups } from './merge-backups';

/** The name of the file being written, kept across a restart so that a cut-short file can be cleared away. */
export interface WriteJournal {
  read(): Promise<string | undefined>;
  note(name: string): Promise<unknown>;
}

/**
 * The backup files of one place. No file is ever written over. A new one holds all that the readable ones
 * held, and only then are those removed; a file that could not be read stays.
 */
export function createShelf(store: BackupStore, journal: WriteJournal) {
  const inTurn = createQueue();
  // Saves a backup from reading the file before it again.
  let known = new Map<string, BackupReading>();

  const readFile = (name: string): Promise<BackupReading> =>
    store.read(name).then(parseBackup, () => ({ ok: false, problem: 'unreadable' }));

  async function readFiles(): Promise<Map<string, BackupReading>> {
    if (!(await store.isAvailable())) throw new Error('The place cannot be reached');
    const cutShort = await journal.read();
    const readings = new Map<string, BackupReading>();
    for (const name of (await store.list()).filter(timeInName).sort()) {
      const earlier = known.get(name);
      const reading = earlier?.ok ? earlier : await readFile(name);
      if (name === cutShort && !reading.ok && reading.problem === 'damaged') {
        await succeeds(() => store.remove(name));
      } else {
        readings.set(name, reading);
      }
    }
    known = readings;
    return readings;
  }

  async function writeChecked(name: string, json: string) {
    await journal.note(name);
    try {
      await store.write(name, json);
      if ((await store.read(name)) !== json) throw new Error('The backup did not read back whole');
    } catch (error) {
      await succeeds(() => store.remove(name));
      throw error;
    }
  }

  return {
    store,

    /** Every file afresh, oldest first. Rejects when the place cannot be reached. */
    read: () =>
      inTurn(async () => {
        known.clear();
        return [...(await readFiles())];
      }),

    /** Writes only if the place lacks something. Gives the time of its latest backup, and rejects on failure. */
    save: (device: Backup) =>
      inTurn(async () => {
        const readings = [...(await readFiles())];
        const files = readings.flatMap(([name, reading]) => (reading.ok ? { name, ...reading } : []));
        const held = mergeBackups(files.map(({ backup }) => backup));
        const merged = mergeBackups([held, device]);
        if (!addsTo(held, merged)) return timeInName(files.at(-1)?.name);

        const name = nameAfter(readings.at(-1)?.[0]);
        await writeChecked(name, serializeBackup(merged));
        known.set(name, { ok: true, backup: merged });
        // One that stays is merged and removed the next time.
        for (const file of files) await succeeds(() => store.remove(file.name));
        return timeInName(name);
      }),
  };
}

export type Shelf = ReturnType<typeof createShelf>;
