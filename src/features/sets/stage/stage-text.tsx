import { Copy, type CopyProps } from '@/components/ui/copy';

import { useStageScale } from './stage-scale';

const SMALLEST = 13;
// Figures have no descenders, so they can stand closer.
const FIGURE_SIZE = 60;

/** Sized by the screen, which it fills already, and so not by the system's text size. */
export function StageText({ points, style, ...props }: { points: number } & CopyProps) {
  const fontSize = Math.max(SMALLEST, useStageScale().fit(points));
  const lineHeight = Math.round(fontSize * (points >= FIGURE_SIZE ? 1.12 : 1.25));
  return (
    <Copy kind="heading" maxFontSizeMultiplier={1} style={[{ fontSize, lineHeight }, style]} {...props} />
  );
}
