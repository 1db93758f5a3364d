import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { parse } from 'csv-parse/sync';
import { z } from 'zod';

import { buildCatalog, type ListedFolder } from '@/core/catalog/build-catalog';
import { patternFactsSchema } from '@/core/catalog/facts-schema';

const NUMBERS = /^(msb|lsb|pc|bpmMin|bpmMax|defaultBpm|listedSongs|hatsPerQuarter|parts)$/;
const OUTPUT = path.join(__dirname, '../src/core/catalog/catalog.json');

const rowSchema = patternFactsSchema.extend({
  folder: z.string(),
  name: z.string(),
  msb: z.int(),
  lsb: z.int(),
  pc: z.int(),
});

function castCell(text: string, column: string): unknown {
  if (column.endsWith('Accents')) return text;
  if (text === '') return null;
  if (column.startsWith('has')) return text === '1';
  return NUMBERS.test(column) ? Number(text) : text;
}

const table = process.argv[2];
if (!table) throw new Error('Usage: npm run catalog -- PATTERNS.csv');

const rows = rowSchema.array().parse(
  parse(readFileSync(table), {
    columns: true,
    bom: true,
    cast: (text, { header, column }) => (header ? text : castCell(text, String(column))),
  }),
);
const folders: ListedFolder[] = [...new Set(rows.map((row) => row.folder))].map((name) => ({
  name,
  songs: rows
    .filter((row) => row.folder === name)
    .map((row) => ({ name: row.name, facts: patternFactsSchema.parse(row) })),
}));
const { patterns } = buildCatalog('bundled', folders);

patterns.forEach(({ id, name, msb, lsb, pc }, index) => {
  const row = rows[index];
  if (row.name !== name || row.msb !== msb || row.lsb !== lsb || row.pc !== pc) {
    throw new Error(`The table is not in pedal order at ${id}`);
  }
});

const lines = patterns.map(({ id, name, folder, ...rest }) => JSON.stringify({ id, name, folder, ...rest }));
writeFileSync(OUTPUT, `[\n${lines.join(',\n')}\n]\n`);
console.log(`Wrote ${patterns.length} patterns in ${folders.length} folders`);
