import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { XStack } from 'tamagui';

import { colors, corner } from '@/constants/theme';

import { Copy } from '../ui/copy';
import { Icon } from '../ui/icon';
import { Touchable } from '../ui/touchable';

export const CHOOSE_BUTTON_WIDTH = 68;

interface ChooseButtonProps {
  name: string;
  chosen: boolean;
  onPress: () => void;
}

/** Keeps a row's pattern for the song, and then shows that it is kept. */
export function ChooseButton({ name, chosen, onPress }: ChooseButtonProps) {
  const { t } = useTranslation();
  return (
    <Touchable
      testID="use-pattern"
      aria-label={t(chosen ? 'choice.inUseNamed' : 'choice.useNamed', { name })}
      onPress={onPress}
      style={styles.target}>
      <XStack
        height={34}
        alignItems="center"
        justifyContent="center"
        borderRadius={corner.pill}
        borderWidth={1}
        borderColor={chosen ? colors.accent : colors.accentOutline}
        backgroundColor={chosen ? colors.accent : 'transparent'}>
        {chosen ? (
          <Icon name="checkmark" tone="onAccent" />
        ) : (
          <Copy kind="label" tone="onWash" maxFontSizeMultiplier={1.2}>
            {t('choice.useShort')}
          </Copy>
        )}
      </XStack>
    </Touchable>
  );
}

const styles = StyleSheet.create({ target: { width: CHOOSE_BUTTON_WIDTH } });
