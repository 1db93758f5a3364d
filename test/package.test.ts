import { cpSync, existsSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { ROOT, songFile } from './support/audio-files';
import { jsonLines, run } from './support/command-line';
import { tempFolder } from './support/phone/device';

jest.setTimeout(900_000);

function succeed(cwd: string, command: string, ...args: string[]) {
  const result = run(command, args, { cwd });
  if (result.status !== 0) throw new Error(result.stderr);
  return result.stdout;
}

function tarball() {
  const folder = tempFolder();
  const [{ filename }] = JSON.parse(
    succeed(ROOT, 'npm', 'pack', '-s', '--json', '--pack-destination', folder),
  );
  return join(folder, filename);
}

/** A repository with the files as they now stand, committed or not. */
function gitUrl() {
  const folder = tempFolder();
  const files = succeed(ROOT, 'git', 'ls-files', '-z', '--cached', '--others', '--exclude-standard').split(
    '\0',
  );
  for (const file of files.filter((name) => name && existsSync(join(ROOT, name)))) {
    cpSync(join(ROOT, file), join(folder, file));
  }
  const identity = ['-c', 'user.name=test', '-c', 'user.email=test@example.com'];
  succeed(folder, 'git', 'init');
  succeed(folder, 'git', 'add', '.');
  succeed(folder, 'git', ...identity, 'commit', '--no-verify', '-m', 'Snapshot');
  return `git+file://${folder}`;
}

test.each([
  ['a tarball', tarball],
  ['a git URL', gitUrl],
])('installed elsewhere from %s, the bin analyzes each format', (_source, locate) => {
  const project = tempFolder();
  writeFileSync(join(project, 'package.json'), '{}');
  succeed(project, 'npm', 'install', '--prefer-offline', '--no-audit', '--no-fund', locate());

  const songs = [
    ...['mp3', 'm4a', 'flac', 'wav'].map((extension) => songFile(`a.${extension}`)),
    songFile('a.aiff', {}, ['-c:a', 'pcm_s8']),
  ];
  const stdout = succeed(project, join(project, 'node_modules/.bin/beatbuddy-patterns'), '--json', ...songs);
  expect(jsonLines(stdout).map(({ bpm }) => Math.round(bpm))).toEqual(songs.map(() => 120));
});

test('the lock file names no registry', () => {
  expect(readFileSync(join(ROOT, 'package-lock.json'), 'utf8')).not.toContain('"resolved"');
});
