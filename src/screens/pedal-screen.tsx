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
import type { CatalogFolder } from '@/core/catalog/types';
import { cardStore } from '@/data/pedal/card-store';
import { catalogStore, resetFolderNumbers } from '@/data/pedal/catalog-store';
import { settingsStore } from '@/data/settings/settings-store';
import { CardSection } from '@/features/pedal/card-section';
import { FolderNumberDialog } from '@/features/pedal/folder-number-dialog';
import { FolderRow } from '@/features/pedal/folder-row';
import { useStore } from '@/hooks/use-store';
import { watchWrite } from '@/lib/failed-write';

export function PedalScreen() {
  const { t } = useTranslation();
  const folders = [...useStore(catalogStore).folders].sort((a, b) => a.number - b.number);
  const settings = useStore(settingsStore);
  const { folderNumbers } = useStore(cardStore) ?? settings;
  const [editing, setEditing] = useState<CatalogFolder | null>(null);
  const [resetting, setResetting] = useState(false);
  const isSet = ({ id }: CatalogFolder) => Object.hasOwn(folderNumbers, id);

  const reset = async () => {
    setResetting(false);
    await watchWrite(resetFolderNumbers());
  };

  return (
    <Page>
      <PageList
        room={DOCK_ROOM}
        data={folders}
        keyExtractor={({ id }) => id}
        renderItem={({ item, index }) => (
          <FolderRow
            folder={item}
            setByPlayer={isSet(item)}
            first={index === 0}
            last={index === folders.length - 1}
            onPress={() => setEditing(item)}
          />
        )}
        ListHeaderComponent={
          <YStack gap={space.md} paddingBottom={space.md}>
            <Heading level={1}>{t('pedal.title')}</Heading>
            <CardSection />
            <YStack gap={space.xs}>
              <GroupHeading>{t('folders.title')}</GroupHeading>
              <Copy kind="note" tone="quiet">
                {t('folders.hint')}
              </Copy>
            </YStack>
            {folders.some(isSet) && (
              <PillButton icon="arrow-undo" label={t('folders.reset')} onPress={() => setResetting(true)} />
            )}
          </YStack>
        }
      />
      {editing && <FolderNumberDialog folder={editing} onClose={() => setEditing(null)} />}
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
