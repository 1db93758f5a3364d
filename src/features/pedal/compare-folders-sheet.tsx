import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { XStack, YStack } from 'tamagui';

import { BottomSheet } from '@/components/ui/bottom-sheet';
import { Copy } from '@/components/ui/copy';
import { Group } from '@/components/ui/group';
import { PillButton } from '@/components/ui/pill-button';
import { FieldError, TextField } from '@/components/ui/text-field';
import { UnsavedInput } from '@/components/ui/unsaved-input';
import { space } from '@/constants/theme';
import type { FolderPlace } from '@/core/catalog/folder-numbers';
import { confirmFolderNumbers, folderPlacesStore } from '@/data/pedal/catalog-store';
import { useStore } from '@/hooks/use-store';

import { describeMissingNumber } from './describe-place';
import { FolderRow } from './folder-row';
import { useFolderAnswer } from './use-folder-answer';

/** In place of its row, so that the player keeps the place in the list. */
function FolderCorrection({ place, onClose }: { place: FolderPlace; onClose: () => void }) {
  const { t } = useTranslation();
  const { field, changed, saveNumber, saveAbsent } = useFolderAnswer(place, onClose);
  return (
    <YStack gap={space.sm} padding={space.md}>
      <Copy kind="strong">{place.folder.name}</Copy>
      <TextField {...field} />
      <XStack flexWrap="wrap" gap={space.sm}>
        <PillButton label={t('folders.absent')} onPress={saveAbsent} style={{ flexGrow: 1 }} />
        <PillButton look="primary" label={t('common.save')} onPress={saveNumber} style={{ flexGrow: 1 }} />
      </XStack>
      {changed && <UnsavedInput />}
    </YStack>
  );
}

export function CompareFoldersSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const places = useStore(folderPlacesStore);
  const [correctingId, setCorrectingId] = useState<string | null>(null);
  const [problem, setProblem] = useState<'folders.saveFirst' | 'common.notSaved' | null>(null);

  const correct = (folderId: string | null) => {
    setCorrectingId(folderId);
    setProblem(null);
  };

  const confirm = async () => {
    // The number that is being corrected is known to be wrong.
    if (correctingId !== null) setProblem('folders.saveFirst');
    else if ((await confirmFolderNumbers()).ok) onClose();
    else setProblem('common.notSaved');
  };

  return (
    <BottomSheet title={t('folders.compareTitle')} hint={t('folders.compareHint')} onClose={onClose}>
      <Group>
        {places.map((place) =>
          place.folder.id === correctingId ? (
            <FolderCorrection key={place.folder.id} place={place} onClose={() => correct(null)} />
          ) : (
            <FolderRow
              key={place.folder.id}
              place={place}
              hint={describeMissingNumber(place, t)}
              onPress={() => correct(place.folder.id)}
            />
          ),
        )}
      </Group>
      <FieldError message={problem && t(problem)} />
      {/* Not in the footer: it confirms the whole list, so it comes after the whole list. */}
      <PillButton look="primary" label={t('folders.allMatch')} onPress={() => void confirm()} />
    </BottomSheet>
  );
}
