import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { YStack } from 'tamagui';

import { Copy, Heading } from '@/components/ui/copy';
import { Dialog } from '@/components/ui/dialog';
import { DOCK_ROOM } from '@/components/ui/dock';
import { GroupHeading } from '@/components/ui/group';
import { Page } from '@/components/ui/page';
import { PageList } from '@/components/ui/page-list';
import { PillButton } from '@/components/ui/pill-button';
import { space } from '@/constants/theme';
import type { FolderPlace } from '@/core/catalog/folder-numbers';
import { folderNumbersStore, folderPlacesStore, resetFolderNumbers } from '@/data/pedal/catalog-store';
import { CardSection } from '@/features/pedal/card-section';
import { FolderListItem } from '@/features/pedal/folder-list-item';
import { FolderNumberDialog } from '@/features/pedal/folder-number-dialog';
import { FolderQuestion } from '@/features/pedal/folder-question';
import { MidiChannel } from '@/features/pedal/midi-channel';
import { useStore } from '@/hooks/use-store';
import { watchWrite } from '@/lib/failed-write';

export function PedalScreen() {
  const { t } = useTranslation();
  const places = useStore(folderPlacesStore);
  const hasAnswers = Object.keys(useStore(folderNumbersStore)).length > 0;
  const [editing, setEditing] = useState<FolderPlace | null>(null);
  const [resetting, setResetting] = useState(false);

  const reset = async () => {
    setResetting(false);
    await watchWrite(resetFolderNumbers());
  };

  return (
    <Page>
      <PageList
        room={DOCK_ROOM}
        data={places}
        keyExtractor={({ folder }) => folder.id}
        renderItem={({ item, index }) => (
          <FolderListItem
            place={item}
            first={index === 0}
            last={index === places.length - 1}
            onPress={() => setEditing(item)}
          />
        )}
        ListHeaderComponent={
          <YStack gap={space.md} paddingBottom={space.md}>
            <Heading level={1}>{t('pedal.title')}</Heading>
            <CardSection />
            <MidiChannel />
            <YStack gap={space.xs}>
              <GroupHeading>{t('folders.title')}</GroupHeading>
              <Copy kind="note" tone="quiet">
                {t('folders.hint')}
              </Copy>
            </YStack>
            <FolderQuestion />
            {hasAnswers && (
              <PillButton icon="arrow-undo" label={t('folders.reset')} onPress={() => setResetting(true)} />
            )}
          </YStack>
        }
      />
      {editing && <FolderNumberDialog place={editing} onClose={() => setEditing(null)} />}
      {resetting && (
        <Dialog
          destructive
          title={t('folders.resetQuestion')}
          hint={t('folders.resetHint')}
          confirmLabel={t('folders.resetConfirm')}
          onConfirm={() => void reset()}
          onCancel={() => setResetting(false)}
        />
      )}
    </Page>
  );
}
