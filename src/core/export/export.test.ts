import { parse } from 'csv-parse/sync';

import { i18n } from '@/lib/i18n';

import { csvOf } from './csv';
import { fileStemOf } from './file-stem';
import { midiCommandList, midiCommands } from './midi-commands';
import { printSheetOf } from './print-sheet';

const t = i18n.getFixedT('en');
const address = { msb: 1, lsb: 18, pc: 9, folderNumber: 147, songNumber: 10, confirmed: true };

const aCue = (overrides = {}) => ({
  title: 'Opener',
  bpm: 64.8,
  timeSig: '12/8',
  status: 'found',
  name: 'Rock 10',
  folder: 'Rock',
  address,
  pedalBpm: 138,
  parts: 'Part 1 throughout',
  note: 'Capo 2',
  ...overrides,
});

const lost = aCue({ title: 'Lost', status: 'missing', address: null });
const rowsOf = (...cues) => parse(csvOf(cues, t), { columns: true });

describe('CSV', () => {
  test('has a column for each thing to set', () => {
    expect(rowsOf(aCue())).toEqual([
      {
        'No.': '1',
        Title: 'Opener',
        Pattern: 'Rock 10',
        'Folder name': 'Rock',
        Folder: '147',
        Song: '10',
        MSB: '1',
        LSB: '18',
        PC: '9',
        'Pedal tempo': '138',
        'Song BPM': '65',
        Meter: '12/8 time',
        Choice: 'Chosen',
        Warning: '',
        Parts: 'Part 1 throughout',
        Note: 'Capo 2',
      },
    ]);
  });

  test('gives no address for a lost pattern, and marks one that is in doubt', () => {
    expect(rowsOf(lost, aCue({ address: { ...address, confirmed: false } }))).toMatchObject([
      { Folder: '', Song: '', MSB: '', LSB: '', PC: '', Warning: 'Not on your pedal' },
      { LSB: '18', Warning: 'Folder number not confirmed on your pedal' },
    ]);
  });

  test('keeps commas, quotes, lines and accents', () => {
    const text = 'Été, "live"\nà deux';
    expect(rowsOf(aCue({ note: text }))).toMatchObject([{ Note: text }]);
  });

  test.each(['=1+1', '+1', '-1', '@SUM(A1)', ' =1', '\t=1', '=1+1\nsecond line'])('keeps %j text', (text) => {
    const safe = `'${text}`;
    expect(rowsOf(aCue({ title: text, name: text, folder: text, note: text }))).toMatchObject([
      { Title: safe, Pattern: safe, 'Folder name': safe, Note: safe },
    ]);
  });
});

describe('MIDI commands', () => {
  test.each([
    [1, 'MIDI: PC1.18:9@0, CC106:1@0, CC107:10@0'],
    [16, 'MIDI: PC1.18:9@15, CC106:1@15, CC107:10@15'],
  ])('OnSong, channel %i', (channel, text) => expect(midiCommands(aCue(), 'onSong', channel)).toBe(text));

  test('OpenSong has bank, program and then tempo, a message a line', () => {
    expect(midiCommands(aCue({ pedalBpm: 300 }), 'openSong', 11).split('\n')).toEqual([
      '0xBA 0x00 0x01',
      '0xBA 0x20 0x12',
      '0xCA 0x09',
      '0xBA 0x6A 0x02',
      '0xBA 0x6B 0x2C',
    ]);
  });

  test('send no tempo that is unknown, and nothing for a lost pattern', () => {
    expect(midiCommandList([aCue({ pedalBpm: null }), lost], 'onSong', 1, t)).toBe(
      '1. Opener\nMIDI: PC1.18:9@0\n\n2. Lost (Not on your pedal)\n',
    );
  });
});

test('the printed sheet holds what the player typed as text', () => {
  const text = '<img src=x onerror="go()">&amp;';
  const heading = { name: text, summary: '', language: 'en' };
  const html = printSheetOf(heading, [aCue({ title: text, name: text, folder: text, note: text })], t);
  expect(html).not.toMatch(/<img|&amp;/);
  expect(html.split('&#60;img src=x onerror=&#34;go()&#34;&#62;&#38;amp;')).toHaveLength(7);
});

test.each([
  ['Sat 3/4: "late"', 'Sat 3-4- -late-'],
  ['../../up', '-..-up'],
  ['...', 'Set'],
  ['🎸'.repeat(80), '🎸'.repeat(60)],
])('the set %j is saved as %j', (name, stem) => expect(fileStemOf(name)).toBe(stem));
