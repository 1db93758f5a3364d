import { useRef, useState, type ReactNode } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { XStack, YStack } from 'tamagui';

import { colors, corner, size, space } from '@/constants/theme';

import { Icon } from './icon';
import { Touchable } from './touchable';

const SWIPE_DISTANCE = 88;

interface SwipeToDeleteProps {
  testID: string;
  deleteLabel: string;
  onPress: () => void;
  onDelete: () => Promise<unknown>;
  children: ReactNode;
}

/** A row that is deleted by a swipe to the left, a screen reader's action, or a button that keyboard focus reveals. */
export function SwipeToDelete({ testID, deleteLabel, onPress, onDelete, children }: SwipeToDeleteProps) {
  const swipeable = useRef<SwipeableMethods>(null);
  // A browser ends a drag with a click on the row.
  const dragged = useRef(false);
  const [buttonFocused, setButtonFocused] = useState(false);

  return (
    <YStack>
      <Swipeable
        ref={swipeable}
        rightThreshold={SWIPE_DISTANCE}
        animationOptions={{ mass: 1, damping: 60, stiffness: 900 }}
        renderRightActions={() => (
          <XStack
            flex={1}
            alignItems="center"
            justifyContent="flex-end"
            paddingRight={space.lg}
            marginVertical={2}
            borderRadius={corner.row}
            backgroundColor={colors.danger}>
            <Icon name="trash-outline" size={22} tone="onAccent" />
          </XStack>
        )}
        onSwipeableOpenStartDrag={() => (dragged.current = true)}
        onSwipeableClose={() => (dragged.current = false)}
        onSwipeableWillOpen={() => void onDelete().then(() => swipeable.current?.close())}
        childrenContainerStyle={styles.row}>
        <Touchable
          testID={testID}
          accessibilityActions={[{ name: 'delete', label: deleteLabel }]}
          onAccessibilityAction={({ nativeEvent }) => nativeEvent.actionName === 'delete' && void onDelete()}
          onPress={() => dragged.current || onPress()}>
          {children}
        </Touchable>
      </Swipeable>
      <Pressable
        role="button"
        aria-label={deleteLabel}
        onFocus={() => setButtonFocused(true)}
        onBlur={() => setButtonFocused(false)}
        onPress={() => void onDelete()}
        style={[styles.button, !buttonFocused && styles.unseen]}>
        <Icon name="trash-outline" tone="onAccent" />
      </Pressable>
    </YStack>
  );
}

const styles = StyleSheet.create({
  row: { backgroundColor: colors.page },
  button: {
    position: 'absolute',
    top: space.sm,
    bottom: space.sm,
    right: 0,
    width: size.row,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corner.tile,
    backgroundColor: colors.danger,
  },
  unseen: { opacity: 0, pointerEvents: 'none' },
});
