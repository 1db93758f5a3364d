import { StyleSheet, Text, type TextProps } from 'react-native';

import { colors, fonts, type Tone } from '@/constants/theme';

const giant = { fontFamily: fonts.heavy, letterSpacing: -1.5 };

const kinds = StyleSheet.create({
  stage: { ...giant, fontSize: 72, lineHeight: 80 },
  giant: { ...giant, fontSize: 56, lineHeight: 64 },
  title: { fontFamily: fonts.heavy, fontSize: 28, lineHeight: 36, letterSpacing: -0.4 },
  heading: { fontFamily: fonts.heavy, fontSize: 19, lineHeight: 26 },
  figure: { fontFamily: fonts.heavy, fontSize: 16, lineHeight: 22 },
  strong: { fontFamily: fonts.semibold, fontSize: 15, lineHeight: 21 },
  body: { fontFamily: fonts.medium, fontSize: 15, lineHeight: 22 },
  label: { fontFamily: fonts.semibold, fontSize: 13, lineHeight: 18 },
  note: { fontFamily: fonts.medium, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: fonts.semibold, fontSize: 11, lineHeight: 15 },
});

const styles = StyleSheet.create({ figures: { fontVariant: ['tabular-nums'] } });

export interface CopyProps extends TextProps {
  kind?: keyof typeof kinds;
  tone?: Tone;
}

/** All text in the app. Lists hold much of it, and Tamagui's own text is slower to draw. */
export function Copy({ kind = 'body', tone = 'text', style, ...props }: CopyProps) {
  return (
    <Text
      // Figures that are read from across a stage are large already, and would not fit if they grew further.
      maxFontSizeMultiplier={kind === 'stage' || kind === 'giant' ? 1 : undefined}
      style={[styles.figures, kinds[kind], { color: colors[tone] }, style]}
      {...props}
    />
  );
}

export function Heading({ level = 2, ...props }: CopyProps & { level?: 1 | 2 | 3 }) {
  return <Copy role="heading" aria-level={level} kind={level === 1 ? 'title' : 'heading'} {...props} />;
}
