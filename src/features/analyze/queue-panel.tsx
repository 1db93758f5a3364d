import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { router, type Href } from 'expo-router';
import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { YStack } from 'tamagui';

import { BottomSheet } from '@/components/ui/bottom-sheet';
import { Notice } from '@/components/ui/notice';
import { PillButton } from '@/components/ui/pill-button';
import { ProgressBar } from '@/components/ui/progress-bar';
import { useAnnouncement } from '@/hooks/use-announcement';
import { createStore } from '@/lib/store';

import { cancelEntries, closeQueue, retryUnsaved } from './file-queue';
import { isForWantOfSpace } from './file-to-song';
import { pickMoreForQueue } from './pick-and-analyze';
import { songIdsOf, songOfEntry, type QueueEntry } from './queue-entry';
import { QueueRow } from './queue-row';
import { useQueue } from './use-queue';

/** More than these take the whole height, in a list that draws only what shows. */
const MAX_PLAIN_ROWS = 6;

/** The row that last led away from the sheet, where the list opens again. */
const openedKey = createStore<number | null>(null);

function open({ key }: QueueEntry, route: Href) {
  openedKey.set(key);
  router.navigate(route);
}

interface QueuePanelProps {
  onMakeSet: (songIds: string[]) => void;
  /** A sheet that opens over this one. */
  children?: ReactNode;
}

export function QueuePanel({ onMakeSet, children }: QueuePanelProps) {
  const { t } = useTranslation();
  const { entries, songs, counts, summary } = useQueue();
  const isWorking = counts.pending > 0;
  const songIds = songIdsOf(entries, songs);
  const tall = entries.length > MAX_PLAIN_ROWS;
  const list = useRef<FlashListRef<QueueEntry>>(null);
  useAnnouncement(isWorking ? null : summary);

  function showOpened() {
    const index = entries.findIndex(({ key }) => key === openedKey.get());
    if (index > 0) void list.current?.scrollToIndex({ index, viewPosition: 0.5, animated: false });
  }

  const row = (entry: QueueEntry) => (
    <QueueRow
      key={entry.key}
      entry={entry}
      song={songOfEntry(entry, songs)}
      onOpen={(route) => open(entry, route)}
    />
  );
  const notice = !isWorking && <WhatIsLeft entries={entries} />;
  const footer = isWorking ? (
    <>
      <ProgressBar label={summary} share={counts.finished / counts.total} />
      <PillButton look="plain" label={t('queue.cancelRest')} onPress={() => cancelEntries(entries)} />
    </>
  ) : (
    songIds.length > 0 && (
      <PillButton
        look="primary"
        icon="list"
        label={t('queue.makeSet', { count: songIds.length })}
        onPress={() => onMakeSet(songIds)}
      />
    )
  );

  return (
    <BottomSheet title={t('queue.title')} hint={summary} tall={tall} footer={footer} onClose={closeQueue}>
      {tall ? (
        <FlashList
          data={entries}
          ref={list}
          // Not `initialScrollIndex`: at the first layout the sheet has no height yet, so nothing scrolls.
          onLayout={showOpened}
          onScrollBeginDrag={() => openedKey.set(null)}
          extraData={songs}
          maintainVisibleContentPosition={{ disabled: true }}
          keyExtractor={({ key }) => String(key)}
          renderItem={({ item }) => row(item)}
          ListHeaderComponent={notice || null}
        />
      ) : (
        <YStack>
          {notice}
          {entries.map(row)}
        </YStack>
      )}
      {children}
    </BottomSheet>
  );
}

function WhatIsLeft({ entries }: { entries: readonly QueueEntry[] }) {
  const { t } = useTranslation();
  if (entries.some(({ state }) => isForWantOfSpace(state))) {
    return (
      <Notice look="error" title={t('queue.unsaved')} hint={t('analyze.problems.notSaved.hint')}>
        <PillButton label={t('common.tryAgain')} onPress={retryUnsaved} />
      </Notice>
    );
  }
  if (!entries.some(({ state }) => state.status === 'stopped')) return null;
  return (
    <Notice look="caution" title={t('queue.stopped')} hint={t('queue.stoppedHint')}>
      <PillButton label={t('queue.pickAgain')} onPress={() => void pickMoreForQueue()} />
    </Notice>
  );
}
