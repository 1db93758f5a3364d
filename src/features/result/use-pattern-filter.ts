import { useMemo, useState } from 'react';

import { searchPatterns } from '@/core/ranking/search-patterns';
import type { RankItem } from '@/core/ranking/types';
import { catalogStore } from '@/data/pedal/catalog-store';
import { useStore } from '@/hooks/use-store';

export type PatternFilter = ReturnType<typeof usePatternFilter>;

/** The ranking within a style, and then what a search leaves of it. */
export function usePatternFilter(ranking: readonly RankItem[]) {
  const { folders } = useStore(catalogStore);
  const [folderId, setFolderId] = useState<string | null>(null);
  const [query, setQuery] = useState('');
  // An import may have taken the folder away.
  const folder = folders.find(
    ({ id }) => id === folderId && ranking.some(({ pattern }) => pattern.folderId === id),
  );

  // Each row carries its rank, since the list draws a row again only when the row itself changes.
  const inStyle = useMemo(
    () =>
      ranking
        .filter(({ pattern }) => !folder || pattern.folderId === folder.id)
        .map((item, index) => ({ rank: index + 1, pattern: item.pattern, item })),
    [ranking, folder],
  );
  const rows = useMemo(() => searchPatterns(inStyle, query), [inStyle, query]);
  return { rows, folder, setFolderId, query, setQuery };
}
