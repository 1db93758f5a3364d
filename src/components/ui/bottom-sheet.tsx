import { FlashList, type FlashListProps } from '@shopify/flash-list';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Sheet, XStack, YStack } from 'tamagui';

import { colors, corner, size, space } from '@/constants/theme';
import { isSecondTap } from '@/lib/second-tap';

import { Copy, Heading } from './copy';
import { Cover } from './cover';
import { Dialog } from './dialog';
import { RoundButton } from './round-button';
import { ReportUnsavedInput } from './unsaved-input';

const SLIDE_OUT_MS = 160;

interface BottomSheetProps {
  title: string;
  hint?: string;
  /** Takes the whole height, and leaves the scrolling to a list among its children. */
  tall?: boolean;
  /** Buttons that stay in sight under the body. */
  footer?: ReactNode;
  onClose: () => void;
  children: ReactNode;
}

// A drag in the body scrolls it. Only one on the heading moves the sheet.
function keepDrag(event: GestureResponderEvent) {
  event.stopPropagation();
  return false;
}

/** Rises over the screen, and is open for as long as it is rendered. */
export function BottomSheet({ title, hint, tall = false, footer, onClose, children }: BottomSheetProps) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const [open, setOpen] = useState(true);
  const [room, setRoom] = useState<number>();
  const [unsaved, setUnsaved] = useState(false);
  const [asking, setAsking] = useState(false);
  const close = () => (unsaved ? setAsking(true) : setOpen(false));

  const closed = useEffectEvent(onClose);
  useEffect(() => {
    if (open) return;
    const timer = setTimeout(closed, SLIDE_OUT_MS);
    return () => clearTimeout(timer);
  }, [open]);

  return (
    <Cover label={title} onRequestClose={close}>
      <View
        style={[styles.room, { marginTop: insets.top + space.md }]}
        onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout.height)}>
        <Pressable
          aria-hidden
          tabIndex={-1}
          style={StyleSheet.absoluteFill}
          onPress={(event) => isSecondTap(event) || close()}
        />
        <Sheet
          open={open}
          onOpenChange={setOpen}
          snapPointsMode="fit"
          dismissOnSnapToBottom
          disableDrag={unsaved}
          transition="sheet">
          <Sheet.Frame
            maxWidth={size.content}
            maxHeight={room}
            minHeight={tall ? room : undefined}
            marginHorizontal="auto"
            paddingLeft={insets.left}
            paddingRight={insets.right}
            borderTopLeftRadius={corner.dock}
            borderTopRightRadius={corner.dock}
            backgroundColor={colors.page}>
            <YStack {...grip} />
            <XStack alignItems="center" gap={space.sm} paddingLeft={space.md} paddingRight={space.md - 3}>
              <YStack flex={1}>
                <Heading numberOfLines={2}>{title}</Heading>
                {!!hint && (
                  <Copy kind="note" tone="quiet">
                    {hint}
                  </Copy>
                )}
              </YStack>
              <RoundButton icon="close" label={t('sheet.close')} onPress={close} />
            </XStack>
            <View
              onMoveShouldSetResponder={keepDrag}
              style={[styles.body, { paddingBottom: insets.bottom + space.sm }]}>
              <ReportUnsavedInput value={setUnsaved}>
                {tall ? (
                  <View style={[styles.content, styles.filling]}>{children}</View>
                ) : (
                  <ScrollView
                    tabIndex={0}
                    keyboardShouldPersistTaps="handled"
                    contentContainerStyle={styles.content}>
                    {children}
                  </ScrollView>
                )}
              </ReportUnsavedInput>
              {footer && <View style={styles.footer}>{footer}</View>}
            </View>
          </Sheet.Frame>
        </Sheet>
      </View>
      {asking && open && (
        <Dialog
          destructive
          title={t('sheet.discardQuestion')}
          hint={t('sheet.discardHint')}
          confirmLabel={t('common.discard')}
          onConfirm={() => setOpen(false)}
          onCancel={() => setAsking(false)}
        />
      )}
    </Cover>
  );
}

/** The list of a tall sheet. */
export function SheetList<Item>(props: FlashListProps<Item>) {
  return (
    <FlashList
      indicatorStyle="white"
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      drawDistance={120}
      {...props}
    />
  );
}

const grip = {
  width: 40,
  height: 4,
  alignSelf: 'center',
  marginVertical: space.sm,
  borderRadius: corner.pill,
  backgroundColor: colors.hairline,
} as const;

const styles = StyleSheet.create({
  room: { flex: 1 },
  body: { flexGrow: 1, flexShrink: 1 },
  content: { gap: space.md, paddingHorizontal: space.md, paddingVertical: space.sm },
  filling: { flex: 1, paddingBottom: 0 },
  footer: { gap: space.sm, paddingHorizontal: space.md, paddingVertical: space.sm },
});
