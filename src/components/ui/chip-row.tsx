import { FlatList } from 'react-native';
import { XStack } from 'tamagui';

import { colors, corner, space } from '@/constants/theme';

import { radioGroupProps, radioProps, type ChoiceProps } from './choice';
import { Copy } from './copy';
import { Touchable } from './touchable';

/** One choice among many, scrolling out to the screen's edges. */
export function ChipRow<Value extends string | null>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>) {
  return (
    <FlatList
      horizontal
      {...radioGroupProps(label)}
      indicatorStyle="white"
      keyboardShouldPersistTaps="handled"
      data={options}
      windowSize={9}
      keyExtractor={(option) => option.value ?? ''}
      style={{ marginHorizontal: -space.md }}
      contentContainerStyle={{ gap: space.sm, paddingHorizontal: space.md }}
      renderItem={({ item }) => {
        const chosen = item.value === value;
        return (
          <Touchable {...radioProps(chosen, () => onChange(item.value))}>
            <XStack
              paddingHorizontal={space.md}
              paddingVertical={space.sm}
              borderRadius={corner.pill}
              backgroundColor={chosen ? colors.accent : colors.panel}>
              <Copy
                kind="label"
                tone={chosen ? 'onAccent' : 'text'}
                numberOfLines={1}
                style={{ maxWidth: 200 }}>
                {item.label}
              </Copy>
            </XStack>
          </Touchable>
        );
      }}
    />
  );
}
