import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { Ref } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { space } from '@/constants/theme';

import { RestingWhenCovered } from './resting-when-covered';

interface PageListProps<Item> extends FlashListProps<Item> {
  ref?: Ref<FlashListRef<Item>>;
  /** The height of whatever floats over the end of the list. */
  room: number;
}

export function PageList<Item>({ room, ...props }: PageListProps<Item>) {
  const insets = useSafeAreaInsets();
  return (
    <RestingWhenCovered>
      <FlashList
        keyboardShouldPersistTaps="handled"
        // Otherwise a row that is added or moved to the top stays out of sight.
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{
          paddingHorizontal: space.md,
          paddingTop: space.sm,
          paddingBottom: insets.bottom + room + space.lg,
        }}
        {...props}
      />
    </RestingWhenCovered>
  );
}
