import { createAnimations } from '@tamagui/animations-react-native';
import { createFont, createTamagui } from 'tamagui';

import { colors, corner, fonts, sheetSpring, size, space } from '@/constants/theme';

// Phones load each weight as a family of its own.
const face = (family: string) => createFont({ family, size: { true: 15 } });

export const tamaguiConfig = createTamagui({
  fonts: { body: face(fonts.medium), semibold: face(fonts.semibold), heavy: face(fonts.heavy) },
  animations: createAnimations({ sheet: { type: 'spring', ...sheetSpring } }),
  themes: { dark: { ...colors, background: colors.page, color: colors.text, borderColor: colors.hairline } },
  // `true` is the step that Tamagui's own parts take by default.
  tokens: {
    color: colors,
    radius: { ...corner, true: corner.row },
    size: { ...size, true: size.touch },
    space: { ...space, true: space.md },
    zIndex: { true: 0, sheet: 100 },
  },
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
