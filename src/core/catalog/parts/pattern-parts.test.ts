import * as fc from 'fast-check';

import { patternParts, patternStrokes } from './pattern-parts';
import { VOICE_LINES } from './types';
import { songFileBytes } from '../../../../test/support/card-song';
import { patternWithId } from '../../../../test/support/patterns';
import { songFacts } from '../card/song-facts';
import { parseSongFile } from '../card/song-file';
import { bundledCatalog, bundledPatterns } from '../catalog';
import { packParts } from './pack-parts';
import { unpackParts } from './unpack-parts';

const readParts = (options) => patternParts(songFacts('Mine', 'Song', parseSongFile(songFileBytes(options))));
const at = (note, quarters, velocity = 100) =>
  quarters.map((quarter) => ({ tick: quarter * 480, note, velocity }));
const track = (bars, ...hits) => ({ timeSig: '4/4', bars, hits: hits.flat() });
const stepsOf = ({ hits }, wanted) => hits.filter(({ voice }) => voice === wanted).map(({ step }) => step);
const everyBar = (bars, quarters) =>
  Array.from({ length: bars }, (_, bar) => quarters.map((quarter) => 4 * bar + quarter)).flat();

describe('a song read from a card', () => {
  it('has the loop of each part, with its own time signature, voices and loudness', () => {
    const verse = track(1, at(36, [0]), at(37, [1, 3], 62), at(42, [0, 2 / 3, 1, 5 / 3], 22));
    const chorus = { ...track(1, at(38, [1], 127), at(51, [0, 0.25]), at(43, [2.5])), timeSig: '3/4' };
    const [first, second] = readParts({ tracks: [verse, chorus], looseness: 15 });
    expect(first).toMatchObject({ number: 1, timeSig: '4/4', swingUnit: 'eighth', stepsPerBar: 48 });
    expect(stepsOf(first, 'closedHat')).toEqual([0, 8, 12, 20]);
    expect(first.hits).toContainEqual({ step: 36, voice: 'rim', velocity: 62 });
    expect(second).toMatchObject({ number: 2, timeSig: '3/4', stepsPerBar: 36 });
    expect(second.hits).toEqual([
      { step: 0, voice: 'ride', velocity: 102 },
      { step: 3, voice: 'ride', velocity: 102 },
      { step: 12, voice: 'snare', velocity: 127 },
      { step: 30, voice: 'lowTom', velocity: 102 },
    ]);
  });

  it.each([
    ['bars that are all alike', [], 1, [0, 24]],
    ['one stray kick in eight bars', at(36, [1.5]), 1, [0, 24]],
    ['ghost notes that come and go', at(36, [5.5, 13.5, 14.5], 20), 1, [0, 24]],
    ['a kick in every second bar', at(36, [6.5, 14.5, 22.5, 30.5]), 2, [0, 24, 48, 72, 78]],
    ['a kick in every fourth bar', at(36, [15.5, 31.5]), 4, [0, 24, 48, 72, 96, 120, 144, 168, 186]],
  ])('keeps the fewest bars that hold %s', (_, extra, bars, kicks) => {
    const [part] = readParts({ tracks: [track(8, at(36, everyBar(8, [0, 2])), extra)] });
    expect([part.bars, stepsOf(part, 'kick')]).toEqual([bars, kicks]);
  });

  it('takes a downbeat played early or at the very end as the downbeat, and a flam as one hit', () => {
    const [part] = readParts({ tracks: [track(1, at(36, [-0.03, -1]), at(42, [3.98]), at(38, [0.96, 1]))] });
    expect(['kick', 'closedHat', 'snare'].map((voice) => stepsOf(part, voice))).toEqual([[0], [0], [12]]);
  });

  it.each([
    ['Standard', ['kick', 'snare', 'closedHat', 'highHandDrum']],
    ['Drum&Bass', ['kick', 'snare', 'closedHat', 'highHandDrum']],
    ['Pop Brushes', ['kick', 'brush', 'closedHat', 'highHandDrum']],
    ['Percussion', ['handBass', 'handSlap', 'shaker', 'highHandDrum']],
    ['Rock with Bass', ['kick', 'snare', 'closedHat']],
  ])('on the kit %s plays %j', (kit, voices) => {
    const tracks = [track(1, at(36, [0]), at(38, [1]), at(42, [2]), at(62, [3]))];
    expect(readParts({ kit, tracks })[0].hits.map(({ voice }) => voice)).toEqual(voices);
  });
});

const linesOf = ({ steps, snareAt, timeAt, end }) => ({
  kick: [...steps.slice(0, snareAt)],
  snare: [...steps.slice(snareAt, timeAt)],
  time: [...steps.slice(timeAt, end)],
});

it("gives a part's firm strokes by line, each step once, and no more parts than asked for", () => {
  const verse = track(
    1,
    at(36, [0]),
    at(38, [1]),
    at(39, [1]),
    at(38, [2], 44),
    at(44, [0], 20),
    at(45, [3]),
  );
  const facts = songFacts('Mine', 'Song', parseSongFile(songFileBytes({ tracks: [verse, verse] })));
  expect(patternStrokes(facts, 1).map(linesOf)).toEqual([{ kick: [0], snare: [12], time: [0] }]);
});

it('counts a brush’s soft strokes as keeping the time', () => {
  const brushed = { loops: '1,4/4,1,,1,KuBe12u6eFn24n' };
  expect(patternStrokes(brushed, 1).map(linesOf)).toEqual([
    { kick: [0], snare: [12], time: [0, 24, 12, 18] },
  ]);
});

describe('the bundled patterns', () => {
  it('have a loop for every part, wherever the song file was measured', () => {
    const measured = bundledPatterns.filter(({ kickAccents }) => kickAccents !== '');
    expect(measured).toHaveLength(228);
    for (const pattern of measured) expect(unpackParts(pattern.loops)).toHaveLength(pattern.parts);
  });

  it('know that Ballad 2 moves from the rim to the snare', () => {
    const [verse, chorus] = patternParts(patternWithId(bundledCatalog, 'ballad-mini--ballad-2'));
    expect([stepsOf(verse, 'rim'), stepsOf(verse, 'snare'), stepsOf(chorus, 'rim')]).toEqual([
      [12, 36],
      [],
      [],
    ]);
    expect(stepsOf(chorus, 'snare')).toEqual(expect.arrayContaining([12, 36]));
  });
});

describe('a song stored without loops', () => {
  const rock = patternWithId(bundledCatalog, 'rock--rock-1');

  it('gets those of the bundled pattern of its name', () => {
    expect(patternParts({ ...rock, folder: 'ROCK', loops: null })).toEqual(patternParts(rock));
  });

  it.each([{ name: 'Mine' }, { timeSig: '3/4' }])('gets a bar from its accents when it has %j', (other) => {
    const accents = { kickAccents: '900000900000', snareAccents: '000090000000' };
    const parts = patternParts({ ...rock, ...accents, ...other, loops: null });
    expect(parts).toHaveLength(1);
    expect(stepsOf(parts[0], 'kick').slice(0, 2)).toEqual([0, 18]);
  });
});

describe('packed parts', () => {
  it('come back with every hit, on the same side of the ghost-note line', () => {
    const hit = fc.record({
      step: fc.nat(95),
      voice: fc.constantFrom(...Object.keys(VOICE_LINES)),
      velocity: fc.integer({ min: 1, max: 127 }),
    });
    const key = ({ step, voice }) => voice + step;
    const summary = (hits) => hits.map((each) => `${key(each)} ${each.velocity >= 45}`).sort();
    fc.assert(
      fc.property(fc.uniqueArray(hit, { selector: key, size: 'medium' }), (hits) => {
        const head = { number: 3, timeSig: '4/4', bars: 2, swingUnit: 'sixteenth', hatsPerQuarter: 2.5 };
        const [part] = unpackParts(packParts([{ ...head, hits }]));
        expect(part).toMatchObject(head);
        expect(summary(part.hits)).toEqual(summary(hits));
      }),
      { seed: 3 },
    );
  });

  it('give only hits within the loop, whatever the text', () => {
    fc.assert(
      fc.property(fc.stringMatching(/^[KSQ0-9a-z,~é -]*$/, { size: 'medium' }), (junk) =>
        unpackParts(`1,4/4,1,,2,K${junk}`).every(({ hits }) =>
          hits.every(({ step, voice, velocity }) => step < 48 && voice in VOICE_LINES && velocity <= 127),
        ),
      ),
      { seed: 4 },
    );
  });
});
