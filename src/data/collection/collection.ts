import type { z } from 'zod';

import { deriveStore, type ReadableStore } from '@/lib/store';
import type { WriteResult } from '@/lib/write-result';

import { createDeletion, isDiscarded } from './deletion';
import { createRecord, withoutLocalFields, withValues, type StoredRecord } from './record';
import { readRecord, type RecordKind } from './record-reader';
import type { RecordStorage } from './record-storage';
import { createRecordTable, type TableState } from './record-table';
import { restoreRecords, type RestoreCounts, type RestoreOptions } from './restore-records';

/** A record's fields as they are stored. `deleted`, `discarded` and `restored` are the collection's own. */
type Values<Stored> = Omit<Stored, 'id' | 'updatedAt'>;

interface CollectionOptions<Item, Stored> extends RecordKind<Item> {
  /** Its name in a backup file. */
  readonly name: string;
  readonly schema: z.ZodType<Item, Stored>;
  readonly storage: RecordStorage;
  /** Fields that describe this device. Changing one is no edit, and no backup carries it. */
  readonly localFields?: readonly (keyof Values<Stored> & string)[];
  /** Whole records that describe this device, which are neither backed up nor restored. */
  readonly localIds?: readonly string[];
}

export interface CollectionState<Item> extends Omit<TableState<Item>, 'rows'> {
  readonly items: ReadonlyMap<string, Item>;
  /** Deleted, but still in their undo window. */
  readonly discarded: ReadonlyMap<string, Item>;
}

/** What start-up and the backup need of a collection, whatever it holds. */
export interface AnyCollection extends ReadableStore<Omit<TableState<unknown>, 'rows'>> {
  readonly name: string;
  load(): Promise<void>;
  /** A backup's entry as a record of today's format. Undefined when it is damaged. */
  parse(json: unknown, id: string): StoredRecord | undefined;
  /** A record in its undo window is not deleted yet. */
  recordsToBackUp(): StoredRecord[];
  restore(records: readonly StoredRecord[], options: RestoreOptions): Promise<RestoreCounts | null>;
}

export interface Collection<Item, Stored> extends AnyCollection {
  readonly get: () => CollectionState<Item>;
  /** Sets these values by id, in one write, and makes the records that are not there. */
  put(valuesById: Readonly<Record<string, Partial<Values<Stored>>>>): Promise<WriteResult>;
  /** Does nothing when the id is known, so that a double tap adds one. */
  add(id: string, values: Values<Stored>): Promise<WriteResult>;
  /** Edits the item as it is when its turn comes. One that is gone by then stays gone. */
  edit(id: string, change: (item: Item) => Partial<Values<Stored>>): Promise<WriteResult>;
  /** Deletes it for good after 5 s. */
  discard(id: string): Promise<WriteResult>;
  undoDiscard(id: string): Promise<WriteResult>;
  /** Deletes it for good at once. */
  erase(id: string): Promise<WriteResult>;
}

function listItems<Item>({ rows, ...health }: TableState<Item>): CollectionState<Item> {
  const items = new Map<string, Item>();
  const discarded = new Map<string, Item>();
  for (const [id, { record, item }] of rows)
    if (item) (isDiscarded(record) ? discarded : items).set(id, item);
  return { ...health, items, discarded };
}

/** Typed records in a store, each field merged by its own time. */
export function createCollection<Item, Stored>(
  options: CollectionOptions<Item, Stored>,
): Collection<Item, Stored> {
  const table = createRecordTable(options, options.storage);
  const { purgeDiscarded, ...deletion } = createDeletion(table);
  const changed = (record: StoredRecord, values: object) => withValues(record, values, options.localFields);
  const isShared = ({ id }: StoredRecord) => !options.localIds?.includes(id);

  return {
    ...deriveStore([table.state], () => listItems(table.state.get())),
    name: options.name,
    async load() {
      await table.load();
      await purgeDiscarded();
    },
    put: (valuesById) =>
      table.write(({ rows }) =>
        Object.entries(valuesById).map(([id, values]) =>
          changed(rows.get(id)?.record ?? createRecord(id), values),
        ),
      ),
    add: (id, values) => table.write(({ rows }) => (rows.has(id) ? [] : [changed(createRecord(id), values)])),
    edit: (id, change) =>
      table.write(({ rows }) => {
        const row = rows.get(id);
        return row?.item ? [changed(row.record, change(row.item))] : [];
      }),
    ...deletion,
    parse: (json, id) => readRecord(options, json, id)?.record,
    recordsToBackUp: () =>
      Array.from(table.state.get().rows.values(), ({ record }) => withoutLocalFields(record)).filter(
        isShared,
      ),
    restore: (records, restoreOptions) => restoreRecords(table, records.filter(isShared), restoreOptions),
  };
}
