import { copyFileSync, mkdirSync, readdirSync, readFileSync, symlinkSync } from 'node:fs';
import { dirname, join, relative } from 'node:path';

import { parse } from 'csv-parse/sync';

import { rawFile, songFile } from '../test/support/audio-files';
import { jsonLines, runCli } from '../test/support/command-line';
import { tempFolder } from '../test/support/phone/device';

const song = (bpm = 120, name = 'Song.mp3') => songFile(name, { bpm });
const text = () => rawFile('notes', 'Set list');

function folderOf(files: Record<string, string>) {
  const folder = tempFolder();
  for (const [name, path] of Object.entries(files)) {
    mkdirSync(dirname(join(folder, name)), { recursive: true });
    copyFileSync(path, join(folder, name));
  }
  return folder;
}

test('a folder gives its songs in the order of their names, and passes over all else', () => {
  const folder = folderOf({
    ...{
      '10 Last.MP3': song(),
      '2 Second.mp3': song(),
      'Encores/Song No.2': song(),
      'Odd.ogg': song(120, 'a.ogg'),
    },
    ...{ 'cover.jpg': text(), README: text(), '._2 Second.mp3': text(), 'Old - preview.wav': song() },
  });
  symlinkSync(folder, join(folder, 'Encores/ring'));
  const { status, stdout } = runCli(['--json', folder]);
  expect(jsonLines(stdout).map(({ file, error }) => [relative(folder, file), error])).toEqual([
    ['2 Second.mp3', undefined],
    ['10 Last.MP3', undefined],
    ['Encores/Song No.2', undefined],
    ['Odd.ogg', expect.stringContaining('Unsupported format')],
  ]);
  expect(status).toBe(1);
});

test('--csv gives a row a song, with what --json ranks first, and titles stay text', () => {
  const folder = folderOf({ '=1+1, "live".mp3': song(96), 'Bad.mp3': text(), 'Träume.mp3': song(120) });
  const { status, stdout, stderr } = runCli(['--csv', folder]);
  const firsts = jsonLines(runCli(['--json', folder]).stdout).flatMap(({ ranking }) => ranking?.[0] ?? []);
  expect(parse(stdout, { columns: true, cast: true })).toMatchObject(
    [`'=1+1, "live"`, 'Träume'].map((title, index) => {
      const { name, msb, lsb, pc, pedalBpm } = firsts[index];
      return { Title: title, Pattern: name, MSB: msb, LSB: lsb, PC: pc, 'Pedal tempo': pedalBpm };
    }),
  );
  expect([status, stderr]).toEqual([1, expect.stringMatching(/Bad\.mp3: Unsupported or unreadable/)]);
});

test('--json gives the bar lines, and each section with its drums', () => {
  const [{ barStarts, sections, ranking }] = jsonLines(runCli(['--json', song()]).stdout);
  expect(barStarts.length).toBeGreaterThan(12);
  barStarts.slice(1).forEach((time, bar) => expect(time - barStarts[bar]).toBeCloseTo(2, 1));
  const { fromSec, toSec, drums } = sections.find((section) => section.drums);
  expect(toSec - fromSec).toBeGreaterThan(20);
  expect(drums.snare.slice(0, 16).flatMap((chance, step) => (chance > 0.5 ? step : []))).toEqual([4, 12]);
  expect(ranking[0].parts).toHaveLength(sections.length);
});

test('--preview writes a stereo WAV for each song under a safe name, and overwrites nothing', () => {
  const taken = song(96, 'a.wav');
  const folder = folderOf({
    'a/Song.mp3': song(96),
    'b/Song.mp3': song(),
    '-x: y?.mp3': song(),
    'Song - preview.wav': taken,
  });
  const { status, stdout } = runCli(['--json', '--preview', folder, folder]);
  const previews = jsonLines(stdout).map(({ preview }) => relative(folder, preview));
  expect([status, previews]).toEqual([
    0,
    ['_x_ y_ - preview.wav', 'Song - preview 2.wav', 'Song - preview 3.wav'],
  ]);
  expect(readdirSync(folder)).toHaveLength(7);
  expect(readFileSync(join(folder, 'Song - preview.wav')).equals(readFileSync(taken))).toBe(true);
  for (const name of previews) {
    const wav = readFileSync(join(folder, name));
    const [channels, bytesPerSecond] = [wav.readUInt16LE(22), wav.readUInt32LE(28)];
    expect([channels, wav.length / bytesPerSecond > 10]).toEqual([2, true]);
  }
});
