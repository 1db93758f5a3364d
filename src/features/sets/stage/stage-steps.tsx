import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { XStack, YStack } from 'tamagui';

import { Icon } from '@/components/ui/icon';
import { Touchable } from '@/components/ui/touchable';
import { colors, corner, space } from '@/constants/theme';

import { useStageScale } from './stage-scale';
import { StageText } from './stage-text';

interface StageStepsProps {
  atStart: boolean;
  /** Undefined at the end of the set. */
  nextTitle: string | undefined;
  onStep: (by: 1 | -1) => void;
}

export function StageSteps({ atStart, nextTitle, onStep }: StageStepsProps) {
  const { t } = useTranslation();
  const { sideways, fit } = useStageScale();
  const minHeight = Math.max(56, fit(sideways ? 64 : 92));
  return (
    <XStack gap={space.sm}>
      <Touchable
        repeatable
        aria-label={t('stage.previous')}
        disabled={atStart}
        onPress={() => onStep(-1)}
        style={[styles.step, { minHeight, width: fit(sideways ? 150 : 92) }]}>
        <Icon name="chevron-back" size={fit(40)} />
      </Touchable>
      <Touchable
        repeatable
        disabled={nextTitle === undefined}
        onPress={() => onStep(1)}
        style={[styles.step, styles.next, { minHeight }]}>
        <YStack flex={1}>
          {nextTitle !== undefined && (
            <StageText points={15} tone="onWash">
              {t('stage.next')}
            </StageText>
          )}
          <StageText testID="stage-next" points={26} numberOfLines={1}>
            {nextTitle ?? t('stage.end')}
          </StageText>
        </YStack>
        {nextTitle !== undefined && <Icon name="chevron-forward" size={fit(40)} tone="onWash" />}
      </Touchable>
    </XStack>
  );
}

const styles = StyleSheet.create({
  step: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: corner.hero,
    backgroundColor: colors.inset,
  },
  next: {
    flex: 1,
    paddingLeft: space.md,
    paddingRight: space.sm,
    borderWidth: 1,
    borderColor: colors.accentOutline,
    backgroundColor: colors.accentWash,
  },
});
