import { useKeepAwake } from 'expo-keep-awake';
import { useEffect, useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, space } from '@/constants/theme';
import { catalogStore } from '@/data/pedal/catalog-store';
import type { SetSong } from '@/data/sets/set-songs';
import { songSetup } from '@/data/songs/song-setup';

import { JumpSheet } from './jump-sheet';
import { StageBar } from './stage-bar';
import { StageSong } from './stage-song';
import { StageSteps } from './stage-steps';
import { useStagePlace } from './use-stage-place';

const SWIPE_START = 16;
const SWIPE_DISTANCE = 56;
const AFTER_DRAWING_MS = 60;

interface StageProps {
  setId: string;
  /** At least one. */
  setSongs: readonly SetSong[];
  fromTop: boolean;
  onLeave: () => void;
}

/** One song at a time. Nothing here changes a song or the set. */
export function Stage({ setId, setSongs, fromTop, onLeave }: StageProps) {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  const insets = useSafeAreaInsets();
  const { index, step, jumpTo } = useStagePlace(setId, setSongs, fromTop);
  const [jumping, setJumping] = useState(false);
  const [blinking, setBlinking] = useState(true);
  const { entry, song } = setSongs[index];
  const nextSong = setSongs.at(index + 1)?.song;

  const scroller = useRef<ScrollView>(null);
  useEffect(() => scroller.current?.scrollTo({ y: 0, animated: false }), [entry.id]);

  // A suggestion takes a ranking, which is then ready when Next is pressed.
  useEffect(() => {
    const timer = setTimeout(() => nextSong && songSetup(nextSong, catalogStore.get()), AFTER_DRAWING_MS);
    return () => clearTimeout(timer);
  }, [nextSong]);

  const swipe = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-SWIPE_START, SWIPE_START])
    .failOffsetY([-2 * SWIPE_START, 2 * SWIPE_START])
    .onEnd(({ translationX }, finished) => {
      if (finished && Math.abs(translationX) > SWIPE_DISTANCE) step(translationX < 0 ? 1 : -1);
    });

  const clearOfEdges = {
    paddingTop: insets.top + space.sm,
    paddingBottom: insets.bottom + space.sm,
    paddingLeft: insets.left + space.md,
    paddingRight: insets.right + space.md,
  };

  return (
    <View role="main" style={[styles.ground, clearOfEdges]}>
      <StageBar
        number={index + 1}
        total={setSongs.length}
        blinking={blinking}
        onLeave={onLeave}
        onJump={() => setJumping(true)}
        onBlinkingChange={setBlinking}
      />
      <ScrollView ref={scroller} tabIndex={0} indicatorStyle="white" contentContainerStyle={styles.filling}>
        <GestureDetector gesture={swipe} touchAction="pan-y">
          <View collapsable={false} style={styles.filling}>
            <StageSong song={song} blinking={blinking} />
          </View>
        </GestureDetector>
      </ScrollView>
      <StageSteps atStart={index === 0} nextTitle={nextSong?.title} onStep={step} />
      {jumping && (
        <JumpSheet setSongs={setSongs} current={index} onJump={jumpTo} onClose={() => setJumping(false)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  ground: { flex: 1, gap: space.sm, backgroundColor: colors.toast },
  filling: { flexGrow: 1 },
});
