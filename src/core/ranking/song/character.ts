import { beatBpm } from '@/core/music/pedal-tempo';
import { sum, weightedMean } from '@/lib/numbers';

import type { SongDescription } from '../types';
import { at, NAMED_BEAT_TESTS, ramp, type NamedBeat } from './named-beats';
import type { WrittenBar, WrittenLoop } from './written-loop';

/** Each from 0, surely not, to 1, surely so. */
export interface Character extends Readonly<Record<NamedBeat, number>> {
  readonly drumsHeard: number;
  readonly soft: number;
  /** Soft, and without drums. */
  readonly gentle: number;
  readonly slow: number;
  readonly brushed: number;
  /** With offbeat hats, or long stretches of hats without a backbeat. */
  readonly clubBeat: number;
}

export function characterOf(song: SongDescription, loops: readonly WrittenLoop[]): Character {
  const { drumPart, features, timeSig, swingUnit } = song;
  const bpm = beatBpm(song);
  const bars = loops.flatMap(({ share, bars }) => bars.map((bar) => ({ bar, weight: share / bars.length })));
  const hasDrums = drumPart
    ? Number(drumPart.loops.length > 0)
    : ramp(features?.drumPresence ?? 1, 0.15, 0.3);
  const drumsHeard = drumPart || /[1-9]/.test(features?.kickAccents ?? '') ? hasDrums : 0;
  const soft = drumPart ? ramp(drumPart.drive, 0.5, 0.3) : 0;

  const overTheSong = (inBar: (bar: WrittenBar) => number, none: number, full: number) =>
    timeSig === '4/4'
      ? drumsHeard *
        ramp(
          weightedMean(bars, ({ bar }) => inBar(bar)),
          none,
          full,
        )
      : 0;
  // The name holds when it does for most of the song.
  const named = (beat: NamedBeat) => overTheSong((bar) => NAMED_BEAT_TESTS[beat](bar, bpm), 0.2, 0.7);
  const offbeatHats = overTheSong(({ hat }) => at(hat, 2, 6, 10, 14) - at(hat, 0, 4, 8, 12), 0.15, 0.4);
  const weakBackbeat = overTheSong(({ snare }) => at(snare, 4, 12), 0.8, 0.6);
  const keepsTime = overTheSong(({ hat }) => sum(hat), 1, 3);
  // The hi-hat's foot on 2 and 4 passes for a backbeat, so the ride must tell.
  const rides = Number(drumPart?.loops[0]?.timekeeper === 'ride');
  const featheredKick = overTheSong(({ kick }) => sum(kick), 1.6, 1);
  return {
    oneDrop: named('oneDrop'),
    fourOnTheFloor: named('fourOnTheFloor'),
    twoBeat: named('twoBeat'),
    twoStep: swingUnit === 'eighth' ? 0 : named('twoStep'),
    jazzTime: swingUnit === 'eighth' ? Math.max(named('jazzTime'), rides * featheredKick) : 0,
    drumsHeard,
    soft,
    gentle: soft * (1 - hasDrums),
    slow: ramp(bpm, 80, 68),
    brushed: Number(drumPart?.loops[0]?.snareVoice === 'brushes'),
    clubBeat: Math.max(offbeatHats, weakBackbeat * keepsTime),
  };
}
