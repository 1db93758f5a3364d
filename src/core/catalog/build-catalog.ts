import { isCover } from './cover-name';
import { midiAddress } from './midi';
import { createIdMaker, nameKey, patternIds, patternKey } from './pattern-id';
import { placePattern } from './place-pattern';
import { tempoRange } from './tempo-range';
import type { Catalog, CatalogFolder, Pattern, PatternFacts } from './types';

export interface ListedFolder {
  readonly name: string;
  readonly songs: readonly { readonly name: string; readonly facts: PatternFacts | null }[];
}

/** Judged here and not by the reader, so that the rules also hold for a card that is already stored. */
function judgeUse(folder: string, name: string, facts: PatternFacts) {
  const role = facts.role === 'groove' && isCover(folder, name) ? 'song' : facts.role;
  const { bpmMin, bpmMax } = tempoRange(role, facts);
  return { role, bpmMin, bpmMax };
}

/** Gives folders and songs, listed in pedal order, their ids and addresses. */
export function buildCatalog(source: Catalog['source'], listed: readonly ListedFolder[]): Catalog {
  const addressCertainty = source === 'card' ? 'sure' : 'unconfirmed';
  const makeFolderId = createIdMaker();
  const ids = patternIds(
    listed.flatMap((folder) =>
      folder.songs.map(({ name, facts }) => ({ key: patternKey(folder.name, name), name, facts })),
    ),
  );
  const folders: CatalogFolder[] = [];
  const patterns: Pattern[] = [];
  for (const { name: folder, songs } of listed) {
    const folderId = makeFolderId(nameKey(folder));
    const folderNumber = folders.length + 1;
    folders.push({
      id: folderId,
      name: folder,
      number: folderNumber,
      addressCertainty,
      songCount: songs.length,
    });
    songs.forEach(({ name, facts }, index) => {
      const { msb, lsb, pc } = midiAddress({ folderNumber, songNumber: index + 1 });
      const place = {
        id: ids[patterns.length],
        name,
        folder,
        folderId,
        addressCertainty,
        msb,
        lsb,
        pc,
      } as const;
      patterns.push(
        facts ? placePattern(place, facts, judgeUse(folder, name, facts)) : { ...place, role: 'unread' },
      );
    });
  }
  return { source, folders, patterns };
}
