import { mergeRecords } from '@/data/collection/merge';
import type { StoredRecord } from '@/data/collection/record';

export interface Backup {
  /** By name, also those that this release does not know. */
  readonly collections: ReadonlyMap<string, readonly StoredRecord[]>;
  /** What else a later release wrote at the top of the file. */
  readonly unknownKeys?: object;
}

export function mergeBackups(backups: readonly Backup[]): Backup {
  const merged = new Map<string, Map<string, StoredRecord>>();
  for (const [name, records] of backups.flatMap(({ collections }) => [...collections])) {
    const byId = merged.get(name) ?? new Map<string, StoredRecord>();
    for (const record of records) byId.set(record.id, mergeRecords(byId.get(record.id), record));
    merged.set(name, byId);
  }
  return {
    collections: new Map(Array.from(merged, ([name, byId]) => [name, [...byId.values()]])),
    unknownKeys: Object.assign({}, ...backups.map(({ unknownKeys }) => unknownKeys)),
  };
}

/** Whether a merge that began with `first` added anything. A merge keeps the order and the records it is given. */
export const addsTo = (first: Backup, merged: Backup) =>
  [...merged.collections].some(([name, records]) =>
    records.some((record, index) => record !== first.collections.get(name)?.[index]),
  );
