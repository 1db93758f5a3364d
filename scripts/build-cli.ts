import { buildSync } from 'esbuild';

// One file starts faster, and carries the patched AIFF decoder to where the package is installed.
buildSync({
  entryPoints: ['cli/main.ts'],
  outfile: 'cli/dist/beatbuddy-patterns.mjs',
  bundle: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  banner: { js: '#!/usr/bin/env node' },
  // GPL and LGPL code stays in its own packages.
  external: ['@audio/decode-aac', '@audio/decode-mp3'],
});
