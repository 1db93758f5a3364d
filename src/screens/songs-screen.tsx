import type { FlashListRef } from '@shopify/flash-list';
import { router } from 'expo-router';
import { useCallback, useEffect, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { XStack, YStack } from 'tamagui';

import { CapsuleSwitcher } from '@/components/ui/capsule-switcher';
import { Heading } from '@/components/ui/copy';
import { DOCK_ROOM } from '@/components/ui/dock';
import { Page, PageScroll } from '@/components/ui/page';
import { PageList } from '@/components/ui/page-list';
import { PillButton } from '@/components/ui/pill-button';
import { SearchField } from '@/components/ui/search-field';
import { StateMessage } from '@/components/ui/state-message';
import { space } from '@/constants/theme';
import { SORTS } from '@/data/settings/settings';
import { changeSettings, settingsStore } from '@/data/settings/settings-store';
import { useLanguage } from '@/data/settings/use-language';
import type { Song } from '@/data/songs/song';
import { songStore } from '@/data/songs/song-store';
import { pickingStore } from '@/features/analyze/pick-and-analyze';
import { BackupPaused } from '@/features/backup/backup-paused';
import { filterByTitle, sortSongs } from '@/features/songs/song-list';
import { SongRow } from '@/features/songs/song-row';
import { StorageNotices } from '@/features/songs/storage-notices';
import { useStore } from '@/hooks/use-store';
import { watchWrite } from '@/lib/failed-write';

import { loadStores } from './start-up';

export function SongsScreen() {
  const { t } = useTranslation();
  const { items, unreadable } = useStore(songStore);
  const { sort } = useStore(settingsStore);
  const { language } = useLanguage();
  const songs = useMemo(() => sortSongs(items.values(), sort, language), [items, sort, language]);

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

function SongsHeading({ onTapIn }: { onTapIn?: () => void }) {
  const { t } = useTranslation();
  return (
    <>
      <XStack flexWrap="wrap" alignItems="center" justifyContent="space-between" columnGap={space.sm}>
        <Heading level={1}>{t('songs.title')}</Heading>
        <PillButton
          icon="add"
          label={t('songs.tapIn')}
          onPress={() => {
            onTapIn?.();
            router.navigate('/song/new');
          }}
        />
      </XStack>
      <StorageNotices onRetry={() => void loadStores()} />
      <BackupPaused />
    </>
  );
}

function SearchableSongs({ songs }: { songs: readonly Song[] }) {
  const { t } = useTranslation();
  const { sort } = useStore(settingsStore);
  const [query, setQuery] = useState('');
  // Not deferred: FlashList changes its layouts while it renders, and throws if that render is interrupted.
  const matches = filterByTitle(songs, query);
  const list = useRef<FlashListRef<Song>>(null);

  // Neither a search nor the list's place may hide the song that is about to be added.
  const showNewest = useCallback(() => {
    setQuery('');
    list.current?.scrollToTop({ animated: false });
  }, []);
  useEffect(() => pickingStore.subscribe(showNewest), [showNewest]);

  return (
    <PageList
      ref={list}
      room={DOCK_ROOM}
      data={matches}
      // Each keystroke of a search draws every row again.
      drawDistance={120}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <SongRow song={item} />}
      ListHeaderComponent={
        <YStack gap={12} paddingBottom={space.sm}>
          <SongsHeading onTapIn={showNewest} />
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
