import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { XStack } from 'tamagui';

import { Copy } from '@/components/ui/copy';
import { Icon } from '@/components/ui/icon';
import { RoundButton } from '@/components/ui/round-button';
import { Touchable } from '@/components/ui/touchable';
import { colors, corner, space } from '@/constants/theme';

interface StageBarProps {
  number: number;
  total: number;
  blinking: boolean;
  onLeave: () => void;
  onJump: () => void;
  onBlinkingChange: (blinking: boolean) => void;
}

export function StageBar({ number, total, blinking, onLeave, onJump, onBlinkingChange }: StageBarProps) {
  const { t } = useTranslation();
  const place = `${number} / ${total}`;
  return (
    <XStack alignItems="center" justifyContent="space-between" gap={space.sm}>
      <RoundButton icon="close" label={t('stage.leave')} onPress={onLeave} />
      <Touchable aria-label={`${t('stage.jump')}, ${place}`} onPress={onJump} style={styles.jump}>
        <Icon name="list" tone="quiet" />
        <Copy testID="stage-place" kind="heading">
          {place}
        </Copy>
      </Touchable>
      <RoundButton
        role="switch"
        aria-checked={blinking}
        icon={blinking ? 'flash' : 'flash-off-outline'}
        label={t('stage.blink')}
        onPress={() => onBlinkingChange(!blinking)}
      />
    </XStack>
  );
}

const styles = StyleSheet.create({
  jump: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    borderRadius: corner.pill,
    backgroundColor: colors.inset,
  },
});
