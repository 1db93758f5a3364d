import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { XStack, YStack } from 'tamagui';

import { BottomSheet } from '@/components/ui/bottom-sheet';
import { Heading } from '@/components/ui/copy';
import { DOCK_ROOM } from '@/components/ui/dock';
import { Page, PageScroll } from '@/components/ui/page';
import { PageList } from '@/components/ui/page-list';
import { PillButton } from '@/components/ui/pill-button';
import { StateMessage } from '@/components/ui/state-message';
import { space } from '@/constants/theme';
import { newestFirst, setStore } from '@/data/sets/set-store';
import { NewSetForm } from '@/features/sets/new-set-form';
import { openSet } from '@/features/sets/open-set';
import { UnreadSetsNotice } from '@/features/sets/set-notices';
import { SetRow } from '@/features/sets/set-row';
import { useStore } from '@/hooks/use-store';

import { loadStores } from './start-up';

export function SetsScreen() {
  const { t } = useTranslation();
  const { items, unreadable } = useStore(setStore);
  const [naming, setNaming] = useState(false);
  const newButton = <PillButton icon="add" label={t('sets.new')} onPress={() => setNaming(true)} />;

  const heading = (
    <YStack gap={12} paddingBottom={space.sm}>
      <XStack flexWrap="wrap" alignItems="center" justifyContent="space-between" gap={space.sm}>
        <Heading level={1}>{t('sets.title')}</Heading>
        {items.size > 0 && newButton}
      </XStack>
      <UnreadSetsNotice onRetry={() => void loadStores()} />
    </YStack>
  );

  return (
    <Page>
      {items.size > 0 ? (
        <PageList
          room={DOCK_ROOM}
          data={newestFirst(items.values())}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => <SetRow set={item} />}
          ListHeaderComponent={heading}
        />
      ) : (
        <PageScroll room={DOCK_ROOM}>
          {heading}
          {!unreadable && (
            <StateMessage icon="list-outline" title={t('sets.empty')} hint={t('sets.emptyHint')}>
              {newButton}
            </StateMessage>
          )}
        </PageScroll>
      )}
      {naming && (
        <BottomSheet title={t('sets.new')} onClose={() => setNaming(false)}>
          <NewSetForm
            autoFocus
            songIds={[]}
            onCreated={(id) => {
              setNaming(false);
              openSet(id);
            }}
          />
        </BottomSheet>
      )}
    </Page>
  );
}
