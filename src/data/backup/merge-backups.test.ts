import * as fc from 'fast-check';

import { addsTo, mergeBackups } from './merge-backups';
import { anAnalysis } from '../../../test/support/analyses';

const time = fc.integer({ min: 1, max: 9 }).map((day) => `2026-03-0${day}T00:00:00.000Z`);
const id = fc.constantFrom('a', 'b', 'c', 'd', 'e');
const song = fc
  .record({ id, updatedAt: time })
  .map((fields) => anAnalysis({ ...fields, title: fields.updatedAt }));
const choice = time.map((changedAt) => ({ value: changedAt, changedAt }));
const settings = fc.record({ aiModel: choice, language: choice }, { requiredKeys: [] });
const analyses = fc.uniqueArray(song, { selector: (analysis) => analysis.id });

const withoutPurges = fc.record({ settings, analyses, purgedIds: fc.constant([]) });
const anyBackup = fc.record({ settings, analyses, purgedIds: fc.uniqueArray(id) }).map((backup) => ({
  ...backup,
  purgedIds: backup.purgedIds.filter((purged) => !backup.analyses.some((analysis) => analysis.id === purged)),
}));

const holds = (arbitrary, check) => fc.assert(fc.property(arbitrary, check), { seed: 1, numRuns: 300 });
const idsOf = (backup) => backup.analyses.map((analysis) => analysis.id).sort();
const latest = (times) => times.filter(Boolean).sort().at(-1);

test('every song is kept once, in its newest copy, and so is every setting', () => {
  holds(fc.array(withoutPurges), (backups) => {
    const merged = mergeBackups(backups);
    const copies = backups.flatMap((backup) => backup.analyses);
    expect(idsOf(merged)).toEqual([...new Set(backups.flatMap(idsOf))].sort());
    for (const kept of merged.analyses) {
      expect(kept.title).toBe(latest(copies.map((copy) => copy.id === kept.id && copy.updatedAt)));
    }
    for (const name of ['aiModel', 'language']) {
      expect(merged.settings[name]?.value).toBe(
        latest(backups.map((backup) => backup.settings[name]?.value)),
      );
    }
  });
});

test('the last backup decides: its songs are in, its purged ones out, and no other song is lost', () => {
  holds(fc.tuple(anyBackup, anyBackup), ([earlier, last]) => {
    const merged = mergeBackups([earlier, last]);
    const expected = new Set([
      ...idsOf(earlier).filter((held) => !last.purgedIds.includes(held)),
      ...idsOf(last),
    ]);
    expect(idsOf(merged)).toEqual([...expected].sort());
    expect(merged.purgedIds.filter((purged) => expected.has(purged))).toEqual([]);
  });
});

test('a merge adds something exactly when it changes something, and never twice', () => {
  holds(fc.tuple(anyBackup, anyBackup), ([held, device]) => {
    const merged = mergeBackups([held, device]);
    const content = ({ settings: { aiModel, language }, ...rest }) => [
      aiModel,
      language,
      rest.analyses,
      rest.purgedIds,
    ];
    expect(addsTo(held, merged)).toBe(JSON.stringify(content(held)) !== JSON.stringify(content(merged)));
    expect(addsTo(merged, mergeBackups([merged, device]))).toBe(false);
  });
});
