import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { YStack } from 'tamagui';

import { CapsuleSwitcher } from '@/components/ui/capsule-switcher';
import { Heading } from '@/components/ui/copy';
import { DOCK_ROOM } from '@/components/ui/dock';
import { Page, PageScroll } from '@/components/ui/page';
import { PageList } from '@/components/ui/page-list';
import { PillButton } from '@/components/ui/pill-button';
import { SearchField } from '@/components/ui/search-field';
import { StateMessage } from '@/components/ui/state-message';
import { space } from '@/constants/theme';
import { BackupPaused } from '@/features/backup/backup-paused';
import { SORTS } from '@/features/settings/settings';
import { changeSettings, settingsStore } from '@/features/settings/settings-store';
import { useLanguage } from '@/hooks/use-language';
import { useStore } from '@/hooks/use-store';
import { watchWrite } from '@/lib/failed-write';

import type { Analysis } from './analysis-record';
import { HistoryNotices } from './history-notices';
import { historyStore } from './history-store';
import { searchSongs, sortSongs } from './song-list';
import { SongRow } from './song-row';

export function SongsScreen() {
  const { t } = useTranslation();
  const { analyses, unreadable } = useStore(historyStore);
  const { sort } = useStore(settingsStore);
  const { language } = useLanguage();
  const songs = useMemo(() => sortSongs(analyses.values(), sort, language), [analyses, sort, language]);

  return (
    <Page>
      {songs.length > 0 ? (
        <SearchableSongs songs={songs} />
      ) : (
        <PageScroll room={DOCK_ROOM}>
          <SongsHeading />
          {!unreadable && (
            <StateMessage icon="musical-notes-outline" title={t('songs.empty')} hint={t('songs.emptyHint')} />
          )}
        </PageScroll>
      )}
    </Page>
  );
}

function SongsHeading() {
  const { t } = useTranslation();
  return (
    <>
      <Heading level={1}>{t('songs.title')}</Heading>
      <HistoryNotices />
      <BackupPaused />
    </>
  );
}

function SearchableSongs({ songs }: { songs: readonly Analysis[] }) {
  const { t } = useTranslation();
  const { sort } = useStore(settingsStore);
  const [query, setQuery] = useState('');
  // Not deferred: FlashList changes its layouts while it renders, and throws if that render is interrupted.
  const matches = searchSongs(songs, query);

  return (
    <PageList
      room={DOCK_ROOM}
      data={matches}
      // Each keystroke of a search draws every row again.
      drawDistance={120}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <SongRow song={item} />}
      ListHeaderComponent={
        <YStack gap={12} paddingBottom={space.sm}>
          <SongsHeading />
          <SearchField label={t('songs.search')} value={query} onChange={setQuery} />
          <CapsuleSwitcher
            label={t('songs.sort')}
            options={SORTS.map((value) => ({ value, label: t(`songs.sorts.${value}`) }))}
            value={sort}
            onChange={(value) => void watchWrite(changeSettings({ sort: value }))}
          />
        </YStack>
      }
      ListEmptyComponent={
        <StateMessage icon="search-outline" title={t('songs.noMatch')} hint={t('songs.noMatchHint')}>
          <PillButton label={t('songs.showAll')} onPress={() => setQuery('')} />
        </StateMessage>
      }
    />
  );
}
