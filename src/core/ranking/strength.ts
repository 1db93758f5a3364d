import type { Grade } from './grade';
import { tempoFit } from './matches';
import type { SongProfile } from './song-profile';
import type { AdviceStrength } from './types';

const CLOSE = 0.76;
const USABLE = 0.65;
/** The share of the likeness that is lost with a tempo or meter that is wholly in doubt. Many wrong ones stay in time. */
const LOST_TO_DOUBT = 0.35;

/** The likeness to expect of a pattern, less for doubts about the song and for a poor feel or tempo. */
export function assuredLikeness({ song }: SongProfile, { candidate, pairing, likeness }: Grade): number {
  const sureness = Math.min(song.bpmConfidence ?? 100, song.meterConfidence ?? 100) / 100;
  const fit = (pairing.feel + tempoFit(pairing.pedalBpm, candidate.pattern)) / 2;
  return (likeness ?? 0) * fit * (1 - LOST_TO_DOUBT * (1 - sureness));
}

export function strengthOf(profile: SongProfile, grade: Grade): AdviceStrength {
  const likeness = assuredLikeness(profile, grade);
  // Nothing can be close to drums that were never heard.
  if (likeness >= CLOSE && profile.character.drumsHeard > 0.5) return 'close';
  return likeness >= USABLE ? 'usable' : 'nearest';
}
