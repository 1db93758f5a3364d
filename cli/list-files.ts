import { readdir, realpath, stat } from 'node:fs/promises';
import { basename, join } from 'node:path';

import { audioDecoder } from '@/core/audio/audio-decoder';
import { nameEndsIn, problemWithName, SONG_EXTENSIONS } from '@/core/audio/file-name';
import { succeeds } from '@/lib/promises';

import { isPreviewName } from './write-preview';

/** Songs that will be refused, which is better than passing over them in silence. */
const OTHER_SOUND_EXTENSIONS = [
  'ogg',
  'oga',
  'opus',
  'wma',
  'webm',
  'mka',
  'caf',
  'amr',
  'ape',
  'mp2',
  'm4p',
  'aax',
];

/** "Track 2" before "Track 10". */
const { compare } = new Intl.Collator('en', { numeric: true });

export interface Input {
  /** As given, or under its folder as given. */
  readonly file: string;
  readonly error?: string;
}

type Locate = (path: string) => string;

const statOf = (path: string) => stat(path).catch(() => null);

/** With no extension to go by, its first second tells. */
async function isSong(path: string): Promise<boolean> {
  const name = basename(path);
  if (nameEndsIn(name, [...SONG_EXTENSIONS, ...OTHER_SOUND_EXTENSIONS])) return !isPreviewName(name);
  const mayBeSong = problemWithName(name) === null && (await statOf(path))?.isFile() === true;
  return mayBeSong && succeeds(() => audioDecoder.decode(path, 1));
}

/** `seen` holds the real paths of the folders so far, since links can form a ring. */
async function listFolder(folder: string, locate: Locate, seen: Set<string>): Promise<Input[]> {
  const path = await realpath(locate(folder));
  if (seen.has(path)) return [];
  seen.add(path);
  const names = await readdir(path).catch(() => null);
  if (!names) return [{ file: folder, error: 'Permission denied' }];

  const inputs: Input[] = [];
  // Hidden files include the "._" twins that a Mac leaves on a memory stick.
  for (const name of names.filter((each) => !each.startsWith('.')).sort(compare)) {
    const file = join(folder, name);
    if ((await statOf(locate(file)))?.isDirectory()) inputs.push(...(await listFolder(file, locate, seen)));
    else if (await isSong(locate(file))) inputs.push({ file });
  }
  return inputs;
}

/** Files stay as they are, and each folder gives its songs and those of its subfolders, by name. */
export async function listFiles(paths: readonly string[], locate: Locate): Promise<Input[]> {
  const lists = paths.map(async (file): Promise<Input[]> => {
    if (!(await statOf(locate(file)))?.isDirectory()) return [{ file }];
    const inputs = await listFolder(file, locate, new Set());
    return inputs.length > 0 ? inputs : [{ file, error: 'No songs in this folder' }];
  });
  return (await Promise.all(lists)).flat();
}
