import type { Speed } from '@/core/music/pedal-tempo';

import { candidateParts, type Candidate } from './candidate';
import { GRADING } from './grading';
import { GROOVE_MARGIN, groovePoints, POINTS_PER_LIKENESS, toScore } from './groove-points';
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
  /** For meter, feel and tempo. */
  readonly points: number;
  /** To expect between the pattern and the song's own drums, from 0 to 1. Null where they are not compared. */
  readonly likeness: number | null;
  /** The likeness, less the costs of playing the pattern at this tempo. */
  readonly fit: number;
  /** From the pedal tempo to the pattern's default. */
  readonly distance: number;
  /** Out of 100, as a claim to lead. The ranking revises it for the rows behind the first. */
  score: number;
}

/** By falling score, then by distance to the default tempo. */
export const compareGrades = (a: Grade, b: Grade): number => b.score - a.score || a.distance - b.distance;

const distanceOf = ({ pattern }: Candidate, { pedalBpm }: Pairing) => Math.abs(pedalBpm - pattern.defaultBpm);

/** A sound check or another song's arrangement is no beat to play along with, in any meter or feel. */
function gradeByTempo(candidate: Candidate, pairings: readonly Pairing[]): Grade {
  return pairings
    .map((pairing) => {
      const points = WEIGHTS.tempo * tempoFit(pairing.pedalBpm, candidate.pattern);
      const distance = distanceOf(candidate, pairing);
      return { candidate, pairing, points, likeness: null, fit: 0, distance, score: toScore(points) };
    })
    .reduce((best, grade) => (compareGrades(grade, best) < 0 ? grade : best));
}

/** With the best of the pairings. Null if it stays under `toReach`, which is mostly known without comparing every stroke. */
export function gradeIfReaching(
  profile: SongProfile,
  candidate: Candidate,
  pairings: readonly Pairing[],
  toReach: number,
): Grade | null {
  const { pattern, style } = candidate;
  if (style === null) return gradeByTempo(candidate, pairings);
  const leadCost = profile.styleCosts[style] + GRADING.disuseCost * candidate.disuse;
  const hatCost = pattern.groove === profile.song.groove ? 0 : GRADING.hatRateCost;
  let best: Grade | null = null;
  // In likeness, with the points of the other three matches counted in.
  let toBeat = (toReach - ROUNDING) / POINTS_PER_LIKENESS - GROOVE_MARGIN + leadCost;
  for (let index = 0; index < pairings.length; index++) {
    const pairing = pairings[index];
    const points = pairing.points + WEIGHTS.tempo * tempoFit(pairing.pedalBpm, pattern);
    const octaves = pairing.octave - candidate.defaultOctave;
    const cost =
      GRADING.octaveCost * (octaves < 0 ? -octaves : octaves) +
      (pairing.speed === profile.feltSpeed ? hatCost : GRADING.speedCost);
    const needed = toBeat - points / POINTS_PER_LIKENESS + cost;
    if (needed >= (pairing.laid ? profile.ceiling : UNCOMPARED)) continue;
    const likeness =
      pairing.laid && songLikeness(pairing.laid, candidateParts(candidate), profile.mostAfter, needed);
    if (pairing.laid && likeness === null) continue;
    const fit = (likeness ?? UNCOMPARED) - cost;
    const score = toScore(points + groovePoints(fit - leadCost));
    best = { candidate, pairing, points, likeness, fit, distance: distanceOf(candidate, pairing), score };
    toBeat = points / POINTS_PER_LIKENESS + fit;
  }
  return best;
}

/** At the pattern's best speed, unless one is given. */
export function gradeOf(profile: SongProfile, candidate: Candidate, speed?: Speed): Grade {
  const pairings = profile.pairingsFor(candidate);
  const allowed = speed ? pairings.filter((pairing) => pairing.speed === speed) : pairings;
  return gradeIfReaching(profile, candidate, allowed, -Infinity)!;
}

/** The highest score of any pattern with this one's meter, swing and style. */
export function scoreCeiling(profile: SongProfile, candidate: Candidate): number {
  if (candidate.style === null) return WEIGHTS.tempo;
  if (kinshipOf(profile.song, candidate.pattern) === 'otherMeter') return 100 - WEIGHTS.meter;
  const points = Math.max(...profile.pairingsFor(candidate).map((pairing) => pairing.points));
  const fit = Math.max(profile.ceiling, UNCOMPARED) - profile.styleCosts[candidate.style];
  return points + WEIGHTS.tempo + groovePoints(fit) + ROUNDING;
}
