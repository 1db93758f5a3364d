import { BlurView } from 'expo-blur';
import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { XStack } from 'tamagui';

import { colors, corner, floatShadow, size, space } from '@/constants/theme';

import { Copy } from './copy';
import { Icon } from './icon';
import { Touchable } from './touchable';

/** The height that the dock and the pill above it take from the foot of a tab. */
export const DOCK_ROOM = size.dock + size.pill + 2 * space.sm;

export interface DockTab {
  label: string;
  icon: 'musical-notes' | 'list' | 'footsteps' | 'settings';
  chosen: boolean;
  onPress: () => void;
}

/** Fades the content out under the dock, which would otherwise merge with the cards that pass it. */
export function DockShade({ room = DOCK_ROOM }: { room?: number }) {
  const height = useSafeAreaInsets().bottom + room;
  return (
    <LinearGradient
      colors={[colors.pageClear, colors.page]}
      locations={[0, 0.7]}
      style={[styles.shade, { height }]}
    />
  );
}

export function Dock({ tabs }: { tabs: readonly DockTab[] }) {
  return (
    <XStack
      role="navigation"
      width="100%"
      maxWidth={480}
      height={size.dock}
      borderRadius={corner.dock}
      boxShadow={floatShadow}>
      <BlurView tint="dark" intensity={60} style={styles.glass} />
      <XStack
        position="absolute"
        inset={0}
        borderRadius={corner.dock}
        borderWidth={1}
        borderColor={colors.hairline}
        backgroundColor={colors.dock}
      />
      <XStack role="tablist" flex={1} paddingHorizontal={space.xs}>
        {tabs.map(({ label, icon, chosen, onPress }) => (
          <Touchable key={icon} role="tab" aria-selected={chosen} onPress={onPress} style={styles.tab}>
            <Icon name={chosen ? icon : `${icon}-outline`} size={22} tone={chosen ? 'accent' : 'quiet'} />
            <Copy
              kind="caption"
              tone={chosen ? 'accent' : 'quiet'}
              numberOfLines={1}
              maxFontSizeMultiplier={1.2}>
              {label}
            </Copy>
          </Touchable>
        ))}
      </XStack>
    </XStack>
  );
}

const styles = StyleSheet.create({
  shade: { position: 'absolute', left: 0, right: 0, bottom: 0, pointerEvents: 'none' },
  glass: { position: 'absolute', inset: 0, borderRadius: corner.dock, overflow: 'hidden' },
  // As wide as its label needs, so that a long one is not cut beside three short ones.
  tab: { flexGrow: 1, flexShrink: 1, alignItems: 'center', gap: 2, borderRadius: corner.dock },
});
