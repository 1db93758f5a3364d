import { readTimeSig } from '@/core/music/time-signature';

import { arrange } from '../../bench/synth/arrange';
import { synthesizeSong, type SongOptions } from '../../bench/synth/song';

/** When a synthesized song plays a note that comes every so many sixteenths. */
export function trueTimes({ bpm, endBpm = bpm, seconds }: SongOptions, sixteenths: number): number[] {
  const lines = { click: '9'.padEnd(sixteenths, '0') };
  const straight = { swingUnit: null, swingRatio: 0.5, sixteenthsPerChord: 16, loosenessSec: 0, seed: 1 };
  return arrange({ bpm, endBpm, seconds, lines, ...straight }).map(({ atSec }) => atSec);
}

/** A synthesized song, with the beats and bar lines that a faultless tracker would find in it. */
export function trackedTake(options: SongOptions) {
  const { timeSig = '4/4' } = options;
  const { sixteenths, quartersPerBeat } = readTimeSig(timeSig);
  const beats = trueTimes(options, timeSig === '7/8' ? 2 : 4 * quartersPerBeat);
  return { audio: synthesizeSong(options), times: { beats, barStarts: trueTimes(options, sixteenths) } };
}
