import { randomUUID } from 'node:crypto';
import { copyFileSync, mkdirSync, statSync } from 'node:fs';
import { basename, dirname, extname, join } from 'node:path';
import { pathToFileURL } from 'node:url';

import { phone } from './device';
import { toContentUri } from './expo-file-system';

function copyTo(path: string, ...place: string[]) {
  const copy = join(phone.root(), ...place);
  mkdirSync(dirname(copy), { recursive: true });
  copyFileSync(path, copy);
  return pathToFileURL(copy).href;
}

// As the package's Kotlin and Swift do. Android gives the player's own file, with the right to delete it.
// iOS always copies into the app's Inbox first, and `copyToCacheDirectory` leaves that copy behind.
function pick({ path, name = basename(path) }, copyToCacheDirectory: boolean) {
  const given =
    process.env.EXPO_OS === 'android'
      ? toContentUri(path)
      : copyTo(path, 'Application/1D/tmp/app.test-Inbox', name);
  const uri = copyToCacheDirectory
    ? copyTo(path, 'cache/DocumentPicker', randomUUID() + extname(name))
    : given;
  return { uri, name, size: statSync(path).size, lastModified: 0 };
}

/** `phone.nextPickedFile` may be a list. */
export async function getDocumentAsync({ copyToCacheDirectory = true, multiple = false } = {}) {
  if (!phone.nextPickedFile) return { canceled: true, assets: null };
  const files = [phone.nextPickedFile].flat().slice(0, multiple ? undefined : 1);
  return { canceled: false, assets: files.map((file) => pick(file, copyToCacheDirectory)) };
}
