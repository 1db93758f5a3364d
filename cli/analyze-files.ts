import { join } from 'node:path';

import type { Catalog } from '@/core/catalog/types';

import { analyzeFile } from './analyze-file';
import type { Input } from './list-files';
import { warn, type Output } from './outputs';
import { createProgress } from './progress';
import { writePreview } from './write-preview';

interface BatchOptions {
  readonly catalog: Catalog;
  readonly locate: (file: string) => string;
  readonly output: Output;
  readonly previewFolder?: string;
}

/** Prints each file's result as it comes, and tells whether all went well. */
export async function analyzeFiles(
  inputs: Input[],
  { catalog, locate, output, previewFolder }: BatchOptions,
) {
  const progress = createProgress(inputs.length);
  let allDone = true;
  const failed = (tell: typeof warn, file: string, error: string) => {
    allDone = false;
    tell(file, error);
    return null;
  };

  for (const [index, { file, error }] of inputs.entries()) {
    progress.show(index);
    const report = error ?? (await analyzeFile(locate(file), catalog).catch(({ message }: Error) => message));
    progress.clear();
    if (typeof report === 'string') failed(output.failure, file, report);
    else if (previewFolder === undefined) output.song(file, report);
    else {
      const preview = await writePreview(locate(previewFolder), report).then(
        (name) => join(previewFolder, name),
        ({ message }: Error) => failed(warn, file, `No preview: ${message}`),
      );
      output.song(file, report, preview);
    }
  }
  output.end?.();
  return allDone;
}
