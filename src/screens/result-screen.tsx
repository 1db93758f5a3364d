import type { FlashListRef } from '@shopify/flash-list';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { YStack } from 'tamagui';

import { PatternRow } from '@/components/pattern/pattern-row';
import { Copy, Heading } from '@/components/ui/copy';
import { Floating } from '@/components/ui/floating';
import { RowDivider } from '@/components/ui/group';
import { Page } from '@/components/ui/page';
import { PageList } from '@/components/ui/page-list';
import { PillButton } from '@/components/ui/pill-button';
import { TopBar } from '@/components/ui/top-bar';
import { floatShadow, size, space } from '@/constants/theme';
import { MAX_SECONDS } from '@/core/audio/limits';
import type { RankItem } from '@/core/ranking/types';
import type { Song } from '@/data/songs/song';
import { AiSection } from '@/features/ai/ai-section';
import { CardLost } from '@/features/pedal/card-lost';
import { FolderQuestion } from '@/features/pedal/folder-question';
import { DeleteSongButton } from '@/features/result/delete-song-button';
import { RhythmPanel } from '@/features/result/rhythm-panel';
import { StyleChips } from '@/features/result/style-chips';
import { TitleField } from '@/features/result/title-field';
import { useRanking } from '@/features/result/use-ranking';
import { minutesAndSeconds } from '@/lib/format';

const SHOWN_FIRST = 10;

export function ResultScreen({ song }: { song: Song }) {
  const { t } = useTranslation();
  const { ranking } = useRanking(song);
  const [folderId, setFolderId] = useState<string | null>(null);
  const [expanded, setExpanded] = useState(false);
  const list = useRef<FlashListRef<RankItem>>(null);
  const inStyle =
    folderId === null ? ranking : ranking.filter(({ pattern }) => pattern.folderId === folderId);
  const hasMore = inStyle.length > SHOWN_FIRST;

  const collapse = () => {
    list.current?.scrollToTop({ animated: false });
    setExpanded(false);
  };

  return (
    <Page glow>
      <TopBar>
        <TitleField song={song} />
        <DeleteSongButton song={song} />
      </TopBar>
      <PageList
        ref={list}
        testID="ranking"
        room={expanded ? size.touch : 0}
        data={expanded ? inStyle : inStyle.slice(0, SHOWN_FIRST)}
        keyExtractor={({ pattern }) => pattern.id}
        renderItem={({ item, index }) => <PatternRow songId={song.id} rank={index + 1} item={item} />}
        ItemSeparatorComponent={RowDivider}
        ListHeaderComponent={
          <YStack gap={space.sm}>
            {song.analysis && <RhythmPanel song={song} detected={song.analysis.rhythm} />}
            <CardLost />
            <FolderQuestion />
            <YStack paddingTop={space.sm}>
              <Heading>{t('ranking.title')}</Heading>
              <StyleChips ranking={ranking} folderId={folderId} onChange={setFolderId} />
            </YStack>
          </YStack>
        }
        ListFooterComponent={
          <YStack gap={space.md} paddingTop={space.sm}>
            {hasMore && !expanded && (
              <PillButton
                icon="chevron-down"
                label={t('ranking.showAll', { total: inStyle.length })}
                onPress={() => setExpanded(true)}
              />
            )}
            <AiSection song={song} ranking={ranking} />
            <Source song={song} />
          </YStack>
        }
      />
      {hasMore && expanded && (
        <Floating>
          <PillButton
            look="primary"
            icon="chevron-up"
            label={t('ranking.showTop', { total: SHOWN_FIRST })}
            onPress={collapse}
            style={{ boxShadow: floatShadow }}
          />
        </Floating>
      )}
    </Page>
  );
}

function Source({ song }: { song: Song }) {
  const { t } = useTranslation();
  if (song.source.kind !== 'file') return null;
  const { fileName, durationSec } = song.source;
  return (
    <YStack>
      <Copy kind="note" tone="quiet" textAlign="center" numberOfLines={2}>
        {fileName} · {minutesAndSeconds(durationSec)}
      </Copy>
      <Copy kind="note" tone="quiet" textAlign="center">
        {t('result.analyzedOn', { date: new Date(song.createdAt) })}
        {durationSec > MAX_SECONDS && ` · ${t('result.firstMinutes', { minutes: MAX_SECONDS / 60 })}`}
      </Copy>
    </YStack>
  );
}
