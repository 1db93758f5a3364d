import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { YStack } from 'tamagui';

import { colors, size, space } from '@/constants/theme';

/** A screen's ground: clear of the status bar and the keyboard, with its content centred. */
export function Page({ glow = false, children }: { glow?: boolean; children: ReactNode }) {
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView role="main" behavior="padding" style={styles.ground}>
      {glow && <LinearGradient colors={[colors.accentWash, colors.pageClear]} style={styles.glow} />}
      <YStack
        flex={1}
        width="100%"
        maxWidth={size.content}
        alignSelf="center"
        paddingTop={insets.top + space.sm}
        paddingLeft={insets.left}
        paddingRight={insets.right}>
        {children}
      </YStack>
    </KeyboardAvoidingView>
  );
}

/** `room` is the height of whatever floats over the end of the content. */
export function PageScroll({ room = 0, children }: { room?: number; children: ReactNode }) {
  const insets = useSafeAreaInsets();
  return (
    <ScrollView
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + room + space.lg }]}>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  ground: { flex: 1, backgroundColor: colors.page },
  glow: { position: 'absolute', top: 0, left: 0, right: 0, height: 320 },
  content: { flexGrow: 1, gap: space.md, paddingHorizontal: space.md, paddingTop: space.sm },
});
