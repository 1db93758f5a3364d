import * as fc from 'fast-check';

import { titleFromFileName, titleProblem } from './title';

test.each([
  ['Harbour Lights.mp3', 'Harbour Lights'],
  ['Mr. Blue v1.2.FLAC', 'Mr. Blue v1.2'],
  ['Symphony No.40', 'Symphony No.40'],
  ['<b>"Live"</b> & loud 👨‍👩‍👧.m4a', '<b>"Live"</b> & loud 👨‍👩‍👧'],
  ['  Two\r\nlines\u0000\u001b\u202e .wav', 'Two lines'],
  ['Cafe\u0301.aiff', 'Café'],
  ['.mp3', '.mp3'],
  ['\u0007', '♪'],
])('%j is titled %j', (fileName, title) => {
  expect(titleFromFileName(fileName)).toBe(title);
});

test('a long name is cut between characters', () => {
  expect(titleFromFileName(`${'🥁'.repeat(300)}.mp3`)).toBe(`${'🥁'.repeat(119)}…`);
  expect(titleFromFileName(`${'a'.repeat(120)}.mp3`)).toBe('a'.repeat(120));
});

test('any file name gives a valid, printable title', () => {
  const codeUnit = fc.nat(0xffff).map((code) => String.fromCharCode(code));
  const name = fc.oneof(
    ...[codeUnit, 'binary-ascii', 'grapheme'].map((unit) => fc.string({ unit, maxLength: 300, size: 'max' })),
  );
  fc.assert(
    fc.property(name, (fileName) => {
      const title = titleFromFileName(fileName);
      expect(titleProblem(title)).toBeNull();
      expect(title).not.toMatch(/[\p{Cc}\p{Cs}]/u);
    }),
    { seed: 1, numRuns: 300 },
  );
});
