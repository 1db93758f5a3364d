import { useLayoutEffect, useState, type ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { colors, corner, size, space } from '@/constants/theme';
import { wait } from '@/lib/promises';

import { Icon } from './icon';
import { Touchable } from './touchable';

const START_DISTANCE = 10;
const DELETE_DISTANCE = 88;
const SLIDE_MS = 160;

interface SwipeToDeleteProps {
  testID: string;
  /** Changes when a list reuses the row for another item. */
  itemId: string;
  deleteLabel: string;
  onPress: () => void;
  onDelete: () => Promise<unknown>;
  children: ReactNode;
}

/**
 * A row that is deleted by a swipe to the left, a screen reader's action, or a button that keyboard focus
 * reveals. Gesture Handler's own Swipeable is too slow to draw for a list that follows each keystroke.
 */
export function SwipeToDelete({
  testID,
  itemId,
  deleteLabel,
  onPress,
  onDelete,
  children,
}: SwipeToDeleteProps) {
  const shift = useSharedValue(0);
  const shifted = useAnimatedStyle(() => ({ transform: [{ translateX: shift.get() }] }));
  const [swiping, setSwiping] = useState(false);
  const [buttonFocused, setButtonFocused] = useState(false);
  useLayoutEffect(() => shift.set(0), [shift, itemId]);

  const slideTo = (offset: number) => {
    shift.set(withTiming(offset, { duration: SLIDE_MS }));
    return wait(SLIDE_MS);
  };

  const release = async (deletes: boolean) => {
    if (deletes) {
      await slideTo(-size.content);
      await onDelete();
    }
    await slideTo(0);
    setSwiping(false);
  };

  const swipe = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX(-START_DISTANCE)
    .failOffsetY([-2 * START_DISTANCE, 2 * START_DISTANCE])
    .onStart(() => setSwiping(true))
    .onUpdate(({ translationX }) => shift.set(Math.min(0, translationX)))
    .onEnd(({ translationX }, finished) => void release(finished && translationX < -DELETE_DISTANCE));

  return (
    <View style={styles.frame}>
      {swiping && (
        <View style={[styles.bin, styles.behind]}>
          <Icon name="trash-outline" size={22} tone="onAccent" />
        </View>
      )}
      <GestureDetector gesture={swipe} touchAction="pan-y">
        <Animated.View style={[swiping && styles.cover, shifted]}>
          <Touchable
            testID={testID}
            accessibilityActions={[{ name: 'delete', label: deleteLabel }]}
            onAccessibilityAction={({ nativeEvent }) =>
              nativeEvent.actionName === 'delete' && void onDelete()
            }
            // A browser ends a drag with a click.
            onPress={() => swiping || onPress()}>
            {children}
          </Touchable>
        </Animated.View>
      </GestureDetector>
      <Pressable
        role="button"
        aria-label={deleteLabel}
        onFocus={() => setButtonFocused(true)}
        onBlur={() => setButtonFocused(false)}
        onPress={() => void onDelete()}
        style={[styles.bin, styles.button, !buttonFocused && styles.unseen]}>
        {buttonFocused && <Icon name="trash-outline" tone="onAccent" />}
      </Pressable>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
  cover: { backgroundColor: colors.page },
  bin: {
    position: 'absolute',
    top: 2,
    bottom: 2,
    right: 0,
    justifyContent: 'center',
    borderRadius: corner.row,
    backgroundColor: colors.danger,
  },
  behind: { left: 0, alignItems: 'flex-end', paddingRight: space.lg },
  button: { width: size.row, alignItems: 'center' },
  unseen: { opacity: 0, pointerEvents: 'none' },
});
