import { useTranslation } from 'react-i18next';
import { XStack, YStack } from 'tamagui';

import { colors, corner, space } from '@/constants/theme';
import type { BarHit, BarPicture } from '@/core/music/bar';

import { Copy } from '../ui/copy';

const DRUMS = ['snare', 'kick'] as const;
const COUNT_HEIGHT = 16;
// Fainter hits are bleed from other instruments, and would only clutter the picture.
const isDrawn = ({ strength }: BarHit) => strength >= 0.2;

interface BarDrawingProps {
  label: string;
  song: BarPicture;
  /** Drawn as rings over the song's dots. */
  pattern?: BarPicture;
}

/** A bar as on a drum chart: snare above kick, a dot for each hit, larger when louder. */
export function BarDrawing({ label, song, pattern }: BarDrawingProps) {
  const { t } = useTranslation();
  const laneHeight = pattern ? 40 : 22;
  const { beats } = pattern ?? song;
  const blank = !pattern && ![...song.kick, ...song.snare].some(isDrawn);

  return (
    <XStack
      accessible
      role="img"
      aria-label={blank ? t('bar.blank') : label}
      gap={space.md}
      paddingRight={space.xs}>
      <YStack paddingTop={COUNT_HEIGHT}>
        {DRUMS.map((drum) => (
          <YStack key={drum} height={laneHeight} justifyContent="center">
            <Copy kind="caption" tone="quiet" maxFontSizeMultiplier={1.3}>
              {t(`bar.${drum}`)}
            </Copy>
          </YStack>
        ))}
      </YStack>
      <YStack flex={1} paddingTop={COUNT_HEIGHT}>
        {beats.map((position, beat) => (
          <YStack
            key={position}
            position="absolute"
            top={0}
            bottom={0}
            left={`${position * 100}%`}
            width={24}
            marginLeft={-12}
            alignItems="center">
            <Copy kind="caption" tone="quiet" maxFontSizeMultiplier={1}>
              {beat + 1}
            </Copy>
            <YStack flex={1} width={1} backgroundColor={colors.hairline} />
          </YStack>
        ))}
        {DRUMS.map((drum) => (
          <YStack key={drum} height={laneHeight} justifyContent="center">
            <YStack height={1} backgroundColor={colors.hairline} />
            <Hits hits={song[drum]} largest={16} />
            {pattern && <Hits rings hits={pattern[drum]} largest={28} />}
          </YStack>
        ))}
        {blank && (
          <YStack
            position="absolute"
            top={COUNT_HEIGHT}
            bottom={0}
            left={0}
            right={0}
            alignItems="center"
            justifyContent="center">
            <Copy
              kind="note"
              tone="quiet"
              textAlign="center"
              paddingHorizontal={space.sm}
              backgroundColor={colors.panel}>
              {t('bar.blank')}
            </Copy>
          </YStack>
        )}
      </YStack>
    </XStack>
  );
}

function Hits({
  hits,
  largest,
  rings = false,
}: {
  hits: readonly BarHit[];
  largest: number;
  rings?: boolean;
}) {
  return hits.filter(isDrawn).map(({ position, strength }) => {
    const diameter = 2 * Math.round((largest * (0.2 + 0.8 * strength)) / 2);
    return (
      <YStack key={position} position="absolute" top="50%" left={`${position * 100}%`} margin={-diameter / 2}>
        <HitMark ring={rings} diameter={diameter} opacity={0.35 + 0.65 * strength} />
      </YStack>
    );
  });
}

export function HitMark({
  ring = false,
  diameter,
  opacity,
}: {
  ring?: boolean;
  diameter: number;
  opacity?: number;
}) {
  return (
    <YStack
      width={diameter}
      height={diameter}
      opacity={opacity}
      borderRadius={corner.pill}
      borderWidth={ring ? 2 : 0}
      borderColor={colors.text}
      backgroundColor={ring ? 'transparent' : colors.accent}
    />
  );
}
