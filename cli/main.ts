import { mkdir } from 'node:fs/promises';
import { resolve } from 'node:path';
import { parseArgs } from 'node:util';

import { analyzeFiles } from './analyze-files';
import { listFiles } from './list-files';
import { loadCatalog } from './load-catalog';
import { csvOutput, jsonOutput, summaryOutput } from './outputs';
import { printable } from './printable';

const USAGE = `Usage: beatbuddy-patterns [--json | --csv] [--card DIR] [--preview DIR] FILE_OR_FOLDER...

Finds each song's tempo, meter, groove and feel, and ranks the BeatBuddy 2's patterns for it.
Reads the first 8 minutes of MP3, M4A, AAC, WAV, AIFF and FLAC files. A folder gives all the songs under it.

  --json         Print one line of JSON a file, with its bars, its sections and the whole ranking
  --csv          Print a table with a row a song: its pattern, address and pedal tempo
  --card DIR     Rank the songs of a pedal's SD card (or its SONGS folder), at that card's addresses
  --preview DIR  Write a WAV for each song, with the song on the left and the first pattern on the right
  -h, --help     Show this text

Exit code: 0 when every file was analyzed, 1 when one was not or got no preview, 2 for a wrong command or card.`;

// `npm run` moves to the package's folder, and keeps the user's in INIT_CWD.
const userFolder = (process.env.npm_lifecycle_event === 'analyze' && process.env.INIT_CWD) || '.';
const locate = (path: string) => resolve(userFolder, path);

async function main(): Promise<number> {
  const { values, positionals: files } = parseArgs({
    allowPositionals: true,
    options: {
      json: { type: 'boolean' },
      csv: { type: 'boolean' },
      card: { type: 'string' },
      preview: { type: 'string' },
      help: { type: 'boolean', short: 'h' },
    },
  });
  if (values.help) {
    console.log(USAGE);
    return 0;
  }
  if (files.length === 0) {
    console.error(USAGE);
    return 2;
  }
  if (values.json && values.csv) throw new Error('Give --json or --csv, not both');
  const catalog = await loadCatalog(values.card === undefined ? null : locate(values.card));
  const previewFolder = values.preview;
  if (previewFolder !== undefined) await mkdir(locate(previewFolder), { recursive: true });
  const output = values.json ? jsonOutput : values.csv ? csvOutput() : summaryOutput;
  const inputs = await listFiles(files, locate);
  return (await analyzeFiles(inputs, { catalog, locate, output, previewFolder })) ? 0 : 1;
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
