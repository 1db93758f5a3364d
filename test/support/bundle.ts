import { join } from 'node:path';

import { buildSync, type BuildOptions } from 'esbuild';

import { rawFile, ROOT } from './audio-files';

/** One module of the app with all that it imports, as text. */
export const bundle = (entry: string, options: BuildOptions) =>
  buildSync({ entryPoints: [join(ROOT, entry)], bundle: true, write: false, ...options }).outputFiles![0]
    .text;

/** Loads a module with Node's own loader: the codec packages are ES modules, which Jest's cannot run. */
export function requireOutsideJest(entry: string) {
  const path = rawFile('bundle.cjs', bundle(entry, { platform: 'node', packages: 'external' }));
  return process.getBuiltinModule('module').createRequire(__filename)(path);
}
