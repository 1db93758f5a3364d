import { copyFileSync, truncateSync } from 'node:fs';
import { basename, dirname, join } from 'node:path';

import { bundledCatalog } from '@/core/catalog/catalog';

import { ffmpegFile, rawFile, ROOT, songFile } from '../test/support/audio-files';
import { ruinedFile } from '../test/support/broken-files';
import { cardOfSize, writeCard } from '../test/support/card';
import { jsonLines, run, runCli } from '../test/support/command-line';
import { tempFolder } from '../test/support/phone/device';

const song = () => songFile('Song.mp3');

function copyAs(name: string) {
  const path = join(tempFolder(), name);
  copyFileSync(song(), path);
  return path;
}

test('--json gives the rhythm and the whole ranking, in the stated shape', () => {
  const { status, stdout, stderr } = runCli(['--json', song()]);
  expect([status, stderr]).toEqual([0, '']);
  const [line] = jsonLines(stdout);
  expect(Object.keys(line).join()).toBe(
    'file,durationSec,bpm,bpmConfidence,meter,timeSig,groove,feel,swingRatio,analysisMs,ranking,strength,cardVersions,barStarts,sections',
  );
  expect(line).toMatchObject({
    ...{ file: song(), durationSec: expect.closeTo(30, 0), bpm: expect.closeTo(120, 0) },
    ...{ meter: 'binary', timeSig: '4/4', groove: 'eighth', feel: 'straight' },
  });
  expect(line.analysisMs).toBeGreaterThan(0);
  expect(line.ranking).toHaveLength(bundledCatalog.patterns.length);
  const [top] = line.ranking;
  expect(Object.keys(top).join()).toBe('patternId,name,folder,score,reasons,msb,lsb,pc,pedalBpm,speed,parts');
  const { name, folder, msb, lsb, pc } = bundledCatalog.patterns.find(({ id }) => id === top.patternId);
  expect(top).toMatchObject({ name, folder, msb, lsb, pc, pedalBpm: 120 });
  expect(stdout).not.toContain('reasons.');
});

test('the summary gives the rhythm and ten patterns with their addresses', () => {
  const { status, stdout } = runCli([song()]);
  expect(status).toBe(0);
  expect(stdout).toMatch(/Song\.mp3 \(0:30\)\n {2}Tempo +1(19\.9|20\.[01]) BPM/);
  expect(stdout).toMatch(/Advice +(Close match|Usable match|Only the nearest)\./);
  expect(stdout.match(/\d+ · \d+ · \d+$/gm)).toHaveLength(10);
});

test('each bad file gets its own message, and the batch goes on in order', () => {
  const huge = copyAs('huge.mp3');
  truncateSync(huge, 4e9 + 1);
  const cases = [
    [rawFile('notes.mp3', 'Set list'), /^Unsupported or unreadable file$/],
    [songFile('song.ogg'), /^Unsupported format/],
    [songFile('short.flac', { seconds: 9 }), /too short/],
    [ffmpegFile('silence.wav', ['-f', 'lavfi', '-i', 'anullsrc', '-t', '12']), /silent/],
    [ffmpegFile('noise.wav', ['-f', 'lavfi', '-i', 'anoisesrc=d=30:seed=1']), /pulse/],
    [copyAs('bought.m4p'), /copy-protected/],
    [huge, /too large.*4 GB/],
    ['missing.mp3', /No such file/],
    [tempFolder(), /No songs in this folder/],
    ['/dev/null', /Not a file/],
    [ruinedFile(), /damaged/],
  ];
  const { status, stdout } = runCli(['--json', ...cases.map(([file]) => file), song()]);
  expect(status).toBe(1);
  expect(jsonLines(stdout)).toEqual([
    ...cases.map(([file, error]) => ({ file, error: expect.stringMatching(error) })),
    expect.objectContaining({ file: song(), meter: 'binary' }),
  ]);
});

test('control characters in a name never reach the terminal', () => {
  const file = copyAs('🥁 \x1b[2J\x9b\u202e"x"\n.mp3');
  const [summary, json] = [runCli([file, `${file}.gone`]), runCli(['--json', file])];
  expect(summary.stdout).toContain('🥁 \\u001b[2J');
  expect(summary.stdout + summary.stderr + json.stdout).not.toMatch(/[\x1b\x9b\u202e]/);
  expect(jsonLines(json.stdout)[0].file).toBe(file);
});

test("--card ranks that card's songs at its addresses", () => {
  const card = tempFolder();
  writeCard(cardOfSize(267), card);
  const [{ ranking }] = jsonLines(runCli(['--json', '--card', card, song()]).stdout);
  expect(ranking).toHaveLength(267);
  expect(ranking.find(({ name }) => name === 'Rock 1')).toMatchObject({ msb: 0, lsb: 20, pc: 0 });
});

test.each([
  ['no file', () => [], /Usage/],
  ['an unknown option', () => ['--fast', song()], /Unknown option '--fast'/],
  ['two formats', () => ['--json', '--csv', song()], /not both/],
  ['a preview folder that is a file', () => ['--preview', song(), song()], /already exists/],
  ['a folder that is no card', () => ['--card', tempFolder(), song()], /not a BeatBuddy card/],
  ['a card that is not there', () => ['--card', 'missing', song()], /could not be read/],
])('%s is a wrong command', (_case, args, message) => {
  expect(runCli(args())).toEqual({ status: 2, stdout: '', stderr: expect.stringMatching(message) });
});

test('--help explains the options', () => {
  expect(runCli(['--help'])).toEqual({
    status: 0,
    stdout: expect.stringContaining('--card DIR'),
    stderr: '',
  });
});

test('npm run analyze finds a file from where it was run', () => {
  const args = ['--prefix', ROOT, 'run', '-s', 'analyze', '--', '--json', basename(song())];
  const { stdout } = run('npm', args, { cwd: dirname(song()) });
  expect(jsonLines(stdout)).toMatchObject([{ file: 'Song.mp3', bpm: expect.closeTo(120, 0) }]);
});
