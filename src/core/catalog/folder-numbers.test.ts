import * as fc from 'fast-check';

import { bundledCatalog } from './catalog';
import { applyFolderNumbers, MAX_FOLDER_NUMBER, withFolderNumber } from './folder-numbers';
import { pedalPosition } from './midi';
import { patternWithId } from '../../../test/support/patterns';

const after = (...settings) =>
  applyFolderNumbers(
    bundledCatalog,
    settings.reduce((numbers, [id, number]) => withFolderNumber(numbers, id, number), {}),
  );
const numbersOf = ({ folders }) => Object.fromEntries(folders.map(({ id, number }) => [id, number]));

it('shifts the folders after the one that is set, and no others', () => {
  const catalog = after(['rock', 21]);
  expect(numbersOf(catalog)).toMatchObject({ 'r-b': 18, rock: 21, reggae: 22, 'test-beats': 28 });
  expect(patternWithId(catalog, 'rock--rock-3')).toMatchObject({ msb: 0, lsb: 20, pc: 2 });
  expect(after(['rock', 21], ['rock', 19])).toEqual(bundledCatalog);
});

it('crosses into the next bank at folder 129', () => {
  const catalog = after(['rock', 128]);
  expect(patternWithId(catalog, 'rock--rock-1')).toMatchObject({ msb: 0, lsb: 127 });
  expect(patternWithId(catalog, 'reggae--reggae-1-backbeat')).toMatchObject({ msb: 1, lsb: 0, pc: 0 });
});

it('keeps a number that was read off the pedal when an earlier folder is set', () => {
  expect(numbersOf(after(['rock', 21], ['funk', 8]))).toMatchObject({ funk: 8, 'r-b': 19, rock: 21 });
});

it('describes a folder that was removed, or moved to either end', () => {
  expect(numbersOf(after(['blues', 1]))).toMatchObject({ blues: 1, rock: 18, 'ballad-mini': 26 });
  expect(numbersOf(after(['rock', 1], ['ballad-mini', 2]))).toMatchObject({ rock: 1, 'r-b': 19, reggae: 20 });
  expect(numbersOf(after(['blues', 26], ['brazilian', 2]))).toMatchObject({
    blues: 26,
    rock: 18,
    'test-beats': 25,
  });
});

it('refuses a number that no pedal shows', () => {
  for (const number of [0, 1.5, NaN, MAX_FOLDER_NUMBER + 1])
    expect(() => withFolderNumber({}, 'rock', number)).toThrow();
});

it('keeps folders apart even when stored numbers clash or name no folder', () => {
  const numbers = Object.values(numbersOf(applyFolderNumbers(bundledCatalog, { pop: 5, rock: 5, gone: 1 })));
  expect(new Set(numbers).size).toBe(26);
});

it('never gives two patterns one address, and always shows the number just set', () => {
  const setting = fc.tuple(
    fc.constantFrom(...bundledCatalog.folders.map(({ id }) => id)),
    fc.oneof(fc.integer({ min: 1, max: 30 }), fc.integer({ min: 1, max: MAX_FOLDER_NUMBER })),
  );
  fc.assert(
    fc.property(fc.array(setting, { minLength: 1, maxLength: 12 }), (settings) => {
      const catalog = after(...settings);
      const numbers = numbersOf(catalog);
      const [id, number] = settings.at(-1);
      expect(numbers[id]).toBe(number);
      expect(new Set(catalog.patterns.map(({ msb, lsb, pc }) => `${msb} ${lsb} ${pc}`)).size).toBe(236);
      expect(
        catalog.patterns.every((p) => p.msb < 128 && pedalPosition(p).folderNumber === numbers[p.folderId]),
      ).toBe(true);
    }),
    { seed: 4, numRuns: 300 },
  );
});
