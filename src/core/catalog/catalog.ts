import rows from './catalog.json';
import { pedalPosition } from './midi';
import { patternKey } from './pattern-id';
import type { Catalog, CatalogFolder, KnownPattern } from './types';

// scripts/make-catalog.ts checks every row before it writes the file.
export const bundledPatterns = rows.map((row) => ({
  ...row,
  addressCertainty: 'unconfirmed',
})) as readonly KnownPattern[];

const folders: CatalogFolder[] = bundledPatterns
  .filter(({ pc }) => pc === 0)
  .map((first) => ({
    id: first.folderId,
    name: first.folder,
    number: pedalPosition(first).folderNumber,
    addressCertainty: first.addressCertainty,
    songCount: bundledPatterns.filter(({ folderId }) => folderId === first.folderId).length,
  }));

export const bundledCatalog: Catalog = { source: 'bundled', folders, patterns: bundledPatterns };

const bundledById = new Map(bundledPatterns.map((pattern) => [pattern.id, pattern]));

export function findBundledPattern(folder: string, name: string): KnownPattern | undefined {
  return bundledById.get(patternKey(folder, name));
}
