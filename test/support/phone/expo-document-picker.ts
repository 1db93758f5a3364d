import { randomUUID } from 'node:crypto';
import { copyFileSync, mkdirSync, statSync } from 'node:fs';
import { basename, extname, join } from 'node:path';
import { pathToFileURL } from 'node:url';

import { phone } from './device';

function copyToCache(path: string, name: string) {
  const folder = join(phone.root(), 'cache', 'DocumentPicker');
  mkdirSync(folder, { recursive: true });
  const copy = join(folder, randomUUID() + extname(name));
  copyFileSync(path, copy);
  return copy;
}

export async function getDocumentAsync({ copyToCacheDirectory = true } = {}) {
  if (!phone.nextPickedFile) return { canceled: true, assets: null };
  const { path, name = basename(path) } = phone.nextPickedFile;
  const uri = pathToFileURL(copyToCacheDirectory ? copyToCache(path, name) : path).href;
  return { canceled: false, assets: [{ uri, name, size: statSync(path).size, lastModified: 0 }] };
}
