import { createQueue } from '@/lib/promises';
import { timeAfter } from '@/lib/stored-data';

import { createRecord, isDeleted, updatedAt, type StoredRecord } from './record';
import type { RecordTable } from './record-table';

export const UNDO_MS = 5000;

/** In its undo window. The mark is local, so a record that comes back is no newer than an edit elsewhere. */
export const isDiscarded = (record: StoredRecord) => 'discarded' in record.fields;

export function withoutDiscardMark(record: StoredRecord): StoredRecord {
  const { discarded, ...fields } = record.fields;
  return discarded ? { ...record, fields } : record;
}

function withDiscardMark(record: StoredRecord): StoredRecord {
  if (isDiscarded(record) || isDeleted(record)) return record;
  const discarded = { value: true, changedAt: timeAfter(updatedAt(record)), local: true };
  return { ...record, fields: { ...record.fields, discarded } };
}

/** Dated from the tap, as the purge may come days later, at the next start. */
function purged(record: StoredRecord): StoredRecord {
  if (!isDiscarded(record)) return record;
  const changedAt = [record.fields.discarded.changedAt, updatedAt(record)].sort()[1];
  return createRecord(record.id, { deleted: { value: true, changedAt } });
}

export function createDeletion<Item>(table: RecordTable<Item>) {
  const timers = new Map<string, ReturnType<typeof setTimeout>>();
  const inTurn = createQueue();

  const change = (id: string, changed: (record: StoredRecord) => StoredRecord) =>
    table.write(({ rows }) => (rows.has(id) ? [changed(rows.get(id)!.record)] : []));

  // A purge that cannot be stored leaves the undo on offer, and is tried again.
  async function purge(id: string) {
    if (!(await change(id, purged)).ok) purgeLater(id);
  }

  function purgeLater(id: string) {
    clearTimeout(timers.get(id));
    timers.set(
      id,
      setTimeout(() => void purge(id), UNDO_MS),
    );
  }

  return {
    discard: (id: string) =>
      inTurn(async () => {
        const result = await change(id, withDiscardMark);
        if (result.ok) purgeLater(id);
        return result;
      }),

    erase: (id: string) => change(id, (record) => purged(withDiscardMark(record))),

    /** An undo that could not be stored opens the window again, so that it can be tried once more. */
    undoDiscard: (id: string) =>
      inTurn(async () => {
        clearTimeout(timers.get(id));
        const result = await change(id, withoutDiscardMark);
        if (!result.ok) purgeLater(id);
        return result;
      }),

    /** Finishes the deletions whose undo window the app did not live to see end. */
    async purgeDiscarded() {
      const rows = [...table.state.get().rows.values()].filter(({ record }) => isDiscarded(record));
      await Promise.all(rows.map(({ record }) => purge(record.id)));
    },
  };
}
