import * as fc from 'fast-check';

import { unpackCardChoice } from '@/data/pedal/stored-card';
import { titleFromFileName } from '@/data/songs/title';

import { parseBackup, serializeBackup } from './backup-file';
import storedCard from '../../../test/fixtures/card-format-1.json';
import { anAiResult, anAnalysis } from '../../../test/support/analyses';
import { backupText } from '../../../test/support/backups';

const seeded = { seed: 1, numRuns: 200 };
const backup = {
  settings: { folderNumbers: { value: { rock: 21 }, changedAt: '2026-03-01T10:00:00.000Z' } },
  card: unpackCardChoice(storedCard),
  purgedIds: ['6f1d1c1e-8a52-4c0b-9d5e-3b1f6f0c7a11'],
  analyses: [anAnalysis({ aiStatus: 'done', aiResult: anAiResult(), correction: { feel: 'swing' } })],
};
const text = serializeBackup(backup);

test('a backup reads the same with any names, a BOM, CRLF or other spacing', () => {
  const spacing = fc.constantFrom('', '\t', '    ');
  fc.assert(
    fc.property(
      fc.string({ unit: 'binary' }),
      spacing,
      fc.boolean(),
      fc.boolean(),
      (name, indent, bom, crlf) => {
        const written = {
          ...backup,
          analyses: [anAnalysis({ sourceFileName: name, title: titleFromFileName(name) })],
        };
        const spaced = `${JSON.stringify(JSON.parse(serializeBackup(written)), null, indent)}\n`;
        const saved = (bom ? '\ufeff' : '') + (crlf ? spaced.replace(/\n/g, '\r\n') : spaced);
        expect(parseBackup(saved)).toEqual({ ok: true, backup: { ...written, format: 1 } });
      },
    ),
    seeded,
  );
});

test('a file cut short anywhere is damaged', () => {
  const problems = Array.from(text, (_, length) => parseBackup(text.slice(0, length)).problem);
  expect(new Set(problems)).toEqual(new Set(['damaged']));
});

test.each([
  ['foreign', '{"app":"setlists","format":1,"analyses":[]}'],
  ['foreign', '[]'],
  ['foreign', 'ID3\u0004\u0000'],
  ['foreign', '['.repeat(200_000)],
  ['newerFormat', '{"app":"beatbuddy-patterns","format":2,"songs":{}}'],
  ['damaged', backupText([], { format: 'one' })],
  ['damaged', backupText([anAnalysis(), anAnalysis({ bpm: '120' })])],
  ['damaged', backupText([anAnalysis({ id: '../setting:sort' })])],
  [
    'damaged',
    backupText([], { settings: { folderNumbers: { ...backup.settings.folderNumbers, value: { rock: 0 } } } }),
  ],
])('%s file %#', (problem, content) => {
  expect(parseBackup(content)).toEqual({ ok: false, problem });
});

test('a file cannot bring in a setting that belongs to the device, or an unknown one', () => {
  const choice = { value: false, changedAt: '2030-01-01T00:00:00.000Z' };
  const reading = parseBackup(backupText([], { settings: { backupEnabled: choice, providerUrl: choice } }));
  expect(reading.backup.settings).toEqual({});
});

test('a garbled file gives a problem, or a backup that can be written and read again', () => {
  const patch = fc.oneof(fc.string({ maxLength: 3 }), fc.json({ maxDepth: 1 }));
  fc.assert(
    fc.property(fc.nat(text.length), fc.nat(12), patch, (at, length, inserted) => {
      const reading = parseBackup(text.slice(0, at) + inserted + text.slice(at + length));
      if (reading.ok) expect(parseBackup(serializeBackup(reading.backup))).toEqual(reading);
      else expect(['damaged', 'foreign', 'newerFormat']).toContain(reading.problem);
    }),
    { ...seeded, numRuns: 1000 },
  );
});
