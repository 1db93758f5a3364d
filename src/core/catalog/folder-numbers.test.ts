import * as fc from 'fast-check';

import { buildCatalog } from './build-catalog';
import { bundledCatalog } from './catalog';
import { applyFolderNumbers, folderNumbersSchema, MAX_FOLDER_NUMBER, placeFolders } from './folder-numbers';
import { nextFolderQuestion, withAllConfirmed, withFolderNumber } from './folder-questions';
import { pedalPosition } from './midi';
import { patternWithId } from '../../../test/support/patterns';

const IDS = bundledCatalog.folders.map(({ id }) => id);

const answered = (...answers) =>
  answers.reduce((numbers, [id, number]) => withFolderNumber(bundledCatalog, numbers, id, number), {});
const after = (...answers) => applyFolderNumbers(bundledCatalog, answered(...answers));
const placesOf = (numbers, catalog = bundledCatalog) =>
  Object.fromEntries(
    placeFolders(catalog, numbers).map(({ folder, number, certainty }) => [folder.id, [number, certainty]]),
  );
const questionAfter = (numbers) => nextFolderQuestion(placeFolders(bundledCatalog, numbers));

/** Answers truthfully for a pedal that has these folders, and checks every address on the way. */
function answerAll(pedal, numbers = {}) {
  const numberOf = ({ folder }) => pedal.indexOf(folder.id) + 1 || null;
  for (let questions = 0; questions <= IDS.length + 1; questions++) {
    const { patterns } = applyFolderNumbers(bundledCatalog, numbers);
    const sure = patterns.filter(({ addressCertainty }) => addressCertainty === 'sure');
    expect(sure.map((pattern) => pedal[pedalPosition(pattern).folderNumber - 1])).toEqual(
      sure.map(({ folderId }) => folderId),
    );
    const question = questionAfter(numbers);
    if (question === null) {
      expect(sure).toHaveLength(
        bundledCatalog.patterns.filter(({ folderId }) => pedal.includes(folderId)).length,
      );
      return questions;
    }
    const asked =
      question.place ??
      question.places.find((place) => place.number === null || place.number !== numberOf(place));
    numbers = asked
      ? withFolderNumber(bundledCatalog, numbers, asked.folder.id, numberOf(asked))
      : withAllConfirmed(bundledCatalog, numbers);
  }
  throw new Error('The questions do not end');
}

const without = (id) => IDS.filter((other) => other !== id);

const change = fc.tuple(fc.constantFrom('add', 'remove', 'move'), fc.nat(99), fc.nat(99));
const changed = fc.array(change, { maxLength: 8 }).map((changes) => {
  const pedal = [...IDS];
  for (const [kind, from, to] of changes) {
    const [folder] = kind === 'add' ? ['own'] : pedal.splice(from % pedal.length, 1);
    if (kind !== 'remove') pedal.splice(to % (pedal.length + 1), 0, folder);
  }
  return pedal;
});

describe('the folder questions', () => {
  it.each([
    ['is untouched', IDS, 2],
    ['has three folders added at the front', ['a', 'b', 'c', ...IDS], 2],
    ['has folders added at the end', [...IDS, 'a', 'b'], 2],
    ['has a folder added before Jazz', IDS.flatMap((id) => (id === 'jazz' ? ['a', id] : id)), 4],
    ['lost R&B', without('r-b'), 3],
    ['lost its first folder', without('ballad-mini'), 4],
    ['lost Rock', without('rock'), 2],
    ['has Rock first', ['rock', ...without('rock')], 3],
    ['has Jazz last', [...without('jazz'), 'jazz'], 5],
  ])('settle a pedal that %s', (_, pedal, questions) => expect(answerAll(pedal)).toBe(questions));

  it('end whatever was added, removed or moved, with no wrong address sure and one question a break in the order', () => {
    fc.assert(
      fc.property(fc.oneof(changed, fc.shuffledSubarray(IDS, { minLength: 1 })), (pedal) => {
        const kept = IDS.filter((id) => pedal.includes(id));
        const breaks = kept.filter((id, index) => pedal.indexOf(id) !== pedal.indexOf(kept[index - 1]) + 1);
        // Besides: Rock, the folder that it displaced, the first folder, and the closing "All match".
        expect(answerAll(pedal)).toBeLessThanOrEqual(IDS.length - kept.length + breaks.length + 4);
      }),
      { seed: 4, numRuns: 100 },
    );
  });

  it('do the same when a settled pedal changes, once the player has corrected one folder', () => {
    fc.assert(
      fc.property(changed, changed, (before, now) => {
        const settled = Object.fromEntries(IDS.map((id) => [id, before.indexOf(id) + 1 || null]));
        const pedal = now.filter((id) => before.includes(id));
        const moved = IDS.find((id) => pedal.indexOf(id) !== before.indexOf(id));
        fc.pre(moved !== undefined);
        answerAll(pedal, withFolderNumber(bundledCatalog, settled, moved, pedal.indexOf(moved) + 1 || null));
      }),
      { seed: 5, numRuns: 30 },
    );
  });
});

it('moves the folders before Rock along with it, and marks them until they are confirmed', () => {
  const catalog = after(['rock', 22]);
  expect(patternWithId(catalog, 'rock--rock-3')).toMatchObject({ lsb: 21, pc: 2, addressCertainty: 'sure' });
  expect(catalog.patterns.find(({ name }) => name.startsWith('Pop 10'))).toMatchObject({
    lsb: 18,
    addressCertainty: 'unconfirmed',
  });
  expect(questionAfter({ rock: 22 }).places).toHaveLength(25);
});

it('gives no number to the folder that Rock displaced, and asks for it', () => {
  expect(placesOf({ rock: 18 })).toMatchObject({ 'r-b': [null, 'unknown'], reggae: [19, 'unconfirmed'] });
  expect(patternWithId(after(['rock', 18]), 'r-b--r-b-1').addressCertainty).toBe('unknown');
  expect(questionAfter({ rock: 18 })).toMatchObject({
    kind: 'displaced',
    place: { folder: { name: 'R&B' }, displaced: { from: 18, by: { name: 'Rock' } } },
  });
  expect(questionAfter(withAllConfirmed(bundledCatalog, { rock: 18 })).place.folder.name).toBe('R&B');
});

it('drops the patterns of a folder that is not on the pedal, but never all of them', () => {
  expect(after(['r-b', null]).patterns).toHaveLength(226);
  expect(after(...IDS.map((id) => [id, null])).patterns).toHaveLength(236);
});

it('doubts the other folders again when a settled one gets another number', () => {
  const settled = withAllConfirmed(bundledCatalog, { rock: 22, world: null });
  expect(withFolderNumber(bundledCatalog, settled, 'rock', 22)).toBe(settled);
  expect(placesOf(withFolderNumber(bundledCatalog, settled, 'rock', 23))).toMatchObject({
    pop: [20, 'unconfirmed'],
    rock: [23, 'sure'],
    world: [null, 'absent'],
  });
  expect(placesOf(withFolderNumber(bundledCatalog, settled, 'techno', 30))).toMatchObject({
    pop: [19, 'unconfirmed'],
    rock: [22, 'unconfirmed'],
    'voice-beatbox': [31, 'unconfirmed'],
  });
});

it("trusts a card's own numbers until one of them is changed", () => {
  const songs = [{ name: 'Song', facts: null }];
  const card = buildCatalog(
    'card',
    ['Mine', 'Rock', 'Pop'].map((name) => ({ name, songs })),
  );
  expect(nextFolderQuestion(placeFolders(card, withFolderNumber(card, {}, 'rock', 2)))).toBeNull();
  expect(placesOf({ rock: 5 }, card)).toEqual({
    mine: [1, 'unconfirmed'],
    rock: [5, 'sure'],
    pop: [6, 'unconfirmed'],
  });
});

it('crosses into the next bank at folder 129', () => {
  const catalog = after(['rock', 128]);
  expect(patternWithId(catalog, 'rock--rock-1')).toMatchObject({ msb: 0, lsb: 127 });
  expect(patternWithId(catalog, 'reggae--reggae-1-backbeat')).toMatchObject({ msb: 1, lsb: 0, pc: 0 });
});

it('refuses a number that no pedal shows', () => {
  for (const number of [0, 1.5, NaN, MAX_FOLDER_NUMBER + 1])
    expect(() => answered(['rock', number])).toThrow();
});

it('never shows two folders at one number, and can store them all, whatever numbers were stored', () => {
  const number = fc.oneof(
    fc.integer({ min: 1, max: 30 }),
    fc.constantFrom(null, MAX_FOLDER_NUMBER, { was: 5 }),
  );
  fc.assert(
    fc.property(fc.dictionary(fc.constantFrom(...IDS, 'gone'), number), (numbers) => {
      const shown = placeFolders(bundledCatalog, numbers).flatMap((place) => place.number ?? []);
      expect(new Set(shown).size).toBe(shown.length);
      expect(folderNumbersSchema.safeParse(withAllConfirmed(bundledCatalog, numbers)).success).toBe(true);
    }),
    { seed: 4, numRuns: 300 },
  );
});
