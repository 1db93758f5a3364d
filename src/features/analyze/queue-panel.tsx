import { FlashList } from '@shopify/flash-list';
import { router, type Href } from 'expo-router';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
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
  useAnnouncement(isWorking ? null : summary);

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
        <LongList entries={entries} row={row} header={notice || null} />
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

interface LongListProps {
  entries: readonly QueueEntry[];
  row: (entry: QueueEntry) => ReactElement;
  header: ReactElement | null;
}

function LongList({ entries, row, header }: LongListProps) {
  const [opened] = useState(() => entries.findIndex(({ key }) => key === openedKey.get()));
  // Until the sheet has its height, the list would draw every row and have nothing to scroll.
  const [hasHeight, setHasHeight] = useState(false);
  return (
    <View style={{ flex: 1 }} onLayout={({ nativeEvent }) => setHasHeight(nativeEvent.layout.height > 0)}>
      {hasHeight && (
        <FlashList
          data={entries}
          initialScrollIndex={opened > 0 ? opened : undefined}
          maintainVisibleContentPosition={{ disabled: true }}
          keyExtractor={({ key }) => String(key)}
          renderItem={({ item }) => row(item)}
          ListHeaderComponent={header}
        />
      )}
    </View>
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
