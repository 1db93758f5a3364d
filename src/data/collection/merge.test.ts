import * as fc from 'fast-check';

import { mergeRecords } from './merge';
import { createRecord, isDeleted, valuesOf } from './record';

const time = fc.integer({ min: 1, max: 9 }).map((day) => `2026-03-0${day}T00:00:00.000Z`);
const field = time.map((changedAt) => ({ value: changedAt, changedAt }));
const NAMES = ['title', 'notes', 'constructor'];
const edited = fc
  .record(
    { title: field, notes: field, constructor: field },
    { requiredKeys: ['title'], noNullPrototype: true },
  )
  .map((fields) => createRecord('a', fields));
const deleted = field.map((deletion) => createRecord('a', { deleted: deletion }));
const anyRecord = fc.oneof(edited, deleted);

const holds = (arbitrary, check) => fc.assert(fc.property(arbitrary, check), { seed: 1, numRuns: 300 });
const timesOf = (record) => Object.values(record.fields).map(({ changedAt }) => changedAt);

test('each field is kept at its latest, whatever the order', () => {
  holds(fc.array(edited, { minLength: 1 }), (records) => {
    const expected = NAMES.flatMap((name) => {
      const values = records
        .filter(({ fields }) => Object.hasOwn(fields, name))
        .map(({ fields }) => fields[name].value);
      return values.length > 0 ? [[name, values.sort().at(-1)]] : [];
    });
    expect(valuesOf(records.reduce(mergeRecords))).toEqual(Object.fromEntries(expected));
  });
});

test('two devices agree, whichever merges first', () => {
  holds(fc.tuple(anyRecord, anyRecord), ([a, b]) => expect(mergeRecords(a, b)).toEqual(mergeRecords(b, a)));
});

test('a deletion holds unless an edit is later, and then the whole record is back', () => {
  holds(fc.tuple(deleted, edited), ([deletion, record]) => {
    const later = timesOf(record).some((changedAt) => changedAt > timesOf(deletion)[0]);
    expect(mergeRecords(deletion, record)).toEqual(later ? record : deletion);
  });
});

test('a merge gives the held record itself exactly when it changes nothing, and adds nothing twice', () => {
  holds(fc.tuple(anyRecord, anyRecord), ([held, incoming]) => {
    const merged = mergeRecords(held, incoming);
    expect(merged === held).toBe(JSON.stringify(merged) === JSON.stringify(held));
    expect(mergeRecords(merged, incoming)).toBe(merged);
  });
});

test('a field that describes one device brings no deleted record back', () => {
  const deletion = createRecord('a', { deleted: { value: true, changedAt: '2026-03-02T00:00:00.000Z' } });
  const failed = createRecord('a', {
    aiFailure: { value: 'busy', changedAt: '2026-03-03T00:00:00.000Z', local: true },
  });
  expect(isDeleted(mergeRecords(deletion, failed))).toBe(true);
});
