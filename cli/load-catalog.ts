import { openAsBlob } from 'node:fs';
import { readdir, stat } from 'node:fs/promises';
import { join } from 'node:path';

import { buildCatalog } from '@/core/catalog/build-catalog';
import { groupFaults } from '@/core/catalog/card/card-faults';
import { readCard } from '@/core/catalog/card/read-card';
import { MAX_CARD_SONGS } from '@/core/catalog/card/read-indexes';
import type { CardDirectory, CardEntry, CardFault, CardProblem } from '@/core/catalog/card/types';
import { bundledCatalog } from '@/core/catalog/catalog';
import type { Catalog } from '@/core/catalog/types';

import { printable } from './printable';

const CARD_PROBLEMS: Record<CardProblem, string> = {
  notACard: 'This is not a BeatBuddy card or its SONGS folder',
  damagedIndex: "The card's index is damaged",
  foldersUnusable: "The card's folders are missing or damaged",
  noSongs: 'The card has no songs',
  tooManySongs: `The card has more than ${MAX_CARD_SONGS} songs`,
  unreadable: 'The card could not be read',
  cancelled: 'Cancelled',
};

const CARD_FAULTS: Record<CardFault['cause'], string> = {
  absentFolder: 'Listed folders that are not on the card',
  noIndex: 'Folders left out, with no index',
  damagedIndex: 'Folders left out, with a damaged index',
  unlistedFolder: "Folders left out, missing from the card's index",
  unlistedSongs: 'Folders with songs that their index does not list',
  unreadSong: 'Song files that could not be read',
};

async function cardEntry(folder: string, name: string): Promise<CardEntry> {
  const path = join(folder, name);
  const isFolder = (await stat(path).catch(() => null))?.isDirectory();
  return isFolder ? { name, ...cardDirectory(path) } : { name, open: () => openAsBlob(path) };
}

const cardDirectory = (path: string): CardDirectory => ({
  list: async () => Promise.all((await readdir(path)).map((name) => cardEntry(path, name))),
});

export async function loadCatalog(cardPath: string | null): Promise<Catalog> {
  if (cardPath === null) return bundledCatalog;
  const outcome = await readCard(cardDirectory(cardPath));
  if (!outcome.ok) throw new Error(`${cardPath}: ${CARD_PROBLEMS[outcome.problem]}`);
  const { folders, faults, unaddressableCount } = outcome.card;
  for (const { cause, names } of groupFaults(faults))
    console.error(printable(`${CARD_FAULTS[cause]}: ${names.join(', ')}`));
  if (unaddressableCount > 0) console.error(`Songs left out, past a folder's 128th: ${unaddressableCount}`);
  return buildCatalog('card', folders);
}
