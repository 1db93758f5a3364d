import { useEffect, useId, type ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, space } from '@/constants/theme';
import { useStore } from '@/hooks/use-store';

import { NotSavedToast, openCovers } from './not-saved-toast';

interface CoverProps {
  label: string;
  /** Android's back button, or Escape. */
  onRequestClose: () => void;
  children: ReactNode;
}

/** The dimmed ground of a dialog or a sheet: clear of the keyboard, with nothing behind it in reach. */
export function Cover({ label, onRequestClose, children }: CoverProps) {
  const id = useId();
  const top = useSafeAreaInsets().top + space.sm;
  // In a browser, the cover under another is no longer a dialog, and must not be read as part of the page.
  const underAnother = { inert: useStore(openCovers).slice(0, -1).includes(id) };
  useEffect(() => {
    openCovers.set([...openCovers.get(), id]);
    return () => openCovers.set(openCovers.get().filter((other) => other !== id));
  }, [id]);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      // An iPhone would otherwise turn it upright.
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      aria-label={label}
      {...underAnother}
      onRequestClose={onRequestClose}>
      <GestureHandlerRootView>
        <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
          {children}
        </KeyboardAvoidingView>
        <View style={[styles.toast, { top }]}>
          <NotSavedToast coverId={id} />
        </View>
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  toast: {
    position: 'absolute',
    left: space.md,
    right: space.md,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
});
