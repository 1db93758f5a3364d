import type { Pattern } from '@/core/catalog/types';
import { memoize } from '@/lib/memoize';

import { candidatesOf, type Candidate } from './candidate';
import { compareGrades, gradeIfReaching, scoreCeiling, type Grade } from './grade';
import type { SongProfile } from './song-profile';

/** The patterns of one meter, swing and style, the most used first, since those mostly win. */
const groupsOf = memoize((patterns: readonly Pattern[]) => {
  const groups = new Map<string, Candidate[]>();
  const groupOf = memoize((): Candidate[] => [], groups);
  for (const candidate of candidatesOf(patterns))
    groupOf(`${candidate.meterKey} ${candidate.style}`).push(candidate);
  return Array.from(groups.values(), (group) => group.sort((a, b) => a.disuse - b.disuse));
}, new WeakMap());

/** The first of the whole ranking, without grading the patterns that could not beat the best so far. */
export function topGrade(profile: SongProfile, patterns: readonly Pattern[]): Grade | null {
  const isAhead = (a: Grade, b: Grade) =>
    (compareGrades(a, b) || patterns.indexOf(a.candidate.pattern) - patterns.indexOf(b.candidate.pattern)) <
    0;
  const groups = groupsOf(patterns)
    .map((group) => ({ group, ceiling: scoreCeiling(profile, group[0]) }))
    .sort((a, b) => b.ceiling - a.ceiling || a.group[0].disuse - b.group[0].disuse);
  let best: Grade | null = null;
  for (const { group, ceiling } of groups) {
    if (best && ceiling < best.score) break;
    const pairings = profile.pairingsFor(group[0]);
    for (const candidate of group) {
      const grade = gradeIfReaching(profile, candidate, pairings, best ? best.score : -Infinity);
      if (grade && (best === null || isAhead(grade, best))) best = grade;
    }
  }
  return best;
}
