import { timeAfter } from '@/lib/stored-data';

import { isDiscarded, withoutDiscardMark } from './deletion';
import { mergeRecords } from './merge';
import { isDeleted, updatedAt, type StoredRecord } from './record';
import type { RecordTable } from './record-table';

export interface RestoreOptions {
  /** Also brings back what was deleted, here or on another device. */
  readonly undelete: boolean;
}

export interface RestoreCounts {
  readonly added: number;
  readonly updated: number;
}

/** An edit that changes no value, and outlasts every deletion so far. */
function asRestored(record: StoredRecord, held: StoredRecord | undefined): StoredRecord {
  const restored = { value: true, changedAt: timeAfter(updatedAt(held ?? record)) };
  return { ...record, fields: { ...record.fields, restored } };
}

/**
 * Merges a backup's records in. It deletes nothing, and ends the undo window of what it brings. Null when they
 * could not be stored.
 */
export async function restoreRecords<Item>(
  table: RecordTable<Item>,
  incoming: readonly StoredRecord[],
  { undelete }: RestoreOptions,
): Promise<RestoreCounts | null> {
  const counts = { added: 0, updated: 0 };
  // Without the stored records there is no telling which copy is the newer.
  if (table.state.get().unreadable && incoming.length > 0) return null;
  const result = await table.write(({ rows }) =>
    incoming.flatMap((record) => {
      if (isDeleted(record)) return [];
      const held = rows.get(record.id)?.record;
      const absent = !held || isDeleted(held) || isDiscarded(held);
      const merged = withoutDiscardMark(
        mergeRecords(held, absent && undelete ? asRestored(record, held) : record),
      );
      if (merged !== held) counts[absent ? 'added' : 'updated']++;
      return [merged];
    }),
  );
  return result.ok ? counts : null;
}
