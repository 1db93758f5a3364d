import { LinearGradient } from 'expo-linear-gradient';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { accentGradient, colors, corner, space } from '@/constants/theme';

import { Copy } from './copy';
import { Icon, type IconName } from './icon';
import { Touchable, type TouchableProps } from './touchable';

const LOOKS = {
  primary: { tone: 'onAccent', backgroundColor: colors.accent },
  soft: { tone: 'onWash', backgroundColor: colors.accentWash },
  plain: { tone: 'text', backgroundColor: colors.hairline },
  amber: { tone: 'amber', backgroundColor: colors.amberWash },
  danger: { tone: 'onAccent', backgroundColor: colors.danger },
} as const;

interface PillButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  icon?: IconName;
  look?: keyof typeof LOOKS;
  busy?: boolean;
}

export function PillButton({
  label,
  icon,
  look = 'soft',
  busy = false,
  style,
  onPress,
  ...props
}: PillButtonProps) {
  const { tone, backgroundColor } = LOOKS[look];
  return (
    <Touchable
      aria-busy={busy}
      onPress={busy ? undefined : onPress}
      style={[styles.pill, { backgroundColor }, style]}
      {...props}>
      {look === 'primary' && (
        <LinearGradient colors={accentGradient} end={{ x: 1, y: 1 }} style={styles.fill} />
      )}
      {busy ? (
        <ActivityIndicator aria-hidden color={colors[tone]} />
      ) : (
        icon && <Icon name={icon} size={18} tone={tone} />
      )}
      <Copy kind="strong" tone={tone} style={{ flexShrink: 1, textAlign: 'center' }}>
        {label}
      </Copy>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    maxWidth: '100%',
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: corner.pill,
  },
  fill: { position: 'absolute', inset: 0, zIndex: -1, borderRadius: corner.pill },
});
