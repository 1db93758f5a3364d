import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { XStack } from 'tamagui';

import { Copy } from '@/components/ui/copy';
import { Icon } from '@/components/ui/icon';
import { PillButton } from '@/components/ui/pill-button';
import { space } from '@/constants/theme';
import { applyCorrection } from '@/core/music/apply-correction';
import { likelyAlternatives } from '@/core/music/correction-offers';
import type { CorrectionStep } from '@/core/music/correction-steps';
import type { Rhythm } from '@/core/music/rhythm';
import { correctSong } from '@/data/songs/correct-song';
import type { Song } from '@/data/songs/song';
import { watchWrite } from '@/lib/failed-write';

function describeStep(step: CorrectionStep, shown: Rhythm, t: TFunction): string {
  if ('groove' in step) return t(`rhythm.grooves.${step.groove}`);
  if ('swingUnit' in step) return t(`rhythm.feels.${step.swingUnit ? 'swing' : 'straight'}`);
  if ('timeSig' in step) return step.timeSig;
  const { bpm, timeSig } = 'tempo' in step ? step.tempo : shown;
  const tempo = t('rhythm.exactBpm', { bpm: 'scale' in step ? bpm * step.scale : bpm });
  return timeSig === shown.timeSig ? tempo : `${tempo} · ${timeSig}`;
}

/** The likely alternative to each answer that the analysis is unsure of, and a tempo that does not hold. */
export function Doubts({ song, detected }: { song: Song; detected: Rhythm }) {
  const { t } = useTranslation();
  const shown = applyCorrection(detected, song.correction);
  const steps = likelyAlternatives(detected, song.correction);
  const drift = shown.tempoDrift;

  return (
    <>
      {steps.length > 0 && (
        <XStack flexWrap="wrap" alignItems="center" columnGap={space.sm} rowGap={space.xs}>
          <Copy kind="label" tone="amber" style={{ flexShrink: 1 }}>
            {t('correct.unsure')}
          </Copy>
          {steps.map((step) => (
            <PillButton
              key={Object.keys(step)[0]}
              look="amber"
              label={describeStep(step, shown, t)}
              onPress={() => void watchWrite(correctSong(song.id, step))}
            />
          ))}
        </XStack>
      )}
      {drift && (
        <XStack gap={space.sm}>
          <Icon
            name={drift.direction === 'slower' ? 'trending-down' : 'trending-up'}
            size={18}
            tone="quiet"
          />
          <Copy kind="note" tone="quiet" style={{ flex: 1 }}>
            {t(`result.drifts.${drift.direction ?? 'varies'}`, { ...drift })} {t('result.driftHint')}
          </Copy>
        </XStack>
      )}
    </>
  );
}
