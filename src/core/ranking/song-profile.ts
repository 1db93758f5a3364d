import type { KnownPattern } from '@/core/catalog/types';
import {
  patternQuartersPerBeat,
  pedalBpm,
  SPEED_FACTORS,
  SPEEDS,
  type Speed,
} from '@/core/music/pedal-tempo';
import { readTimeSig } from '@/core/music/time-signature';
import { memoize } from '@/lib/memoize';

import type { Candidate } from './candidate';
import { laySong, type LaidSong } from './likeness';
import {
  feelKinshipOf,
  feelMatch,
  kinshipOf,
  meterMatch,
  type FeelKinship,
  type MeterKinship,
} from './matches';
import { characterOf, type Character } from './song/character';
import { songLoops } from './song/expected-loops';
import type { Style } from './style';
import { styleCosts } from './style-costs';
import type { SongDescription } from './types';

/** Above this, what was counted in a soft song without drums is its picking, and the beat is half as fast. */
const FASTEST_GENTLE_BPM = 140;

/** One way to play patterns of some meter and swing to the song. */
export interface Pairing {
  readonly speed: Speed;
  readonly pedalBpm: number;
  /** The pattern's quarter notes to one of the song's. */
  readonly pace: number;
  readonly kinship: MeterKinship;
  readonly feelKinship: FeelKinship;
  readonly meter: number;
  readonly feel: number;
  readonly laid: LaidSong;
}

/** What the ranking needs of a song, worked out once for all patterns. */
export interface SongProfile {
  readonly song: SongDescription;
  /** The speed at which a drummer would count the song. */
  readonly feltSpeed: Speed;
  readonly character: Character;
  readonly styleCosts: Readonly<Record<Style, number>>;
  /** The same speed first. */
  readonly pairingsFor: (candidate: Candidate) => readonly Pairing[];
}

export function profileSong(song: SongDescription): SongProfile {
  const { heard, expected } = songLoops(song);
  const character = characterOf(song, heard);
  const isGentle = character.soft * character.drumless > 0.5;
  const feltSpeed = isGentle && song.timeSig === '4/4' && song.bpm > FASTEST_GENTLE_BPM ? 'half' : 'same';
  const laidAt = memoize((pace: number) => laySong(song, expected, pace / SPEED_FACTORS[feltSpeed]));

  function pair(pattern: KnownPattern, speed: Speed): Pairing {
    const pace =
      patternQuartersPerBeat(song, pattern.timeSig, speed) / readTimeSig(song.timeSig).quartersPerBeat;
    const kinship = kinshipOf(song, pattern);
    const feelKinship = feelKinshipOf(song, pattern, kinship, pace);
    return {
      ...{ speed, pedalBpm: pedalBpm(song, pattern.timeSig, speed), pace, kinship, feelKinship },
      ...{
        meter: meterMatch(kinship),
        feel: feelMatch(feelKinship, song),
        laid: laidAt(Number(pace.toFixed(4))),
      },
    };
  }

  const pairingsByMeter = new Map<string, readonly Pairing[]>();

  function pairingsFor({ pattern, meterKey }: Candidate): readonly Pairing[] {
    let pairings = pairingsByMeter.get(meterKey);
    if (!pairings) pairingsByMeter.set(meterKey, (pairings = SPEEDS.map((speed) => pair(pattern, speed))));
    return pairings;
  }

  return { song, feltSpeed, character, styleCosts: styleCosts(character), pairingsFor };
}
