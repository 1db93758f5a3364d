import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { YStack } from 'tamagui';

import { PatternRow } from '@/components/pattern/pattern-row';
import { Heading } from '@/components/ui/copy';
import { space } from '@/constants/theme';
import { cardVersions } from '@/core/ranking/card-versions';
import { ratePattern } from '@/core/ranking/rank-patterns';
import type { Song } from '@/data/songs/song';

import { useRanking } from './use-ranking';

/** Any more are found by the search. */
const MOST_VERSIONS = 3;

/** The arrangements of this very song that the pedal holds. */
export function CardVersionRows({ song }: { song: Song }) {
  const { t } = useTranslation();
  const { rhythm, catalog } = useRanking(song);
  const versions = useMemo(
    () =>
      cardVersions(song.title, catalog)
        .slice(0, MOST_VERSIONS)
        .map((pattern) => ratePattern(rhythm, pattern)),
    [song.title, catalog, rhythm],
  );
  if (versions.length === 0) return null;
  return (
    <YStack paddingTop={space.xs}>
      <Heading>{t('ranking.cardVersions')}</Heading>
      {versions.map((item) => (
        <PatternRow key={item.pattern.id} songId={song.id} rank={null} item={item} />
      ))}
    </YStack>
  );
}
