import { YStack } from 'tamagui';

import { colors, corner } from '@/constants/theme';

import { Icon, type IconName } from './icon';
import { Touchable, type TouchableProps } from './touchable';

interface RoundButtonProps extends Omit<TouchableProps, 'children' | 'style'> {
  icon: IconName;
  label: string;
}

export function RoundButton({ icon, label, ...props }: RoundButtonProps) {
  return (
    <Touchable aria-label={label} style={{ alignItems: 'center' }} {...props}>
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
