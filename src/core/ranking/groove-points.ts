import type { Candidate } from './candidate';
import { GRADING } from './grading';
import { WEIGHTS } from './matches';
import type { Pairing } from './pairing';
import type { SongProfile } from './song-profile';

/** grooveMatch spans this much more than likeness does, so that costs seldom take it to 0. */
const GROOVE_MARGIN = 0.2;
const POINTS_PER_LIKENESS = WEIGHTS.groove / (1 + GROOVE_MARGIN);
/** In points: how far behind the first pattern a style that may not lead begins to be held. */
const BEHIND = 0.8;

/** grooveMatch, times its weight. */
export function groovePoints(likeness: number, cost: number): number {
  const points = POINTS_PER_LIKENESS * (likeness - cost + GROOVE_MARGIN);
  return points < 0 ? 0 : points > WEIGHTS.groove ? WEIGHTS.groove : points;
}

export const likenessFor = (points: number, cost: number): number =>
  points / POINTS_PER_LIKENESS + cost - GROOVE_MARGIN;

/** Brings a score under the first pattern's, keeping the order of those that it holds back. */
export function heldBehind(points: number, leadScore: number): number {
  const excess = points - (leadScore - BEHIND);
  return excess < 0 ? points : leadScore - (BEHIND * (1 + 1 / (1 + excess))) / 2;
}

/** In likeness: what speaks against the pattern at this speed, apart from its strokes and style. */
export function costOf({ song, feltSpeed }: SongProfile, candidate: Candidate, pairing: Pairing): number {
  const octaves = pairing.octave - candidate.defaultOctave;
  const hatCost = candidate.pattern.groove === song.groove ? 0 : GRADING.hatRateCost;
  return (
    GRADING.disuseCost * candidate.disuse +
    GRADING.octaveCost * (octaves < 0 ? -octaves : octaves) +
    (pairing.speed === feltSpeed ? hatCost : GRADING.speedCost)
  );
}
