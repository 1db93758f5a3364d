import { createQueue } from '@/lib/promises';
import { createStore } from '@/lib/store';
import { parseJson } from '@/lib/stored-data';
import { NOT_SAVED, SAVED, type WriteResult } from '@/lib/write-result';

import { updatedAt, type StoredRecord } from './record';
import { readItem, readRecord, type ReadRecord, type RecordKind } from './record-reader';
import type { RecordStorage } from './record-storage';

export interface TableState<Item> {
  readonly rows: ReadonlyMap<string, ReadRecord<Item>>;
  /** Records that do not parse. They stay in storage as they are. */
  readonly damagedIds: ReadonlySet<string>;
  /** The storage could not be read, so records may be missing here. */
  readonly unreadable: boolean;
}

/** Mirrors a storage in memory. A change shows once its write has succeeded, and changes take turns. */
export function createRecordTable<Item>(kind: RecordKind<Item>, storage: RecordStorage) {
  const state = createStore<TableState<Item>>({ rows: new Map(), damagedIds: new Set(), unreadable: false });
  const inTurn = createQueue();

  // An older format is converted here alone, and stays as it is stored until that record is next changed.
  const load = () =>
    inTurn(async () => {
      const texts = await storage.read().catch(() => null);
      if (!texts) return state.set({ ...state.get(), unreadable: true });
      const rows = new Map<string, ReadRecord<Item>>();
      for (const [id, text] of texts) {
        const row = readRecord(kind, parseJson(text), id);
        const other = rows.get(id);
        if (row && (!other || updatedAt(row.record) > updatedAt(other.record))) rows.set(id, row);
      }
      const damagedIds = new Set(texts.map(([id]) => id).filter((id) => !rows.has(id)));
      state.set({ rows, damagedIds, unreadable: false });
    });

  /** Stores the records that `change` gives when its turn comes. One that could not be read back is refused. */
  const write = (change: (current: TableState<Item>) => readonly StoredRecord[]) =>
    inTurn(async (): Promise<WriteResult> => {
      const current = state.get();
      const records = change(current).filter((record) => record !== current.rows.get(record.id)?.record);
      if (records.length === 0) return SAVED;
      const rows = new Map(current.rows);
      const damagedIds = new Set(current.damagedIds);
      for (const record of records) {
        const row = readItem(kind, record);
        if (!row) return NOT_SAVED;
        rows.set(record.id, row);
        damagedIds.delete(record.id);
      }
      const result = await storage.write(records.map((record) => [record.id, JSON.stringify(record)]));
      if (result.ok) state.set({ ...current, rows, damagedIds });
      return result;
    });

  return { state, load, write };
}

export type RecordTable<Item> = ReturnType<typeof createRecordTable<Item>>;
