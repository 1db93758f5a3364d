import * as fc from 'fast-check';

import { cardFromFormat1 } from '@/data/pedal/stored-card';
import { titleFromFileName } from '@/data/songs/title';

import { parseBackup, serializeBackup } from './backup-file';
import storedCard from '../../../test/fixtures/card-format-1.json';
import { backupText, recordOf } from '../../../test/support/records';
import { anAiResult, aSong } from '../../../test/support/songs';

const seeded = { seed: 1, numRuns: 200 };
const updatedAt = '2026-03-01T10:00:00.000Z';
const numbers = (value) => [recordOf({ id: 'folderNumbers', updatedAt, value })];
const backupWith = (song) => ({
  collections: new Map([
    [
      'songs',
      [recordOf(song), recordOf({ id: '6f1d1c1e-8a52-4c0b-9d5e-3b1f6f0c7a11', updatedAt, deleted: true })],
    ],
    ['settings', numbers({ rock: 21 })],
    ['card', [cardFromFormat1(storedCard)]],
  ]),
  unknownKeys: {},
});
const text = serializeBackup(backupWith(aSong({ aiResult: anAiResult(), correction: { feel: 'swing' } })));

test('a backup reads the same with any names, a BOM, CRLF or other spacing', () => {
  const spacing = fc.constantFrom('', '\t', '    ');
  fc.assert(
    fc.property(
      fc.string({ unit: 'binary' }),
      spacing,
      fc.boolean(),
      fc.boolean(),
      (name, indent, bom, crlf) => {
        const written = backupWith(aSong({ fileName: name, title: titleFromFileName(name) }));
        const spaced = `${JSON.stringify(JSON.parse(serializeBackup(written)), null, indent)}\n`;
        const saved = (bom ? '\ufeff' : '') + (crlf ? spaced.replace(/\n/g, '\r\n') : spaced);
        expect(parseBackup(saved)).toEqual({ ok: true, format: 2, backup: written });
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
  ['newerFormat', '{"app":"beatbuddy-patterns","format":3,"songs":{}}'],
  ['damaged', backupText([], { format: 'one' })],
  ['damaged', backupText([aSong(), aSong({ bpm: '120' })])],
  ['damaged', backupText([aSong({ id: '../setting:sort' })])],
  ['damaged', backupText([], { collections: { settings: numbers({ rock: 0 }) } })],
])('%s file %#', (problem, content) => {
  expect(parseBackup(content)).toEqual({ ok: false, problem });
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
