import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { XStack, YStack } from 'tamagui';

import { Copy } from '@/components/ui/copy';
import { Floating } from '@/components/ui/floating';
import { Icon } from '@/components/ui/icon';
import { PillButton } from '@/components/ui/pill-button';
import { RoundButton } from '@/components/ui/round-button';
import { Toast } from '@/components/ui/toast';
import { colors, corner, floatShadow, size, space } from '@/constants/theme';
import type { PatternToPlay } from '@/core/preview/arrange-preview';
import { useStore } from '@/hooks/use-store';

import { patternOf } from './plan-sound';
import { getReadyToListen, refusedSongStore, stopListening, type PlayerState } from './player';
import { hasOptions, PlayerOptions } from './player-options';
import { playerHeightStore, useListening } from './use-listening';
import { useStopOnLeaving } from './use-stop-on-leaving';

/** By then the screen has drawn and slid in. */
const SETTLED_MS = 400;

interface FloatingPlayerProps {
  songId: string;
  onPickFile: () => void;
}

/** Belongs on each of a song's screens. It shows while a pattern plays, and stops the sound when they are left. */
export function FloatingPlayer({ songId, onPickFile }: FloatingPlayerProps) {
  const { t } = useTranslation();
  const listening = useListening(songId, (all) => all);
  const refused = useStore(refusedSongStore) === songId;
  const drums = listening && patternOf(listening.plan);
  useStopOnLeaving(songId);
  useEffect(() => {
    const timer = setTimeout(getReadyToListen, SETTLED_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <Floating>
      {listening && drums && <PlayerCard drums={drums} listening={listening} onPickFile={onPickFile} />}
      {refused && (
        <Toast
          icon="volume-mute-outline"
          message={t('listen.refused')}
          actionLabel={t('common.ok')}
          onAction={stopListening}
        />
      )}
    </Floating>
  );
}

interface PlayerCardProps {
  drums: PatternToPlay;
  listening: PlayerState;
  onPickFile: () => void;
}

function PlayerCard({ drums, listening: { plan, balance }, onPickFile }: PlayerCardProps) {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);

  return (
    <Animated.View
      testID="player"
      role="group"
      aria-label={t('listen.player')}
      entering={FadeInDown.duration(160)}
      // A screen that lies under another may measure nothing.
      onLayout={({ nativeEvent: { layout } }) =>
        layout.height > 0 && playerHeightStore.set(layout.height + space.sm)
      }
      style={styles.card}>
      {open && hasOptions(plan) && <PlayerOptions plan={plan} balance={balance} />}
      {!plan.excerpt && (
        <XStack
          alignItems="center"
          gap={space.sm}
          paddingTop={space.sm}
          paddingLeft={space.md}
          paddingRight={space.sm}>
          <Copy kind="note" style={{ flex: 1 }}>
            {t('listen.alone', { bpm: drums.pedalBpm })}
          </Copy>
          <PillButton
            label={t('listen.pickFile')}
            onPress={() => {
              stopListening();
              onPickFile();
            }}
            style={styles.pick}
          />
        </XStack>
      )}
      <XStack minHeight={size.dock} alignItems="center" paddingLeft={space.md} paddingRight={space.sm}>
        <Icon name="pulse" tone="accent" />
        <YStack flex={1} paddingHorizontal={space.sm} paddingVertical={space.sm}>
          <XStack alignItems="baseline" gap={space.sm}>
            <Copy kind="strong" style={{ flexShrink: 1 }} numberOfLines={1}>
              {drums.pattern.name}
            </Copy>
            <Copy kind="label" tone="onWash" style={{ flexShrink: 0 }}>
              {t('listen.part', { part: drums.part })}
            </Copy>
          </XStack>
          <Copy kind="caption" tone="quiet">
            {t('listen.sketch')}
          </Copy>
        </YStack>
        {hasOptions(plan) && (
          <RoundButton
            icon={open ? 'chevron-down' : 'options-outline'}
            label={t('listen.options')}
            aria-expanded={open}
            onPress={() => setOpen(!open)}
          />
        )}
        <RoundButton icon="stop" label={t('listen.stop')} onPress={stopListening} />
      </XStack>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  card: {
    width: '100%',
    maxWidth: 480,
    overflow: 'hidden',
    borderRadius: corner.dock,
    borderWidth: 1,
    borderColor: colors.accentOutline,
    backgroundColor: colors.toast,
    boxShadow: floatShadow,
  },
  pick: { maxWidth: '50%' },
});
