import { createAnimations } from '@tamagui/animations-react-native';
import { createTamagui } from 'tamagui';

import { colors, corner, sheetSpring, size, space } from '@/constants/theme';

export const tamaguiConfig = createTamagui({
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
