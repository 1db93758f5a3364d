import { SPEEDS, type Speed } from '@/core/music/pedal-tempo';
import { clamp } from '@/lib/numbers';

import { candidateParts, candidateStyle, type Candidate } from './candidate';
import { GRADING } from './grading';
import { songLikeness } from './likeness';
import { scoreOf, tempoFit } from './matches';
import type { Pairing, SongProfile } from './song-profile';

/** grooveMatch spans this much more than likeness does, to leave room for the costs on either side. */
const GROOVE_MARGIN = 0.2;

export interface Grade {
  readonly candidate: Candidate;
  readonly pairing: Pairing;
  readonly score: number;
  /** From the pedal tempo to the pattern's default. */
  readonly distance: number;
  /** To expect between the pattern and the song's own drums, from 0 to 1. Null where bars do not line up. */
  readonly likeness: number | null;
}

/** In likeness: what speaks against the pattern, whatever its strokes are. */
function costOf(
  { song, feltSpeed, styleCosts }: SongProfile,
  candidate: Candidate,
  { speed, pedalBpm }: Pairing,
): number {
  const { pattern, disuse } = candidate;
  return (
    GRADING.style * styleCosts[candidateStyle(candidate)] +
    GRADING.unusedCost * disuse +
    GRADING.octaveCost * Math.abs(Math.log2(pedalBpm / pattern.defaultBpm)) +
    (speed === feltSpeed ? 0 : GRADING.speedCost) +
    (speed === feltSpeed && pattern.groove !== song.groove ? GRADING.hatRateCost : 0)
  );
}

const grooveMatch = (likeness: number, cost: number) =>
  clamp((likeness - cost + GROOVE_MARGIN) / (1 + GROOVE_MARGIN), 0, 1);

function gradePairing(profile: SongProfile, candidate: Candidate, pairing: Pairing): Grade {
  const { meter, feel, laid, pedalBpm } = pairing;
  const tempo = tempoFit(pedalBpm, candidate.pattern);
  const distance = Math.abs(pedalBpm - candidate.pattern.defaultBpm);
  // A sound check or another song's arrangement is no beat to play along with, in any meter or feel.
  if (candidate.pattern.role !== 'groove')
    return { candidate, pairing, distance, score: scoreOf(0, 0, 0, tempo), likeness: null };
  const likeness = meter > 0 ? songLikeness(laid, candidateParts(candidate)) : null;
  const groove = grooveMatch(likeness ?? 0, costOf(profile, candidate, pairing));
  return { candidate, pairing, distance, score: scoreOf(meter, groove, feel, tempo), likeness };
}

/** Whether a perfect likeness would bring the score that high. Far cheaper than comparing the strokes. */
function mayReach(profile: SongProfile, candidate: Candidate, pairing: Pairing, score: number): boolean {
  const { meter, feel, pedalBpm } = pairing;
  const tempo = tempoFit(pedalBpm, candidate.pattern);
  if (candidate.pattern.role !== 'groove') return scoreOf(0, 0, 0, tempo) >= score;
  return (
    scoreOf(meter, 1, feel, tempo) >= score &&
    scoreOf(meter, grooveMatch(1, costOf(profile, candidate, pairing)), feel, tempo) >= score
  );
}

/** By falling score, then by distance to the default tempo. */
export const compareGrades = (a: Grade, b: Grade): number => b.score - a.score || a.distance - b.distance;

/** The best of the speeds at which the pattern may reach the score, if there are any. */
export function gradeIfReaching(profile: SongProfile, candidate: Candidate, score: number): Grade | null {
  const pairings = profile.pairingsFor(candidate);
  let best: Grade | null = null;
  for (let index = 0; index < pairings.length; index++) {
    if (!mayReach(profile, candidate, pairings[index], Math.max(score, best?.score ?? 0))) continue;
    const grade = gradePairing(profile, candidate, pairings[index]);
    if (best === null || compareGrades(grade, best) < 0) best = grade;
  }
  return best;
}

export const gradeAt = (profile: SongProfile, candidate: Candidate, speed: Speed): Grade =>
  gradePairing(profile, candidate, profile.pairingsFor(candidate)[SPEEDS.indexOf(speed)]);

export const gradeBest = (profile: SongProfile, candidate: Candidate): Grade =>
  gradeIfReaching(profile, candidate, 0) ?? gradeAt(profile, candidate, 'same');
