import { resolve } from 'node:path';
import { parseArgs } from 'node:util';

import { analyzeFiles } from './analyze-files';
import { loadCatalog } from './load-catalog';
import { printable } from './printable';

const USAGE = `Usage: beatbuddy-patterns [--json] [--card DIR] FILE...

Finds each song's tempo, meter, groove and feel, and ranks the BeatBuddy 2's patterns for it.
Reads the first 8 minutes of MP3, M4A, AAC, WAV, AIFF and FLAC files.

  --json      Print one line of JSON a file, with the whole ranking
  --card DIR  Rank the songs of a pedal's SD card (or its SONGS folder), at that card's addresses
  -h, --help  Show this text

Exit code: 0 when every file was analyzed, 1 when one was not, 2 for a wrong command or card.`;

// `npm run` moves to the package's folder, and keeps the user's in INIT_CWD.
const userFolder = (process.env.npm_lifecycle_event === 'analyze' && process.env.INIT_CWD) || '.';
const locate = (path: string) => resolve(userFolder, path);

async function main(): Promise<number> {
  const { values, positionals: files } = parseArgs({
    allowPositionals: true,
    options: { json: { type: 'boolean' }, card: { type: 'string' }, help: { type: 'boolean', short: 'h' } },
  });
  if (values.help) {
    console.log(USAGE);
    return 0;
  }
  if (files.length === 0) {
    console.error(USAGE);
    return 2;
  }
  const catalog = await loadCatalog(values.card === undefined ? null : locate(values.card));
  return (await analyzeFiles(files, { catalog, locate, asJson: values.json === true })) ? 0 : 1;
}

// A reader such as `head` may close the pipe early.
process.stdout.on('error', (error: NodeJS.ErrnoException) => {
  if (error.code !== 'EPIPE') throw error;
  process.exit();
});

main().then(
  (exitCode) => (process.exitCode = exitCode),
  (error: Error) => {
    console.error(`beatbuddy-patterns: ${printable(error.message)}`);
    process.exitCode = 2;
  },
);
