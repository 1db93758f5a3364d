import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { colors, corner, floatShadow, size, space } from '@/constants/theme';

import { Icon } from './icon';
import { PageList } from './page-list';
import { Touchable } from './touchable';
import { useReorder, type Drag } from './use-reorder';

// Less than a scroll view waits for, so that the handle wins.
const START_DISTANCE = 4;

interface ReorderListProps<Item> {
  items: readonly Item[];
  keyOf: (item: Item) => string;
  renderRow: (item: Item, index: number) => ReactNode;
  handleLabel: (item: Item) => string;
  /** A tap on the handle, which is the way to move a row without dragging. */
  onHandlePress: (item: Item) => void;
  /** `before` is undefined at the end of the list. */
  onMove: (item: Item, before: Item | undefined) => Promise<unknown>;
  room: number;
  header: ReactElement;
  footer?: ReactElement;
}

function reordered<Item>(items: readonly Item[], { from, to }: Drag): Item[] {
  const others = items.filter((_, index) => index !== from);
  return [...others.slice(0, to), items[from], ...others.slice(to)];
}

/** Rows that are dragged by a handle. The sortable list libraries draw every row, which a long list cannot afford. */
export function ReorderList<Item>(props: ReorderListProps<Item>) {
  const { items, keyOf, renderRow, handleLabel, onHandlePress, onMove, room, header, footer } = props;
  const [itemsAtLift, setItemsAtLift] = useState(items);
  const { list, drag, liftedTop, lift, follow, release } = useReorder<Item>(items.length, room, (dropped) =>
    onMove(itemsAtLift[dropped.from], reordered(itemsAtLift, dropped).at(dropped.to + 1)),
  );
  if (!drag && itemsAtLift !== items) setItemsAtLift(items);
  const floating = useAnimatedStyle(() => ({ transform: [{ translateY: liftedTop.get() }] }));

  const dragOf = (index: number) =>
    Gesture.Pan()
      .runOnJS(true)
      .activeOffsetY([-START_DISTANCE, START_DISTANCE])
      .onStart(({ absoluteY, translationY }) => lift(index, absoluteY - translationY))
      .onUpdate(({ absoluteY }) => follow(absoluteY))
      .onEnd((_, finished) => void release(finished));

  return (
    <View style={styles.frame}>
      <PageList
        ref={list}
        room={room}
        data={drag ? reordered(itemsAtLift, drag) : items}
        drawDistance={120}
        keyExtractor={keyOf}
        ListHeaderComponent={header}
        ListFooterComponent={footer}
        renderItem={({ item, index }) => (
          <View style={[styles.row, index === drag?.to && styles.gap]}>
            <View style={styles.content}>{renderRow(item, index)}</View>
            <GestureDetector gesture={dragOf(index)}>
              <View collapsable={false}>
                <Touchable
                  testID="drag-handle"
                  aria-label={handleLabel(item)}
                  onPress={() => drag || onHandlePress(item)}
                  style={[styles.handle, styles.content]}>
                  <Icon name="reorder-three" size={26} tone="quiet" />
                </Touchable>
              </View>
            </GestureDetector>
          </View>
        )}
      />
      {drag && (
        <Animated.View aria-hidden style={[styles.row, styles.lifted, floating]}>
          <View style={styles.content}>{renderRow(itemsAtLift[drag.from], drag.to)}</View>
          <View style={styles.handle}>
            <Icon name="reorder-three" size={26} tone="accent" />
          </View>
        </Animated.View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: 'hidden' },
  row: { flexDirection: 'row' },
  content: { flex: 1 },
  gap: { opacity: 0 },
  handle: { width: size.touch, alignItems: 'flex-end', justifyContent: 'center' },
  lifted: {
    position: 'absolute',
    top: 0,
    left: space.sm,
    right: space.sm,
    paddingHorizontal: space.sm,
    borderRadius: corner.row,
    backgroundColor: colors.panel,
    boxShadow: floatShadow,
    pointerEvents: 'none',
  },
});
