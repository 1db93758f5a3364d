import { spawnSync, type SpawnSyncOptions } from 'node:child_process';

import { rawFile } from './audio-files';
import { bundle } from './bundle';

let program: string;

export function run(command: string, args: string[], options: SpawnSyncOptions = {}) {
  const { status, stdout, stderr } = spawnSync(command, args, {
    maxBuffer: 1e8,
    ...options,
    encoding: 'utf8',
  });
  return { status, stdout, stderr };
}

/** Runs the command line as the source now stands. */
export function runCli(args: string[], nodeArgs: string[] = []) {
  program ??= rawFile(
    'cli.mjs',
    bundle('cli/main.ts', { platform: 'node', format: 'esm', packages: 'external' }),
  );
  return run(process.execPath, [...nodeArgs, program, ...args]);
}

export const jsonLines = (stdout: string) =>
  stdout
    .trimEnd()
    .split('\n')
    .map((line) => JSON.parse(line));

const REPORT_USAGE =
  'data:text/javascript,process.on("exit",()=>console.error(JSON.stringify(process.resourceUsage())))';

/** One file's result, with the peak memory and processor time of the whole process. */
export function measureCli(file: string) {
  const { stdout, stderr } = runCli(['--json', file], ['--import', REPORT_USAGE]);
  const { maxRSS, userCPUTime, systemCPUTime } = JSON.parse(stderr);
  return { ...JSON.parse(stdout), peakMb: maxRSS / 1024, cpuSec: (userCPUTime + systemCPUTime) / 1e6 };
}
