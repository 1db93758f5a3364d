import { useEffect } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { YStack } from 'tamagui';

import { colors, corner, floatShadow, size, space } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/use-announcement';

import { Copy } from './copy';
import { Icon, type IconName } from './icon';
import { Touchable } from './touchable';

interface ToastProps {
  icon?: IconName;
  message: string;
  lines?: number;
  detail?: string | null;
  actionLabel: string;
  onAction: () => void;
}

export function Toast({ icon, message, lines, detail, actionLabel, onAction }: ToastProps) {
  useAnnouncement(detail ? `${message}. ${detail}` : message);
  // An open keyboard would hide it.
  useEffect(() => Keyboard.dismiss(), []);
  return (
    <Animated.View role="alert" entering={FadeInDown.duration(160)} style={styles.toast}>
      {icon && <Icon name={icon} tone="danger" />}
      <YStack flex={1} marginVertical={space.sm}>
        <Copy kind="label" numberOfLines={lines}>
          {message}
        </Copy>
        {!!detail && (
          <Copy kind="note" tone="quiet" numberOfLines={3}>
            {detail}
          </Copy>
        )}
      </YStack>
      {/* The next toast takes this one's place, and its action may be wanted right away. */}
      <Touchable repeatable onPress={onAction} style={styles.action}>
        <Copy kind="strong" tone="accent">
          {actionLabel}
        </Copy>
      </Touchable>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  toast: {
    width: '100%',
    maxWidth: 440,
    minHeight: size.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingLeft: space.md,
    borderRadius: corner.hero,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.toast,
    boxShadow: floatShadow,
  },
  action: { paddingHorizontal: space.md },
});
