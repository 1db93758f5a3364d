import { z } from 'zod';

import { sameJson, timeAfter, timeSchema } from '@/lib/stored-data';

/** The version of stored records and backup files. */
export const FORMAT = 2;

// Loose, so that what a later release adds is written back as it came.
const fieldSchema = z.looseObject({
  value: z.unknown(),
  changedAt: timeSchema,
  /** It describes this device: it is no edit, and no backup carries it. */
  local: z.boolean().optional(),
  /** It comes from format 1, which had one time for a whole song and none for a deletion. */
  undated: z.boolean().optional(),
  /** The undated value that this one overwrote. */
  replaced: z.unknown().optional(),
});

// Compiled, since start-up reads every record.
export const recordSchema = z.compile(
  z.looseObject({
    format: z.literal(FORMAT),
    id: z.string(),
    fields: z.record(z.string(), fieldSchema),
  }),
);

export type StoredField = Readonly<z.infer<typeof fieldSchema>>;

/** Anything that is stored: values by name, each with its own time. Once deleted, its one field is `deleted`. */
export type StoredRecord = Readonly<z.infer<typeof recordSchema>>;

export const createRecord = (id: string, fields: StoredRecord['fields'] = {}): StoredRecord => ({
  format: FORMAT,
  id,
  fields,
});

export const isDeleted = (record: StoredRecord) => 'deleted' in record.fields;

/** The time of the latest edit. */
export function updatedAt({ fields }: StoredRecord): string {
  let latest = '';
  for (const { changedAt, local } of Object.values(fields))
    if (!local && changedAt > latest) latest = changedAt;
  return latest;
}

export function valuesOf({ fields }: StoredRecord): Record<string, unknown> {
  const values: Record<string, unknown> = {};
  for (const name in fields) values[name] = fields[name].value;
  return values;
}

/** Dates the values that differ from those held. The same record when none does. */
export function withValues(
  record: StoredRecord,
  values: object,
  localNames: readonly string[] = [],
): StoredRecord {
  const changed = Object.entries(values).filter(
    ([name, value]) => value !== undefined && !sameJson(value, record.fields[name]?.value),
  );
  if (changed.length === 0) return record;
  const changedAt = timeAfter(updatedAt(record));
  const { deleted: _outdated, ...fields } = record.fields;
  for (const [name, value] of changed) {
    const before: StoredField | undefined = fields[name];
    fields[name] = localNames.includes(name)
      ? { value, changedAt, local: true }
      : { value, changedAt, replaced: before?.undated ? before.value : before?.replaced };
  }
  return { ...record, fields };
}

/** The record as a backup carries it. */
export function withoutLocalFields(record: StoredRecord): StoredRecord {
  const fields = Object.entries(record.fields);
  const shared = fields.filter(([, { local }]) => !local);
  return shared.length === fields.length ? record : { ...record, fields: Object.fromEntries(shared) };
}
