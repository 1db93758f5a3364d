import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import type { CardDirectory, CardEntry } from '@/core/catalog/card/types';
import { bundledCatalog, bundledPatterns } from '@/core/catalog/catalog';

import { songFileBytes } from './card-song';

/** A card's files by their path from its top folder. */
export type CardFiles = Map<string, Uint8Array<ArrayBuffer>>;

export interface FixtureFolder {
  readonly name: string;
  /** A song with null for its bytes is listed but has no file. */
  readonly songs: readonly { readonly name: string; readonly bytes?: Uint8Array<ArrayBuffer> | null }[];
}

export const textBytes = (text: string) => new Uint8Array(new TextEncoder().encode(text));

const hexName = (index: number) => (0xa0b0c000 + index).toString(16).toUpperCase();

/** Line ends, byte order marks and the last newline vary from index to index, as on real cards. */
function indexBytes(lines: readonly [stored: string, name: string][], variant: number) {
  const end = variant % 2 === 0 ? '\r\n' : '\n';
  const text = lines.map(([stored, name], index) => `${stored},${index + 1}. ${name}`).join(end);
  return textBytes((variant % 5 === 4 ? '\ufeff' : '') + text + (variant % 3 === 0 ? end : ''));
}

export function cardFiles(folders: readonly FixtureFolder[]): CardFiles {
  const files: CardFiles = new Map();
  files.set('DRUMSETS/config.csv', indexBytes([['0A1B2C3D.DRM', 'Standard']], 0));
  files.set(
    'SONGS/config.csv',
    indexBytes(
      folders.map(({ name }, index) => [hexName(index), name]),
      0,
    ),
  );
  folders.forEach(({ songs }, folder) => {
    const directory = `SONGS/${folder % 4 === 1 ? hexName(folder).toLowerCase() : hexName(folder)}`;
    const index = indexBytes(
      songs.map(({ name }, song) => [`${hexName(song)}.BBS`, name]),
      folder,
    );
    files.set(`${directory}/${folder % 3 === 1 ? 'CONFIG.CSV' : 'config.csv'}`, index);
    files.set(`${directory}/._config.csv`, textBytes('\0\x05\x16\x07'));
    songs.forEach(({ bytes = songFileBytes() }, song) => {
      if (bytes) files.set(`${directory}/${hexName(song)}.${song % 3 === 2 ? 'bbs' : 'BBS'}`, bytes);
    });
  });
  return files;
}

/**
 * The 236 factory songs and enough of the player's own to make up the size. Two folders come before the
 * factory's, one of them empty, so Rock is folder 21.
 */
export function cardOfSize(size: number): CardFiles {
  const factory = bundledCatalog.folders.map(({ id, name }) => ({
    name,
    songs: bundledPatterns
      .filter(({ folderId }) => folderId === id)
      .map((pattern) => ({ name: pattern.name, bytes: songFileBytes(pattern) })),
  }));
  const ownSongs = Array.from({ length: size - bundledPatterns.length }, (_, index) => ({
    name: `My Song ${index + 1}`,
    bytes: songFileBytes({
      ...bundledPatterns[(index * 7) % bundledPatterns.length],
      defaultBpm: 70 + (index % 90),
    }),
  }));
  const [first, ...others] = Array.from(
    { length: Math.max(1, Math.ceil(ownSongs.length / 25)) },
    (_, set) => ({
      name: `My Set ${set + 1}`,
      songs: ownSongs.slice(set * 25, set * 25 + 25),
    }),
  );
  return cardFiles([first, { name: 'Find more online', songs: [] }, ...factory, ...others]);
}

export function writeCard(files: CardFiles, directory: string): string {
  for (const [file, bytes] of files) {
    mkdirSync(path.dirname(path.join(directory, file)), { recursive: true });
    writeFileSync(path.join(directory, file), bytes);
  }
  return directory;
}

/** The files in memory, as the reader sees a picked folder. `under` is a folder's path and a slash. */
export function cardDirectory(files: CardFiles, under = ''): CardDirectory {
  const entryFor = (name: string): CardEntry => {
    const bytes = files.get(under + name);
    if (!bytes) return { name, ...cardDirectory(files, `${under}${name}/`) };
    return {
      name,
      open: async () => ({ size: bytes.length, arrayBuffer: async () => bytes.slice().buffer }),
    };
  };
  const names = () =>
    [...files.keys()]
      .filter((file) => file.startsWith(under))
      .map((file) => file.slice(under.length).split('/')[0]);
  return { list: async () => [...new Set(names())].map(entryFor) };
}
