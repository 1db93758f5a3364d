import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { YStack } from 'tamagui';

import { Icon } from '@/components/ui/icon';
import { PillButton } from '@/components/ui/pill-button';
import { Touchable } from '@/components/ui/touchable';
import { colors, corner } from '@/constants/theme';
import type { Pattern } from '@/core/catalog/types';

import { patternOf, type Wish } from './plan-sound';
import { changeWish, listenTo, stopListening } from './player';
import { useListening } from './use-listening';

interface PlayButtonProps {
  songId: string;
  pattern: Pattern;
  /** The player's own tempo, where there is one. */
  pedalBpm?: number;
  /** The section and part to begin with, where the player has picked them. */
  from?: Pick<Wish, 'section' | 'part'>;
  /** A pill with its label, in place of a disc. */
  wide?: boolean;
}

export function PlayButton({ songId, pattern, pedalBpm, from, wide = false }: PlayButtonProps) {
  const { t } = useTranslation();
  const playing = useListening(songId, ({ plan }) => patternOf(plan)?.pattern.id === pattern.id) ?? false;

  const retime = useEffectEvent((bpm: number) => playing && changeWish({ pedalBpm: bpm }));
  useEffect(() => {
    if (pedalBpm !== undefined) retime(pedalBpm);
  }, [pedalBpm]);

  if (pattern.role === 'unread') return null;
  const icon = playing ? 'stop' : 'play';
  const toggle = () => (playing ? stopListening() : listenTo(songId, pattern, { pedalBpm, ...from }));
  if (wide) return <PillButton icon={icon} label={t(`listen.${icon}`)} onPress={toggle} />;

  return (
    <Touchable
      testID="play"
      aria-label={t(`listen.${icon}Pattern`, { name: pattern.name })}
      onPress={toggle}
      style={{ alignItems: 'center' }}>
      <YStack
        width={38}
        height={38}
        alignItems="center"
        justifyContent="center"
        // A triangle looks centred a little to the right.
        paddingLeft={playing ? 0 : 2}
        borderRadius={corner.pill}
        backgroundColor={playing ? colors.accent : colors.accentWash}>
        <Icon name={icon} size={18} tone={playing ? 'onAccent' : 'onWash'} />
      </YStack>
    </Touchable>
  );
}
