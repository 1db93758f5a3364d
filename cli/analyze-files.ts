import type { Catalog } from '@/core/catalog/types';

import { analyzeFile } from './analyze-file';
import { formatJson, formatSummary } from './format-report';
import { printable } from './printable';

interface BatchOptions {
  readonly catalog: Catalog;
  readonly locate: (file: string) => string;
  readonly asJson: boolean;
}

const CLEAR_LINE = '\r\x1b[K';
const LOG_EVERY_MS = 5000;

/** A terminal gets one line that keeps changing; a log gets a line now and then. */
function createProgress(total: number) {
  const { stderr } = process;
  let loggedAt = performance.now();
  return {
    show(index: number) {
      const text = `Analyzing ${index + 1} of ${total}`;
      if (stderr.isTTY) stderr.write(text);
      else if (performance.now() - loggedAt >= LOG_EVERY_MS) {
        stderr.write(`${text}\n`);
        loggedAt = performance.now();
      }
    },
    clear: () => stderr.isTTY && stderr.write(CLEAR_LINE),
  };
}

/** Prints each file's result as it comes, and tells whether all were analyzed. */
export async function analyzeFiles(files: string[], { catalog, locate, asJson }: BatchOptions) {
  const progress = createProgress(files.length);
  let allAnalyzed = true;
  for (const [index, file] of files.entries()) {
    progress.show(index);
    const result = await analyzeFile(locate(file), catalog).catch((error: Error) => ({
      error: error.message,
    }));
    progress.clear();
    if ('error' in result) {
      allAnalyzed = false;
      if (asJson) console.log(printable(JSON.stringify({ file, error: result.error })));
      else console.error(printable(`${file}: ${result.error}`));
    } else {
      console.log(asJson ? formatJson(file, result) : formatSummary(file, result));
    }
  }
  return allAnalyzed;
}
