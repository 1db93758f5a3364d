import { StyleSheet, useWindowDimensions } from 'react-native';
import { XStack, YStack } from 'tamagui';

import { colors, corner, size, space } from '@/constants/theme';

import { radioGroupProps, radioProps, type ChoiceProps } from './choice';
import { Copy } from './copy';
import { Touchable } from './touchable';

export function CapsuleSwitcher<Value extends string>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>) {
  // Two even rows look better than one option left over.
  const crowded = options.length * size.touch > useWindowDimensions().width - 2 * space.md;
  const flexBasis = crowded ? (`${Math.floor(100 / Math.ceil(options.length / 2))}%` as const) : 'auto';
  return (
    <XStack
      {...radioGroupProps(label)}
      flexGrow={1}
      flexWrap="wrap"
      maxWidth="100%"
      borderRadius={corner.row}
      backgroundColor={colors.inset}>
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Touchable
            key={option.value}
            {...radioProps(chosen, () => onChange(option.value))}
            style={[styles.option, { flexBasis }]}>
            {chosen && (
              <YStack
                position="absolute"
                inset={space.xs}
                borderRadius={corner.tile}
                borderWidth={1}
                borderColor={colors.accentOutline}
                backgroundColor={colors.accentWash}
              />
            )}
            <Copy kind="label" tone={chosen ? 'text' : 'quiet'} style={{ textAlign: 'center' }}>
              {option.label}
            </Copy>
          </Touchable>
        );
      })}
    </XStack>
  );
}

const styles = StyleSheet.create({ option: { flexGrow: 1, paddingHorizontal: 10 } });
