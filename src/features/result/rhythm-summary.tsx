import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { XStack, YStack } from 'tamagui';

import { Copy } from '@/components/ui/copy';
import { Icon } from '@/components/ui/icon';
import { space } from '@/constants/theme';
import type { Correction } from '@/core/music/correction';
import { LOW_CONFIDENCE } from '@/core/music/correction-offers';
import type { Rhythm } from '@/core/music/rhythm';

const NARROW = 360;

/** Tempo very large, and meter, groove and feel beside it, each with its confidence. */
export function RhythmSummary({ rhythm, correction }: { rhythm: Rhythm; correction: Correction | null }) {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const narrow = width < NARROW;
  const facts = [
    {
      name: 'meter',
      value: `${rhythm.timeSig} · ${t(`rhythm.meters.${rhythm.meter}`)}`,
      confidence: rhythm.meterConfidence,
      corrected: correction?.timeSig,
    },
    {
      name: 'groove',
      value: t(`rhythm.grooves.${rhythm.groove}`),
      confidence: rhythm.grooveConfidence,
      corrected: correction?.groove,
    },
    {
      name: 'feel',
      value: rhythm.swingUnit ? t(`rhythm.swingUnits.${rhythm.swingUnit}`) : t(`rhythm.feels.${rhythm.feel}`),
      confidence: rhythm.feelConfidence,
      corrected: correction?.feel,
    },
  ] as const;

  return (
    <XStack flexWrap="wrap" alignItems="center" gap={space.sm}>
      <YStack accessible flexGrow={1} flexBasis={narrow ? 116 : 152}>
        <Copy testID="bpm" kind="giant" {...(narrow && { fontSize: 44, lineHeight: 52 })}>
          {t('rhythm.bpmFigure', { bpm: rhythm.bpm })}
        </Copy>
        <Copy testID="beat-unit" kind="label" tone="accent">
          {t(`rhythm.beatUnits.${rhythm.beatUnit}`)}
        </Copy>
        <Confidence value={rhythm.bpmConfidence} corrected={!!correction?.beatBpm} large />
      </YStack>
      <YStack flexGrow={1} flexBasis={132 * fontScale} gap={space.xs}>
        {facts.map(({ name, value, confidence, corrected }) => (
          <YStack key={name} accessible>
            <XStack justifyContent="space-between" gap={space.sm}>
              <Copy kind="caption" tone="quiet">
                {t(`rhythm.${name}`)}
              </Copy>
              <Confidence value={confidence} corrected={!!corrected} />
            </XStack>
            <Copy testID={name} kind="strong">
              {value}
            </Copy>
          </YStack>
        ))}
      </YStack>
    </XStack>
  );
}

function Confidence({
  value,
  corrected,
  large = false,
}: {
  value: number;
  corrected: boolean;
  large?: boolean;
}) {
  const { t } = useTranslation();
  const low = value < LOW_CONFIDENCE;
  const tone = corrected ? 'accent' : low ? 'amber' : 'quiet';
  return (
    <XStack alignItems="center" gap={space.xs} flexShrink={1}>
      {(corrected || low) && (
        <Icon name={corrected ? 'checkmark-circle' : 'alert-circle'} size={12} tone={tone} />
      )}
      <Copy kind={large ? 'note' : 'caption'} tone={tone} flexShrink={1}>
        {corrected ? t('rhythm.corrected') : t('rhythm.confidence', { value })}
      </Copy>
    </XStack>
  );
}
