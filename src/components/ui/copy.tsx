import { styled, Text, type GetProps } from 'tamagui';

import { colors, type Tone } from '@/constants/theme';

// Figures that are read from across a stage are large already, and would not fit if they grew further.
const giant = { fontFamily: '$heavy', letterSpacing: -1.5, maxFontSizeMultiplier: 1 } as const;

/** All text in the app. */
export const Copy = styled(Text, {
  fontVariant: ['tabular-nums'],
  variants: {
    kind: {
      stage: { ...giant, fontSize: 72, lineHeight: 80 },
      giant: { ...giant, fontSize: 56, lineHeight: 64 },
      title: { fontFamily: '$heavy', fontSize: 28, lineHeight: 36, letterSpacing: -0.4 },
      heading: { fontFamily: '$heavy', fontSize: 19, lineHeight: 26 },
      figure: { fontFamily: '$heavy', fontSize: 16, lineHeight: 22 },
      strong: { fontFamily: '$semibold', fontSize: 15, lineHeight: 21 },
      body: { fontFamily: '$body', fontSize: 15, lineHeight: 22 },
      label: { fontFamily: '$semibold', fontSize: 13, lineHeight: 18 },
      note: { fontFamily: '$body', fontSize: 13, lineHeight: 18 },
      caption: { fontFamily: '$semibold', fontSize: 11, lineHeight: 15 },
    },
    tone: (tone: Tone) => ({ color: colors[tone] }),
  } as const,
  defaultVariants: { kind: 'body', tone: 'text' },
});

export function Heading({ level = 2, ...props }: GetProps<typeof Copy> & { level?: 1 | 2 | 3 }) {
  return <Copy role="heading" aria-level={level} kind={level === 1 ? 'title' : 'heading'} {...props} />;
}
