import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { XStack, YStack } from 'tamagui';

import { Copy } from '@/components/ui/copy';
import { Icon } from '@/components/ui/icon';
import { space } from '@/constants/theme';
import { LOW_CONFIDENCE } from '@/core/music/correction-offers';
import { meterOf } from '@/core/music/time-signature';
import type { Song } from '@/data/songs/song';
import { currentRhythm, originalRhythm } from '@/data/songs/song-rhythm';

/** Tempo very large, then meter, groove and feel, each with its confidence. `action` stands beside the tempo. */
export function RhythmSummary({ song, action }: { song: Song; action: ReactNode }) {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const { correction } = song;
  const rhythm = currentRhythm(song);
  const facts = [
    {
      name: 'meter',
      value: `${rhythm.timeSig} · ${t(`rhythm.meters.${meterOf(rhythm.timeSig)}`)}`,
      confidence: rhythm.meterConfidence,
      corrected: rhythm.timeSig !== originalRhythm(song).timeSig,
    },
    {
      name: 'groove',
      value: t(`rhythm.grooves.${rhythm.groove}`),
      confidence: rhythm.grooveConfidence,
      corrected: !!correction?.groove,
    },
    {
      name: 'feel',
      value: rhythm.swingUnit ? t(`rhythm.swingUnits.${rhythm.swingUnit}`) : t(`rhythm.feels.${rhythm.feel}`),
      confidence: rhythm.feelConfidence,
      corrected: !!correction?.feel,
    },
  ] as const;

  return (
    <>
      <YStack>
        <XStack flexWrap="wrap" alignItems="center" justifyContent="space-between" columnGap={space.sm}>
          <Copy testID="bpm" kind="giant" style={{ fontSize: 44, lineHeight: 48 }}>
            {t('rhythm.bpmFigure', { bpm: rhythm.bpm })}
          </Copy>
          {action}
        </XStack>
        <XStack accessible flexWrap="wrap" alignItems="center" columnGap={space.sm}>
          <Copy testID="beat-unit" kind="label" tone="accent">
            {t(`rhythm.beatUnits.${rhythm.beatUnit}`)}
          </Copy>
          <Confidence value={rhythm.bpmConfidence} corrected={!!correction?.beatBpm} />
        </XStack>
      </YStack>
      <XStack flexWrap="wrap" justifyContent="space-between" gap={space.sm}>
        {facts.map(({ name, value, confidence, corrected }) => (
          <YStack key={name} accessible flexGrow={1} flexBasis={76 * fontScale} minWidth={76 * fontScale}>
            <Copy kind="caption" tone="quiet">
              {t(`rhythm.${name}`)}
            </Copy>
            <Copy testID={name} kind="label">
              {value}
            </Copy>
            <Confidence value={confidence} corrected={corrected} />
          </YStack>
        ))}
      </XStack>
    </>
  );
}

/** What the player stated of a song without a file has none. */
function Confidence({ value, corrected }: { value?: number; corrected: boolean }) {
  const { t } = useTranslation();
  if (value === undefined) return null;
  const low = value < LOW_CONFIDENCE;
  const tone = corrected ? 'accent' : low ? 'amber' : 'quiet';
  return (
    <XStack alignItems="center" gap={2}>
      {(corrected || low) && (
        <Icon name={corrected ? 'checkmark-circle' : 'alert-circle'} size={12} tone={tone} />
      )}
      <Copy kind="caption" tone={tone} style={{ flexShrink: 1 }}>
        {corrected ? t('rhythm.corrected') : t('rhythm.confidence', { value })}
      </Copy>
    </XStack>
  );
}
