import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { YStack } from 'tamagui';

import { colors, corner, fonts, size, space } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/use-announcement';

import { Copy } from './copy';

/** An input in the app's colours, with no frame of its own. */
export function BareInput({ style, ...props }: TextInputProps) {
  return (
    <TextInput
      autoCorrect={false}
      keyboardAppearance="dark"
      placeholderTextColor={colors.quiet}
      selectionColor={colors.accent}
      style={[styles.bare, style]}
      {...props}
    />
  );
}

/** For the eye alone: the control under it carries the same name. */
export function FieldLabel({ children }: { children: string }) {
  return (
    <Copy aria-hidden kind="label" tone="quiet">
      {children}
    </Copy>
  );
}

export function FieldError({ message }: { message: string | null }) {
  useAnnouncement(message);
  return (
    message && (
      <Copy role="alert" kind="label" tone="danger">
        {message}
      </Copy>
    )
  );
}

export function TextField({
  label,
  error,
  ...props
}: TextInputProps & { label: string; error: string | null }) {
  return (
    <YStack gap={space.xs}>
      <FieldLabel>{label}</FieldLabel>
      <BareInput
        aria-label={label}
        style={[styles.framed, props.multiline && styles.lines, !!error && { borderColor: colors.danger }]}
        {...props}
      />
      <FieldError message={error} />
    </YStack>
  );
}

const styles = StyleSheet.create({
  bare: { minHeight: size.touch, minWidth: 0, color: colors.text, fontFamily: fonts.medium, fontSize: 16 },
  lines: { minHeight: 72, paddingVertical: space.sm, textAlignVertical: 'top' },
  framed: {
    minHeight: size.field,
    paddingHorizontal: 12,
    borderRadius: corner.tile,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.inset,
  },
});
