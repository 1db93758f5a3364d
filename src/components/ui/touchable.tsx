import type { ReactNode } from 'react';
import {
  Pressable,
  type GestureResponderEvent,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';

import { pressSpring, size } from '@/constants/theme';
import { isSecondTap } from '@/lib/second-tap';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

export interface TouchableProps extends Omit<PressableProps, 'style' | 'children' | 'onPressOut'> {
  style?: StyleProp<ViewStyle>;
  /** Two quick taps count twice, as on a stepper. Otherwise the second is dropped. */
  repeatable?: boolean;
  children: ReactNode;
}

let lastTapWasRepeatable = false;

/** The first half of a double tap may have brought another control under the finger. */
function tapCounts(event: GestureResponderEvent, repeatable: boolean): boolean {
  const counts = !isSecondTap(event) || (repeatable && lastTapWasRepeatable);
  lastTapWasRepeatable = repeatable;
  return counts;
}

/** Anything that can be tapped: large enough for a thumb, and it dims and shrinks under one. */
export function Touchable({
  style,
  disabled,
  repeatable = false,
  onPress,
  onPressIn,
  ...props
}: TouchableProps) {
  const depth = useSharedValue(0);
  const pressed = useAnimatedStyle(() => ({
    opacity: disabled ? 0.45 : 1 - 0.3 * depth.get(),
    transform: [{ scale: 1 - 0.025 * depth.get() }],
  }));

  return (
    <AnimatedPressable
      role="button"
      disabled={disabled}
      onPress={(event) => tapCounts(event, repeatable) && onPress?.(event)}
      onPressIn={(event) => {
        depth.set(withSpring(1, pressSpring));
        onPressIn?.(event);
      }}
      onPressOut={() => depth.set(withSpring(0, pressSpring))}
      style={[{ minHeight: size.touch, minWidth: size.touch, justifyContent: 'center' }, style, pressed]}
      {...props}
    />
  );
}
