import { createFont, createTamagui } from 'tamagui';

import { colors, fonts } from '@/constants/theme';

// Phones load each weight as a family of its own.
const face = (family: string) => createFont({ family, size: { true: 15 } });

export const tamaguiConfig = createTamagui({
  fonts: { body: face(fonts.medium), semibold: face(fonts.semibold), heavy: face(fonts.heavy) },
  themes: { dark: { background: colors.page, color: colors.text } },
  // Tamagui requires these scales. Views take their values from the theme module instead.
  tokens: { radius: { true: 0 }, size: { true: 0 }, space: { true: 0 }, zIndex: { true: 0 } },
  settings: {
    defaultFont: 'body',
    styleCompat: 'react-native',
    defaultPosition: 'relative',
    disableSSR: true,
  },
});

type Config = typeof tamaguiConfig;

declare module 'tamagui' {
  // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- how Tamagui learns the app's types
  interface TamaguiCustomConfig extends Config {}
}
