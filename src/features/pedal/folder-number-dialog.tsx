import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Dialog } from '@/components/ui/dialog';
import { TextField } from '@/components/ui/text-field';
import { folderNumberSchema, MAX_FOLDER_NUMBER } from '@/core/catalog/folder-numbers';
import type { CatalogFolder } from '@/core/catalog/types';
import { setFolderNumber } from '@/data/pedal/catalog-store';

export function FolderNumberDialog({ folder, onClose }: { folder: CatalogFolder; onClose: () => void }) {
  const { t } = useTranslation();
  const [text, setText] = useState(String(folder.number));
  const [error, setError] = useState<string | null>(null);

  const save = async () => {
    const number = folderNumberSchema.safeParse(Number(text)).data;
    if (number === undefined) setError(t('folders.invalid', { max: MAX_FOLDER_NUMBER }));
    else if ((await setFolderNumber(folder.id, number)).ok) onClose();
    else setError(t('common.notSaved'));
  };

  return (
    <Dialog
      title={folder.name}
      hint={t('folders.dialogHint')}
      confirmLabel={t('common.save')}
      onConfirm={() => void save()}
      onCancel={onClose}>
      <TextField
        autoFocus
        selectTextOnFocus
        inputMode="numeric"
        label={t('folders.number')}
        error={error}
        value={text}
        onChangeText={(typed) => {
          setText(typed);
          setError(null);
        }}
        onSubmitEditing={() => void save()}
      />
    </Dialog>
  );
}
