import { FORMAT, withoutLocalFields } from '@/data/collection/record';
import { createQueue, succeeds } from '@/lib/promises';

import { parseBackup, serializeBackup, type ParsedBackup } from './backup-file';
import { nameAfter, timeInName } from './backup-name';
import type { BackupStore } from './backup-store';
import { addsTo, mergeBackups, type Backup } from './merge-backups';

/** The name of the file being written, kept across a restart so that a cut-short file can be cleared away. */
export interface WriteJournal {
  read(): Promise<string | undefined>;
  note(name: string): Promise<unknown>;
}

const sharedPart = (backup: Backup): Backup => ({
  ...backup,
  collections: new Map(
    Array.from(backup.collections, ([name, records]) => [name, records.map(withoutLocalFields)]),
  ),
});

/**
 * The backup files of one place. No file is ever written over. A new one holds all that the readable ones
 * held, and only then are those removed; a file that could not be read stays. So does one of an earlier format,
 * which is all that a phone on that release can restore from.
 */
export function createPlaceFiles(store: BackupStore, journal: WriteJournal) {
  const inTurn = createQueue();
  // Saves a backup from reading the file before it again.
  let known = new Map<string, ParsedBackup>();

  const readFile = (name: string): Promise<ParsedBackup> =>
    store.read(name).then(parseBackup, () => ({ ok: false, problem: 'unreadable' }));

  async function readFiles(): Promise<Map<string, ParsedBackup>> {
    if (!(await store.isAvailable())) throw new Error('The place cannot be reached');
    const cutShort = await journal.read();
    const parsedFiles = new Map<string, ParsedBackup>();
    for (const name of (await store.list()).filter(timeInName).sort()) {
      const earlier = known.get(name);
      const parsed = earlier?.ok ? earlier : await readFile(name);
      if (name === cutShort && !parsed.ok && parsed.problem === 'damaged') {
        await succeeds(() => store.remove(name));
      } else {
        parsedFiles.set(name, parsed);
      }
    }
    known = parsedFiles;
    return parsedFiles;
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
        return [...(await readFiles()).values()];
      }),

    /** Writes only if the place lacks something. Gives the time of its latest backup, and rejects on failure. */
    save: (device: Backup) =>
      inTurn(async () => {
        const parsedFiles = [...(await readFiles())];
        const files = parsedFiles.flatMap(([name, parsed]) => (parsed.ok ? { name, ...parsed } : []));
        const held = mergeBackups(files.map(({ backup }) => sharedPart(backup)));
        const merged = mergeBackups([held, device]);
        if (!addsTo(held, merged)) return timeInName(files.at(-1)?.name);

        const name = nameAfter(parsedFiles.at(-1)?.[0]);
        await writeChecked(name, serializeBackup(merged));
        known.set(name, { ok: true, format: FORMAT, backup: merged });
        // One that stays is merged and removed the next time.
        for (const file of files) if (file.format === FORMAT) await succeeds(() => store.remove(file.name));
        return timeInName(name);
      }),
  };
}

export type PlaceFiles = ReturnType<typeof createPlaceFiles>;
