import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { bundledPatterns } from '@/core/catalog/catalog';
import { patternFactsSchema } from '@/core/catalog/facts-schema';

import { loadCatalog } from '../cli/load-catalog';

const OUTPUT = path.join(__dirname, '../src/core/catalog/catalog.json');

/** Measures the bundled patterns anew. Their names, places and use are not on the card, and stay as they are. */
async function remeasure(cardPath: string) {
  const onCard = new Map((await loadCatalog(cardPath)).patterns.map((pattern) => [pattern.id, pattern]));
  const lines = bundledPatterns.map((bundled) => {
    const { id, name, folder, folderId, msb, lsb, pc } = bundled;
    const facts = patternFactsSchema.parse(onCard.get(id) ?? bundled);
    return JSON.stringify({ id, name, folder, folderId, msb, lsb, pc, ...facts });
  });
  writeFileSync(OUTPUT, `[\n${lines.join(',\n')}\n]\n`);
  const measured = bundledPatterns.filter(({ id }) => onCard.has(id));
  console.log(`Measured ${measured.length} of ${lines.length} patterns`);
}

if (!process.argv[2]) throw new Error('Usage: npm run catalog -- CARD');
void remeasure(process.argv[2]);
