import type { FlashListRef } from '@shopify/flash-list';
import { memo, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { YStack } from 'tamagui';

import { PatternRow } from '@/components/pattern/pattern-row';
import { Floating } from '@/components/ui/floating';
import { RowDivider } from '@/components/ui/group';
import { PageList } from '@/components/ui/page-list';
import { PillButton } from '@/components/ui/pill-button';
import { StateMessage } from '@/components/ui/state-message';
import { floatShadow, size, space } from '@/constants/theme';
import type { Song } from '@/data/songs/song';

import { RankingHeader } from './ranking-header';
import { usePatternFilter, type PatternFilter } from './use-pattern-filter';
import { useRanking } from './use-ranking';

const SHOWN_FIRST = 10;

type Row = PatternFilter['rows'][number] | 'question';

interface RankingListProps {
  song: Song;
  above: ReactNode;
  below: ReactNode;
  /** Stands after the first pattern, so that the answer comes first. */
  question: ReactNode;
  /** The height of whatever floats over the end of the list. */
  room: number;
}

/** The whole scrolling page of a Result, around its ranked patterns. */
export function RankingList({ song, above, below, question, room }: RankingListProps) {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  const { rhythm, ranking } = useRanking(song);
  const filter = usePatternFilter(ranking);
  const { rows } = filter;
  const [expanded, setExpanded] = useState(false);
  const list = useRef<FlashListRef<Row>>(null);
  const aboveView = useRef<View>(null);
  const searching = filter.query !== '';
  const hasMore = rows.length > SHOWN_FIRST;
  const shown = expanded ? rows : rows.slice(0, SHOWN_FIRST);
  const data: readonly Row[] = searching ? shown : [...shown.slice(0, 1), 'question', ...shown.slice(1)];

  const collapse = () => {
    list.current?.scrollToTop({ animated: false });
    setExpanded(false);
  };
  // The keyboard would cover what the search finds.
  const raiseSearch = () =>
    aboveView.current?.measure((_x, _y, _width, offset) =>
      list.current?.scrollToOffset({ offset: offset + space.sm }),
    );

  return (
    <>
      <PageList
        ref={list}
        testID="ranking"
        room={room + (expanded ? size.touch : 0)}
        data={data}
        keyExtractor={(row) => (row === 'question' ? row : row.pattern.id)}
        getItemType={(row) => (row === 'question' ? row : 'pattern')}
        renderItem={({ item: row }) =>
          row === 'question' ? (
            <YStack paddingVertical={space.xs}>{question}</YStack>
          ) : (
            <RankedRow songId={song.id} row={row} />
          )
        }
        ListHeaderComponent={
          <YStack gap={space.sm}>
            <View ref={aboveView} collapsable={false} style={{ gap: space.sm }}>
              {above}
            </View>
            <RankingHeader rhythm={rhythm} ranking={ranking} filter={filter} onSearchFocus={raiseSearch} />
          </YStack>
        }
        ListEmptyComponent={<NoPattern filter={filter} />}
        ListFooterComponent={
          // A page that shrank with each letter would slide away under the field.
          <YStack gap={space.md} paddingTop={space.sm} minHeight={searching ? height : undefined}>
            {hasMore && !expanded && (
              <PillButton
                icon="chevron-down"
                label={t('ranking.showAll', { total: rows.length })}
                onPress={() => setExpanded(true)}
              />
            )}
            {below}
          </YStack>
        }
      />
      {hasMore && expanded && (
        <Floating above={room}>
          <PillButton
            look="primary"
            icon="chevron-up"
            label={t('ranking.showTop', { total: SHOWN_FIRST })}
            onPress={collapse}
            style={{ boxShadow: floatShadow }}
          />
        </Floating>
      )}
    </>
  );
}

const RankedRow = memo(function RankedRow({ songId, row }: { songId: string; row: Exclude<Row, string> }) {
  return (
    <>
      {row.rank > 1 && <RowDivider />}
      <PatternRow songId={songId} rank={row.rank} item={row.item} />
    </>
  );
});

function NoPattern({ filter }: { filter: PatternFilter }) {
  const { t } = useTranslation();
  const showAll = () => {
    filter.setQuery('');
    filter.setFolderId(null);
  };
  return (
    <StateMessage icon="search-outline" title={t('ranking.noMatch')} hint={t('ranking.noMatchHint')}>
      <PillButton label={t('ranking.showEvery')} onPress={showAll} />
    </StateMessage>
  );
}
