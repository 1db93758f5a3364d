import { Children, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { XStack, YStack } from 'tamagui';

import { colors, corner, size, space } from '@/constants/theme';

import { radioGroupProps, radioProps, type ChoiceProps } from './choice';
import { Copy, Heading } from './copy';
import { Icon, type IconName } from './icon';
import { Touchable, type TouchableProps } from './touchable';

export function GroupHeading({ children }: { children: string }) {
  return <Heading style={{ paddingTop: space.sm }}>{children}</Heading>;
}

/** A card of rows with hairlines between them. */
export function Group({ choiceLabel, children }: { choiceLabel?: string; children: ReactNode }) {
  return (
    <YStack
      {...(choiceLabel && radioGroupProps(choiceLabel))}
      borderRadius={corner.panel}
      backgroundColor={colors.panel}>
      {Children.toArray(children).map((row, index) => (
        <YStack key={index}>
          {index > 0 && <RowDivider />}
          {row}
        </YStack>
      ))}
    </YStack>
  );
}

export function RowDivider() {
  return <YStack height={StyleSheet.hairlineWidth} marginLeft={space.md} backgroundColor={colors.hairline} />;
}

interface RowContent {
  icon?: IconName;
  label: string;
  hint?: string;
  /** Stands at the end of the row. */
  children?: ReactNode;
}

export function Row({ icon, label, hint, children }: RowContent) {
  return (
    <XStack
      minHeight={size.row}
      alignItems="center"
      gap={12}
      paddingHorizontal={space.md}
      paddingVertical={space.sm}>
      {icon && <Icon name={icon} tone="accent" />}
      <YStack flexGrow={1} flexShrink={1}>
        <Copy>{label}</Copy>
        {hint && (
          <Copy kind="note" tone="quiet">
            {hint}
          </Copy>
        )}
      </YStack>
      {children}
    </XStack>
  );
}

export function ValueRow({ label, value }: { label: string; value: string }) {
  return (
    <XStack
      accessible
      minHeight={size.row}
      flexWrap="wrap"
      alignItems="center"
      alignContent="center"
      justifyContent="space-between"
      columnGap={space.md}
      paddingHorizontal={space.md}
      paddingVertical={space.sm}>
      <Copy tone="quiet">{label}</Copy>
      <Copy kind="strong" style={{ flexShrink: 1 }}>
        {value}
      </Copy>
    </XStack>
  );
}

export function ActionRow({
  icon,
  label,
  hint,
  children,
  ...props
}: RowContent & Omit<TouchableProps, 'children'>) {
  return (
    <Touchable {...props}>
      <Row icon={icon} label={label} hint={hint}>
        {children ?? <Icon name="chevron-forward" size={18} tone="quiet" />}
      </Row>
    </Touchable>
  );
}

export function ChoiceGroup<Value extends string>({ label, options, value, onChange }: ChoiceProps<Value>) {
  return (
    <Group choiceLabel={label}>
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <ActionRow
            key={option.value}

            label={option.label}
            {...radioProps(chosen, () => onChange(option.value))}>
            <Icon
              name={chosen ? 'checkmark-circle' : 'ellipse-outline'}
              size={22}
              tone={chosen ? 'accent' : 'quiet'}
            />
          </ActionRow>
        );
      })}
    </Group>
  );
}

export function SwitchRow({
  on,
  onChange,
  ...content
}: RowContent & { on: boolean; onChange: (on: boolean) => void }) {
  return (
    <ActionRow role="switch" aria-checked={on} onPress={() => onChange(!on)} {...content}>
      <XStack
        width={48}
        padding={3}
        justifyContent={on ? 'flex-end' : 'flex-start'}
        borderRadius={corner.pill}
        backgroundColor={on ? colors.accent : colors.hairline}>
        <YStack
          width={22}
          height={22}
          borderRadius={corner.pill}
          backgroundColor={on ? colors.onAccent : colors.quiet}
        />
      </XStack>
    </ActionRow>
  );
}
