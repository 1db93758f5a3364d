import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { folderNumberSchema, MAX_FOLDER_NUMBER, type FolderPlace } from '@/core/catalog/folder-numbers';
import { setFolderNumber } from '@/data/pedal/catalog-store';

/** The field for one folder's number, and the two ways to answer. */
export function useFolderAnswer({ folder, number }: FolderPlace, onAnswered: () => void) {
  const { t } = useTranslation();
  const savedText = String(number ?? '');
  const [text, setText] = useState(savedText);
  const [problem, setProblem] = useState<'folders.invalid' | 'common.notSaved' | null>(null);

  const answer = async (answered: number | null) => {
    if ((await setFolderNumber(folder.id, answered)).ok) onAnswered();
    else setProblem('common.notSaved');
  };

  const saveNumber = () => {
    const typed = folderNumberSchema.safeParse(Number(text)).data;
    if (typed === undefined) setProblem('folders.invalid');
    else void answer(typed);
  };

  const field = {
    autoFocus: true,
    selectTextOnFocus: true,
    inputMode: 'numeric' as const,
    label: t('folders.number'),
    error: problem && t(problem, { max: MAX_FOLDER_NUMBER }),
    value: text,
    onChangeText: (typed: string) => {
      setText(typed);
      setProblem(null);
    },
    onSubmitEditing: saveNumber,
  };

  return { field, changed: text !== savedText, saveNumber, saveAbsent: () => void answer(null) };
}
