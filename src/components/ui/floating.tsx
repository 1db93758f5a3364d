import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { space } from '@/constants/theme';

/** Holds its children over the foot of the screen, `above` the home bar, and lets other touches through. */
export function Floating({ above = 0, children }: { above?: number; children: ReactNode }) {
  const insets = useSafeAreaInsets();
  return <View style={[styles.layer, { bottom: insets.bottom + space.sm + above }]}>{children}</View>;
}

const styles = StyleSheet.create({
  layer: {
    position: 'absolute',
    left: space.md,
    right: space.md,
    alignItems: 'center',
    gap: space.sm,
    pointerEvents: 'box-none',
  },
});
