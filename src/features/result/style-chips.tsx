import { useTranslation } from 'react-i18next';

import { ChipRow } from '@/components/ui/chip-row';
import type { RankItem } from '@/core/ranking/types';

interface StyleChipsProps {
  ranking: readonly RankItem[];
  folderId: string | null;
  onChange: (folderId: string | null) => void;
}

/** The folders, led by those that hold the best patterns. */
export function StyleChips({ ranking, folderId, onChange }: StyleChipsProps) {
  const { t } = useTranslation();
  const folders = new Map(ranking.map(({ pattern }) => [pattern.folderId, pattern.folder]));
  return (
    <ChipRow
      label={t('ranking.style')}
      options={[
        { value: null, label: t('ranking.allStyles') },
        ...Array.from(folders, ([value, label]) => ({ value, label })),
      ]}
      value={folderId}
      onChange={onChange}
    />
  );
}
