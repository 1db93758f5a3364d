import { SPEEDS, type Speed } from '@/core/music/pedal-tempo';

import { candidateParts, type Candidate } from './candidate';
import { GRADING } from './grading';
import { costOf, groovePoints, heldBehind, likenessFor } from './groove-points';
import { songLikeness } from './likeness';
import { kinshipOf, tempoFit, WEIGHTS } from './matches';
import type { Pairing } from './pairing';
import type { SongProfile } from './song-profile';

/** Stands for the likeness of strokes that are not compared. */
const UNCOMPARED = 0.3;
/** Scores are rounded to a tenth, and one that ties may still win. */
const ROUNDING = 0.051;

export interface Grade {
  readonly candidate: Candidate;
  readonly pairing: Pairing;
  /** Out of 100, to one decimal, so that scores which look the same are the ones that tie. */
  readonly score: number;
  /** From the pedal tempo to the pattern's default. */
  readonly distance: number;
  /** To expect between the pattern and the song's own drums, from 0 to 1. Null where they are not compared. */
  readonly likeness: number | null;
}

/** Null if the score would stay under `toReach`, which is mostly known without comparing every stroke. */
function gradePairing(
  profile: SongProfile,
  candidate: Candidate,
  pairing: Pairing,
  toReach: number,
): Grade | null {
  const { pattern, style } = candidate;
  let points = WEIGHTS.tempo * tempoFit(pairing.pedalBpm, pattern);
  let likeness: number | null = null;
  // A sound check or another song's arrangement is no beat to play along with, in any meter or feel.
  if (style !== null) {
    points += pairing.points;
    const lacking = toReach - ROUNDING - points;
    if (lacking > WEIGHTS.groove) return null;
    const styleCost = profile.styleCosts[style];
    const cost = costOf(profile, candidate, pairing);
    const mayOnlyFollow = profile.leadScore > 0 && styleCost > GRADING.followerCost;
    const leastCost = cost + (mayOnlyFollow ? GRADING.followerCost : styleCost);
    if (pairing.laid) {
      const needed = lacking > 0 ? likenessFor(lacking, leastCost) : 0;
      if (needed > profile.ceiling) return null;
      likeness = songLikeness(pairing.laid, candidateParts(candidate), profile.ceilings, needed);
      if (likeness === null) return null;
    }
    const fit = likeness ?? UNCOMPARED;
    const asFollower = mayOnlyFollow
      ? heldBehind(points + groovePoints(fit, leastCost), profile.leadScore)
      : 0;
    points = Math.max(points + groovePoints(fit, cost + styleCost), asFollower);
  }
  const distance = Math.abs(pairing.pedalBpm - pattern.defaultBpm);
  return { candidate, pairing, distance, score: Math.round(10 * points) / 10, likeness };
}

/** By falling score, then by distance to the default tempo. */
export const compareGrades = (a: Grade, b: Grade): number => b.score - a.score || a.distance - b.distance;

/** At the pattern's best speed. May be null if that stays under `toReach`. */
export function gradeIfReaching(profile: SongProfile, candidate: Candidate, toReach: number): Grade | null {
  const pairings = profile.pairingsFor(candidate);
  let best: Grade | null = null;
  for (let index = 0; index < pairings.length; index++) {
    const grade = gradePairing(
      profile,
      candidate,
      pairings[index],
      best && best.score > toReach ? best.score : toReach,
    );
    if (grade && (best === null || compareGrades(grade, best) < 0)) best = grade;
  }
  return best;
}

export const gradeBest = (profile: SongProfile, candidate: Candidate) =>
  gradeIfReaching(profile, candidate, 0)!;

export const gradeAt = (profile: SongProfile, candidate: Candidate, speed: Speed) =>
  gradePairing(profile, candidate, profile.pairingsFor(candidate)[SPEEDS.indexOf(speed)], 0)!;

/** The highest score of any pattern with this one's meter, swing and style. */
export function scoreCeiling(profile: SongProfile, candidate: Candidate): number {
  if (candidate.style === null) return WEIGHTS.tempo;
  if (kinshipOf(profile.song, candidate.pattern) === 'otherMeter') return 100 - WEIGHTS.meter;
  const points = Math.max(...profile.pairingsFor(candidate).map((pairing) => pairing.points));
  const likeness = Math.max(profile.ceiling, UNCOMPARED);
  return points + WEIGHTS.tempo + groovePoints(likeness, profile.styleCosts[candidate.style]) + ROUNDING;
}
