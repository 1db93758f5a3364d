import { randomUUID } from 'expo-crypto';

import { createQueue, succeeds } from '@/lib/promises';
import { timeAfter } from '@/lib/stored-data';

import { APP_MARK, parseBackup, serializeBackup, type Backup, type BackupReading } from './backup-file';
import type { BackupStore } from './backup-store';
import { addsTo, mergeBackups } from './merge-backups';

// The time orders the files, and the random part keeps two phones from ever writing the same one.
const FILE_NAME = new RegExp(
  `^${APP_MARK}-(\\d{4}-\\d\\d-\\d\\dT\\d\\d)-(\\d\\d)-(\\d\\d)-(\\d{3})Z-[\\da-f]{8}\\.json$`,
);

function nameAfter(latestName: string | undefined): string {
  const time = timeAfter(latestName?.replace(FILE_NAME, '$1:$2:$3.$4Z'));
  return `${APP_MARK}-${time.replace(/[:.]/g, '-')}-${randomUUID().slice(0, 8)}.json`;
}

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
    for (const name of (await store.list()).filter((listed) => FILE_NAME.test(listed)).sort()) {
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

    /** True when it wrote, false when the place already held it all. Rejects when it could not write. */
    save: (device: Backup) =>
      inTurn(async () => {
        const readings = [...(await readFiles())];
        const files = readings.flatMap(([name, reading]) => (reading.ok ? { name, ...reading } : []));
        const held = mergeBackups(files.map(({ backup }) => backup));
        const merged = mergeBackups([held, device]);
        if (!addsTo(held, merged)) return false;

        const name = nameAfter(readings.at(-1)?.[0]);
        await writeChecked(name, serializeBackup(merged));
        known.set(name, { ok: true, backup: merged });
        // One that stays is merged and removed the next time.
        for (const file of files) await succeeds(() => store.remove(file.name));
        return true;
      }),
  };
}

export type Shelf = ReturnType<typeof createShelf>;
