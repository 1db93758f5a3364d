import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';

import { colors } from '@/constants/theme';

import { patternOf } from './plan-sound';
import { beatsPlayed } from './player';
import { useListening } from './use-listening';

interface PlayheadProps {
  songId: string;
  /** For a drawing of one pattern: the line shows only while that one plays. */
  patternId?: string;
  /** How many of the song's beats the drawing spans, from a bar line. */
  beats: number;
}

/** A line that runs across its parent in time with the sound. */
export function Playhead({ songId, patternId, beats }: PlayheadProps) {
  const shown = useListening(
    songId,
    ({ plan }) => patternId === undefined || patternOf(plan)?.pattern.id === patternId,
  );
  return shown ? <RunningLine beats={beats} /> : null;
}

function RunningLine({ beats }: { beats: number }) {
  const share = useSharedValue(0);
  const moved = useAnimatedStyle(() => ({ transform: [{ translateX: `${100 * share.get()}%` }] }));

  // Read from the audio's own clock, so that it follows a drifting take.
  useEffect(() => {
    let frame = requestAnimationFrame(function follow() {
      share.set(((beatsPlayed() ?? 0) / beats) % 1);
      frame = requestAnimationFrame(follow);
    });
    return () => cancelAnimationFrame(frame);
  }, [beats, share]);

  return (
    <View aria-hidden style={styles.track}>
      <Animated.View style={[styles.carriage, moved]}>
        <View testID="playhead" style={styles.line} />
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  track: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'none' },
  carriage: { flex: 1 },
  line: { flex: 1, width: 2, borderRadius: 1, backgroundColor: colors.amber },
});
