import { readTimeSig } from '@/core/music/time-signature';

import { buildCatalog } from './build-catalog';
import { bundledCatalog, bundledPatterns } from './catalog';
import { patternFactsSchema } from './facts-schema';
import { midiAddress, pedalPosition, tempoControls } from './midi';
import { patternWithId } from '../../../test/support/patterns';

describe('the bundled catalog', () => {
  it('holds 236 patterns in 26 folders, each with its own id and address', () => {
    expect(bundledCatalog.folders.map(({ number }) => number)).toEqual(
      Array.from({ length: 26 }, (_, i) => i + 1),
    );
    expect(new Set(bundledPatterns.map(({ id }) => id)).size).toBe(236);
    expect(new Set(bundledPatterns.map(({ msb, lsb, pc }) => `${msb} ${lsb} ${pc}`)).size).toBe(236);
  });

  it.each([
    ['rock--rock-1', [0, 18, 0]],
    ['blues--blues-4-6-8', [0, 1, 3]],
    ['hand-percussion-bb-mini--shuffle-funk', [0, 7, 3]],
    ['david-s-beats--shuffle-funk', [0, 24, 2]],
  ])('keeps the id %s, which saved AI rankings hold', (id, [msb, lsb, pc]) => {
    expect(patternWithId(bundledCatalog, id)).toMatchObject({ msb, lsb, pc });
  });

  it('has valid facts, with a digit for each sixteenth of the bar', () => {
    for (const pattern of bundledPatterns) {
      patternFactsSchema.parse(pattern);
      expect([0, readTimeSig(pattern.timeSig).sixteenths]).toContain(pattern.kickAccents.length);
      expect(pattern.feel === 'swing').toBe(pattern.swingUnit !== null);
    }
  });
});

it('gives a name the same id wherever it stands, and a repeated name another', () => {
  const songs = (...names) => names.map((name) => ({ name, facts: null }));
  const { patterns, folders } = buildCatalog('card', [
    { name: 'Мои', songs: songs('песня', 'другая', '???') },
    { name: 'ROCK', songs: songs('Rock 2', 'rock  1', 'Rock 1') },
    { name: 'Rock', songs: songs('Rock 1') },
  ]);
  expect(folders.map(({ id }) => id)).toEqual(['мои', 'rock', 'rock_2']);
  expect(patterns.map(({ id }) => id)).toEqual([
    'мои--песня',
    'мои--другая',
    'мои--unnamed',
    'rock--rock-2',
    'rock--rock-1',
    'rock--rock-1_2',
    'rock--rock-1_3',
  ]);
});

it('keeps the ids of songs that differ only in punctuation or in their beat, when they swap places', () => {
  const songs = [
    { name: 'Song +', facts: null },
    { name: 'Song -', facts: null },
    { name: 'Song -', facts: bundledPatterns[0] },
  ];
  const idsOf = (listed) =>
    buildCatalog('card', [{ name: 'Mine', songs: listed }]).patterns.map(({ id }) => id);
  expect(new Set(idsOf(songs)).size).toBe(3);
  expect(idsOf([...songs].reverse()).reverse()).toEqual(idsOf(songs));
});

it.each([
  ['Beat', { groove: 'eighth' }, [60, 200]],
  ['Beat', { groove: 'sixteenth' }, [60, 160]],
  ['Beat', { groove: 'sixteenth', bpmMax: 190 }, [60, 190]],
  ['Beat', { timeSig: '6/8' }, [60, 250]],
  ['Beat', { defaultBpm: 200, bpmMin: 200, bpmMax: 200 }, [120, 300]],
  ['Proud Mary- CCR', {}, [75, 135]],
])("estimates the tempo range of a card's %s with %j", (name, changes, [bpmMin, bpmMax]) => {
  const facts = { ...bundledPatterns[0], defaultBpm: 100, bpmMin: 100, bpmMax: 100, ...changes };
  const { patterns } = buildCatalog('card', [{ name: 'Mine', songs: [{ name, facts }] }]);
  expect(patterns[0]).toMatchObject({ bpmMin, bpmMax });
});

it.each([
  [1, 1, [0, 0, 0]],
  [128, 128, [0, 127, 127]],
  [129, 5, [1, 0, 4]],
])('addresses folder %i, song %i', (folderNumber, songNumber, [msb, lsb, pc]) => {
  expect(midiAddress({ folderNumber, songNumber })).toEqual({ msb, lsb, pc });
  expect(pedalPosition({ msb, lsb, pc })).toEqual({ folderNumber, songNumber });
});

it.each([
  [95, 0, 95],
  [128, 1, 0],
  [300, 2, 44],
])('sends a tempo of %i as CC106 %i and CC107 %i', (bpm, cc106, cc107) => {
  expect(tempoControls(bpm)).toEqual({ cc106, cc107 });
});
