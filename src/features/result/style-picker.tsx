import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';

import { BottomSheet } from '@/components/ui/bottom-sheet';
import { radioGroupProps } from '@/components/ui/choice';
import { Copy } from '@/components/ui/copy';
import { ActionRow } from '@/components/ui/group';
import { Icon } from '@/components/ui/icon';
import { SearchField } from '@/components/ui/search-field';
import { space } from '@/constants/theme';
import type { RankItem } from '@/core/ranking/types';
import { foldText } from '@/lib/search-words';

/** As many as the pedal comes with. */
const UNSEARCHED_FOLDERS = 30;

interface FolderChoice {
  readonly id: string | null;
  readonly name: string;
  count: number;
}

/** Led by the folders that hold the best patterns. */
function stylesOf(ranking: readonly RankItem[]): FolderChoice[] {
  const styles = new Map<string, FolderChoice>();
  for (const { pattern } of ranking) {
    const style = styles.get(pattern.folderId) ?? { id: pattern.folderId, name: pattern.folder, count: 0 };
    style.count++;
    styles.set(pattern.folderId, style);
  }
  return [...styles.values()];
}

interface StylePickerProps {
  ranking: readonly RankItem[];
  folderId: string | null;
  onChoose: (folderId: string | null) => void;
  onClose: () => void;
}

export function StylePicker({ ranking, folderId, onChoose, onClose }: StylePickerProps) {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const styles = stylesOf(ranking);
  const found = styles.filter(({ name }) => foldText(name).includes(foldText(query.trim())));

  return (
    <BottomSheet tall title={t('ranking.style')} hint={t('ranking.styleHint')} onClose={onClose}>
      {styles.length > UNSEARCHED_FOLDERS && (
        <SearchField label={t('ranking.searchStyles')} value={query} onChange={setQuery} />
      )}
      <FlatList
        {...radioGroupProps(t('ranking.style'))}
        keyboardShouldPersistTaps="handled"
        initialNumToRender={UNSEARCHED_FOLDERS}
        style={{ marginHorizontal: -space.md }}
        data={[{ id: null, name: t('ranking.allStyles'), count: ranking.length }, ...found]}
        keyExtractor={({ id }) => id ?? ''}
        renderItem={({ item: { id, name, count } }) => (
          <ActionRow
            role="radio"
            aria-label={name}
            aria-checked={id === folderId}
            label={name}
            onPress={() => onChoose(id)}>
            <Copy kind="note" tone="quiet">
              {t('common.number', { number: count })}
            </Copy>
            <Icon
              name={id === folderId ? 'checkmark-circle' : 'ellipse-outline'}
              size={22}
              tone={id === folderId ? 'accent' : 'quiet'}
            />
          </ActionRow>
        )}
      />
    </BottomSheet>
  );
}
