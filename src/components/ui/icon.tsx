import Ionicons from '@expo/vector-icons/Ionicons';

import { colors, type Tone } from '@/constants/theme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  tone?: Tone;
}

/** Decoration only: the control around it carries the label. */
export function Icon({ name, size = 20, tone = 'text' }: IconProps) {
  return <Ionicons aria-hidden name={name} size={size} color={colors[tone]} />;
}
