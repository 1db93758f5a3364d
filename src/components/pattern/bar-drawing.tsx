import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { XStack, YStack } from 'tamagui';

import { colors, corner, space } from '@/constants/theme';

import type { DrawnHit, DrumPicture } from './drum-picture';
import { Copy } from '../ui/copy';

const COUNT_HEIGHT = 16;
const ROOMY_BEATS = 5;
/** The diameter of the loudest hit: the song's dot, and the pattern's ring around it. */
const ROOMY = { dot: 14, ring: 24 };
const CROWDED = { dot: 10, ring: 17 };

interface BarDrawingProps {
  label: string;
  picture: DrumPicture;
  /** Said in place of the hits when there are none. */
  blankLabel?: string;
  /** Lies over the lanes, which span this many beats. */
  renderPlayhead?: (beats: number) => ReactNode;
}

/** Bars as on a drum chart: a dot for each of the song's hits and a ring for the pattern's, larger when firmer. */
export function BarDrawing({ label, picture, blankLabel, renderPlayhead }: BarDrawingProps) {
  const { t } = useTranslation();
  const { bars, beatsPerBar, lanes } = picture;
  const span = bars * beatsPerBar;
  const overlaid = lanes.some(({ pattern }) => pattern.length > 0);
  const blank = !overlaid && lanes.every(({ song }) => song.length === 0);
  const blankText = blankLabel ?? t('bar.blank');
  const height = overlaid ? 34 : 22;
  const largest = span <= ROOMY_BEATS ? ROOMY : CROWDED;
  const counts = Array.from({ length: bars }, (_, bar) =>
    Array.from({ length: Math.ceil(beatsPerBar) }, (_beat, count) => ({
      count,
      beat: bar * beatsPerBar + count,
    })),
  ).flat();

  return (
    <XStack accessible role="img" aria-label={blank ? blankText : label} gap={space.md}>
      <YStack paddingTop={COUNT_HEIGHT}>
        {lanes.map(({ name }) => (
          <Copy
            key={name}
            testID="lane"
            kind="caption"
            tone="quiet"
            style={{ lineHeight: height }}
            maxFontSizeMultiplier={1}>
            {t(`bar.lanes.${name}`)}
          </Copy>
        ))}
      </YStack>
      <YStack flex={1} paddingTop={COUNT_HEIGHT}>
        {counts.map(({ count, beat }) => (
          <View key={beat} style={[styles.count, { left: `${(100 * beat) / span}%` }]}>
            <Copy kind="caption" tone={count === 0 ? 'text' : 'quiet'} maxFontSizeMultiplier={1}>
              {count + 1}
            </Copy>
            <View style={[styles.beatLine, count === 0 && styles.barLine]} />
          </View>
        ))}
        {lanes.map(({ line, song, pattern }) => (
          <YStack key={line} testID={`lane-${line}`} height={height} justifyContent="center">
            <YStack height={1} backgroundColor={colors.hairline} />
            <Hits hits={song} span={span} largest={largest.dot * (line === 'time' ? 0.6 : 1)} />
            <Hits rings hits={pattern} span={span} largest={largest.ring * (line === 'time' ? 0.7 : 1)} />
          </YStack>
        ))}
        {blank && (
          <View style={styles.blank}>
            <Copy
              kind="note"
              tone="quiet"
              style={{ paddingHorizontal: space.sm, backgroundColor: colors.panel }}>
              {blankText}
            </Copy>
          </View>
        )}
        {renderPlayhead?.(span)}
      </YStack>
    </XStack>
  );
}

interface HitsProps {
  hits: readonly DrawnHit[];
  span: number;
  largest: number;
  rings?: boolean;
}

function Hits({ hits, span, largest, rings = false }: HitsProps) {
  // The faintest ring still goes round the firmest dot.
  const faintest = rings ? 0.7 : 0.45;
  return hits.map(({ beat, strength }, index) => {
    const diameter = 2 * Math.round((largest * (faintest + (1 - faintest) * strength)) / 2);
    const place = {
      left: `${(100 * beat) / span}%`,
      margin: -diameter / 2,
      opacity: 0.5 + 0.5 * strength,
    } as const;
    return (
      <View key={index} testID={rings ? 'pattern-hit' : 'song-hit'} style={[styles.hit, place]}>
        <HitMark ring={rings} diameter={diameter} />
      </View>
    );
  });
}

export function HitMark({ ring, diameter }: { ring: boolean; diameter: number }) {
  return <View style={[ring ? styles.ring : styles.dot, { width: diameter, height: diameter }]} />;
}

const styles = StyleSheet.create({
  count: { position: 'absolute', top: 0, bottom: 0, width: 24, marginLeft: -12, alignItems: 'center' },
  beatLine: { flex: 1, width: 1, backgroundColor: colors.hairline },
  barLine: { backgroundColor: colors.quiet },
  hit: { position: 'absolute', top: '50%' },
  dot: { borderRadius: corner.pill, backgroundColor: colors.accent },
  ring: { borderRadius: corner.pill, borderWidth: 1.5, borderColor: colors.text },
  blank: {
    position: 'absolute',
    inset: 0,
    top: COUNT_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
