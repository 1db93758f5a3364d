import type { ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';

import { pressSpring, size } from '@/constants/theme';
import { isSecondTap } from '@/lib/second-tap';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

export interface TouchableProps extends Omit<PressableProps, 'style' | 'children' | 'onPressOut'> {
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Anything that can be tapped: large enough for a thumb, and it dims and shrinks under one. */
export function Touchable({ style, disabled, onPress, onPressIn, ...props }: TouchableProps) {
  const depth = useSharedValue(0);
  const pressed = useAnimatedStyle(() => ({
    opacity: disabled ? 0.45 : 1 - 0.3 * depth.get(),
    transform: [{ scale: 1 - 0.025 * depth.get() }],
  }));

  return (
    <AnimatedPressable
      role="button"
      disabled={disabled}
      // The first tap may have brought another control under the finger.
      onPress={(event) => isSecondTap(event) || onPress?.(event)}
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
