import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { XStack, YStack } from 'tamagui';

import { colors, corner, floatShadow, space } from '@/constants/theme';

import { Copy, Heading } from './copy';
import { Cover } from './cover';
import { PillButton } from './pill-button';

interface DialogProps {
  title: string;
  hint: string;
  confirmLabel: string;
  destructive?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
  children?: ReactNode;
}

/** A question over the screen, open for as long as it is rendered. `Alert` does nothing in a browser. */
export function Dialog({
  title,
  hint,
  confirmLabel,
  destructive,
  onConfirm,
  onCancel,
  children,
}: DialogProps) {
  const { t } = useTranslation();
  return (
    <Cover label={title} onRequestClose={onCancel}>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.centre}>
        <YStack
          width="100%"
          maxWidth={380}
          gap={space.md}
          padding={space.lg}
          borderRadius={corner.hero}
          borderWidth={1}
          borderColor={colors.hairline}
          backgroundColor={colors.page}
          boxShadow={floatShadow}>
          <YStack gap={space.sm}>
            <Heading>{title}</Heading>
            <Copy tone="quiet">{hint}</Copy>
          </YStack>
          {children}
          <XStack flexWrap="wrap" gap={space.sm}>
            <PillButton look="plain" label={t('common.cancel')} onPress={onCancel} style={styles.button} />
            <PillButton
              look={destructive ? 'danger' : 'primary'}
              label={confirmLabel}
              onPress={onConfirm}
              style={styles.button}
            />
          </XStack>
        </YStack>
      </ScrollView>
    </Cover>
  );
}

const styles = StyleSheet.create({
  centre: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.md,
    paddingVertical: space.xl * 2,
  },
  button: { flexGrow: 1 },
});
