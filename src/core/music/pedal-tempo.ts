import type { Rhythm } from './rhythm';
import { readTimeSig, type MeterFamily } from './time-signature';

export const PEDAL_MIN_BPM = 40;
export const PEDAL_MAX_BPM = 300;

/** A pattern's beats to one of the song's. */
export const SPEED_FACTORS = { same: 1, half: 1 / 2, double: 2 } as const;

export type Speed = keyof typeof SPEED_FACTORS;
export const SPEEDS = Object.keys(SPEED_FACTORS) as Speed[];
export type SongTempo = Pick<Rhythm, 'bpm' | 'beatUnit' | 'timeSig'>;

/** The tempo of the bar's own beat, also where a slow 6/8 is given in quarter notes. */
export function beatBpm({ bpm, beatUnit, timeSig }: SongTempo): number {
  return beatUnit === 'quarter' ? bpm / readTimeSig(timeSig).quartersPerBeat : bpm;
}

/** Beat meets beat, except that a waltz's three quarters are the three eighths of one compound beat. */
export function beatsPerBeat(from: MeterFamily, to: MeterFamily): number {
  if (from === 'compound' && to === 'triple') return 3;
  return from === 'triple' && to === 'compound' ? 1 / 3 : 1;
}

/** Halving or doubling stays in time with the song, which cutting off at the limit would not. */
export function foldTempo(bpm: number, min: number, max: number): number {
  const octavesUp = Math.max(0, Math.ceil(Math.log2((min - 0.5) / bpm)));
  const octavesDown = Math.max(0, Math.floor(Math.log2(bpm / (max + 0.5))) + 1);
  return bpm * 2 ** (octavesUp - octavesDown);
}

function exactPedalBpm(song: SongTempo, patternTimeSig: string, speed: Speed): number {
  const { family, quartersPerBeat } = readTimeSig(patternTimeSig);
  const quarters = beatBpm(song) * beatsPerBeat(readTimeSig(song.timeSig).family, family) * quartersPerBeat;
  // Going through the beat and back leaves 94.5 a hair short, which must still round up.
  return foldTempo(Number((quarters * SPEED_FACTORS[speed]).toFixed(6)), PEDAL_MIN_BPM, PEDAL_MAX_BPM);
}

/** The whole number to set on the pedal, which counts quarter notes in every time signature. */
export function pedalBpm(song: SongTempo, patternTimeSig: string, speed: Speed = 'same'): number {
  return Math.round(exactPedalBpm(song, patternTimeSig, speed));
}

/** How many of the pattern's quarter notes pass in one beat of the song, as one would tap it. */
export function patternQuartersPerBeat(song: SongTempo, patternTimeSig: string, speed: Speed): number {
  return exactPedalBpm(song, patternTimeSig, speed) / beatBpm(song);
}

/** The speed that a pedal tempo of the player's own comes nearest to. */
export function speedOfPedalBpm(song: SongTempo, patternTimeSig: string, bpm: number): Speed {
  const octaves = Math.log2(bpm / exactPedalBpm(song, patternTimeSig, 'same'));
  if (Math.abs(octaves) <= 0.5) return 'same';
  return octaves < 0 ? 'half' : 'double';
}
