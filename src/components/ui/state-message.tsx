import type { ReactNode } from 'react';
import { YStack } from 'tamagui';

import { space, type Tone } from '@/constants/theme';

import { Copy, Heading } from './copy';
import { Icon, type IconName } from './icon';

interface StateMessageProps {
  /** 1 where the message is all that the screen holds. */
  level?: 1 | 2;
  icon: IconName;
  tone?: Tone;
  title: string;
  hint: string;
  /** What to do next. */
  children?: ReactNode;
}

/** An empty or error state. */
export function StateMessage({ level, icon, tone = 'accent', title, hint, children }: StateMessageProps) {
  return (
    <YStack
      flexGrow={1}
      alignItems="center"
      justifyContent="center"
      gap={space.md}
      paddingVertical={space.lg}>
      <Icon name={icon} size={52} tone={tone} />
      <YStack aria-live="polite" width="100%" maxWidth={340} gap={space.sm}>
        <Heading
          level={level}
          kind="heading"
          style={{ textAlign: 'center', maxWidth: 290, alignSelf: 'center' }}>
          {title}
        </Heading>
        <Copy tone="quiet" style={{ textAlign: 'center' }}>
          {hint}
        </Copy>
      </YStack>
      {children}
    </YStack>
  );
}
