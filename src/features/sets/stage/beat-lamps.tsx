import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  cancelAnimation,
  Easing,
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';

import { colors, corner, space } from '@/constants/theme';

import type { StageBeat } from './stage-beat';

const RUN_MINUTES = 24 * 60;
const LIT_SHARE = 0.4;
const UNLIT = 0.14;

interface BeatLampsProps extends StageBeat {
  blinking: boolean;
  height: number;
}

/** A lamp a beat. One long, even run of the clock counts the beats, so a late frame delays no later one. */
export function BeatLamps({ perMinute, perBar, blinking, height }: BeatLampsProps) {
  const beats = useSharedValue(0);
  useEffect(() => {
    if (!blinking) return;
    const run = { duration: RUN_MINUTES * 60_000, easing: Easing.linear, reduceMotion: ReduceMotion.Never };
    beats.set(0);
    beats.set(withTiming(perMinute * RUN_MINUTES, run));
    return () => cancelAnimation(beats);
  }, [beats, perMinute, blinking]);

  return (
    <View aria-hidden style={[styles.lamps, { height }]}>
      {Array.from({ length: Math.ceil(perBar) }, (_, beat) => (
        <Lamp key={beat} beat={beat} beats={beats} perBar={perBar} blinking={blinking} />
      ))}
    </View>
  );
}

interface LampProps {
  beat: number;
  beats: SharedValue<number>;
  perBar: number;
  blinking: boolean;
}

function Lamp({ beat, beats, perBar, blinking }: LampProps) {
  const light = useAnimatedStyle(() => {
    const sinceBeat = (beats.get() % perBar) - beat;
    return { opacity: blinking && sinceBeat >= 0 && sinceBeat < LIT_SHARE ? 1 : UNLIT };
  });
  // The last beat of 7/8 is half as long, and so is its lamp.
  const look = {
    flex: Math.min(1, perBar - beat),
    backgroundColor: beat === 0 ? colors.text : colors.accent,
  };
  return <Animated.View testID="beat-lamp" style={[styles.lamp, look, light]} />;
}

const styles = StyleSheet.create({
  lamps: { flexDirection: 'row', gap: space.sm },
  lamp: { borderRadius: corner.tile },
});
