import rows from './catalog.json';
import { pedalPosition } from './midi';
import { patternKey } from './pattern-id';
import type { Catalog, CatalogFolder, KnownPattern } from './types';

// scripts/make-catalog.ts checks every row before it writes the file. The rows are completed in place, to start sooner.
export const bundledPatterns = rows.map((row) =>
  Object.assign(row, { addressCertainty: 'unconfirmed' }),
) as readonly KnownPattern[];

const firstSongs = bundledPatterns.flatMap((pattern, index) => (pattern.pc === 0 ? index : []));

const folders = firstSongs.map((index, folder): CatalogFolder => {
  const first = bundledPatterns[index];
  return {
    id: first.folderId,
    name: first.folder,
    number: pedalPosition(first).folderNumber,
    addressCertainty: first.addressCertainty,
    songCount: (firstSongs[folder + 1] ?? bundledPatterns.length) - index,
  };
});

export const bundledCatalog: Catalog = { source: 'bundled', folders, patterns: bundledPatterns };

const bundledById = new Map(bundledPatterns.map((pattern) => [pattern.id, pattern]));

export function findBundledPattern(folder: string, name: string): KnownPattern | undefined {
  return bundledById.get(patternKey(folder, name));
}
