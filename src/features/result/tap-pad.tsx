import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type GestureResponderEvent } from 'react-native';

import { Copy } from '@/components/ui/copy';
import { Touchable } from '@/components/ui/touchable';
import { colors, corner, space } from '@/constants/theme';
import { addTap, FEWEST_TAPS, PAUSE_MS, tappedBpm } from '@/core/music/tap-tempo';

// The touch's own time, since ranking again after the last tap may have kept this one waiting.
const timeOf = ({ nativeEvent, timeStamp }: GestureResponderEvent) => nativeEvent.timestamp ?? timeStamp;

/** `refines` is true when the tempo only improves on the one that the same run of taps gave before. */
export function TapPad({ onTempo }: { onTempo: (bpm: number, refines: boolean) => void }) {
  const { t } = useTranslation();
  const run = useRef({ taps: [] as number[], reported: false });
  const touchedAt = useRef<number | null>(null);
  const [shown, setShown] = useState<readonly number[]>([]);

  useEffect(() => {
    if (shown.length === 0) return;
    const timer = setTimeout(() => setShown([]), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [shown]);

  // A tap is timed as the finger lands, but counts only as it lifts: a touch that became a scroll never does.
  const count = (event: GestureResponderEvent) => {
    const taps = addTap(run.current.taps, touchedAt.current ?? timeOf(event));
    const bpm = tappedBpm(taps);
    const refines = run.current.reported && taps.length > 1;
    touchedAt.current = null;
    run.current = { taps, reported: refines || bpm !== null };
    setShown(taps);
    if (bpm !== null) onTempo(bpm, refines);
  };

  const tapping = shown.length > 0;
  const bpm = tappedBpm(shown);
  const progress =
    shown.length < FEWEST_TAPS
      ? t('tempo.tapCount', { taps: shown.length, needed: FEWEST_TAPS })
      : bpm === null
        ? t('tempo.tapOutside')
        : t('tempo.tapped', { bpm });

  return (
    <Touchable
      repeatable
      aria-label={t('correct.tapTempo')}
      onPressIn={(event) => (touchedAt.current = timeOf(event))}
      onPress={count}
      style={[styles.pad, tapping && styles.tapping]}>
      <Copy kind="figure" tone={tapping ? 'onAccent' : 'onWash'}>
        {t('correct.tap')}
      </Copy>
      <Copy
        testID="tap-progress"
        kind="caption"
        tone={tapping ? 'onAccent' : 'onWash'}
        style={{ textAlign: 'center' }}>
        {tapping ? progress : t('tempo.tapHint', { needed: FEWEST_TAPS })}
      </Copy>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  pad: {
    flex: 1,
    minHeight: 56,
    alignItems: 'center',
    paddingHorizontal: space.xs,
    borderRadius: corner.row,
    backgroundColor: colors.accentWash,
  },
  tapping: { backgroundColor: colors.accent },
});
