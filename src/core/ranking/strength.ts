import type { Grade } from './grade';
import { tempoFit } from './matches';
import type { SongProfile } from './song-profile';
import { AT_HOME } from './style-costs';
import type { AdviceStrength } from './types';

const CLOSE = 0.85;
const USABLE = 0.74;
/** The share of the likeness that is lost with a tempo or meter that is wholly in doubt. Many wrong ones stay in time. */
const LOST_TO_DOUBT = 0.35;

/** The right kind of beat is usable where strokes say little: in a named beat, or when no drums were heard. */
const RIGHT_KIND = 0.82;

/** The likeness to expect of a pattern, less for doubts about the song and for a poor feel or tempo. */
export function assuredLikeness(
  { song, character, styleCosts }: SongProfile,
  { candidate, pairing, likeness }: Grade,
): number {
  if (likeness === null || candidate.style === null) return 0;
  const goesByKind = character.drumsHeard < 0.5 || styleCosts[candidate.style] < AT_HOME / 2;
  const sureness = Math.min(song.bpmConfidence ?? 100, song.meterConfidence ?? 100) / 100;
  const fit = (pairing.feel + tempoFit(pairing.pedalBpm, candidate.pattern)) / 2;
  return Math.max(likeness, goesByKind ? RIGHT_KIND : 0) * fit * (1 - LOST_TO_DOUBT * (1 - sureness));
}

export function strengthOf(profile: SongProfile, grade: Grade): AdviceStrength {
  const likeness = assuredLikeness(profile, grade);
  // Nothing can be close to drums that were never heard.
  if (likeness >= CLOSE && profile.character.drumsHeard > 0.5) return 'close';
  return likeness >= USABLE ? 'usable' : 'nearest';
}
