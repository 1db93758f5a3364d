import { useTranslation } from 'react-i18next';
import { XStack, YStack } from 'tamagui';

import { colors, corner, space } from '@/constants/theme';
import { pedalPosition, tempoControls } from '@/core/catalog/midi';
import type { MidiAddress } from '@/core/catalog/types';

import { Copy } from '../ui/copy';
import { Panel } from '../ui/panel';

// As many of the largest figures as fit across a small phone.
const MOST_STAGE_DIGITS = 5;

export function AddressPanel({ address }: { address: MidiAddress }) {
  const { t } = useTranslation();
  const digits = `${address.msb}${address.lsb}${address.pc}`.length;
  return (
    <Panel borderRadius={corner.hero} borderWidth={1} borderColor={colors.accentOutline}>
      <XStack flexWrap="wrap" justifyContent="space-around" columnGap={space.sm}>
        {(['msb', 'lsb', 'pc'] as const).map((part) => (
          <YStack key={part} accessible alignItems="center">
            <Copy kind="strong" tone="accent">
              {part.toUpperCase()}
            </Copy>
            <Copy testID={part} kind={digits > MOST_STAGE_DIGITS ? 'giant' : 'stage'}>
              {address[part]}
            </Copy>
          </YStack>
        ))}
      </XStack>
      <YStack padding={space.sm} borderRadius={corner.tile} backgroundColor={colors.inset}>
        <Copy kind="note" tone="quiet" textAlign="center">
          {t('pattern.onScreen')}
        </Copy>
        <Copy kind="heading" textAlign="center">
          {t('pattern.position', { ...pedalPosition(address) })}
        </Copy>
      </YStack>
      <Copy kind="note" tone="quiet">
        {t('pattern.countsFromZero')}
      </Copy>
    </Panel>
  );
}

export function TempoPanel({ pedalBpm, songBpm }: { pedalBpm: number; songBpm: number }) {
  const { t } = useTranslation();
  const { cc106, cc107 } = tempoControls(pedalBpm);
  return (
    <Panel borderRadius={corner.hero}>
      <XStack flexWrap="wrap" alignItems="center" justifyContent="space-between" gap={space.sm}>
        <YStack accessible>
          <Copy kind="strong" tone="accent">
            {t('pattern.pedalTempo')}
          </Copy>
          <Copy testID="pedal-bpm" kind="stage">
            {pedalBpm}
          </Copy>
        </YStack>
        <YStack gap={space.xs}>
          {Object.entries({ CC106: cc106, CC107: cc107 }).map(([control, value]) => (
            <XStack
              key={control}
              accessible
              alignItems="center"
              justifyContent="space-between"
              gap={space.sm}
              paddingHorizontal={10}
              paddingVertical={space.xs}
              borderRadius={corner.tile}
              backgroundColor={colors.inset}>
              <Copy kind="label" tone="quiet">
                {control}
              </Copy>
              <Copy testID={control} kind="heading">
                {value}
              </Copy>
            </XStack>
          ))}
        </YStack>
      </XStack>
      <Copy kind="note" tone="quiet">
        {pedalBpm !== Math.round(songBpm) && `${t('pattern.otherCount', { songBpm, pedalBpm })} `}
        {t('pattern.sendTempoLast')}
      </Copy>
    </Panel>
  );
}
