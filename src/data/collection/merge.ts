import { sameJson } from '@/lib/stored-data';

import { createRecord, type StoredField, type StoredRecord } from './record';

/** A phone on format 1 dates all of a song anew with each change to it, also a value that was since overwritten. */
const isOverwritten = (field: StoredField, by: StoredField) =>
  field.undated && 'replaced' in by && sameJson(field.value, by.replaced);

function laterField(held: StoredField, incoming: StoredField): StoredField {
  if (isOverwritten(incoming, held)) return held;
  return isOverwritten(held, incoming) || incoming.changedAt > held.changedAt ? incoming : held;
}

const outlasts = (field: StoredField, deletion: StoredField) =>
  !field.local && (deletion.undated ? !field.undated : field.changedAt > deletion.changedAt);

function sameFields(a: StoredRecord, b: StoredRecord): boolean {
  const names = Object.keys(a.fields);
  return (
    names.length === Object.keys(b.fields).length && names.every((name) => a.fields[name] === b.fields[name])
  );
}

/**
 * The one merge. Each field goes by its own time, and a deletion holds until an edit that is later.
 * It gives `held` itself when `incoming` adds nothing.
 */
export function mergeRecords(held: StoredRecord | undefined, incoming: StoredRecord): StoredRecord {
  if (!held || held === incoming) return incoming;
  const fields = { ...held.fields };
  for (const [name, field] of Object.entries(incoming.fields)) {
    fields[name] = Object.hasOwn(fields, name) ? laterField(fields[name], field) : field;
  }
  const { deleted, ...kept } = fields;
  if (deleted && !Object.values(kept).some((field) => outlasts(field, deleted))) {
    return deleted === held.fields.deleted ? held : createRecord(held.id, { deleted });
  }
  const merged = { ...incoming, ...held, fields: kept };
  return sameFields(merged, held) && Object.keys(merged).length === Object.keys(held).length ? held : merged;
}
