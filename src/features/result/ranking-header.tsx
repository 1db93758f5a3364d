import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { XStack, YStack } from 'tamagui';

import { describeStrength } from '@/components/pattern/describe-reasons';
import { Copy, Heading } from '@/components/ui/copy';
import { Icon } from '@/components/ui/icon';
import { SearchField } from '@/components/ui/search-field';
import { Touchable } from '@/components/ui/touchable';
import { colors, corner, size, space } from '@/constants/theme';
import { adviceStrength } from '@/core/ranking/rank-patterns';
import type { RankItem, SongDescription } from '@/core/ranking/types';

import { StylePicker } from './style-picker';
import type { PatternFilter } from './use-pattern-filter';

const STRENGTH_LOOKS = {
  close: { icon: 'checkmark-circle', tone: 'accent' },
  usable: { icon: 'ellipse-outline', tone: 'quiet' },
  nearest: { icon: 'alert-circle', tone: 'amber' },
} as const;

interface RankingHeaderProps {
  rhythm: SongDescription;
  ranking: readonly RankItem[];
  filter: PatternFilter;
  onSearchFocus: () => void;
}

/** How far the advice can be trusted, and the ways to narrow the list. */
export function RankingHeader({ rhythm, ranking, filter, onSearchFocus }: RankingHeaderProps) {
  const { t } = useTranslation();
  const [picking, setPicking] = useState(false);
  const strength = adviceStrength(rhythm, ranking[0]);
  const { label, hint } = describeStrength(strength, t);
  const { icon, tone } = STRENGTH_LOOKS[strength];
  const { folder } = filter;
  const style = folder?.name ?? t('ranking.allStyles');

  return (
    <YStack gap={space.sm} paddingVertical={space.xs}>
      <YStack>
        <XStack flexWrap="wrap" alignItems="center" justifyContent="space-between" columnGap={space.sm}>
          <Heading>{t('ranking.title')}</Heading>
          <XStack accessible alignItems="center" gap={space.xs}>
            <Icon name={icon} size={15} tone={tone} />
            <Copy testID="strength" kind="label" tone={tone}>
              {label}
            </Copy>
          </XStack>
        </XStack>
        {strength === 'nearest' && (
          <Copy kind="note" tone="quiet">
            {hint}
          </Copy>
        )}
      </YStack>
      <XStack gap={space.sm}>
        <YStack flex={1}>
          <SearchField
            label={t('ranking.search')}
            placeholder={t('ranking.searchShort')}
            value={filter.query}
            onChange={filter.setQuery}
            onFocus={onSearchFocus}
          />
        </YStack>
        <Touchable
          aria-label={t('ranking.styleChosen', { style })}
          onPress={() => setPicking(true)}
          style={{ maxWidth: '50%' }}>
          <XStack
            minHeight={size.field}
            alignItems="center"
            gap={space.xs}
            paddingLeft={space.md}
            paddingRight={12}
            borderRadius={corner.pill}
            backgroundColor={folder ? colors.accent : colors.panel}>
            <Copy
              kind="label"
              tone={folder ? 'onAccent' : 'text'}
              style={{ flexShrink: 1 }}
              numberOfLines={1}>
              {style}
            </Copy>
            <Icon name="chevron-down" size={16} tone={folder ? 'onAccent' : 'quiet'} />
          </XStack>
        </Touchable>
      </XStack>
      {picking && (
        <StylePicker
          ranking={ranking}
          folderId={folder?.id ?? null}
          onChoose={(folderId) => {
            filter.setFolderId(folderId);
            setPicking(false);
          }}
          onClose={() => setPicking(false)}
        />
      )}
    </YStack>
  );
}
