import { useTranslation } from 'react-i18next';

import { Dialog } from '@/components/ui/dialog';
import { PillButton } from '@/components/ui/pill-button';
import { TextField } from '@/components/ui/text-field';
import type { FolderPlace } from '@/core/catalog/folder-numbers';

import { describeMissingNumber } from './describe-place';
import { useFolderAnswer } from './use-folder-answer';

export function FolderNumberDialog({ place, onClose }: { place: FolderPlace; onClose: () => void }) {
  const { t } = useTranslation();
  const { field, saveNumber, saveAbsent } = useFolderAnswer(place, onClose);
  const hint = t('folders.dialogHint');

  return (
    <Dialog
      title={place.folder.name}
      hint={place.displaced ? `${describeMissingNumber(place, t)} ${hint}` : hint}
      confirmLabel={t('common.save')}
      onConfirm={saveNumber}
      onCancel={onClose}>
      <TextField {...field} />
      <PillButton label={t('folders.absent')} onPress={saveAbsent} />
    </Dialog>
  );
}
