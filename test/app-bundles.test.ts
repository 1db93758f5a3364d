import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { ROOT } from './support/audio-files';
import { run } from './support/command-line';
import { tempFolder } from './support/phone/device';
import licences from '../src/features/about/licences.json';

const output = tempFolder();

beforeAll(() => {
  const env = { ...process.env, NODE_ENV: 'production', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
  // Hermes's compiler for Linux is built for x64 only.
  const bytecode = process.platform === 'linux' && process.arch !== 'x64' ? ['--no-bytecode'] : [];
  const args = ['expo', 'export', '--platform', 'all', '--source-maps', '--output-dir', output, ...bytecode];
  const { status, stdout, stderr } = run('npx', args, { cwd: ROOT, env });
  if (status !== 0) throw new Error(stdout + stderr);
}, 900_000);

function sourcesOf(platform: string): string[] {
  const folder = join(output, '_expo/static/js', platform);
  const maps = readdirSync(folder).filter((name) => name.endsWith('.map'));
  return maps.flatMap((name) => JSON.parse(readFileSync(join(folder, name), 'utf8')).sources);
}

const packagesIn = (platform) => [
  ...new Set(
    sourcesOf(platform).flatMap(
      (path) => /(node_modules\/(@[^/]+\/)?[^/]+\/)+/.exec(path)?.[0].slice(0, -1) ?? [],
    ),
  ),
];

const { packages } = JSON.parse(readFileSync(join(ROOT, 'package-lock.json'), 'utf8'));

/** Their wrappers are MIT, but the code inside or behind them is GPL or LGPL. */
const NODE_ONLY = /audio-decode$|@audio\/decode(-mp3|-mp4)?$|mpg123/;

describe.each([
  ['ios', 'audio-decoder.native.ts'],
  ['android', 'audio-decoder.native.ts'],
  ['web', 'audio-decoder.web.ts'],
])('the %s bundle', (platform, backEnd) => {
  test('holds its own decoder and no other', () => {
    const decoders = sourcesOf(platform).filter((path) => path.includes('core/audio/audio-decoder'));
    expect(decoders).toEqual([expect.stringContaining(backEnd)]);
  });

  test('has the licence of each package in it', () => {
    const licensed = licences.flatMap(({ names }) => names);
    const names = packagesIn(platform).map((folder) => folder.replace(/.*node_modules\//, ''));
    expect(names.filter((name) => !licensed.includes(name))).toEqual([]);
  });

  test('holds no GPL package', () => {
    const bundled = packagesIn(platform);
    expect(bundled).toContain('node_modules/expo-router');
    expect(packages['node_modules/@audio/decode-aac'].license).toMatch(/GPL/);
    expect(
      bundled.filter((folder) => /GPL/.test(packages[folder].license) || NODE_ONLY.test(folder)),
    ).toEqual([]);
  });
});
