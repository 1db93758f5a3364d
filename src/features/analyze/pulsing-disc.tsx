import { LinearGradient } from 'expo-linear-gradient';
import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';
import { YStack } from 'tamagui';

import { Icon } from '@/components/ui/icon';
import { accentGradient, colors, corner, space } from '@/constants/theme';

const DIAMETER = 136;
const PULSE_MS = 1000;

export function PulsingDisc() {
  const phase = useSharedValue(0);
  useEffect(() => phase.set(withRepeat(withTiming(1, { duration: PULSE_MS }), -1)), [phase]);
  const wave = useAnimatedStyle(() => ({
    opacity: 1 - phase.get(),
    transform: [{ scale: 1 + 0.45 * phase.get() }],
  }));
  const beat = useAnimatedStyle(() => ({
    transform: [{ scale: 1 + 0.05 * Math.sin(Math.PI * phase.get()) }],
  }));

  return (
    <YStack width={DIAMETER} height={DIAMETER} margin={space.md}>
      <Animated.View style={[styles.disc, styles.wave, wave]} />
      <Animated.View style={[styles.disc, beat]}>
        <LinearGradient colors={accentGradient} style={styles.disc}>
          <Icon name="pulse" size={56} tone="onAccent" />
        </LinearGradient>
      </Animated.View>
    </YStack>
  );
}

const styles = StyleSheet.create({
  disc: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corner.pill,
  },
  wave: { backgroundColor: colors.accentOutline },
});
