import type { ReactNode } from 'react';
import { XStack, YStack } from 'tamagui';

import { colors, corner, space } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/use-announcement';

import { Copy } from './copy';
import { Icon, type IconName } from './icon';

const LOOKS = {
  info: { icon: 'information-circle-outline', tone: 'accent', wash: colors.accentWash },
  done: { icon: 'checkmark-circle-outline', tone: 'accent', wash: colors.accentWash },
  caution: { icon: 'alert-circle-outline', tone: 'amber', wash: colors.amberWash },
  error: { icon: 'warning-outline', tone: 'danger', wash: colors.dangerWash },
} as const;

export interface NoticeProps {
  look: keyof typeof LOOKS;
  icon?: IconName;
  title: string;
  hint?: string;
  /** Buttons that answer it. */
  children?: ReactNode;
}

/** A message that stays in the page, beside what it is about. */
export function Notice({ look, icon, title, hint, children }: NoticeProps) {
  const isOutcome = look === 'error' || look === 'done';
  useAnnouncement(isOutcome ? title : null);
  return (
    <YStack
      role={isOutcome ? 'alert' : undefined}
      gap={space.sm}
      padding={12}
      borderRadius={corner.row}
      backgroundColor={LOOKS[look].wash}>
      <XStack gap={space.sm}>
        <Icon name={icon ?? LOOKS[look].icon} tone={LOOKS[look].tone} />
        <YStack flex={1} gap={2}>
          <Copy kind="strong">{title}</Copy>
          {hint && (
            <Copy kind="note" style={{ opacity: 0.8 }}>
              {hint}
            </Copy>
          )}
        </YStack>
      </XStack>
      {children && (
        <XStack flexWrap="wrap" gap={space.sm}>
          {children}
        </XStack>
      )}
    </YStack>
  );
}
