import { SPEED_FACTORS, SPEEDS, type Speed } from '@/core/music/pedal-tempo';
import { sum } from '@/lib/numbers';

import type { Candidate } from './candidate';
import { laySong } from './laid-song';
import { likenessCeiling } from './likeness';
import { pair, type Pairing } from './pairing';
import { characterOf, type Character } from './song/character';
import { songLoops } from './song/expected-loops';
import type { PatternStyle } from './style';
import { styleCosts } from './style-costs';
import type { SongDescription } from './types';

/** Above this, what was counted in a soft song without drums is its picking, and the beat is half as fast. */
const FASTEST_GENTLE_BPM = 140;

/** What the ranking needs of a song, worked out once for all patterns. */
export interface SongProfile {
  readonly song: SongDescription;
  /** The speed at which a drummer would count the song. */
  readonly feltSpeed: Speed;
  readonly character: Character;
  readonly styleCosts: Readonly<Record<PatternStyle, number>>;
  /** The most likeness that a pattern could have with the song, and that the loops after each could add. */
  readonly ceiling: number;
  readonly mostAfter: readonly number[];
  /** One for each of `SPEEDS`. */
  readonly pairingsFor: (candidate: Candidate) => readonly Pairing[];
}

export function profileSong(song: SongDescription): SongProfile {
  const { heard, expected } = songLoops(song);
  const character = characterOf(song, heard);
  const feltSpeed =
    character.gentle > 0.5 && song.timeSig === '4/4' && song.bpm > FASTEST_GENTLE_BPM ? 'half' : 'same';
  const ceilings = expected.map((loop) => loop.share * likenessCeiling(loop));
  const atPace = laySong(song, expected);
  const laidAt = (pace: number) => atPace(pace / SPEED_FACTORS[feltSpeed]);
  const pairings: Record<string, readonly Pairing[]> = {};
  return {
    song,
    feltSpeed,
    character,
    styleCosts: styleCosts(character),
    ceiling: sum(ceilings),
    mostAfter: ceilings.map((_, loop) => sum(ceilings, loop + 1)),
    pairingsFor: ({ pattern, meterKey }) =>
      (pairings[meterKey] ??= SPEEDS.map((speed) => pair(song, pattern, speed, laidAt))),
  };
}
