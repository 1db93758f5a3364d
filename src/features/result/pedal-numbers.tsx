import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { XStack, YStack } from 'tamagui';

import { Copy, type CopyProps } from '@/components/ui/copy';
import { Panel } from '@/components/ui/panel';
import { colors, corner, space } from '@/constants/theme';
import { tempoControls } from '@/core/catalog/midi';
import type { PedalAddress } from '@/core/catalog/pedal-address';

/** The width of one of the largest figures, and of all that is not a figure across the screen. */
const STAGE_DIGIT = 44;
const MARGINS = 110;

/** `ruled` parts it from the figure before, which it would otherwise run on from. */
function Figure({ label, ruled, children, ...props }: { label: string; ruled: boolean } & CopyProps) {
  return (
    <YStack
      accessible
      flexGrow={1}
      alignItems="center"
      borderLeftWidth={ruled ? 1 : 0}
      borderColor={colors.hairline}>
      <Copy kind="label" tone="onWash">
        {label}
      </Copy>
      <Copy {...props}>{children}</Copy>
    </YStack>
  );
}

interface NumbersProps {
  address: PedalAddress | null;
  pedalBpm: number | null;
}

/** What most players set: folder, song and tempo, to be read from two metres. */
export function ByHandPanel({ address, pedalBpm, remarks }: NumbersProps & { remarks: readonly unknown[] }) {
  const { t } = useTranslation();
  const { width } = useWindowDimensions();
  const figures = [
    { id: 'folder-number', label: t('pattern.folder'), value: address?.folderNumber },
    { id: 'song-number', label: t('pattern.song'), value: address?.songNumber },
    { id: 'pedal-bpm', label: t('pattern.pedalTempo'), value: pedalBpm },
  ].filter(({ value }) => value);
  const digits = figures.map(({ value }) => value).join('').length;

  return (
    <Panel borderRadius={corner.hero} borderWidth={1} borderColor={colors.accentOutline}>
      <XStack flexWrap="wrap" marginHorizontal={-space.sm}>
        {figures.map(({ id, label, value }, index) => (
          <Figure
            key={id}
            testID={id}
            ruled={index > 0}
            tone={id === 'pedal-bpm' ? 'accent' : 'text'}
            label={label}
            kind={digits * STAGE_DIGIT + MARGINS > width ? 'giant' : 'stage'}>
            {value}
          </Figure>
        ))}
      </XStack>
      {!address?.confirmed && (
        <Copy kind="label" tone="amber" style={{ textAlign: 'center' }}>
          {address ? t('pattern.unconfirmed') : `${t('address.unknown')}. ${t('address.unknownHint')}`}
        </Copy>
      )}
      {remarks
        .filter((remark) => typeof remark === 'string' && remark !== '')
        .map((remark, index) => (
          <Copy key={index} kind="note" style={{ textAlign: 'center' }}>
            {String(remark)}
          </Copy>
        ))}
    </Panel>
  );
}

export function MidiPanel({ address, pedalBpm }: NumbersProps & { address: PedalAddress }) {
  const { t } = useTranslation();
  const controls = pedalBpm === null ? [] : Object.entries(tempoControls(pedalBpm));
  return (
    <Panel>
      <XStack flexWrap="wrap" marginHorizontal={-space.sm}>
        {(['msb', 'lsb', 'pc'] as const).map((part) => (
          <Figure
            key={part}
            testID={part}
            ruled={part !== 'msb'}
            label={part.toUpperCase()}
            kind="giant"
            style={{ fontSize: 44, lineHeight: 52 }}>
            {address[part]}
          </Figure>
        ))}
      </XStack>
      <XStack flexWrap="wrap" gap={space.sm}>
        {controls.map(([control, value]) => (
          <XStack
            key={control}
            accessible
            flexGrow={1}
            alignItems="center"
            justifyContent="center"
            gap={space.sm}
            padding={space.xs}
            borderRadius={corner.tile}
            backgroundColor={colors.inset}>
            <Copy kind="label" tone="quiet">
              {control.toUpperCase()}
            </Copy>
            <Copy testID={control.toUpperCase()} kind="heading">
              {value}
            </Copy>
          </XStack>
        ))}
      </XStack>
      <Copy kind="note" tone="quiet">
        {t('pattern.countsFromZero')} {controls.length > 0 && t('pattern.sendTempoLast')}
      </Copy>
    </Panel>
  );
}
