import { compareGrades, type Grade } from './grade';
import { GRADING } from './grading';
import { groovePoints, POINTS_PER_LIKENESS, toScore } from './groove-points';
import { chooseRunnersUp } from './runners-up';
import type { SongProfile } from './song-profile';
import type { PatternStyle } from './style';

/** In points: how far behind the first pattern one that may not lead begins to be held. */
const BEHIND = 0.8;
const TENTH = 0.1;
const SHORTLIST = 10;
/** More than any distance between two pedal tempos. */
const DISTANCES = 512;

/** As `compareGrades` orders them, and then as given. Sorts plain numbers, since Hermes is slow to call a comparison. */
function sorted(grades: readonly Grade[]): Grade[] {
  const count = grades.length;
  const keys = new Float64Array(count);
  for (let index = 0; index < count; index++) {
    const { score, distance } = grades[index];
    keys[index] = ((((100 - score) * 10 + 0.5) | 0) * DISTANCES + distance) * count + index;
  }
  keys.sort();
  return grades.map((_, place) => grades[keys[place] % count]);
}

/** Brings a score under the first pattern's, keeping the order of those that it holds back. */
function heldBehind(points: number, leadScore: number): number {
  const excess = points - (leadScore - BEHIND);
  return excess < 0 ? points : leadScore - (BEHIND * (1 + 1 / (1 + excess))) / 2;
}

/** Style and disuse decide who leads. Behind the first pattern they cost nothing, where the strokes speak for themselves. */
function followerScore(
  { styleCosts, character, feltSpeed }: SongProfile,
  grade: Grade,
  leadScore: number,
): number {
  const { style } = grade.candidate;
  if (style === null) return grade.score;
  const goesByStrokes = character.drumsHeard > 0.5 && grade.pairing.speed === feltSpeed;
  const cost = goesByStrokes ? 0 : GRADING.followerShare * styleCosts[style];
  const score = toScore(heldBehind(grade.points + groovePoints(grade.fit - cost), leadScore));
  return score > grade.score ? score : grade.score;
}

/** Each pattern pays for the better ones of its style, so that the first rows show the best of several styles. */
function chargeRepeats(ordered: readonly Grade[]): void {
  const pointsPerRepeat = GRADING.repeatCost * POINTS_PER_LIKENESS;
  const styles: Partial<Record<PatternStyle, { seen: number; score: number; cost: number }>> = {};
  for (let index = 0; index < ordered.length; index++) {
    const grade = ordered[index];
    const { candidate, score, points } = grade;
    if (candidate.style === null) continue;
    const style = (styles[candidate.style] ??= { seen: 0, score, cost: 0 });
    if (score < style.score) style.cost = pointsPerRepeat * style.seen;
    if (style.seen < GRADING.mostRepeats) style.seen++;
    style.score = score;
    grade.score = toScore(score - style.cost > points ? score - style.cost : points);
  }
}

/** Scores the rows behind the first pattern, and puts all in order. */
export function orderGrades(profile: SongProfile, grades: readonly Grade[]): Grade[] {
  if (grades.length === 0) return [];
  const lead = grades.reduce((best, grade) => (compareGrades(grade, best) < 0 ? grade : best));
  grades.forEach((grade) => (grade.score = followerScore(profile, grade, lead.score)));
  const ordered = sorted(grades);
  const firstRows = [lead, ...chooseRunnersUp(profile, ordered.slice(0, SHORTLIST))];
  const scores = firstRows.map(({ score }) => score);
  chargeRepeats(ordered);
  // Those that were passed over come right after the first rows.
  const below = toScore(Math.max(0, Math.min(...scores) - TENTH));
  for (let index = 0; index < ordered.length; index++) {
    const grade = ordered[index];
    if (grade.score > below && grade.candidate.style !== null) grade.score = below;
  }
  firstRows.forEach((grade, index) => (grade.score = scores[index]));
  return sorted(grades);
}
