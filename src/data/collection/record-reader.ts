import type { z } from 'zod';

import { isDeleted, recordSchema, updatedAt, valuesOf, type StoredRecord } from './record';

export interface RecordKind<Item> {
  /** Reads a record's values, with its `id` and `updatedAt` beside them. */
  readonly schema: z.ZodType<Item>;
  /** Converts what format 1 stored under this id. Undefined when that is damaged. */
  readonly fromFormat1?: (json: unknown, id: string) => StoredRecord | undefined;
}

/** The record is kept beside what this release understands of it, so that a rewrite drops nothing. */
export interface ReadRecord<Item> {
  readonly record: StoredRecord;
  /** Null once it is deleted. */
  readonly item: Item | null;
}

const isFormat1 = (json: unknown) => (json as { format?: unknown } | null | undefined)?.format === 1;

/** Undefined when the values do not fit the schema. */
export function readItem<Item>(
  { schema }: RecordKind<Item>,
  record: StoredRecord,
): ReadRecord<Item> | undefined {
  if (isDeleted(record)) return { record, item: null };
  const item = schema.safeParse({ ...valuesOf(record), id: record.id, updatedAt: updatedAt(record) }).data;
  return item && { record, item };
}

/** Reads any released format. Undefined when it is damaged, or of a later format. */
export function readRecord<Item>(
  kind: RecordKind<Item>,
  json: unknown,
  id: string,
): ReadRecord<Item> | undefined {
  const record = isFormat1(json) ? kind.fromFormat1?.(json, id) : recordSchema.safeParse(json).data;
  return record?.id === id ? readItem(kind, record) : undefined;
}
