import type { Catalog, Pattern } from '@/core/catalog/types';
import type { Speed } from '@/core/music/pedal-tempo';

import { candidatesOf, toCandidate } from './candidate';
import { cardVersions } from './card-versions';
import { compareGrades, gradeAt, gradeBest, gradeIfReaching, type Grade } from './grade';
import { partCues } from './part-cues';
import { explain, type Reason } from './reasons';
import { profileSong, type SongProfile } from './song-profile';
import { strengthOf } from './strength';
import type { AdviceStrength, PartCue, RankItem, SongDescription } from './types';

export type { RankItem } from './types';

/** Reasons and cues are worked out when they are read, since few of a card's thousands of rows ever are. */
function toItem(profile: SongProfile, grade: Grade): RankItem {
  let reasons: readonly Reason[] | undefined;
  let cues: readonly PartCue[] | undefined;
  return {
    pattern: grade.candidate.pattern,
    score: grade.score,
    pedalBpm: grade.pairing.pedalBpm,
    speed: grade.pairing.speed,
    get reasons() {
      return (reasons ??= explain(profile, grade));
    },
    get partCues() {
      return (cues ??= partCues(profile, grade));
    },
  };
}

const unreadItem = (pattern: Pattern): RankItem => ({
  pattern,
  score: 0,
  pedalBpm: null,
  speed: 'same',
  reasons: ['unread'],
  partCues: [],
});

function topGrade(profile: SongProfile, { patterns }: Catalog): Grade | null {
  let best: Grade | null = null;
  for (const candidate of candidatesOf(patterns)) {
    const grade = gradeIfReaching(profile, candidate, best?.score ?? 0);
    if (grade && (best === null || compareGrades(grade, best) < 0)) best = grade;
  }
  return best;
}

/** Every pattern of the catalog by falling score, then by distance to its default tempo, then in card order. */
export function rankPatterns(song: SongDescription, { patterns }: Catalog): RankItem[] {
  const profile = profileSong(song);
  return candidatesOf(patterns)
    .map((candidate) => gradeBest(profile, candidate))
    .sort(compareGrades)
    .map((grade) => toItem(profile, grade))
    .concat(patterns.filter(({ role }) => role === 'unread').map(unreadItem));
}

/** One pattern against the song, at its best speed unless one is given. */
export function ratePattern(song: SongDescription, pattern: Pattern, speed?: Speed): RankItem {
  if (pattern.role === 'unread') return unreadItem(pattern);
  const profile = profileSong(song);
  const candidate = toCandidate(pattern);
  return toItem(profile, speed ? gradeAt(profile, candidate, speed) : gradeBest(profile, candidate));
}

/**
 * What to play until the player chooses: the card's own version of the song, or else the first of the ranking.
 * Patterns that could not beat the best so far are not compared.
 */
export function suggestPattern(song: SongDescription, title: string, catalog: Catalog): RankItem {
  const [version] = cardVersions(title, catalog);
  if (version) return ratePattern(song, version);
  const profile = profileSong(song);
  const grade = topGrade(profile, catalog);
  return grade ? toItem(profile, grade) : unreadItem(catalog.patterns[0]);
}

export function adviceStrength(song: SongDescription, { pattern, speed }: RankItem): AdviceStrength {
  if (pattern.role === 'unread') return 'nearest';
  const profile = profileSong(song);
  return strengthOf(profile, gradeAt(profile, toCandidate(pattern), speed));
}

export const topPattern = (song: SongDescription, catalog: Catalog): Pattern =>
  suggestPattern(song, '', catalog).pattern;
