import { YStack } from 'tamagui';

import { colors, corner } from '@/constants/theme';

import { Icon, type IconName } from './icon';
import { Touchable } from './touchable';

interface RoundButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
}

export function RoundButton({ icon, label, onPress }: RoundButtonProps) {
  return (
    <Touchable aria-label={label} onPress={onPress} style={{ alignItems: 'center' }}>
      <YStack
        width={38}
        height={38}
        alignItems="center"
        justifyContent="center"
        borderRadius={corner.pill}
        backgroundColor={colors.accentWash}>
        <Icon name={icon} />
      </YStack>
    </Touchable>
  );
}
