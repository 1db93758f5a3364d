import type { Catalog, Pattern } from '@/core/catalog/types';
import type { Speed } from '@/core/music/pedal-tempo';

import { candidatesOf, toCandidate } from './candidate';
import { cardVersions } from './card-versions';
import { compareGrades, gradeAt, gradeBest } from './grade';
import { GradedItem } from './graded-item';
import { profileSong } from './song-profile';
import { strengthOf } from './strength';
import { topGrade } from './top-grade';
import type { AdviceStrength, RankItem, SongDescription } from './types';

export type { RankItem } from './types';

const unreadItem = (pattern: Pattern): RankItem => ({
  pattern,
  score: 0,
  pedalBpm: null,
  speed: 'same',
  reasons: ['unread'],
  partCues: [],
});

/** Every pattern of the catalog by falling score, then by distance to its default tempo, then in card order. */
export function rankPatterns(song: SongDescription, { patterns }: Catalog): RankItem[] {
  const profile = profileSong(song);
  return candidatesOf(patterns)
    .map((candidate) => gradeBest(profile, candidate))
    .sort(compareGrades)
    .map((grade): RankItem => new GradedItem(profile, grade))
    .concat(patterns.filter(({ role }) => role === 'unread').map(unreadItem));
}

/** One pattern against the song, at its best speed unless one is given. */
export function ratePattern(song: SongDescription, pattern: Pattern, speed?: Speed): RankItem {
  if (pattern.role === 'unread') return unreadItem(pattern);
  const profile = profileSong(song);
  const candidate = toCandidate(pattern);
  return new GradedItem(profile, speed ? gradeAt(profile, candidate, speed) : gradeBest(profile, candidate));
}

/**
 * What to play until the player chooses: the card's own version of the song, or else the first of the ranking.
 */
export function suggestPattern(song: SongDescription, title: string, catalog: Catalog): RankItem {
  const [version] = cardVersions(title, catalog);
  if (version) return ratePattern(song, version);
  const profile = profileSong(song);
  const grade = topGrade(profile, catalog.patterns);
  return grade ? new GradedItem(profile, grade) : unreadItem(catalog.patterns[0]);
}

export function adviceStrength(song: SongDescription, { pattern, speed }: RankItem): AdviceStrength {
  if (pattern.role === 'unread') return 'nearest';
  const profile = profileSong(song);
  return strengthOf(profile, gradeAt(profile, toCandidate(pattern), speed));
}

export const topPattern = (song: SongDescription, catalog: Catalog): Pattern =>
  suggestPattern(song, '', catalog).pattern;
