import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type GestureResponderEvent } from 'react-native';
import { XStack } from 'tamagui';

import { Copy } from '@/components/ui/copy';
import { Touchable } from '@/components/ui/touchable';
import { colors, corner, space } from '@/constants/theme';
import { isPlayable, type CorrectionStep } from '@/core/music/correction-steps';
import type { Rhythm } from '@/core/music/rhythm';
import { addTap, tappedBpm } from '@/core/music/tap-tempo';

const SCALES = [
  { name: 'half', symbol: '½', factor: 0.5 },
  { name: 'double', symbol: '×2', factor: 2 },
] as const;

const PROMPT_MS = 2000;

export function TempoButtons({
  rhythm,
  onChange,
}: {
  rhythm: Rhythm;
  onChange: (change: CorrectionStep) => void;
}) {
  const { t } = useTranslation();
  const taps = useRef<number[]>([]);
  const promptTimer = useRef<ReturnType<typeof setTimeout>>(undefined);
  const [tapping, setTapping] = useState(false);

  // The touch's own time, since ranking again after the last tap may have kept this one waiting.
  const tap = ({ nativeEvent, timeStamp }: GestureResponderEvent) => {
    taps.current = addTap(taps.current, nativeEvent.timestamp ?? timeStamp);
    const beatBpm = tappedBpm(taps.current);
    if (beatBpm !== null) onChange({ pulseBpm: beatBpm });
    setTapping(true);
    clearTimeout(promptTimer.current);
    promptTimer.current = setTimeout(() => setTapping(false), PROMPT_MS);
  };

  return (
    <XStack flexGrow={1} gap={space.xs}>
      {SCALES.map(({ name, symbol, factor }) => {
        const change = isPlayable(rhythm.bpm * factor) ? { scale: factor } : null;
        return (
          <Touchable
            key={name}
            aria-label={t(`correct.${name}`)}
            disabled={change === null}
            onPress={() => change && onChange(change)}
            style={styles.key}>
            <Copy kind="figure">{symbol}</Copy>
          </Touchable>
        );
      })}
      <Touchable
        aria-label={t('correct.tapTempo')}
        onPressIn={tap}

        style={[styles.key, tapping && styles.tapping]}>
        <Copy kind="label" tone={tapping ? 'onAccent' : 'text'}>
          {t('correct.tap')}
        </Copy>
      </Touchable>
    </XStack>
  );
}

const styles = StyleSheet.create({
  key: {
    flexGrow: 1,
    alignItems: 'center',
    paddingHorizontal: space.xs,
    borderRadius: corner.row,
    backgroundColor: colors.inset,
  },
  tapping: { backgroundColor: colors.accent },
});
