import * as fc from 'fast-check';

import { textBytes } from '../../../../test/support/card';
import { songFileBytes } from '../../../../test/support/card-song';
import { bundledPatterns } from '../catalog';
import { patternFactsSchema } from '../facts-schema';
import { parseCardIndex } from './card-index';
import { songFacts } from './song-facts';
import { parseSongFile } from './song-file';

const index = (text) => parseCardIndex(textBytes(text));
const factsOf = (options, folder = 'Mine', name = 'Song') =>
  songFacts(folder, name, parseSongFile(songFileBytes(options)));

describe('an index', () => {
  it('keeps commas, stops and numbers in names, and drops the MIDI id and control characters', () => {
    expect(index('AB.BBS,1. 2. Hello, Mr. B & (Co) 6/8\t17\r\nCD.BBS,2. \x1b[31mrot\nEF.BBS,3. ')).toEqual([
      { storedName: 'ab.bbs', name: '2. Hello, Mr. B & (Co) 6/8' },
      { storedName: 'cd.bbs', name: '[31mrot' },
      { storedName: 'ef.bbs', name: 'EF.BBS' },
    ]);
  });

  it.each([
    ['a lost line', 'A,1. One\nC,3. Three'],
    ['a line cut short', 'A,1. One\nB'],
    ['zeroed sectors', 'A,1. One\0\0\0\0'],
    ['a path for a stored name', '../A,1. One'],
    ['another kind of table', 'name,size\nkick,3'],
  ])('is damaged with %s', (_, text) => expect(index(text)).toBeNull());

  it('reads the same with any line ends, spacing and byte order mark', () => {
    const name = fc.stringMatching(/^[A-Za-zé0-9][A-Za-z0-9,./&'()-]{0,20}$/);
    const line = fc.tuple(
      name,
      fc.constantFrom('\n', '\r\n', '\r', ' \r\n\r\n', '\t5\n'),
      fc.constantFrom('', ' '),
    );
    fc.assert(
      fc.property(fc.array(line), fc.constantFrom('', '\ufeff'), (lines, mark) => {
        const text = lines
          .map(([song, end, gap], i) => `${gap}A${i}${gap},${gap}${i + 1}. ${gap}${song}${end}`)
          .join('');
        expect(index(mark + text)).toEqual(lines.map(([song], i) => ({ storedName: `a${i}`, name: song })));
      }),
      { seed: 5 },
    );
  });

  it('gives null or printable names for any bytes', () => {
    const junk = fc.tuple(fc.constantFrom('', 'A,1. '), fc.uint8Array({ maxLength: 400, size: 'max' }));
    fc.assert(
      fc.property(junk, ([start, bytes]) => {
        const entries = parseCardIndex(new Uint8Array([...textBytes(start), ...bytes])) ?? [];
        return entries.every(({ name }) => /^[^\x00-\x1f]{1,120}$/u.test(name));
      }),
      { seed: 6, numRuns: 2000 },
    );
  });
});

describe('a song file', () => {
  it("gives its tempo, structure and the loop's own time signature", () => {
    const song = {
      timeSig: '6/8',
      defaultBpm: 84,
      kit: 'Brushes',
      parts: 3,
      hasIntro: false,
      kickAccents: '900000000030',
      snareAccents: '000000900000',
    };
    expect(factsOf(song)).toEqual({
      ...song,
      hasOutro: true,
      groove: 'eighth',
      feel: 'straight',
      swingUnit: null,
      hatsPerQuarter: 2,
      bpmMin: 84,
      bpmMax: 84,
      role: 'groove',
      listedSongs: 0,
      loops: expect.any(String),
    });
  });

  it('gives back the meter, groove, feel and accents of every bundled pattern, played loosely', () => {
    for (const pattern of bundledPatterns.filter(({ kickAccents }) => kickAccents !== '')) {
      const { timeSig, groove, swingUnit, kickAccents, snareAccents } = pattern;
      const read = factsOf({ ...pattern, loops: null, bars: 4, looseness: 12 });
      expect({ ...read, id: pattern.id }).toMatchObject({ id: pattern.id, timeSig, groove, swingUnit });
      expect((read.kickAccents + read.snareAccents).replace(/[1-9]/g, 'x')).toBe(
        (kickAccents + snareAccents).replace(/[1-9]/g, 'x'),
      );
    }
  });

  it('takes swing from the name of a loop that is played evenly, but not from the folders above it', () => {
    expect(factsOf({ sourceName: 'up tempo swing ride' })).toMatchObject({
      feel: 'swing',
      swingUnit: 'eighth',
    });
    expect(factsOf({ sourceName: 'ride' }).feel).toBe('straight');
  });

  it('trusts the file over the bundled catalog, which adds only how the song is used', () => {
    expect(factsOf({ defaultBpm: 160, swingUnit: 'eighth' }, 'Rock', 'Rock 1')).toMatchObject({
      defaultBpm: 160,
      feel: 'swing',
      listedSongs: 159,
      bpmMin: 60,
      bpmMax: 200,
    });
  });

  it.each([
    ['Metronome', 'Metronome- 4/4', 2, 'utility'],
    ['Mine', 'The whole song', 96, 'song'],
    ['Mine', 'Blues 3- 6/8', 2, 'groove'],
  ])('in %s named %s, of %i bars, has the role %s', (folder, name, bars, role) => {
    expect(factsOf({ bars }, folder, name).role).toBe(role);
  });

  it('is refused when marked invalid, of another kind, or cut short', () => {
    const bytes = songFileBytes();
    expect(parseSongFile(bytes.map((byte, at) => (at === 12 ? 1 : byte)))).toBeNull();
    expect(parseSongFile(bytes.map((byte, at) => (at === 0 ? 0 : byte)))).toBeNull();
    for (let length = 0; length < bytes.length; length += 7)
      expect(parseSongFile(bytes.subarray(0, length))).toBeNull();
  });

  it('gives null or storable facts, whichever fields are overwritten', () => {
    const good = songFileBytes({ bars: 1 });
    const fields = [
      [32, 60],
      [368, 380],
      [612, 620],
      [3696, 3700],
      [4840, good.length - 4],
    ];
    const at = fc.oneof(
      ...fields.map(([min, max]) => fc.integer({ min, max })),
      fc.integer({ min: 4840, max: 4896 }),
    );
    const value = fc.oneof(fc.integer(), fc.integer({ min: -2, max: 40 }));
    fc.assert(
      fc.property(fc.array(fc.tuple(at, value), { minLength: 1, maxLength: 3 }), (writes) => {
        const bytes = good.slice();
        for (const [offset, number] of writes) new DataView(bytes.buffer).setInt32(offset, number, true);
        const file = parseSongFile(bytes);
        const facts = file && songFacts('Mine', 'Song', file);
        expect(patternFactsSchema.nullable().parse(JSON.parse(JSON.stringify(facts)))).toEqual(facts);
      }),
      { seed: 7, numRuns: 5000 },
    );
  });
});
