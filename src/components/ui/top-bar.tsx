import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { XStack } from 'tamagui';

import { colors, space } from '@/constants/theme';
import { goBack } from '@/lib/navigation';

import { RoundButton } from './round-button';

export function TopBar({ onBack = goBack, children }: { onBack?: () => void; children?: ReactNode }) {
  const { t } = useTranslation();
  return (
    <XStack
      alignItems="center"
      gap={space.sm}
      paddingHorizontal={space.md - 3}
      paddingBottom={space.sm}
      borderBottomWidth={StyleSheet.hairlineWidth}
      borderColor={colors.hairline}>
      <RoundButton icon="chevron-back" label={t('common.back')} onPress={() => onBack()} />
      {children}
    </XStack>
  );
}
