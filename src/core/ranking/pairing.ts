import type { KnownPattern } from '@/core/catalog/types';
import { patternQuartersPerBeat, pedalBpm, type Speed } from '@/core/music/pedal-tempo';
import { readTimeSig } from '@/core/music/time-signature';

import type { LaidSong } from './laid-song';
import {
  feelKinshipOf,
  feelMatch,
  kinshipOf,
  METER_MATCH,
  WEIGHTS,
  type FeelKinship,
  type MeterKinship,
} from './matches';
import type { SongDescription } from './types';

/** With less feelMatch, a pattern in 4/4 cannot come near the top. A card has hundreds of them. */
const LEAST_FEEL_COMPARED = 0.5;

/** One way to play the patterns of some meter and swing to a song. */
export interface Pairing {
  readonly speed: Speed;
  readonly pedalBpm: number;
  readonly octave: number;
  /** The pattern's quarter notes to one of the song's. */
  readonly pace: number;
  readonly kinship: MeterKinship;
  readonly feelKinship: FeelKinship;
  readonly feel: number;
  /** For meter and feel together. */
  readonly points: number;
  /** Null where the strokes do not line up, and are not compared. */
  readonly laid: LaidSong | null;
}

export function pair(
  song: SongDescription,
  pattern: KnownPattern,
  speed: Speed,
  laidAt: (pace: number) => LaidSong,
): Pairing {
  const pace =
    patternQuartersPerBeat(song, pattern.timeSig, speed) / readTimeSig(song.timeSig).quartersPerBeat;
  const bpm = pedalBpm(song, pattern.timeSig, speed);
  const atSameSpeed = kinshipOf(song, pattern);
  // Half of an odd bar ends in the middle of a beat, so another speed is another meter.
  const splitsOddBar =
    atSameSpeed === 'sameMeter' && speed !== 'same' && readTimeSig(song.timeSig).family === 'odd';
  const kinship = splitsOddBar ? 'oddKin' : atSameSpeed;
  const feelKinship = feelKinshipOf(song, pattern, kinship, pace);
  const feel = feelMatch(feelKinship, song, pattern, pace);
  const isCompared = kinship !== 'otherMeter' && (feel >= LEAST_FEEL_COMPARED || pattern.timeSig !== '4/4');
  return {
    speed,
    pedalBpm: bpm,
    octave: Math.log2(bpm),
    pace,
    kinship,
    feelKinship,
    feel,
    points: WEIGHTS.meter * METER_MATCH[kinship] + WEIGHTS.feel * feel,
    laid: isCompared ? laidAt(Math.round(pace * 1e4) / 1e4) : null,
  };
}
